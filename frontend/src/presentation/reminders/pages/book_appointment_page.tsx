import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '@/domain/records/record_ids';
import { listBookedDiseaseIds } from '@/domain/reminders/appointments';
import { useToday } from '@/store/hooks/schedule_hooks';
import { useServices } from '@/store/services_context';

import { Button } from '../../components/button';
import { DeleteRecordButton } from '../../components/delete_record_button';
import { NotFoundScreen } from '../../components/not_found_screen';
import { ProfileHeading } from '../../components/profile_heading';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { trimToNull } from '../../forms/text_rules';
import { useActionRunner } from '../../hooks/use_action_runner';
import { useDiscardGuard } from '../../hooks/use_discard_guard';
import type { PageProps } from '../../navigation/route_types';
import {
  type AppointmentFormValues,
  createAppointmentSchema,
  getAppointmentValues,
} from '../appointment_form_values';
import { AppointmentFields } from '../components/appointment_fields';
import { useVisit, type Visit } from '../hooks/use_visit';

function AppointmentForm({ visit }: { visit: Visit }): ReactElement {
  const { records, rows, appointment } = visit;
  const { t } = useTranslation();
  const services = useServices();
  const { runAction, isRunning } = useActionRunner();
  const [id] = useState(() => appointment?.id ?? createId());
  const form = useFormik({
    initialValues: getAppointmentValues(visit),
    validationSchema: createAppointmentSchema(t, useToday()),
    onSubmit: (values): Promise<void> => runAction(() => saveAppointment(values)),
  });
  const { discardDialog, closePage } = useDiscardGuard(form.dirty);

  async function saveAppointment(values: AppointmentFormValues): Promise<void> {
    const { date, time, clinic, rowKeys } = values;
    const diseaseIds = listBookedDiseaseIds(rows.filter(({ key }) => rowKeys.includes(key)));
    const profileId = records.profile.id;
    await services.records.save({
      appointment: [{ id, profileId, diseaseIds, date, time, clinic: trimToNull(clinic) }],
    });
    closePage(t('reminders.appointment.saved'));
  }

  async function deleteAppointment(): Promise<void> {
    await services.records.delete('appointment', id);
    closePage(t('reminders.appointment.deleted'));
  }

  return (
    <Screen
      title={t(appointment ? 'reminders.appointment.title' : 'reminders.appointment.book')}
      leading="close"
      submitCount={form.submitCount}
      footer={
        <Button
          icon="check"
          label={t('reminders.appointment.save')}
          isLoading={isRunning}
          onPress={form.submitForm}
        />
      }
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
      {discardDialog}
    </Screen>
  );
}

export function BookAppointmentPage({ route }: PageProps<'BookAppointment'>): ReactElement {
  const { t } = useTranslation();
  const visit = useVisit(route.params.profileId, route.params.rowKey);
  if (!visit) return <NotFoundScreen title={t('reminders.appointment.title')} />;
  return <AppointmentForm visit={visit} />;
}
