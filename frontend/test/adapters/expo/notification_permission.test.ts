import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoStorage } from '@/adapters/expo/expo_storage';
import {
  getNotificationPermission,
  requestNotificationPermission,
} from '@/adapters/expo/notification_permission';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('@/adapters/expo/expo_storage', () => ({
  expoStorage: jest.requireActual('@test/fakes/adapters/fake_storage').createFakeStorage(),
}));

function setNativeResponse(status: string, { granted = false, canAskAgain = true } = {}) {
  const response = { status, granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(response);
}

beforeEach(async () => expoStorage.removeItems(await expoStorage.getAllKeys()));
afterEach(() => jest.restoreAllMocks());

it.each(['granted', 'undetermined'])('passes on the status %s', async (status) => {
  setNativeResponse(status);

  expect(await getNotificationPermission('reminders')).toBe(status);
});

it('is denied when the system will not ask again', async () => {
  setNativeResponse('denied', { canAskAgain: false });

  expect(await getNotificationPermission('reminders')).toBe('denied');
});

it('is undetermined on Android 13 before the first prompt, although the module says denied', async () => {
  setNativeResponse('denied');

  expect(await getNotificationPermission('reminders')).toBe('undetermined');
});

it('is denied on Android 13 after one refusal', async () => {
  setNativeResponse('denied');

  await requestNotificationPermission('reminders');

  expect(await getNotificationPermission('reminders')).toBe('denied');
});

it('is denied when the Android channel is switched off', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setNativeResponse('granted', { granted: true });
  const channel = {
    importance: Notifications.AndroidImportance.NONE,
  } as Notifications.NotificationChannel;
  jest.mocked(Notifications.getNotificationChannelAsync).mockResolvedValue(channel);

  expect(await getNotificationPermission('reminders')).toBe('denied');
});
