import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFamilies } from '@/store/hooks/family_hooks';
import type { FamilySummary } from '@/store/replica/replica_schemas';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { ChoiceRow } from '../../components/list_row';
import { Text } from '../../components/text';
import { useFamilyExport } from '../hooks/use_family_export';
import { BackupCard } from './backup_card';

export function ExportSection({ family }: { family: FamilySummary }): ReactElement {
  const { t } = useTranslation();
  const { isEmpty, photoCount, shareExport, isSharing } = useFamilyExport(family);
  const hasOtherFamilies = useFamilies().length > 1;
  const [includesPhotos, setIncludesPhotos] = useState(false);

  return (
    <BackupCard
      icon="tray-arrow-up"
      title={t('export.backup.exportTitle')}
      message={
        isEmpty
          ? t('export.backup.nothingToExport')
          : t('export.backup.exportMessage', { family: family.name })
      }
    >
      {hasOtherFamilies && <Banner message={t('export.backup.otherFamilies')} />}
      {photoCount > 0 && (
        <ChoiceRow
          role="switch"
          title={t('export.backup.includePhotos')}
          subtitle={t('export.backup.photoCount', { count: photoCount })}
          isChecked={includesPhotos}
          onPress={() => setIncludesPhotos(!includesPhotos)}
        />
      )}
      {!isEmpty && (
        <>
          <Button
            label={t('export.backup.export')}
            isLoading={isSharing}
            onPress={() => shareExport({ includesPhotos })}
          />
          <Text variant="caption" align="center">
            {t('export.backup.privacy')}
          </Text>
        </>
      )}
    </BackupCard>
  );
}
