import type { TFunction } from 'i18next';

import { convertError } from '@/api/service_error';
import { LIMITS } from '@/domain/records/limits';

import { getI18n } from './i18n';
import { FALLBACK_LANGUAGE } from './languages';
import type english from './locales/en.json';

type ErrorKey = keyof typeof english.errors;

function isErrorKey(code: string): code is ErrorKey {
  return getI18n(FALLBACK_LANGUAGE).exists(`errors.${code}`);
}

/** Codes that users cannot act on, and codes of a newer server, read as an unexpected error. */
export function translateErrorCode(t: TFunction, code: string, retryAfterSeconds = 60): string {
  return t(`errors.${isErrorKey(code) ? code : 'unexpected'}`, {
    ...LIMITS,
    wait: t('time.minutes', { count: Math.ceil(retryAfterSeconds / 60) }),
  });
}

/** Turns any error of the store or the server into a sentence for the user. */
export function translateError(t: TFunction, error: unknown): string {
  const { code, retryAfterSeconds } = convertError(error, 'unexpected');
  return translateErrorCode(t, code, retryAfterSeconds ?? undefined);
}
