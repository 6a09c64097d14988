import * as v from 'valibot';

import type { SecureStore } from '@/adapters/secure_store';

import { readSecureItem } from '../persistence/secure_store_retry';
import { parseVersioned, serializeVersioned } from '../persistence/versioned_json';

const SECURE_STORE_KEY = 'session';

const userSchema = v.object({ id: v.string(), email: v.string(), displayName: v.string() });

const storedSessionSchema = v.object({
  /** `erasing` marks a sign-out in progress, which the next start completes. */
  state: v.picklist(['active', 'expired', 'revoked', 'erasing']),
  user: userSchema,
  token: v.string(),
  /** Device time in epoch milliseconds. */
  tokenReceivedAt: v.number(),
});

export type User = v.InferOutput<typeof userSchema>;
export type StoredSession = v.InferOutput<typeof storedSessionSchema>;

export async function readStoredSession(secureStore: SecureStore): Promise<StoredSession | null> {
  const text = await readSecureItem(secureStore, SECURE_STORE_KEY);
  return text === null ? null : (parseVersioned(text, storedSessionSchema) ?? null);
}

export function writeStoredSession(
  secureStore: SecureStore,
  session: StoredSession | null,
): Promise<void> {
  return session === null
    ? secureStore.removeItem(SECURE_STORE_KEY)
    : secureStore.setItem(
        SECURE_STORE_KEY,
        serializeVersioned(v.parse(storedSessionSchema, session)),
      );
}
