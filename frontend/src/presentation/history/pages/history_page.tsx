import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ProfileRecords } from '@/domain/records/record_types';
import type { Schedule } from '@/domain/schedule/schedule_types';

import { ChipGroup } from '../../components/chip';
import { ProfileGuard } from '../../components/profile_guard';
import { ProfileHeading } from '../../components/profile_heading';
import { Screen } from '../../components/screen';
import { Column } from '../../components/stack';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import type { PageProps } from '../../navigation/route_types';
import { PAGE_MARGIN } from '../../theme/metrics';
import { HistoryList } from '../components/history_list';

interface HistoryScreenProps {
  records: ProfileRecords;
  schedule: Schedule;
  initialDiseaseId: string | undefined;
}

function HistoryScreen({ records, schedule, initialDiseaseId }: HistoryScreenProps): ReactElement {
  const { t } = useTranslation();
  const { getDiseaseName } = useCatalogueNames();
  const [selectedId, setSelectedId] = useState(initialDiseaseId ?? null);
  const recordedDiseaseIds = schedule.diseases
    .filter(({ doseIds, reportedDoseCount }) => doseIds.length + reportedDoseCount > 0)
    .map((disease) => disease.diseaseId);
  // The disease that the page opened on comes first, so that its chip is in view.
  const filterIds = [...new Set([initialDiseaseId ?? [], recordedDiseaseIds].flat())];
  // Deleting the last dose of the selected disease removes its chip, and with it the filter.
  const diseaseId = filterIds.find((id) => id === selectedId) ?? null;
  return (
    <Screen title={t('history.title')} isScrollable={false}>
      <Column gap="sm" style={styles.header}>
        <ProfileHeading profile={records.profile} />
        {filterIds.length > 0 && (
          <ChipGroup
            isScrollable
            label={t('history.filter')}
            options={[
              { value: null, label: t('history.all') },
              ...filterIds.map((id) => ({ value: id, label: getDiseaseName(id) })),
            ]}
            value={diseaseId}
            onChange={setSelectedId}
          />
        )}
      </Column>
      <HistoryList records={records} schedule={schedule} diseaseId={diseaseId} />
    </Screen>
  );
}

export function HistoryPage({ route }: PageProps<'History'>): ReactElement {
  const { profileId, diseaseId } = route.params;
  const { t } = useTranslation();
  return (
    <ProfileGuard title={t('history.title')} profileId={profileId}>
      {(records, schedule) => (
        <HistoryScreen records={records} schedule={schedule} initialDiseaseId={diseaseId} />
      )}
    </ProfileGuard>
  );
}

const styles = StyleSheet.create({ header: { padding: PAGE_MARGIN, paddingBottom: 0 } });
