import { type FormikProps, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { LIMITS } from '@/domain/records/limits';
import type { TravelPlan } from '@/domain/records/record_types';
import { useToday } from '@/store/hooks/schedule_hooks';

/** `departure` is empty until a date is chosen. */
export type TripValues = Pick<TravelPlan, 'profileIds' | 'countries' | 'departure' | 'conditions'>;

export type TripForm = FormikProps<TripValues>;

interface TripFormOptions {
  initialValues: TripValues;
  /** A read-only form follows the changes that sync brings. */
  isReadOnly: boolean;
  onSubmit: (values: TripValues) => Promise<void>;
}

export function useTripForm({ initialValues, isReadOnly, onSubmit }: TripFormOptions): TripForm {
  const { t } = useTranslation();
  const today = useToday();
  const limit = LIMITS.listLength;
  return useFormik({
    initialValues,
    enableReinitialize: isReadOnly,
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
    onSubmit,
  });
}
