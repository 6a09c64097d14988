import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import { listLastingImmunityDiseaseIds, listSkipReasons } from '@/domain/schedule/skips';
import { useFormatter } from '@/i18n/formatter_context';
import { useDataset, useProfileSchedule, useToday } from '@/store/hooks/schedule_hooks';
import { useServices } from '@/store/services_context';

import { FormScreen } from '../../components/form_screen';
import { NotFoundScreen } from '../../components/not_found_screen';
import { StatusRow } from '../../components/status_row';
import { TextField } from '../../components/text_field';
import { bindTextField } from '../../forms/form_fields';
import { usePageForm } from '../../forms/use_page_form';
import type { PageProps } from '../../navigation/route_types';
import { useRowTitle } from '../../schedule/hooks/use_row_title';
import { describeDosePosition, describeRowStatus } from '../../schedule/row_description';
import { findRow } from '../../schedule/row_groups';
import { SkipDiseaseField, SkipReasonField } from '../components/skip_fields';
import { createSkips, createSkipSchema, type SkipFormValues } from '../skip_form_values';

function SkipDoseForm({ profileId, row }: { profileId: string; row: ScheduleRow }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const services = useServices();
  const today = useToday();
  const catalogue = useDataset().getCatalogue();
  const getRowTitle = useRowTitle();
  const isSingleDisease = row.diseaseIds.length === 1;
  const reasons = listSkipReasons(catalogue, row.diseaseIds).filter(
    (reason) => reason !== 'given_date_unknown' || row.earliestDate <= today,
  );

  const form = usePageForm<SkipFormValues>({
    initialValues: { reason: null, diseaseIds: isSingleDisease ? row.diseaseIds : [], notes: '' },
    validationSchema: createSkipSchema(t),
    async onSave(values, { closePage }) {
      await services.records.save({ skip: createSkips(profileId, row, values) });
      closePage(t('schedule.updated'));
    },
  });

  return (
    <FormScreen title={t('schedule.skip.title')} form={form} saveLabel={t('common.save')}>
      <StatusRow
        {...describeRowStatus(row, formatter, today)}
        title={getRowTitle(row)}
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
    </FormScreen>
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
