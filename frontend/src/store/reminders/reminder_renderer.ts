import type { PendingReminder, ReminderItem } from '@/adapters/reminder_scheduler';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import { getFireTime } from '@/domain/reminders/reminder_time';
import type { Reminder } from '@/domain/reminders/reminder_types';
import { memoizeByObject } from '@/domain/utils/memoize';

export type ReminderText = Pick<ReminderItem, 'title' | 'body'>;

/** The texts of notifications in one language. */
export interface ReminderTexts {
  channelName: string;
  refillText: ReminderText;
  describeReminder: (reminder: Reminder) => ReminderText;
}

const getCacheKey = memoizeByObject((reminder: Reminder) => JSON.stringify(reminder));

/** Turns reminders into notifications for one language and time zone. */
export class ReminderRenderer {
  /** The previous call's notifications, by the JSON of their reminder. */
  private cache = new Map<string, PendingReminder>();

  constructor(
    readonly texts: ReminderTexts,
    readonly timeZone: string,
  ) {}

  /**
   * Translates only the reminders that differ from the previous call's. Each of `refillDates` gets
   * a request to open the app.
   */
  renderNotifications(reminders: Reminder[], refillDates: CalendarDate[]): PendingReminder[] {
    this.cache = new Map(
      reminders.map((reminder) => {
        const cacheKey = getCacheKey(reminder);
        return [cacheKey, this.cache.get(cacheKey) ?? this.renderReminder(reminder)];
      }),
    );
    const refills = [...new Set(refillDates)].map((date) => this.renderRefill(date));
    return [...this.cache.values(), ...refills];
  }

  private renderReminder(reminder: Reminder): PendingReminder {
    const { familyId, profileId, date } = reminder;
    const text = this.texts.describeReminder(reminder);
    return {
      item: { key: `${profileId}/${date}`, ...text, data: { familyId, profileId, date } },
      fireAt: getFireTime(date, this.timeZone),
    };
  }

  private renderRefill(date: CalendarDate): PendingReminder {
    return {
      item: { key: `refill/${date}`, ...this.texts.refillText, data: { date } },
      fireAt: getFireTime(date, this.timeZone),
    };
  }
}
