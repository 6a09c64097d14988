import { openSettings, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import type { Links } from '../links';

function isFulfilled(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}

export const expoLinks: Links = {
  openWebPage: async (url) => url.startsWith('https://') && isFulfilled(openBrowserAsync(url)),

  // `openURL` rejects if no app handles the address; `canOpenURL` would need manifest queries.
  composeMail({ recipient, subject, body }) {
    const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
    return isFulfilled(openURL(`mailto:${recipient}?${query}`));
  },

  openSystemSettings: () => openSettings(),
};
