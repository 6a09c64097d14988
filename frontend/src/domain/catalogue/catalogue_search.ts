import { getCatalogueIndex } from './catalogue_index';
import type { Catalogue, Disease, Vaccine, VaccineTarget } from './catalogue_model';
import type { CatalogueTerms } from './catalogue_terms';
import { NO_TERMS } from './catalogue_terms';
import type { MatchLevel } from './search_entry';
import { MATCH_LEVELS } from './search_entry';
import { searchEntries, splitQuery } from './text_search';
import type { Recipient } from './vaccine_filter';
import { isDiseaseFor, isVaccineFor } from './vaccine_filter';

export interface SearchOptions {
  recipient?: Recipient;
  target?: VaccineTarget;
  terms?: CatalogueTerms;
}

export interface VaccineSearchOptions extends SearchOptions {
  /** The generic entries of the doses that the profile is due. */
  dueVaccineIds?: readonly string[];
  dueDiseaseIds?: readonly string[];
}

/** Words such as "vaccine" in the supported languages, which do not narrow a search. */
const STOP_WORDS = new Set(
  splitQuery(
    'vaccine vaccines vaccination shot jab booster vacuna vaccin impfung impfstoff vacina ' +
      'вакцина прививка щеплення لقاح تطعيم टीका 疫苗',
  ),
);

const DUE_RANKS = { vaccine: 0, brandOfVaccine: 1, diseases: 2, notDue: 3 } as const;
const DUE_RANK_COUNT = Object.keys(DUE_RANKS).length;
const LEVEL_COUNT = Object.keys(MATCH_LEVELS).length;

export function removeStopWords(words: string[]): string[] {
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return keywords.length > 0 ? keywords : words;
}

function getDueRank(vaccine: Vaccine, options: VaccineSearchOptions): number {
  const { dueVaccineIds, dueDiseaseIds } = options;
  if (dueVaccineIds?.includes(vaccine.id)) return DUE_RANKS.vaccine;
  if (vaccine.genericId && dueVaccineIds?.includes(vaccine.genericId)) {
    return DUE_RANKS.brandOfVaccine;
  }
  const isEveryDiseaseDue =
    dueDiseaseIds && vaccine.diseaseIds.every((diseaseId) => dueDiseaseIds.includes(diseaseId));
  return isEveryDiseaseDue ? DUE_RANKS.diseases : DUE_RANKS.notDue;
}

/** Whole names, then parts of names, then related names. What is due comes first in each group. */
function getLevelGroup(level: MatchLevel): number {
  if (level <= MATCH_LEVELS.alias) return 0;
  return level <= MATCH_LEVELS.words ? 1 : 2;
}

/** Returns the matching vaccines, best first. A formulation is found only by its whole CDC name. */
export function searchVaccines(
  catalogue: Catalogue,
  query: string,
  options: VaccineSearchOptions = {},
): Vaccine[] {
  const { recipient, target, terms = NO_TERMS } = options;
  const words = splitQuery(query);
  const wholeName = `|${words.join('')}|`;
  const entries = getCatalogueIndex(catalogue, terms).vaccines.filter(
    ({ item, compactText }) =>
      (item.kind !== 'formulation' || compactText === wholeName) &&
      (!target || item.target === target) &&
      (!recipient || isVaccineFor(item, recipient)),
  );
  if (words.length === 0) {
    // Hundreds of brands of a due vaccine would bury the other generic entries.
    return searchEntries(entries, words, ({ id }) => (options.dueVaccineIds?.includes(id) ? 0 : 1));
  }
  const isWholeName = entries.some(({ compactText }) => compactText.includes(wholeName));
  return searchEntries(
    entries,
    isWholeName ? words : removeStopWords(words),
    (vaccine, level) =>
      (getLevelGroup(level) * DUE_RANK_COUNT + getDueRank(vaccine, options)) * LEVEL_COUNT + level,
  );
}

export function searchDiseases(
  catalogue: Catalogue,
  query: string,
  { recipient, target, terms = NO_TERMS }: SearchOptions = {},
): Disease[] {
  const entries = getCatalogueIndex(catalogue, terms).diseases.filter(
    ({ item }) =>
      (!target || item.targets.includes(target)) && (!recipient || isDiseaseFor(item, recipient)),
  );
  return searchEntries(entries, removeStopWords(splitQuery(query)));
}
