import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { expoLayoutDirection } from '@/adapters/expo/expo_layout_direction';
import { expoStorage } from '@/adapters/expo/expo_storage';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('@/adapters/expo/expo_storage', () => ({
  expoStorage: jest.requireActual('@test/fakes/adapters/fake_storage').createFakeStorage(),
}));

beforeEach(async () => {
  jest.clearAllMocks();
  await expoStorage.removeItems(await expoStorage.getAllKeys());
});

it('forces right-to-left and reloads', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  await expoLayoutDirection.applyDirection('rtl');

  expect(forceRTL).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('keeps a left-to-right language from following a right-to-left system', async () => {
  const allowRTL = jest.spyOn(I18nManager, 'allowRTL');

  await expoLayoutDirection.applyDirection('ltr');

  expect(allowRTL).toHaveBeenCalledWith(false);
});

it('does not reload for the current direction', async () => {
  await expoLayoutDirection.applyDirection('ltr');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('does not reload again when the first reload had no effect', async () => {
  await expoLayoutDirection.applyDirection('rtl');
  await expoLayoutDirection.applyDirection('rtl');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
