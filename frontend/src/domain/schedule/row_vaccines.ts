import { findGenericVaccine, findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue, Vaccine } from '@/domain/catalogue/catalogue_model';

import { isOpenStatus } from './item_status';
import type { CountrySchedule } from './rule_model';
import { getVisitKey, mergeItems } from './schedule_rows';
import type { ScheduleItem, ScheduleRow } from './schedule_types';

/** Available on their own even where the schedule uses only combinations. */
const STANDALONE_VACCINE_IDS = [
  'generic_hepb',
  'generic_hib',
  'generic_ipv',
  'generic_menc',
  'generic_mmr',
  'generic_td',
  'generic_varicella',
];

/** Finds the row's vaccine if that covers more diseases than the row does. */
function findWiderVaccine(catalogue: Catalogue, row: ScheduleRow): Vaccine | undefined {
  const vaccine = findVaccine(catalogue, row.vaccineId);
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

/** The wider combination of the same visit that makes the row's own injection unnecessary. */
function getSharedVaccineId(
  row: ScheduleRow,
  partialRows: readonly ScheduleRow[],
  catalogue: Catalogue,
): string | null {
  const visitRows = partialRows.filter(
    (other) => other !== row && getVisitKey(other) === getVisitKey(row),
  );
  const ownVaccine = visitRows.length > 0 ? findVaccine(catalogue, row.vaccineId) : undefined;
  if (!ownVaccine || ownVaccine.route === 'oral') return row.vaccineId;
  const sharedRow = visitRows.find((other) => {
    const coveredIds = findWiderVaccine(catalogue, other)?.diseaseIds ?? [];
    return (
      coveredIds.length > ownVaccine.diseaseIds.length &&
      row.diseaseIds.every((id) => coveredIds.includes(id) && !other.diseaseIds.includes(id))
    );
  });
  return (sharedRow ?? row).vaccineId;
}

/** Gives the items of each row without a dose the vaccine that `getVaccineId` names. True if any changed. */
function replaceVaccines(
  rows: readonly ScheduleRow[],
  getVaccineId: (row: ScheduleRow) => string | null,
): boolean {
  let hasNewVaccine = false;
  for (const row of rows) {
    const vaccineId = row.doseId === null ? getVaccineId(row) : row.vaccineId;
    if (vaccineId === row.vaccineId) continue;
    for (const item of row.items) item.vaccineId = vaccineId;
    hasNewVaccine = true;
  }
  return hasNewVaccine;
}

/**
 * Merges `items` into rows. A row that holds only part of a combination gets the vaccine that fits.
 * If none does, the combination also takes the other doses of that visit that it covers.
 */
export function createRows(
  items: readonly ScheduleItem[],
  rules: CountrySchedule,
  catalogue: Catalogue,
): ScheduleRow[] {
  const scheduledRows = mergeItems(items);
  const isNarrowed = replaceVaccines(scheduledRows, (row) =>
    row.isReported ? getPastVaccineId(catalogue, row) : getNarrowVaccineId(row, rules, catalogue),
  );
  const rows = isNarrowed ? mergeItems(items) : scheduledRows;
  const partialRows = rows.filter(
    (row) => isOpenStatus(row.status) && findWiderVaccine(catalogue, row),
  );
  const isShared =
    partialRows.length > 0 &&
    replaceVaccines(rows, (row) => getSharedVaccineId(row, partialRows, catalogue));
  return isShared ? mergeItems(items) : rows;
}
