import { isOutstanding } from '@/domain/schedule/item_status';
import type { Schedule } from '@/domain/schedule/schedule_types';

export interface ScheduleProgress {
  completedCount: number;
  /** The completed doses and those that are due by now. */
  expectedCount: number;
  /** From 0 to 1. */
  ratio: number;
}

export function getScheduleProgress({ rows, counts }: Schedule): ScheduleProgress {
  const outstandingCount = rows.filter(isOutstanding).length;
  const expectedCount = counts.completed + outstandingCount;
  return {
    completedCount: counts.completed,
    expectedCount,
    ratio: expectedCount === 0 ? 0 : counts.completed / expectedCount,
  };
}
