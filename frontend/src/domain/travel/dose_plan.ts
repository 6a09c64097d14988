import { type DayNumber, toCalendarDate } from '@/domain/dates/calendar_date';
import { addDurationToDay, type Duration, estimateDayCount } from '@/domain/dates/duration';

import type { DosePlan, Timing } from './travel_types';

/** The most by which a duration in months or years differs from its estimate. */
const MAX_ESTIMATE_ERROR_DAYS = 4;

export interface PlanDays {
  remainingDoseCount: number;
  earliestDay: DayNumber;
  lastStartDay: DayNumber;
  readyDay: DayNumber;
}

/** The latest day from which `intervals`, one after another, end no later than `endDay`. */
export function findLastStartDay(endDay: DayNumber, intervals: readonly Duration[]): DayNumber {
  return intervals.reduceRight((limitDay, interval) => {
    let day = limitDay - estimateDayCount(interval) + MAX_ESTIMATE_ERROR_DAYS;
    while (addDurationToDay(day, interval) > limitDay) day -= 1;
    return day;
  }, endDay);
}

export function createPlannedTiming(
  days: PlanDays,
  departureDay: DayNumber,
): { status: 'can_complete' | 'too_late'; plan: DosePlan } {
  const isInTime = days.readyDay <= departureDay && days.earliestDay <= days.lastStartDay;
  return {
    status: isInTime ? 'can_complete' : 'too_late',
    plan: {
      remainingDoseCount: days.remainingDoseCount,
      earliestDate: toCalendarDate(days.earliestDay),
      lastStartDate: toCalendarDate(days.lastStartDay),
      readyDate: toCalendarDate(days.readyDay),
    },
  };
}

/** `lapseDay` is the first day without protection, or Infinity. */
export function createCoveredTiming(lapseDay: DayNumber, isLifelong = false): Timing {
  const validUntil = lapseDay === Infinity ? null : toCalendarDate(lapseDay - 1);
  return { status: 'covered', validUntil, isLifelong: isLifelong && !validUntil, isImmune: false };
}

export function getPlan(timing: Timing): DosePlan | null {
  return 'plan' in timing ? timing.plan : null;
}
