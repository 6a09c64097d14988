import type { ConditionalSkip, ScheduleRule, Series } from '@/domain/schedule/rule_model';

import { addAdultBoosters, addRecurrence } from './adult_boosters';
import {
  addLateSeries,
  buildIntervalRules,
  buildRoutineSeries,
  type Course,
  splitBirthDose,
} from './course_series';
import { LATE_COURSE_INTERVALS } from './disease_limits';
import { buildTimingFields } from './dose_rules';
import { countYears, getLongest, isShorter } from './durations';
import { INJECTED_POLIO_KEY, SECOND_INJECTED_POLIO_KEY } from './introductions';
import { type LateVaccines, selectLateVaccines } from './late_vaccines';
import { isSameVisit, mergeDoses, type PlannedDose } from './planned_doses';
import {
  coversDisease,
  findIntroductionYear,
  getSourceYear,
  type Programme,
  selectEntries,
} from './programme';
import { RECOMMENDATIONS_SOURCE } from './sources';
import { listLateBoosterRules, markPrimaryBooster } from './tetanus_series';

const ORAL_VACCINE_ID = 'generic_opv';
const FRACTIONAL_VACCINE_ID = 'generic_ipv_fractional';
const FULL_INJECTION_COUNT = 3;
/** Three full injections replace a programme of oral doses with fewer or fractional injections. */
const FULL_INJECTED_SERIES_SKIP: ConditionalSkip = {
  context: 'forecast',
  conditions: [
    {
      type: 'disease_count',
      min: FULL_INJECTION_COUNT,
      excludedValences: ['opv', 'ipv_fractional'],
    },
  ],
};
export const POLIO_DOSE_ZERO = { valence: 'opv', untilAge: 'P15D' };
const MAX_AGE = 'P120Y';
const PARALLEL_SERIES_MAX_AGE = 'P5Y';

const COMPLETE_COURSE_SKIP: ConditionalSkip = {
  context: 'forecast',
  conditions: [{ type: 'disease_count', min: FULL_INJECTION_COUNT, includesReported: true }],
};

function buildTrack(course: Course): Series {
  const [birthDose, laterCourse] = splitBirthDose(course);
  const series = buildRoutineSeries(laterCourse);
  if (!birthDose) return series;
  const doseZero = {
    ...buildTimingFields(birthDose),
    isDoseZero: true,
    skipFromAge: POLIO_DOSE_ZERO.untilAge,
  };
  return { ...series, rules: [doseZero, ...series.rules] };
}

/** Gives the late polio doses in the same shots as the late tetanus doses. */
function combineWithTetanus(
  series: Series,
  { fromAge, firstId, laterId }: LateVaccines,
  boosterRules: ScheduleRule[],
): Series {
  if (!series.isCatchUp) {
    return { ...series, lateVaccine: { fromAge, vaccineId: firstId } };
  }
  const [firstRule, ...laterRules] = series.rules;
  return {
    ...series,
    vaccineId: laterId,
    rules: [{ ...firstRule, vaccineId: firstId }, ...laterRules, ...boosterRules],
  };
}

function buildSequentialSeries(course: Course, programme: Programme): Series[] {
  const lifetimeCourse = addAdultBoosters(course, programme);
  const routine = markPrimaryBooster(addRecurrence(buildTrack(lifetimeCourse), lifetimeCourse));
  const vaccines = selectLateVaccines(programme);
  if (!vaccines.hasPolio) return addLateSeries(course, routine);

  const { fromAge } = vaccines;
  const lateStarts = course.limits.lateStarts?.map((lateStart) => ({ ...lateStart, fromAge }));
  const alternatives = addLateSeries(
    { ...course, limits: { ...course.limits, lateStarts } },
    routine,
  );
  const adultEntries = selectEntries(programme.entries, 'adults', 'tetanus');
  const sharesBoosters =
    !isShorter(routine.maxAge ?? MAX_AGE, MAX_AGE) &&
    adultEntries.every((entry) => coversDisease(entry, 'polio'));
  const boosterRules = sharesBoosters ? listLateBoosterRules(routine, vaccines.laterId) : [];
  return alternatives.map((series) => combineWithTetanus(series, vaccines, boosterRules));
}

