import type { Clock } from '@/adapters/clock';
import type {
  PendingReminder,
  ReminderItem,
  ReminderScheduler,
} from '@/adapters/reminder_scheduler';

import { createEmitter } from './emitter';
import { createFakePermission, type FakePermission } from './fake_permission';

type ReminderCall = { method: 'schedule' | 'cancel'; key: string } | { method: 'cancelAll' };

interface FakeReminderScheduler extends ReminderScheduler {
  calls: ReminderCall[];
  channelName: string | null;
  notificationPermission: FakePermission;
  /** Removes the reminders due by the clock; returns those shown, which needs the permission. */
  fireDue(): ReminderItem[];
  /** A tap with no subscriber is kept for the first one, as on a cold start. */
  tap(item: ReminderItem): void;
}

function createTapChannel(): Pick<FakeReminderScheduler, 'tap' | 'subscribeToTaps'> {
  const taps = createEmitter<ReminderItem>();
  const undeliveredTaps: ReminderItem[] = [];
  return {
    tap: (item) => (taps.hasListeners() ? taps.emit(item) : void undeliveredTaps.push(item)),
    subscribeToTaps(listener) {
      undeliveredTaps.splice(0).forEach((item) => listener(item));
      return taps.subscribe(listener);
    },
  };
}

export function createFakeReminderScheduler(clock: Clock): FakeReminderScheduler {
  const pending = new Map<string, PendingReminder>();
  const calls: ReminderCall[] = [];
  const notificationPermission = createFakePermission();
  const listByTime = (): PendingReminder[] =>
    [...pending.values()].sort((first, second) => first.fireAt - second.fireAt);

  const scheduler: FakeReminderScheduler = {
    ...createTapChannel(),
    calls,
    channelName: null,
    notificationPermission,
    async configureChannel(channelName) {
      scheduler.channelName = channelName;
    },
    async schedule(item, fireAt) {
      if (fireAt <= clock.now()) {
        throw new RangeError(`fireAt ${fireAt} of reminder "${item.key}" is not in the future`);
      }
      calls.push({ method: 'schedule', key: item.key });
      pending.set(item.key, { item, fireAt });
    },
    async cancel(key) {
      calls.push({ method: 'cancel', key });
      pending.delete(key);
    },
    async cancelAll() {
      calls.push({ method: 'cancelAll' });
      pending.clear();
    },
    listPending: async () => listByTime(),
    permission: async () => notificationPermission.status,
    requestPermission: async () => notificationPermission.request(),
    fireDue() {
      const dueReminders = listByTime().filter(({ fireAt }) => fireAt <= clock.now());
      dueReminders.forEach(({ item }) => pending.delete(item.key));
      return notificationPermission.status === 'granted'
        ? dueReminders.map(({ item }) => item)
        : [];
    },
  };
  return scheduler;
}
