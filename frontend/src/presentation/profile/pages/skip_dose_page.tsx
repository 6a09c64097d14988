import { useFormik } from 'formik';
import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { LIMITS } from '@/domain/records/limits';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import {
  createSkipFields,
  listLastingImmunityDiseaseIds,
  listSkipReasons,
  type SkipFields,
} from '@/domain/schedule/skips';
import { useFormatter } from '@/i18n/formatter_context';
import { useDataset, useProfileSchedule, useToday } from '@/store/hooks/schedule_hooks';
import { useServices } from '@/store/services_context';

import { Button } from '../../components/button';
import { NotFoundScreen } from '../../components/not_found_screen';
import { Screen } from '../../components/screen';
import { StatusRow } from '../../components/status_row';
import { TextField } from '../../components/text_field';
import { bindTextField } from '../../forms/form_fields';
import { createTextSchema, trimToNull } from '../../forms/text_rules';
import { useActionRunner } from '../../hooks/use_action_runner';
import { useDiscardGuard } from '../../hooks/use_discard_guard';
import type { PageProps } from '../../navigation/route_types';
import { useRowTitle } from '../../schedule/hooks/use_row_title';
import { describeDosePosition, describeRowStatus } from '../../schedule/row_description';
import { findRow } from '../../schedule/row_groups';
import { SkipDiseaseField, type SkipFormValues, SkipReasonField } from '../components/skip_fields';

function createSkipSchema(t: TFunction): yup.AnyObjectSchema {
  return yup.object({
    reason: yup.string().required(t('schedule.skip.reasonRequired')),
    diseaseIds: yup.array().when('reason', {
      is: 'had_disease',
      then: (schema) => schema.min(1, t('schedule.skip.diseaseRequired')),
    }),
    notes: createTextSchema(t, LIMITS.noteLength),
  });
}

function createSkips(profileId: string, row: ScheduleRow, values: SkipFormValues): SkipFields[] {
  const { reason, diseaseIds, notes } = values;
  if (reason === null) return [];
  return row.items
    .filter(({ diseaseId }) => reason !== 'had_disease' || diseaseIds.includes(diseaseId))
    .map(({ skipTarget }) => createSkipFields(profileId, skipTarget, reason, trimToNull(notes)));
}

function SkipDoseForm({ profileId, row }: { profileId: string; row: ScheduleRow }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const today = useToday();
  const catalogue = useDataset().getCatalogue();
  const { runAction, isRunning } = useActionRunner();
  const isSingleDisease = row.diseaseIds.length === 1;
  const reasons = listSkipReasons(catalogue, row.diseaseIds).filter(
    (reason) => reason !== 'given_date_unknown' || row.earliestDate <= today,
  );

  const form = useFormik<SkipFormValues>({
    initialValues: { reason: null, diseaseIds: isSingleDisease ? row.diseaseIds : [], notes: '' },
    validationSchema: createSkipSchema(t),
    onSubmit: (values) => runAction(() => saveSkips(values)),
  });
  const { discardDialog, closePage } = useDiscardGuard(form.values.notes !== '');

  async function saveSkips(values: SkipFormValues): Promise<void> {
    await services.records.save({ skip: createSkips(profileId, row, values) });
    closePage(t('schedule.updated'));
  }

  return (
    <Screen
      title={t('schedule.skip.title')}
      leading="close"
      submitCount={form.submitCount}
      footer={<Button label={t('common.save')} isLoading={isRunning} onPress={form.submitForm} />}
    >
      <StatusRow
        {...describeRowStatus(row, useFormatter(), today)}
        title={useRowTitle()(row)}
        subtitle={describeDosePosition(t, row)}
      />
      <SkipReasonField form={form} options={reasons} />
      {form.values.reason === 'had_disease' && !isSingleDisease && (
        <SkipDiseaseField
          form={form}
          options={listLastingImmunityDiseaseIds(catalogue, row.diseaseIds)}
        />
      )}
      <TextField {...bindTextField(form, 'notes')} label={t('schedule.skip.notes')} multiline />
      {discardDialog}
    </Screen>
  );
}

export function SkipDosePage({ route }: PageProps<'SkipDose'>): ReactElement {
  const { profileId, rowKey } = route.params;
  const { t } = useTranslation();
  const schedule = useProfileSchedule(profileId);
  // Saving changes the row, and the page must not change while it closes.
  const [row] = useState(() => schedule && findRow(schedule, rowKey));
  if (!schedule || !row) return <NotFoundScreen title={t('schedule.skip.title')} />;
  return <SkipDoseForm profileId={profileId} row={row} />;
}
