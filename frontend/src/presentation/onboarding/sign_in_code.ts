import { convertToLatinDigits } from '@/domain/utils/latin_digits';

export const CODE_LENGTH = 8;

const COMPLETE_CODE = new RegExp(`(?<!\\d)\\d(?:[ -]?\\d){${CODE_LENGTH - 1}}(?!\\d)`);

/** Returns the digits of the code in `text`, which may be a whole pasted sentence. */
export function extractCode(text: string): string {
  const latinText = convertToLatinDigits(text);
  const codeText = COMPLETE_CODE.exec(latinText)?.[0] ?? latinText;
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
