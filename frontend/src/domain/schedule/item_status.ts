import { addDays, type CalendarDate } from '@/domain/dates/calendar_date';

import type { ItemStatus } from './schedule_types';

/** A dose without a window is overdue once this many days have passed since its due date. */
const DEFAULT_WINDOW_DAYS = 30;

interface DueWindow {
  dueDate: CalendarDate;
  windowEnd: CalendarDate | null;
}

export type OpenStatus = Extract<ItemStatus, 'overdue' | 'due' | 'upcoming'>;

export function isOpenStatus(status: ItemStatus): status is OpenStatus {
  return status !== 'completed' && status !== 'skipped';
}

export function getOverdueDate({ dueDate, windowEnd }: DueWindow): CalendarDate {
  return windowEnd === null ? addDays(dueDate, DEFAULT_WINDOW_DAYS + 1) : addDays(windowEnd, 1);
}

export function getItemStatus(window: DueWindow, today: CalendarDate): OpenStatus {
  if (today < window.dueDate) return 'upcoming';
  return today < getOverdueDate(window) ? 'due' : 'overdue';
}
