import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticEffect, Haptics } from '../haptics';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const expoHaptics: Haptics = {
  // A failure to vibrate must not fail the action that it accompanies.
  play: (effect) => void EFFECTS[effect]().catch(() => undefined),
};
