import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/adapters/key_value_storage';

import type { UserStorage } from './persistence/user_storage';
import { parseVersioned, serializeVersioned } from './persistence/versioned_json';

const APPEARANCES = ['system', 'light', 'dark'] as const;
export const REMINDER_LEAD_DAYS = [1, 3, 7, 14] as const;

const preferencesSchema = v.object({
  hasSeenWelcome: v.boolean(),
  /** Null follows the device's language. */
  language: v.nullable(v.string()),
  appearance: v.picklist(APPEARANCES),
  reminderLeadDays: v.picklist(REMINDER_LEAD_DAYS),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

const STORAGE_KEY = 'preferences';

const DEFAULT_PREFERENCES: Preferences = {
  hasSeenWelcome: false,
  language: null,
  appearance: 'system',
  reminderLeadDays: 7,
};

/** Settings of the device. They hold nothing personal, so they are readable before sign-in. */
export class DevicePreferences {
  readonly store = createStore<Preferences>(() => DEFAULT_PREFERENCES);

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly writeQueue: Pick<UserStorage, 'enqueue'>,
  ) {}

  load(): Promise<void> {
    return this.writeQueue.enqueue(async () => {
      const text = await this.storage.getItem(STORAGE_KEY);
      const preferences = text === null ? undefined : parseVersioned(text, preferencesSchema);
      this.store.setState(preferences ?? DEFAULT_PREFERENCES);
    });
  }

  update(changes: Partial<Preferences>): Promise<void> {
    return this.writeQueue.enqueue(async () => {
      const preferences = { ...this.store.getState(), ...changes };
      await this.storage.setItem(STORAGE_KEY, serializeVersioned(preferences));
      this.store.setState(preferences);
    });
  }
}
