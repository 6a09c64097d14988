export const CODE_LENGTH = 8;

/** The zeros of the digit blocks that Arabic, Persian and Hindi keyboards type. */
const NON_LATIN_ZEROS = [0x0660, 0x06f0, 0x0966];

const COMPLETE_CODE = new RegExp(`(?<!\\d)\\d(?:[ -]?\\d){${CODE_LENGTH - 1}}(?!\\d)`);

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = NON_LATIN_ZEROS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Returns the digits of the code in `text`, which may be a whole pasted sentence. */
export function extractCode(text: string): string {
  const latinText = Array.from(text.normalize('NFKC'), convertDigit).join('');
  const codeText = COMPLETE_CODE.exec(latinText)?.[0] ?? latinText;
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
