import { type Duration, estimateDayCount } from '@/domain/dates/duration';

import type { AgeTiming, IntervalTiming, Timing } from './age_notation';
import { BIRTH, DAYS_PER_MONTH, isShorter, sumDurations } from './durations';
import type { ProgrammeEntry } from './programme';
import { compareVaccines, type ProgrammeVaccine } from './vaccine_codes';

export interface PlannedDose {
  /** The age of someone vaccinated on time. */
  age: Duration;
  timing: AgeTiming | IntervalTiming;
  vaccine: ProgrammeVaccine;
  doseNumber?: number;
  sourceId: string;
}

/** Two products listed closer together than this are given at one visit. */
const MIN_VISIT_GAP_DAYS = 25;

function resolveTiming(
  timing: Timing,
  previous: PlannedDose | undefined,
  defaultInterval: Duration,
): AgeTiming | IntervalTiming {
  if (!previous) {
    if (timing.kind !== 'age') throw new Error(`a first dose has the timing "${timing.kind}"`);
    return timing;
  }
  if (timing.kind === 'first_contact') throw new Error('a later dose has no age or interval');
  const repeatsAge = timing.kind === 'age' && !isShorter(previous.age, timing.from);
  return repeatsAge ? { kind: 'interval', from: defaultInterval } : timing;
}

/** Gives each dose of `entry` an age. A dose that repeats an age follows by `defaultInterval`. */
export function planDoses(entry: ProgrammeEntry, defaultInterval: Duration): PlannedDose[] {
  const doses: PlannedDose[] = [];
  entry.timings.forEach((statedTiming, index) => {
    const previous = doses.at(-1);
    const timing = resolveTiming(statedTiming, previous, defaultInterval);
    doses.push({
      age: timing.kind === 'age' ? timing.from : sumDurations(previous?.age ?? BIRTH, timing.from),
      timing,
      vaccine: entry.vaccine,
      doseNumber: entry.doseNumbers?.[index],
      sourceId: entry.sourceId,
    });
  });
  return doses;
}

export function countDaysApart(earlier: PlannedDose, later: PlannedDose): number {
  return estimateDayCount(later.age) - estimateDayCount(earlier.age);
}

/** Whole months, allowing for the rounding of each age to days. */
export function countMonthsApart(earlier: PlannedDose, later: PlannedDose): number {
  return Math.floor((countDaysApart(earlier, later) + 1) / DAYS_PER_MONTH);
}

export function isSameVisit(first: PlannedDose, second: PlannedDose): boolean {
  return Math.abs(countDaysApart(first, second)) < MIN_VISIT_GAP_DAYS;
}

function isAlternative(earlier: PlannedDose, later: PlannedDose): boolean {
  if (earlier.vaccine.id === later.vaccine.id) return earlier.age === later.age;
  const { kind, until } = earlier.timing;
  const isInRange = kind === 'age' && until !== undefined && isShorter(later.age, until);
  const hasSameNumber = (earlier.doseNumber ?? 1) > 1 && earlier.doseNumber === later.doseNumber;
  const isAfterInfancy = !isShorter(earlier.age, 'P12M');
  return isSameVisit(earlier, later) || isInRange || (hasSameNumber && isAfterInfancy);
}

/** Sorts the doses of several products by age, and keeps one of each set of alternatives. */
export function mergeDoses(doses: readonly PlannedDose[]): PlannedDose[] {
  const visits: PlannedDose[][] = [];
  for (const dose of [...doses].sort((first, second) => countDaysApart(second, first))) {
    const visit = visits.at(-1);
    if (visit?.every((alternative) => isAlternative(alternative, dose))) visit.push(dose);
    else visits.push([dose]);
  }
  return visits.flatMap((visit) =>
    visit.sort((first, second) => compareVaccines(first.vaccine, second.vaccine)).slice(0, 1),
  );
}
