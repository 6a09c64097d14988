import { DAY_MS } from '@/domain/dates/time_units';
import { LIMITS } from '@/domain/records/limits';

import { getRowKey, type FamilyRow, type RecordRow } from './database';

const RETENTION_MS = LIMITS.deletedProfileRetentionDays * DAY_MS;

function hasStoredSurvivor(family: FamilyRow, { record }: RecordRow): boolean {
  const survivor = family.rows.get(getRowKey('dose', String(record.mergedIntoId)));
  return survivor !== undefined && !survivor.isErased && survivor.record.id < record.id;
}

/**
 * Erases the records that were deleted longer ago than the retention period, with their children.
 * A merged-away dose stays until its survivor is erased.
 */
export function eraseExpiredRows(family: FamilyRow, now: number): void {
  const rows = [...family.rows.values()].filter((row) => !row.isErased);
  const isExpired = (row: RecordRow) =>
    row.deletedAt !== null &&
    row.deletedAt + RETENTION_MS <= now &&
    !hasStoredSurvivor(family, row);
  const expiredIds = new Set<unknown>(rows.filter(isExpired).map(({ record }) => record.id));
  for (const row of rows) {
    const { id, updatedAt, profileId, doseId } = row.record;
    if ([id, profileId, doseId].some((candidate) => expiredIds.has(candidate))) {
      Object.assign(row, { record: { id, updatedAt }, isErased: true, deletedAt: null });
      row.revision = ++family.revision;
    }
  }
  if (expiredIds.size > 0) {
    eraseExpiredRows(family, now);
  }
}
