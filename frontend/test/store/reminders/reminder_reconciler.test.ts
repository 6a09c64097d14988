import { refreshReminders } from '@/app/reminders';
import { addDays } from '@/domain/dates/calendar_date';
import { defineIsMuted } from '@/store/reminders/reminder_values';
import type { Services } from '@/store/services';
import {
  buildId,
  buildProfile,
  buildTravelPlan,
  DEFAULT_PROFILE_ID,
} from '@test/builders/record_builders';
import { buildRulesDataset, buildSeries } from '@test/builders/schedule_builders';
import { addMemberDevice, syncDevices, type TestDevice } from '@test/support/test_device';

import {
  buildBabyRecords,
  buildRotavirusDose,
  createReminderDevice,
  listFireTimes,
  listPending,
  returnToForeground,
  startReminders,
} from './reminder_device';

const BABY_RECORDS = buildBabyRecords('2027-01-25');
const FIRST_DOSE = /Due on 25 Jan: .*Rotavirus/;

describe('the time of a reminder', () => {
  it.each([
    ['2027-03-27', '2027-03-27T08:00:00.000Z'],
    ['2027-03-28', '2027-03-28T07:00:00.000Z'],
    ['2027-10-30', '2027-10-30T07:00:00.000Z'],
    ['2027-10-31', '2027-10-31T08:00:00.000Z'],
  ])('is 09:00 on %s, around a daylight-saving change in Berlin', async (date, expectedTime) => {
    const now = `${addDays(date, -10)}T12:00:00Z`;
    const records = buildBabyRecords(addDays(date, 7));

    const device = await createReminderDevice(records, { now, timeZone: 'Europe/Berlin' });

    expect((await listFireTimes(device, /Due on .*Rotavirus/))[0]).toBe(expectedTime);
  });

  it('moves to 09:00 in the new time zone after a move', async () => {
    const device = await createReminderDevice(BABY_RECORDS);

    device.adapters.clock.setTimeZone('Asia/Tokyo');
    returnToForeground(device);

    expect(await listFireTimes(device, FIRST_DOSE)).toEqual(['2027-01-18T00:00:00.000Z']);
  });

  it("stays when a move east skips that day's 09:00", async () => {
    const device = await createReminderDevice(BABY_RECORDS);

    device.adapters.clock.setTime('2027-01-18T05:00:00Z');
    device.adapters.clock.setTimeZone('Asia/Tokyo');
    returnToForeground(device);

    expect(await listFireTimes(device, FIRST_DOSE)).toEqual(['2027-01-18T09:00:00.000Z']);
  });

  it('follows the lead time', async () => {
    const device = await createReminderDevice(BABY_RECORDS);

    await device.services.preferences.update({ reminderLeadDays: 3 });

    expect(await listFireTimes(device, FIRST_DOSE)).toEqual(['2027-01-22T09:00:00.000Z']);
  });

  it('for doses that were already due does not move with a restart', async () => {
    const device = await createReminderDevice(buildBabyRecords('2026-12-01'));
    device.stopReminders();

    device.adapters.clock.setTime('2027-01-14T12:00:00Z');
    await device.restart();
    await startReminders(device);

    expect(await listFireTimes(device, /Overdue: .*6-in-1/)).toEqual(['2027-01-18T09:00:00.000Z']);
  });
});

describe('the plan', () => {
  it('drops a reminder when another device logs the dose and this one syncs', async () => {
    const device = await createReminderDevice(BABY_RECORDS);
    const otherDevice = await addMemberDevice(device);
    expect(await listFireTimes(device, FIRST_DOSE)).toHaveLength(1);

    await otherDevice.services.records.save({ dose: [buildRotavirusDose('2027-01-11')] });
    await syncDevices(otherDevice, device);

    expect(await listFireTimes(device, FIRST_DOSE)).toEqual([]);
  });

  it('follows a dataset update', async () => {
    const device = await createReminderDevice(BABY_RECORDS);
    const dataset = buildRulesDataset([buildSeries('generic_mmr', [{ recommendedAge: 'P10W' }])]);

    device.services.dataset.store.setState({ dataset });

    const bodies = (await listPending(device)).map(({ item }) => item.body);
    expect(bodies).toEqual(['Due on 8 Feb: MMR', 'Overdue: MMR']);
  });

  it('is translated again after a change of language', async () => {
    const device = await createReminderDevice(BABY_RECORDS);

    await device.services.preferences.update({ language: 'fr' });

    expect(await listFireTimes(device, /25 janv\./)).toEqual(['2027-01-18T09:00:00.000Z']);
  });

  it("includes a trip's doses", async () => {
    const device = await createReminderDevice({
      profile: [buildProfile({ country: 'GB', birthDate: '1990-01-01' })],
    });

    await device.services.records.save({ travelPlan: [buildTravelPlan({ countries: ['UG'] })] });

    expect(await listFireTimes(device, /for your trip: .*Yellow fever/)).toHaveLength(1);
  });

  it('is the same for a viewer', async () => {
    const owner = await createReminderDevice(BABY_RECORDS);
    const viewer = await addMemberDevice(owner, { role: 'viewer' });

    await startReminders(viewer);

    expect(await listPending(viewer)).toEqual(await listPending(owner));
  });

  it('covers a family that is not the active one', async () => {
    const device = await createReminderDevice(BABY_RECORDS);

    await device.services.families.create({ id: buildId(), name: 'Second', country: 'GB' });

    expect(await listFireTimes(device, FIRST_DOSE)).toHaveLength(1);
  });

  it.each<[string, (services: Services) => Promise<void>]>([
    [
      'the profile is muted',
      ({ deviceValues }) => deviceValues.set(defineIsMuted(DEFAULT_PROFILE_ID), true),
    ],
    ['the profile is deleted', ({ records }) => records.delete('profile', DEFAULT_PROFILE_ID)],
    ['the user signs out', ({ auth }) => auth.signOut()],
    ['the session is revoked', ({ session }) => session.end('revoked')],
  ])('is empty after %s', async (_description, applyChange) => {
    const device = await createReminderDevice(BABY_RECORDS);

    await applyChange(device.services);

    expect(await listPending(device)).toEqual([]);
  });

  it('stays while the session is expired', async () => {
    const device = await createReminderDevice(BABY_RECORDS);

    await device.services.session.end('expired');

    expect(await listFireTimes(device, FIRST_DOSE)).toHaveLength(1);
  });
});

