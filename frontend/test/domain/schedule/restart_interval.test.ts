import {
  buildRulesDataset,
  buildSchedule,
  buildSeries,
  buildVaccineDoses,
  listDueDates,
} from '@test/builders/schedule_builders';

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

  function listDueDatesOn(today: string, laterDates: string[] = []) {
    const doses = buildVaccineDoses('generic_pet_leptospirosis', [
      '2026-03-01',
      '2026-04-01',
      ...laterDates,
    ]);
    const profile = { kind: 'pet', species: 'dog' };
    return listDueDates(buildSchedule(dataset, today, { profile, doses }), 'leptospirosis');
  }

  it('asks for the booster alone until the interval has passed', () => {
    expect(listDueDatesOn('2027-09-30')).toEqual(['2027-04-01']);
  });

  it('starts again once it has passed', () => {
    expect(listDueDatesOn('2027-10-01')).toEqual(['2027-10-01', '2027-10-29', '2028-10-29']);
  });

  it('counts a dose after the gap as the first of two', () => {
    expect(listDueDatesOn('2028-01-01', ['2028-01-01'])).toEqual(['2028-01-29', '2029-01-29']);
  });
});
