import { DAY_MS } from '@/domain/dates/time_units';
import { LIMITS } from '@/domain/records/limits';

import type { FamilyRow, RecordRow } from './database';

const RETENTION_MS = LIMITS.deletedProfileRetentionDays * DAY_MS;

/** Erases the records that were deleted longer ago than the retention period, with their children. */
export function eraseExpiredRows(family: FamilyRow, now: number): void {
  const rows = [...family.rows.values()].filter((row) => !row.isErased);
  const isExpired = ({ deletedAt }: RecordRow) =>
    deletedAt !== null && deletedAt + RETENTION_MS <= now;
  const expiredIds = new Set<unknown>(rows.filter(isExpired).map(({ record }) => record.id));
  for (const row of rows) {
    const { id, updatedAt, profileId, doseId } = row.record;
    if ([id, profileId, doseId].some((candidate) => expiredIds.has(candidate))) {
      Object.assign(row, { record: { id, updatedAt }, isErased: true, deletedAt: null });
      row.revision = ++family.revision;
    }
  }
}
