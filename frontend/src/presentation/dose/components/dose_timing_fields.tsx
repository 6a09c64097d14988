import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/domain/records/limits';
import type { Profile } from '@/domain/records/record_types';
import { getEventDateRange } from '@/domain/schedule/date_validation';
import { toggleValue } from '@/domain/utils/toggle_value';
import { useToday } from '@/store/hooks/schedule_hooks';

import { Banner } from '../../components/banner';
import { CardList } from '../../components/card';
import { DateField } from '../../components/date_field';
import { Field } from '../../components/field';
import { FieldPair } from '../../components/field_pair';
import { ChoiceRow } from '../../components/list_row';
import { StepperField } from '../../components/stepper_field';
import { getFieldError } from '../../forms/form_fields';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { describeDoseWarning } from '../../schedule/row_explanation';
import type { DoseFormValues } from '../dose_form_values';
import type { DoseAssessment } from '../hooks/use_dose_assessment';

interface DoseTimingFieldsProps {
  form: FormikProps<DoseFormValues>;
  profile: Profile;
  assessment: DoseAssessment;
}

/** The date and the number of a dose, with the schedule's warning and the missing earlier doses. */
export function DoseTimingFields(props: DoseTimingFieldsProps): ReactElement {
  const { form, profile, assessment } = props;
  const { t } = useTranslation();
  const range = getEventDateRange(profile, useToday());
  const { dateGiven } = form.values;
  return (
    <>
      <FieldPair isSecondShort>
        <DateField
          {...range}
          label={t('dose.fields.dateGiven')}
          value={dateGiven}
          error={dateGiven ? form.errors.dateGiven : getFieldError(form, 'dateGiven')}
          hasWarning={assessment.warning !== null}
          onChange={(date) => void form.setFieldValue('dateGiven', date)}
        />
        <StepperField
          label={t('dose.fields.doseNumber')}
          value={assessment.doseNumber}
          hint={assessment.doseNumber === 0 ? t('schedule.dose.birth') : undefined}
          minimum={assessment.minimumDoseNumber}
          maximum={LIMITS.doseNumber}
          onChange={(doseNumber) => void form.setFieldValue('doseNumber', doseNumber)}
        />
      </FieldPair>
      {assessment.warning && (
        <Banner
          variant="warning"
          message={`${describeDoseWarning(t, assessment.warning)} ${t('dose.form.stillSave')}`}
        />
      )}
      {assessment.missingDoses.length > 0 && <EarlierDosesField {...props} />}
    </>
  );
}

function EarlierDosesField({ form, assessment }: DoseTimingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { getDiseaseName } = useCatalogueNames();
  const confirmedIds = form.values.earlierDoseDiseaseIds;
  return (
    <Field label={t('dose.form.earlierDoses')} hint={t('dose.form.earlierDosesHint')}>
      <CardList>
        {assessment.missingDoses.map(({ diseaseId, doseNumbers }) => (
          <ChoiceRow
            key={diseaseId}
            role="checkbox"
            title={getDiseaseName(diseaseId)}
            subtitle={t('dose.form.earlierDoseCount', { count: doseNumbers.length })}
            isChecked={confirmedIds.includes(diseaseId)}
            onPress={() =>
              void form.setFieldValue('earlierDoseDiseaseIds', toggleValue(confirmedIds, diseaseId))
            }
          />
        ))}
      </CardList>
    </Field>
  );
}
