import * as yup from 'yup';

import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { Formatter } from '@/i18n/formatter';

/** Both bounds are inclusive. */
interface DateRange {
  minimum: CalendarDate;
  maximum: CalendarDate;
}

/** The schema of a form whose one value, `date`, must lie within the range. */
export function createDateRangeSchema(
  formatter: Formatter,
  { minimum, maximum }: DateRange,
): yup.AnyObjectSchema {
  const message = formatter.t('profile.dateRange', {
    from: formatter.formatDate(minimum),
    until: formatter.formatDate(maximum),
  });
  return yup.object({
    date: yup.string().test('range', message, (date = '') => date >= minimum && date <= maximum),
  });
}
