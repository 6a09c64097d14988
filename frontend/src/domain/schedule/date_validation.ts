import { type CalendarDate, isCalendarDate } from '@/domain/dates/calendar_date';
import { toLocalDate } from '@/domain/dates/local_time';
import type { Dose, Profile, ProfileRecords, Reaction } from '@/domain/records/record_types';

export type Lifespan = Pick<Profile, 'birthDate' | 'diedOn'>;

/** Both bounds are inclusive. */
export interface DateRange {
  minimum: CalendarDate;
  maximum: CalendarDate;
}

/** `date` is the refused date. */
export type EventDateError = { date: CalendarDate } & (
  | { code: 'invalid_date' | 'in_future' }
  | { code: 'before_birth'; birthDate: CalendarDate }
  | { code: 'after_death'; diedOn: CalendarDate }
);

export type DateError =
  | EventDateError
  | { code: 'before_dose'; dateGiven: CalendarDate }
  | { code: 'after_reaction'; onsetDate: CalendarDate };

type BirthDateError =
  | { code: 'invalid_date' | 'in_future' }
  /** `dateGiven` is the date of the earliest dose. */
  | { code: 'after_dose'; dateGiven: CalendarDate }
  | { code: 'after_death'; diedOn: CalendarDate };

export function getOnsetDate({ onset }: Pick<Reaction, 'onset'>, timeZone: string): CalendarDate {
  return toLocalDate(Date.parse(onset), timeZone);
}

/** The dates that `validateEventDate` accepts. */
export function getEventDateRange({ birthDate, diedOn }: Lifespan, today: CalendarDate): DateRange {
  return { minimum: birthDate, maximum: diedOn !== null && diedOn < today ? diedOn : today };
}

/** The rule that an appointment shares with past events. */
export function validateNotAfterDeath(
  date: CalendarDate,
  diedOn: CalendarDate | null,
): EventDateError | null {
  return diedOn !== null && date > diedOn ? { code: 'after_death', date, diedOn } : null;
}

/** Validates the date of a dose or of a reaction's onset. */
export function validateEventDate(
  date: CalendarDate,
  { birthDate, diedOn }: Lifespan,
  today: CalendarDate,
): EventDateError | null {
  if (!isCalendarDate(date)) return { code: 'invalid_date', date };
  if (date < birthDate) return { code: 'before_birth', date, birthDate };
  return validateNotAfterDeath(date, diedOn) ?? (date > today ? { code: 'in_future', date } : null);
}

export function validateOnsetDate(
  onsetDate: CalendarDate,
  { dateGiven }: Pick<Dose, 'dateGiven'>,
  lifespan: Lifespan,
  today: CalendarDate,
): DateError | null {
  if (onsetDate < dateGiven) return { code: 'before_dose', dateGiven };
  return validateEventDate(onsetDate, lifespan, today);
}

/** Refuses to move `storedDose` to a date after the onset of one of its `reactions`. */
export function validateDoseDateChange(
  dateGiven: CalendarDate,
  storedDose: Dose,
  reactions: readonly Reaction[],
  timeZone: string,
): DateError | null {
  // An onset's date depends on `timeZone`, so a move abroad must not invalidate the stored date.
  if (dateGiven === storedDose.dateGiven) return null;
  const [onsetDate] = reactions
    .filter(({ doseId }) => doseId === storedDose.id)
    .map((reaction) => getOnsetDate(reaction, timeZone))
    .sort();
  return onsetDate && onsetDate < dateGiven ? { code: 'after_reaction', onsetDate } : null;
}

export function validateBirthDate(
  birthDate: CalendarDate,
  doses: readonly Pick<Dose, 'dateGiven'>[],
  today: CalendarDate,
  diedOn: CalendarDate | null = null,
): BirthDateError | null {
  if (!isCalendarDate(birthDate)) return { code: 'invalid_date' };
  if (birthDate > today) return { code: 'in_future' };
  const [dateGiven] = doses.map((dose) => dose.dateGiven).sort();
  if (dateGiven && dateGiven < birthDate) return { code: 'after_dose', dateGiven };
  return diedOn !== null && birthDate > diedOn ? { code: 'after_death', diedOn } : null;
}

/** The dates of death that leave every dose and reaction of the profile valid. */
export function getDeathDateRange(
  { profile, doses, reactions }: ProfileRecords,
  today: CalendarDate,
  timeZone: string,
): DateRange {
  const eventDates = [
    ...doses.map(({ dateGiven }) => dateGiven),
    ...reactions.map((reaction) => getOnsetDate(reaction, timeZone)),
  ];
  return { minimum: eventDates.sort().at(-1) ?? profile.birthDate, maximum: today };
}
