import { memoizeByObject } from '@/domain/utils/memoize';

import type { Catalogue, CodeSystem, Disease, Vaccine, VaccineTarget } from './catalogue_model';

export interface VaccineCode {
  system: CodeSystem;
  code: string;
}

const CVX_MIN_LENGTH = 2;

export function getCodeKey(system: CodeSystem, code: string): string {
  const trimmedCode = code.trim().toUpperCase();
  const canonicalCode =
    system === 'cvx' ? String(Number(trimmedCode)).padStart(CVX_MIN_LENGTH, '0') : trimmedCode;
  return `${system}:${canonicalCode}`;
}

const getVaccinesById = memoizeByObject((catalogue: Catalogue) => {
  const vaccinesById = new Map<string, Vaccine>();
  catalogue.vaccines.forEach((vaccine) => vaccinesById.set(vaccine.id, vaccine));
  return vaccinesById;
});

const getDiseaseIndexes = memoizeByObject(
  (catalogue: Catalogue) => new Map(catalogue.diseases.map(({ id }, index) => [id, index])),
);

const getVaccinesByCode = memoizeByObject((catalogue: Catalogue) => {
  const vaccinesByCode = new Map<string, Vaccine>();
  for (const vaccine of catalogue.vaccines) {
    for (const codeKey of vaccine.codeKeys) vaccinesByCode.set(codeKey, vaccine);
  }
  return vaccinesByCode;
});

const listGenericVaccines = memoizeByObject((catalogue: Catalogue): readonly Vaccine[] =>
  catalogue.vaccines.filter((vaccine) => vaccine.kind === 'generic'),
);

/** `id` is null for a custom vaccine, which has no entry. */
export function findVaccine(catalogue: Catalogue, id: string | null): Vaccine | undefined {
  return id === null ? undefined : getVaccinesById(catalogue).get(id);
}

export function findDisease(catalogue: Catalogue, id: string): Disease | undefined {
  const index = getDiseaseIndexes(catalogue).get(id);
  return index === undefined ? undefined : catalogue.diseases[index];
}

/** Leading zeros of a CVX `code` are optional. */
export function findVaccineByCode(
  catalogue: Catalogue,
  system: CodeSystem,
  code: string,
): Vaccine | undefined {
  return getVaccinesByCode(catalogue).get(getCodeKey(system, code));
}

export function hasSameDiseases(first: readonly string[], second: readonly string[]): boolean {
  return first.length === second.length && first.every((id) => second.includes(id));
}

/** Returns the broadest generic entry that covers exactly `diseaseIds`. */
export function findGenericVaccine(
  catalogue: Catalogue,
  diseaseIds: readonly string[],
  target: VaccineTarget = 'human',
): Vaccine | undefined {
  return listGenericVaccines(catalogue).find(
    (generic) =>
      generic.genericId === null &&
      generic.target === target &&
      hasSameDiseases(generic.diseaseIds, diseaseIds),
  );
}

function findOwnCode({ codeKeys }: Vaccine, system: CodeSystem): string | undefined {
  const prefix = `${system}:`;
  return codeKeys.find((codeKey) => codeKey.startsWith(prefix))?.slice(prefix.length);
}

function findExportCvxCode(catalogue: Catalogue, vaccine: Vaccine): string | undefined {
  if (vaccine.kind !== 'product') return findOwnCode(vaccine, 'cvx');
  return vaccine.equivalentCvxCodes.find((code) => {
    const codeOwner = findVaccineByCode(catalogue, 'cvx', code);
    return codeOwner && hasSameDiseases(codeOwner.diseaseIds, vaccine.diseaseIds);
  });
}

/**
 * Returns the codes that describe `vaccine` to another system, most specific first. A generic entry
 * also owns narrower NUVA, SNOMED CT and ATC codes, which would overstate what is known.
 */
export function getExportCodes(catalogue: Catalogue, vaccine: Vaccine): VaccineCode[] {
  const nuvaCode = vaccine.kind === 'product' ? findOwnCode(vaccine, 'nuva') : undefined;
  const cvxCode = findExportCvxCode(catalogue, vaccine);
  const codes: VaccineCode[] = [];
  if (nuvaCode) codes.push({ system: 'nuva', code: nuvaCode });
  if (cvxCode) codes.push({ system: 'cvx', code: cvxCode });
  return codes;
}

/** Sorts into display order. Ids that the catalogue lacks come last. */
export function sortDiseaseIds(catalogue: Catalogue, diseaseIds: readonly string[]): string[] {
  const indexes = getDiseaseIndexes(catalogue);
  const getIndex = (id: string): number => indexes.get(id) ?? indexes.size;
  return [...diseaseIds].sort((first, second) => getIndex(first) - getIndex(second));
}
