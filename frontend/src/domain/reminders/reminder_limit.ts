import { type CalendarDate, compareDates } from '@/domain/dates/calendar_date';

import type { Reminder } from './reminder_types';

/** iOS keeps this many pending local notifications and discards the rest. */
export const MAX_PENDING_COUNT = 64;

export interface ReminderSelection {
  reminders: Reminder[];
  /** The day of the first reminder that does not fit, when the user is asked to open the app. */
  refillDate: CalendarDate | null;
}

/** Keeps the nearest reminders. The request to open the app counts towards `maxCount`. */
export function selectNearestReminders(
  reminders: readonly Reminder[],
  maxCount: number,
): ReminderSelection {
  const sorted = [...reminders].sort((first, second) => compareDates(first.date, second.date));
  if (sorted.length <= maxCount) return { reminders: sorted, refillDate: null };
  const keptCount = Math.max(0, maxCount - 1);
  return { reminders: sorted.slice(0, keptCount), refillDate: sorted[keptCount]?.date ?? null };
}
