import { type CalendarDate, isCalendarDate } from '@/domain/dates/calendar_date';
import type { Dose } from '@/domain/records/record_types';

interface DoseDateError {
  code: 'invalid_date' | 'before_birth' | 'in_future';
}

type BirthDateError =
  | { code: 'invalid_date' | 'in_future' }
  /** `dateGiven` is the date of the earliest dose. */
  | { code: 'after_dose'; dateGiven: CalendarDate };

export function validateDoseDate(
  dateGiven: CalendarDate,
  birthDate: CalendarDate,
  today: CalendarDate,
): DoseDateError | null {
  if (!isCalendarDate(dateGiven)) return { code: 'invalid_date' };
  if (dateGiven < birthDate) return { code: 'before_birth' };
  return dateGiven > today ? { code: 'in_future' } : null;
}

export function validateBirthDate(
  birthDate: CalendarDate,
  doses: readonly Pick<Dose, 'dateGiven'>[],
  today: CalendarDate,
): BirthDateError | null {
  if (!isCalendarDate(birthDate)) return { code: 'invalid_date' };
  if (birthDate > today) return { code: 'in_future' };
  const [dateGiven] = doses.map((dose) => dose.dateGiven).sort();
  return dateGiven && dateGiven < birthDate ? { code: 'after_dose', dateGiven } : null;
}
