import { addDays, type CalendarDate } from '@/domain/dates/calendar_date';
import type { Appointment, ProfileRecords } from '@/domain/records/record_types';
import { DUE_SOON_DAYS } from '@/domain/schedule/schedule_rows';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';

import { findAppointment, isBookable } from './appointments';

export function isDueSoon(row: ScheduleRow, today: CalendarDate): boolean {
  return row.dueDate <= addDays(today, DUE_SOON_DAYS);
}

/** The doses that can be given on one occasion. */
export interface VisitRows {
  rows: ScheduleRow[];
  /** The `rows` on the appointment or, without one, those that are due by the same day. */
  suggestedRows: ScheduleRow[];
  appointment: Appointment | undefined;
}

function canShareVisit(row: ScheduleRow, other: ScheduleRow, today: CalendarDate): boolean {
  if (!isBookable(other) || other.isNoRecord || other.askDoctorReason) return false;
  return other.dueDate === row.dueDate || (isDueSoon(row, today) && isDueSoon(other, today));
}

/** Finds the visit of `row` in `scheduleRows`. Doses on another appointment are left out. */
export function findVisitRows(
  records: ProfileRecords,
  scheduleRows: readonly ScheduleRow[],
  row: ScheduleRow,
  today: CalendarDate,
): VisitRows {
  const getAppointment = (other: ScheduleRow) => findAppointment(records, scheduleRows, other);
  const appointment = getAppointment(row);
  const rows = scheduleRows.filter((other) => {
    const otherAppointment = getAppointment(other);
    if (otherAppointment) return otherAppointment === appointment;
    return other === row || canShareVisit(row, other, today);
  });
  const suggestedRows = rows.filter((other) =>
    appointment ? getAppointment(other) : other.dueDate <= row.dueDate || other.dueDate <= today,
  );
  return { rows, suggestedRows, appointment };
}
