import * as v from 'valibot';

import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { FirstReminderDates } from '@/domain/reminders/reminder_types';

import type { DeviceValue } from '../device_values';

const booleanSchema = v.boolean();
const firstDatesSchema = v.record(v.string(), v.string());

export function defineIsMuted(profileId: string): DeviceValue<boolean> {
  return { name: 'areRemindersMuted', schema: booleanSchema, defaultValue: false, profileId };
}

export function defineFirstDates(profileId: string): DeviceValue<FirstReminderDates> {
  return { name: 'firstReminderDates', schema: firstDatesSchema, defaultValue: {}, profileId };
}

/** The day of the first reminder that did not fit into the system's limit at the last run. */
export const REFILL_DATE: DeviceValue<CalendarDate | null> = {
  name: 'reminderRefillDate',
  schema: v.nullable(v.string()),
  defaultValue: null,
};

/** True after "Maybe later" on the request for the notification permission. */
export const IS_PERMISSION_POSTPONED: DeviceValue<boolean> = {
  name: 'isNotificationPermissionPostponed',
  schema: booleanSchema,
  defaultValue: false,
};
