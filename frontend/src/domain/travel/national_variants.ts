import { findSource, isInAudience, selectRules } from '@/domain/schedule/rule_selection';

import type { TravelContext } from './travel_context';
import type { Regimen } from './travel_model';

const VARIANT_AGE_LIMIT = 'P18Y';

/**
 * Copies `regimen` with the minimum ages and intervals of each national series of its vaccine, so that
 * the doses that count for that series count for a trip too. Empty without `acceptsNationalIntervals`.
 */
export function listNationalVariants(
  regimen: Regimen,
  { records: { profile }, dataset }: TravelContext,
): Regimen[] {
  if (!regimen.acceptsNationalIntervals) return [];
  const { series, sources } = selectRules(dataset, profile).rules;
  const diseaseSeries = series.filter(
    (each) => each.diseaseIds.includes(regimen.diseaseKey) && isInAudience(each, profile),
  );
  return diseaseSeries
    .filter(({ vaccineId }) => vaccineId === regimen.vaccineId)
    .map((nationalSeries) => {
      const primaryRules = nationalSeries.rules
        .slice(0, regimen.dosesBeforeTravel)
        .map(({ minAge, minInterval, recommendedInterval }) => ({
          minAge,
          minInterval,
          recommendedInterval,
        }));
      return {
        ...regimen,
        // Someone without a dose follows the first series, which can use another vaccine.
        isOffered: nationalSeries === diseaseSeries[0],
        minAge: primaryRules[0]?.minAge ?? regimen.minAge,
        ageLimit: VARIANT_AGE_LIMIT,
        rules: [...primaryRules, ...regimen.rules.slice(primaryRules.length)],
        source: findSource(sources, nationalSeries.sourceId) ?? regimen.source,
      };
    });
}
