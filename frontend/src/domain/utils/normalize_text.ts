/** Latin and Cyrillic accents, Arabic vowel marks and tatweel, and the Devanagari nukta. */
const DIACRITICS = /[\u0300-\u036f\u064b-\u065f\u0640\u093c]/g;
/** ASCII punctuation, white space, and the punctuation of the supported scripts. */
const SEPARATORS = /[\s!-/:-@[-`{-~«»®·\u060c\u061b\u061f\u0964\u2000-\u206f\u3000-\u303f]+/g;

/** Letters that Unicode decomposition leaves unchanged but people type in a simpler form. */
const LETTER_VARIANTS: Record<string, string> = {
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  ة: 'ه',
  ى: 'ي',
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');

function getPlainLetter(letter: string): string {
  return LETTER_VARIANTS[letter] ?? letter;
}

/** Lower-cases `text`, removes accents and replaces each run of punctuation with one space. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS, '')
    .replace(VARIANT_LETTERS, getPlainLetter)
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Normalizes `text` and removes its spaces, so that `Hep B` equals `HepB`. */
export function compactText(text: string): string {
  return normalizeText(text).replaceAll(' ', '');
}
