import wordSpellings from './overrides/word_spellings.json';

const SPELLINGS = new Map(wordSpellings.map((word) => [word.toUpperCase(), word]));

const CAPITALIZED_WORD = /(?<![\p{L}\d])\p{Lu}[\p{Lu}\d]+(?![\p{L}\d])/gu;
const DECIMAL_COMMA = /(?<=\d),(?=\d)/g;

function formatWord(word: string): string {
  return SPELLINGS.get(word) ?? word.slice(0, 1) + word.slice(1).toLowerCase();
}

/** Converts a register's `INFANRIX HEXA` to `Infanrix hexa`. Mixed-case words are kept. */
export function formatProductName(sourceName: string): string {
  return sourceName
    .replace(/ BIONTECH-PFIZER$/, ' (Pfizer-BioNTech)')
    .replace(/ MODERNA$/, ' (Moderna)')
    .replace(CAPITALIZED_WORD, formatWord)
    .replace(DECIMAL_COMMA, '.')
    .replace(/\s+/g, ' ');
}
