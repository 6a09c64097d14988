/**
 * Secrets in the Keychain or Keystore, readable after the first unlock.
 * Keys match `[A-Za-z0-9._-]+`; values stay under 2,048 bytes.
 */
export interface SecureStore {
  /** Resolves to null if `key` is absent. Rejects if the store is temporarily unreadable. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
