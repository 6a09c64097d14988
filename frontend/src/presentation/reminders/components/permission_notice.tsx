import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceValue } from '@/store/hooks/device_hooks';
import { IS_PERMISSION_POSTPONED } from '@/store/reminders/reminder_values';
import { useServices } from '@/store/services_context';

import { Banner } from '../../components/banner';
import { useActionRunner } from '../../hooks/use_action_runner';
import { useNotificationPermission } from '../hooks/use_notification_permission';

/** Gives the reason for the notification permission before the system's prompt. */
export function PermissionRequest(): ReactElement | null {
  const { t } = useTranslation();
  const { deviceValues } = useServices();
  const { runAction } = useActionRunner();
  const { status, enableNotifications } = useNotificationPermission();
  const isPostponed = useDeviceValue(IS_PERMISSION_POSTPONED);
  if (status !== 'undetermined' || isPostponed) return null;
  return (
    <Banner
      icon="bell-ring-outline"
      title={t('reminders.permission.title')}
      message={t('reminders.permission.reason')}
      actions={[
        { label: t('reminders.permission.allow'), onPress: enableNotifications },
        {
          label: t('reminders.permission.postpone'),
          onPress: () => runAction(() => deviceValues.set(IS_PERMISSION_POSTPONED, true)),
        },
      ]}
    />
  );
}

export function PermissionDeniedBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { status, enableNotifications } = useNotificationPermission();
  if (status !== 'denied') return null;
  return (
    <Banner
      variant="warning"
      icon="bell-off-outline"
      title={t('reminders.permission.deniedTitle')}
      message={t('reminders.permission.denied')}
      actions={[{ label: t('common.openSettings'), onPress: enableNotifications }]}
    />
  );
}
