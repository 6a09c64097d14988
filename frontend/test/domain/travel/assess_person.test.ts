import { bundledDataset } from '@/dataset/bundled_dataset';
import type { Dose } from '@/domain/records/record_types';
import { buildPregnancy, buildSkip, DEFAULT_PROFILE_ID } from '@test/builders/record_builders';

import { assessScenario, buildDoses, buildReportedDoses, findItem } from './travel_scenario';

describe('levels', () => {
  it('lists each recommended disease of every destination for an adult', () => {
    const { destinations } = bundledDataset.getTravelRules();

    for (const [countryCode, { recommendations }] of Object.entries(destinations)) {
      const diseaseKeys = assessScenario({ countries: [countryCode] }).map(
        ({ diseaseKey }) => diseaseKey,
      );
      expect(diseaseKeys).toEqual(
        expect.arrayContaining(recommendations.map(({ diseaseKey }) => diseaseKey)),
      );
    }
  });

  it('omits a vaccine that CDC advises against', () => {
    expect(findItem('cholera', { countries: ['UG'] })).toBeUndefined();
  });

  it('makes hepatitis B depend on the trip from age 60', () => {
    const item = findItem('hepatitis_b', {
      countries: ['KE'],
      profile: { birthDate: '1960-01-01' },
    });

    expect(item?.level).toBe('some_travellers');
  });

  it('selects a vaccine that depends on the trip for the traveller who opted in', () => {
    const conditions = [`${DEFAULT_PROFILE_ID}/rabies`];

    expect(findItem('rabies', { countries: ['KE'], conditions })?.isSelected).toBe(true);
  });

  it("does not select it through another traveller's opt-in", () => {
    const conditions = ['another-profile/rabies'];

    expect(findItem('rabies', { countries: ['KE'], conditions })?.isSelected).toBe(false);
  });

  it('names the source, its date and its page', () => {
    expect(findItem('typhoid', { countries: ['KE'] })?.reasons[0]?.source).toMatchObject({
      name: 'CDC',
      date: '2026-12-16',
      url: 'https://wwwnc.cdc.gov/travel/destinations/traveler/none/kenya',
    });
  });

  it('lists only routine vaccines for a country without advice', () => {
    const levels = assessScenario({ countries: ['BV'] }).map(({ level }) => level);

    expect(levels).toEqual(['routine', 'routine', 'routine']);
  });
});

describe('typhoid', () => {
  const findTyphoid = (doses: Dose[], daysToDeparture = 90) =>
    findItem('typhoid', { countries: ['KE'], doses, daysToDeparture });

  it('is no longer covered by a Vi polysaccharide dose four years ago', () => {
    const item = findTyphoid(buildDoses('generic_typhoid_polysaccharide', '2023-01-11'));

    expect(item?.timing).toMatchObject({ status: 'can_complete', plan: { remainingDoseCount: 1 } });
  });

  it('is covered for two years by a Vi polysaccharide dose', () => {
    const item = findTyphoid(buildDoses('generic_typhoid_polysaccharide', '2026-01-11'));

    expect(item?.timing).toMatchObject({ status: 'covered', validUntil: '2028-01-10' });
  });

  it('is not covered by a dose that expires between today and departure', () => {
    const item = findTyphoid(buildDoses('generic_typhoid_polysaccharide', '2025-02-01'));

    expect(item?.timing.status).toBe('can_complete');
  });

  it('is still covered four years after the four capsules', () => {
    const dates = ['2023-01-11', '2023-01-13', '2023-01-15', '2023-01-17'];

    expect(findTyphoid(buildDoses('generic_typhoid_oral', ...dates))?.timing.status).toBe(
      'covered',
    );
  });

  it('is covered by a course of capsules that was logged as one dose', () => {
    expect(findTyphoid(buildDoses('generic_typhoid_oral', '2023-01-11'))?.timing.status).toBe(
      'covered',
    );
  });

  it('is not covered six years after a course of capsules that was logged as one dose', () => {
    expect(findTyphoid(buildDoses('generic_typhoid_oral', '2021-01-11'))?.timing.status).not.toBe(
      'covered',
    );
  });

  it('is not yet covered two days after the first capsule', () => {
    const item = findTyphoid(buildDoses('generic_typhoid_oral', '2027-01-09'), 12);

    expect(item?.timing.plan.remainingDoseCount).toBeGreaterThan(0);
  });

  it('restarts a course of capsules that was abandoned', () => {
    const item = findTyphoid(buildDoses('generic_typhoid_oral', '2026-01-11', '2026-01-13'), 13);

    expect(item?.timing).toMatchObject({ plan: { remainingDoseCount: 4 } });
  });

  it('offers the injection, not the live capsules, in pregnancy', () => {
    const item = findItem('typhoid', {
      countries: ['KE'],
      daysToDeparture: 13,
      pregnancies: [buildPregnancy()],
    });

    expect(item?.vaccineId).toBe('generic_typhoid_polysaccharide');
  });

  it('is not covered by an undated dose, since the protection expires', () => {
    const item = findItem('typhoid', {
      countries: ['KE'],
      skips: buildReportedDoses('typhoid', 1),
    });

    expect(item?.timing.status).toBe('can_complete');
  });
});

