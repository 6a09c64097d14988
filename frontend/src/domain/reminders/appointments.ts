import { type CalendarDate, countDaysBetween } from '@/domain/dates/calendar_date';
import type { Appointment, ProfileRecords } from '@/domain/records/record_types';
import { isOpenStatus } from '@/domain/schedule/item_status';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';

/** An appointment with the open rows that it is for. */
export interface Booking {
  appointment: Appointment;
  rows: [ScheduleRow, ...ScheduleRow[]];
}

/** An appointment names diseases, not dose numbers, so it is for the next dose of each series. */
export function isBookable(row: ScheduleRow): boolean {
  return isOpenStatus(row.status) && !row.isProjected;
}

/** The wall-clock start, `YYYY-MM-DDTHH:mm`, which compares in time order. */
export function getStartTime({ date, time }: Pick<Appointment, 'date' | 'time'>): string {
  return `${date}T${time}`;
}

/**
 * True if `appointment` was for a dose before `row` that has been given or skipped: either on or
 * after the booked day, or ahead of it, where the booked day is nearer to that dose than to `row`.
 */
function isFulfilled(appointment: Appointment, row: ScheduleRow, records: ProfileRecords): boolean {
  const isBookedDisease = (diseaseId: string): boolean =>
    row.diseaseIds.includes(diseaseId) && appointment.diseaseIds.includes(diseaseId);
  const isFulfilledOn = (date: CalendarDate, savedAt: string): boolean =>
    date >= appointment.date ||
    (savedAt > appointment.updatedAt &&
      countDaysBetween(date, appointment.date) < countDaysBetween(appointment.date, row.dueDate));
  return (
    records.doses.some(
      ({ diseaseIds, dateGiven, updatedAt }) =>
        diseaseIds.some(isBookedDisease) && isFulfilledOn(dateGiven, updatedAt),
    ) ||
    records.skips.some(
      ({ diseaseId, updatedAt }) =>
        isBookedDisease(diseaseId) && isFulfilledOn(updatedAt.slice(0, 10), updatedAt),
    )
  );
}

/** Lists the diseases of `row` for which no other bookable row is due earlier. */
function listFirstDueDiseaseIds(row: ScheduleRow, rows: readonly ScheduleRow[]): string[] {
  const earlierRows = rows.filter((other) => other.dueDate < row.dueDate && isBookable(other));
  return row.diseaseIds.filter((id) => !earlierRows.some((other) => other.diseaseIds.includes(id)));
}

/** `row` is one of the schedule's `rows`. Of several appointments, the one saved last applies. */
export function findAppointment(
  records: ProfileRecords,
  rows: readonly ScheduleRow[],
  row: ScheduleRow,
): Appointment | undefined {
  if (records.appointments.length === 0 || !isBookable(row)) return undefined;
  // A disease can have parallel series, such as the infant and the adult pneumococcal one. The
  // appointment is for the dose that is due first, and for any other that is due by its day.
  const firstDueIds = listFirstDueDiseaseIds(row, rows);
  const coversRow = ({ date, diseaseIds }: Appointment): boolean =>
    (row.dueDate <= date ? row.diseaseIds : firstDueIds).some((id) => diseaseIds.includes(id));
  return records.appointments
    .filter((candidate) => coversRow(candidate) && !isFulfilled(candidate, row, records))
    .sort((first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt))
    .at(-1);
}

/** Lists the appointments that still have an open dose. */
export function listBookings(records: ProfileRecords, rows: readonly ScheduleRow[]): Booking[] {
  const bookings = new Map<Appointment, Booking>();
  const bookableRows = rows.filter(isBookable);
  for (const row of bookableRows) {
    const appointment = findAppointment(records, bookableRows, row);
    if (!appointment) continue;
    const booking = bookings.get(appointment);
    if (booking) booking.rows.push(row);
    else bookings.set(appointment, { appointment, rows: [row] });
  }
  return [...bookings.values()];
}

export function listBookedDiseaseIds(rows: readonly ScheduleRow[]): string[] {
  return [...new Set(rows.flatMap(({ diseaseIds }) => diseaseIds))];
}
