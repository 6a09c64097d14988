import type { Profile } from '@/domain/records/record_types';
import { buildProfile, buildTravelPlan } from '@test/builders/record_builders';
import { buildVaccineDoses } from '@test/builders/schedule_builders';

import { createReminderDevice, listFireTimes, listPending } from './reminder_device';

const NOW = '2027-01-11T12:00:00.000Z';
const ADULT = { country: 'GB', birthDate: '1990-01-01' };

/** The lead time is 7 days, and the trip is saved at `NOW`. */
function createTravellerDevice(profile: Partial<Profile>, departure: string, records = {}) {
  const travelPlan = [buildTravelPlan({ countries: ['TH'], departure, createdAt: NOW })];
  const batch = { profile: [buildProfile(profile)], travelPlan, ...records };
  return createReminderDevice(batch, { now: NOW });
}

describe("a trip's dose that the national schedule lists with no record", () => {
  it('is reminded of ahead of the 28 days before its last day to start', async () => {
    const device = await createTravellerDevice(ADULT, '2027-06-01');

    expect(await listFireTimes(device, /Due on 23 Mar for your trip: .*MMR/)).toEqual([
      '2027-03-16T09:00:00.000Z',
    ]);
  });

  it('is reminded of again after its last day to start', async () => {
    const device = await createTravellerDevice(ADULT, '2027-06-01');

    expect(await listFireTimes(device, /Overdue: .*MMR/)).toEqual(['2027-04-21T09:00:00.000Z']);
  });

  it('is named once in a reminder that both of its dates lead to', async () => {
    const device = await createTravellerDevice(ADULT, '2027-03-15');

    const [firstReminder] = await listPending(device);

    expect(firstReminder.item.body.match(/MMR/g)).toHaveLength(1);
  });

  it('has no reminder once it is logged', async () => {
    const dose = buildVaccineDoses('generic_mmr', ['2026-11-01', '2027-01-04']);

    const device = await createTravellerDevice(ADULT, '2027-06-01', { dose });

    expect(await listFireTimes(device, /MMR/)).toEqual([]);
  });
});

it("reminds of a child's overdue routine dose before the trip's deadline", async () => {
  const child = { country: 'DE', birthDate: '2025-08-01' };

  const device = await createTravellerDevice(child, '2027-06-01');

  expect(await listFireTimes(device, /for your trip: .*MMR/)).toEqual(['2027-03-16T09:00:00.000Z']);
});

it('does not delay the first reminder past a deadline that is under a week away', async () => {
  const device = await createTravellerDevice(ADULT, '2027-01-28');

  expect(await listFireTimes(device, /Due now: .*Typhoid/)).toEqual(['2027-01-12T09:00:00.000Z']);
});

describe('a vaccine with a faster regimen is called overdue only when that is too late', () => {
  it("as a trip's own dose", async () => {
    const device = await createTravellerDevice(ADULT, '2027-09-01');

    expect(await listFireTimes(device, /Overdue: .*Hepatitis B/)).toEqual([
      '2027-08-12T09:00:00.000Z',
    ]);
  });

  it('as a national dose', async () => {
    const device = await createTravellerDevice({ ...ADULT, country: 'US' }, '2027-09-01');

    expect(await listFireTimes(device, /Overdue: .*Hepatitis B/)).toEqual([
      '2027-08-12T09:00:00.000Z',
    ]);
  });
});

it("does not call a trip's dose overdue after departure", async () => {
  const device = await createTravellerDevice({ ...ADULT, country: 'US' }, '2027-06-01');

  expect(await listFireTimes(device, /Hepatitis A/)).toEqual(['2027-04-27T09:00:00.000Z']);
});

it('calls the dose of a series that was started for the trip overdue after departure', async () => {
  const dose = buildVaccineDoses('generic_hepb', ['2026-11-01', '2027-01-11']);

  const device = await createTravellerDevice(ADULT, '2027-06-01', { dose });

  expect(await listFireTimes(device, /Overdue: .*Hepatitis B/)).toEqual([
    '2027-06-02T09:00:00.000Z',
  ]);
});

it('reminds of a dose that is still listed after the usual age to start its series', async () => {
  const profile = [buildProfile({ country: 'US', birthDate: '2025-08-01' })];

  const device = await createReminderDevice({ profile }, { now: NOW });

  expect(await listFireTimes(device, /Overdue: .*DTaP/)).toEqual(['2027-01-18T09:00:00.000Z']);
});
