import { expoLocalization } from '@/adapters/expo/expo_localization';

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ firstWeekday: 7 }],
  getLocales: () => [
    { languageTag: 'uk-DE', regionCode: 'DE' },
    { languageTag: 'en-GB', regionCode: 'GB' },
  ],
}));

it('lists the languages in order of preference', () => {
  expect(expoLocalization.getLanguageTags()).toEqual(['uk-DE', 'en-GB']);
});

it('takes the region from the first locale', () => {
  expect(expoLocalization.getRegionCode()).toBe('DE');
});

it('numbers the first weekday from 0, for Sunday', () => {
  expect(expoLocalization.getFirstWeekday()).toBe(6);
});
