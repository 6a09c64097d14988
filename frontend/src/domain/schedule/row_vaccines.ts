import { findGenericVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';

import { findWiderVaccine, getNarrowVaccineId, type VaccineContext } from './engine/shots';
import { mergeItems } from './schedule_rows';
import type { ScheduleItem, ScheduleRow } from './schedule_types';

/** An undated dose is named for its own diseases, since today's combination may not have existed. */
export function getPastVaccineId(catalogue: Catalogue, row: ScheduleRow): string | null {
  const combination = findWiderVaccine(catalogue, row.vaccineId, row.diseaseIds.length);
  const generic = combination && findGenericVaccine(catalogue, row.diseaseIds, combination.target);
  return generic?.id ?? row.vaccineId;
}

function getRowVaccineId(context: VaccineContext, row: ScheduleRow): string | null {
  if (row.isReported) return getPastVaccineId(context.catalogue, row);
  return row.status === 'skipped'
    ? getNarrowVaccineId(context, row.vaccineId, row.diseaseIds)
    : row.vaccineId;
}

/** Merges `items` into rows. A reported or skipped part of a combination gets the vaccine that fits. */
export function createRows(context: VaccineContext, items: readonly ScheduleItem[]): ScheduleRow[] {
  const rows = mergeItems(items);
  let hasNewVaccine = false;
  for (const row of rows) {
    const vaccineId = getRowVaccineId(context, row);
    if (vaccineId === row.vaccineId) continue;
    for (const item of row.items) item.vaccineId = vaccineId;
    hasNewVaccine = true;
  }
  return hasNewVaccine ? mergeItems(items) : rows;
}
