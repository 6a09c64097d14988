import { bundledDataset } from '@/dataset/bundled_dataset';
import { addDays } from '@/domain/dates/calendar_date';
import { assessTraveller } from '@/domain/travel/assess_traveller';
import { DEFAULT_PROFILE_ID } from '@test/builders/record_builders';

import { buildDoses, TODAY } from './travel_scenario';
import { buildInputs, computePlan, followPlan, formatDoses, getStatus } from './trip_plan_scenario';

const HEXAVALENT_ID = 'generic_dtap_hib_hepb_ipv';
const INACTIVATED_JE_ID = 'generic_japanese_encephalitis_inactivated';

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

  it('have a deadline for which a late first combination leaves room', () => {
    const traveller = { country: 'TT', birthDate: '2026-11-28', departure: '2027-04-06' };
    const { records, plan } = buildInputs(traveller);

    expect(assessTraveller(records, plan, bundledDataset, TODAY)).toContainEqual(
      expect.objectContaining({
        diseaseKey: 'hepatitis_b',
        timing: {
          status: 'can_complete',
          plan: expect.objectContaining({ lastStartDate: '2027-01-31' }),
        },
      }),
    );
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

describe('hepatitis B whose routine combination follows two overdue doses', () => {
  const traveller = { country: 'KZ', birthDate: '2026-08-22', departure: '2027-05-01' };
  const { records, plan } = buildInputs(traveller);

  it.each([TODAY, '2027-01-12', '2027-02-20'])('has the same deadline on %s', (today) => {
    const items = assessTraveller(records, plan, bundledDataset, today);

    expect(items.find(({ diseaseKey }) => diseaseKey === 'hepatitis_b')?.timing).toMatchObject({
      plan: { lastStartDate: '2027-03-06' },
    });
  });

  it('is due with the first of them', () => {
    expect(formatDoses(computePlan(traveller).plannedDoses, 'hepatitis_b')).toEqual([
      `${TODAY} generic_hepb`,
      '2027-02-08 generic_hepb',
      `2027-03-08 ${HEXAVALENT_ID}`,
    ]);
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

it('asks for one MenACWY dose after a MenA dose', () => {
  const traveller = {
    country: 'DE',
    birthDate: '1992-12-26',
    countries: ['KE'],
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
      countries: ['KE'],
      departure: '2027-06-02',
    };

    expect(formatDoses(followPlan(traveller, '2028-06-01').doses, 'meningococcal_w')).toEqual([
      '2027-02-20 generic_menacwy',
      '2027-08-20 generic_menacwy',
    ]);
  });
});

describe('Japanese encephalitis', () => {
  const diseaseId = 'japanese_encephalitis';
  const conditions = [`${DEFAULT_PROFILE_ID}/${diseaseId}`];
  const toddler = { country: 'JP', birthDate: '2025-08-24', departure: '2027-02-16', conditions };
  const expectedDoses = [`${TODAY} ${INACTIVATED_JE_ID}`, `2027-01-18 ${INACTIVATED_JE_ID}`];

  it('takes two doses by departure where the national interval is 7 days', () => {
    expect(formatDoses(followPlan(toddler).doses, diseaseId)).toEqual(expectedDoses);
  });

  it("lists no second trip's dose after the national one", () => {
    const doses = computePlan(toddler).plannedDoses.filter(
      ({ dateGiven }) => dateGiven <= toddler.departure,
    );

    expect(formatDoses(doses, diseaseId)).toEqual(expectedDoses);
  });

  it.each([
    ['JP', 'can_complete'],
    ['DE', 'too_late'],
    ['KR', 'too_late'],
  ])('14 days before departure in %s is %s', (country, expected) => {
    const traveller = { ...toddler, country, departure: addDays(TODAY, 14) };

    expect(getStatus(diseaseId, traveller)).toBe(expected);
  });

  it.each([
    ['JP', 'covered'],
    ['KR', 'covered'],
    ['DE', 'can_complete'],
  ])('after two doses 7 days apart in %s is %s', (country, expected) => {
    const doses = buildDoses(INACTIVATED_JE_ID, '2026-12-01', '2026-12-08');

    expect(getStatus(diseaseId, { ...toddler, country, doses })).toBe(expected);
  });

  it('waits for the national minimum age if the departure allows', () => {
    const infant = { ...toddler, birthDate: '2026-07-16', departure: '2027-02-20' };

    expect(formatDoses(followPlan(infant).doses, diseaseId)).toEqual([
      `2027-01-16 ${INACTIVATED_JE_ID}`,
      `2027-01-23 ${INACTIVATED_JE_ID}`,
    ]);
  });

  it('is covered by a live dose at 8 months', () => {
    const doses = buildDoses('generic_japanese_encephalitis_live', '2026-04-24');

    expect(getStatus(diseaseId, { ...toddler, country: 'CN', doses })).toBe('covered');
  });

  it('is too late if a dose that does not count has restarted the interval', () => {
    const doses = buildDoses(INACTIVATED_JE_ID, '2027-01-04', TODAY);
    const traveller = { ...toddler, country: 'DE', departure: '2027-02-10', doses };

    expect(getStatus(diseaseId, traveller)).toBe('too_late');
  });
});

it("counts Congo's routine yellow fever dose at 36 weeks", () => {
  const traveller = {
    country: 'CG',
    birthDate: '2025-01-01',
    countries: ['BR'],
    departure: '2027-06-01',
    doses: buildDoses('generic_yellow_fever', '2025-09-10'),
  };

  expect(getStatus('yellow_fever', traveller)).toBe('covered');
});

it('lists no MenC dose for a trip when a routine one falls between two MenACWY doses', () => {
  const traveller = {
    country: 'BR',
    birthDate: '2026-01-01',
    countries: ['KE'],
    conditions: [`${DEFAULT_PROFILE_ID}/meningococcal`],
    departure: '2027-03-10',
    doses: [
      ...buildDoses('generic_menacwy', '2026-11-10'),
      ...buildDoses('generic_menc', '2027-01-05'),
    ],
  };

  const { plannedDoses } = computePlan(traveller);

  expect(plannedDoses.map(({ vaccineId }) => vaccineId)).not.toContain('generic_menc');
});
