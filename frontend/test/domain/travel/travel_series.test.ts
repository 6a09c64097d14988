import fc from 'fast-check';

import { bundledDataset } from '@/dataset/bundled_dataset';
import { addDays } from '@/domain/dates/calendar_date';
import type { ProfileRecords, TravelPlan } from '@/domain/records/record_types';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { isOpenStatus } from '@/domain/schedule/item_status';
import { assessTraveller } from '@/domain/travel/assess_traveller';
import { listTravelSeries } from '@/domain/travel/travel_series';
import {
  buildId,
  buildPregnancy,
  buildTravelPlan,
  DEFAULT_PROFILE_ID,
} from '@test/builders/record_builders';
import { buildVaccineDose } from '@test/builders/schedule_builders';

import { buildReportedDoses, buildTraveller, TODAY } from './travel_scenario';

function buildPlan(overrides: Partial<TravelPlan> = {}) {
  const createdAt = `${TODAY}T12:00:00.000Z`;
  return buildTravelPlan({ countries: ['UG'], departure: '2027-06-01', createdAt, ...overrides });
}

function listOpenItems(
  diseaseId: string,
  records: ProfileRecords,
  plan: TravelPlan,
  today = TODAY,
) {
  const series = listTravelSeries(records, [plan], bundledDataset, today);
  return computeSchedule(records, bundledDataset, today, series).items.filter(
    (item) => item.diseaseId === diseaseId && isOpenStatus(item.status),
  );
}

