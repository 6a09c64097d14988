import type { Vaccine } from '@/domain/catalogue/catalogue_model';
import { type CatalogueTerms, listAliases } from '@/domain/catalogue/catalogue_terms';

/** Cards write the reduced diphtheria dose with a lower-case d: "dT", "dTpa". */
const REDUCED_NAME_PATTERN = /\bdT/;
const PUNCTUATION_PATTERN = /[\s()./-]/g;

function isReducedStrength({ valences }: Vaccine): boolean {
  return valences.includes('diphtheria_reduced');
}

function hasConflictingStrengths(vaccines: readonly Vaccine[]): boolean {
  return vaccines.some(isReducedStrength) && !vaccines.every(isReducedStrength);
}

function hasSameCase(name: string, vaccine: Vaccine, terms: CatalogueTerms | undefined): boolean {
  const term = terms?.vaccines[vaccine.id];
  const localNames = term ? [term.name, ...listAliases(term)] : [];
  const letters = name.replace(PUNCTUATION_PATTERN, '');
  return [vaccine.name, ...vaccine.aliases, ...localNames].some((spelling) =>
    letters.includes(spelling.replace(PUNCTUATION_PATTERN, '')),
  );
}

/**
 * Only letter case tells the children's "DTPa" from the adult "dTpa". Returns the `matches` whose
 * diphtheria strength agrees with the case of `name`, or none if the case leaves it open.
 */
export function filterByStrength(
  name: string,
  matches: readonly Vaccine[],
  terms: CatalogueTerms | undefined,
): readonly Vaccine[] {
  if (REDUCED_NAME_PATTERN.test(name)) return matches.filter(isReducedStrength);
  if (!hasConflictingStrengths(matches)) return matches;
  const sameCaseMatches = matches.filter((vaccine) => hasSameCase(name, vaccine, terms));
  return hasConflictingStrengths(sameCaseMatches) ? [] : sameCaseMatches;
}
