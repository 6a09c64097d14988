import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFamilySchedules } from '@/store/hooks/schedule_hooks';
import type { ProfileSchedule } from '@/store/schedules';

import { Banner } from '../../components/banner';
import { useMuting } from '../hooks/use_muting';
import { AppointmentQuestions } from './appointment_questions';
import { PermissionDeniedBanner, PermissionRequest } from './permission_notice';

export function HomeReminderNotices(): ReactElement {
  const schedules = useFamilySchedules();
  return (
    <>
      {schedules.map((profileSchedule) => (
        <AppointmentQuestions key={profileSchedule.records.profile.id} {...profileSchedule} />
      ))}
      <PermissionRequest />
      <PermissionDeniedBanner />
    </>
  );
}

interface ProfileReminderNoticesProps extends ProfileSchedule {
  /** True while the page asks another question, which the permission request waits for. */
  hasOtherQuestion: boolean;
}

export function ProfileReminderNotices(props: ProfileReminderNoticesProps): ReactElement | null {
  const { records, schedule, hasOtherQuestion } = props;
  const { profile } = records;
  const { t } = useTranslation();
  const { isMuted, toggleMuting } = useMuting(profile.id);
  // The first schedule appears on this page, straight after the first profile is added.
  const isOnlyProfile = useFamilySchedules().length === 1;
  if (profile.diedOn) return null;
  return (
    <>
      <AppointmentQuestions records={records} schedule={schedule} />
      {isOnlyProfile && !isMuted && !hasOtherQuestion && <PermissionRequest />}
      {isMuted && (
        <Banner
          icon="bell-off-outline"
          message={t('reminders.mute.notice', { name: profile.name })}
          actions={[{ label: t('reminders.mute.undo'), onPress: toggleMuting }]}
        />
      )}
    </>
  );
}
