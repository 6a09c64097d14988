import * as yup from 'yup';

import type { CalendarDate } from '@/domain/dates/calendar_date';
import { LIMITS } from '@/domain/records/limits';
import { type Lifespan, validateNotAfterDeath } from '@/domain/schedule/date_validation';
import type { Formatter } from '@/i18n/formatter';

import { createDateSchema } from '../forms/date_rules';
import { createTextSchema } from '../forms/text_rules';
import type { Visit } from './hooks/use_visit';

export interface AppointmentFormValues {
  /** Empty until chosen. */
  date: CalendarDate;
  time: string;
  clinic: string;
  rowKeys: string[];
}

export function getAppointmentValues({ appointment, suggestedRows }: Visit): AppointmentFormValues {
  return {
    date: appointment?.date ?? '',
    time: appointment?.time ?? '',
    clinic: appointment?.clinic ?? '',
    rowKeys: suggestedRows.map(({ key }) => key),
  };
}

export function createAppointmentSchema(
  formatter: Formatter,
  { diedOn }: Lifespan,
  today: CalendarDate,
): yup.AnyObjectSchema {
  const { t } = formatter;
  return yup.object({
    date: createDateSchema(formatter, (date) => validateNotAfterDeath(date, diedOn))
      .required(t('reminders.appointment.dateRequired'))
      .test('not-past', t('reminders.appointment.dateInPast'), (date) => !date || date >= today),
    time: yup.string().required(t('reminders.appointment.timeRequired')),
    clinic: createTextSchema(t, LIMITS.shortTextLength),
    rowKeys: yup.array().min(1, t('reminders.appointment.doseRequired')),
  });
}
