import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import { LANGUAGES } from '@/i18n/languages';
import { REMINDER_LEAD_DAYS } from '@/store/preferences';

import { CardList } from '../../components/card';
import { ListRow } from '../../components/list_row';
import { SectionHeader } from '../../components/section_header';
import { useNotificationPermission } from '../../reminders/hooks/use_notification_permission';
import { PreferenceRow } from './preference_row';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, { nativeName }]) => ({
  value,
  label: nativeName,
}));

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('settings.sections.preferences')} />
      <CardList>
        <PreferenceRow
          name="language"
          icon="translate"
          title={t('settings.language')}
          options={[{ value: null, label: t('settings.sameAsPhone') }, ...LANGUAGE_OPTIONS]}
        />
        <PreferenceRow
          name="appearance"
          icon="theme-light-dark"
          title={t('settings.appearance.title')}
          options={[
            { value: 'system', label: t('settings.sameAsPhone'), icon: 'cellphone' },
            { value: 'light', label: t('settings.appearance.light'), icon: 'white-balance-sunny' },
            { value: 'dark', label: t('settings.appearance.dark'), icon: 'weather-night' },
          ]}
        />
        <PreferenceRow
          name="reminderLeadDays"
          icon="calendar-clock-outline"
          title={t('settings.leadTime.title')}
          options={REMINDER_LEAD_DAYS.map((count) => ({
            value: count,
            label: t('settings.leadTime.value', { count }),
          }))}
        />
        <NotificationsRow />
      </CardList>
    </>
  );
}

function NotificationsRow(): ReactElement {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const { status, enableNotifications } = useNotificationPermission();
  return (
    <ListRow
      icon={status === 'denied' ? 'bell-off-outline' : 'bell-outline'}
      title={t('settings.notifications.title')}
      subtitle={status ? t(`settings.notifications.${status}`) : undefined}
      onPress={() =>
        void (status === 'granted' ? links.openSystemSettings() : enableNotifications())
      }
    />
  );
}
