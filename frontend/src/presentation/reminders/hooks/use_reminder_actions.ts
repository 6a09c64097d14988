import { useTranslation } from 'react-i18next';

import type { ProfileRecords } from '@/domain/records/record_types';
import { useProfileSchedule } from '@/store/hooks/schedule_hooks';

import type { SheetAction } from '../../components/action_sheet';
import { useCalendarExport } from './use_calendar_export';
import { useMuting } from './use_muting';

/** The entries of a profile's menu that change no record, so that viewers have them too. */
export function useReminderActions(records: ProfileRecords): SheetAction[] {
  const { profile } = records;
  const { t } = useTranslation();
  const schedule = useProfileSchedule(profile.id);
  const exportCalendar = useCalendarExport();
  const { isMuted, toggleMuting } = useMuting(profile.id);
  if (!schedule || profile.diedOn) return [];
  return [
    {
      icon: isMuted ? 'bell-outline' : 'bell-off-outline',
      label: t(isMuted ? 'reminders.mute.undo' : 'reminders.mute.action'),
      description: t('reminders.mute.hint'),
      onPress: toggleMuting,
    },
    {
      icon: 'calendar-export',
      label: t('reminders.calendar.export'),
      description: t('reminders.calendar.exportHint'),
      onPress: () => exportCalendar(profile.name, [{ records, schedule }]),
    },
  ];
}