describe('the scheduler', () => {
  it('is not called when nothing changed', async () => {
    const device = await createReminderDevice(BABY_RECORDS);
    device.stopReminders();
    device.adapters.reminderScheduler.calls.length = 0;

    await device.restart();
    await startReminders(device);

    expect(device.adapters.reminderScheduler.calls).toEqual([]);
  });

  it("is called only for the edited profile's reminders and the request to open the app", async () => {
    const sibling = buildBabyRecords('2027-02-01', { id: buildId() });
    const profile = [...BABY_RECORDS.profile, ...sibling.profile];
    const device = await createReminderDevice({ profile });
    const { calls } = device.adapters.reminderScheduler;
    calls.length = 0;

    await device.services.records.save({ dose: [buildRotavirusDose('2027-01-11')] });
    await listPending(device);

    const profileIds = calls.map((call) => ('key' in call ? call.key.split('/')[0] : 'all'));
    expect(new Set(profileIds)).toEqual(new Set([DEFAULT_PROFILE_ID, 'refill']));
  });

  it('is called again on foreground after a failure', async () => {
    const device = await createReminderDevice(BABY_RECORDS);
    jest.spyOn(device.adapters.reminderScheduler, 'schedule').mockRejectedValueOnce(new Error());
    await device.services.preferences.update({ reminderLeadDays: 3 });
    expect(await listFireTimes(device, FIRST_DOSE)).toEqual([]);

    returnToForeground(device);

    expect(await listFireTimes(device, FIRST_DOSE)).toEqual(['2027-01-22T09:00:00.000Z']);
  });
});

describe('the request to open the app after a season without its dose', () => {
  const profile = [buildProfile({ country: 'GB', birthDate: '1940-01-01' })];
  const now = '2027-02-15T12:00:00Z';
  const requestTime = '2027-04-08T09:00:00.000Z';

  it('is scheduled a week after the season', async () => {
    const device = await createReminderDevice({ profile }, { now });

    expect(await listFireTimes(device, /^Open Dosekin/)).toEqual([requestTime]);
  });

  it('is cancelled when the app runs in that week', async () => {
    const device = await createReminderDevice({ profile }, { now });

    device.adapters.clock.setTime('2027-04-02T12:00:00Z');
    returnToForeground(device);

    expect(await listFireTimes(device, /^Open Dosekin/)).not.toContain(requestTime);
  });
});

describe('a family of 12', () => {
  const profile = Array.from({ length: 12 }, (_, index) =>
    buildProfile({ id: buildId(), country: 'US', birthDate: addDays('2027-01-10', -3 * index) }),
  );

  function fireReminders({ adapters }: TestDevice) {
    adapters.clock.setTime('2027-03-01T12:00:00Z');
    adapters.reminderScheduler.fireDue();
  }

  it('stays within 64 notifications, with some for every profile', async () => {
    const pending = await listPending(await createReminderDevice({ profile }));

    expect(pending).toHaveLength(64);
    expect(pending.map(({ item }) => item.data.profileId)).toEqual(
      expect.arrayContaining(profile.map(({ id }) => id)),
    );
  });

  it('ends with a request to open the app', async () => {
    const pending = await listPending(await createReminderDevice({ profile }));

    expect(pending.at(-1)?.item.body).toMatch(/^Open Dosekin/);
  });

  it('gets the reminders that did not fit and have passed, a week after the next start', async () => {
    const lastChild = buildBabyRecords('2027-08-01', { id: buildId(), name: 'Noor' }).profile;
    const device = await createReminderDevice({ profile: [...profile, ...lastChild] });
    device.stopReminders();
    device.adapters.clock.setTime('2027-09-10T12:00:00Z');
    device.adapters.reminderScheduler.fireDue();

    await device.restart();
    await startReminders(device);

    const pending = await listPending(device);
    expect(pending.find(({ item }) => item.title.includes('Noor'))).toMatchObject({
      item: { body: expect.stringMatching(/Overdue: .*6-in-1/) },
      fireAt: Date.parse('2027-09-17T09:00:00Z'),
    });
  });

  it('is refilled on foreground', async () => {
    const device = await createReminderDevice({ profile });
    fireReminders(device);

    returnToForeground(device);

    expect(await listPending(device)).toHaveLength(64);
  });

  it('is refilled by the background task, offline and after the app was closed', async () => {
    const device = await createReminderDevice({ profile });
    const { adapters } = device;
    device.stopReminders();
    device.setOnline(false);
    fireReminders(device);
    await device.restart();
    adapters.backgroundRefresh.defineTask(() => refreshReminders(adapters, device.services));
    expect((await listPending(device)).length).toBeLessThan(64);

    await adapters.backgroundRefresh.runTask();

    expect(await listPending(device)).toHaveLength(64);
  });
});
