import type { ResourceKey } from 'i18next';

import type { Language } from './languages';
import english from './locales/en';

/** Loaders, so that start-up parses only the language in use and English. */
export const TRANSLATION_LOADERS: Partial<Record<Language, () => ResourceKey>> = {
  en: () => english,
};
