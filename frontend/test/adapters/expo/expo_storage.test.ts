import AsyncStorage from '@react-native-async-storage/async-storage';

import { expoStorage } from '@/adapters/expo/expo_storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

it('returns null for an absent key', async () => {
  expect(await expoStorage.getItem('absent')).toBeNull();
});

it('removes only the given keys', async () => {
  await expoStorage.setItem('a', '1');
  await expoStorage.setItem('b', '2');

  await expoStorage.removeItems(['a']);

  expect(await expoStorage.getAllKeys()).toEqual(['b']);
});
