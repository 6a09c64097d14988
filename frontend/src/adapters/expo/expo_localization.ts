import { getLocales } from 'expo-localization';

import type { Localization } from '@/adapters/localization';

export const expoLocalization: Localization = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  getRegionCode: () => getLocales()[0].regionCode,
};
