import { computeSchedule } from '@/domain/schedule/compute_schedule';
import {
  buildRulesDataset,
  buildScheduleRecords,
  buildSeries,
  TEST_SOURCE,
} from '@test/builders/schedule_builders';

import { MMR_SERIES, TETANUS_SERIES } from './sample_series';

const dataset = buildRulesDataset([TETANUS_SERIES, MMR_SERIES]);

describe('travel series', () => {
  const buildTrip = (tripId: string, vaccineId: string, recommendedAge: string) => ({
    tripId,
    source: TEST_SOURCE,
    series: buildSeries(vaccineId, [{ recommendedAge }]),
  });
  const listTravelRows = (trips) =>
    computeSchedule(buildScheduleRecords(), dataset, '2026-12-01', trips).rows.filter(
      ({ category }) => category === 'travel',
    );

  it('add the dose of the earliest trip once', () => {
    const trips = [buildTrip('b', 'generic_hepa', 'P18M'), buildTrip('a', 'generic_hepa', 'P14M')];

    expect(listTravelRows(trips)).toMatchObject([
      { dueDate: '2027-03-01', dueReason: { code: 'travel' } },
    ]);
  });

  it('add nothing that the national schedule asks for as early', () => {
    expect(listTravelRows([buildTrip('a', 'generic_mmr', 'P14M')])).toEqual([]);
  });
});
