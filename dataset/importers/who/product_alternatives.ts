import type { Series } from '@/domain/schedule/rule_model';

import type { SeriesBuilder } from './audiences';
import type { ProgrammeEntry } from './programme';

/** The products that have courses of different lengths, each with the valence that it ignores. */
const EXCLUDED_VALENCES: Record<string, string> = {
  generic_japanese_encephalitis_live: 'japanese_encephalitis_inactivated',
  generic_japanese_encephalitis_inactivated: 'japanese_encephalitis_live',
};

/**
 * Builds one alternative for each product where a country lists live and inactivated Japanese
 * encephalitis vaccine. The shorter course comes first, so it is planned before the first dose.
 */
export function buildProductAlternatives(
  entries: ProgrammeEntry[],
  buildSeries: SeriesBuilder,
): Series[] {
  const products = entries.flatMap((entry) => {
    const excludedValence = EXCLUDED_VALENCES[entry.vaccine.id];
    return excludedValence ? [{ entry, excludedValences: [excludedValence] }] : [];
  });
  if (products.length < 2) return buildSeries(entries);
  return products
    .sort((first, second) => first.entry.timings.length - second.entry.timings.length)
    .flatMap(({ entry, excludedValences }) =>
      buildSeries([entry]).map((series) => ({ ...series, excludedValences })),
    );
}
