import type { TFunction } from 'i18next';

import { ImportError } from '@/domain/import/import_error';
import { translateError } from '@/i18n/translate_error';

/** Turns the refusal of a file or QR code, or any other error, into a sentence for the user. */
export function translateImportError(t: TFunction, error: unknown): string {
  return error instanceof ImportError
    ? t(`import.errors.${error.code}`, error.values)
    : translateError(t, error);
}
