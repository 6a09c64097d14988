import { bundledDataset } from '@/dataset/bundled_dataset';
import { needsCertificateOnReturn } from '@/domain/travel/trip_goals';
import { buildPregnancy, buildProfile } from '@test/builders/record_builders';
import { buildVaccineDose } from '@test/builders/schedule_builders';

import { buildReportedDoses, findItem } from './travel_scenario';

describe('yellow fever', () => {
  it('is too late for Uganda in 9 days', () => {
    const item = findItem('yellow_fever', { countries: ['UG'], daysToDeparture: 9 });

    expect(item).toMatchObject({ level: 'required', timing: { status: 'too_late' } });
  });

  it('can be completed for Uganda in 10 days, if given today', () => {
    const item = findItem('yellow_fever', { countries: ['UG'], daysToDeparture: 10 });

    expect(item?.timing).toMatchObject({
      status: 'can_complete',
      plan: { lastStartDate: '2027-01-11' },
    });
  });

  it('is required for Thailand after Kenya', () => {
    const item = findItem('yellow_fever', { countries: ['KE', 'TH'] });

    expect(item?.level).toBe('required');
    expect(item?.reasons[0]).toMatchObject({ countryCode: 'TH', originCountry: 'KE' });
  });

  it('is not listed for Thailand alone', () => {
    expect(findItem('yellow_fever', { countries: ['TH'] })).toBeUndefined();
  });

  it('is advised but not required for Kenya after Thailand', () => {
    expect(findItem('yellow_fever', { countries: ['TH', 'KE'] })?.level).toBe('most_travellers');
  });

  it('is required for Thailand of a resident of Brazil', () => {
    const item = findItem('yellow_fever', { countries: ['TH'], profile: { country: 'BR' } });

    expect(item?.level).toBe('required');
  });

  it('is not required after an origin that the destination exempts', () => {
    expect(findItem('yellow_fever', { countries: ['GY', 'BB'] })?.level).not.toBe('required');
  });

  it('is required after an origin that only the destination lists', () => {
    expect(findItem('yellow_fever', { countries: ['RW', 'IN'] })?.level).toBe('required');
  });

  it("is not required above the destination's maximum age", () => {
    const item = findItem('yellow_fever', {
      countries: ['BR', 'EC'],
      profile: { birthDate: '1960-01-01' },
    });

    expect(item?.level).not.toBe('required');
  });

  it('is not offered to a 4-month-old', () => {
    const item = findItem('yellow_fever', {
      countries: ['UG'],
      daysToDeparture: 20,
      profile: { birthDate: '2026-09-11' },
    });

    expect(item).toMatchObject({ timing: { status: 'too_young', minAge: 'P9M' }, outline: null });
  });

  it('starts at 9 months for a baby who reaches that age before departure', () => {
    const item = findItem('yellow_fever', {
      countries: ['UG'],
      profile: { birthDate: '2026-06-01' },
    });

    expect(item?.timing).toMatchObject({ plan: { earliestDate: '2027-03-01' } });
  });

  it("is advised but not required below the certificate's minimum age", () => {
    const item = findItem('yellow_fever', {
      countries: ['UG'],
      daysToDeparture: 20,
      profile: { birthDate: '2026-03-11' },
    });

    expect(item?.level).toBe('most_travellers');
  });

  it('is covered for life by one old dose', () => {
    const doses = [buildVaccineDose('generic_yellow_fever', '2001-03-01')];

    expect(findItem('yellow_fever', { countries: ['UG'], doses })?.timing).toMatchObject({
      status: 'covered',
      isLifelong: true,
    });
  });

  it('is too late, without a further dose, if the dose is under 10 days old on departure', () => {
    const doses = [buildVaccineDose('generic_yellow_fever', '2027-01-10')];
    const item = findItem('yellow_fever', { countries: ['UG'], daysToDeparture: 5, doses });

    expect(item?.timing).toMatchObject({
      status: 'too_late',
      plan: { remainingDoseCount: 0, readyDate: '2027-01-20' },
    });
  });

  it('does not accept an undated dose as a certificate', () => {
    const skips = buildReportedDoses('yellow_fever', 1);

    expect(findItem('yellow_fever', { countries: ['UG'], skips })).toMatchObject({
      hasReportedDose: true,
      timing: { status: 'can_complete' },
    });
  });

  it('accepts an undated dose as reported where no certificate is required', () => {
    const skips = buildReportedDoses('yellow_fever', 1);

    expect(findItem('yellow_fever', { countries: ['KE'], skips })).toMatchObject({
      reliesOnReportedDose: true,
      timing: { status: 'covered' },
    });
  });

  it('refers a pregnant traveller to a doctor', () => {
    const item = findItem('yellow_fever', { countries: ['UG'], pregnancies: [buildPregnancy()] });

    expect(item?.timing).toMatchObject({ status: 'ask_doctor', reason: 'pregnancy' });
  });

  it('refers a traveller with weakened immunity to a doctor', () => {
    const item = findItem('yellow_fever', {
      countries: ['UG'],
      profile: { hasWeakenedImmunity: true },
    });

    expect(item?.timing).toMatchObject({ status: 'ask_doctor', reason: 'weakened_immunity' });
  });

  it.each([
    ['IN', true],
    ['DE', false],
  ])('on return from Kenya to %s needs a certificate: %s', (country, expected) => {
    const profile = buildProfile({ country, birthDate: '1990-05-20' });
    const trip = { countries: ['KE'], departure: '2027-06-01', conditions: [] };

    expect(needsCertificateOnReturn(profile, trip, bundledDataset.getTravelRules())).toBe(expected);
  });
});

describe('the pilgrimage certificate', () => {
  const pilgrimage = { countries: ['SA'], conditions: ['hajj_umrah'] };

  it('depends on the trip until the pilgrimage is confirmed', () => {
    expect(findItem('meningococcal', { countries: ['SA'] })).toMatchObject({
      level: 'some_travellers',
      isSelected: false,
    });
  });

  it('is required on a pilgrimage', () => {
    expect(findItem('meningococcal', pilgrimage)?.level).toBe('required');
  });

  it('lasts five years after a conjugate vaccine', () => {
    const conjugate = bundledDataset
      .getCatalogue()
      .vaccines.find(({ name }) => name.toLowerCase() === 'nimenrix');
    const doses = [buildVaccineDose(conjugate!.id, '2023-01-11')];

    expect(findItem('meningococcal', { ...pilgrimage, doses })?.timing).toMatchObject({
      status: 'covered',
      validUntil: '2028-01-10',
    });
  });

  it('has expired four years after a vaccine of unstated type', () => {
    const doses = [buildVaccineDose('generic_menacwy', '2023-01-11')];

    expect(findItem('meningococcal', { ...pilgrimage, doses })?.timing.status).toBe('can_complete');
  });

  it('is not satisfied by a vaccine against serogroup C alone', () => {
    const doses = [buildVaccineDose('generic_menc', '2026-01-11')];

    expect(findItem('meningococcal', { ...pilgrimage, doses })?.timing.status).toBe('can_complete');
  });
});

describe('the polio exit certificate', () => {
  it('requires a recent dose for a long stay in Pakistan', () => {
    const item = findItem('polio', {
      countries: ['PK'],
      conditions: ['stay_over_4_weeks'],
      skips: buildReportedDoses('polio', 4),
      doses: [buildVaccineDose('generic_ipv', '2025-06-01', { doseNumber: 5 })],
    });

    expect(item).toMatchObject({ level: 'required', timing: { status: 'can_complete' } });
  });
});
