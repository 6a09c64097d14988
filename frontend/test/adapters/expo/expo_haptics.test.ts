import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { expoHaptics } from '@/adapters/expo/expo_haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

it('plays the system success feedback', () => {
  expoHaptics.play('success');

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success);
});
