import type { PermissionStatus } from './permission';
import type { Unsubscribe } from './subscription';

/** One local notification, with translated text. */
export interface ReminderItem {
  key: string;
  title: string;
  body: string;
  /** Handed back on a tap, for example the ids of the family and the profile to open. */
  data: Record<string, string>;
}

export interface PendingReminder {
  item: ReminderItem;
  /** Milliseconds since the Unix epoch. */
  fireAt: number;
}

export interface ReminderScheduler {
  /** Creates or renames the Android channel. Call it before `requestPermission` and `schedule`. */
  configureChannel(channelName: string): Promise<void>;
  /** Replaces a pending reminder with the same key. `fireAt` is in the future, in epoch milliseconds. */
  schedule(item: ReminderItem, fireAt: number): Promise<void>;
  cancel(key: string): Promise<void>;
  /** Cancels every pending reminder and removes delivered ones from the notification centre. */
  cancelAll(): Promise<void>;
  listPending(): Promise<PendingReminder[]>;
  permission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Each tap is delivered once, including one that launched the app before `listener` was added. */
  subscribeToTaps(listener: (item: ReminderItem) => void): Unsubscribe;
}
