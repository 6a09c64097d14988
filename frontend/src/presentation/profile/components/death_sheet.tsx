import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import type { ProfileRecords } from '@/domain/records/record_types';
import { getDeathDateRange } from '@/domain/schedule/date_validation';
import { useFormatter } from '@/i18n/formatter_context';
import { useToday } from '@/store/hooks/schedule_hooks';

import { Button } from '../../components/button';
import { DateField } from '../../components/date_field';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { getFieldError } from '../../forms/form_fields';
import { createDateRangeSchema } from '../date_range';
import { useProfileUpdate } from '../hooks/use_profile_update';

interface DeathSheetProps {
  records: ProfileRecords;
  onClose: () => void;
}

export function DeathSheet({ records, onClose }: DeathSheetProps): ReactElement {
  const { profile } = records;
  const { clock } = useAdapters();
  const { t } = useTranslation();
  const today = useToday();
  const { updateProfile, isSaving } = useProfileUpdate(profile);
  const range = getDeathDateRange(records, today, clock.getTimeZone());
  const form = useFormik({
    initialValues: { date: today },
    validationSchema: createDateRangeSchema(useFormatter(), range),
    onSubmit: ({ date }) => updateProfile({ diedOn: date }, onClose),
  });
  return (
    <Sheet
      title={t('profile.died.title', { name: profile.name })}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={form.submitForm} />}
      onClose={onClose}
    >
      <Text color="secondary">{t('profile.died.intro')}</Text>
      <DateField
        {...range}
        label={t('profile.died.date')}
        value={form.values.date}
        error={getFieldError(form, 'date')}
        onChange={(date) => void form.setFieldValue('date', date)}
      />
    </Sheet>
  );
}
