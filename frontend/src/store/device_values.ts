import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import type { UserStorage } from './persistence/user_storage';

/** Declares an encrypted value that belongs to the signed-in user and is never synced. */
export interface DeviceValue<Value> {
  name: string;
  schema: v.GenericSchema<unknown, Value>;
  defaultValue: NoInfer<Value>;
  /** If set, the value is erased with this profile. */
  profileId?: string;
}

const NAME_PREFIX = 'values/';

function getProfilePrefix(profileId: string): string {
  return `${NAME_PREFIX}${profileId}/`;
}

function getStorageName({ name, profileId }: Pick<DeviceValue<unknown>, 'name' | 'profileId'>) {
  return (profileId === undefined ? NAME_PREFIX : getProfilePrefix(profileId)) + name;
}

export class DeviceValues {
  /** The stored values by storage name, before validation against their own schemas. */
  readonly store = createStore<{ values: ReadonlyMap<string, unknown> }>(() => ({
    values: new Map(),
  }));

  constructor(private readonly storage: UserStorage) {}

  async load(): Promise<void> {
    const names = await this.storage.listNames(NAME_PREFIX);
    const entries = await Promise.all(
      names.map(async (name) => [name, await this.storage.read(name, v.unknown())] as const),
    );
    this.store.setState({ values: new Map(entries.filter(([, value]) => value !== undefined)) });
  }

  unload(): void {
    this.store.setState({ values: new Map() });
  }

  /** Returns the same object until the value is written; `defaultValue` if absent or invalid. */
  get<Value>(definition: DeviceValue<Value>): Value {
    const storedValue = this.store.getState().values.get(getStorageName(definition));
    const isValid =
      storedValue !== undefined && v.safeParse(definition.schema, storedValue).success;
    return isValid ? (storedValue as Value) : definition.defaultValue;
  }

  set<Value>(definition: DeviceValue<Value>, value: NoInfer<Value>): Promise<void> {
    return this.update(definition, () => value);
  }

  update<Value>(
    definition: DeviceValue<Value>,
    getNextValue: (value: Value) => NoInfer<Value>,
  ): Promise<void> {
    const name = getStorageName(definition);
    return this.storage.enqueue(async () => {
      const { values } = this.store.getState();
      const currentValue = this.get(definition);
      const nextValue = getNextValue(currentValue);
      const isStoredValueInvalid = values.has(name) && values.get(name) !== currentValue;
      if (isStoredValueInvalid) {
        await this.storage.quarantine(name);
      }
      await this.storage.write(name, nextValue);
      this.store.setState({ values: new Map(values).set(name, nextValue) });
    });
  }

  remove<Value>(definition: DeviceValue<Value>): Promise<void> {
    const name = getStorageName(definition);
    return this.storage.enqueue(async () => {
      await this.storage.remove([name]);
      this.evictValues((candidate) => candidate === name);
    });
  }

  eraseProfile(profileId: string): Promise<void> {
    const prefix = getProfilePrefix(profileId);
    return this.storage.enqueue(async () => {
      await this.storage.removeByPrefix(prefix);
      this.evictValues((name) => name.startsWith(prefix));
    });
  }

  private evictValues(isRemoved: (name: string) => boolean): void {
    this.store.setState(({ values }) => ({
      values: new Map([...values].filter(([name]) => !isRemoved(name))),
    }));
  }
}
