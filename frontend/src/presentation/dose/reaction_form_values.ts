import * as yup from 'yup';

import type { Clock } from '@/adapters/clock';
import { addDays, type CalendarDate } from '@/domain/dates/calendar_date';
import { combineDateAndTime, toLocalDate, toLocalTime } from '@/domain/dates/local_time';
import { LIMITS } from '@/domain/records/limits';
import type { Dose, Profile, Reaction, Severity } from '@/domain/records/record_types';
import { validateNotAfterDeath, validateOnsetDate } from '@/domain/schedule/date_validation';
import { convertToLatinDigits } from '@/domain/utils/latin_digits';
import type { Formatter } from '@/i18n/formatter';

import { describeDateError } from '../forms/date_rules';
import { createTextSchema, trimToNull } from '../forms/text_rules';

/** A reaction that is logged more days than this after its dose defaults to the dose's date. */
const RECENT_DOSE_DAY_COUNT = 14;
const MAXIMUM_DURATION_HOURS = 8760;

export interface ReactionFormValues {
  onsetDate: CalendarDate;
  onsetTime: string;
  symptoms: string[];
  notes: string;
  severity: Severity;
  durationHours: string;
}

export function getReactionValues(
  profile: Profile,
  dose: Dose,
  reaction: Reaction | undefined,
  clock: Clock,
): ReactionFormValues {
  const timeZone = clock.getTimeZone();
  const onset = reaction ? Date.parse(reaction.onset) : clock.now();
  const onsetDate = toLocalDate(onset, timeZone);
  const isRecentDose = onsetDate <= addDays(dose.dateGiven, RECENT_DOSE_DAY_COUNT);
  const isAfterDeath = validateNotAfterDeath(onsetDate, profile.diedOn) !== null;
  const isBackdated = !reaction && (!isRecentDose || isAfterDeath);
  return {
    onsetDate: isBackdated ? dose.dateGiven : onsetDate,
    onsetTime: isBackdated ? '12:00' : toLocalTime(onset, timeZone),
    symptoms: reaction?.symptoms ?? [],
    notes: reaction?.notes ?? '',
    severity: reaction?.severity ?? 'mild',
    durationHours: String(reaction?.durationHours ?? ''),
  };
}

/** NaN unless `text` is a whole number. */
function parseHours(text: string): number {
  const digits = convertToLatinDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function convertReactionValues(
  values: ReactionFormValues,
  timeZone: string,
): Pick<Reaction, 'onset' | 'symptoms' | 'notes' | 'severity' | 'durationHours'> {
  return {
    onset: new Date(combineDateAndTime(values.onsetDate, values.onsetTime, timeZone)).toISOString(),
    symptoms: values.symptoms,
    notes: trimToNull(values.notes),
    severity: values.severity,
    durationHours: values.durationHours.trim() ? parseHours(values.durationHours) : null,
  };
}

export function createReactionSchema(
  formatter: Formatter,
  profile: Profile,
  dose: Dose,
  clock: Clock,
): yup.AnyObjectSchema {
  const { t } = formatter;

  function describeOnsetError(date: CalendarDate, time: string): string | null {
    const timeZone = clock.getTimeZone();
    if (combineDateAndTime(date, time, timeZone) > clock.now()) {
      return t('dose.reaction.onsetInFuture');
    }
    const error = validateOnsetDate(date, dose, profile, toLocalDate(clock.now(), timeZone));
    return error && describeDateError(formatter, error);
  }

  return yup.object({
    onsetDate: yup
      .string()
      .required()
      .test((date, { parent, createError }) => {
        const message = describeOnsetError(date, parent.onsetTime);
        return message === null || createError({ message });
      }),
    symptoms: yup
      .array()
      .test(
        'described',
        t('dose.reaction.symptomsRequired'),
        (symptoms = [], { parent }) => symptoms.length > 0 || Boolean(parent.notes),
      ),
    notes: createTextSchema(t, LIMITS.noteLength),
    durationHours: yup
      .string()
      .trim()
      .test(
        'hours',
        t('dose.reaction.durationInvalid', { maximum: MAXIMUM_DURATION_HOURS }),
        (text) => !text || parseHours(text) <= MAXIMUM_DURATION_HOURS,
      ),
  });
}
