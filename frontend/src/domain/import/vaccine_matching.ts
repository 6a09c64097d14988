import {
  findDisease,
  findVaccine,
  findVaccineByCode,
  hasSameDiseases,
} from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue, Vaccine } from '@/domain/catalogue/catalogue_model';
import type { CatalogueTerms } from '@/domain/catalogue/catalogue_terms';
import { isVaccineFor, type Recipient } from '@/domain/catalogue/vaccine_filter';
import { findVaccinesByName } from '@/domain/catalogue/vaccine_name_match';
import { LIMITS } from '@/domain/records/limits';
import { compactText } from '@/domain/utils/normalize_text';

import type { RowVaccine } from './import_draft';
import type { SourceRecord } from './source_record';
import { filterByStrength } from './vaccine_strength';

export interface MatchContext {
  catalogue: Catalogue;
  /** `country` decides what "DTP" can mean. */
  recipient: Recipient & { country?: string };
  /** The names in the app's language; English names always match. */
  terms?: CatalogueTerms;
}

/** A name with a second one in parentheses: "MMR (Priorix)". */
const PARENTHESIZED_NAME_PATTERN = /^([^()]+)\(([^()]+)\)$/;
/** A dose number after a name: "MMR #2", "Hep B dose 1", "DTaP (3rd dose)", "OPV-0". */
const DOSE_SUFFIX_PATTERN = /[ ,(-]+(?:(?:#|dose) ?\d|\d(?:st|nd|rd|th)(?: dose)?|[0-4])\)?$/i;

/** On cards from France, its territories, Monaco and the Benelux, the P of "DTP" can mean polio. */
const POLIO_DTP_COUNTRIES = new Set('FR BL GF GP MF MQ NC PF PM RE WF YT MC BE LU NL'.split(' '));
const PERTUSSIS_DTP_ID = 'generic_dtp';
const DTP_MEANING_IDS = ['generic_dt_ipv', 'generic_td_ipv', PERTUSSIS_DTP_ID];

/** Returns the vaccines to choose from if `name` is "DTP" and is ambiguous in `context`, else none. */
export function listDtpMeanings(name: string, context: MatchContext): Vaccine[] {
  if (!compactText(name).includes('dtp')) return [];
  const { catalogue, recipient } = context;
  const matches = findVaccinesByName(catalogue, name.replace(DOSE_SUFFIX_PATTERN, ''), context);
  const isAmbiguous =
    matches.some(({ id }) => id === PERTUSSIS_DTP_ID) &&
    (POLIO_DTP_COUNTRIES.has(recipient.country ?? '') || !haveSameDiseases(matches));
  return isAmbiguous ? DTP_MEANING_IDS.flatMap((id) => findVaccine(catalogue, id) ?? []) : [];
}

/** Returns the vaccine that `name` identifies beyond doubt. A name with a typo identifies none. */
export function matchVaccineName(name: string, context: MatchContext): Vaccine | undefined {
  if (name.length > LIMITS.shortTextLength) return undefined;
  if (listDtpMeanings(name, context).length > 0) return undefined;
  const matches = findVaccinesByName(context.catalogue, name, context);
  if (matches.length > 0) {
    return haveSameDiseases(matches)
      ? filterByStrength(name, matches, context.terms)[0]
      : undefined;
  }
  if (DOSE_SUFFIX_PATTERN.test(name)) {
    return matchVaccineName(name.replace(DOSE_SUFFIX_PATTERN, ''), context);
  }
  const parts = PARENTHESIZED_NAME_PATTERN.exec(name)?.slice(1) ?? [];
  const partMatches = parts.flatMap((part) => matchVaccineName(part, context) ?? []);
  return partMatches.length === parts.length && haveSameDiseases(partMatches)
    ? selectMostSpecific(partMatches)
    : undefined;
}

/** Identifies the vaccine of `record` by its codes, then by its names. */
export function identifyVaccine(record: SourceRecord, context: MatchContext): RowVaccine {
  const vaccineText = record.vaccineTexts[0] ?? record.codes[0]?.code ?? '';
  if (isCustomVaccine(record, context.catalogue)) {
    return { vaccineText, vaccineId: null, diseaseIds: record.diseaseIds };
  }
  const vaccine =
    matchVaccineCodes(record, context) ??
    selectMostSpecific(
      record.vaccineTexts.flatMap((name) => matchVaccineName(name, context) ?? []),
    );
  return { vaccineText, vaccineId: vaccine?.id ?? null, diseaseIds: vaccine?.diseaseIds ?? [] };
}

function isCustomVaccine(record: SourceRecord, catalogue: Catalogue): boolean {
  const { vaccineId, vaccineTexts, diseaseIds } = record;
  const hasKnownDiseases =
    diseaseIds.length > 0 && diseaseIds.every((id) => findDisease(catalogue, id));
  return vaccineId === null && vaccineTexts.length > 0 && hasKnownDiseases;
}

function matchVaccineCodes(
  { vaccineId, codes }: SourceRecord,
  { catalogue, recipient }: MatchContext,
): Vaccine | undefined {
  return [
    findVaccine(catalogue, vaccineId),
    ...codes.map(({ system, code }) => findVaccineByCode(catalogue, system, code)),
  ].find((vaccine) => vaccine && isVaccineFor(vaccine, recipient));
}

function haveSameDiseases([first, ...others]: readonly Vaccine[]): boolean {
  return others.every((other) => first && hasSameDiseases(first.diseaseIds, other.diseaseIds));
}

function selectMostSpecific(vaccines: readonly Vaccine[]): Vaccine | undefined {
  return vaccines.find(({ kind }) => kind === 'product') ?? vaccines[0];
}
