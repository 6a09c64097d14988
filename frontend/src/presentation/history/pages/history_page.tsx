import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useProfileRecords } from '@/store/hooks/record_hooks';
import { useProfileSchedule } from '@/store/hooks/schedule_hooks';

import { ChipGroup } from '../../components/chip';
import { NotFoundScreen } from '../../components/not_found_screen';
import { ProfileHeading } from '../../components/profile_heading';
import { Screen } from '../../components/screen';
import { Column } from '../../components/stack';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import type { PageProps } from '../../navigation/route_types';
import { PAGE_MARGIN } from '../../theme/metrics';
import { HistoryList } from '../components/history_list';

export function HistoryPage({ route }: PageProps<'History'>): ReactElement {
  const { profileId, diseaseId: initialDiseaseId } = route.params;
  const { t } = useTranslation();
  const { getDiseaseName } = useCatalogueNames();
  const records = useProfileRecords(profileId);
  const schedule = useProfileSchedule(profileId);
  const [diseaseId, setDiseaseId] = useState(initialDiseaseId ?? null);

  if (!records || !schedule) {
    return <NotFoundScreen title={t('history.title')} />;
  }
  const recordedDiseaseIds = schedule.diseases
    .filter(({ doseIds, reportedDoseCount }) => doseIds.length + reportedDoseCount > 0)
    .map((disease) => disease.diseaseId);
  // The disease that the page opened on comes first, so that its chip is in view.
  const filterIds = [...new Set([initialDiseaseId ?? [], recordedDiseaseIds].flat())];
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
            onChange={setDiseaseId}
          />
        )}
      </Column>
      <HistoryList records={records} schedule={schedule} diseaseId={diseaseId} />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { padding: PAGE_MARGIN, paddingBottom: 0 } });
