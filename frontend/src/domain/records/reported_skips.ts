import type { SkipTarget } from '@/domain/schedule/schedule_types';
import { createSkipFields, type SkipFields } from '@/domain/schedule/skips';

import type { ProfileRecords, Skip } from './record_types';

export function findSkip({ skips }: ProfileRecords, target: SkipTarget): Skip | undefined {
  return skips.find(
    ({ diseaseId, doseNumber, occurrence }) =>
      diseaseId === target.diseaseId &&
      doseNumber === target.doseNumber &&
      occurrence === target.occurrence,
  );
}

/**
 * Returns the skips that report `targets` as given without a date. Each replaces the stored skip of
 * its target and keeps that skip's notes. A `had_disease` skip records immunity and is not replaced.
 */
export function createReportedSkips(
  records: ProfileRecords,
  targets: readonly SkipTarget[],
): SkipFields[] {
  return targets.flatMap((target) => {
    const storedSkip = findSkip(records, target);
    return storedSkip?.reason === 'had_disease'
      ? []
      : createSkipFields(records.profile.id, target, 'given_date_unknown', storedSkip?.notes);
  });
}
