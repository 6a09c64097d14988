import { strFromU8 } from 'fflate';

import { ImportError, type ImportErrorCode } from './import_error';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Leading bytes, as Latin-1, of the binary formats that people mistake for an importable file. */
const BINARY_SIGNATURES: readonly (readonly [string, ImportErrorCode])[] = [
  ['%PDF', 'pdf_file'],
  ['\x89PNG', 'image_file'],
  ['\xff\xd8\xff', 'image_file'],
  ['PK\x03\x04', 'workbook_file'],
  ['\xd0\xcf\x11\xe0', 'workbook_file'],
];

/** Throws `file_too_large` if `byteCount` exceeds `maximumByteCount`. */
export function checkFileSize(byteCount: number, maximumByteCount: number): void {
  if (byteCount > maximumByteCount) {
    throw new ImportError('file_too_large', { limit: maximumByteCount / BYTES_PER_MEGABYTE });
  }
}

/** Returns the UTF-8 text of a file, or throws the `ImportError` that names its format. */
export function decodeFileText(bytes: Uint8Array): string {
  const leadingBytes = String.fromCharCode(...bytes.subarray(0, 4));
  const binaryFormat = BINARY_SIGNATURES.find(([signature]) => leadingBytes.startsWith(signature));
  if (binaryFormat) {
    throw new ImportError(binaryFormat[1]);
  }
  const text = strFromU8(bytes);
  if (text.trim() === '') {
    throw new ImportError('empty_file');
  }
  // A file that was cut inside its last character is reported as damaged by its parser.
  if (text.slice(0, -1).includes('\uFFFD') || text.includes('\0')) {
    throw new ImportError('not_utf8');
  }
  return text;
}

/** Parses `text` as JSON, or throws an `ImportError` with `errorCode`. */
export function parseJson(text: string, errorCode: ImportErrorCode): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError(errorCode);
  }
}
