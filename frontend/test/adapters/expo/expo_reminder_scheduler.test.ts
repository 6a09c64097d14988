import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoReminderScheduler } from '@/adapters/expo/expo_reminder_scheduler';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('@/adapters/expo/expo_storage', () => ({}));

const ITEM = {
  key: 'mia:2027-03-01',
  title: 'Mia',
  body: 'MMR is due in 7 days',
  data: { profileId: 'mia' },
};
const FIRE_AT = Date.UTC(2027, 1, 22, 9);
const notifications = jest.mocked(Notifications);

/** Schedules `ITEM` and returns the request as the native module would hold it. */
async function scheduleItem() {
  await createExpoReminderScheduler().schedule(ITEM, FIRE_AT);
  return notifications.scheduleNotificationAsync.mock
    .lastCall?.[0] as Notifications.NotificationRequest;
}

async function launchByTap() {
  const response = {
    actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
    notification: { date: FIRE_AT, request: await scheduleItem() },
  };
  notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();
  createExpoReminderScheduler().subscribeToTaps(listener);
  return { listener, response };
}

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

it('schedules under the item key with a date trigger on the reminder channel', async () => {
  expect(await scheduleItem()).toMatchObject({
    identifier: ITEM.key,
    trigger: { type: 'date', date: FIRE_AT, channelId: 'reminders' },
  });
});

it('names the Android channel', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createExpoReminderScheduler().configureChannel('Erinnerungen');

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'reminders',
    expect.objectContaining({ name: 'Erinnerungen' }),
  );
});

it('lists the item and its time although iOS reports no absolute trigger', async () => {
  const request = await scheduleItem();
  notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...request, trigger: null },
  ]);

  expect(await createExpoReminderScheduler().listPending()).toEqual([
    { item: ITEM, fireAt: FIRE_AT },
  ]);
});

it('lists a reminder with an unreadable payload, so that it can be cancelled', async () => {
  const request = await scheduleItem();
  const content = { ...request.content, data: {} };
  notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ ...request, content }]);

  expect(await createExpoReminderScheduler().listPending()).toMatchObject([
    { item: { key: ITEM.key }, fireAt: 0 },
  ]);
});

it('removes delivered notifications along with the pending ones', async () => {
  await createExpoReminderScheduler().cancelAll();

  expect(notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('delivers the tap that launched the app', async () => {
  const { listener } = await launchByTap();

  expect(listener).toHaveBeenCalledWith(ITEM);
});

it('delivers the launching tap once when it also arrives as an event', async () => {
  const { listener, response } = await launchByTap();

  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('clears the launching tap, so that a reload does not repeat it', async () => {
  await launchByTap();

  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('shows a reminder that fires while the app is open', async () => {
  const notification = { date: FIRE_AT, request: await scheduleItem() };
  const handler = notifications.setNotificationHandler.mock.lastCall?.[0];

  expect(await handler?.handleNotification(notification)).toMatchObject({ shouldShowBanner: true });
});
