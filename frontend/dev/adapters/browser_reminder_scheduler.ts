import type { PendingReminder, ReminderScheduler } from '@/adapters/reminder_scheduler';

import {
  getPermission,
  readSetting,
  requestPermission,
  subscribeToPreviewEvent,
  writeSetting,
} from './preview_settings';

function readReminders(): PendingReminder[] {
  return JSON.parse(readSetting('reminders') ?? '[]');
}

function readRemindersExcept(key: string): PendingReminder[] {
  return readReminders().filter(({ item }) => item.key !== key);
}

function writeReminders(reminders: PendingReminder[]): void {
  writeSetting('reminders', JSON.stringify(reminders));
}

/** Records reminders without showing them. A `preview:reminderTap` event taps one by its key. */
export const browserReminderScheduler: ReminderScheduler = {
  configureChannel: async () => undefined,
  schedule: async (item, fireAt) =>
    writeReminders([...readRemindersExcept(item.key), { item, fireAt }]),
  cancel: async (key) => writeReminders(readRemindersExcept(key)),
  cancelAll: async () => writeReminders([]),
  listPending: async () => readReminders().filter(({ fireAt }) => fireAt > Date.now()),
  permission: async () => getPermission('notificationPermission'),
  requestPermission: async () => requestPermission('notificationPermission'),
  subscribeToTaps: (listener) =>
    subscribeToPreviewEvent('reminderTap', (key) => {
      const reminder = readReminders().find(({ item }) => item.key === key);
      if (reminder) {
        listener(reminder.item);
      }
    }),
};
