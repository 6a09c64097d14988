import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { buildPregnancy } from '@test/builders/record_builders';
import {
  buildRulesDataset,
  buildSchedule,
  buildScheduleRecords,
  buildSeries,
  buildVaccineDose,
  listItems,
  listOpenItems,
  TEST_SOURCE,
} from '@test/builders/schedule_builders';

import { ADULT_TETANUS_SERIES, MMR_SERIES, TETANUS_SERIES } from './sample_series';

const dataset = buildRulesDataset([TETANUS_SERIES, MMR_SERIES]);

describe('pregnancy', () => {
  const pregnancySeries = buildSeries(
    'generic_tdap',
    [{ recommendedAge: 'P27W', pastDueAge: 'P37W' }],
    { isPregnancy: true },
  );
  const pregnancyDataset = buildRulesDataset([ADULT_TETANUS_SERIES, pregnancySeries, MMR_SERIES]);
  const profile = { birthDate: '1995-01-01' };
  const pregnancy = buildPregnancy({ dueDate: '2027-06-01' });
  const schedule = buildSchedule(pregnancyDataset, '2027-01-10', {
    profile,
    pregnancies: [pregnancy],
  });

  it('plans one dose, at its week, in place of the routine ones', () => {
    expect(listOpenItems(schedule, 'tetanus')).toMatchObject([
      { isPregnancy: true, dueDate: '2027-03-02', windowEnd: '2027-05-10' },
    ]);
  });

  it('holds back live vaccines', () => {
    expect(listOpenItems(schedule, 'measles')[0].askDoctorReason).toBe('pregnancy');
  });

  it('repeats the dose in each pregnancy', () => {
    const pregnancies = [buildPregnancy({ dueDate: '2025-06-01' }), pregnancy];
    const doses = [buildVaccineDose('generic_tdap', '2025-03-10')];

    const items = listItems(
      buildSchedule(pregnancyDataset, '2027-01-10', { profile, pregnancies, doses }),
      'pertussis',
    );

    expect(items.map(({ status, isPregnancy }) => [status, isPregnancy])).toEqual([
      ['completed', true],
      ['upcoming', true],
    ]);
  });

  it('has no effect once it has ended', () => {
    const pregnancies = [{ ...pregnancy, endedOn: '2027-01-05' }];

    expect(buildSchedule(pregnancyDataset, '2027-01-10', { profile, pregnancies }).rows).toEqual(
      buildSchedule(pregnancyDataset, '2027-01-10', { profile }).rows,
    );
  });
});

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

describe('pets', () => {
  const rabiesDataset = buildRulesDataset([
    buildSeries('generic_pet_rabies', [{ recommendedAge: 'P12W' }, { boosterInterval: 'P1Y' }], {
      species: ['dog'],
    }),
  ]);
  const dog = { kind: 'pet', species: 'dog', birthDate: '2020-01-01' };

  it("take a booster's date from the certificate, and are overdue the day after", () => {
    const doses = [
      buildVaccineDose('generic_pet_rabies', '2026-06-15', { validUntil: '2029-06-14' }),
    ];

    expect(
      listOpenItems(buildSchedule(rabiesDataset, '2027-01-10', { profile: dog, doses }), 'rabies'),
    ).toMatchObject([
      { dueDate: '2029-06-14', overdueDate: '2029-06-15', dueReason: { code: 'certificate' } },
    ]);
  });

  it('keep their records and have nothing due after death', () => {
    const doses = [buildVaccineDose('generic_pet_rabies', '2024-06-15')];
    const profile = { ...dog, diedOn: '2026-12-01' };

    expect(buildSchedule(rabiesDataset, '2027-01-10', { profile, doses }).rows).toMatchObject([
      { status: 'completed' },
    ]);
  });
});
