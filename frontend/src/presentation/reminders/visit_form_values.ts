import * as yup from 'yup';

import type { CalendarDate } from '@/domain/dates/calendar_date';
import { LIMITS } from '@/domain/records/limits';
import { type Lifespan, validateEventDate } from '@/domain/schedule/date_validation';
import type { Formatter } from '@/i18n/formatter';

import { createDoseSchema } from '../dose/dose_form_values';
import { createTextSchema } from '../forms/text_rules';
import type { Visit } from './hooks/use_visit';

export interface VisitFormValues {
  dateGiven: CalendarDate;
  clinic: string;
  rowKeys: string[];
  /** One for each of the visit's rows, in their order. */
  lots: string[];
}

export function getVisitValues(visit: Visit, today: CalendarDate): VisitFormValues {
  const { appointment, rows, suggestedRows } = visit;
  return {
    dateGiven: appointment && appointment.date < today ? appointment.date : today,
    clinic: appointment?.clinic ?? '',
    rowKeys: suggestedRows.map(({ key }) => key),
    lots: rows.map(() => ''),
  };
}

export function createVisitSchema(
  formatter: Formatter,
  lifespan: Lifespan,
  today: CalendarDate,
): yup.AnyObjectSchema {
  const { t } = formatter;
  return createDoseSchema(formatter, (dateGiven) => validateEventDate(dateGiven, lifespan, today))
    .pick(['dateGiven', 'clinic'])
    .shape({
      rowKeys: yup.array().min(1, t('reminders.appointment.doseRequired')),
      lots: yup.array(createTextSchema(t, LIMITS.shortTextLength)),
    });
}
