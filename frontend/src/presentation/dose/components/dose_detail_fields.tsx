import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addDuration } from '@/domain/dates/duration';

import { Button } from '../../components/button';
import { DateField } from '../../components/date_field';
import { TextField } from '../../components/text_field';
import { bindTextField } from '../../forms/form_fields';
import type { DoseFormValues } from '../dose_form_values';

interface FormProps {
  form: FormikProps<DoseFormValues>;
}

export function CertificateField({ form }: FormProps): ReactElement {
  const { t } = useTranslation();
  const { dateGiven, validUntil } = form.values;
  return (
    <>
      <DateField
        label={t('dose.form.validUntil')}
        hint={t('dose.form.validUntilHint')}
        value={validUntil}
        error={form.errors.validUntil}
        suggestedValue={dateGiven && addDuration(dateGiven, 'P1Y')}
        onChange={(date) => void form.setFieldValue('validUntil', date)}
      />
      {validUntil && (
        <Button
          variant="link"
          label={t('dose.form.clearValidUntil')}
          onPress={() => form.setFieldValue('validUntil', null)}
        />
      )}
    </>
  );
}

export function DoseTextFields({ form }: FormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        {...bindTextField(form, 'lot')}
        label={t('dose.form.lot')}
        placeholder={t('dose.form.lotPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        {...bindTextField(form, 'clinic')}
        label={t('dose.form.clinic')}
        autoCapitalize="words"
      />
      <TextField
        {...bindTextField(form, 'notes')}
        label={t('dose.fields.notes')}
        placeholder={t('dose.form.notesPlaceholder')}
        multiline
      />
    </>
  );
}
