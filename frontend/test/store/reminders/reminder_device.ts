import { createReminderReconciler } from '@/app/reminders';
import { addDays, type CalendarDate } from '@/domain/dates/calendar_date';
import type { Profile } from '@/domain/records/record_types';
import type { RecordBatch } from '@/store/records';
import { buildProfile } from '@test/builders/record_builders';
import { buildVaccineDose } from '@test/builders/schedule_builders';
import { createFakeServiceAdapters } from '@test/fakes/adapters/fake_service_adapters';
import { createSignedInDevice, type TestDevice } from '@test/support/test_device';

/** The records of a baby in the United Kingdom whose first doses are due at 8 weeks, on `dueDate`. */
export function buildBabyRecords(dueDate: CalendarDate, overrides: Partial<Profile> = {}) {
  const birthDate = addDays(dueDate, -56);
  return { profile: [buildProfile({ name: 'Mia', country: 'GB', birthDate, ...overrides })] };
}

export function buildRotavirusDose(dateGiven: CalendarDate) {
  return buildVaccineDose('generic_rotavirus', dateGiven);
}

/** The fakes resolve in microtasks, so one turn of the event loop ends every reconciliation. */
function waitForReconciliation() {
  return new Promise((resolve) => setImmediate(resolve));
}

export async function startReminders(device: TestDevice) {
  device.adapters.reminderScheduler.notificationPermission.status = 'granted';
  const stopReminders = createReminderReconciler(device.adapters, device.services).start();
  await waitForReconciliation();
  return stopReminders;
}

export async function createReminderDevice(
  records: RecordBatch,
  { now, timeZone = 'UTC' }: { now?: string; timeZone?: string } = {},
) {
  const adapters = createFakeServiceAdapters({ now });
  adapters.clock.setTimeZone(timeZone);
  const device = await createSignedInDevice({ adapters, records });
  return Object.assign(device, { stopReminders: await startReminders(device) });
}

export async function listPending({ adapters }: TestDevice) {
  await waitForReconciliation();
  return adapters.reminderScheduler.listPending();
}

/** Returns the ISO times of the pending reminders whose body matches `pattern`. */
export async function listFireTimes(device: TestDevice, pattern: RegExp) {
  return (await listPending(device))
    .filter(({ item }) => pattern.test(item.body))
    .map(({ fireAt }) => new Date(fireAt).toISOString());
}

export function returnToForeground({ adapters }: TestDevice) {
  adapters.appLifecycle.setForeground(false);
  adapters.appLifecycle.setForeground(true);
}
