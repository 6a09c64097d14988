import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import type { SplashScreen } from '../splash_screen';

export function createExpoSplashScreen(): SplashScreen {
  void preventAutoHideAsync();
  return { hide };
}
