import { buildPregnancy } from '@test/builders/record_builders';
import { buildVaccineDoses, listDueDates } from '@test/builders/schedule_builders';

import { computeNationalSchedule, listOpenItems } from './national_schedule_helpers';

function computePregnancySchedule(country: string, dueDate: string, tdDates: string[] = []) {
  return computeNationalSchedule(
    { country, birthDate: '1996-02-01', sex: 'f' },
    { pregnancies: [buildPregnancy({ dueDate })], doses: buildVaccineDoses('generic_td', tdDates) },
  );
}

function listPregnancyTetanusDoses(country: string, tdDates: string[]) {
  return listOpenItems(computePregnancySchedule(country, '2027-05-20', tdDates), 'tetanus')
    .filter((item) => item.isPregnancy)
    .map((item) => item.doseNumber);
}

it.each([
  ['GB', '2026-12-03'],
  ['NL', '2027-01-14'],
  ['DE', '2027-02-25'],
])('plans the pertussis dose at the week that %s names', (country, expectedDate) => {
  expect(listDueDates(computePregnancySchedule(country, '2027-05-20'), 'pertussis')).toEqual([
    expectedDate,
  ]);
});

it.each([
  ['2027-10-10', ['2027-09-01']],
  ['2027-09-20', []],
])(
  'in France with a due date of %s plans the seasonal RSV dose on %j',
  (dueDate, expectedDates) => {
    const items = listOpenItems(computePregnancySchedule('FR', dueDate), 'rsv');

    expect(items.filter((item) => item.isPregnancy).map((item) => item.dueDate)).toEqual(
      expectedDates,
    );
  },
);

describe('tetanus in pregnancy', () => {
  it.each(['IN', 'NG', 'ET'])('has two doses in a first pregnancy in %s', (country) => {
    expect(listPregnancyTetanusDoses(country, [])).toEqual([1, 2]);
  });

  it.each(['IN', 'NG', 'ET'])('keeps the second dose open after the first in %s', (country) => {
    expect(listPregnancyTetanusDoses(country, ['2026-12-20'])).toEqual([2]);
  });

  it.each(['IN', 'NG', 'ET'])('has one dose after two in an earlier pregnancy in %s', (country) => {
    expect(listPregnancyTetanusDoses(country, ['2024-12-01', '2025-01-05'])).toEqual([1]);
  });

  it('has no dose after the five-dose course in Nigeria', () => {
    const dates = ['2015-01-01', '2015-02-05', '2015-09-01', '2017-01-01', '2018-01-01'];

    expect(listPregnancyTetanusDoses('NG', dates)).toEqual([]);
  });

  it.each([
    ['IN', [1, 2]],
    ['NG', [1]],
  ])('in %s has the doses %j four years after the last pregnancy', (country, expected) => {
    expect(listPregnancyTetanusDoses(country, ['2022-12-01', '2023-01-05'])).toEqual(expected);
  });

  it.each([
    ['2020-01-01', []],
    ['2015-01-01', [1]],
  ])('in Barbados after a booster on %s has the doses %j', (dateGiven, expected) => {
    expect(listPregnancyTetanusDoses('BB', [dateGiven])).toEqual(expected);
  });
});
