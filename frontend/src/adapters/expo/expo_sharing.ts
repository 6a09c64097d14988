import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedMimeType, Sharing } from '../sharing';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedMimeType, string> = {
  'application/json': 'public.json',
  'application/pdf': 'com.adobe.pdf',
  'text/calendar': 'com.apple.ical.ics',
};

export const expoSharing: Sharing = {
  shareFile: ({ uri, mimeType, title }) =>
    shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType], dialogTitle: title }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
