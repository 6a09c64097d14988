import { ImportError } from './import_error';

/** `shc:/<digits>`, or `shc:/<part number>/<part count>/<digits>` for a card in several codes. */
const QR_PATTERN = /^shc:\/(?:([1-9]\d?)\/([1-9]\d?)\/)?(\d+)$/i;
const DIGIT_PAIR_PATTERN = /\d\d/g;
/** Each pair of digits is a character code minus this offset. */
const CHARACTER_CODE_OFFSET = 45;

/** The decoded parts of one card by index; null for a part that has not been scanned. */
export type QrParts = readonly (string | null)[];

/** Adds the text of a QR code. A code with another part count starts a new card. */
export function addQrPart(parts: QrParts, qrText: string): QrParts {
  const match = QR_PATTERN.exec(qrText.trim());
  if (!match) {
    throw createQrError(qrText);
  }
  const [, partNumber = '1', partCount = '1', digits = ''] = match;
  if (digits.length % 2 !== 0 || Number(partNumber) > Number(partCount)) {
    throw new ImportError('damaged_card');
  }
  const nextParts =
    parts.length === Number(partCount) ? [...parts] : Array<null>(Number(partCount)).fill(null);
  nextParts[Number(partNumber) - 1] = digits.replace(DIGIT_PAIR_PATTERN, (pair) =>
    String.fromCharCode(Number(pair) + CHARACTER_CODE_OFFSET),
  );
  return nextParts;
}

export function countScannedParts(parts: QrParts): number {
  return parts.filter((part) => part !== null).length;
}

/** Returns the card's credential, or null while a part is missing. */
export function joinQrParts(parts: QrParts): string | null {
  return parts.length > 0 && !parts.includes(null) ? parts.join('') : null;
}

/** Returns the credentials of a text file with the content of one QR code on each line. */
export function readQrTextFile(text: string): string[] {
  const credentials: string[] = [];
  let parts: QrParts = [];
  for (const qrText of text.trim().split(/\s+/)) {
    parts = addQrPart(parts, qrText);
    const credential = joinQrParts(parts);
    if (credential !== null) {
      credentials.push(credential);
      parts = [];
    }
  }
  if (parts.length > 0) {
    throw new ImportError('incomplete_card', {
      scanned: countScannedParts(parts),
      total: parts.length,
    });
  }
  return credentials;
}

function createQrError(qrText: string): ImportError {
  if (qrText.includes('shlink:/')) {
    return new ImportError('health_link');
  }
  return new ImportError(/^\s*shc:/i.test(qrText) ? 'damaged_card' : 'not_a_health_card');
}
