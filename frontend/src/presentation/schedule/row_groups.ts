import { getRowDate } from '@/domain/schedule/schedule_rows';
import type { ItemStatus, Schedule, ScheduleRow } from '@/domain/schedule/schedule_types';

import type { Tone } from '../theme/palette';

export type RowGroupKey = ItemStatus | 'askDoctor' | 'noRecord';

export interface RowGroup {
  key: RowGroupKey;
  tone: Tone;
  rows: ScheduleRow[];
  /** The number of rows shown until the group is expanded. */
  previewCount: number;
}

/** In display order. */
const GROUPS: readonly { key: RowGroupKey; tone: Tone; minPreviewCount: number }[] = [
  { key: 'overdue', tone: 'overdue', minPreviewCount: Infinity },
  { key: 'due', tone: 'due', minPreviewCount: Infinity },
  { key: 'askDoctor', tone: 'catchUp', minPreviewCount: Infinity },
  { key: 'noRecord', tone: 'neutral', minPreviewCount: 3 },
  { key: 'upcoming', tone: 'upcoming', minPreviewCount: 2 },
  { key: 'completed', tone: 'completed', minPreviewCount: 2 },
  { key: 'skipped', tone: 'neutral', minPreviewCount: 2 },
];

/** Null for a dose that is listed only once the unrecorded dose before it is resolved. */
export function getGroupKey(row: ScheduleRow): RowGroupKey | null {
  const { status, askDoctorReason, isNoRecord } = row;
  if (isNoRecord && row.isProjected) return null;
  if (status !== 'due' && status !== 'overdue') return status;
  if (askDoctorReason) return 'askDoctor';
  return isNoRecord ? 'noRecord' : status;
}

/** A preview never ends among the doses of one day. */
function getPreviewCount(rows: readonly ScheduleRow[], minPreviewCount: number): number {
  const lastRow = rows[minPreviewCount - 1];
  if (!lastRow) return rows.length;
  return rows.findLastIndex((row) => getRowDate(row) === getRowDate(lastRow)) + 1;
}

/** Groups date-sorted `rows` by status. Completed rows are listed latest first. */
export function groupRows(rows: readonly ScheduleRow[]): RowGroup[] {
  return GROUPS.map(({ key, tone, minPreviewCount }) => {
    const matchingRows = rows.filter((row) => getGroupKey(row) === key);
    if (key === 'completed') matchingRows.reverse();
    const previewCount = getPreviewCount(matchingRows, minPreviewCount);
    return { key, tone, rows: matchingRows, previewCount };
  }).filter((group) => group.rows.length > 0);
}

/** Matches any item's key, because a row's own key changes when its first item leaves it. */
export function findRow({ rows }: Schedule, key: string | undefined): ScheduleRow | undefined {
  return rows.find((row) => row.items.some((item) => item.key === key));
}
