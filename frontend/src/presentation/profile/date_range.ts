import * as yup from 'yup';

import type { DateRange } from '@/domain/schedule/date_validation';
import type { Formatter } from '@/i18n/formatter';

export function describeDateRange(formatter: Formatter, range: DateRange): string {
  return formatter.t('profile.dateRange', {
    from: formatter.formatDate(range.minimum),
    until: formatter.formatDate(range.maximum),
  });
}

/** The schema of a form whose one value, `date`, must lie within `range`. */
export function createDateRangeSchema(formatter: Formatter, range: DateRange): yup.AnyObjectSchema {
  const isInRange = (date = ''): boolean => date >= range.minimum && date <= range.maximum;
  return yup.object({
    date: yup.string().test('range', describeDateRange(formatter, range), isInRange),
  });
}
