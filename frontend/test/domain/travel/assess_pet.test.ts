import type { Profile } from '@/domain/records/record_types';
import { buildVaccineDose } from '@test/builders/schedule_builders';

import { findItem, type Scenario } from './travel_scenario';

function assessDog(scenario: Scenario) {
  const profile: Partial<Profile> = { kind: 'pet', species: 'dog', birthDate: '2022-01-01' };
  return findItem('rabies', { ...scenario, profile: { ...profile, ...scenario.profile } });
}

function buildRabiesDose(dateGiven: string, validUntil: string | null = null) {
  return buildVaccineDose('generic_pet_rabies', dateGiven, { validUntil });
}

describe('a pet entering the EU', () => {
  it.each([
    [20, 'too_late'],
    [21, 'can_complete'],
  ])('unvaccinated and leaving in %i days is %s', (daysToDeparture, expected) => {
    expect(assessDog({ countries: ['FR'], daysToDeparture })?.timing.status).toBe(expected);
  });

  it("is covered until the certificate's expiry date", () => {
    const doses = [buildRabiesDose('2025-03-01', '2028-03-01')];

    expect(assessDog({ countries: ['FR'], doses })?.timing).toMatchObject({
      status: 'covered',
      validUntil: '2028-03-01',
    });
  });

  it('is not covered after a year by a dose without an expiry date', () => {
    const doses = [buildRabiesDose('2025-03-01')];

    expect(assessDog({ countries: ['FR'], doses })?.timing.status).toBe('can_complete');
  });

  it('needs a booster by the expiry date, without a wait, if that precedes departure', () => {
    const doses = [buildRabiesDose('2026-01-15')];

    expect(assessDog({ countries: ['FR'], daysToDeparture: 7, doses })?.timing).toMatchObject({
      status: 'can_complete',
      plan: { lastStartDate: '2027-01-15', remainingDoseCount: 1 },
    });
  });

  it('waits 21 days again after a late booster', () => {
    const doses = [buildRabiesDose('2025-06-01'), buildRabiesDose('2027-01-10')];

    expect(assessDog({ countries: ['FR'], daysToDeparture: 7, doses })?.timing).toMatchObject({
      status: 'too_late',
      plan: { readyDate: '2027-01-31' },
    });
  });

  it('does not wait after a booster that was given in time', () => {
    const doses = [buildRabiesDose('2026-02-01'), buildRabiesDose('2027-01-10')];

    expect(assessDog({ countries: ['FR'], daysToDeparture: 7, doses })?.timing.status).toBe(
      'covered',
    );
  });

  it('is vaccinated no earlier than at 12 weeks', () => {
    const item = assessDog({ countries: ['FR'], profile: { birthDate: '2026-12-01' } });

    expect(item?.timing).toMatchObject({ plan: { earliestDate: '2027-02-23' } });
  });

  it.each([
    [119, 'too_late'],
    [120, 'can_complete'],
  ])(
    'from an unlisted country in %i days is %s, for the blood test',
    (daysToDeparture, expected) => {
      const item = assessDog({ countries: ['FR'], daysToDeparture, profile: { country: 'IN' } });

      expect(item?.timing.status).toBe(expected);
    },
  );
});

describe('a pet entering Australia', () => {
  it.each([
    [207, 'too_late'],
    [208, 'can_complete'],
  ])('from Germany in %i days is %s, for the blood test', (daysToDeparture, expected) => {
    expect(assessDog({ countries: ['AU'], daysToDeparture })?.timing.status).toBe(expected);
  });

  it('needs no rabies vaccine from a rabies-free origin', () => {
    const item = assessDog({ countries: ['AU'], profile: { country: 'NZ' } });

    expect(item?.timing.status).toBe('not_required');
  });

  it('gets no dates from an origin that is not approved', () => {
    const item = assessDog({ countries: ['AU'], daysToDeparture: 400, profile: { country: 'IN' } });

    expect(item?.timing.status).toBe('unknown');
  });

  it('is told when its origin is not approved', () => {
    const rules = assessDog({ countries: ['AU'], profile: { country: 'IN' } })?.petEntry?.rules;

    expect(rules?.map(({ parameter }) => parameter)).toContain('origin_not_approved');
  });
});

describe('a pet entering another country', () => {
  it('needs two doses and 210 days for Japan', () => {
    expect(assessDog({ countries: ['JP'], daysToDeparture: 210 })?.timing).toMatchObject({
      status: 'can_complete',
      plan: { remainingDoseCount: 2, lastStartDate: '2027-01-11' },
    });
  });

  it('needs no rabies vaccine for the US from a low-risk country', () => {
    expect(assessDog({ countries: ['US'] })?.timing.status).toBe('not_required');
  });

  it('needs the vaccine for the US after a stop in a high-risk country', () => {
    const item = assessDog({ countries: ['US'], profile: { country: 'KE' } });

    expect(item?.timing.status).toBe('can_complete');
  });

  it('is too young for the US under six months', () => {
    const item = assessDog({ countries: ['US'], profile: { birthDate: '2026-12-01' } });

    expect(item?.timing.status).toBe('too_young');
  });

  it('has unknown entry rules in a country outside the dataset', () => {
    expect(assessDog({ countries: ['TH'] })?.timing.status).toBe('unknown');
  });

  it('has unknown entry rules if they do not name its species', () => {
    const item = assessDog({ countries: ['FR'], profile: { species: 'horse' } });

    expect(item?.timing.status).toBe('unknown');
  });
});
