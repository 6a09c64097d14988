import * as yup from 'yup';

import type { Clock } from '@/adapters/clock';
import { addDays, type CalendarDate } from '@/domain/dates/calendar_date';
import { combineDateAndTime, toLocalDate, toLocalTime } from '@/domain/dates/local_time';
import { LIMITS } from '@/domain/records/limits';
import type { Dose, Reaction, Severity } from '@/domain/records/record_types';
import { convertToLatinDigits } from '@/domain/utils/latin_digits';
import type { Formatter } from '@/i18n/formatter';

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
  dose: Dose,
  reaction: Reaction | undefined,
  clock: Clock,
): ReactionFormValues {
  const timeZone = clock.getTimeZone();
  const onset = reaction ? Date.parse(reaction.onset) : clock.now();
  const onsetDate = toLocalDate(onset, timeZone);
  const isBackdated = !reaction && onsetDate > addDays(dose.dateGiven, RECENT_DOSE_DAY_COUNT);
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
  dose: Dose,
  clock: Clock,
): yup.AnyObjectSchema {
  const { t } = formatter;
  const dateGiven = formatter.formatDate(dose.dateGiven);
  const isPast = (date: CalendarDate, time: string): boolean =>
    combineDateAndTime(date, time, clock.getTimeZone()) <= clock.now();
  return yup.object({
    onsetDate: yup
      .string()
      .required()
      .test(
        'after-dose',
        t('dose.reaction.onsetBeforeDose', { dateGiven }),
        (date) => date >= dose.dateGiven,
      )
      .test('past', t('dose.reaction.onsetInFuture'), (date, { parent }) =>
        isPast(date, parent.onsetTime),
      ),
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
