import * as v from 'valibot';

import { DURATION_PATTERN } from '@/domain/dates/duration';
import { SEXES, SPECIES } from '@/domain/records/record_schemas';

export const duration = v.pipe(v.string(), v.regex(DURATION_PATTERN));
export const calendarDate = v.pipe(v.string(), v.isoDate());
export const monthAndDay = v.pipe(v.string(), v.regex(/^\d{2}-\d{2}$/));
export const optionalDuration = v.optional(duration);
export const optionalDate = v.optional(calendarDate);
export const optionalFlag = v.optional(v.boolean());
export const strings = v.array(v.string());
export const optionalStrings = v.optional(strings);

/** Inclusive dates between which a limit is in force, judged at the dose date or today. */
export const effectiveFields = { effectiveFrom: optionalDate, effectiveUntil: optionalDate };

export const audienceFields = {
  sexes: v.optional(v.array(v.picklist(SEXES))),
  species: v.optional(v.array(v.picklist(SPECIES))),
  /** Countries of residence, for rules that several countries share. */
  countries: optionalStrings,
  excludedCountries: optionalStrings,
  /** Inclusive birth cohort. */
  bornFrom: optionalDate,
  bornUntil: optionalDate,
};
