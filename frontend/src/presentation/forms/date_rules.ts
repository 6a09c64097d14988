import * as yup from 'yup';

import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { DateError } from '@/domain/schedule/date_validation';
import type { Formatter } from '@/i18n/formatter';

/** Returns the message for `error`, which names the dates. */
export function describeDateError(formatter: Formatter, error: DateError): string {
  const { t } = formatter;
  switch (error.code) {
    case 'invalid_date':
      return t('dose.form.dateErrors.invalid_date');
    case 'in_future':
      return t('dose.form.dateErrors.in_future', { dateGiven: formatter.formatDate(error.date) });
    case 'before_birth':
      return t('dose.form.dateErrors.before_birth', {
        dateGiven: formatter.formatDate(error.date),
        birthDate: formatter.formatDate(error.birthDate),
      });
    case 'after_death':
      return t('dose.form.dateErrors.after_death', {
        date: formatter.formatDate(error.date),
        diedOn: formatter.formatDate(error.diedOn),
      });
    case 'after_reaction':
      return t('dose.form.dateErrors.after_reaction', {
        date: formatter.formatDate(error.onsetDate),
      });
    case 'before_dose':
      return t('dose.reaction.onsetBeforeDose', {
        dateGiven: formatter.formatDate(error.dateGiven),
      });
  }
}

export function createDateSchema(
  formatter: Formatter,
  validateDate: (date: CalendarDate) => DateError | null,
): yup.StringSchema {
  return yup.string().test((date = '', { createError }) => {
    const error = validateDate(date);
    return error === null || createError({ message: describeDateError(formatter, error) });
  });
}
