import { getCalendars } from 'expo-localization';

import type { Clock } from '../clock';

export const expoClock: Clock = {
  now: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
