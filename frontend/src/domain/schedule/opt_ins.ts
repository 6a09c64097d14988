import type { Dataset } from '@/domain/dataset/dataset';
import { groupBy } from '@/domain/utils/group_by';

import { isForResidence, type Residence, selectRules } from './rule_selection';

interface OptIn {
  /** The value to store in the profile's `conditions`. */
  condition: string;
  diseaseIds: string[];
}

export function listOptIns(dataset: Dataset, residence: Residence): OptIn[] {
  const optionalSeries = selectRules(dataset, residence).rules.series.filter(
    (series) => series.condition && isForResidence(series, residence),
  );
  return [...groupBy(optionalSeries, ({ condition = '' }) => condition)].map(
    ([condition, group]) => ({
      condition,
      diseaseIds: [...new Set(group.flatMap(({ diseaseIds }) => diseaseIds))],
    }),
  );
}
