import { memoizeByObject } from '@/domain/utils/memoize';

import type { Catalogue, Disease, Vaccine } from './catalogue_model';
import type { CatalogueTerms, LocalizedTerm } from './catalogue_terms';
import { listAliases } from './catalogue_terms';
import type { SearchEntry } from './search_entry';
import { buildSearchEntry, buildSearchText } from './search_entry';

export interface CatalogueIndex {
  vaccines: SearchEntry<Vaccine>[];
  diseases: SearchEntry<Disease>[];
}

/** The translated names come first, and the English ones stay searchable. */
function addTranslation(englishText: string, term: LocalizedTerm | undefined): string {
  return term ? buildSearchText([term.name, ...listAliases(term)]) + englishText : englishText;
}

function buildIndex(catalogue: Catalogue, terms: CatalogueTerms): CatalogueIndex {
  const diseases = catalogue.diseases.map((disease) =>
    buildSearchEntry(disease, addTranslation(disease.searchText, terms.diseases[disease.id])),
  );
  const diseaseTexts = new Map(diseases.map(({ item, text }) => [item.id, text]));
  // A product is also found by the names of its generic entry, which precedes it in the catalogue.
  const genericTexts = new Map<string | null, string>();

  const vaccines = catalogue.vaccines.map((vaccine) => {
    const text = addTranslation(vaccine.searchText, terms.vaccines[vaccine.id]);
    const relatedText =
      genericTexts.get(vaccine.genericId) ??
      vaccine.diseaseIds.map((diseaseId) => diseaseTexts.get(diseaseId)).join('');
    if (vaccine.kind === 'generic') genericTexts.set(vaccine.id, text + relatedText);
    return buildSearchEntry(vaccine, text, relatedText);
  });
  return { vaccines, diseases };
}

const getIndexBuilder = memoizeByObject((catalogue: Catalogue) =>
  memoizeByObject((terms: CatalogueTerms) => buildIndex(catalogue, terms)),
);

export function getCatalogueIndex(catalogue: Catalogue, terms: CatalogueTerms): CatalogueIndex {
  return getIndexBuilder(catalogue)(terms);
}
