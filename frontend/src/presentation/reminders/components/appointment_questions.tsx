import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAdapters } from '@/adapters/adapters_context';
import { toLocalTime } from '@/domain/dates/local_time';
import type { Profile } from '@/domain/records/record_types';
import { type Booking, getStartTime, listBookings } from '@/domain/reminders/appointments';
import { useFormatter } from '@/i18n/formatter_context';
import { useCanEdit } from '@/store/hooks/family_hooks';
import { useToday } from '@/store/hooks/schedule_hooks';
import type { ProfileSchedule } from '@/store/schedules';
import { useServices } from '@/store/services_context';

import { Banner } from '../../components/banner';
import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { useCurrentTime } from '../../hooks/use_current_time';
import { formatDoseNames } from '../dose_names';

interface AppointmentQuestionProps extends Booking {
  profile: Profile;
}

function AppointmentQuestion(props: AppointmentQuestionProps): ReactElement | null {
  const { profile, appointment, rows } = props;
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const services = useServices();
  const names = useCatalogueNames();
  const today = useToday();
  const { clock } = useAdapters();
  const time = toLocalTime(useCurrentTime(clock), clock.getTimeZone());
  const showToast = useToast();
  const { runAction } = useActionRunner();
  if (getStartTime(appointment) > getStartTime({ date: today, time })) return null;

  const params = { profileId: profile.id, rowKey: rows[0].key };
  // A visit takes only vaccines of the catalogue.
  const logPageName = rows[0].vaccineId === null ? 'LogDose' : 'LogVisit';

  async function removeAppointment(): Promise<void> {
    await services.records.delete('appointment', appointment.id);
    showToast(t('reminders.question.dismissed'), 'info');
  }

  return (
    <Banner
      icon="calendar-question"
      title={t('reminders.question.title')}
      message={t('reminders.question.message', {
        name: profile.name,
        date: formatter.formatNearDate(appointment.date, today),
        vaccines: formatDoseNames(t, names, rows),
      })}
      actions={[
        {
          label: t('reminders.question.given'),
          onPress: () => navigation.navigate(logPageName, params),
        },
        { label: t('common.no'), onPress: () => runAction(removeAppointment) },
        {
          label: t('reminders.question.rebook'),
          onPress: () => navigation.navigate('BookAppointment', params),
        },
      ]}
    />
  );
}

/** Asks about each appointment that has passed while its doses are still open. */
export function AppointmentQuestions({ records, schedule }: ProfileSchedule): ReactElement | null {
  if (!useCanEdit()) return null;
  return (
    <>
      {listBookings(records, schedule.rows).map((booking) => (
        <AppointmentQuestion key={booking.appointment.id} profile={records.profile} {...booking} />
      ))}
    </>
  );
}
