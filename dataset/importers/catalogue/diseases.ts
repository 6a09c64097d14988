import type { Disease } from '@/domain/catalogue/catalogue_model';
import { VACCINE_SPECIES, VACCINE_TARGETS } from '@/domain/catalogue/catalogue_model';
import type { LocalizedTerm } from '@/domain/catalogue/catalogue_terms';
import { listAliases } from '@/domain/catalogue/catalogue_terms';
import { buildSearchText } from '@/domain/catalogue/search_entry';
import english from '@/i18n/locales/en.json';

import { readOverrides } from './read_overrides';
import type { VaccineDraft } from './vaccine_draft';

export type DiseaseRow = Record<'id' | 'nuva_code' | 'has_lasting_immunity', string>;

const ENGLISH_TERMS: Record<string, LocalizedTerm> = english.diseases;

export function readDiseaseRows(): DiseaseRow[] {
  return readOverrides<keyof DiseaseRow>('diseases.csv');
}

/** The targets and species of a disease are those of its vaccines. */
export function buildDisease(row: DiseaseRow, allVaccines: readonly VaccineDraft[]): Disease {
  const term = ENGLISH_TERMS[row.id];
  if (!term) throw new Error(`locales/en.json has no key diseases.${row.id}`);
  const vaccines = allVaccines.filter(({ diseaseIds }) => diseaseIds.includes(row.id));
  if (vaccines.length === 0) throw new Error(`No vaccine covers the disease ${row.id}`);
  return {
    id: row.id,
    name: term.name,
    searchText: buildSearchText([term.name, ...listAliases(term)]),
    targets: VACCINE_TARGETS.filter((target) => vaccines.some((item) => item.target === target)),
    species: VACCINE_SPECIES.filter((name) => vaccines.some((item) => item.species.includes(name))),
    hasLastingImmunity: row.has_lasting_immunity === 'true',
  };
}
