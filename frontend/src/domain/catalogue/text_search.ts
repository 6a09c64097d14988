import { normalizeText } from '@/domain/utils/normalize_text';

import type { MatchLevel, SearchEntry } from './search_entry';
import { buildSearchQuery, getMatchLevel } from './search_entry';
import { listCorrections } from './typo_correction';

/** Returns a small non-negative integer; lower ranks come first. */
export type RankItem<Item> = (item: Item, level: MatchLevel) => number;

const MAX_CORRECTED_QUERIES = 3;
/** Longer than any name. It bounds the work that a pasted text causes. */
const MAX_QUERY_LENGTH = 200;

function rankByLevel(_item: unknown, level: MatchLevel): number {
  return level;
}

/** Items of equal rank keep the order of `entries`. Buckets avoid a comparison sort per keystroke. */
function findMatches<Item>(
  entries: readonly SearchEntry<Item>[],
  words: readonly string[],
  rankItem: RankItem<Item>,
): Item[] {
  const query = buildSearchQuery(words);
  const itemsByRank: Item[][] = [];
  for (const entry of entries) {
    const level = getMatchLevel(entry, query);
    if (level !== null) (itemsByRank[rankItem(entry.item, level)] ??= []).push(entry.item);
  }
  return itemsByRank.flat();
}

/** Replaces each word that `text` lacks with its corrections. */
function listCorrectedQueries(words: readonly string[], text: string): string[][] {
  let queries: string[][] = [[]];
  for (const word of words) {
    const spellings = text.includes(` ${word}`) ? [word] : listCorrections(word, text);
    queries = queries
      .flatMap((query) => spellings.map((spelling) => [...query, spelling]))
      .slice(0, MAX_CORRECTED_QUERIES);
  }
  return queries;
}

export function splitQuery(query: string): string[] {
  return normalizeText(query.trim().slice(0, MAX_QUERY_LENGTH)).split(' ').filter(Boolean);
}

/**
 * Returns the items that match `words`, best first; all items when there is no word. When nothing
 * matches, one typo in each word is forgiven.
 */
export function searchEntries<Item>(
  entries: readonly SearchEntry<Item>[],
  words: readonly string[],
  rankItem: RankItem<Item> = rankByLevel,
): Item[] {
  const matches = findMatches(entries, words, rankItem);
  if (matches.length > 0) return matches;

  const text = [...new Set(entries.flatMap((entry) => [entry.text, entry.relatedText]))].join('');
  const correctedMatches = listCorrectedQueries(words, text).flatMap((correctedWords) =>
    findMatches(entries, correctedWords, rankItem),
  );
  return [...new Set(correctedMatches)];
}
