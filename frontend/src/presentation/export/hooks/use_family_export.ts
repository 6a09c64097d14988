import { strToU8 } from 'fflate';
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
import { groupPhotoIds } from '@/domain/records/photo_links';
import type { Attachment } from '@/store/attachments';
import { useProfiles, useTravelPlans } from '@/store/hooks/record_hooks';
import { useToday } from '@/store/hooks/schedule_hooks';
import type { FamilySummary } from '@/store/replica/replica_schemas';
import type { Services } from '@/store/services';
import { useServices } from '@/store/services_context';

import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';

interface FamilyExport {
  isEmpty: boolean;
  /** The number of photos on this device that the exported doses refer to. */
  photoCount: number;
  shareExport: (options: { includesPhotos: boolean }) => void;
  isSharing: boolean;
}

interface UsedAttachment extends Attachment {
  linkedDoseIds: string[];
}

/** Lists the photos on this device that a live dose of the profile shows. */
function listUsedAttachments(
  { attachments, records }: Services,
  profileId: string,
): UsedAttachment[] {
  const profileAttachments = attachments.list().filter((item) => item.profileId === profileId);
  if (profileAttachments.length === 0) return [];
  const doses = records.listDoses(profileId);
  const photoIdsByDose = groupPhotoIds(doses, attachments.listLinks(profileId));
  return profileAttachments.flatMap((attachment) => {
    const showingDoses = doses.filter(({ id }) => photoIdsByDose.get(id)?.has(attachment.id));
    const linkedDoseIds = showingDoses
      .filter(({ attachmentId }) => attachmentId !== attachment.id)
      .map(({ id }) => id);
    return showingDoses.length > 0 ? { ...attachment, linkedDoseIds } : [];
  });
}

/** Stops reading once the photos alone exceed the limit. */
async function readPhotos(
  attachments: readonly UsedAttachment[],
  files: PrivateFiles,
): Promise<ExportedPhoto[]> {
  const photos: ExportedPhoto[] = [];
  let byteCount = 0;
  for (const { id, profileId, localPath, linkedDoseIds } of attachments) {
    const base64 = await files.readBase64(localPath);
    const links = linkedDoseIds.length > 0 ? { linkedDoseIds } : {};
    if (base64 !== null) photos.push({ id, profileId, base64, ...links });
    byteCount += base64?.length ?? 0;
    if (byteCount > EXPORT_FILE_BYTE_LIMIT) break;
  }
  return photos;
}

/** Writes the active `family` to a JSON file and shares it. A failure is shown in a toast. */
export function useFamilyExport(family: FamilySummary): FamilyExport {
  const { t } = useTranslation();
  const showToast = useToast();
  const { exportCache, files, sharing } = useAdapters();
  const services = useServices();
  const { runAction, isRunning } = useActionRunner();
  const today = useToday();
  const records = collectExportedRecords(useProfiles(), useTravelPlans());
  const usedAttachments = records.profile.flatMap(({ id }) => listUsedAttachments(services, id));

  async function shareExport(includesPhotos: boolean): Promise<void> {
    const photos = includesPhotos ? await readPhotos(usedAttachments, files) : [];
    const text = writeExportFile({ exportedOn: today, family, records, photos });
    if (photos.length > 0 && strToU8(text).length > EXPORT_FILE_BYTE_LIMIT) {
      const limit = EXPORT_FILE_BYTE_LIMIT / BYTES_PER_MEGABYTE;
      showToast(t('export.backup.tooLarge', { limit }), 'error');
      return;
    }
    const fileName = `${t('common.appName')} ${today} - ${family.name}.json`;
    const uri = await exportCache.writeText(fileName, text);
    await sharing.shareFile({
      uri,
      mimeType: 'application/json',
      title: t('export.backup.export'),
    });
  }

  return {
    isEmpty: records.profile.length === 0,
    photoCount: usedAttachments.length,
    shareExport: ({ includesPhotos }) => void runAction(() => shareExport(includesPhotos)),
    isSharing: isRunning,
  };
}
