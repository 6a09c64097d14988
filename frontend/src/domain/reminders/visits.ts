import type { Dataset } from '@/domain/dataset/dataset';
import { addDays, type CalendarDate } from '@/domain/dates/calendar_date';
import type { Appointment, Dose, ProfileRecords } from '@/domain/records/record_types';
import { getDoseNumber } from '@/domain/schedule/check_dose';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { DUE_SOON_DAYS } from '@/domain/schedule/schedule_rows';
import type { DoseWarning, ScheduleRow } from '@/domain/schedule/schedule_types';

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
  const rows = scheduleRows.filter((other) =>
    getAppointment(other)
      ? getAppointment(other) === appointment
      : other === row || canShareVisit(row, other, today),
  );
  const suggestedRows = rows.filter((other) =>
    appointment ? getAppointment(other) : other.dueDate <= row.dueDate || other.dueDate <= today,
  );
  return { rows, suggestedRows, appointment };
}

export interface CheckedDose {
  /** The draft with its `doseNumber` and `intervalWarning`. */
  dose: Dose;
  warning: DoseWarning | null;
}

/** Evaluates the new doses of one visit, in one pass, as the schedule will once they are saved. */
export function checkVisitDoses(
  records: ProfileRecords,
  dataset: Dataset,
  today: CalendarDate,
  drafts: readonly Dose[],
): CheckedDose[] {
  const storedDoses = records.doses.filter(({ id }) => !drafts.some((draft) => draft.id === id));
  const doses = [...storedDoses, ...drafts];
  const { doseEvaluations } = computeSchedule({ ...records, doses }, dataset, today);
  return drafts.map((draft) => {
    const { diseases = [], warning = null } = doseEvaluations.get(draft.id) ?? {};
    const doseNumber = getDoseNumber(diseases);
    return { dose: { ...draft, doseNumber, intervalWarning: warning !== null }, warning };
  });
}
