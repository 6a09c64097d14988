import { checkDose, listMissingEarlierDoses } from '@/domain/schedule/check_dose';
import { validateBirthDate, validateEventDate } from '@/domain/schedule/date_validation';
import {
  buildRulesDataset,
  buildSchedule,
  buildScheduleRecords,
  buildTargetSkip,
  buildVaccineDose,
  listItems,
} from '@test/builders/schedule_builders';

import { HEPATITIS_B_SERIES, MMR_SERIES, TETANUS_SERIES } from './sample_series';

const TODAY = '2027-08-01';
const dataset = buildRulesDataset([TETANUS_SERIES, HEPATITIS_B_SERIES, MMR_SERIES]);

function checkDraft(vaccineId: string, dateGiven: string, setup = {}, id?: string) {
  const { diseaseIds } = buildVaccineDose(vaccineId, dateGiven);
  return checkDose(buildScheduleRecords(setup), dataset, TODAY, {
    id,
    vaccineId,
    diseaseIds,
    dateGiven,
  });
}

describe('checkDose', () => {
  const firstDose = buildVaccineDose('generic_mmr', '2027-01-01');

  it('pre-fills the next number', () => {
    expect(checkDraft('generic_mmr', TODAY, { doses: [firstDose] }).doseNumber).toBe(2);
  });

  it("pre-fills the number that most of a combination's diseases have", () => {
    const doses = [buildVaccineDose('generic_hepb', '2026-01-01')];

    expect(checkDraft('generic_dtap_hepb', '2026-03-01', { doses }).doseNumber).toBe(1);
  });

  it('numbers the doses of a vaccine outside the schedule', () => {
    const doses = [buildVaccineDose('generic_rabies', '2027-07-01')];

    expect(checkDraft('generic_rabies', TODAY, { doses }).doseNumber).toBe(2);
  });

  it('warns before the dose is saved', () => {
    expect(checkDraft('generic_mmr', '2027-01-06', { doses: [firstDose] }).warning).toMatchObject({
      code: 'too_soon',
      dayCount: 5,
    });
  });

  it('warns of a second dose on the day of a stored one', () => {
    expect(checkDraft('generic_measles', '2027-01-01', { doses: [firstDose] }).warning.code).toBe(
      'same_day',
    );
  });

  it('does not compare an edited dose with its stored version', () => {
    expect(
      checkDraft('generic_mmr', '2027-01-06', { doses: [firstDose] }, firstDose.id),
    ).toMatchObject({ doseNumber: 1, warning: null });
  });
});

describe('listMissingEarlierDoses', () => {
  it('asks nothing for the pre-filled number', () => {
    expect(listMissingEarlierDoses(checkDraft('generic_mmr', TODAY), 1)).toEqual([]);
  });

  it('asks about each disease that lacks a dose', () => {
    const doses = [buildVaccineDose('generic_measles', '2027-01-01')];

    const missingDoses = listMissingEarlierDoses(checkDraft('generic_mmr', TODAY, { doses }), 2);

    expect(missingDoses.map(({ diseaseId }) => diseaseId)).toEqual(['mumps', 'rubella']);
  });

  it('gives targets that put the dose at the entered number', () => {
    const skips = listMissingEarlierDoses(checkDraft('generic_mmr', TODAY), 2)
      .flatMap(({ targets }) => targets)
      .map((target) => buildTargetSkip(target, 'given_date_unknown', TODAY));
    const doses = [buildVaccineDose('generic_mmr', TODAY, { doseNumber: 2 })];

    expect(listItems(buildSchedule(dataset, TODAY, { skips, doses }), 'mumps')).toMatchObject([
      { isReported: true },
      { doseNumber: 2, dateGiven: TODAY },
    ]);
  });
});

it.each([
  ['2025-12-01', 'before_birth'],
  ['2027-08-02', 'in_future'],
  ['2027-02-30', 'invalid_date'],
  ['2026-01-01', undefined],
  [TODAY, undefined],
])('a dose dated %s has the error %s', (dateGiven, code) => {
  const lifespan = { birthDate: '2026-01-01', diedOn: null };

  expect(validateEventDate(dateGiven, lifespan, TODAY)?.code).toBe(code);
});

it('rejects a birth date after a dose, naming the earliest dose', () => {
  const doses = [{ dateGiven: '2026-05-01' }, { dateGiven: '2026-03-01' }];

  expect(validateBirthDate('2026-06-01', doses, TODAY)).toEqual({
    code: 'after_dose',
    dateGiven: '2026-03-01',
  });
});

it('rejects a birth date in the future', () => {
  expect(validateBirthDate('2027-08-02', [], TODAY)).toEqual({ code: 'in_future' });
});
