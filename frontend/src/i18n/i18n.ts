// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { memoizeByValue } from '@/domain/utils/memoize';

import { FALLBACK_LANGUAGE, type Language } from './languages';
import { TRANSLATION_LOADERS } from './translations';

function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: Object.fromEntries(
      [FALLBACK_LANGUAGE, language].map((code) => [
        code,
        { translation: TRANSLATION_LOADERS[code]() },
      ]),
    ),
    initAsync: false,
    // The output is plain text. Code that builds HTML escapes it.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** Returns the instance that translates into `language`, and into English where a key is missing. */
export const getI18n = memoizeByValue(createI18n);
