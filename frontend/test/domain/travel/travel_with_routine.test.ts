import { bundledDataset } from '@/dataset/bundled_dataset';
import type { Dose } from '@/domain/records/record_types';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { isOpenStatus } from '@/domain/schedule/item_status';
import { listTravelSeries } from '@/domain/travel/travel_series';
import { buildTravelPlan } from '@test/builders/record_builders';

import { buildDoses, buildTraveller, TODAY } from './travel_scenario';

interface ChildTrip {
  birthDate: string;
  destination: string;
  departure: string;
  doses?: Dose[];
}

/** The open items of a child who lives in the UK and has one saved trip. */
function listOpenItems(
  diseaseId: string,
  { birthDate, destination, departure, doses = [] }: ChildTrip,
) {
  const records = buildTraveller({ profile: { birthDate, country: 'GB' }, doses });
  const createdAt = `${TODAY}T12:00:00.000Z`;
  const plan = buildTravelPlan({ countries: [destination], departure, createdAt });
  const series = listTravelSeries(records, [plan], bundledDataset, TODAY);
  return computeSchedule(records, bundledDataset, TODAY, series).items.filter(
    (item) => item.diseaseId === diseaseId && isOpenStatus(item.status),
  );
}

function listTripDueDates(diseaseId: string, trip: ChildTrip) {
  return listOpenItems(diseaseId, trip)
    .filter(({ category }) => category === 'travel')
    .map(({ dueDate }) => dueDate);
}

describe("a trip's live vaccine", () => {
  it('is not due or allowed before the minimum age of its regimen', () => {
    const trip = { birthDate: '2026-07-20', destination: 'GH', departure: '2027-05-05' };

    expect(listOpenItems('yellow_fever', trip)).toMatchObject([
      { dueDate: '2027-04-20', earliestDate: '2027-04-20' },
    ]);
  });

  it('joins a live vaccine that is due a few days earlier', () => {
    const doses = buildDoses('generic_mmr', '2025-04-14');
    const trip = { birthDate: '2024-02-11', destination: 'KE', departure: '2027-02-25', doses };

    expect(listTripDueDates('yellow_fever', trip)).toEqual([TODAY]);
  });

  it('makes an earlier live vaccine wait if the age does not allow it yet', () => {
    const trip = { birthDate: '2026-07-20', destination: 'GH', departure: '2027-05-15' };

    expect(listTripDueDates('measles', trip)).toEqual(['2027-04-20']);
  });
});

describe('a trip and the national schedule', () => {
  it('adds no dose if the national one is due by the last day to start', () => {
    const trip = { birthDate: '2026-05-30', destination: 'BR', departure: '2027-07-26' };

    expect(listTripDueDates('measles', trip)).toEqual([]);
  });

  it('adds no dose if the national series is complete by departure', () => {
    const trip = { birthDate: '2026-12-20', destination: 'IN', departure: '2027-07-20' };

    expect(listTripDueDates('hepatitis_b', trip)).toEqual([]);
  });

  it('adds a dose if the national one is due after departure', () => {
    const trip = { birthDate: '2026-05-30', destination: 'BR', departure: '2027-04-01' };

    expect(listTripDueDates('measles', trip)).toEqual(['2027-02-18']);
  });
});

it("has no warning for a trip's dose that counts for the national series by the grace period", () => {
  const doses = buildDoses('generic_mmr', '2026-12-13', TODAY);
  const records = buildTraveller({ profile: { birthDate: '2025-12-13', country: 'US' }, doses });
  const createdAt = '2026-12-01T12:00:00.000Z';
  const plan = buildTravelPlan({ countries: ['FR'], departure: '2027-03-20', createdAt });
  const series = listTravelSeries(records, [plan], bundledDataset, TODAY);

  const { doseEvaluations } = computeSchedule(records, bundledDataset, TODAY, series);

  expect([...doseEvaluations.values()].map(({ warning }) => warning)).toEqual([null, null]);
});