describe('a saved trip', () => {
  it('adds a dose whose window ends on the last day to start', () => {
    expect(listOpenItems('typhoid', buildTraveller({}), buildPlan())).toMatchObject([
      { category: 'travel', dueDate: '2027-04-20', windowEnd: '2027-05-18' },
    ]);
  });

  it('makes the dose overdue after the last day to start', () => {
    const [item] = listOpenItems('typhoid', buildTraveller({}), buildPlan(), '2027-05-25');

    expect(item?.status).toBe('overdue');
  });

  it('adds no capsule after a course that was logged as one dose', () => {
    const doses = [buildVaccineDose('generic_typhoid_oral', '2027-02-01')];

    expect(listOpenItems('typhoid', buildTraveller({ doses }), buildPlan(), '2027-03-01')).toEqual(
      [],
    );
  });

  it("adds nothing to the schedule of someone who isn't travelling", () => {
    const plan = buildPlan({ profileIds: [buildId()] });

    expect(listTravelSeries(buildTraveller({}), [plan], bundledDataset, TODAY)).toEqual([]);
  });

  it('omits a vaccine that depends on the trip', () => {
    expect(listOpenItems('rabies', buildTraveller({}), buildPlan())).toEqual([]);
  });

  it('adds that vaccine after an opt-in', () => {
    const plan = buildPlan({ conditions: [`${DEFAULT_PROFILE_ID}/rabies`] });

    expect(listOpenItems('rabies', buildTraveller({}), plan)).toHaveLength(2);
  });

  it('has no open dose once it is logged', () => {
    const records = buildTraveller({ doses: [buildVaccineDose('generic_typhoid', TODAY)] });

    expect(listOpenItems('typhoid', records, buildPlan())).toEqual([]);
  });

  it('adds a new dose after an expired one', () => {
    const records = buildTraveller({ doses: [buildVaccineDose('generic_typhoid', '2023-01-11')] });

    expect(listOpenItems('typhoid', records, buildPlan())).toMatchObject([
      { isBooster: true, windowEnd: '2027-05-18' },
    ]);
  });

  it('adds a dose for a certificate although one is reported without a date', () => {
    const records = buildTraveller({ skips: buildReportedDoses('yellow_fever', 1) });

    expect(listOpenItems('yellow_fever', records, buildPlan())).toHaveLength(1);
  });

  it('adds no yellow fever dose for a 4-month-old', () => {
    const records = buildTraveller({ profile: { birthDate: '2026-09-11' } });

    expect(listOpenItems('yellow_fever', records, buildPlan({ departure: '2027-02-01' }))).toEqual(
      [],
    );
  });

  it('marks a live dose in pregnancy as a question for the doctor', () => {
    const records = buildTraveller({ pregnancies: [buildPregnancy()] });

    expect(listOpenItems('yellow_fever', records, buildPlan())[0]?.askDoctorReason).toBe(
      'pregnancy',
    );
  });

  it('makes injected live vaccines due on one day', () => {
    const records = buildTraveller({ profile: { birthDate: '1965-01-01' } });
    const [yellowFever] = listOpenItems('yellow_fever', records, buildPlan());
    const [measles] = listOpenItems('measles', records, buildPlan());

    expect(yellowFever?.dueDate).toBe(measles?.dueDate);
  });

  it("adds a pet's rabies dose with the deadline of the entry rule", () => {
    const records = buildTraveller({
      profile: { kind: 'pet', species: 'dog', country: 'GB', birthDate: '2022-01-01' },
    });

    expect(listOpenItems('rabies', records, buildPlan({ countries: ['FR'] }))).toMatchObject([
      { category: 'travel', windowEnd: '2027-05-11' },
    ]);
  });

  it('protects on departure if each dose is given on its last day', () => {
    const diseaseKeys = ['hepatitis_b', 'typhoid', 'japanese_encephalitis', 'rabies', 'dengue'];
    const isCoveredAfterDeadlines = (diseaseKey: string, dayCount: number): boolean => {
      const trip = { countries: ['TH'], conditions: [], departure: addDays(TODAY, dayCount) };
      let records = buildTraveller({});
      let today = TODAY;
      for (;;) {
        const item = assessTraveller(records, trip, bundledDataset, today).find(
          (each) => each.diseaseKey === diseaseKey,
        );
        if (item?.timing.status !== 'can_complete') return item?.timing.status === 'covered';
        today = item.timing.plan.lastStartDate;
        records = {
          ...records,
          doses: [...records.doses, buildVaccineDose(item.vaccineId, today)],
        };
      }
    };

    fc.assert(
      fc.property(
        fc.constantFrom(...diseaseKeys),
        fc.integer({ min: 100, max: 500 }),
        isCoveredAfterDeadlines,
      ),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe('after departure', () => {
  const AFTER_DEPARTURE = '2027-06-10';

  it('drops a vaccine that was never started', () => {
    expect(listOpenItems('typhoid', buildTraveller({}), buildPlan(), AFTER_DEPARTURE)).toEqual([]);
  });

  it('continues hepatitis A with its second dose', () => {
    const records = buildTraveller({ doses: [buildVaccineDose('generic_hepa', '2027-05-01')] });

    expect(listOpenItems('hepatitis_a', records, buildPlan(), AFTER_DEPARTURE)).toMatchObject([
      { doseNumber: 2, dueDate: '2027-11-01' },
    ]);
  });

  it('completes accelerated hepatitis B a year after the first dose', () => {
    const doses = ['2027-05-01', '2027-05-08', '2027-05-22'].map((date) =>
      buildVaccineDose('generic_hepb', date),
    );

    expect(
      listOpenItems('hepatitis_b', buildTraveller({ doses }), buildPlan(), AFTER_DEPARTURE),
    ).toMatchObject([{ doseNumber: 4, dueDate: '2028-05-01' }]);
  });

  it('continues a series that was too late to complete', () => {
    const records = buildTraveller({ doses: [buildVaccineDose('generic_rabies', '2027-05-30')] });

    expect(listOpenItems('rabies', records, buildPlan(), AFTER_DEPARTURE)).toMatchObject([
      { doseNumber: 2, dueDate: '2027-06-06' },
    ]);
  });
});

describe("an infant's early measles dose", () => {
  const dose = buildVaccineDose('generic_mmr', TODAY);
  const profile = { country: 'US', birthDate: '2026-06-01' };
  const records = buildTraveller({ profile, doses: [dose] });
  const plan = buildPlan({ countries: ['FR'], departure: '2027-02-15' });

  function findWarning(plans: TravelPlan[], today: string) {
    const series = listTravelSeries(records, plans, bundledDataset, today);
    const { doseEvaluations } = computeSchedule(records, bundledDataset, today, series);
    return doseEvaluations.get(dose.id)?.warning;
  }

  it.each([TODAY, '2027-03-01', '2029-01-01'])('has no warning on %s', (today) => {
    expect(findWarning([plan], today)).toBeNull();
  });

  it('has a warning without a trip', () => {
    expect(findWarning([], TODAY)).toMatchObject({ code: 'too_young' });
  });

  it.each(['measles', 'mumps', 'rubella'])('leaves both routine %s doses', (diseaseId) => {
    expect(listOpenItems(diseaseId, records, plan)).toMatchObject([
      { dueDate: '2027-06-01', repeatReason: null },
      { dueDate: '2030-06-01' },
    ]);
  });
});
