import type { ResourceKey } from 'i18next';

import type { Language } from './languages';

/** Loaders, so that start-up evaluates only the language in use and English. */
export const TRANSLATION_LOADERS: Record<Language, () => ResourceKey> = {
  en: () => require('./locales/en.json'),
  es: () => require('./locales/es.json'),
  fr: () => require('./locales/fr.json'),
  de: () => require('./locales/de.json'),
  pt: () => require('./locales/pt.json'),
  ru: () => require('./locales/ru.json'),
  uk: () => require('./locales/uk.json'),
  ar: () => require('./locales/ar.json'),
  hi: () => require('./locales/hi.json'),
  zh: () => require('./locales/zh.json'),
};
