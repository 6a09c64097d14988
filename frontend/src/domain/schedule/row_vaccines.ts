import { findGenericVaccine, findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue, Vaccine } from '@/domain/catalogue/catalogue_model';

import type { CountrySchedule } from './rule_model';
import { mergeItems } from './schedule_rows';
import type { ScheduleItem, ScheduleRow } from './schedule_types';

/** Available on their own even where the schedule uses only combinations. */
const STANDALONE_VACCINE_IDS = [
  'generic_hepb',
  'generic_hib',
  'generic_ipv',
  'generic_td',
  'generic_varicella',
];

/** Finds the row's vaccine if that covers more diseases than the row does. */
function findWiderVaccine(catalogue: Catalogue, row: ScheduleRow): Vaccine | undefined {
  const vaccine = row.vaccineId === null ? undefined : findVaccine(catalogue, row.vaccineId);
  return vaccine && vaccine.diseaseIds.length > row.diseaseIds.length ? vaccine : undefined;
}

/** An undated dose is named for its own diseases, since today's combination may not have existed. */
export function getPastVaccineId(catalogue: Catalogue, row: ScheduleRow): string | null {
  const combination = findWiderVaccine(catalogue, row);
  const generic = combination && findGenericVaccine(catalogue, row.diseaseIds, combination.target);
  return generic?.id ?? row.vaccineId;
}

function listAvailableVaccineIds({ series }: CountrySchedule, diseaseId: string): string[] {
  const scheduledIds = series
    .filter(({ diseaseIds }) => diseaseIds.includes(diseaseId))
    .flatMap(({ vaccineId, lateVaccine, rules }) => [
      vaccineId,
      lateVaccine?.vaccineId ?? vaccineId,
      ...rules.flatMap((rule) => rule.vaccineId ?? []),
    ]);
  return [...new Set([...scheduledIds, ...STANDALONE_VACCINE_IDS])];
}

/** The valences must match too, so that a 6-in-1 never narrows to the weaker Tdap. */
function isPartOf(part: Vaccine, combination: Vaccine): boolean {
  return (
    part.diseaseIds.every((diseaseId) => combination.diseaseIds.includes(diseaseId)) &&
    part.valences.every((valence) => combination.valences.includes(valence))
  );
}

/** The smallest available part of the row's vaccine that covers its diseases: MMR instead of MMRV. */
function getNarrowVaccineId(
  row: ScheduleRow,
  rules: CountrySchedule,
  catalogue: Catalogue,
): string | null {
  const combination = findWiderVaccine(catalogue, row);
  if (!combination) return row.vaccineId;
  const [narrowest] = listAvailableVaccineIds(rules, row.diseaseIds[0] ?? '')
    .flatMap((vaccineId) => findVaccine(catalogue, vaccineId) ?? [])
    .filter(
      (candidate) =>
        candidate.diseaseIds.length < combination.diseaseIds.length &&
        isPartOf(candidate, combination) &&
        row.diseaseIds.every((diseaseId) => candidate.diseaseIds.includes(diseaseId)),
    )
    .sort((first, second) => first.diseaseIds.length - second.diseaseIds.length);
  return narrowest?.id ?? row.vaccineId;
}

/**
 * Merges `items` into rows. Where a row holds only part of a combination, its items get the vaccine
 * that fits, which can join them to another row.
 */
export function createRows(
  items: readonly ScheduleItem[],
  rules: CountrySchedule,
  catalogue: Catalogue,
): ScheduleRow[] {
  const rows = mergeItems(items);
  let hasNewVaccine = false;
  for (const row of rows.filter(({ doseId }) => doseId === null)) {
    const vaccineId = row.isReported
      ? getPastVaccineId(catalogue, row)
      : getNarrowVaccineId(row, rules, catalogue);
    if (vaccineId === row.vaccineId) continue;
    for (const item of row.items) item.vaccineId = vaccineId;
    hasNewVaccine = true;
  }
  return hasNewVaccine ? mergeItems(items) : rows;
}