/** Where a second injection was added in recent years, earlier cohorts keep one. */
function buildInjectedSeries(course: Course, programme: Programme): Series[] {
  const firstYear = findIntroductionYear(programme.introductions, INJECTED_POLIO_KEY);
  const secondYear = findIntroductionYear(programme.introductions, SECOND_INJECTED_POLIO_KEY) ?? 0;
  const bornFrom = firstYear ? `${firstYear}-01-01` : undefined;
  const series = { ...buildTrack(course), bornFrom, excludedValences: ['opv'] };
  const isRecent = secondYear + countYears(PARALLEL_SERIES_MAX_AGE) > getSourceYear(programme) + 1;
  if (!isRecent || countFullInjections(course) !== 2) return [series];
  return [
    { ...series, bornFrom: `${secondYear}-01-01` },
    { ...series, bornUntil: `${secondYear - 1}-12-31`, rules: series.rules.slice(0, 1) },
  ];
}

function countFullInjections({ doses }: Course): number {
  return doses.filter(({ vaccine }) => vaccine.id !== FRACTIONAL_VACCINE_ID).length;
}

function addFullSeriesSkip(series: Series): Series {
  const conditionalSkips = [FULL_INJECTED_SERIES_SKIP];
  return { ...series, rules: series.rules.map((rule) => ({ ...rule, conditionalSkips })) };
}

/** Once the parallel series have ended, injections bring the doses of either kind up to three. */
function buildLateTrack(course: Course, parallelSeries: readonly Series[]): Series[] {
  const { diseaseId, limits, nationalLimits } = course;
  const fromAge = getLongest(...parallelSeries.map(({ maxAge }) => maxAge ?? MAX_AGE));
  const maxAge = nationalLimits.maxAge ?? limits.maxAge ?? MAX_AGE;
  if (!isShorter(fromAge, maxAge)) return [];

  const conditionalSkips: ConditionalSkip[] = [
    { context: 'forecast', conditions: [{ type: 'age', untilAge: fromAge }] },
    COMPLETE_COURSE_SKIP,
  ];
  const rules = [{ minAge: limits.minAge }, ...buildIntervalRules(LATE_COURSE_INTERVALS)];
  return [
    {
      diseaseIds: [diseaseId],
      track: 'late',
      sourceId: RECOMMENDATIONS_SOURCE.id,
      vaccineId: 'generic_ipv',
      minStartAge: fromAge,
      maxAge,
      isCatchUp: true,
      rules: rules.map((rule) => ({ ...rule, recommendedAge: fromAge, conditionalSkips })),
    },
  ];
}

/** Oral and injected vaccine are one sequence, unless the country gives both at one visit. */
export function buildPolioSeries(
  course: Course,
  allDoses: PlannedDose[],
  programme: Programme,
): Series[] {
  const oralDoses = allDoses.filter((dose) => dose.vaccine.id === ORAL_VACCINE_ID);
  const injectedDoses = allDoses.filter((dose) => !oralDoses.includes(dose));
  if (!oralDoses.some((oral) => injectedDoses.some((injected) => isSameVisit(oral, injected)))) {
    return buildSequentialSeries(course, programme);
  }
  const limits = {
    ...course.limits,
    maxAge: PARALLEL_SERIES_MAX_AGE,
    schoolAgeVaccineId: undefined,
  };
  const injectedCourse = { ...course, limits, doses: mergeDoses(injectedDoses) };
  const oralSeries = buildTrack({ ...course, limits, doses: oralDoses });
  const allSeries = [
    ...buildInjectedSeries(injectedCourse, programme),
    { ...oralSeries, track: 'oral', excludedValences: ['ipv', 'ipv_fractional'] },
  ];
  const hasFullSeries = countFullInjections(injectedCourse) >= FULL_INJECTION_COUNT;
  const parallelSeries = hasFullSeries ? allSeries : allSeries.map(addFullSeriesSkip);
  // Cohorts older than the injections had a longer oral course than the table lists today.
  const hasShortOralCourse = oralDoses.length < FULL_INJECTION_COUNT;
  const firstYear = findIntroductionYear(programme.introductions, INJECTED_POLIO_KEY);
  const bornFrom = hasShortOralCourse && firstYear ? `${firstYear}-01-01` : undefined;
  const lateSeries = buildLateTrack(course, parallelSeries).map((series) => ({
    ...series,
    bornFrom,
  }));
  return [...parallelSeries, ...lateSeries];
}
