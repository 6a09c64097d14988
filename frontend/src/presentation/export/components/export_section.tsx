import { strToU8 } from 'fflate';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import type { PrivateFiles } from '@/adapters/private_files';
import {
  EXPORT_FILE_BYTE_LIMIT,
  writeExportFile,
  type ExportedPhoto,
} from '@/domain/export/export_file';
import { collectExportedRecords } from '@/domain/export/exported_records';
import { BYTES_PER_MEGABYTE } from '@/domain/import/file_text';
import type { Attachment } from '@/store/attachments';
import { useFamilies } from '@/store/hooks/family_hooks';
import { useProfiles, useTravelPlans } from '@/store/hooks/record_hooks';
import { useToday } from '@/store/hooks/schedule_hooks';
import type { FamilySummary } from '@/store/replica/replica_schemas';
import { useServices } from '@/store/services_context';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { ChoiceRow } from '../../components/list_row';
import { Text } from '../../components/text';
import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';
import { BackupCard } from './backup_card';

/** Stops reading once the photos alone exceed the limit. */
async function readPhotos(
  attachments: readonly Attachment[],
  files: PrivateFiles,
): Promise<ExportedPhoto[]> {
  const photos: ExportedPhoto[] = [];
  let byteCount = 0;
  for (const { id, profileId, localPath } of attachments) {
    const base64 = await files.readBase64(localPath);
    if (base64 !== null) photos.push({ id, profileId, base64 });
    byteCount += base64?.length ?? 0;
    if (byteCount > EXPORT_FILE_BYTE_LIMIT) break;
  }
  return photos;
}

export function ExportSection({ family }: { family: FamilySummary }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { exportCache, files, sharing } = useAdapters();
  const { attachments } = useServices();
  const { runAction, isRunning } = useActionRunner();
  const today = useToday();
  const records = collectExportedRecords(useProfiles(), useTravelPlans());
  const [includesPhotos, setIncludesPhotos] = useState(false);
  const usedIds = new Set(records.dose.map(({ attachmentId }) => attachmentId));
  const usedAttachments = attachments.list().filter(({ id }) => usedIds.has(id));
  const hasOtherFamilies = useFamilies().length > 1;
  const isEmpty = records.profile.length === 0;

  async function shareExport(): Promise<void> {
    const photos = includesPhotos ? await readPhotos(usedAttachments, files) : [];
    const text = writeExportFile({ exportedOn: today, family, records, photos });
    if (photos.length > 0 && strToU8(text).length > EXPORT_FILE_BYTE_LIMIT) {
      showToast(
        t('export.backup.tooLarge', { limit: EXPORT_FILE_BYTE_LIMIT / BYTES_PER_MEGABYTE }),
        'error',
      );
      return;
    }
    const uri = await exportCache.writeText(
      `${t('common.appName')} ${today} - ${family.name}.json`,
      text,
    );
    await sharing.shareFile({
      uri,
      mimeType: 'application/json',
      title: t('export.backup.export'),
    });
  }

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
      {usedAttachments.length > 0 && (
        <ChoiceRow
          role="switch"
          title={t('export.backup.includePhotos')}
          subtitle={t('export.backup.photoCount', { count: usedAttachments.length })}
          isChecked={includesPhotos}
          onPress={() => setIncludesPhotos(!includesPhotos)}
        />
      )}
      {!isEmpty && (
        <>
          <Button
            label={t('export.backup.export')}
            isLoading={isRunning}
            onPress={() => void runAction(shareExport)}
          />
          <Text variant="caption" align="center">
            {t('export.backup.privacy')}
          </Text>
        </>
      )}
    </BackupCard>
  );
}
