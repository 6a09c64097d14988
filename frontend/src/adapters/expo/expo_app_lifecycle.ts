import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../app_lifecycle';

/** iOS reports `inactive` under a system prompt, while the app is still on screen. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const expoAppLifecycle: AppLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    let isForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) !== isForeground) {
        isForeground = !isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
