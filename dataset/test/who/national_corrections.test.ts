import {
  buildVaccineDose,
  buildVaccineDoses,
  listDueDates,
  listOpenItems,
} from '@test/builders/schedule_builders';
import { computeNationalSchedule, TODAY } from '@test/dataset/national_schedule_helpers';

import { computeNewbornSchedule, listDatesAtAges, listNewbornDueDates } from './newborn_schedule';

describe('HPV in Canada', () => {
  it('is one dose at school age', () => {
    expect(listNewbornDueDates('CA', 'hpv')).toEqual(listDatesAtAges('9Y'));
  });

  it('is two doses from 21', () => {
    const schedule = computeNationalSchedule({ country: 'CA', birthDate: '2006-01-10' });

    expect(listDueDates(schedule, 'hpv')).toEqual([TODAY, '2027-07-10']);
  });

  it("accepts a province's second dose without a warning", () => {
    const doses = buildVaccineDoses('generic_hpv9', ['2025-10-01', '2026-04-01']);

    const schedule = computeNationalSchedule({ country: 'CA', birthDate: '2014-03-05' }, { doses });

    expect([...schedule.doseEvaluations.values()].map(({ warning }) => warning)).toEqual([
      null,
      null,
    ]);
  });
});

describe('a child born before a dose entered the programme', () => {
  const birthDate = '2012-03-05';

  it('resumes with the second measles dose, as WHO recommends', () => {
    const doses = [buildVaccineDose('generic_measles', '2012-12-05')];

    const schedule = computeNationalSchedule({ country: 'UG', birthDate }, { doses });

    expect(listOpenItems(schedule, 'measles')).toMatchObject([{ doseNumber: 2 }]);
  });

  it('catches up on yellow fever in Uganda, which is at risk', () => {
    const schedule = computeNationalSchedule({ country: 'UG', birthDate });

    expect(listOpenItems(schedule, 'yellow_fever')).toHaveLength(1);
  });

  it('has no yellow fever dose in Cabo Verde, which is not at risk', () => {
    const schedule = computeNationalSchedule({ country: 'CV', birthDate });

    expect(listOpenItems(schedule, 'yellow_fever')).toEqual([]);
  });
});

describe('a vaccine that only some districts give', () => {
  it.each([
    ['CD', 'rubella'],
    ['ET', 'malaria'],
  ])('is information in %s against %s', (country, diseaseId) => {
    const { information } = computeNationalSchedule({ country, birthDate: '2026-03-05' });

    expect(information.filter(({ diseaseIds }) => diseaseIds.includes(diseaseId))).toMatchObject([
      { reason: 'regional' },
    ]);
  });

  it('is not due against malaria in Ethiopia', () => {
    expect(listOpenItems(computeNewbornSchedule('ET'), 'malaria')).toEqual([]);
  });
});

describe('a dose that the table lacks', () => {
  it("is added for Korea's adult tetanus booster", () => {
    expect(listNewbornDueDates('KR', 'tetanus').slice(-2)).toEqual(listDatesAtAges('11Y 21Y'));
  });

  it('is not assumed for polio at birth in Sudan', () => {
    expect(listNewbornDueDates('SD', 'polio')).not.toContain(TODAY);
  });
});
