import type { GenericSchema } from 'valibot';

import type { ServiceAdapters } from '@/adapters/adapters';
import { convertError } from '@/api/service_error';
import { createId } from '@/domain/records/record_ids';

import { SerialQueue } from '../serial_queue';
import { readSecureItem } from './secure_store_retry';
import { parseVersioned, serializeVersioned } from './versioned_json';

type StorageAdapters = Pick<ServiceAdapters, 'cipher' | 'files' | 'secureStore' | 'storage'>;

interface OpenUser {
  id: string;
  encryptionKey: string;
}

const QUARANTINE_PREFIX = 'unreadable/';

const getUserPrefix = (userId: string): string => `users/${userId}/`;
const getUserDirectory = (userId: string): string => `users/${userId}`;
const getSecureStoreKey = (userId: string): string => `encryption-key.${userId}`;

/** The signed-in user's encrypted values, addressed by name. Writers call it inside `enqueue`. */
export class UserStorage {
  private readonly queue = new SerialQueue();
  private user: OpenUser | null = null;

  constructor(private readonly adapters: StorageAdapters) {}

  /** Runs `task` after all earlier tasks. An adapter's error becomes `storage_failed`. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.queue.run(task).catch((error: unknown) => {
      throw convertError(error, 'storage_failed');
    });
  }

  async open(userId: string): Promise<void> {
    const { cipher, secureStore } = this.adapters;
    let encryptionKey = await readSecureItem(secureStore, getSecureStoreKey(userId));
    if (encryptionKey === null) {
      encryptionKey = await cipher.generateKey();
      await secureStore.setItem(getSecureStoreKey(userId), encryptionKey);
    }
    this.user = { id: userId, encryptionKey };
  }

  close(): void {
    this.user = null;
  }

  /** Deletes the key, the values (quarantined ones too) and the files of `userId`. */
  async erase(userId: string): Promise<void> {
    const { files, secureStore, storage } = this.adapters;
    await secureStore.removeItem(getSecureStoreKey(userId));
    await storage.removeItems(await this.listKeys(getUserPrefix(userId)));
    await files.deleteDirectory(getUserDirectory(userId));
  }

  /** The relative path of the user's private files. */
  getDirectory(): string {
    return getUserDirectory(this.getUser().id);
  }

  async listNames(namePrefix: string): Promise<string[]> {
    const userPrefix = this.getKey('');
    const keys = await this.listKeys(userPrefix + namePrefix);
    return keys.map((key) => key.slice(userPrefix.length));
  }

  /** Resolves to undefined for an absent value, and for an unreadable one, which it quarantines. */
  async read<Value>(
    name: string,
    schema: GenericSchema<unknown, Value>,
  ): Promise<Value | undefined> {
    const { cipher, storage } = this.adapters;
    const ciphertext = await storage.getItem(this.getKey(name));
    if (ciphertext === null) {
      return undefined;
    }
    const value = await cipher.decrypt(ciphertext, this.getUser().encryptionKey).then(
      (text) => parseVersioned(text, schema),
      () => undefined,
    );
    if (value === undefined) {
      await this.quarantine(name);
    }
    return value;
  }

  write(name: string, value: unknown): Promise<void> {
    return this.writeSerialized(name, serializeVersioned(value));
  }

  /** `text` is a result of `serializeVersioned`. */
  async writeSerialized(name: string, text: string): Promise<void> {
    const { cipher, storage } = this.adapters;
    const ciphertext = await cipher.encrypt(text, this.getUser().encryptionKey);
    await storage.setItem(this.getKey(name), ciphertext);
  }

  async remove(names: readonly string[]): Promise<void> {
    if (names.length > 0) {
      await this.adapters.storage.removeItems(names.map((name) => this.getKey(name)));
    }
  }

  /** Moves a value to a unique name that nothing overwrites. */
  async quarantine(name: string): Promise<void> {
    const { storage } = this.adapters;
    const ciphertext = await storage.getItem(this.getKey(name));
    if (ciphertext !== null) {
      await storage.setItem(this.getKey(`${QUARANTINE_PREFIX}${name}/${createId()}`), ciphertext);
      await this.remove([name]);
    }
  }

  /** Deletes the values whose name starts with `namePrefix`, quarantined ones too. */
  async removeByPrefix(namePrefix: string): Promise<void> {
    await this.remove([
      ...(await this.listNames(namePrefix)),
      ...(await this.listNames(QUARANTINE_PREFIX + namePrefix)),
    ]);
  }

  private async listKeys(keyPrefix: string): Promise<string[]> {
    const keys = await this.adapters.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(keyPrefix));
  }

  private getKey(name: string): string {
    return getUserPrefix(this.getUser().id) + name;
  }

  private getUser(): OpenUser {
    if (this.user === null) {
      throw new Error('UserStorage is closed: no user is signed in');
    }
    return this.user;
  }
}
