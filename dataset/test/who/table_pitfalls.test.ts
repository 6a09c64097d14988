import { buildPregnancy } from '@test/builders/record_builders';
import { listDueDates, listOpenItems } from '@test/builders/schedule_builders';
import { computeNationalSchedule, TODAY } from '@test/dataset/national_schedule_helpers';

import { computeNewbornSchedule, listDatesAtAges, listNewbornDueDates } from './newborn_schedule';

const WOMEN_COURSE_COUNTRIES =
  'AF AO BD BF BI BW CO EG ET GH GM GQ GW ID LR MA MW MZ NA SL SN SS UG YE ZM'.split(' ');

function countAdultTetanusDoses(country: string, sex: 'f' | 'm') {
  const schedule = computeNationalSchedule({ country, sex, birthDate: '1996-02-01' });
  return listOpenItems(schedule, 'tetanus').length;
}

function findFirstVaccineId(country: string, diseaseId: string) {
  return listOpenItems(computeNewbornSchedule(country), diseaseId)[0]?.vaccineId;
}

describe('parallel rows', () => {
  it("are one dose for Russia's alternative measles products", () => {
    expect(listNewbornDueDates('RU', 'measles')).toEqual(listDatesAtAges('12M 6Y'));
  });

  it("are two shots for India's oral and injected polio vaccine", () => {
    expect(listNewbornDueDates('IN', 'polio').sort()).toEqual(
      listDatesAtAges('0D 6W 6W 10W 14W 14W 9M 16M'),
    );
  });
});

describe('dose numbers', () => {
  it('continue from MMR to MMRV in Germany', () => {
    expect(listNewbornDueDates('DE', 'measles')).toEqual(listDatesAtAges('11M 15M'));
  });

  it('continue in Russia, where the table restarts them for oral polio vaccine', () => {
    const items = listOpenItems(computeNewbornSchedule('RU'), 'polio');

    expect(items.map(({ doseNumber }) => doseNumber)).toEqual([1, 2, 3, 4, 5, 6]);
  });
});

describe('an interval', () => {
  it.each(['JP', 'RS'])('counts from dose 1 for the third HPV dose in %s', (country) => {
    const schedule = computeNationalSchedule({ country, sex: 'f', birthDate: '2012-01-10' });

    expect(listDueDates(schedule, 'hpv')).toEqual([TODAY, '2027-03-10', '2027-07-10']);
  });

  it('counts from dose 1 for the third hepatitis B dose in HU', () => {
    const schedule = computeNationalSchedule({ country: 'HU', birthDate: '2015-01-10' });

    expect(listDueDates(schedule, 'hepatitis_b')).toEqual([TODAY, '2027-02-10', '2027-07-10']);
  });

  it.each([
    ['BM', '26Y'],
    ['DZ', '26Y'],
    ['MX', '25Y'],
  ])('on dose 1 follows the adolescent tetanus booster in %s', (country, age) => {
    expect(listNewbornDueDates(country, 'tetanus').slice(-1)).toEqual(listDatesAtAges(age));
  });

  it('on dose 1 is the second HPV dose in Sint Maarten', () => {
    expect(listNewbornDueDates('SX', 'hpv')).toEqual(listDatesAtAges('9Y 9Y6M'));
  });
});

describe('recurrence', () => {
  it.each(['DE', 'FR', 'IT', 'TH', 'UA'])('is planned for tetanus at 70 in %s', (country) => {
    const schedule = computeNationalSchedule({ country, birthDate: '1956-06-01' });

    expect(listDueDates(schedule, 'tetanus').at(-1)).toMatch(/^20(3[6-9]|4\d)/);
  });

  it('is annual for the single influenza row', () => {
    const profile = { country: 'DE', birthDate: '1956-06-01' };

    const schedule = computeNationalSchedule(profile, {}, '2030-11-01');

    expect(listDueDates(schedule, 'influenza')).toEqual(['2030-10-01']);
  });
});

describe('a universal dose that the table marks subnational', () => {
  it.each([
    ['CA', 'hib', '2M 4M 6M 18M'],
    ['ES', 'measles', '12M 3Y'],
    ['ES', 'varicella', '15M 3Y'],
  ])('is planned in %s against %s at %s', (country, diseaseId, ages) => {
    expect(listNewbornDueDates(country, diseaseId)).toEqual(listDatesAtAges(ages));
  });
});

