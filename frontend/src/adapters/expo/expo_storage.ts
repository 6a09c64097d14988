import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/adapters/key_value_storage';

export const expoStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  async getItems(keys) {
    // The native modules reject an empty list of keys.
    if (keys.length === 0) {
      return [];
    }
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  async removeItems(keys) {
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys);
    }
  },
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
