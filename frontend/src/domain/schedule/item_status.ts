import { type CalendarDate, type DayNumber, toDayNumber } from '@/domain/dates/calendar_date';
import { addDurationToDay } from '@/domain/dates/duration';

import type { ItemStatus, ScheduleRow } from './schedule_types';

/** A dose without a window is overdue once this many days have passed since its due date. */
const DEFAULT_WINDOW_DAYS = 30;
/** An open dose that was due this long ago reads "No record" instead of "late". */
const NO_RECORD_AGE = 'P2Y';

interface DueWindow {
  dueDate: CalendarDate;
  windowEnd: CalendarDate | null;
}

type OpenStatus = Extract<ItemStatus, 'overdue' | 'due' | 'upcoming'>;

export function isOpenStatus(status: ItemStatus): status is OpenStatus {
  return status !== 'completed' && status !== 'skipped';
}

/** True for a dose that is due or overdue and needs no medical advice first. */
export function isOutstanding({ status, askDoctorReason }: ScheduleRow): boolean {
  return (status === 'due' || status === 'overdue') && !askDoctorReason;
}

export function getOverdueDay(dueDay: DayNumber, windowEndDay: DayNumber | null): DayNumber {
  return (windowEndDay ?? dueDay + DEFAULT_WINDOW_DAYS) + 1;
}

export function isNoRecordDay(dueDay: DayNumber, today: DayNumber): boolean {
  return dueDay < today && addDurationToDay(dueDay, NO_RECORD_AGE) <= today;
}

export function getItemStatus({ dueDate, windowEnd }: DueWindow, today: CalendarDate): OpenStatus {
  if (today < dueDate) return 'upcoming';
  const windowEndDay = windowEnd === null ? null : toDayNumber(windowEnd);
  return toDayNumber(today) < getOverdueDay(toDayNumber(dueDate), windowEndDay) ? 'due' : 'overdue';
}
