import type { Duration } from '@/domain/dates/duration';
import type { ScheduleRule, Series } from '@/domain/schedule/rule_model';

import { buildIntervalRules, buildRoutineSeries, type Course } from './course_series';
import { SCHOOL_AGE } from './disease_limits';
import { ADULT_AGE, countMonths, isShorter } from './durations';
import { countMonthsApart, mergeDoses, type PlannedDose } from './planned_doses';
import { coversDisease, type Programme, type ProgrammeEntry, selectEntries } from './programme';
import { RECOMMENDATIONS_SOURCE, selectSourceId } from './sources';
import { compareVaccines } from './vaccine_codes';

interface Recurrence {
  interval: Duration;
  vaccineId: string;
}

/** A course with the country's adult boosters. */
export interface LifetimeCourse extends Course {
  recurrence?: Recurrence;
}

const TD_VACCINE_ID = 'generic_td';
const DECADE = 'P10Y';
const LATE_COURSE_INTERVALS = ['P4W', 'P6M'];
const WOMEN_COURSE_INTERVALS = [...LATE_COURSE_INTERVALS, 'P1Y', 'P1Y'];
/** WHO counts six doses as lifelong protection when the first three were given in infancy. */
export const LIFETIME_DOSE_COUNT = 6;
const CHILDBEARING_AGES = { from: 'P15Y', until: 'P50Y' };

function listFixedAgeDoses({ timings, vaccine, sourceId }: ProgrammeEntry): PlannedDose[] {
  return timings.flatMap((timing) =>
    timing.kind === 'age' ? [{ age: timing.from, timing, vaccine, sourceId }] : [],
  );
}

function isIntervalApart(doses: PlannedDose[], index: number, interval: Duration): boolean {
  const [previous, dose] = [doses[index - 1], doses[index]];
  if (!previous || !dose) return false;
  return Math.abs(countMonthsApart(previous, dose) - countMonths(interval)) <= 12;
}

/** A final interval repeats for life, and so does a list of three or more ages a decade apart. */
function findRecurrence(entry: ProgrammeEntry): Recurrence | undefined {
  const lastTiming = entry.timings.at(-1);
  const vaccineId = entry.vaccine.id;
  if (lastTiming?.kind === 'interval') return { interval: lastTiming.from, vaccineId };
  const doses = listFixedAgeDoses(entry);
  const isDecennial = doses.length >= 3 && isIntervalApart(doses, doses.length - 1, DECADE);
  return isDecennial ? { interval: DECADE, vaccineId } : undefined;
}

/** Drops the last adult doses where `recurrence` gives the same vaccine at the same ages. */
function dropRecurringDoses(doses: PlannedDose[], recurrence: Recurrence): PlannedDose[] {
  const lastDose = doses.at(-1);
  const isRecurring =
    lastDose?.vaccine.id === recurrence.vaccineId &&
    !isShorter(lastDose.age, ADULT_AGE) &&
    (isIntervalApart(doses, doses.length - 1, recurrence.interval) ||
      (lastDose.timing.kind === 'age' &&
        lastDose.timing.isLowerBound &&
        lastDose.age === ADULT_AGE));
  return isRecurring ? dropRecurringDoses(doses.slice(0, -1), recurrence) : doses;
}

export function addAdultBoosters(course: Course, programme: Programme): LifetimeCourse {
  const entries = selectEntries(programme.entries, 'adults', course.diseaseId).sort(
    (first, second) => compareVaccines(first.vaccine, second.vaccine),
  );
  const doses = mergeDoses([...course.doses, ...entries.flatMap(listFixedAgeDoses)]);
  const recurrence = entries.map(findRecurrence).find(Boolean);
  if (!recurrence) return { ...course, doses };
  return { ...course, doses: dropRecurringDoses(doses, recurrence), recurrence };
}

export function addRecurrence(series: Series, { recurrence }: LifetimeCourse): Series {
  if (!recurrence) return series;
  const { interval, vaccineId } = recurrence;
  const rule = { boosterInterval: interval, minInterval: 'P4W', vaccineId };
  return { ...series, maxAge: undefined, rules: [...series.rules, rule] };
}

/** Tdap where the country gives a pertussis dose from school age on, otherwise Td. */
function getSchoolAgeVaccineId({ entries }: Programme): string {
  const hasLatePertussisDose = entries
    .filter((entry) => ['children', 'adults'].includes(entry.population))
    .filter((entry) => coversDisease(entry, 'pertussis'))
    .flatMap((entry) => entry.timings)
    .some((timing) => timing.kind !== 'first_contact' && !isShorter(timing.from, SCHOOL_AGE));
  return hasLatePertussisDose ? 'generic_tdap' : TD_VACCINE_ID;
}

