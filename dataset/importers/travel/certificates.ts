import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import { estimateDayCount } from '@/domain/dates/duration';
import type { CertificateRule, Regimen, TripCondition } from '@/domain/travel/travel_model';

import type { SourceAccount } from '../../lib/import_result';
import { buildAccount } from '../../lib/source_account';
import { isModelLabelled } from '../../lib/source_cells';
import { buildRegimens, EMPTY_REGIMEN_ROW, subtractDays } from './regimen_builder';
import { isPolysaccharide, type RegimenOptions, type RegimenRow } from './regimen_options';
import { COMPILATION_DATE, readTable } from './source_table';

type CertificateRow = Record<
  'disease' | 'scope' | 'vaccine_type' | 'valid_after' | 'valid_for' | 'condition' | 'source',
  string
>;

type CertificateOptions = RegimenOptions & Pick<RegimenRow, 'authority' | 'min_age'>;

const PILGRIMAGE = { vaccineId: 'generic_menacwy', authority: 'Saudi Arabia', min_age: 'P2M' };

/** By `disease|vaccine_type`. */
const CERTIFICATE_OPTIONS: Record<string, CertificateOptions> = {
  'yellow_fever|any': {
    vaccineId: 'generic_yellow_fever',
    authority: 'WHO',
    min_age: 'P9M',
    note: 'precaution_from_age_60',
  },
  'meningococcal|ACWY conjugate': {
    ...PILGRIMAGE,
    counts: (vaccine) => vaccine.kind !== 'generic' && !isPolysaccharide(vaccine),
    isOffered: false,
  },
  'meningococcal|ACWY polysaccharide': {
    ...PILGRIMAGE,
    counts: isPolysaccharide,
    isOffered: false,
  },
  'meningococcal|ACWY type not stated': { ...PILGRIMAGE, excludes: isPolysaccharide },
  'polio|OPV or IPV': { vaccineId: 'generic_ipv', authority: 'WHO', min_age: 'P6W' },
};

const CONDITIONS: Record<string, TripCondition> = {
  hajj_umrah_only: 'hajj_umrah',
  exit_after_stay_over_4_weeks: 'stay_over_4_weeks',
};

const POLIO_MIN_STAY_DAYS = 28;

function toRegimenRow(row: CertificateRow, options: CertificateOptions): RegimenRow {
  // The polio certificate is checked on leaving, at least POLIO_MIN_STAY_DAYS after departure.
  const stayDayCount = row.disease === 'polio' ? POLIO_MIN_STAY_DAYS : 0;
  return {
    ...EMPTY_REGIMEN_ROW,
    disease: row.disease,
    authority: options.authority,
    min_age: options.min_age,
    lead_time: `P${estimateDayCount(row.valid_after) - stayDayCount}D`,
    booster_interval: row.valid_for === 'lifetime' ? '' : subtractDays(row.valid_for, stayDayCount),
    protection_duration: row.valid_for,
    source: row.source,
  };
}

function toRegimens(row: CertificateRow, catalogue: Catalogue): Regimen[] {
  const options = CERTIFICATE_OPTIONS[`${row.disease}|${row.vaccine_type}`];
  if (!options) throw new Error(`unknown vaccine_type "${row.vaccine_type}" for ${row.disease}`);
  return buildRegimens(
    toRegimenRow(row, options),
    { ...options, purpose: 'certificate', countedFromAge: 'P0D' },
    catalogue,
  );
}

function toCertificateRule(row: CertificateRow): CertificateRule {
  const condition = CONDITIONS[row.condition];
  if (!condition) throw new Error(`unknown certificate condition "${row.condition}"`);
  return {
    diseaseKey: row.disease,
    condition,
    date: COMPILATION_DATE,
    isModelLabelled: isModelLabelled(row) || undefined,
  };
}

export function importCertificates(
  sourceDirectory: string,
  catalogue: Catalogue,
): {
  regimens: Regimen[];
  rulesByCountry: Record<string, CertificateRule>;
  account: SourceAccount;
} {
  const table = readTable<CertificateRow>(sourceDirectory, 'travel/certificate_rules.csv');
  const distinctRows = table.rows.filter(
    (row) => row === table.rows.find((other) => other.vaccine_type === row.vaccine_type),
  );
  const countryRows = table.rows.filter((row) => /^[A-Z]{2}$/.test(row.scope));
  return {
    regimens: distinctRows.flatMap((row) => toRegimens(row, catalogue)),
    rulesByCountry: Object.fromEntries(
      countryRows.map((row) => [row.scope, toCertificateRule(row)]),
    ),
    account: buildAccount(table.sourceFile, table.rows),
  };
}
