import { DEFAULT_PROFILE_ID } from '@test/builders/record_builders';

import { buildDoses, TODAY } from './travel_scenario';
import { computePlan, followPlan, formatDoses, getStatus } from './trip_plan_scenario';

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

it("has no warning from another regimen for an accelerated regimen's dose", () => {
  const teenager = {
    country: 'TV',
    birthDate: '2009-03-05',
    countries: ['IN'],
    departure: '2027-02-16',
  };

  expect(followPlan(teenager, '2027-03-05').warnedRows).toEqual([]);
});
