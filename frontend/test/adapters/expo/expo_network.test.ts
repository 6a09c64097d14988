import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { expoNetwork } from '@/adapters/expo/expo_network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

it('is online on a network without internet access', async () => {
  jest
    .mocked(getNetworkStateAsync)
    .mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await expoNetwork.isOnline()).toBe(true);
});

it('reports a lost connection', () => {
  const listener = jest.fn();
  expoNetwork.subscribe(listener);

  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });

  expect(listener).toHaveBeenCalledWith(false);
});