describe('accelerated schedules', () => {
  it.each([
    ['hepatitis_b', 20, 'too_late'],
    ['hepatitis_b', 21, 'can_complete'],
    ['japanese_encephalitis', 13, 'too_late'],
    ['japanese_encephalitis', 14, 'can_complete'],
    ['rabies', 6, 'too_late'],
    ['rabies', 7, 'can_complete'],
    ['hepatitis_a', 0, 'can_complete'],
  ])('%s for an adult leaving in %i days is %s', (diseaseKey, daysToDeparture, expected) => {
    const item = findItem(diseaseKey, { countries: ['TH'], daysToDeparture });

    expect(item?.timing.status).toBe(expected);
  });

  it('prefers the standard schedule while there is time for it', () => {
    const item = findItem('japanese_encephalitis', { countries: ['TH'], daysToDeparture: 35 });

    expect(item?.regimen?.isAccelerated).toBeUndefined();
  });

  it("does not offer an adults' accelerated schedule to a child", () => {
    const item = findItem('japanese_encephalitis', {
      countries: ['TH'],
      daysToDeparture: 34,
      profile: { birthDate: '2017-01-01' },
    });

    expect(item?.timing.status).toBe('too_late');
  });

  it('plans only the doses that remain', () => {
    const doses = buildDoses('generic_hepb', '2027-01-01', '2027-01-08');
    const item = findItem('hepatitis_b', { countries: ['TH'], daysToDeparture: 12, doses });

    expect(item?.timing).toMatchObject({
      status: 'can_complete',
      plan: { remainingDoseCount: 1, earliestDate: '2027-01-22' },
    });
  });
});

describe('hepatitis', () => {
  it('counts three infant doses four weeks apart against hepatitis B', () => {
    const doses = buildDoses('generic_hepb', '1990-07-01', '1990-07-29', '1990-08-26');

    expect(findItem('hepatitis_b', { countries: ['TH'], doses })?.timing).toMatchObject({
      status: 'covered',
      validUntil: null,
    });
  });

  it('asks for the second hepatitis A dose when the first is over a year old', () => {
    const doses = buildDoses('generic_hepa', '2024-01-11');

    expect(findItem('hepatitis_a', { countries: ['TH'], doses })?.timing.status).toBe(
      'can_complete',
    );
  });

  it('does not count one combined dose as protection against hepatitis A', () => {
    const doses = buildDoses('generic_hepa_hepb', '2026-12-01');

    expect(findItem('hepatitis_a', { countries: ['TH'], doses })?.timing.status).toBe(
      'can_complete',
    );
  });

  it('counts a past hepatitis A infection as immunity', () => {
    const skips = [buildSkip({ diseaseId: 'hepatitis_a', reason: 'had_disease' })];

    expect(findItem('hepatitis_a', { countries: ['TH'], skips })?.timing).toMatchObject({
      isImmune: true,
    });
  });
});

describe('injected live vaccines', () => {
  it('waits 28 days after an earlier one', () => {
    const doses = buildDoses('generic_mmr', '2027-01-04');
    const item = findItem('yellow_fever', { countries: ['UG'], daysToDeparture: 30, doses });

    expect(item?.timing).toMatchObject({
      status: 'too_late',
      plan: { earliestDate: '2027-02-01' },
    });
  });

  it('can join one that was given today, but only today', () => {
    const doses = buildDoses('generic_mmr', '2027-01-11');
    const item = findItem('yellow_fever', { countries: ['UG'], daysToDeparture: 20, doses });

    expect(item?.timing).toMatchObject({
      status: 'can_complete',
      plan: { lastStartDate: '2027-01-11' },
    });
  });

  it('puts the deadlines for yellow fever and a second measles dose on one day', () => {
    const doses = buildDoses('generic_mmr', '1991-06-01');
    const scenario = { countries: ['UG'], daysToDeparture: 20, doses };
    const expected = { plan: { lastStartDate: '2027-01-17' } };

    expect(findItem('yellow_fever', scenario)?.timing).toMatchObject(expected);
    expect(findItem('measles', scenario)?.timing).toMatchObject(expected);
  });
});
