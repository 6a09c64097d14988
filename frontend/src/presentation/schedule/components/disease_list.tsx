import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfileRecords } from '@/domain/records/record_types';
import type { DiseaseSummary } from '@/domain/schedule/schedule_types';
import { useFormatter } from '@/i18n/formatter_context';

import { CardList } from '../../components/card';
import { ListRow } from '../../components/list_row';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { describeDisease, listDoseMarkers } from '../disease_description';
import { DoseMarkers } from './dose_markers';

interface DiseaseListProps {
  records: ProfileRecords;
  diseases: readonly DiseaseSummary[];
  onSelectItem: (itemKey: string) => void;
}

export function DiseaseList({ records, diseases, onSelectItem }: DiseaseListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const names = useCatalogueNames();

  function openDisease({ diseaseId, doseIds, nextItem, items }: DiseaseSummary): void {
    const item = nextItem ?? items.at(-1);
    if (doseIds.length > 0) {
      navigation.navigate('History', { profileId: records.profile.id, diseaseId });
    } else if (item) {
      onSelectItem(item.key);
    } else {
      navigation.navigate('DiseaseDetail', { diseaseId });
    }
  }

  return (
    <CardList>
      {diseases.map((summary) => (
        <ListRow
          key={summary.diseaseId}
          title={names.getDiseaseName(summary.diseaseId)}
          subtitle={describeDisease(formatter, summary, records)}
          trailing={<DoseMarkers markers={listDoseMarkers(summary)} />}
          trailingLabel={t('schedule.disease.doseCount', {
            count: summary.doseIds.length + summary.reportedDoseCount,
          })}
          onPress={() => openDisease(summary)}
        />
      ))}
    </CardList>
  );
}
