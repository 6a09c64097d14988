import { convertToLatinDigits } from '@/domain/utils/latin_digits';

/** The server's alphabet, which has no look-alike characters. */
const CODE_PATTERN = /^[A-HJKMNP-Z2-9]{8}$/;
const SEPARATOR_PATTERN = /[^\p{L}\p{N}]/gu;
const LEFT_TO_RIGHT_MARK = '\u200E';

/** Returns the code that `text` spells in any case or spacing, or null if it is not a code. */
export function parseInviteCode(text: string): string | null {
  const code = convertToLatinDigits(text).replace(SEPARATOR_PATTERN, '').toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}

/** Also accepts a whole shared invite, whose last word is the code. */
export function findInviteCode(text: string): string | null {
  return parseInviteCode(text) ?? parseInviteCode(text.trim().split(/\s/).at(-1) ?? '');
}

/** "K7QM 2XPA". The mark keeps the two groups in order in a right-to-left language. */
export function formatInviteCode(code: string): string {
  return `${LEFT_TO_RIGHT_MARK}${code.slice(0, 4)} ${code.slice(4)}`;
}
