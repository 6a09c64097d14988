import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/dates/calendar_date';
import { createId } from '@/domain/records/record_ids';
import type { Pregnancy, ProfileRecords } from '@/domain/records/record_types';
import { findCurrentPregnancy, POST_TERM_DAYS, PREGNANCY_DAYS } from '@/domain/schedule/pregnancy';
import { useFormatter } from '@/i18n/formatter_context';
import { useToday } from '@/store/hooks/schedule_hooks';
import type { RecordDraft } from '@/store/records';
import { useServices } from '@/store/services_context';

import { Button } from '../../components/button';
import { CardList } from '../../components/card';
import { DateField } from '../../components/date_field';
import { ListRow } from '../../components/list_row';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { useToast } from '../../components/toast';
import { getFieldError } from '../../forms/form_fields';
import { useActionRunner } from '../../hooks/use_action_runner';
import { createDateRangeSchema } from '../date_range';

interface PregnancyActionsProps {
  pregnancy: Pregnancy;
  onSave: (draft: RecordDraft<'pregnancy'>) => Promise<void>;
}

/** Ends or removes a stored pregnancy. */
function PregnancyActions({ pregnancy, onSave }: PregnancyActionsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <CardList>
      <ListRow
        icon="calendar-check-outline"
        title={t('profile.pregnancy.end')}
        trailing={null}
        onPress={() => void onSave({ ...pregnancy, endedOn: today })}
      />
      <ListRow
        isDestructive
        icon="trash-can-outline"
        title={t('profile.pregnancy.remove')}
        trailing={null}
        onPress={() => void onSave({ ...pregnancy, deleted: true })}
      />
    </CardList>
  );
}

interface PregnancySheetProps {
  records: ProfileRecords;
  onClose: () => void;
}

/** Edits the current pregnancy, or adds a new one if there is none. */
export function PregnancySheet({ records, onClose }: PregnancySheetProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const today = useToday();
  const { runAction, isRunning } = useActionRunner();
  const pregnancy = findCurrentPregnancy(records.pregnancies, today);
  const range = {
    minimum: addDays(today, -POST_TERM_DAYS),
    maximum: addDays(today, PREGNANCY_DAYS),
  };

  function savePregnancy(draft: RecordDraft<'pregnancy'>): Promise<void> {
    return runAction(async () => {
      await services.records.save({ pregnancy: [draft] });
      onClose();
      showToast(t('schedule.updated'));
    });
  }

  const form = useFormik({
    initialValues: { date: pregnancy?.dueDate ?? '' },
    validationSchema: createDateRangeSchema(useFormatter(), range),
    onSubmit: ({ date }) =>
      savePregnancy({
        id: pregnancy?.id ?? createId(),
        profileId: records.profile.id,
        dueDate: date,
        endedOn: null,
      }),
  });

  return (
    <Sheet
      title={t('profile.pregnancy.title')}
      footer={<Button label={t('common.save')} isLoading={isRunning} onPress={form.submitForm} />}
      onClose={onClose}
    >
      <Text color="secondary">{t('profile.pregnancy.intro')}</Text>
      <DateField
        {...range}
        label={t('profile.pregnancy.dueDate')}
        value={form.values.date || null}
        error={getFieldError(form, 'date')}
        onChange={(date) => void form.setFieldValue('date', date)}
      />
      {pregnancy && <PregnancyActions pregnancy={pregnancy} onSave={savePregnancy} />}
    </Sheet>
  );
}
