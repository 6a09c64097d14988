import * as yup from 'yup';

import type { Dataset } from '@/domain/dataset/dataset';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import { createEmptyRecords } from '@/domain/records/blank_records';
import { LIMITS } from '@/domain/records/limits';
import { createId } from '@/domain/records/record_ids';
import type { Profile, ProfileRecords } from '@/domain/records/record_types';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { validateBirthDate } from '@/domain/schedule/date_validation';
import { shouldOfferPastVaccines } from '@/domain/schedule/past_vaccines';
import type { Formatter } from '@/i18n/formatter';

import { createTextSchema } from '../forms/text_rules';
import { AVATAR_COLORS } from '../theme/palette';

export type ProfileFormValues = Pick<
  Profile,
  | 'kind'
  | 'name'
  | 'birthDate'
  | 'isBirthDateEstimated'
  | 'sex'
  | 'species'
  | 'country'
  | 'birthCountry'
  | 'hasWeakenedImmunity'
  | 'avatarColorIndex'
>;

/** `profileCount` rotates the avatar colours within a family. */
export function createInitialValues(country: string, profileCount: number): ProfileFormValues {
  return {
    kind: 'human',
    name: '',
    birthDate: '',
    isBirthDateEstimated: false,
    sex: 'unknown',
    species: null,
    country,
    birthCountry: null,
    hasWeakenedImmunity: false,
    avatarColorIndex: profileCount % AVATAR_COLORS.length,
  };
}

/** Picks the edited fields, and resets those that the form hides for the chosen `kind`. */
export function normalizeValues(values: ProfileFormValues): ProfileFormValues {
  const isPet = values.kind === 'pet';
  return {
    kind: values.kind,
    name: values.name.trim(),
    birthDate: values.birthDate,
    isBirthDateEstimated: isPet && values.isBirthDateEstimated,
    sex: values.sex,
    species: isPet ? values.species : null,
    country: values.country,
    birthCountry: values.birthCountry,
    hasWeakenedImmunity: !isPet && values.hasWeakenedImmunity,
    avatarColorIndex: values.avatarColorIndex,
  };
}

/** A profile added before its first doses has no history, so it is never asked about one. */
export function createProfile(
  values: ProfileFormValues,
  dataset: Dataset,
  today: CalendarDate,
  createdAt: string,
): Profile {
  const profile = {
    ...values,
    id: createId(),
    conditions: [],
    isHistoryReviewed: false,
    diedOn: null,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
  };
  const records = createEmptyRecords(profile);
  const schedule = computeSchedule(records, dataset, today);
  return { ...profile, isHistoryReviewed: !shouldOfferPastVaccines(records, schedule, today) };
}

function describeBirthDateError(
  formatter: Formatter,
  birthDate: CalendarDate,
  records: ProfileRecords | undefined,
  today: CalendarDate,
): string | undefined {
  const { t } = formatter;
  const error = validateBirthDate(birthDate, records?.doses ?? [], today, records?.profile.diedOn);
  if (error?.code === 'after_dose') {
    return t('profile.form.birthDateErrors.after_dose', {
      birthDate: formatter.formatDate(birthDate),
      dateGiven: formatter.formatDate(error.dateGiven),
    });
  }
  if (error?.code === 'after_death') {
    return t('profile.form.birthDateErrors.after_death', {
      date: formatter.formatDate(error.diedOn),
    });
  }
  return error ? t(`profile.form.birthDateErrors.${error.code}`) : undefined;
}

/** `records` is undefined for a new profile. */
export function createProfileSchema(
  formatter: Formatter,
  records: ProfileRecords | undefined,
  today: CalendarDate,
): yup.AnyObjectSchema {
  const { t } = formatter;
  return yup.object({
    name: createTextSchema(t, LIMITS.nameLength).required(t('profile.form.nameRequired')),
    species: yup
      .string()
      .nullable()
      .when('kind', {
        is: 'pet',
        then: (schema) => schema.required(t('profile.form.speciesRequired')),
      }),
    birthDate: yup.string().test((birthDate = '', { createError }) => {
      const message = describeBirthDateError(formatter, birthDate, records, today);
      return message === undefined || createError({ message });
    }),
  });
}
