import type { RowOutcome, SourceAccount } from '../../lib/import_result';
import { readCsv } from '../../lib/read_csv';
import { INFORMATIONAL, USED } from '../../lib/source_account';
import type { CountryOverride } from './country_overrides';
import { LIMIT_ANTIGENS } from './disease_limits';

const RECOMMENDATION_FILE = 'schedules/who_recommendations_2025.csv';
const CHANGE_FILE = 'schedules/national_schedule_changes.csv';

const SEASONAL_ANTIGENS = ['RSV', 'Seasonal influenza'];
const INFORMATION_ANTIGENS = ['Cholera', 'Rabies', 'Dengue'];

function getRecommendationOutcome(antigen: string): RowOutcome {
  if (LIMIT_ANTIGENS.has(antigen) || SEASONAL_ANTIGENS.includes(antigen)) return USED;
  if (INFORMATION_ANTIGENS.includes(antigen)) return INFORMATIONAL;
  throw new Error(`antigen "${antigen}" of ${RECOMMENDATION_FILE} has no disease limits`);
}

/** The recommendations are prose, which `disease_limits.ts` and the international override restate. */
export function accountForRecommendations(sourceDirectory: string): SourceAccount {
  const rows = readCsv<'antigen'>(sourceDirectory, RECOMMENDATION_FILE);
  const outcomes = rows.map((row) => getRecommendationOutcome(row.antigen));
  return { sourceFile: RECOMMENDATION_FILE, rowCount: rows.length, outcomes };
}

/** Fails unless each national change is named by a correction in its country's override. */
export function accountForChanges(
  sourceDirectory: string,
  findOverride: (alpha3Code: string) => CountryOverride | undefined,
): SourceAccount {
  const rows = readCsv<'alpha_3' | 'source_url'>(sourceDirectory, CHANGE_FILE);
  const outcomes = rows.map((row): RowOutcome => {
    if (!findOverride(row.alpha_3)?.sources.some(({ url }) => url === row.source_url)) {
      throw new Error(`the override of ${row.alpha_3} does not cite "${row.source_url}"`);
    }
    return USED;
  });
  return { sourceFile: CHANGE_FILE, rowCount: rows.length, outcomes };
}
