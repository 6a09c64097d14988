import {
  buildRulesDataset,
  buildSchedule,
  buildSeries,
  buildVaccineDose,
  listDueDates,
} from '@test/builders/schedule_builders';

describe('an age limit', () => {
  const rotavirusDataset = buildRulesDataset([
    buildSeries(
      'generic_rotavirus',
      [
        { recommendedAge: 'P6W', maxAge: 'P15W' },
        { minInterval: 'P4W', recommendedInterval: 'P10W' },
      ],
      { maxAge: 'P24W' },
    ),
  ]);

  it('gives the last allowed date', () => {
    expect(buildSchedule(rotavirusDataset, '2026-04-15').rows[0].lastAllowedDate).toBe(
      '2026-04-15',
    );
  });

  it('hides a series that can no longer start', () => {
    expect(buildSchedule(rotavirusDataset, '2026-04-16').rows).toEqual([]);
  });

  it('brings forward a dose that the usual interval would put past it', () => {
    const doses = [buildVaccineDose('generic_rotavirus', '2026-04-15')];

    expect(
      listDueDates(buildSchedule(rotavirusDataset, '2026-04-15', { doses }), 'rotavirus'),
    ).toEqual(['2026-05-13']);
  });
});

it('drops a second booster whose usual interval passes the age limit', () => {
  const booster = { recommendedInterval: 'P5Y', minInterval: 'P4M', isBooster: true };
  const series = buildSeries('generic_ipv', [{}, booster, booster], { maxAge: 'P8Y' });

  const schedule = buildSchedule(buildRulesDataset([series]), '2026-01-01');

  expect(listDueDates(schedule, 'polio')).toEqual(['2026-01-01', '2031-01-01']);
});
