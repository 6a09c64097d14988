import { normalizeText } from '@/domain/utils/normalize_text';

/** One searchable item. Its texts are delimited so that every comparison is one substring test. */
export interface SearchEntry<Item> {
  item: Item;
  /** Normalized names, the main one first: `| hep b | hbv |`. */
  text: string;
  /** `text` without spaces: `|hepb|hbv|`. */
  compactText: string;
  /** Names of related items in the format of `text`, such as the diseases of a vaccine. */
  relatedText: string;
}

export interface SearchQuery {
  /** `|hepb|` */
  wholeName: string;
  /** `|hepb` */
  namePrefix: string;
  /** `hepb`, or null when it is too short to be matched inside a word. */
  substring: string | null;
  /** ` hep`, ` b ` */
  wordPatterns: string[];
}

/** How closely an entry matches a query; lower is closer. */
export const MATCH_LEVELS = {
  mainName: 0,
  alias: 1,
  namePrefix: 2,
  words: 3,
  relatedWords: 4,
  substring: 5,
} as const;

export type MatchLevel = (typeof MATCH_LEVELS)[keyof typeof MATCH_LEVELS];

const MIN_SUBSTRING_LENGTH = 3;
/** Chinese is written without spaces, so one character is already a word. */
const FIRST_IDEOGRAPH = '\u4e00';

export function buildSearchText(names: readonly string[]): string {
  return `| ${names.map(normalizeText).join(' | ')} |`;
}

export function buildSearchEntry<Item>(
  item: Item,
  text: string,
  relatedText = '',
): SearchEntry<Item> {
  return { item, text, compactText: text.replaceAll(' ', ''), relatedText };
}

export function buildSearchQuery(words: readonly string[]): SearchQuery {
  const compactQuery = words.join('');
  const isLongEnough =
    compactQuery.length >= MIN_SUBSTRING_LENGTH || compactQuery >= FIRST_IDEOGRAPH;
  // The "a" of "hepatitis a" is a whole word, not the start of "adult".
  const isWholeWord = (word: string): boolean => word.length === 1 && words.length > 1;
  return {
    wholeName: `|${compactQuery}|`,
    namePrefix: `|${compactQuery}`,
    substring: isLongEnough ? compactQuery : null,
    wordPatterns: words.map((word) => (isWholeWord(word) ? ` ${word} ` : ` ${word}`)),
  };
}

function getWordMatchLevel(entry: SearchEntry<unknown>, query: SearchQuery): MatchLevel | null {
  let level: MatchLevel = MATCH_LEVELS.words;
  for (const pattern of query.wordPatterns) {
    if (entry.text.includes(pattern)) continue;
    if (!entry.relatedText.includes(pattern)) return null;
    level = MATCH_LEVELS.relatedWords;
  }
  return level;
}

/** Returns null when `entry` does not match `query`. */
export function getMatchLevel(entry: SearchEntry<unknown>, query: SearchQuery): MatchLevel | null {
  const { compactText } = entry;
  if (compactText.includes(query.namePrefix)) {
    if (compactText.startsWith(query.wholeName)) return MATCH_LEVELS.mainName;
    return compactText.includes(query.wholeName) ? MATCH_LEVELS.alias : MATCH_LEVELS.namePrefix;
  }
  const isSubstring = query.substring !== null && compactText.includes(query.substring);
  return getWordMatchLevel(entry, query) ?? (isSubstring ? MATCH_LEVELS.substring : null);
}
