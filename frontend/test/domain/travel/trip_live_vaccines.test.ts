import { DEFAULT_PROFILE_ID } from '@test/builders/record_builders';

import { TODAY } from './travel_scenario';
import { followPlan, formatDoses, getStatus } from './trip_plan_scenario';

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
