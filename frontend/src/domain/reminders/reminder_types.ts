import type { CalendarDate } from '@/domain/dates/calendar_date';

export type ReminderKind =
  | 'upcoming'
  | 'travel'
  | 'certificate'
  /** The dose was already due when the device first saw it. */
  | 'due'
  | 'no_record'
  | 'overdue'
  | 'ask_doctor'
  | 'appointment'
  /** Asks whether the doses of yesterday's appointment were given. */
  | 'appointment_question';

/** What a reminder says about one dose. */
export interface ReminderEntry {
  kind: ReminderKind;
  vaccineId: string | null;
  diseaseIds: string[];
  /** The due date, or the date of the appointment. */
  date: CalendarDate;
  /** The time of the appointment, `HH:mm`. */
  time: string | null;
  hasSevereReaction: boolean;
  needsMedicalAdvice: boolean;
}

/** One notification: everything about one profile on one day. */
export interface Reminder {
  familyId: string;
  profileId: string;
  profileName: string;
  date: CalendarDate;
  entries: ReminderEntry[];
}

/**
 * The day of the first reminder of each open dose, by schedule item key. It tells a reminder that
 * has fired from one whose day had passed when the device first saw the dose.
 */
export type FirstReminderDates = Record<string, CalendarDate>;
