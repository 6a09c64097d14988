import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SEVERITIES } from '@/domain/records/record_schemas';
import type { Dose, Profile } from '@/domain/records/record_types';
import { needsUrgentCare, SYMPTOMS_BY_KIND } from '@/domain/records/symptoms';
import { getEventDateRange } from '@/domain/schedule/date_validation';
import { toggleValue } from '@/domain/utils/toggle_value';
import { useToday } from '@/store/hooks/schedule_hooks';

import { Chip } from '../../components/chip';
import { DateField } from '../../components/date_field';
import { Field } from '../../components/field';
import { FieldPair } from '../../components/field_pair';
import { RevealOnMount } from '../../components/form_scroll_view';
import { SegmentedControl } from '../../components/segmented_control';
import { Row } from '../../components/stack';
import { TextField } from '../../components/text_field';
import { bindTextField, getFieldError } from '../../forms/form_fields';
import type { ReactionFormValues } from '../reaction_form_values';
import { UrgentCareBanner } from './urgent_care_banner';

interface ReactionFieldsProps {
  form: FormikProps<ReactionFormValues>;
  profile: Profile;
  dose: Dose;
}

export function ReactionFields(props: ReactionFieldsProps): ReactElement {
  const { form, profile } = props;
  const { t } = useTranslation();
  const { severity, symptoms } = form.values;
  return (
    <>
      <OnsetFields {...props} />
      <Field label={t('dose.reaction.severity')}>
        <SegmentedControl
          label={t('dose.reaction.severity')}
          options={SEVERITIES.map((value) => ({
            value,
            label: t(`dose.reaction.severities.${value}`),
          }))}
          value={severity}
          onChange={(value) => void form.setFieldValue('severity', value)}
        />
      </Field>
      {needsUrgentCare(form.values) && (
        <RevealOnMount>
          <UrgentCareBanner kind={profile.kind} />
        </RevealOnMount>
      )}
      <Field label={t('dose.reaction.symptoms')} error={getFieldError(form, 'symptoms')}>
        <Row isWrapping style={styles.chips}>
          {SYMPTOMS_BY_KIND[profile.kind].map((symptom) => (
            <Chip
              key={symptom}
              role="checkbox"
              label={t(`dose.symptoms.${symptom}`)}
              isSelected={symptoms.includes(symptom)}
              onPress={() => void form.setFieldValue('symptoms', toggleValue(symptoms, symptom))}
            />
          ))}
        </Row>
      </Field>
      <TextField
        {...bindTextField(form, 'notes')}
        label={t('dose.reaction.description')}
        multiline
      />
      <TextField
        {...bindTextField(form, 'durationHours')}
        label={t('dose.reaction.duration')}
        inputMode="numeric"
      />
    </>
  );
}

function OnsetFields({ form, profile, dose }: ReactionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { maximum } = getEventDateRange(profile, useToday());
  return (
    <FieldPair isSecondShort>
      <DateField
        label={t('dose.reaction.onsetDate')}
        value={form.values.onsetDate}
        error={form.errors.onsetDate}
        minimum={dose.dateGiven}
        maximum={maximum}
        onChange={(date) => void form.setFieldValue('onsetDate', date)}
      />
      <DateField
        mode="time"
        label={t('dose.reaction.onsetTime')}
        value={form.values.onsetTime}
        onChange={(time) => void form.setFieldValue('onsetTime', time)}
      />
    </FieldPair>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
