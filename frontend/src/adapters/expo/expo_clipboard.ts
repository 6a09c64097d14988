import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../clipboard';

export const expoClipboard: Clipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    await setStringAsync(text);
  },
};
