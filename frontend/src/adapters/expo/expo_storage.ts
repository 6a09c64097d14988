import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../key_value_storage';

export const expoStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