describe('a tetanus course with no target group', () => {
  it.each(WOMEN_COURSE_COUNTRIES)('gives women five doses in %s', (country) => {
    expect(countAdultTetanusDoses(country, 'f')).toBe(5);
  });

  it.each(WOMEN_COURSE_COUNTRIES)('gives men fewer doses in %s', (country) => {
    expect(countAdultTetanusDoses(country, 'm')).toBeLessThan(5);
  });

  it.each(['DM', 'VE'])('is for both sexes in %s, as its comment says', (country) => {
    expect(countAdultTetanusDoses(country, 'm')).toBe(countAdultTetanusDoses(country, 'f'));
  });
});

describe('a value that is not a due age', () => {
  it.each([
    ['RU', '2046-10-01'],
    ['TH', '2051-06-01'],
  ])('leaves adult influenza `>Y18` in %s until the age in the comment', (country, dueDate) => {
    const schedule = computeNationalSchedule({ country, birthDate: '1986-06-01' });

    expect(listDueDates(schedule, 'influenza')).toEqual([dueDate]);
  });

  it("plans Brazil's BCG `<Y5` at birth", () => {
    expect(listNewbornDueDates('BR', 'tuberculosis')).toEqual([TODAY]);
  });

  it("plans Colombia's RSV dose at week 28, which only the comment names", () => {
    const pregnancies = [buildPregnancy({ dueDate: '2027-05-20' })];

    const schedule = computeNationalSchedule(
      { country: 'CO', birthDate: '1996-02-01' },
      { pregnancies },
    );

    expect(listDueDates(schedule, 'rsv')).toEqual(['2027-02-25']);
  });
});

describe('a wrong or incomplete row', () => {
  it.each([
    ['BR', 'polio', '2M 4M 6M 15M 4Y'],
    ['CN', 'pertussis', '2M 4M 6M 18M 6Y'],
    ['CN', 'hpv', '13Y 13Y6M'],
    ['FR', 'pertussis', '2M 4M 11M 6Y 11Y 25Y'],
    ['GB', 'hib', '8W 12W 16W 18M'],
    ['GB', 'meningococcal_c', '14Y'],
    ['GB', 'varicella', '1Y 18M'],
    ['GW', 'pertussis', '6W 10W 14W'],
    ['UA', 'hepatitis_b', '2M 4M 6M 18M'],
    ['UA', 'measles', '1Y 4Y'],
    ['AU', 'zoster', '65Y 65Y2M'],
    ['AU', 'pneumococcal', '2M 4M 12M 70Y'],
  ])('is corrected in %s against %s to %s', (country, diseaseId, ages) => {
    expect(listNewbornDueDates(country, diseaseId)).toEqual(listDatesAtAges(ages));
  });

  it.each(['influenza', 'covid_19', 'rsv'])('leaves no gap for %s in the US', (diseaseId) => {
    expect(listNewbornDueDates('US', diseaseId)).not.toEqual([]);
  });

  it.each(['AU', 'BQ', 'FR'])('names the conjugate meningococcal vaccine in %s', (country) => {
    expect(findFirstVaccineId(country, 'meningococcal_w')).toBe('generic_menacwy');
  });

  it("plans neither of Guinea's regional malaria doses at 7 months", () => {
    expect(listNewbornDueDates('GN', 'malaria')).toEqual([]);
  });
});

describe('two doses at one age', () => {
  it.each([
    ['DE', 'zoster', '60Y 60Y2M'],
    ['GB', 'zoster', '65Y 65Y6M'],
    ['LV', 'hpv', '12Y 12Y6M'],
    ['VN', 'japanese_encephalitis', '12M 12M2W 24M'],
  ])('are spaced in %s against %s as %s', (country, diseaseId, ages) => {
    expect(listNewbornDueDates(country, diseaseId)).toEqual(listDatesAtAges(ages));
  });

  it("give way to the infant hepatitis B doses in Slovenia's hexavalent vaccine", () => {
    expect(listNewbornDueDates('SI', 'hepatitis_b')).toEqual(listDatesAtAges('3M 5M 11M'));
  });
});
