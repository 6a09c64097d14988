import type { TFunction } from 'i18next';
import * as yup from 'yup';

export function createTextSchema(t: TFunction, maximumLength: number): yup.StringSchema {
  return yup
    .string()
    .trim()
    .max(maximumLength, t('common.tooLong', { count: maximumLength }));
}

/** An optional text is stored as null when it is blank. */
export function trimToNull(text: string): string | null {
  return text.trim() || null;
}
