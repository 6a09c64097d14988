import * as v from 'valibot';

import { SPECIES } from '@/domain/records/record_schemas';
import type { Source } from '@/domain/schedule/rule_model';
import {
  PET_DURATION_PARAMETERS,
  PET_FLAG_PARAMETERS,
  type PetRule,
  type PetRuleSet,
  type TravelRules,
} from '@/domain/travel/travel_model';

import type { SourceAccount } from '../../lib/import_result';
import { buildAccount, INFORMATIONAL, USED } from '../../lib/source_account';
import { isModelLabelled } from '../../lib/source_cells';
import { expandIsoCode } from '../../lib/user_assigned_codes';
import {
  AUSTRALIA_ADDITIONAL_RULES,
  AUSTRALIA_ORIGIN_GROUPS,
  AUSTRALIA_RABIES_ORIGIN,
} from './australia_rules';
import { COMPILATION_DATE, readTable } from './source_table';

type RuleRow = Record<
  'destination' | 'origin_group' | 'species' | 'parameter' | 'value' | 'source',
  string
>;
type GroupRow = Record<'origin_group' | 'country_code', string>;
type Origin = Pick<PetRule, 'originGroup' | 'isOriginExcluded' | 'isConditional'>;

const EU_PAGE = {
  name: 'EUR-Lex',
  url: 'https://eur-lex.europa.eu/eli/reg_del/2020/688/oj',
};

/** The authority of each destination and its page. */
const OFFICIAL_PAGES: Record<string, Pick<Source, 'name' | 'url'>> = {
  EU: EU_PAGE,
  'FI;IE;MT;NO': EU_PAGE,
  GB: { name: 'GOV.UK', url: 'https://www.gov.uk/bring-pet-to-great-britain' },
  US: { name: 'CDC', url: 'https://www.cdc.gov/importation/' },
  JP: { name: 'MAFF', url: 'https://www.maff.go.jp/aqs/english/' },
  AU: { name: 'DAFF', url: 'https://agriculture.gov.au/biosecurity-trade/cats-dogs' },
  NZ: { name: 'MPI', url: 'https://www.mpi.govt.nz/' },
};

const ORIGINS: Record<string, Origin> = {
  any: {},
  not_eu_listed: { originGroup: 'eu_listed', isOriginExcluded: true },
  us_high_risk: { originGroup: 'us_high_risk' },
  not_us_high_risk: { originGroup: 'us_high_risk', isOriginExcluded: true },
  us_high_risk_foreign_vaccinated: { originGroup: 'us_high_risk', isConditional: true },
  not_jp_designated: { originGroup: 'jp_designated', isOriginExcluded: true },
  not_australia: { originGroup: 'australia', isOriginExcluded: true },
  au_group_3: AUSTRALIA_RABIES_ORIGIN,
  // The source lacks Great Britain's list. No origin waits less than a listed one.
  gb_listed: {},
  not_gb_listed: { isConditional: true },
};

/** Source parameters that differ from the model's only in name. */
const PARAMETER_ALIASES: Record<string, PetRule['parameter']> = {
  min_dose_interval: 'second_dose_interval',
  titre_sample_after_second_dose: 'titre_sample_after_vaccination',
  titre_sample_to_certificate_issue: 'wait_after_titre_sample',
  wait_after_sample_reaches_laboratory: 'wait_after_titre_sample',
};

/** Parameters that change no date and no step, or that another row or the assessment implies. */
const INFORMATIONAL_PARAMETERS = [
  'certificate_valid_for_entry',
  'certificate_valid_for_onward_travel',
  'late_booster_counts_as_primary',
  'min_dose_count',
  'origin_lookback',
  'quarantine_with_identity_check',
  'tapeworm_exempt_origins',
  'titre_min_iu_per_ml',
  'titre_valid_for',
  'titre_wait_waived_if_tested_before_leaving',
];

function isUsed(row: RuleRow): boolean {
  return !INFORMATIONAL_PARAMETERS.includes(row.parameter);
}

function toParameter(row: RuleRow): Pick<PetRule, 'parameter' | 'duration'> {
  if (row.parameter === 'rabies_vaccination_required' && row.value === 'false') {
    return { parameter: 'rabies_vaccination_not_required' };
  }
  const name = PARAMETER_ALIASES[row.parameter] ?? row.parameter;
  return v.is(v.picklist(PET_DURATION_PARAMETERS), name)
    ? { parameter: name, duration: row.value }
    : { parameter: v.parse(v.picklist(PET_FLAG_PARAMETERS), name) };
}

function toPetRule(row: RuleRow): PetRule {
  const isTapewormRule = row.parameter === 'tapeworm_treatment_before_arrival';
  const origin = isTapewormRule
    ? { originGroup: 'tapeworm_free', isOriginExcluded: true }
    : ORIGINS[row.origin_group];
  if (!origin) throw new Error(`unknown origin_group "${row.origin_group}"`);
  return {
    ...toParameter(row),
    ...origin,
    species: v.parse(v.array(v.picklist(SPECIES)), row.species.split(';')),
    isModelLabelled: isModelLabelled(row) || undefined,
  };
}

export function importPetRules(
  sourceDirectory: string,
): Pick<TravelRules, 'petRuleSets' | 'petOriginGroups'> & { accounts: SourceAccount[] } {
  const rules = readTable<RuleRow>(sourceDirectory, 'pets/travel_rules.csv');
  const groups = readTable<GroupRow>(sourceDirectory, 'pets/origin_groups.csv');

  function listCountries(...groupPrefixes: string[]): string[] {
    return groups.rows
      .filter((row) => groupPrefixes.some((prefix) => row.origin_group.startsWith(prefix)))
      .flatMap((row) => expandIsoCode(row.country_code));
  }

  function buildRuleSet(destination: string): PetRuleSet {
    const page = OFFICIAL_PAGES[destination];
    if (!page) throw new Error(`OFFICIAL_PAGES lacks the destination "${destination}"`);
    return {
      countries:
        destination === 'EU' ? listCountries('eu_member', 'eu_equivalent') : destination.split(';'),
      source: { id: 'travel', ...page, date: COMPILATION_DATE },
      rules: rules.rows
        .filter((row) => row.destination === destination && isUsed(row))
        .map(toPetRule)
        .concat(destination === 'AU' ? AUSTRALIA_ADDITIONAL_RULES : []),
    };
  }

  const tapewormRow = rules.rows.find((row) => row.parameter === 'tapeworm_exempt_origins');
  return {
    petRuleSets: [...new Set(rules.rows.map((row) => row.destination))].map(buildRuleSet),
    petOriginGroups: {
      eu_listed: listCountries('eu_'),
      us_high_risk: listCountries('us_high_risk'),
      jp_designated: listCountries('jp_designated'),
      australia: ['AU'],
      ...AUSTRALIA_ORIGIN_GROUPS,
      tapeworm_free: tapewormRow?.value.split(';') ?? [],
    },
    accounts: [
      buildAccount(rules.sourceFile, rules.rows, (row) =>
        isUsed(row) || row === tapewormRow ? USED : INFORMATIONAL,
      ),
      buildAccount(groups.sourceFile, groups.rows),
    ],
  };
}
