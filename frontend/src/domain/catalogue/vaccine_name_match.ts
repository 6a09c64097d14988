import { getCatalogueIndex } from './catalogue_index';
import { findGenericVaccine, findVaccine, hasSameDiseases } from './catalogue_lookup';
import type { Catalogue, Vaccine } from './catalogue_model';
import type { SearchOptions } from './catalogue_search';
import { removeStopWords } from './catalogue_search';
import { NO_TERMS } from './catalogue_terms';
import type { SearchEntry } from './search_entry';
import { splitQuery } from './text_search';
import { isVaccineFor } from './vaccine_filter';

type Entries = readonly SearchEntry<Vaccine>[];

const MIN_BRAND_LENGTH = 5;

/** Main names come before aliases. */
function findWholeNames(entries: Entries, words: readonly string[]): Vaccine[] {
  const wholeName = `|${words.join('')}|`;
  const matches = entries.filter(({ compactText }) => compactText.includes(wholeName));
  return [
    ...matches.filter(({ compactText }) => compactText.startsWith(wholeName)),
    ...matches.filter(({ compactText }) => !compactText.startsWith(wholeName)),
  ].map(({ item }) => item);
}

/**
 * A brand without its strength, such as "Havrix", stands for the generic entry of its products. A word
 * that is short or starts only one name, such as "Oral", is not taken for a brand.
 */
function findBrandGeneric(
  catalogue: Catalogue,
  entries: Entries,
  words: readonly string[],
): Vaccine | undefined {
  if (words.join('').length < MIN_BRAND_LENGTH) return undefined;
  const namePrefix = `| ${words.join(' ')} `;
  const [first, ...others] = entries
    .filter(({ item, text }) => item.kind === 'product' && text.includes(namePrefix))
    .map(({ item }) => item);
  if (!first || others.length === 0) return undefined;
  if (!others.every((other) => hasSameDiseases(other.diseaseIds, first.diseaseIds))) {
    return undefined;
  }
  return first.genericId && others.every((other) => other.genericId === first.genericId)
    ? findVaccine(catalogue, first.genericId)
    : findGenericVaccine(catalogue, first.diseaseIds, first.target);
}

/**
 * Returns the entries that have `name` as a whole name or alias, ignoring case, accents and
 * punctuation. Unlike search it forgives no typo, so an import can rely on the result.
 */
export function findVaccinesByName(
  catalogue: Catalogue,
  name: string,
  { recipient, terms = NO_TERMS }: Omit<SearchOptions, 'target'> = {},
): Vaccine[] {
  const words = splitQuery(name);
  if (words.length === 0) return [];
  const entries = getCatalogueIndex(catalogue, terms).vaccines.filter(
    ({ item }) => !recipient || isVaccineFor(item, recipient),
  );
  const keywords = removeStopWords(words);
  for (const nameWords of [words, keywords]) {
    const matches = findWholeNames(entries, nameWords);
    if (matches.length > 0) return matches;
  }
  const brandGeneric = findBrandGeneric(catalogue, entries, keywords);
  return brandGeneric ? [brandGeneric] : [];
}
