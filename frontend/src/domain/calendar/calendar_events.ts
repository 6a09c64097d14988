import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { Appointment, Profile, ProfileRecords } from '@/domain/records/record_types';
import { listBookings } from '@/domain/reminders/appointments';
import { isOpenStatus } from '@/domain/schedule/item_status';
import { getRowDate } from '@/domain/schedule/schedule_rows';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import { groupBy } from '@/domain/utils/group_by';

/** An appointment, or a profile's unbooked doses of one day. */
export interface CalendarEvent {
  /** Unique in the family, and unchanged when the schedule is recomputed. */
  key: string;
  date: CalendarDate;
  profile: Profile;
  appointment: Appointment | null;
  rows: [ScheduleRow, ...ScheduleRow[]];
}

/** A booked dose lies on its appointment's day. Undated, skipped and "No record" doses have no day. */
export function listCalendarEvents(
  records: ProfileRecords,
  rows: readonly ScheduleRow[],
): CalendarEvent[] {
  const { profile } = records;
  const bookings = listBookings(records, rows);
  const bookedRows = new Set(bookings.flatMap((booking) => booking.rows));
  const datedRows = rows.filter((row) =>
    isOpenStatus(row.status) ? !row.isNoRecord && !bookedRows.has(row) : row.dateGiven !== null,
  );
  const rowsByDate = groupBy(datedRows, getRowDate);
  return [
    ...bookings.map((booking) => {
      const { id, date } = booking.appointment;
      return { ...booking, key: id, date, profile };
    }),
    ...[...rowsByDate].map(([date, dayRows]) => ({
      key: `${profile.id}-${date}`,
      date,
      profile,
      appointment: null,
      rows: dayRows,
    })),
  ];
}

/** Lists the events from `today` on, without the doses that have been given. */
export function listUpcomingEvents(
  records: ProfileRecords,
  rows: readonly ScheduleRow[],
  today: CalendarDate,
): CalendarEvent[] {
  const openRows = rows.filter(({ status }) => isOpenStatus(status));
  return listCalendarEvents(records, openRows).filter(({ date }) => date >= today);
}

/** Within a day, appointments come first, by time. */
export function groupEventsByDate(
  events: readonly CalendarEvent[],
): ReadonlyMap<CalendarDate, CalendarEvent[]> {
  const getTime = ({ appointment }: CalendarEvent): number =>
    Number(appointment?.time.replace(':', ''));
  const bookedEvents = events
    .filter(({ appointment }) => appointment)
    .sort((first, second) => getTime(first) - getTime(second));
  const unbookedEvents = events.filter(({ appointment }) => !appointment);
  return groupBy([...bookedEvents, ...unbookedEvents], ({ date }) => date);
}
