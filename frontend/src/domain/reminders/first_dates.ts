import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  toDayNumber,
} from '@/domain/dates/calendar_date';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';

import { getLastListedDay } from './listing_end';
import type { ProfilePlanInput } from './reminder_types';

/** The doses that are already due when first seen are reminded of this many days later. */
const ALREADY_DUE_DELAY_DAYS = 7;
/** Twice the longest lead time, so that a small shift of the due date repeats no reminder. */
const MAX_STORED_LEAD_DAYS = 28;

/** "Ask your doctor" has its own key, so that the dose is newly seen when that state ends. */
export function listFirstDateKeys({ items, askDoctorReason }: ScheduleRow): string[] {
  return items.map(({ key }) => (askDoctorReason ? `${key}/ask_doctor` : key));
}

function getEarliestDate(limit: CalendarDate, dates: (CalendarDate | undefined)[]): CalendarDate {
  return dates.reduce<CalendarDate>(
    (earliest, date) => (date !== undefined && date < earliest ? date : earliest),
    limit,
  );
}

/**
 * True if `storedDate` was for an earlier dose with the key of `row`, such as the missed booster
 * that it replaces. A due date that live-vaccine spacing sets can move daily, and is exempt.
 */
function isForEarlierDose(storedDate: CalendarDate, row: ScheduleRow): boolean {
  return (
    row.dueReason.code !== 'live_vaccine' &&
    countDaysBetween(storedDate, row.dueDate) > MAX_STORED_LEAD_DAYS
  );
}

function isMissed(date: CalendarDate, { missedFromDate, startDate }: ProfilePlanInput): boolean {
  return missedFromDate !== null && date >= missedFromDate && date < startDate;
}

/** Undefined for each item of `row` that counts as newly seen. */
function listStoredDates(row: ScheduleRow, input: ProfilePlanInput): (CalendarDate | undefined)[] {
  if (isMissed(row.overdueDate, input)) return [undefined];
  return listFirstDateKeys(row).map((key) => {
    const date = input.firstDates[key];
    return date && !isMissed(date, input) && !isForEarlierDose(date, row) ? date : undefined;
  });
}

/**
 * Doses seen on different days share the reminder that is still pending. It comes earlier if a
 * trip's deadline would otherwise be nearer than the lead time, or a dose would have left by then.
 */
export function getAlreadyDueDate(dueRows: ScheduleRow[], input: ProfilePlanInput): CalendarDate {
  const { leadDays, startDate, today } = input;
  const pendingDates = dueRows.flatMap((row) =>
    listStoredDates(row, input).filter(
      (date) => date !== undefined && date >= startDate && date !== row.overdueDate,
    ),
  );
  const newRows = dueRows.filter((row) => listStoredDates(row, input).includes(undefined));
  const tripDates = newRows
    .filter(({ category, status }) => category === 'travel' && status === 'due')
    .map(({ overdueDate }) => addDays(overdueDate, -1 - leadDays))
    .map((date) => (date > startDate ? date : startDate));
  const delayedDate = addDays(today, ALREADY_DUE_DELAY_DAYS);
  const sharedDate = getEarliestDate(delayedDate, [...pendingDates, ...tripDates]);
  const isTooLate = newRows.some((row) => getLastListedDay(row, input) < toDayNumber(sharedDate));
  return isTooLate ? startDate : sharedDate;
}

/**
 * A lead time that has passed unseen moves to the next morning, or to `alreadyDueDate`. An overdue
 * reminder that comes before that day is the first one.
 */
export function getFirstDate(
  row: ScheduleRow,
  alreadyDueDate: CalendarDate,
  input: ProfilePlanInput,
): CalendarDate {
  const { leadDays, startDate, today } = input;
  const leadDate = addDays(row.dueDate, -leadDays);
  if (leadDate >= startDate) return leadDate;

  const storedDates = listStoredDates(row, input);
  // Live-vaccine spacing can postpone a dose daily until its own due date, and then release it.
  const wasPostponed = storedDates.some(
    (date) => date !== undefined && countDaysBetween(today, date) > ALREADY_DUE_DELAY_DAYS,
  );
  if (wasPostponed) return startDate;

  const latestDate = row.status === 'upcoming' ? startDate : alreadyDueDate;
  const overdueDates = row.overdueDate >= startDate ? [row.overdueDate] : [];
  return getEarliestDate(latestDate, [...storedDates, ...overdueDates]);
}
