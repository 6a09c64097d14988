import type { Dataset } from '@/domain/dataset/dataset';
import { addDays, type CalendarDate } from '@/domain/dates/calendar_date';
import type { Dose, ProfileRecords } from '@/domain/records/record_types';
import { getDoseNumber } from '@/domain/schedule/check_dose';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { DUE_SOON_DAYS } from '@/domain/schedule/schedule_rows';
import type { DoseWarning, ScheduleRow } from '@/domain/schedule/schedule_types';

import { findAppointment, isBookable } from './appointments';

export function isDueSoon(row: ScheduleRow, today: CalendarDate): boolean {
  return row.dueDate <= addDays(today, DUE_SOON_DAYS);
}

/** A visit that is near also takes the doses that are due by then. */
function isDueTogether(row: ScheduleRow, other: ScheduleRow, today: CalendarDate): boolean {
  if (!isBookable(other) || other.isNoRecord || other.askDoctorReason) return false;
  const isDueEarlier = other.dueDate <= today || other.dueDate < row.dueDate;
  return other.dueDate === row.dueDate || (isDueEarlier && isDueSoon(row, today));
}

/** Lists `row`, the rows on its appointment, and the unbooked rows that are due together with it. */
export function listVisitRows(
  records: ProfileRecords,
  rows: readonly ScheduleRow[],
  row: ScheduleRow,
  today: CalendarDate,
): ScheduleRow[] {
  const appointment = findAppointment(records, row);
  return rows.filter((other) => {
    const otherAppointment = findAppointment(records, other);
    return otherAppointment
      ? otherAppointment === appointment
      : other === row || isDueTogether(row, other, today);
  });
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