/** The boosters that follow a late course: the adult ones, or else the last adolescent one. */
function listLateBoosterRules({ rules }: Series): ScheduleRule[] {
  const isFrom = (rule: ScheduleRule, age: Duration): boolean =>
    rule.boosterInterval !== undefined || !isShorter(rule.recommendedAge ?? 'P0D', age);
  // The late course starts with Tdap, which takes the place of a single adult pertussis dose.
  const adultRules = rules.filter(
    (rule) => isFrom(rule, ADULT_AGE) && !(rule.isBooster && rule.vaccineId?.includes('tdap')),
  );
  if (adultRules.length > 0) return adultRules;
  return rules
    .filter((rule) => isFrom(rule, SCHOOL_AGE))
    .slice(-1)
    .map((rule) => ({ ...rule, vaccineId: TD_VACCINE_ID }));
}

function buildLateSeries(routine: Series, firstVaccineId: string, rules: ScheduleRule[]): Series {
  return {
    diseaseIds: routine.diseaseIds,
    sourceId: RECOMMENDATIONS_SOURCE.id,
    vaccineId: TD_VACCINE_ID,
    minStartAge: SCHOOL_AGE,
    maxAge: routine.maxAge,
    isCatchUp: true,
    rules: [{ recommendedAge: SCHOOL_AGE, vaccineId: firstVaccineId }, ...rules],
  };
}

function buildLifetimeSeries(course: LifetimeCourse, programme: Programme): Series {
  const series = addRecurrence(buildRoutineSeries(course), course);
  const lateVaccine = { fromAge: SCHOOL_AGE, vaccineId: getSchoolAgeVaccineId(programme) };
  return { ...series, lateVaccine, maxStartAge: SCHOOL_AGE };
}

/** The doses from 15 years on that bring a childhood series up to `LIFETIME_DOSE_COUNT`. */
function listWomenRules(childhoodDoseCount: number, vaccineId: string): ScheduleRule[] {
  const { from, until } = CHILDBEARING_AGES;
  const rules: ScheduleRule[] = [
    { recommendedAge: from, pastDueAge: until, minAge: 'P9Y', minInterval: 'P4M', isBooster: true },
    { recommendedInterval: childhoodDoseCount === 3 ? 'P4W' : 'P1Y', minInterval: 'P4W' },
    { recommendedInterval: 'P1Y', minInterval: 'P4W' },
  ];
  return rules
    .slice(0, Math.max(LIFETIME_DOSE_COUNT - childhoodDoseCount, 0))
    .map((rule) => ({ ...rule, vaccineId, maxAge: until }));
}

function buildWomenSeries(routine: Series, late: Series, entry: ProgrammeEntry): Series[] {
  const vaccineId = entry.vaccine.id === 'generic_tt' ? TD_VACCINE_ID : entry.vaccine.id;
  const lateRules = buildIntervalRules(WOMEN_COURSE_INTERVALS).map((rule, index) =>
    index < LATE_COURSE_INTERVALS.length ? rule : { ...rule, maxAge: CHILDBEARING_AGES.until },
  );
  return [
    { ...routine, rules: [...routine.rules, ...listWomenRules(routine.rules.length, vaccineId)] },
    {
      ...late,
      sourceId: selectSourceId([entry]),
      rules: [...late.rules.slice(0, 1), ...lateRules],
    },
  ];
}

/** For tetanus or diphtheria: the lifetime series, the late course, and the women's variants. */
export function buildTetanusSeries(course: Course, programme: Programme): Series[] {
  const lifetimeCourse = addAdultBoosters(course, programme);
  const routine = buildLifetimeSeries(lifetimeCourse, programme);
  const late = buildLateSeries(routine, getSchoolAgeVaccineId(programme), [
    ...buildIntervalRules(LATE_COURSE_INTERVALS),
    ...listLateBoosterRules(routine),
  ]);
  const [womenEntry] = selectEntries(programme.entries, 'women', 'tetanus');
  if (!womenEntry || lifetimeCourse.recurrence) return [routine, late];
  return [
    ...buildWomenSeries(routine, late, womenEntry).map((series): Series => ({
      ...series,
      sexes: ['f'],
    })),
    ...[routine, late].map((series): Series => ({ ...series, sexes: ['m', 'unknown'] })),
  ];
}

/** From school age on, one dose replaces whatever is missing from the infant series. */
export function buildPertussisSeries(course: Course, programme: Programme): Series[] {
  const lifetimeCourse = addAdultBoosters(course, programme);
  const vaccineId = getSchoolAgeVaccineId(programme);
  if (vaccineId === TD_VACCINE_ID) return [buildRoutineSeries(lifetimeCourse)];

  const routine = buildLifetimeSeries(lifetimeCourse, programme);
  const rules = routine.rules.map((rule) =>
    rule.isBooster || rule.boosterInterval ? rule : { ...rule, skipFromAge: SCHOOL_AGE },
  );
  const recurringRules = rules.filter((rule) => rule.boosterInterval);
  return [{ ...routine, rules }, buildLateSeries(routine, vaccineId, recurringRules)];
}
