import { toCalendarDate, toDayNumber } from '@/domain/dates/calendar_date';
import type { ScheduleRule } from '@/domain/schedule/rule_model';

import { getCourseTiming, isCourseApplicable } from './course_timing';
import { getPlan } from './dose_plan';
import { type Course, evaluateCourse, getNextRule } from './regimen_course';
import { countReportedDoses, getDiseaseIds, type TravelContext } from './travel_context';
import type { Regimen } from './travel_model';
import type { SeriesOutline, Timing } from './travel_types';

export interface TimedCourse {
  course: Course;
  timing: Timing;
}

/** From most to least preferred. `waiting` has all its doses and lacks only the days to protection. */
const OUTCOMES = ['covered', 'waiting', 'can_complete', 'too_late', 'ask_doctor'];

function getOutcomeRank({ timing }: TimedCourse): number {
  return OUTCOMES.indexOf(getPlan(timing)?.remainingDoseCount === 0 ? 'waiting' : timing.status);
}

function getRemainingDoseCount({ timing }: TimedCourse): number {
  return getPlan(timing)?.remainingDoseCount ?? 0;
}

/** Lower for a protection that lasts longer or, if it is too late, that starts sooner. */
function getDateRank({ timing }: TimedCourse): number {
  if (timing.status === 'too_late') return toDayNumber(timing.plan.readyDate);
  if (timing.status !== 'covered') return 0;
  return timing.validUntil ? -toDayNumber(timing.validUntil) : Number.MIN_SAFE_INTEGER;
}

function compareDoseCounts(first: TimedCourse, second: TimedCourse): number {
  return second.course.doseDays.length - first.course.doseDays.length;
}

function compareCourses(first: TimedCourse, second: TimedCourse): number {
  return (
    getOutcomeRank(first) - getOutcomeRank(second) ||
    getRemainingDoseCount(first) - getRemainingDoseCount(second) ||
    getDateRank(first) - getDateRank(second) ||
    compareDoseCounts(first, second)
  );
}

/** Returns undefined if the traveller's age rules out all of `regimens`. */
export function selectCourse(
  regimens: readonly Regimen[],
  context: TravelContext,
): TimedCourse | undefined {
  const courses = regimens
    .map((regimen) => evaluateCourse(regimen, context))
    .filter((course) => isCourseApplicable(course, context))
    .map((course) => ({ course, timing: getCourseTiming(course, context) }))
    .sort(compareCourses);
  const [bestCourse] = courses;
  const isAfterDeparture = context.subject.today > context.departureDay;
  // After departure speed no longer matters, so the regimen that the doses follow continues.
  return isAfterDeparture && bestCourse?.timing.status !== 'covered'
    ? courses.sort(compareDoseCounts)[0]
    : bestCourse;
}

/** Drops the recurrence of a booster: a trip asks for one dose, not for one every few years. */
function toSingleRule(rule: ScheduleRule | undefined): ScheduleRule {
  return { ...rule, boosterInterval: undefined };
}

/** One rule without limits for each dose on record, so that the engine counts them all. */
export function listUnconditionalRules(
  diseaseIds: string[],
  context: TravelContext,
): ScheduleRule[] {
  const doseDays = context.subject.doses
    .filter((dose) => dose.diseaseIds.includes(diseaseIds[0] ?? ''))
    .map(({ day }) => day);
  const doseCount = new Set(doseDays).size + countReportedDoses(context.records, diseaseIds);
  return Array.from({ length: doseCount }, () => ({}));
}

export function outlineCourse(
  { course, timing }: TimedCourse,
  context: TravelContext,
): SeriesOutline {
  const { regimen, doseDays, ignoresDoses } = course;
  const primaryRules = regimen.rules.slice(doseDays.length).filter(({ isBooster }) => !isBooster);
  const needsBooster = primaryRules.length === 0 && !!getPlan(timing)?.remainingDoseCount;
  const lastDoseDay = doseDays.at(-1) ?? null;
  return {
    givenRules: ignoresDoses
      ? listUnconditionalRules(getDiseaseIds(context.dataset, regimen.diseaseKey), context)
      : doseDays.map((_, index) => toSingleRule(getNextRule(regimen, index))),
    remainingRules: needsBooster
      ? [toSingleRule(getNextRule(regimen, doseDays.length))]
      : primaryRules,
    lastDoseDate: lastDoseDay === null ? null : toCalendarDate(lastDoseDay),
  };
}
