import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';

import type { PendingReminder, ReminderItem, ReminderScheduler } from '../reminder_scheduler';
import type { Unsubscribe } from '../subscription';
import {
  getNotificationPermission,
  requestNotificationPermission,
} from './notification_permission';

const CHANNEL_ID = 'reminders';

/** `fireAt` travels in the payload, because iOS reports a date trigger back as a relative interval. */
const payloadSchema = v.object({ fireAt: v.number(), itemData: v.record(v.string(), v.string()) });

/** An unreadable payload yields `fireAt` 0, which matches no plan, so the reminder gets replaced. */
function parseRequest({ identifier, content }: Notifications.NotificationRequest): PendingReminder {
  const { fireAt, itemData } = v.is(payloadSchema, content.data)
    ? content.data
    : { fireAt: 0, itemData: {} };
  const item = {
    key: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    data: itemData,
  };
  return { item, fireAt };
}

async function configureChannel(channelName: string): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function scheduleReminder(item: ReminderItem, fireAt: number): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: item.key,
    content: {
      title: item.title,
      body: item.body,
      sound: true,
      data: { fireAt, itemData: item.data },
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
}

function subscribeToTaps(listener: (item: ReminderItem) => void): Unsubscribe {
  // The tap that launched the app can arrive both as the last response and as an event.
  let lastTapId: string | undefined;

  function deliverTap({ notification }: Notifications.NotificationResponse): void {
    const tapId = `${notification.request.identifier}:${notification.date}`;
    Notifications.clearLastNotificationResponse();
    if (tapId !== lastTapId) {
      lastTapId = tapId;
      listener(parseRequest(notification.request).item);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    deliverTap(launchResponse);
  }
  return () => subscription.remove();
}

export function createExpoReminderScheduler(): ReminderScheduler {
  // Without a handler, a reminder that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    configureChannel,
    schedule: scheduleReminder,
    cancel: (key) => Notifications.cancelScheduledNotificationAsync(key),
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    listPending: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(parseRequest),
    permission: () => getNotificationPermission(CHANNEL_ID),
    requestPermission: () => requestNotificationPermission(CHANNEL_ID),
    subscribeToTaps,
  };
}
