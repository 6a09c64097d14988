import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/domain/dates/calendar_date';
import { addDuration } from '@/domain/dates/duration';
import { useToday } from '@/store/hooks/schedule_hooks';

import { CardList } from '../../components/card';
import { DateField } from '../../components/date_field';
import { ChoiceRow } from '../../components/list_row';
import { getFieldError } from '../../forms/form_fields';
import type { ProfileFormValues } from '../profile_form_values';
import { ApproximateAgeField } from './approximate_age_field';

const EARLIEST_BIRTH_DATE = '1900-01-01';

export function BirthDateFields({ form }: { form: FormikProps<ProfileFormValues> }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { kind, birthDate, isBirthDateEstimated } = form.values;
  const error = getFieldError(form, 'birthDate');
  const setBirthDate = (date: CalendarDate): void => void form.setFieldValue('birthDate', date);

  function toggleEstimate(): void {
    const estimate = birthDate || addDuration(today, 'P-1Y');
    void form.setValues({
      ...form.values,
      isBirthDateEstimated: !isBirthDateEstimated,
      birthDate: isBirthDateEstimated ? form.initialValues.birthDate : estimate,
    });
  }

  return (
    <>
      {kind === 'pet' && isBirthDateEstimated ? (
        <ApproximateAgeField birthDate={birthDate} error={error} onChange={setBirthDate} />
      ) : (
        <DateField
          label={t('profile.form.birthDate')}
          value={birthDate || null}
          minimum={EARLIEST_BIRTH_DATE}
          maximum={today}
          error={error}
          onChange={setBirthDate}
        />
      )}
      {kind === 'pet' && (
        <CardList>
          <ChoiceRow
            role="switch"
            title={t('profile.form.isEstimated')}
            subtitle={t('profile.form.isEstimatedHint')}
            isChecked={isBirthDateEstimated}
            onPress={toggleEstimate}
          />
        </CardList>
      )}
    </>
  );
}
