import {
  addDays,
  type CalendarDate,
  type DayNumber,
  toDayNumber,
} from '@/domain/dates/calendar_date';
import { toLocalDate } from '@/domain/dates/local_time';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import { isRowOfTrip } from '@/domain/travel/travel_series';

import type { ProfilePlanInput } from './reminder_types';

function getSupersededDay({ items }: ScheduleRow): DayNumber {
  const days = items.map(({ supersededDate }) =>
    supersededDate !== null ? toDayNumber(supersededDate) : Infinity,
  );
  return Math.max(...days);
}

/** The departure of the coming trip that adds `row`, unless its series continues after that day. */
function findDeparture(row: ScheduleRow, input: ProfilePlanInput): CalendarDate | undefined {
  const plan = input.travelPlans.find(({ id }) => isRowOfTrip(row, id));
  if (!plan || plan.departure < input.today) return undefined;

  const creationDate = toLocalDate(Date.parse(plan.createdAt));
  const isStarted = input.records.doses.some(
    ({ dateGiven, diseaseIds }) =>
      dateGiven >= creationDate && diseaseIds.some((id) => row.diseaseIds.includes(id)),
  );
  const isNeededBefore = row.overdueDate <= addDays(plan.departure, 1);
  return isNeededBefore && !isStarted ? plan.departure : undefined;
}

/**
 * The last day on which the schedule lists `row` if nothing is logged, or Infinity. A dose leaves
 * by age, with its season or pregnancy, or at a trip's departure.
 */
export function getLastListedDay(row: ScheduleRow, input: ProfilePlanInput): DayNumber {
  const lastDays = [row.lastAllowedDate, findDeparture(row, input)].map((date) =>
    date ? toDayNumber(date) : Infinity,
  );
  return Math.min(...lastDays, getSupersededDay(row) - 1);
}
