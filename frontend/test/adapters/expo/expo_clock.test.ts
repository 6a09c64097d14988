import { expoClock } from '@/adapters/expo/expo_clock';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/Berlin' }] }));

it('takes the time zone from the system calendar', () => {
  expect(expoClock.getTimeZone()).toBe('Europe/Berlin');
});
