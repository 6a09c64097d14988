import { buildVaccineDose } from '@test/builders/schedule_builders';

import { buildDoses, buildReportedDoses, findItem } from './travel_scenario';

describe('routine gaps', () => {
  it('finds two missing measles doses in an adult without records', () => {
    expect(findItem('measles', { countries: ['FR'] })).toMatchObject({
      level: 'routine',
      timing: { plan: { remainingDoseCount: 2 } },
    });
  });

  it('counts someone born before 1957 as immune to measles', () => {
    const item = findItem('measles', { countries: ['FR'], profile: { birthDate: '1956-12-31' } });

    expect(item?.timing).toMatchObject({ isImmune: true });
  });

  it('offers an early measles dose to a 7-month-old', () => {
    const item = findItem('measles', {
      countries: ['FR'],
      daysToDeparture: 20,
      profile: { birthDate: '2026-06-11' },
    });

    expect(item?.regimen?.note).toBe('infant_dose_is_extra');
  });

  it("brings a toddler's second measles dose forward for the trip", () => {
    const item = findItem('measles', {
      countries: ['FR'],
      profile: { birthDate: '2025-01-01', country: 'US' },
      doses: buildDoses('generic_mmr', '2026-01-05'),
    });

    expect(item?.timing).toMatchObject({ status: 'can_complete', plan: { remainingDoseCount: 1 } });
  });

  it('asks for a tetanus booster after undated childhood doses', () => {
    const item = findItem('tetanus', {
      countries: ['FR'],
      skips: buildReportedDoses('tetanus', 5),
    });

    expect(item?.timing).toMatchObject({ status: 'can_complete', plan: { remainingDoseCount: 1 } });
  });

  it('covers tetanus for ten years after a dated booster', () => {
    const item = findItem('tetanus', {
      countries: ['FR'],
      skips: buildReportedDoses('tetanus', 5),
      doses: [buildVaccineDose('generic_td', '2020-01-11', { doseNumber: 6 })],
    });

    expect(item?.timing).toMatchObject({ status: 'covered', validUntil: '2030-01-10' });
  });

  it.each([
    ['FR', 'covered'],
    ['KE', 'can_complete'],
  ])('after a childhood polio series, polio for %s is %s', (countryCode, expected) => {
    const skips = buildReportedDoses('polio', 4);

    expect(findItem('polio', { countries: [countryCode], skips })?.timing.status).toBe(expected);
  });

  describe('in a baby born on 11 October, with the first German dose given', () => {
    const baby = {
      countries: ['FR'],
      profile: { birthDate: '2026-10-11' },
      doses: buildDoses('generic_dtap_hib_hepb_ipv', '2026-12-11'),
    };

    it('reports an unfinished series before the second dose is due', () => {
      expect(findItem('tetanus', { ...baby, daysToDeparture: 10 })?.timing).toEqual({
        status: 'in_progress',
        nextDoseDate: '2027-02-11',
      });
    });

    it('lists the second dose if it falls due before departure', () => {
      expect(findItem('tetanus', { ...baby, daysToDeparture: 40 })?.timing).toMatchObject({
        status: 'can_complete',
        plan: { remainingDoseCount: 1 },
      });
    });
  });
});

it('counts a toddler with three doses as covered until the next booster', () => {
  const toddler = {
    countries: ['FR'],
    profile: { birthDate: '2025-01-11' },
    doses: buildDoses('generic_dtap_hib_hepb_ipv', '2025-03-11', '2025-05-11', '2025-12-11'),
  };

  expect(findItem('tetanus', toddler)?.timing.status).toBe('covered');
});

it("ends the time for a birth dose at the national schedule's age limit", () => {
  const profile = { birthDate: '2027-01-11', country: 'GA' };

  expect(
    findItem('polio', { countries: ['FR'], daysToDeparture: 23, profile })?.timing,
  ).toMatchObject({ plan: { lastStartDate: '2027-01-25' } });
});

describe('an early measles dose that cannot wait for the minimum age of yellow fever', () => {
  it('must precede it by 28 days', () => {
    const profile = { birthDate: '2026-06-01' };

    expect(
      findItem('measles', { countries: ['GH'], daysToDeparture: 61, profile })?.timing,
    ).toMatchObject({ status: 'can_complete', plan: { lastStartDate: '2027-02-01' } });
  });

  it('is too late without those 28 days, and protects after the shared visit', () => {
    const profile = { birthDate: '2026-05-01' };

    expect(
      findItem('measles', { countries: ['GH'], daysToDeparture: 33, profile })?.timing,
    ).toMatchObject({ status: 'too_late', plan: { readyDate: '2027-02-15' } });
  });
});
