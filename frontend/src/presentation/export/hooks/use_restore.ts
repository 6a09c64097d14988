import type { ExportFile } from '@/domain/export/export_file';
import { planRestore, type RestorePlan } from '@/domain/export/restore_plan';
import { useUserId } from '@/store/hooks/session_hooks';
import { useServices } from '@/store/services_context';

interface Restore {
  planAgainstFamily: (file: ExportFile) => RestorePlan;
  restoreFile: (file: ExportFile) => Promise<void>;
}

/** `familyId` is that of the active family, which receives the records. */
export function useRestore(familyId: string): Restore {
  const { records, attachments } = useServices();
  const userId = useUserId();

  function planAgainstFamily(file: ExportFile): RestorePlan {
    const liveRecords = Object.values(records.listAll())
      .flat()
      .filter(({ deleted }) => !deleted);
    return planRestore(file, {
      familyId,
      userId,
      presentIds: new Set([...liveRecords, ...attachments.list()].map(({ id }) => id)),
      isErased: (profileId) => records.isErased(profileId),
    });
  }

  async function restoreFile(file: ExportFile): Promise<void> {
    // A sync may have brought newer records while the dialog was open.
    const plan = planAgainstFamily(file);
    await records.save(plan.records, { restoresProfiles: true });
    for (const photo of plan.photos) {
      await attachments.addFromBase64(photo);
    }
  }

  return { planAgainstFamily, restoreFile };
}
