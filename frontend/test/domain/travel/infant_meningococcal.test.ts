import { DEFAULT_PROFILE_ID } from '@test/builders/record_builders';

import { buildDoses, TODAY } from './travel_scenario';
import { computePlan, followPlan, formatDoses, getStatus } from './trip_plan_scenario';

const TRIP = { countries: ['KE'], conditions: [`${DEFAULT_PROFILE_ID}/meningococcal`] };
const PILGRIMAGE = { countries: ['KE', 'SA'], conditions: [...TRIP.conditions, 'hajj_umrah'] };

describe.each([
  {
    name: 'with national doses at 6 and 12 months',
    traveller: { ...TRIP, country: 'FR', birthDate: '2026-10-16', departure: '2027-12-05' },
    expectedDates: ['2027-04-16', '2027-10-16'],
  },
  {
    name: 'whose national dose at 14 months would follow departure',
    traveller: { ...TRIP, country: 'NL', birthDate: '2026-06-01', departure: '2027-06-20' },
    expectedDates: ['2027-06-01'],
  },
  {
    name: 'with an overdue national dose, 16 days before the second birthday',
    traveller: { ...TRIP, country: 'AD', birthDate: '2025-01-27', departure: '2027-02-12' },
    expectedDates: ['2027-01-27'],
  },
  {
    name: 'who needs a certificate too, and turns 2 before its deadline',
    traveller: { ...PILGRIMAGE, country: 'EG', birthDate: '2025-07-27', departure: '2027-08-20' },
    expectedDates: ['2027-07-27'],
  },
])('a child $name', ({ traveller, expectedDates }) => {
  const { doses } = followPlan(traveller);

  it('gets only the doses that count', () => {
    expect(formatDoses(doses, 'meningococcal_w')).toEqual(
      expectedDates.map((date) => `${date} generic_menacwy`),
    );
  });

  it('is covered on departure', () => {
    expect(getStatus('meningococcal', traveller, doses, traveller.departure)).toBe('covered');
  });
});

it('does not count a national course whose last dose was given under 12 months', () => {
  const doses = buildDoses('generic_menacwy', '2026-09-01');
  const traveller = { ...TRIP, country: 'NL', birthDate: '2025-12-01', departure: '2027-03-01' };

  expect(getStatus('meningococcal', traveller, doses)).toBe('can_complete');
});

it('still gives a dose to an infant who departs before the national course can end', () => {
  const doses = buildDoses('generic_menacwy', '2026-11-01');
  const traveller = { ...TRIP, country: 'MT', birthDate: '2026-08-01', departure: '2027-05-01' };

  expect(formatDoses(followPlan({ ...traveller, doses }).doses, 'meningococcal_w')).toHaveLength(2);
});

describe('MenACWY on the day of another meningococcal vaccine', () => {
  const traveller = {
    ...PILGRIMAGE,
    country: 'CU',
    birthDate: '2026-06-01',
    departure: '2027-01-24',
  };

  it('has no warning with MenBC, as planned', () => {
    const { doses, warnedRows } = followPlan(traveller);

    expect(formatDoses(doses, 'meningococcal_c').sort()).toEqual([
      `${TODAY} generic_menacwy`,
      `${TODAY} generic_menbc`,
    ]);
    expect(warnedRows).toEqual([]);
  });

  it('has a warning with MenC, which adds nothing', () => {
    const doses = [...buildDoses('generic_menacwy', TODAY), ...buildDoses('generic_menc', TODAY)];

    expect(computePlan(traveller, doses).warnedRows).toMatchObject([
      { warning: { code: 'same_day' } },
    ]);
  });
});
