import type { CountrySchedule } from '@/domain/schedule/rule_model';
import { groupBy } from '@/domain/utils/group_by';

import type { ImportResult, RowOutcome } from '../../lib/import_result';
import { readCsv } from '../../lib/read_csv';
import { buildAccount } from '../../lib/source_account';
import { buildCatalogue } from '../catalogue/build_catalogue';
import { buildProgramme, type CountryInput } from './build_programme';
import { buildSchedule } from './build_schedule';
import { type CountryOverride, readOverrides, runForSchedule } from './country_overrides';
import { readIntroductions } from './introductions';
import { readMandates } from './mandates';
import { readCountryCodes, SCHEDULE_FILE, type TableRow } from './schedule_table';
import { getDefaultSeason } from './seasons';
import { accountForChanges, accountForRecommendations } from './supplement_accounts';

/** The alpha-3 codes whose table rows CDC's rules replace. */
const CDC_COUNTRY_CODES = ['USA', 'GUM', 'MNP'];
const REPLACED_BY_CDC: RowOutcome = {
  status: 'excluded',
  reason: "the schedule comes from CDC's rules",
};
const NO_OVERRIDE: CountryOverride = { sources: [], corrections: [] };

function getRowOutcome(row: TableRow, outcomes: Map<TableRow, RowOutcome>): RowOutcome {
  const outcome = CDC_COUNTRY_CODES.includes(row.ISO_3_CODE) ? REPLACED_BY_CDC : outcomes.get(row);
  if (!outcome) throw new Error(`ISO_3_CODE "${row.ISO_3_CODE}" has no alpha-2 code`);
  return outcome;
}

/** A territory has the other country's rows and corrections, followed by its own corrections. */
function resolveTerritory(input: CountryInput, inputs: Map<string, CountryInput>): CountryInput {
  const { follows, sources, corrections } = input.override;
  if (!follows) return input;
  const followed = inputs.get(follows);
  if (!followed) throw new Error(`follows "${follows}" names no schedule`);
  const override = {
    sources: [...followed.override.sources, ...sources],
    corrections: [...followed.override.corrections, ...corrections],
  };
  return { ...followed, override };
}

/** Builds `schedules/<alpha-2>` for every country but the US, and `schedules/international`. */
export function importWho(sourceDirectory: string): ImportResult {
  const { catalogue } = buildCatalogue(sourceDirectory);
  const countryCodes = readCountryCodes(sourceDirectory);
  const overrides = readOverrides();
  const introductions = readIntroductions(sourceDirectory, catalogue);
  const mandates = readMandates(sourceDirectory);
  const rows: TableRow[] = readCsv(sourceDirectory, SCHEDULE_FILE);
  const rowsByCountry = groupBy(rows, (row) => row.ISO_3_CODE);

  const inputs = new Map<string, CountryInput>();
  for (const [alpha3Code, code] of [...countryCodes, ['', 'international'] as const]) {
    const countryRows = CDC_COUNTRY_CODES.includes(alpha3Code)
      ? undefined
      : rowsByCountry.get(alpha3Code);
    if (!countryRows && !overrides.has(code)) continue;
    inputs.set(code, {
      rows: countryRows ?? [],
      override: overrides.get(code) ?? NO_OVERRIDE,
      introductions: introductions.introductionsByCountry.get(alpha3Code) ?? [],
      requirements: mandates.requirementsByCountry.get(alpha3Code) ?? [],
      season: getDefaultSeason(code),
    });
  }

  const parts: Record<string, CountrySchedule> = {};
  const outcomes = new Map<TableRow, RowOutcome>();
  for (const [code, input] of inputs) {
    const { follows, sources, corrections } = input.override;
    if (follows && corrections.length === 0) {
      parts[`schedules/${code}`] = { follows, sources, series: [] };
      continue;
    }
    runForSchedule(code, () => {
      const result = buildProgramme(catalogue, resolveTerritory(input, inputs));
      parts[`schedules/${code}`] = buildSchedule(result.programme);
      if (!follows) result.outcomes.forEach((value, row) => outcomes.set(row, value));
    });
  }

  return {
    parts,
    accounts: [
      buildAccount(SCHEDULE_FILE, rows, (row) => getRowOutcome(row, outcomes)),
      accountForChanges(sourceDirectory, (code) => overrides.get(countryCodes.get(code) ?? '')),
      accountForRecommendations(sourceDirectory),
      ...introductions.accounts,
      ...mandates.accounts,
    ],
  };
}
