import type { Duration } from '@/domain/dates/duration';
import type { Series } from '@/domain/schedule/rule_model';

import type { Course } from './course_series';
import { ADULT_AGE, BIRTH, countMonths, isShorter, sumDurations } from './durations';
import { countMonthsApart, mergeDoses, type PlannedDose } from './planned_doses';
import { type Programme, type ProgrammeEntry, selectEntries } from './programme';
import { addLateSource } from './sources';
import { compareVaccines } from './vaccine_codes';

interface Recurrence {
  interval: Duration;
  vaccineId: string;
  sourceId: string;
}

/** A course with the country's adult boosters. */
export interface LifetimeCourse extends Course {
  recurrence?: Recurrence;
}

const DECADE = 'P10Y';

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
  const booster = { vaccineId: entry.vaccine.id, sourceId: entry.sourceId };
  if (lastTiming?.kind === 'interval') return { ...booster, interval: lastTiming.from };
  const doses = listFixedAgeDoses(entry);
  const isDecennial = doses.length >= 3 && isIntervalApart(doses, doses.length - 1, DECADE);
  return isDecennial ? { ...booster, interval: DECADE } : undefined;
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

export function addRecurrence(series: Series, { recurrence, doses }: LifetimeCourse): Series {
  if (!recurrence) return series;
  const { interval, vaccineId, sourceId } = recurrence;
  const rule = { boosterInterval: interval, minInterval: 'P4W', vaccineId };
  const fromAge = sumDurations(doses.at(-1)?.age ?? BIRTH, interval);
  const lifetimeSeries = { ...series, maxAge: undefined, rules: [...series.rules, rule] };
  return addLateSource(lifetimeSeries, [{ fromAge, sourceId }]);
}
