import { type CalendarDate, toDayNumber } from '@/domain/dates/calendar_date';
import { addDurationToDay } from '@/domain/dates/duration';
import type { ScheduleRule } from '@/domain/schedule/rule_model';

import { getCourseTiming, isCourseApplicable } from './course_timing';
import { listDoseDays } from './dose_days';
import { getPlan } from './dose_plan';
import { type Course, evaluateCourse, getNextRule } from './regimen_course';
import { findCombinations } from './routine_gaps';
import {
  countReportedDoses,
  getDiseaseIds,
  isChildTraveller,
  type TravelContext,
} from './travel_context';
import type { Regimen } from './travel_model';
import type { SeriesOutline, Timing } from './travel_types';

interface TimedCourse {
  course: Course;
  timing: Timing;
}

interface SelectedCourse extends TimedCourse {
  /** The last day to start by any regimen that is in time. */
  finalStartDate: CalendarDate | null;
}

interface PlannedCourse extends SelectedCourse {
  outline: SeriesOutline;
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

/** The number of doses that the trip needs before the first routine combination, if there is one. */
function countSeparateDoses({ course, timing }: TimedCourse, context: TravelContext): number {
  const [combinationDay] = context.combinationDays;
  const plan = getPlan(timing);
  if (combinationDay === undefined || !plan?.remainingDoseCount) return 0;
  const startDate = timing.status === 'can_complete' ? plan.lastStartDate : plan.earliestDate;
  const days = listDoseDays(course, toDayNumber(startDate), context);
  return days.filter((day) => day < combinationDay && day <= context.departureDay).length;
}

function compareDoseCounts(first: TimedCourse, second: TimedCourse): number {
  return second.course.doseDays.length - first.course.doseDays.length;
}

function compareCourses(first: TimedCourse, second: TimedCourse, context: TravelContext): number {
  return (
    getOutcomeRank(first) - getOutcomeRank(second) ||
    getRemainingDoseCount(first) - getRemainingDoseCount(second) ||
    getDateRank(first) - getDateRank(second) ||
    countSeparateDoses(first, context) - countSeparateDoses(second, context) ||
    compareDoseCounts(first, second)
  );
}

/** True if `course` would start its vaccine anew while `other` waits for an interval to pass. */
function restartsTooSoon(
  { course }: TimedCourse,
  other: TimedCourse,
  today: CalendarDate,
): boolean {
  return (
    course.doseDays.length === 0 &&
    other.course.doseDays.length > 0 &&
    other.course.regimen.vaccineId === course.regimen.vaccineId &&
    (getPlan(other.timing)?.earliestDate ?? today) > today
  );
}

/** True if starting `candidate` would let a started course lapse whose outcome is no worse. */
function abandonsCourse(candidate: TimedCourse, other: TimedCourse): boolean {
  const { regimen, doseDays } = other.course;
  return (
    candidate.course.doseDays.length === 0 &&
    !!regimen.restartsAfterLapse &&
    doseDays.length > 0 &&
    doseDays.length < regimen.dosesBeforeTravel &&
    getOutcomeRank(other) <= getOutcomeRank(candidate)
  );
}

function findFinalStartDate(courses: readonly TimedCourse[]): CalendarDate | null {
  const dates = courses.flatMap(({ timing }) =>
    timing.status === 'can_complete' ? timing.plan.lastStartDate : [],
  );
  return dates.sort().at(-1) ?? null;
}

/** True if `other` counts a dose that `course` does not, or needs no grace period where `course` does. */
function rejectsDoseOf(course: Course, other: Course): boolean {
  const countsOtherDose = other.doseDays.some(
    (day) => day !== null && !course.doseDays.includes(day),
  );
  const countsAllDoses = other.doseDays.length >= course.doseDays.length;
  return countsOtherDose || (countsAllDoses && course.needsGrace && !other.needsGrace);
}

/** Returns undefined if the traveller's age rules out all of `regimens`. */
function selectCourse(
  regimens: readonly Regimen[],
  context: TravelContext,
): SelectedCourse | undefined {
  const courses = regimens
    .map((regimen) => evaluateCourse(regimen, context))
    .filter((course) => isCourseApplicable(course, context))
    .map((course) => ({ course, timing: getCourseTiming(course, context) }))
    .filter((each, _, all) => !all.some((other) => restartsTooSoon(each, other, context.today)))
    .filter((each, _, all) => !all.some((other) => abandonsCourse(each, other)))
    .sort((first, second) => compareCourses(first, second, context));
  const [bestCourse] = courses;
  const isAfterDeparture = context.subject.today > context.departureDay;
  // After departure speed no longer matters, so the regimen that the doses follow continues.
  const selected =
    isAfterDeparture && bestCourse?.timing.status !== 'covered'
      ? courses.sort(compareDoseCounts)[0]
      : bestCourse;
  if (!selected) return undefined;
  // The selected regimen must not put a warning on a dose that followed another one.
  const course = courses.some((other) => rejectsDoseOf(selected.course, other.course))
    ? { ...selected.course, ignoresDoses: true }
    : selected.course;
  return { course, timing: selected.timing, finalStartDate: findFinalStartDate(courses) };
}

/** Drops the recurrence of a booster: a trip asks for one dose, not for one every few years. */
function toSingleRule(rule: ScheduleRule | undefined): ScheduleRule {
  return { ...rule, boosterInterval: undefined };
}

/** One rule without limits for each dose on record, so that the engine counts them all. */
export function listUnconditionalRules(diseaseId: string, context: TravelContext): ScheduleRule[] {
  const doseDays = context.subject.doses
    .filter((dose) => dose.diseaseIds.includes(diseaseId))
    .map(({ day }) => day);
  const doseCount = new Set(doseDays).size + countReportedDoses(context.records, [diseaseId]);
  return Array.from({ length: doseCount }, () => ({}));
}

function outlineCourse({ course, timing }: TimedCourse, context: TravelContext): SeriesOutline {
  const { regimen, doseDays, ignoresDoses } = course;
  const primaryRules = regimen.rules.slice(doseDays.length).filter(({ isBooster }) => !isBooster);
  const needsBooster = primaryRules.length === 0 && !!getPlan(timing)?.remainingDoseCount;
  return {
    listGivenRules: (diseaseId) =>
      ignoresDoses
        ? listUnconditionalRules(diseaseId, context)
        : doseDays.map((_, index) => toSingleRule(getNextRule(regimen, index))),
    remainingRules: needsBooster
      ? [toSingleRule(getNextRule(regimen, doseDays.length))]
      : primaryRules,
    firstDay: addDurationToDay(context.subject.birthDay, regimen.minAge),
    doseDays: doseDays.filter((day) => day !== null),
  };
}

/**
 * Selects and outlines a course. A child's course counts on the routine combinations that cover it,
 * and its outline ends before the first of them.
 */
export function planCourse(
  regimens: readonly Regimen[],
  context: TravelContext,
): PlannedCourse | undefined {
  const selected = selectCourse(regimens, context);
  if (!selected) return undefined;
  const { records, dataset, trip, today } = context;
  const { purpose, diseaseKey } = selected.course.regimen;
  const outline = outlineCourse(selected, context);
  const canUseCombinations =
    purpose !== 'routine' && outline.remainingRules.length > 0 && isChildTraveller(records, trip);
  const combinations = canUseCombinations
    ? findCombinations(getDiseaseIds(dataset, diseaseKey), context)
    : undefined;
  if (!combinations) return { ...selected, outline };

  const combinedContext = { ...context, combinationDays: combinations.days };
  const combined = selectCourse(regimens, combinedContext) ?? selected;
  const combinedOutline = outlineCourse(combined, context);
  const doseCount = countSeparateDoses(combined, combinedContext);
  const remainingRules = combinedOutline.remainingRules.slice(0, doseCount);
  // A deadline that derives from a moving combination would move with it, so the regimen's own applies.
  const lastStartDay = toDayNumber(getPlan(combined.timing)?.lastStartDate ?? today);
  const hasMovingDeadline = combinations.isMoving && lastStartDay <= Math.min(...combinations.days);
  return hasMovingDeadline && combined.timing.status === selected.timing.status
    ? { ...selected, outline: { ...combinedOutline, remainingRules, isDueAtOnce: true } }
    : { ...combined, outline: { ...combinedOutline, remainingRules } };
}
