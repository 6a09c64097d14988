import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfileRecords } from '@/store/hooks/record_hooks';
import { useDataset, useProfileSchedule, useToday } from '@/store/hooks/schedule_hooks';

import { NotFoundScreen } from '../../components/not_found_screen';
import type { PageProps } from '../../navigation/route_types';
import { findRow } from '../../schedule/row_groups';
import { DoseForm } from '../components/dose_form';
import { getNewDoseValues, getStoredDoseValues } from '../dose_form_values';

export function LogDosePage({ route }: PageProps<'LogDose'>): ReactElement {
  const { profileId, doseId, rowKey, vaccineId } = route.params;
  const { t } = useTranslation();
  const records = useProfileRecords(profileId);
  const schedule = useProfileSchedule(profileId);
  const catalogue = useDataset().getCatalogue();
  const today = useToday();
  const storedDose = records?.doses.find(({ id }) => id === doseId);
  const title = t(doseId ? 'dose.form.editTitle' : 'dose.form.logTitle');

  if (!records || !schedule || (doseId && !storedDose)) {
    return <NotFoundScreen title={title} />;
  }
  const initialValues = storedDose
    ? getStoredDoseValues(storedDose)
    : getNewDoseValues(
        { profile: records.profile, row: findRow(schedule, rowKey), vaccineId },
        catalogue,
        today,
      );
  return (
    <DoseForm
      title={title}
      records={records}
      initialValues={initialValues}
      storedDose={storedDose}
    />
  );
}
