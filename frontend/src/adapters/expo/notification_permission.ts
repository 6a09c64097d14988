import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionStatus } from '../permission';
import { expoStorage } from './expo_storage';

const PROMPT_SHOWN_KEY = 'device.notificationPromptShown';

async function isChannelBlocked(channelId: string): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(channelId);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export async function getNotificationPermission(channelId: string): Promise<PermissionStatus> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) {
    return (await isChannelBlocked(channelId)) ? 'denied' : 'granted';
  }
  if (status === Notifications.PermissionStatus.UNDETERMINED) {
    return 'undetermined';
  }
  // Android 13 and later report `denied` with `canAskAgain` both before the first prompt and after one refusal.
  const isBeforeFirstPrompt =
    canAskAgain && !granted && (await expoStorage.getItem(PROMPT_SHOWN_KEY)) === null;
  return isBeforeFirstPrompt ? 'undetermined' : 'denied';
}

export async function requestNotificationPermission(channelId: string): Promise<PermissionStatus> {
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  await expoStorage.setItem(PROMPT_SHOWN_KEY, 'true');
  return getNotificationPermission(channelId);
}
