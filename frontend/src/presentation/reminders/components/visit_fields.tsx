import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CheckedDose } from '@/domain/schedule/check_dose';
import { getEventDateRange } from '@/domain/schedule/date_validation';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import { useToday } from '@/store/hooks/schedule_hooks';

import { Banner } from '../../components/banner';
import { DateField } from '../../components/date_field';
import { Column } from '../../components/stack';
import { TextField } from '../../components/text_field';
import { bindTextField } from '../../forms/form_fields';
import { useRowTitle } from '../../schedule/hooks/use_row_title';
import { describeDoseWarning } from '../../schedule/row_explanation';
import { SPACING } from '../../theme/metrics';
import type { Visit } from '../hooks/use_visit';
import type { VisitFormValues } from '../visit_form_values';
import { DoseChecklist } from './dose_checklist';

interface VisitFieldsProps {
  form: FormikProps<VisitFormValues>;
  visit: Visit;
  findDose: (row: ScheduleRow) => CheckedDose | undefined;
}

export function VisitFields({ form, visit, findDose }: VisitFieldsProps): ReactElement {
  const { t } = useTranslation();
  const getRowTitle = useRowTitle();

  function renderDoseDetails(row: ScheduleRow): ReactElement {
    const fieldName = `lots.${visit.rows.indexOf(row)}`;
    const { value, error } = form.getFieldMeta<string>(fieldName);
    const warning = findDose(row)?.warning;
    return (
      <Column gap="sm" style={styles.details}>
        {warning && <Banner variant="warning" message={describeDoseWarning(t, warning)} />}
        <TextField
          label={t('reminders.visit.lot', { vaccine: getRowTitle(row) })}
          placeholder={t('dose.form.lotPlaceholder')}
          value={value}
          error={error}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={(text) => void form.setFieldValue(fieldName, text)}
        />
      </Column>
    );
  }

  return (
    <>
      <DateField
        {...getEventDateRange(visit.records.profile, useToday())}
        label={t('dose.fields.dateGiven')}
        value={form.values.dateGiven}
        error={form.errors.dateGiven}
        onChange={(date) => void form.setFieldValue('dateGiven', date)}
      />
      <TextField
        {...bindTextField(form, 'clinic')}
        label={t('dose.form.clinic')}
        autoCapitalize="words"
      />
      <DoseChecklist
        label={t('reminders.visit.doses')}
        hint={t('reminders.visit.dosesHint')}
        error={form.getFieldMeta('rowKeys').error}
        rows={visit.rows}
        selectedKeys={form.values.rowKeys}
        onChange={(keys) => void form.setFieldValue('rowKeys', keys)}
        renderDetails={renderDoseDetails}
      />
    </>
  );
}

const styles = StyleSheet.create({ details: { paddingBottom: SPACING.md } });
