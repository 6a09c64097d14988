import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';

import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import { useFormatter } from '@/i18n/formatter_context';
import { useToday } from '@/store/hooks/schedule_hooks';

import { Banner } from '../../components/banner';
import { DateField } from '../../components/date_field';
import { FieldPair } from '../../components/field_pair';
import { TextField } from '../../components/text_field';
import { bindTextField, getFieldError } from '../../forms/form_fields';
import { useRowTitle } from '../../schedule/hooks/use_row_title';
import type { AppointmentFormValues } from '../appointment_form_values';
import { DoseChecklist } from './dose_checklist';

interface AppointmentFieldsProps {
  form: FormikProps<AppointmentFormValues>;
  rows: readonly ScheduleRow[];
}

export function AppointmentFields({ form, rows }: AppointmentFieldsProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const getRowTitle = useRowTitle();
  const { date, time, rowKeys } = form.values;
  const selectedRows = rows.filter(({ key }) => rowKeys.includes(key));
  const lastDueDate = [today, ...selectedRows.map(({ dueDate }) => dueDate)].sort().at(-1);
  const earlyRow = selectedRows.find(({ earliestDate }) => date >= today && date < earliestDate);
  return (
    <>
      <FieldPair>
        <DateField
          label={t('reminders.appointment.date')}
          value={date}
          suggestedValue={lastDueDate}
          minimum={today}
          error={getFieldError(form, 'date')}
          hasWarning={earlyRow !== undefined}
          onChange={(value) => void form.setFieldValue('date', value)}
        />
        <DateField
          mode="time"
          label={t('reminders.appointment.time')}
          value={time}
          error={getFieldError(form, 'time')}
          onChange={(value) => void form.setFieldValue('time', value)}
        />
      </FieldPair>
      {earlyRow && (
        <Banner
          variant="warning"
          message={t('reminders.appointment.tooEarly', {
            vaccine: getRowTitle(earlyRow),
            date: formatter.formatDate(earlyRow.earliestDate),
          })}
        />
      )}
      <TextField
        {...bindTextField(form, 'clinic')}
        label={t('dose.form.clinic')}
        autoCapitalize="words"
      />
      <DoseChecklist
        label={t('reminders.appointment.doses')}
        error={form.getFieldMeta('rowKeys').error}
        rows={rows}
        selectedKeys={rowKeys}
        onChange={(keys) => void form.setFieldValue('rowKeys', keys)}
      />
    </>
  );
}
