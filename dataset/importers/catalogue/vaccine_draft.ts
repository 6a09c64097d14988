import { hasSameDiseases } from '@/domain/catalogue/catalogue_lookup';
import type { CodeSystem, Vaccine } from '@/domain/catalogue/catalogue_model';
import { compactText } from '@/domain/utils/normalize_text';

import type { SourceAccount } from '../../lib/import_result';

/** A catalogue entry that can still gain aliases and codes. */
export interface VaccineDraft extends Omit<Vaccine, 'codeKeys' | 'searchText'> {
  codes: Record<CodeSystem, string[]>;
}

export type Composition = Pick<Vaccine, 'diseaseIds' | 'valences'>;

export interface DraftImport {
  drafts: VaccineDraft[];
  accounts: SourceAccount[];
}

type RequiredFields = Pick<VaccineDraft, 'id' | 'kind' | 'name' | 'diseaseIds' | 'source'>;

export function createDraft(fields: RequiredFields & Partial<VaccineDraft>): VaccineDraft {
  return {
    aliases: [],
    target: 'human',
    species: [],
    valences: [],
    genericId: null,
    codes: { cvx: [], snomedCt: [], atc: [], nuva: [] },
    equivalentCvxCodes: [],
    productCode: null,
    isLive: false,
    isAntibody: false,
    route: 'injection',
    ...fields,
  };
}

/** Adds the `names` that differ from the existing ones by more than case and punctuation. */
export function addAliases(draft: VaccineDraft, names: readonly string[]): void {
  for (const name of names) {
    const knownNames = [draft.name, ...draft.aliases].map(compactText);
    if (!knownNames.includes(compactText(name))) draft.aliases.push(name);
  }
}

function isSubset(items: readonly string[], allItems: readonly string[]): boolean {
  return items.every((item) => allItems.includes(item));
}

/** Returns the generic entries that describe a part of `composition`, most complete first. */
function listComponents(
  generics: readonly VaccineDraft[],
  composition: Composition,
): VaccineDraft[] {
  return generics
    .filter(
      ({ diseaseIds, valences }) =>
        isSubset(diseaseIds, composition.diseaseIds) && isSubset(valences, composition.valences),
    )
    .sort(
      (first, second) =>
        second.diseaseIds.length - first.diseaseIds.length ||
        second.valences.length - first.valences.length,
    );
}

/** Returns the narrowest of `generics` that has the diseases of `composition`. */
export function findNarrowestGeneric(
  generics: readonly VaccineDraft[],
  composition: Composition,
): VaccineDraft | undefined {
  return listComponents(generics, composition).find((generic) =>
    hasSameDiseases(generic.diseaseIds, composition.diseaseIds),
  );
}

/** Returns the CVX codes of the fewest generic entries that together make up `composition`. */
export function listComponentCvxCodes(
  generics: readonly VaccineDraft[],
  composition: Composition,
): string[] {
  const cvxCodes: string[] = [];
  let remainingDiseaseIds = composition.diseaseIds;
  for (const { diseaseIds, equivalentCvxCodes } of listComponents(generics, composition)) {
    if (equivalentCvxCodes.length === 0 || !isSubset(diseaseIds, remainingDiseaseIds)) continue;
    cvxCodes.push(...equivalentCvxCodes);
    remainingDiseaseIds = remainingDiseaseIds.filter((id) => !diseaseIds.includes(id));
  }
  return cvxCodes;
}
