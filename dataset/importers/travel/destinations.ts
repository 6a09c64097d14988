import * as v from 'valibot';

import {
  ADVICE_CONDITIONS,
  type AdviceCondition,
  type CertificateRule,
  type Destination,
  type Recommendation,
  TRAVEL_AUTHORITIES,
} from '@/domain/travel/travel_model';

import type { RowOutcome, SourceAccount } from '../../lib/import_result';
import { buildAccount, USED } from '../../lib/source_account';
import { isModelLabelled } from '../../lib/source_cells';
import { splitList } from '../../lib/split_list';
import { BONAIRE_CODE } from '../../lib/user_assigned_codes';
import { buildIslandDestinations } from './island_destinations';
import { COMPILATION_DATE, readTable } from './source_table';

type DestinationRow = Record<
  'country_code' | 'cdc_url' | 'nathnac_url' | 'fallback_country_code',
  string
>;
type RecommendationRow = Record<
  'country_code' | 'disease' | 'level' | 'condition' | 'authority' | 'source_date',
  string
>;
type EntryRuleRow = Record<
  | 'country_code'
  | 'recommendation'
  | 'certificate_rule'
  | 'min_age_months'
  | 'max_age_years'
  | 'origin_country_codes'
  | 'exempt_origin_country_codes'
  | 'condition'
  | 'source_date'
  | 'source',
  string
>;

/** The dates on which each authority's pages were copied. */
const RETRIEVAL_DATES = { CDC: '2027-01-01', NaTHNaC: '2025-09-02' };

/** The health advice that applies where a certificate is required, for those whom it exempts. */
const YELLOW_FEVER_ADVICE: Record<string, Pick<Recommendation, 'level' | 'condition'>> = {
  whole_country: { level: 'most_travellers' },
  except_listed_areas: { level: 'most_travellers', condition: 'except_listed_areas' },
  risk_areas_only: { level: 'some_travellers', condition: 'risk_areas_only' },
};

function parseCondition(text: string): AdviceCondition | undefined {
  return text === '' ? undefined : v.parse(v.picklist(ADVICE_CONDITIONS), text);
}

function getRecommendationOutcome(row: RecommendationRow): RowOutcome {
  return row.level === 'not_recommended'
    ? { status: 'excluded', reason: 'CDC advises against the vaccine' }
    : USED;
}

function toRecommendations(row: RecommendationRow, entryRule?: EntryRuleRow): Recommendation[] {
  // The pilgrimage requirement is imported with the certificates.
  if (row.level === 'not_recommended' || row.condition === 'hajj_umrah_only') return [];

  const authority = v.parse(v.picklist(TRAVEL_AUTHORITIES), row.authority);
  if (row.level === 'most_travellers' || row.level === 'some_travellers') {
    const condition = parseCondition(row.condition);
    return [{ diseaseKey: row.disease, level: row.level, condition, authority }];
  }
  const advice = YELLOW_FEVER_ADVICE[entryRule?.recommendation ?? ''];
  if (row.level !== 'required' || row.disease !== 'yellow_fever' || !advice) {
    throw new Error(`unknown level "${row.level}" for ${row.disease} in ${row.country_code}`);
  }
  return [{ diseaseKey: row.disease, ...advice, authority }];
}

function toOrigins(row: EntryRuleRow): CertificateRule['origins'] {
  if (row.certificate_rule === 'all_travellers') return undefined;
  const rule = v.parse(
    v.picklist(['from_risk_countries', 'from_listed_countries']),
    row.certificate_rule,
  );
  return {
    includesRiskCountries: rule === 'from_risk_countries',
    countries: splitList(row.origin_country_codes, ' '),
    exemptCountries: splitList(row.exempt_origin_country_codes, ' '),
  };
}

function toYellowFeverCertificates(row?: EntryRuleRow): CertificateRule[] {
  if (!row || row.certificate_rule === 'none' || row.certificate_rule === 'not_stated') return [];
  return [
    {
      diseaseKey: 'yellow_fever',
      origins: toOrigins(row),
      minAge: row.min_age_months ? `P${row.min_age_months}M` : undefined,
      ageLimit: row.max_age_years ? `P${Number(row.max_age_years) + 1}Y` : undefined,
      condition: parseCondition(row.condition),
      date: row.source_date || COMPILATION_DATE,
      isModelLabelled: isModelLabelled(row) || undefined,
    },
  ];
}

function toPages(row: DestinationRow, advice: RecommendationRow[]): Destination['pages'] {
  const urls = { CDC: row.cdc_url, NaTHNaC: row.nathnac_url };
  const pages: Destination['pages'] = {};
  for (const authority of TRAVEL_AUTHORITIES) {
    const adviceDate = advice.find((entry) => entry.authority === authority)?.source_date;
    if (urls[authority]) {
      pages[authority] = { url: urls[authority], date: adviceDate ?? RETRIEVAL_DATES[authority] };
    } else if (adviceDate) {
      throw new Error(`${row.country_code} has advice from ${authority} but no page address`);
    }
  }
  return pages;
}

/** `otherCertificates` holds the certificate rules, by country, for diseases other than yellow fever. */
export function importDestinations(
  sourceDirectory: string,
  otherCertificates: Record<string, CertificateRule>,
): { destinations: Record<string, Destination>; accounts: SourceAccount[] } {
  const countries = readTable<DestinationRow>(sourceDirectory, 'travel/destinations.csv');
  const advice = readTable<RecommendationRow>(
    sourceDirectory,
    'travel/destination_recommendations.csv',
  );
  const entryRules = readTable<EntryRuleRow>(
    sourceDirectory,
    'travel/yellow_fever_entry_rules.csv',
  );

  function buildDestination(countryCode: string): Destination {
    const country = countries.rows.find((row) => row.country_code === countryCode);
    if (!country) throw new Error(`destinations.csv has no row for ${countryCode}`);
    if (country.fallback_country_code) return buildDestination(country.fallback_country_code);

    const countryAdvice = advice.rows.filter((row) => row.country_code === countryCode);
    const entryRule = entryRules.rows.find((row) => row.country_code === countryCode);
    const otherCertificate = otherCertificates[countryCode];
    return {
      pages: toPages(country, countryAdvice),
      recommendations: countryAdvice.flatMap((row) => toRecommendations(row, entryRule)),
      certificates: toYellowFeverCertificates(entryRule).concat(otherCertificate ?? []),
    };
  }

  return {
    destinations: {
      ...Object.fromEntries(
        countries.rows.map((row) => [row.country_code, buildDestination(row.country_code)]),
      ),
      ...buildIslandDestinations(buildDestination(BONAIRE_CODE)),
    },
    accounts: [
      buildAccount(countries.sourceFile, countries.rows),
      buildAccount(advice.sourceFile, advice.rows, getRecommendationOutcome),
      buildAccount(entryRules.sourceFile, entryRules.rows),
    ],
  };
}
