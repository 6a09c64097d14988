import { preventAutoHideAsync } from 'expo-splash-screen';

import { createExpoSplashScreen } from '@/adapters/expo/expo_splash_screen';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

it('holds the launch screen from its creation', () => {
  createExpoSplashScreen();

  expect(preventAutoHideAsync).toHaveBeenCalled();
});
