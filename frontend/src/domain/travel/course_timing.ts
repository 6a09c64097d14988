import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { DayNumber } from '@/domain/dates/calendar_date';
import { addDurationToDay } from '@/domain/dates/duration';
import { DEFAULT_MIN_INTERVAL_DAYS } from '@/domain/schedule/engine/dose_problems';
import { addOptionalDuration } from '@/domain/schedule/engine/rule_limits';
import { getAskDoctorReason, LIVE_VACCINE_SPACING_DAYS } from '@/domain/schedule/live_vaccines';

import { getInterval, listDoseDays, listLaterRules } from './dose_days';
import { createCoveredTiming, createPlannedTiming, findLastStartDay } from './dose_plan';
import { type Course, getLapseDay, getNextRule } from './regimen_course';
import { getDiseaseIds, type TravelContext } from './travel_context';
import type { Timing } from './travel_types';

function getAgeLimitDay({ regimen }: Course, { subject }: TravelContext): DayNumber {
  return addOptionalDuration(subject.birthDay, regimen.ageLimit, Infinity);
}

/** False if the traveller's age, or the regimen's kind, rules the course out. */
export function isCourseApplicable(course: Course, context: TravelContext): boolean {
  const { regimen, doseDays } = course;
  const { subject, departureDay } = context;
  const ageLimitDay = getAgeLimitDay(course, context);
  if (regimen.endsAtAgeLimit && departureDay >= ageLimitDay) return false;
  if (doseDays.length > 0) return (doseDays[0] ?? subject.today) < ageLimitDay;

  const firstDay = addDurationToDay(subject.birthDay, regimen.minAge);
  return regimen.isOffered && firstDay <= departureDay && subject.today < ageLimitDay;
}

/** The timing of a course that needs no further dose before departure. */
function findCompletedTiming(course: Course, context: TravelContext): Timing | undefined {
  const { regimen, doseDays } = course;
  const { departureDay, subject } = context;
  const periods = doseDays
    .map((day, index) => ({
      startDay: day === null ? -Infinity : day + regimen.leadDays,
      lapseDay: getLapseDay(regimen, index + 1, day),
    }))
    .slice(regimen.dosesBeforeTravel - 1)
    .filter(({ lapseDay }) => departureDay < lapseDay);
  if (periods.length === 0) return undefined;

  const readyDay = Math.min(...periods.map(({ startDay }) => startDay));
  if (readyDay <= departureDay) {
    const lapseDay = Math.max(...periods.map((period) => period.lapseDay));
    return createCoveredTiming(lapseDay, regimen.isLifelong);
  }
  const lastStartDay = departureDay - regimen.leadDays;
  return createPlannedTiming(
    { remainingDoseCount: 0, earliestDay: subject.today, lastStartDay, readyDay },
    departureDay,
  );
}

/** A live vaccine can still join one that was given today. */
function getLiveSpacingEndDay({ regimen }: Course, { subject }: TravelContext): DayNumber {
  const earlierDose = subject.liveDoses.findLast(({ day }) => day < subject.today);
  return earlierDose && subject.needsLiveSpacing(regimen.vaccineId)
    ? earlierDose.day + LIVE_VACCINE_SPACING_DAYS
    : -Infinity;
}

/** True if `day` is in the 28 days after a live vaccine given today, in which the course must wait. */
function isBlockedByTodaysDose(
  day: DayNumber,
  { regimen }: Course,
  { subject }: TravelContext,
): boolean {
  return (
    day > subject.today &&
    day < subject.today + LIVE_VACCINE_SPACING_DAYS &&
    subject.liveDoses.at(-1)?.day === subject.today &&
    subject.needsLiveSpacing(regimen.vaccineId)
  );
}

function getEarliestDay(course: Course, context: TravelContext): DayNumber {
  const { regimen, doseDays } = course;
  const { birthDay, today, doses } = context.subject;
  const nextRule = getNextRule(regimen, doseDays.length);
  const [diseaseId = ''] = getDiseaseIds(context.dataset, regimen.diseaseKey);
  // As in the schedule engine, a dose that does not count restarts the interval too.
  const lastDose = doses.findLast(({ diseaseIds }) => diseaseIds.includes(diseaseId));
  const day = Math.max(
    today,
    addDurationToDay(birthDay, regimen.minAge),
    addOptionalDuration(birthDay, nextRule?.minAge, -Infinity),
    lastDose ? addDurationToDay(lastDose.day, getInterval(nextRule)) : -Infinity,
    getLiveSpacingEndDay(course, context),
  );
  return isBlockedByTodaysDose(day, course, context) ? today + LIVE_VACCINE_SPACING_DAYS : day;
}

/** The last day for the next dose that the course allows, whatever the departure date. */
function getLastAllowedDay(course: Course, context: TravelContext): DayNumber {
  const { regimen, doseDays } = course;
  if (doseDays.length === 0) return getAgeLimitDay(course, context) - 1;
  return regimen.restartsAfterLapse
    ? getLapseDay(regimen, doseDays.length, doseDays.at(-1) ?? null)
    : Infinity;
}

/** The last day for the next dose from which the course ends in time. */
function getLastStartDay(course: Course, context: TravelContext): DayNumber {
  const endDay = context.departureDay - course.regimen.leadDays;
  let startDay = findLastStartDay(endDay, listLaterRules(course).map(getInterval));
  if (context.combinationDays.length === 0) return startDay;

  // A combination that is due before `startDay` is given on it, and delays the next ones if it has to.
  const listDays = (): DayNumber[] => {
    const combinationDays = context.combinationDays.map((day, index) =>
      Math.max(day, startDay + index * DEFAULT_MIN_INTERVAL_DAYS),
    );
    return listDoseDays(course, startDay, { ...context, combinationDays });
  };
  while (startDay >= context.subject.birthDay && Math.max(...listDays()) > endDay) startDay -= 1;
  return Math.min(...listDays(), endDay);
}

function planRemainingDoses(course: Course, context: TravelContext): Timing {
  const { regimen } = course;
  const { subject, departureDay, dataset, records, today } = context;
  const days = listDoseDays(course, getEarliestDay(course, context), context);
  const lastStartDay = Math.min(
    getLastStartDay(course, context),
    getLastAllowedDay(course, context),
  );
  const timing = createPlannedTiming(
    {
      remainingDoseCount: days.length,
      earliestDay: Math.min(...days),
      lastStartDay: isBlockedByTodaysDose(lastStartDay, course, context)
        ? subject.today
        : lastStartDay,
      readyDay: Math.max(...days) + regimen.leadDays,
    },
    departureDay,
  );

  const isLive = findVaccine(dataset.getCatalogue(), regimen.vaccineId)?.isLive;
  const reason = isLive ? getAskDoctorReason(records, today) : null;
  return reason ? { status: 'ask_doctor', plan: timing.plan, reason } : timing;
}

export function getCourseTiming(course: Course, context: TravelContext): Timing {
  return findCompletedTiming(course, context) ?? planRemainingDoses(course, context);
}
