import type { Duration } from '@/domain/dates/duration';
import { PRIMARY_DOSE_COUNT } from '@/domain/schedule/engine/rule_limits';
import type { ScheduleRule, Series } from '@/domain/schedule/rule_model';

import { addAdultBoosters, addRecurrence, type LifetimeCourse } from './adult_boosters';
import { buildIntervalRules, buildRoutineSeries, type Course } from './course_series';
import { LATE_COURSE_INTERVALS, SCHOOL_AGE } from './disease_limits';
import { ADULT_AGE, BIRTH, isShorter } from './durations';
import { type LateVaccines, selectLateVaccines } from './late_vaccines';
import { type Programme, type ProgrammeEntry, selectEntries } from './programme';
import { MODEL_SOURCE, RECOMMENDATIONS_SOURCE } from './sources';

const WOMEN_COURSE_INTERVALS = [...LATE_COURSE_INTERVALS, 'P1Y', 'P1Y'];
/** WHO counts six doses as lifelong protection when the first three were given in infancy. */
export const LIFETIME_DOSE_COUNT = 6;
const CHILDBEARING_AGES = { from: 'P15Y', until: 'P50Y' };

/** The boosters that follow a late course: the adult ones, or else the last adolescent one. */
export function listLateBoosterRules({ rules }: Series, vaccineId: string): ScheduleRule[] {
  const isFrom = (rule: ScheduleRule, age: Duration): boolean =>
    rule.boosterInterval !== undefined || !isShorter(rule.recommendedAge ?? BIRTH, age);
  // The late course starts with Tdap, which takes the place of a single adult pertussis dose.
  const adultRules = rules.filter(
    (rule) => isFrom(rule, ADULT_AGE) && !(rule.isBooster && rule.vaccineId?.includes('tdap')),
  );
  if (adultRules.length > 0) return adultRules;
  return rules
    .filter((rule) => isFrom(rule, SCHOOL_AGE))
    .slice(-1)
    .map((rule) => ({ ...rule, vaccineId }));
}

/** In a 2+1 course the first booster is the third primary dose, however late it is. */
export function markPrimaryBooster(series: Series): Series {
  const primaryRules = series.rules.filter(({ isDoseZero }) => !isDoseZero);
  const rules = series.rules.map((rule) =>
    rule.isBooster && rule === primaryRules[PRIMARY_DOSE_COUNT - 1]
      ? { ...rule, isPrimaryBooster: true }
      : rule,
  );
  return { ...series, rules };
}

function buildLateSeries(routine: Series, vaccines: LateVaccines, rules: ScheduleRule[]): Series {
  return {
    diseaseIds: routine.diseaseIds,
    sourceId: RECOMMENDATIONS_SOURCE.id,
    lateSource: routine.lateSource?.sourceId === MODEL_SOURCE.id ? routine.lateSource : undefined,
    vaccineId: vaccines.laterId,
    minStartAge: vaccines.fromAge,
    maxAge: routine.maxAge,
    isCatchUp: true,
    rules: [{ recommendedAge: vaccines.fromAge, vaccineId: vaccines.firstId }, ...rules],
  };
}

function buildLifetimeSeries(course: LifetimeCourse, vaccines: LateVaccines): Series {
  const series = addRecurrence(buildRoutineSeries(course), course);
  const lateVaccine = { fromAge: vaccines.fromAge, vaccineId: vaccines.firstId };
  return { ...series, lateVaccine, maxStartAge: vaccines.fromAge };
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

/** The course uses Td even where the table lists plain tetanus toxoid, which Td has replaced. */
function buildWomenSeries(routine: Series, late: Series, entry: ProgrammeEntry): Series[] {
  const { vaccineId } = late;
  const lateRules = buildIntervalRules(WOMEN_COURSE_INTERVALS).map((rule, index) =>
    index < LATE_COURSE_INTERVALS.length ? rule : { ...rule, maxAge: CHILDBEARING_AGES.until },
  );
  return [
    { ...routine, rules: [...routine.rules, ...listWomenRules(routine.rules.length, vaccineId)] },
    {
      ...late,
      sourceId: entry.sourceId,
      rules: [...late.rules.slice(0, 1), ...lateRules],
    },
  ];
}

/** For tetanus or diphtheria: the lifetime series, the late course, and the women's variants. */
export function buildTetanusSeries(course: Course, programme: Programme): Series[] {
  const lifetimeCourse = addAdultBoosters(course, programme);
  const vaccines = selectLateVaccines(programme);
  const routine = markPrimaryBooster(buildLifetimeSeries(lifetimeCourse, vaccines));
  const late = buildLateSeries(routine, vaccines, [
    ...buildIntervalRules(LATE_COURSE_INTERVALS),
    ...listLateBoosterRules(routine, vaccines.laterId),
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
  const vaccines = selectLateVaccines(programme);
  if (!vaccines.hasPertussis) {
    const { maxStartAge = SCHOOL_AGE } = course.nationalLimits;
    return [{ ...buildRoutineSeries(lifetimeCourse), maxStartAge }];
  }

  const routine = buildLifetimeSeries(lifetimeCourse, vaccines);
  const rules = routine.rules.map((rule) =>
    rule.isBooster || rule.boosterInterval ? rule : { ...rule, skipFromAge: SCHOOL_AGE },
  );
  const recurringRules = rules.filter((rule) => rule.boosterInterval);
  return [{ ...routine, rules }, buildLateSeries(routine, vaccines, recurringRules)];
}
