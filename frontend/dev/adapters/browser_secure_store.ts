import type { SecureStore } from '@/adapters/secure_store';

const KEY_PREFIX = 'preview.secure.';

/** Not secure: a browser has no keychain. */
export const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
