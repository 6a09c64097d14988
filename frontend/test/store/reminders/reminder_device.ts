import { createReminderReconciler } from '@/app/reminders';
import { addDays } from '@/domain/dates/calendar_date';
import { buildProfile } from '@test/builders/record_builders';
import { buildVaccineDose } from '@test/builders/schedule_builders';
import { createFakeServiceAdapters } from '@test/fakes/adapters/fake_service_adapters';
import { createSignedInDevice } from '@test/support/test_device';

/** The records of a baby in the United Kingdom whose first doses are due at 8 weeks, on `dueDate`. */
export function buildBabyRecords(dueDate, overrides = {}) {
  const birthDate = addDays(dueDate, -56);
  return { profile: [buildProfile({ name: 'Mia', country: 'GB', birthDate, ...overrides })] };
}

export function buildRotavirusDose(dateGiven) {
  return buildVaccineDose('generic_rotavirus', dateGiven);
}

/** The fakes resolve in microtasks, so one turn of the event loop ends every reconciliation. */
function waitForReconciliation() {
  return new Promise((resolve) => setImmediate(resolve));
}

export async function startReminders(device) {
  device.adapters.reminderScheduler.notificationPermission.status = 'granted';
  const stopReminders = createReminderReconciler(device.adapters, device.services).start();
  await waitForReconciliation();
  return stopReminders;
}

export async function createReminderDevice(records, { now, timeZone = 'UTC' } = {}) {
  const adapters = createFakeServiceAdapters({ now });
  adapters.clock.setTimeZone(timeZone);
  const device = await createSignedInDevice({ adapters, records });
  return Object.assign(device, { stopReminders: await startReminders(device) });
}

export async function listPending({ adapters }) {
  await waitForReconciliation();
  return adapters.reminderScheduler.listPending();
}

/** Returns the ISO times of the pending reminders whose body matches `pattern`. */
export async function listFireTimes(device, pattern) {
  return (await listPending(device))
    .filter(({ item }) => pattern.test(item.body))
    .map(({ fireAt }) => new Date(fireAt).toISOString());
}

export function returnToForeground({ adapters }) {
  adapters.appLifecycle.setForeground(false);
  adapters.appLifecycle.setForeground(true);
}
