import * as yup from 'yup';

import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import { LIMITS } from '@/domain/records/limits';
import type { Dose, Profile } from '@/domain/records/record_types';
import { type DateError, validateEventDate } from '@/domain/schedule/date_validation';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import type { Formatter } from '@/i18n/formatter';

import { toVaccineChoice, type VaccineChoice } from '../catalogue/vaccine_choice';
import { createDateSchema } from '../forms/date_rules';
import { createTextSchema, trimToNull } from '../forms/text_rules';

export interface DoseFormValues {
  vaccine: VaccineChoice | null;
  /** Empty until chosen. */
  dateGiven: CalendarDate;
  /** Null while the number follows the dose's position in the schedule. */
  doseNumber: number | null;
  /** The diseases whose missing earlier doses the user says were given. */
  earlierDoseDiseaseIds: string[];
  validUntil: CalendarDate | null;
  lot: string;
  clinic: string;
  notes: string;
}

export function getStoredDoseValues(dose: Dose): DoseFormValues {
  const { vaccineId, customVaccineName, diseaseIds } = dose;
  return {
    vaccine: { vaccineId, customVaccineName, diseaseIds },
    dateGiven: dose.dateGiven,
    doseNumber: dose.doseNumber,
    earlierDoseDiseaseIds: [],
    validUntil: dose.validUntil,
    lot: dose.lot ?? '',
    clinic: dose.clinic ?? '',
    notes: dose.notes ?? '',
  };
}

interface DosePrefill {
  profile: Profile;
  row?: ScheduleRow;
  vaccineId?: string;
}

export function getNewDoseValues(
  { profile, row, vaccineId }: DosePrefill,
  catalogue: Catalogue,
  today: CalendarDate,
): DoseFormValues {
  const vaccine = findVaccine(catalogue, vaccineId ?? row?.vaccineId ?? null);
  return {
    vaccine: vaccine ? toVaccineChoice(vaccine) : null,
    // A reported dose and a deceased pet's dose lie in the past, so today would be a wrong default.
    dateGiven: row?.isReported || validateEventDate(today, profile, today) ? '' : today,
    doseNumber: null,
    earlierDoseDiseaseIds: [],
    validUntil: null,
    lot: '',
    clinic: '',
    notes: '',
  };
}

export function convertDoseDetails(
  values: DoseFormValues,
): Pick<Dose, 'dateGiven' | 'validUntil' | 'lot' | 'clinic' | 'notes'> {
  return {
    dateGiven: values.dateGiven,
    validUntil: values.validUntil,
    lot: trimToNull(values.lot),
    clinic: trimToNull(values.clinic),
    notes: trimToNull(values.notes),
  };
}

export function createDoseSchema(
  formatter: Formatter,
  validateDateGiven: (dateGiven: CalendarDate) => DateError | null,
): yup.AnyObjectSchema {
  const { t } = formatter;
  return yup.object({
    vaccine: yup.mixed().required(t('dose.form.vaccineRequired')),
    dateGiven: createDateSchema(formatter, validateDateGiven),
    validUntil: yup
      .string()
      .nullable()
      .test(
        'after-dose',
        t('dose.form.validUntilTooEarly'),
        (validUntil, { parent }) => !validUntil || validUntil > parent.dateGiven,
      ),
    lot: createTextSchema(t, LIMITS.shortTextLength),
    clinic: createTextSchema(t, LIMITS.shortTextLength),
    notes: createTextSchema(t, LIMITS.noteLength),
  });
}
