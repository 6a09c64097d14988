import { bundledDataset } from '@/dataset/bundled_dataset';
import { addDays } from '@/domain/dates/calendar_date';
import type { Dose } from '@/domain/records/record_types';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { isOpenStatus } from '@/domain/schedule/item_status';
import { assessTraveller } from '@/domain/travel/assess_traveller';
import { listTravelSeries } from '@/domain/travel/travel_series';
import { buildTravelPlan, DEFAULT_PROFILE_ID } from '@test/builders/record_builders';
import { buildVaccineDose, listVaccineDiseaseIds } from '@test/builders/schedule_builders';

import { buildDoses, buildTraveller, TODAY } from './travel_scenario';

const HEXAVALENT_ID = 'generic_dtap_hib_hepb_ipv';
const MAX_VISIT_COUNT = 30;

interface Traveller {
  country: string;
  birthDate: string;
  departure: string;
  destination?: string;
  conditions?: string[];
  doses?: Dose[];
}

function buildInputs(traveller: Traveller, doses = traveller.doses ?? []) {
  const { country, birthDate, departure, destination = 'TH', conditions = [] } = traveller;
  const createdAt = `${TODAY}T12:00:00.000Z`;
  return {
    records: buildTraveller({ profile: { country, birthDate }, doses }),
    plan: buildTravelPlan({ countries: [destination], departure, conditions, createdAt }),
  };
}

function computePlan(traveller: Traveller, doses?: Dose[], today = TODAY) {
  const { records, plan } = buildInputs(traveller, doses);
  const series = listTravelSeries(records, [plan], bundledDataset, today);
  const { rows } = computeSchedule(records, bundledDataset, today, series);
  const plannedDoses = rows
    .filter((row) => isOpenStatus(row.status) && !row.isSeasonal)
    .map((row) => buildVaccineDose(row.vaccineId, row.dueDate < today ? today : row.dueDate));
  return { plannedDoses, warnedRows: rows.filter(({ warning }) => warning) };
}

/** Gives every dose on its planned date, up to `endDate`. */
function followPlan(traveller: Traveller, endDate = traveller.departure) {
  const doses = [...(traveller.doses ?? [])];
  let plan = computePlan(traveller);
  for (let visitCount = 0; visitCount < MAX_VISIT_COUNT; visitCount += 1) {
    const date = plan.plannedDoses[0]?.dateGiven;
    if (!date || date > endDate) break;
    doses.push(...plan.plannedDoses.filter(({ dateGiven }) => dateGiven === date));
    plan = computePlan(traveller, doses, date);
  }
  return { doses, warnedRows: plan.warnedRows };
}

function formatDoses(doses: Dose[], diseaseId: string) {
  return doses
    .filter(({ vaccineId }) => listVaccineDiseaseIds(vaccineId).includes(diseaseId))
    .map(({ dateGiven, vaccineId }) => `${dateGiven} ${vaccineId}`);
}

function getStatus(diseaseKey: string, traveller: Traveller, doses?: Dose[], today = TODAY) {
  const { records, plan } = buildInputs(traveller, doses);
  const items = assessTraveller(records, plan, bundledDataset, today);
  return items.find((item) => item.diseaseKey === diseaseKey)?.timing.status;
}

describe("an infant's hepatitis B doses for a trip", () => {
  it('count the routine combination as one of the three', () => {
    const { doses } = followPlan({ country: 'NL', birthDate: TODAY, departure: '2027-05-10' });

    expect(formatDoses(doses, 'hepatitis_b')).toEqual([
      '2027-02-14 generic_hepb',
      `2027-04-11 ${HEXAVALENT_ID}`,
      '2027-05-09 generic_hepb',
    ]);
  });

  it('are not listed in the 4 weeks before a combination', () => {
    const traveller = { country: 'FR', birthDate: '2027-01-07', departure: '2027-04-24' };

    expect(formatDoses(computePlan(traveller).plannedDoses, 'hepatitis_b').slice(0, 2)).toEqual([
      '2027-01-11 generic_hepb',
      `2027-03-07 ${HEXAVALENT_ID}`,
    ]);
  });

  it('are too late if the combination leaves no room for them', () => {
    const traveller = { country: 'DE', birthDate: '2026-12-26', departure: '2027-03-15' };

    expect(getStatus('hepatitis_b', traveller)).toBe('too_late');
  });

  it('move the routine doses of the same vaccine before they are logged', () => {
    const traveller = { country: 'JP', birthDate: '2027-01-05', departure: '2027-03-21' };

    const plannedDoses = formatDoses(computePlan(traveller).plannedDoses, 'hepatitis_b');

    expect(plannedDoses.slice(0, 2)).toEqual([
      '2027-01-11 generic_hepb',
      '2027-02-08 generic_hepb',
    ]);
    expect(plannedDoses).not.toContain('2027-03-05 generic_hepb');
  });
});

describe.each(['DE', 'DK', 'FR', 'GB', 'NL'])('a newborn in %s who follows the plan', (country) => {
  describe.each([65, 80, 95, 110, 140, 200])('and departs in %i days', (dayCount) => {
    const traveller = { country, birthDate: '2027-01-04', departure: addDays(TODAY, dayCount) };
    const { doses, warnedRows } = followPlan(traveller);

    it('is never warned', () => {
      expect(warnedRows).toEqual([]);
    });

    it('is protected against hepatitis B if the trip said that it can be completed', () => {
      const isProtected =
        getStatus('hepatitis_b', traveller, doses, traveller.departure) === 'covered';

      expect(isProtected).toBe(getStatus('hepatitis_b', traveller) === 'can_complete');
    });

    it('gets at most three hepatitis B doses by departure', () => {
      expect(formatDoses(doses, 'hepatitis_b').length).toBeLessThanOrEqual(3);
    });
  });
});

it("does not let a trip's live vaccine delay the routine one that the trip needs", () => {
  const traveller = {
    country: 'US',
    birthDate: '2026-01-20',
    destination: 'GH',
    departure: '2027-03-09',
  };

  expect(formatDoses(followPlan(traveller).doses, 'measles')).toEqual([
    '2027-01-20 generic_mmr',
    '2027-02-17 generic_mmr',
  ]);
});

it('asks for one MenACWY dose after a MenA dose', () => {
  const traveller = {
    country: 'DE',
    birthDate: '1992-12-26',
    destination: 'KE',
    departure: '2027-01-25',
    conditions: [`${DEFAULT_PROFILE_ID}/meningococcal`],
    doses: buildDoses('generic_mena', '2015-06-01'),
  };

  expect(formatDoses(followPlan(traveller).doses, 'meningococcal_w')).toEqual([
    `${TODAY} generic_menacwy`,
  ]);
});

describe('a routine dose', () => {
  it("does not start a trip's series after departure", () => {
    const traveller = { country: 'GB', birthDate: '2026-12-25', departure: '2027-06-23' };

    expect(formatDoses(followPlan(traveller, '2028-06-25').doses, 'measles')).toEqual([
      '2027-12-25 generic_mmrv',
      '2028-06-25 generic_mmrv',
    ]);
  });

  it('does not opt a child in to a series that depends on the trip', () => {
    const traveller = {
      country: 'FR',
      birthDate: '2026-08-20',
      destination: 'KE',
      departure: '2027-06-02',
    };

    expect(formatDoses(followPlan(traveller, '2028-06-01').doses, 'meningococcal_w')).toEqual([
      '2027-02-20 generic_menacwy',
      '2027-08-20 generic_menacwy',
    ]);
  });
});
