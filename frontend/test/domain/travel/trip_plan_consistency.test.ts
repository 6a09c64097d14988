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
const INACTIVATED_JE_ID = 'generic_japanese_encephalitis_inactivated';
const MAX_VISIT_COUNT = 30;

interface Traveller {
  country: string;
  birthDate: string;
  departure: string;
  countries?: string[];
  conditions?: string[];
  doses?: Dose[];
  /** The departure of a second trip to the same countries, which was saved first. */
  laterDeparture?: string;
}

function buildInputs(traveller: Traveller, doses = traveller.doses ?? []) {
  const { country, birthDate, departure, countries = ['TH'], conditions = [] } = traveller;
  const createdAt = `${TODAY}T12:00:00.000Z`;
  return {
    records: buildTraveller({ profile: { country, birthDate }, doses }),
    plan: buildTravelPlan({ countries, departure, conditions, createdAt }),
  };
}

function computePlan(traveller: Traveller, doses?: Dose[], today = TODAY) {
  const { records, plan } = buildInputs(traveller, doses);
  const { laterDeparture } = traveller;
  const laterPlans = laterDeparture ? [{ ...plan, id: 'later', departure: laterDeparture }] : [];
  const series = listTravelSeries(records, [...laterPlans, plan], bundledDataset, today);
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
    countries: ['GH'],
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

describe('a traveller who turns 18 before departure', () => {
  const traveller = { country: 'JP', birthDate: '2009-02-25', countries: ['FR'] };

  it('is too late for three polio doses in under 8 weeks', () => {
    expect(getStatus('polio', { ...traveller, departure: '2027-03-07' })).toBe('too_late');
  });

  it("counts routine hepatitis B doses towards the adults' accelerated regimen", () => {
    const teenager = { country: 'CI', birthDate: '2009-02-09', departure: '2027-03-02' };

    expect(formatDoses(followPlan(teenager).doses, 'hepatitis_b')).toEqual([
      `${TODAY} generic_hepb`,
      '2027-02-08 generic_hepb',
      '2027-02-22 generic_hepb',
    ]);
  });

  it('is not warned of a trip dose that the national series counts by its grace period', () => {
    const teenager = { country: 'US', birthDate: '2009-02-05', departure: '2027-02-19' };

    expect(followPlan(teenager).warnedRows).toEqual([]);
  });

  it('needs a tetanus booster if the last dose is over 10 years old', () => {
    const doses = buildDoses(
      'generic_dtap',
      '2009-05-01',
      '2009-07-01',
      '2009-09-01',
      '2013-03-01',
    );

    expect(
      getStatus('tetanus', { ...traveller, country: 'SA', departure: '2027-03-20', doses }),
    ).toBe('can_complete');
  });
});

describe('an oral and an injected polio dose on one day', () => {
  const doses = [
    ...buildDoses('generic_opv', '2024-08-28', '2024-10-23'),
    ...buildDoses('generic_ipv', '2024-10-23'),
  ];

  it('leave one dose to give for a certificate', () => {
    const traveller = {
      country: 'GB',
      birthDate: '1990-05-20',
      countries: ['PK'],
      conditions: ['stay_over_4_weeks'],
      departure: '2027-02-03',
      doses: [...buildDoses('generic_opv', '1991-01-01'), ...doses],
    };

    expect(formatDoses(followPlan(traveller).doses, 'polio').slice(4)).toEqual([
      `${TODAY} generic_ipv`,
    ]);
  });

  it('count as one of the three primary doses', () => {
    const traveller = { country: 'GB', birthDate: '1990-05-20', departure: '2027-06-01', doses };

    expect(getStatus('polio', { ...traveller, countries: ['FR'] })).toBe('can_complete');
  });
});

describe("a certificate's dose", () => {
  it('leaves time for the primary series against the same disease', () => {
    const traveller = {
      country: 'FI',
      birthDate: '1990-05-20',
      countries: ['PK'],
      conditions: ['stay_over_4_weeks'],
      departure: '2027-05-02',
    };

    expect(formatDoses(followPlan(traveller).doses, 'polio')).toHaveLength(3);
  });

  describe('at 6 months of age, with a MenACWY series to follow', () => {
    const { doses, warnedRows } = followPlan(
      {
        country: 'DK',
        birthDate: '2026-11-19',
        countries: ['KE', 'SA'],
        conditions: ['hajj_umrah', `${DEFAULT_PROFILE_ID}/meningococcal`],
        departure: '2027-07-13',
      },
      '2027-12-31',
    );

    it('precedes the next dose by 8 weeks', () => {
      expect(formatDoses(doses, 'meningococcal_w').slice(0, 2)).toEqual([
        '2027-06-05 generic_menacwy',
        '2027-07-31 generic_menacwy',
      ]);
    });

    it('carries no warning', () => {
      expect(warnedRows).toEqual([]);
    });
  });
});

it('has no warning for a dose on the day before the age limit of its regimen', () => {
  const traveller = {
    country: 'DK',
    birthDate: '2020-01-12',
    countries: ['GH'],
    conditions: [`${DEFAULT_PROFILE_ID}/meningococcal`],
    departure: '2027-03-01',
    doses: buildDoses('generic_menacwy', TODAY),
  };

  expect(computePlan(traveller).warnedRows).toEqual([]);
});

describe('the earlier of two trips', () => {
  it('keeps its dose if the national one is in time for the later trip only', () => {
    const traveller = {
      country: 'CO',
      birthDate: '2025-08-22',
      departure: '2027-02-02',
      laterDeparture: '2027-07-01',
      doses: buildDoses('generic_mmr', '2026-08-22'),
    };

    expect(formatDoses(followPlan(traveller).doses, 'measles')).toContain(`${TODAY} generic_mmr`);
  });

  it('sets the intervals if both trips ask for a dose today', () => {
    const traveller = {
      country: 'DE',
      birthDate: '1990-05-20',
      departure: '2027-02-05',
      laterDeparture: '2027-07-20',
    };

    expect(formatDoses(computePlan(traveller).plannedDoses, 'hepatitis_b').slice(0, 3)).toEqual([
      `${TODAY} generic_hepb`,
      '2027-01-18 generic_hepb',
      '2027-02-01 generic_hepb',
    ]);
  });
});

describe('live vaccines that share no possible day', () => {
  it('keep the date of measles and make an opted-in yellow fever dose too late', () => {
    const traveller = {
      country: 'US',
      birthDate: '2026-04-24',
      countries: ['TT'],
      conditions: [`${DEFAULT_PROFILE_ID}/yellow_fever`],
      departure: '2027-02-05',
    };

    expect(['measles', 'yellow_fever'].map((key) => getStatus(key, traveller))).toEqual([
      'can_complete',
      'too_late',
    ]);
  });

  it('do not delay yellow fever for an opted-in dose', () => {
    const traveller = {
      country: 'US',
      birthDate: '2026-04-12',
      countries: ['KE'],
      conditions: [`${DEFAULT_PROFILE_ID}/tuberculosis`],
      departure: '2027-01-25',
    };

    expect(formatDoses(followPlan(traveller).doses, 'yellow_fever')).toEqual([
      '2027-01-12 generic_yellow_fever',
    ]);
  });

  it('do not delay a needed national dose for a dose that is too late', () => {
    const traveller = {
      country: 'TO',
      birthDate: '2021-02-01',
      conditions: [`${DEFAULT_PROFILE_ID}/dengue`],
      departure: '2027-02-22',
    };

    expect(formatDoses(followPlan(traveller).doses, 'measles')[0]).toBe(`${TODAY} generic_mr`);
  });
});

it('does not let an overdue live vaccine delay the national one that the trip needs', () => {
  const traveller = {
    country: 'BR',
    birthDate: '2026-04-15',
    countries: ['GH'],
    departure: '2027-02-10',
  };

  expect(formatDoses(followPlan(traveller).doses, 'yellow_fever')).toEqual([
    '2027-01-15 generic_yellow_fever',
  ]);
});

it.each([
  ['2027-01-31', TODAY],
  ['2027-03-07', '2027-01-28'],
])('gives MenACWY whole for a departure on %s, after a late MenC dose', (departure, expected) => {
  const traveller = {
    country: 'BR',
    birthDate: '2026-01-13',
    countries: ['SA'],
    conditions: ['hajj_umrah'],
    departure,
    doses: buildDoses('generic_menc', '2026-11-11', '2027-01-08'),
  };

  expect(formatDoses(followPlan(traveller).doses, 'meningococcal_c').slice(2)).toEqual([
    `${expected} generic_menacwy`,
  ]);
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

it("has no warning from another regimen for an accelerated regimen's dose", () => {
  const teenager = {
    country: 'TV',
    birthDate: '2009-03-05',
    countries: ['IN'],
    departure: '2027-02-16',
  };

  expect(followPlan(teenager, '2027-03-05').warnedRows).toEqual([]);
});
