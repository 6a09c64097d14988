import AsyncStorage from '@react-native-async-storage/async-storage';

import { expoStorage } from '@/adapters/expo/expo_storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

it('returns values in the order of the keys, with null for an absent key', async () => {
  await expoStorage.setItem('a', '1');
  await expoStorage.setItem('b', '2');

  expect(await expoStorage.getItems(['b', 'absent', 'a'])).toEqual(['2', null, '1']);
});

it('removes only the given keys', async () => {
  await expoStorage.setItem('a', '1');
  await expoStorage.setItem('b', '2');

  await expoStorage.removeItems(['a']);

  expect(await expoStorage.getAllKeys()).toEqual(['b']);
});
