import * as v from 'valibot';

import { VACCINE_ROUTES, VACCINE_SPECIES } from '@/domain/catalogue/catalogue_model';
import type { VaccineSpecies } from '@/domain/catalogue/catalogue_model';
import type { LocalizedTerm } from '@/domain/catalogue/catalogue_terms';
import { listAliases } from '@/domain/catalogue/catalogue_terms';
import english from '@/i18n/locales/en.json';

import { splitList } from '../../lib/split_list';
import { readOverrides } from './read_overrides';
import type { VaccineDraft } from './vaccine_draft';
import { createDraft, findNarrowestGeneric } from './vaccine_draft';

type GenericRow = Record<
  | 'id'
  | 'species'
  | 'diseases'
  | 'valences'
  | 'cvx_code'
  | 'equivalent_cvx_codes'
  | 'is_live'
  | 'route',
  string
>;

export const ANTIBODY_VALENCE = 'rsv_antibody';

const ENGLISH_TERMS: Record<string, LocalizedTerm> = english.vaccines;

export function parseSpecies(cell: string): VaccineSpecies[] {
  return v.parse(v.array(v.picklist(VACCINE_SPECIES)), splitList(cell));
}

function createGeneric(row: GenericRow): VaccineDraft {
  const term = ENGLISH_TERMS[row.id];
  if (!term) throw new Error(`locales/en.json has no key vaccines.${row.id}`);
  const valences = splitList(row.valences);
  return createDraft({
    id: row.id,
    kind: 'generic',
    name: term.name,
    aliases: listAliases(term),
    target: row.species === '' ? 'human' : 'veterinary',
    species: parseSpecies(row.species),
    diseaseIds: splitList(row.diseases),
    valences,
    codes: { cvx: splitList(row.cvx_code), snomedCt: [], atc: [], nuva: [] },
    equivalentCvxCodes: splitList(row.cvx_code || row.equivalent_cvx_codes),
    isLive: row.is_live === 'true',
    isAntibody: valences.includes(ANTIBODY_VALENCE),
    route: v.parse(v.picklist(VACCINE_ROUTES), row.route),
    source: 'model-labelled',
  });
}

/**
 * Returns the generic entries in file order, which is their order in lists: the common ones first, and
 * each after the broader entries that include it.
 */
export function readGenericVaccines(): VaccineDraft[] {
  const generics: VaccineDraft[] = [];
  for (const row of readOverrides<keyof GenericRow>('generic_vaccines.csv')) {
    const generic = createGeneric(row);
    const candidates = generics.filter(({ target }) => target === generic.target);
    generics.push({ ...generic, genericId: findNarrowestGeneric(candidates, generic)?.id ?? null });
  }
  return generics;
}
