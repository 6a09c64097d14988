import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../key_value_storage';

export const expoStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  getItems: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
