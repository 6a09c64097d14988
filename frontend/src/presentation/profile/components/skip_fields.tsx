import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkipReason } from '@/domain/records/record_types';
import { toggleValue } from '@/domain/utils/toggle_value';

import { CardList } from '../../components/card';
import { Field } from '../../components/field';
import { ChoiceRow } from '../../components/list_row';
import { getFieldError } from '../../forms/form_fields';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import type { SkipFormValues } from '../skip_form_values';

interface SkipFieldProps<Option> {
  form: FormikProps<SkipFormValues>;
  options: readonly Option[];
}

export function SkipReasonField({ form, options }: SkipFieldProps<SkipReason>): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('schedule.skip.reason')} error={getFieldError(form, 'reason')}>
      <CardList>
        {options.map((reason) => (
          <ChoiceRow
            key={reason}
            role="radio"
            title={t(`schedule.skipReasons.${reason}`)}
            subtitle={
              reason === 'given_date_unknown' || reason === 'had_disease'
                ? t(`schedule.skipHints.${reason}`)
                : undefined
            }
            isChecked={reason === form.values.reason}
            onPress={() => void form.setFieldValue('reason', reason)}
          />
        ))}
      </CardList>
    </Field>
  );
}

export function SkipDiseaseField({ form, options }: SkipFieldProps<string>): ReactElement {
  const { t } = useTranslation();
  const names = useCatalogueNames();
  const { diseaseIds } = form.values;
  return (
    <Field label={t('schedule.skip.diseases')} error={getFieldError(form, 'diseaseIds')}>
      <CardList>
        {options.map((diseaseId) => (
          <ChoiceRow
            key={diseaseId}
            role="checkbox"
            title={names.getDiseaseName(diseaseId)}
            isChecked={diseaseIds.includes(diseaseId)}
            onPress={() =>
              void form.setFieldValue('diseaseIds', toggleValue(diseaseIds, diseaseId))
            }
          />
        ))}
      </CardList>
    </Field>
  );
}
