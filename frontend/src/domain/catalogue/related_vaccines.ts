import { findVaccine } from './catalogue_lookup';
import type { Catalogue, Vaccine } from './catalogue_model';

function isBrandOf(catalogue: Catalogue, vaccine: Vaccine, genericId: string): boolean {
  const parent = findVaccine(catalogue, vaccine.genericId);
  return (
    parent !== undefined && (parent.id === genericId || isBrandOf(catalogue, parent, genericId))
  );
}

/** Returns the products of a generic entry and of the narrower generic entries within it. */
export function listBrands(catalogue: Catalogue, genericId: string): Vaccine[] {
  return catalogue.vaccines.filter(
    (vaccine) => vaccine.kind === 'product' && isBrandOf(catalogue, vaccine, genericId),
  );
}

/** Returns the generic entries, then the products, that cover a disease. */
export function listVaccinesAgainst(catalogue: Catalogue, diseaseId: string): Vaccine[] {
  return catalogue.vaccines.filter(
    ({ kind, diseaseIds }) => kind !== 'formulation' && diseaseIds.includes(diseaseId),
  );
}
