import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfileRecords } from '@/domain/records/record_types';
import type { DiseaseSummary } from '@/domain/schedule/schedule_types';

import { Button } from '../../components/button';
import { Column } from '../../components/stack';
import { ShareCardSheet } from '../../export/components/share_card_sheet';
import { DiseaseList } from '../../schedule/components/disease_list';
import { EmptySchedule } from './empty_schedule';

interface DiseaseOverviewProps {
  records: ProfileRecords;
  diseases: readonly DiseaseSummary[];
  onSelectItem: (itemKey: string) => void;
}

export function DiseaseOverview(props: DiseaseOverviewProps): ReactElement {
  const { records, diseases } = props;
  const { t } = useTranslation();
  const [isSharing, setIsSharing] = useState(false);
  if (diseases.length === 0) return <EmptySchedule profile={records.profile} />;
  return (
    <Column gap="xl">
      <DiseaseList {...props} />
      <Button
        variant="secondary"
        icon="file-pdf-box"
        label={t('export.share.title')}
        onPress={() => setIsSharing(true)}
      />
      {isSharing && <ShareCardSheet records={records} onClose={() => setIsSharing(false)} />}
    </Column>
  );
}
