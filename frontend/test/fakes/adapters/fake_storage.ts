import type { KeyValueStorage } from '@/adapters/key_value_storage';
import type { SecureStore } from '@/adapters/secure_store';

import { createFaultInjector, type FaultInjector } from './fault_injector';

const STORAGE_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;
const SECURE_VALUE_LIMIT_BYTES = 2048;
const SECURE_KEY_PATTERN = /^[\w.-]+$/;

interface FakeStoreState {
  values: Map<string, string>;
  readFaults: FaultInjector;
  writeFaults: FaultInjector;
}

type FakeStorage = KeyValueStorage & FakeStoreState & { writtenKeys: string[] };
type FakeSecureStore = SecureStore & FakeStoreState;

function createStoreState(storeName: string): FakeStoreState {
  return {
    values: new Map(),
    readFaults: createFaultInjector(`${storeName} read`),
    writeFaults: createFaultInjector(`${storeName} write`),
  };
}

function assertValueSize(key: string, value: string, limitBytes: number): void {
  if (Buffer.byteLength(value) > limitBytes) {
    throw new Error(`Value of key "${key}" exceeds ${limitBytes} bytes`);
  }
}

function assertSecureKey(key: string): void {
  if (!SECURE_KEY_PATTERN.test(key)) {
    throw new Error(`Secure store key "${key}" does not match ${SECURE_KEY_PATTERN}`);
  }
}

export function createFakeStorage(): FakeStorage {
  const state = createStoreState('storage');
  const { values, readFaults, writeFaults } = state;
  const writtenKeys: string[] = [];
  return {
    ...state,
    writtenKeys,
    async getItem(key) {
      readFaults.throwIfScheduled();
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      writeFaults.throwIfScheduled();
      assertValueSize(key, value, STORAGE_VALUE_LIMIT_BYTES);
      values.set(key, value);
      writtenKeys.push(key);
    },
    async removeItems(keys) {
      writeFaults.throwIfScheduled();
      keys.forEach((key) => values.delete(key));
    },
    async getAllKeys() {
      readFaults.throwIfScheduled();
      return [...values.keys()];
    },
  };
}

export function createFakeSecureStore(): FakeSecureStore {
  const state = createStoreState('secure store');
  const { values, readFaults, writeFaults } = state;
  return {
    ...state,
    async getItem(key) {
      assertSecureKey(key);
      readFaults.throwIfScheduled();
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      assertSecureKey(key);
      assertValueSize(key, value, SECURE_VALUE_LIMIT_BYTES);
      writeFaults.throwIfScheduled();
      values.set(key, value);
    },
    async removeItem(key) {
      assertSecureKey(key);
      writeFaults.throwIfScheduled();
      values.delete(key);
    },
  };
}
