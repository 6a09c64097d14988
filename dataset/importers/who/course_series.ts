import type { Duration } from '@/domain/dates/duration';
import type { ScheduleRule, Series } from '@/domain/schedule/rule_model';

import { type DiseaseLimits, type LateStart, SCHOOL_AGE } from './disease_limits';
import { buildRules } from './dose_rules';
import { ADULT_AGE, getLongest, getShortest, isShorter, sumDurations } from './durations';
import type { PlannedDose } from './planned_doses';
import type { NationalLimits } from './programme';
import { addLateSource, RECOMMENDATIONS_SOURCE, selectSourceId } from './sources';

const MAX_BIRTH_DOSE_AGE = 'P14D';

/** The doses that a country gives in sequence against one disease. */
export interface Course {
  diseaseId: string;
  doses: PlannedDose[];
  limits: DiseaseLimits;
  nationalLimits: NationalLimits;
}

export function getFirstDose({ diseaseId, doses }: Course): PlannedDose {
  if (!doses[0]) throw new Error(`the course against "${diseaseId}" has no dose`);
  return doses[0];
}

/** Separates a dose in the first two weeks of life from the rest of `course`. */
export function splitBirthDose(course: Course): [PlannedDose | undefined, Course] {
  const firstDose = getFirstDose(course);
  if (!isShorter(firstDose.age, MAX_BIRTH_DOSE_AGE)) return [undefined, course];
  return [firstDose, { ...course, doses: course.doses.slice(1) }];
}

/** `limit`, extended so that each dose from 2 years on can be given a year after its window. */
function extendLimit(limit: Duration, doses: readonly PlannedDose[]): Duration {
  const windowEnds = doses
    .filter((dose) => !isShorter(dose.age, 'P2Y'))
    .map(({ age, timing }) => (timing.kind === 'age' && timing.until) || sumDurations(age, 'P1Y'));
  return getLongest(limit, ...windowEnds.map((windowEnd) => sumDurations(windowEnd, 'P1Y')));
}

function getAgeLimits(course: Course): Pick<Series, 'maxStartAge' | 'maxAge'> {
  const { doses, limits, nationalLimits } = course;
  const { maxStartAge, maxAge } = limits;
  return {
    maxStartAge:
      nationalLimits.maxStartAge ?? (maxStartAge && extendLimit(maxStartAge, doses.slice(0, 1))),
    maxAge: nationalLimits.maxAge ?? (maxAge && extendLimit(maxAge, doses)),
  };
}

/** The adult doses, and a national catch-up that runs beyond WHO's age limit. */
function listLateFacts(course: Course): NonNullable<Series['lateSource']>[] {
  const facts = course.doses
    .filter(({ age }) => !isShorter(age, ADULT_AGE))
    .map(({ age, sourceId }) => ({ fromAge: age, sourceId }));
  const { maxStartAge, maxAge, ageSourceId } = course.nationalLimits;
  const defaults = getAgeLimits({ ...course, nationalLimits: {} });
  const [fromAge, nationalLimit] = [defaults.maxStartAge ?? defaults.maxAge, maxStartAge ?? maxAge];
  const isExtended = ageSourceId && fromAge && nationalLimit && isShorter(fromAge, nationalLimit);
  return isExtended ? [...facts, { fromAge, sourceId: ageSourceId }] : facts;
}

export function buildRoutineSeries(course: Course): Series {
  const { diseaseId, doses, limits, nationalLimits } = course;
  const { vaccine } = getFirstDose(course);
  const ageLimits = getAgeLimits(course);
  const reachesSchoolAge = !ageLimits.maxAge || isShorter(SCHOOL_AGE, ageLimits.maxAge);
  const vaccineId = reachesSchoolAge ? limits.schoolAgeVaccineId : undefined;
  const hasOtherVaccine = doses.some((dose) => dose.vaccine.id !== vaccineId);
  const series = {
    diseaseIds: [diseaseId],
    sourceId: selectSourceId(doses.filter(({ age }) => isShorter(age, ADULT_AGE))),
    vaccineId: vaccine.id,
    lateVaccine: vaccineId && hasOtherVaccine ? { fromAge: SCHOOL_AGE, vaccineId } : undefined,
    ...ageLimits,
    rules: buildRules(doses, {
      ...limits,
      minAge: nationalLimits.minAge ?? limits.minAge,
      minInterval: nationalLimits.minInterval ?? limits.minInterval,
    }),
  };
  return addLateSource(series, listLateFacts(course));
}

/** The doses after the first of a late course. A longer interval is advice, not a minimum. */
export function buildIntervalRules(intervals: readonly Duration[]): ScheduleRule[] {
  return intervals.map((interval) =>
    interval === 'P4W'
      ? { minInterval: 'P4W' }
      : { minInterval: 'P4W', recommendedInterval: interval },
  );
}

/** The late starts that begin within the series' ages and shorten it or change its vaccine. */
function listLateStarts(course: Course, routine: Series): LateStart[] {
  const nationalStart = course.nationalLimits.lateStart;
  const lastStartAge = routine.maxStartAge ?? routine.maxAge;
  const lateStarts = (course.limits.lateStarts ?? []).filter(
    ({ fromAge, intervals, vaccineId }) =>
      (!nationalStart || isShorter(fromAge, nationalStart.fromAge)) &&
      (vaccineId !== undefined || intervals.length + 1 < course.doses.length) &&
      isShorter(getFirstDose(course).age, fromAge),
  );
  if (nationalStart) lateStarts.push(nationalStart);
  return lateStarts.filter(({ fromAge }) => !lastStartAge || isShorter(fromAge, lastStartAge));
}

function buildLateSeries(course: Course, routine: Series, lateStart: LateStart): Series {
  const { fromAge, intervals, vaccineId, sourceId = RECOMMENDATIONS_SOURCE.id } = lateStart;
  // A dose of the routine vaccine keeps the routine age, so that a combination stays one row.
  const isSeparateShot = vaccineId !== undefined || !isShorter(fromAge, SCHOOL_AGE);
  const { recommendedAge, pastDueAge } = routine.rules[0] ?? {};
  const series = {
    diseaseIds: routine.diseaseIds,
    sourceId,
    vaccineId: vaccineId ?? routine.vaccineId,
    minStartAge: fromAge,
    maxAge: routine.maxAge,
    isCatchUp: true,
    rules: [
      isSeparateShot ? { recommendedAge: fromAge } : { recommendedAge, pastDueAge },
      ...buildIntervalRules(intervals),
    ],
  };
  return addLateSource(series, listLateFacts(course));
}

/** `routine` and its late-start alternatives, which divide the start ages between them. */
export function addLateSeries(course: Course, routine: Series): Series[] {
  const lateSeries = listLateStarts(course, routine).map((lateStart) =>
    buildLateSeries(course, routine, lateStart),
  );
  return [routine, ...lateSeries].map((series, index) => {
    const limits = [lateSeries[index]?.minStartAge, routine.maxStartAge].flatMap(
      (age) => age ?? [],
    );
    return { ...series, maxStartAge: limits.length > 0 ? getShortest(...limits) : undefined };
  });
}

export function buildCourseSeries(course: Course): Series[] {
  return addLateSeries(course, buildRoutineSeries(course));
}
