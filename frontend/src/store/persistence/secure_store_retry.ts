import type { SecureStore } from '@/adapters/secure_store';

const RETRY_DELAYS_MS = [50, 250];

/**
 * Reads `key`, retrying while the secure store is unreadable. The last error is thrown:
 * treating it as an absent key would replace the key and make the stored data unreadable.
 */
export async function readSecureItem(
  secureStore: SecureStore,
  key: string,
): Promise<string | null> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await secureStore.getItem(key);
    } catch {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
  return secureStore.getItem(key);
}
