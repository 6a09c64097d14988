import { addNetworkStateListener, type NetworkState } from 'expo-network';

import { expoNetwork } from '@/adapters/expo/expo_network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

function reportState(state: NetworkState) {
  const listener = jest.fn();
  expoNetwork.subscribe(listener);
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0](state);
  return listener;
}

it('is online on a network without internet access', () => {
  expect(reportState({ isConnected: true, isInternetReachable: false })).toHaveBeenCalledWith(true);
});

it('reports a lost connection', () => {
  expect(reportState({ isConnected: false })).toHaveBeenCalledWith(false);
});
