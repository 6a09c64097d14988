import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { ProfileRecords, TravelPlan } from '@/domain/records/record_types';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import type { TripWindow } from '@/domain/travel/travel_types';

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

export interface PlanSettings {
  leadDays: number;
  today: CalendarDate;
  /** The first day whose reminder time has not passed: today or tomorrow. */
  startDate: CalendarDate;
  /** The reminders from this day up to `startDate` exceeded the system's limit and did not fire. */
  missedFromDate: CalendarDate | null;
}

export interface ProfilePlanInput extends PlanSettings {
  familyId: string;
  records: ProfileRecords;
  rows: readonly ScheduleRow[];
  travelPlans: readonly TravelPlan[];
  /** The windows of the `rows` that a trip needs: its own, and national ones that are already due. */
  tripWindows: ReadonlyMap<ScheduleRow, TripWindow>;
  /** The `firstDates` of the previous plan. */
  firstDates: FirstReminderDates;
}
