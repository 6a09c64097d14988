import type { TFunction } from 'i18next';
import * as yup from 'yup';

import type { CalendarDate } from '@/domain/dates/calendar_date';
import { LIMITS } from '@/domain/records/limits';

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

export function createAppointmentSchema(t: TFunction, today: CalendarDate): yup.AnyObjectSchema {
  return yup.object({
    date: yup
      .string()
      .required(t('reminders.appointment.dateRequired'))
      .test('not-past', t('reminders.appointment.dateInPast'), (date) => !date || date >= today),
    time: yup.string().required(t('reminders.appointment.timeRequired')),
    clinic: createTextSchema(t, LIMITS.shortTextLength),
    rowKeys: yup.array().min(1, t('reminders.appointment.doseRequired')),
  });
}
