import { AppState, type AppStateStatus } from 'react-native';

import { expoAppLifecycle } from '@/adapters/expo/expo_app_lifecycle';

function collectChanges(states: AppStateStatus[]) {
  const changes: boolean[] = [];
  expoAppLifecycle.subscribe((isForeground) => changes.push(isForeground));
  states.forEach((state) => jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state));
  return changes;
}

it('reports leaving and returning once each', () => {
  expect(collectChanges(['inactive', 'background', 'active'])).toEqual([false, true]);
});

it('stays in the foreground under a system prompt', () => {
  expect(collectChanges(['inactive', 'active'])).toEqual([]);
});
