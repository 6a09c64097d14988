import type { DayNumber } from '@/domain/dates/calendar_date';
import { addDurationToDay, type Duration } from '@/domain/dates/duration';
import { DEFAULT_MIN_INTERVAL_DAYS } from '@/domain/schedule/engine/dose_problems';
import { addOptionalDuration } from '@/domain/schedule/engine/rule_limits';
import type { ScheduleRule } from '@/domain/schedule/rule_model';

import { type Course, getNextRule } from './regimen_course';
import type { TravelContext } from './travel_context';

export function getInterval(rule?: ScheduleRule): Duration {
  return rule?.recommendedInterval ?? rule?.minInterval ?? 'P0D';
}

/** The rules between the course's next dose and departure. */
export function listLaterRules({ regimen, doseDays }: Course): ScheduleRule[] {
  return regimen.rules.slice(doseDays.length + 1, regimen.dosesBeforeTravel);
}

/**
 * Lists the days of the remaining doses before travel, from `startDay` on. A routine combination
 * keeps its date, and gives the dose that would otherwise follow it or come under 4 weeks before it.
 * The exception is a final dose for which the combination comes too late.
 */
export function listDoseDays(
  course: Course,
  startDay: DayNumber,
  { subject, departureDay, combinationDays }: TravelContext,
): DayNumber[] {
  const { regimen, doseDays } = course;
  const endDay = departureDay - regimen.leadDays;
  const laterRules = listLaterRules(course);
  const days: DayNumber[] = [];

  function findDoseDay(dueDay: DayNumber, previousDay: DayNumber, rule?: ScheduleRule): DayNumber {
    const combinationDay = combinationDays.find((day) => day > previousDay) ?? Infinity;
    const completesCourse =
      days.length === laterRules.length && dueDay <= endDay && endDay < combinationDay;
    if (completesCourse || dueDay + DEFAULT_MIN_INTERVAL_DAYS <= combinationDay) return dueDay;
    const countsFromDay = addOptionalDuration(previousDay, rule?.absoluteMinInterval, -Infinity);
    // A combination that is too soon to count still restarts the interval.
    return combinationDay >= countsFromDay
      ? combinationDay
      : findDoseDay(addDurationToDay(combinationDay, getInterval(rule)), combinationDay, rule);
  }

  const lastGivenDay = doseDays.at(-1) ?? subject.birthDay;
  let day = findDoseDay(startDay, lastGivenDay, getNextRule(regimen, doseDays.length));
  days.push(day);
  for (const rule of laterRules) {
    const minAgeDay = addOptionalDuration(subject.birthDay, rule.minAge, -Infinity);
    day = findDoseDay(Math.max(addDurationToDay(day, getInterval(rule)), minAgeDay), day, rule);
    days.push(day);
  }
  return days;
}
