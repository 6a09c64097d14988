import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAdapters } from '@/adapters/adapters_context';
import type { PermissionStatus } from '@/adapters/permission';
import { useServices } from '@/store/services_context';

import { useActionRunner } from '../../hooks/use_action_runner';

interface NotificationPermissionState {
  /** Null until known. It is read again whenever the app returns to the foreground. */
  status: PermissionStatus | null;
  /** Shows the system's prompt or, after a refusal, opens the system settings. */
  enableNotifications: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const { notificationPermission } = useServices();
  const { runAction } = useActionRunner();
  const status = useStore(notificationPermission.store);
  return {
    status,
    enableNotifications: () =>
      runAction(() =>
        status === 'denied'
          ? links.openSystemSettings()
          : notificationPermission.request(t('reminders.channelName')),
      ),
  };
}
