import type { CountrySchedule } from '@/domain/schedule/rule_model';
import { groupBy } from '@/domain/utils/group_by';

import type { CdsiLiveConflict } from './supporting_data';

/** Reduces CDSi's table of vaccine pairs to groups within which the grace period applies. */
export function buildLiveVaccineGroups(
  conflicts: readonly CdsiLiveConflict[],
): CountrySchedule['liveVaccineGroups'] {
  const groups = [...groupBy(conflicts, ({ previous }) => previous.cvx)].map(([cvx, pairs]) => {
    const graceCodes = pairs
      .filter((pair) => pair.minConflictEndInterval !== pair.conflictEndInterval)
      .map(({ current }) => current.cvx)
      .sort();
    const hasGrace = graceCodes.length > 0;
    return { cvxCodes: hasGrace ? graceCodes : [cvx], hasGrace };
  });
  return [...groupBy(groups, ({ cvxCodes }) => cvxCodes.join()).values()].map(([group]) => group);
}
