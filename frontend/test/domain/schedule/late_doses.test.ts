import {
  buildRulesDataset,
  buildSchedule,
  buildSeries,
  buildVaccineDoses,
  listDueDates,
  TEST_SOURCE,
} from '@test/builders/schedule_builders';

import { MMR_SERIES } from './sample_series';

describe('a series with a restart interval', () => {
  const dataset = buildRulesDataset([
    buildSeries(
      'generic_pet_leptospirosis',
      [
        { recommendedAge: 'P8W' },
        { minInterval: 'P2W', recommendedInterval: 'P4W' },
        { boosterInterval: 'P1Y' },
      ],
      { restartInterval: 'P18M' },
    ),
  ]);

  function listDates(today: string, laterDates: string[] = []) {
    const doses = buildVaccineDoses('generic_pet_leptospirosis', [
      '2026-03-01',
      '2026-04-01',
      ...laterDates,
    ]);
    const profile = { kind: 'pet', species: 'dog' };
    return listDueDates(buildSchedule(dataset, today, { profile, doses }), 'leptospirosis');
  }

  it('asks for the booster alone until the interval has passed', () => {
    expect(listDates('2027-09-30')).toEqual(['2027-04-01']);
  });

  it('starts again once it has passed', () => {
    expect(listDates('2027-10-01')).toEqual(['2027-10-01', '2027-10-29', '2028-10-29']);
  });

  it('counts a dose after the gap as the first of two', () => {
    expect(listDates('2028-01-01', ['2028-01-01'])).toEqual(['2028-01-29', '2029-01-29']);
  });
});

it.each([
  ['2027-01-01', TEST_SOURCE.id],
  ['2050-01-01', 'adult'],
])('on %s names the source %s for a series with a late source', (today, expectedId) => {
  const series = { ...MMR_SERIES, lateSource: { fromAge: 'P18Y', sourceId: 'adult' } };
  const dataset = buildRulesDataset([series], {
    sources: [TEST_SOURCE, { ...TEST_SOURCE, id: 'adult' }],
  });

  expect(buildSchedule(dataset, today).rows[0].source.id).toBe(expectedId);
});
