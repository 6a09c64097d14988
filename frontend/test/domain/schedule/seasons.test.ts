import {
  buildRulesDataset,
  buildSchedule,
  buildVaccineDoses,
  listOpenItems,
} from '@test/builders/schedule_builders';

import { ADULT_PROFILE, INFLUENZA_SERIES } from './sample_series';

describe('seasons', () => {
  const seasonalDataset = buildRulesDataset([INFLUENZA_SERIES]);
  const listSeasonalItems = (today: string, dates: string[] = []) =>
    listOpenItems(
      buildSchedule(seasonalDataset, today, {
        profile: ADULT_PROFILE,
        doses: buildVaccineDoses('generic_influenza', dates),
      }),
      'influenza',
    );

  it('keep one dose due through the season, however many were missed', () => {
    expect(listSeasonalItems('2041-03-31', ['2030-10-05'])).toMatchObject([
      { status: 'due', dueDate: '2040-10-01', windowEnd: '2041-03-31' },
    ]);
  });

  it('move on when the season ends', () => {
    expect(listSeasonalItems('2027-04-01')).toMatchObject([
      { status: 'upcoming', dueDate: '2027-10-01' },
    ]);
  });

  it.each(['2026-09-10', '2027-01-05'])(
    'count a dose on %s for the season from October 2026',
    (date) => {
      expect(listSeasonalItems('2027-01-10', [date])).toMatchObject([{ dueDate: '2027-10-01' }]);
    },
  );

  it('do not count a dose just after a season for the next one', () => {
    expect(listSeasonalItems('2027-11-01', ['2027-04-05'])).toMatchObject([{ status: 'due' }]);
  });

  it('warn of a second dose within days', () => {
    const doses = buildVaccineDoses('generic_influenza', ['2026-10-01', '2026-10-06']);

    const schedule = buildSchedule(seasonalDataset, '2026-10-06', {
      profile: ADULT_PROFILE,
      doses,
    });

    expect(schedule.doseEvaluations.get(doses[1].id).warning.code).toBe('too_soon');
  });

  it('lie within one year in the southern hemisphere', () => {
    const southernDataset = buildRulesDataset([
      { ...INFLUENZA_SERIES, season: { start: '04-01', end: '09-30' } },
    ]);

    expect(buildSchedule(southernDataset, '2027-01-10').rows).toMatchObject([
      { dueDate: '2027-04-01', windowEnd: '2027-09-30' },
    ]);
  });
});
