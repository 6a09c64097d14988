import {
  type CalendarEvent,
  groupEventsByDate,
  listCalendarEvents,
} from '@/domain/calendar/calendar_events';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import { memoizeByObject } from '@/domain/utils/memoize';
import type { ProfileSchedule } from '@/store/schedules';

const listProfileEvents = memoizeByObject(({ records, schedule }: ProfileSchedule) =>
  listCalendarEvents(records, schedule.rows),
);

/** Lists events again only for a profile whose schedule changed. */
export function groupFamilyEvents(
  schedules: readonly ProfileSchedule[],
): ReadonlyMap<CalendarDate, CalendarEvent[]> {
  return groupEventsByDate(schedules.flatMap(listProfileEvents));
}
