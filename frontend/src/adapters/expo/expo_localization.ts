import { getCalendars, getLocales } from 'expo-localization';

import type { Localization } from '../localization';

/** expo-localization numbers the weekdays from 1, for Sunday. */
const EXPO_MONDAY = 2;

export const expoLocalization: Localization = {
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  getRegionCode: () => getLocales()[0].regionCode,
  getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? EXPO_MONDAY) - 1,
};
