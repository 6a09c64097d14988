import { addDays } from '@/domain/dates/calendar_date';
import type { Series } from '@/domain/schedule/rule_model';

import type { Cohort, ProgrammeEntry } from './programme';

export type SeriesBuilder = (entries: ProgrammeEntry[]) => Series[];

/** Consecutive cohorts, divided wherever an entry starts or stops to apply. */
function listCohorts(entries: readonly ProgrammeEntry[]): Cohort[] {
  const boundaries = entries.flatMap(({ bornFrom, bornUntil }) => [
    ...(bornFrom ? [bornFrom] : []),
    ...(bornUntil ? [addDays(bornUntil, 1)] : []),
  ]);
  const startDates = [...new Set(boundaries)].sort();
  return [undefined, ...startDates].map((bornFrom, index) => {
    const nextStartDate = startDates[index];
    return { bornFrom, bornUntil: nextStartDate && addDays(nextStartDate, -1) };
  });
}

function includesCohort(entry: Cohort, { bornFrom, bornUntil }: Cohort): boolean {
  const startsInTime = !entry.bornFrom || (bornFrom !== undefined && entry.bornFrom <= bornFrom);
  const lastsLongEnough =
    !entry.bornUntil || (bornUntil !== undefined && bornUntil <= entry.bornUntil);
  return startsInTime && lastsLongEnough;
}

function getEarliestDate(...dates: (string | undefined)[]): string | undefined {
  return dates.flatMap((date) => date ?? []).sort()[0];
}

function buildForCohorts(entries: ProgrammeEntry[], buildSeries: SeriesBuilder): Series[] {
  return listCohorts(entries).flatMap((cohort) => {
    const cohortEntries = entries.filter((entry) => includesCohort(entry, cohort));
    if (cohortEntries.length === 0) return [];
    return buildSeries(cohortEntries).map((series) => ({
      ...series,
      bornFrom: cohort.bornFrom ?? series.bornFrom,
      bornUntil: getEarliestDate(cohort.bornUntil, series.bornUntil),
    }));
  });
}

/** Calls `buildSeries` once for each sex and birth cohort that `entries` tell apart. */
export function buildForAudiences(entries: ProgrammeEntry[], buildSeries: SeriesBuilder): Series[] {
  if (entries.every((entry) => !entry.sex)) return buildForCohorts(entries, buildSeries);
  const hasEntryForMen = entries.some((entry) => entry.sex !== 'f');
  const audiences: NonNullable<Series['sexes']>[] = hasEntryForMen
    ? [['f'], ['m', 'unknown']]
    : [['f']];
  return audiences.flatMap((sexes) => {
    const sexEntries = entries.filter((entry) => !entry.sex || sexes.includes(entry.sex));
    return buildForCohorts(sexEntries, buildSeries).map((series) => ({ ...series, sexes }));
  });
}
