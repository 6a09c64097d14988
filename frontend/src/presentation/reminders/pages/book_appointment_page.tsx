import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '@/domain/records/record_ids';
import { listBookedDiseaseIds } from '@/domain/reminders/appointments';
import { useFormatter } from '@/i18n/formatter_context';
import { useToday } from '@/store/hooks/schedule_hooks';
import { useServices } from '@/store/services_context';

import { DeleteRecordButton } from '../../components/delete_record_button';
import { FormScreen } from '../../components/form_screen';
import { NotFoundScreen } from '../../components/not_found_screen';
import { ProfileHeading } from '../../components/profile_heading';
import { Text } from '../../components/text';
import { trimToNull } from '../../forms/text_rules';
import { usePageForm } from '../../forms/use_page_form';
import type { PageProps } from '../../navigation/route_types';
import { createAppointmentSchema, getAppointmentValues } from '../appointment_form_values';
import { AppointmentFields } from '../components/appointment_fields';
import { useVisit, type Visit } from '../hooks/use_visit';

function AppointmentForm({ visit }: { visit: Visit }): ReactElement {
  const { records, rows, appointment } = visit;
  const formatter = useFormatter();
  const { t } = formatter;
  const services = useServices();
  const [id] = useState(() => appointment?.id ?? createId());
  const storedAppointment = records.appointments.find((stored) => stored.id === id);
  const form = usePageForm({
    initialValues: getAppointmentValues(visit),
    storedValues:
      storedAppointment && getAppointmentValues({ ...visit, appointment: storedAppointment }),
    validationSchema: createAppointmentSchema(formatter, records.profile, useToday()),
    onSave: async ({ date, time, clinic, rowKeys }, { closePage }) => {
      const diseaseIds = listBookedDiseaseIds(rows.filter(({ key }) => rowKeys.includes(key)));
      const profileId = records.profile.id;
      await services.records.save({
        appointment: [{ id, profileId, diseaseIds, date, time, clinic: trimToNull(clinic) }],
      });
      closePage(t('reminders.appointment.saved'));
    },
  });

  async function deleteAppointment(): Promise<void> {
    await services.records.delete('appointment', id);
    form.closePage(t('reminders.appointment.deleted'));
  }

  return (
    <FormScreen
      title={t(appointment ? 'reminders.appointment.title' : 'reminders.appointment.book')}
      form={form}
      saveLabel={t('reminders.appointment.save')}
    >
      <ProfileHeading profile={records.profile} />
      <Text variant="secondary">{t('reminders.appointment.intro')}</Text>
      <AppointmentFields form={form} rows={rows} />
      {appointment && (
        <DeleteRecordButton
          label={t('reminders.appointment.delete')}
          dialogTitle={t('reminders.appointment.deleteTitle')}
          dialogMessage={t('reminders.appointment.deleteMessage')}
          onDelete={deleteAppointment}
        />
      )}
    </FormScreen>
  );
}

export function BookAppointmentPage({ route }: PageProps<'BookAppointment'>): ReactElement {
  const { t } = useTranslation();
  const visit = useVisit(route.params.profileId, route.params.rowKey);
  if (!visit) return <NotFoundScreen title={t('reminders.appointment.title')} />;
  return <AppointmentForm visit={visit} />;
}
