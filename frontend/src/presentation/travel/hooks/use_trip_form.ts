import { type FormikProps, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { LIMITS } from '@/domain/records/limits';
import type { TravelPlan } from '@/domain/records/record_types';
import { useToday } from '@/store/hooks/schedule_hooks';

import { applyEdits } from '../../forms/apply_edits';

/** `departure` is empty until a date is chosen. */
export type TripValues = Pick<TravelPlan, 'profileIds' | 'countries' | 'departure' | 'conditions'>;

export type TripForm = FormikProps<TripValues>;

interface TripFormOptions {
  initialValues: TripValues;
  isReadOnly: boolean;
  onSubmit: (values: TripValues) => Promise<void>;
}

/** The form follows `initialValues`, which sync can change, unless it has edits to save. */
export function useTripForm({ initialValues, isReadOnly, onSubmit }: TripFormOptions): TripForm {
  const { t } = useTranslation();
  const today = useToday();
  const limit = LIMITS.listLength;
  const [hasEdits, setHasEdits] = useState(false);
  const form = useFormik({
    initialValues,
    enableReinitialize: isReadOnly || !hasEdits,
    validationSchema: yup.object({
      profileIds: yup.array().min(1, t('travel.errors.travellers')),
      countries: yup
        .array()
        .min(1, t('travel.errors.countries'))
        .max(limit, t('travel.errors.tooManyCountries', { limit })),
      conditions: yup.array().max(limit, t('travel.errors.tooManyOptions', { limit })),
      departure: yup
        .string()
        .required(t('travel.errors.departure'))
        .test(
          'isNotPast',
          t('travel.errors.departurePast'),
          (date) => !date || date >= today || date === initialValues.departure,
        ),
    }),
    onSubmit: (values): Promise<void> =>
      onSubmit(applyEdits(initialValues, form.initialValues, values)),
  });
  if (form.dirty !== hasEdits) setHasEdits(form.dirty);
  return form;
}
