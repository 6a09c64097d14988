import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { expoSecureStore } from '@/adapters/expo/expo_secure_store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores a secret that is readable after the first unlock, on this device only', async () => {
  await expoSecureStore.setItem('token', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('rejects on a keychain error instead of reporting an absent key', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(expoSecureStore.getItem('token')).rejects.toThrow('not allowed');
});
