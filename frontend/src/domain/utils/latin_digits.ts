/** The zeros of the digit blocks that Arabic, Persian and Hindi keyboards type. */
const NON_LATIN_ZEROS = [0x0660, 0x06f0, 0x0966];

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = NON_LATIN_ZEROS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Rewrites the digits of other scripts, and full-width ones, as 0 to 9. */
export function convertToLatinDigits(text: string): string {
  return Array.from(text.normalize('NFKC'), convertDigit).join('');
}
