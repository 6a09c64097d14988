import { useAdapters } from '@/adapters/adapters_context';
import { type DateConflict, listDateConflicts } from '@/domain/export/date_conflicts';
import type { ExportFile } from '@/domain/export/export_file';
import { planRestore, type RestorePlan } from '@/domain/export/restore_plan';
import { useToday } from '@/store/hooks/schedule_hooks';
import { useUserId } from '@/store/hooks/session_hooks';
import { useServices } from '@/store/services_context';

interface Restore {
  planAgainstFamily: (file: ExportFile) => RestorePlan;
  listConflicts: (plan: RestorePlan) => DateConflict[];
  restoreFile: (file: ExportFile) => Promise<void>;
}

/** `familyId` is that of the active family, which receives the records. */
export function useRestore(familyId: string): Restore {
  const { records, attachments } = useServices();
  const userId = useUserId();
  const today = useToday();
  const { clock } = useAdapters();

  function planAgainstFamily(file: ExportFile): RestorePlan {
    const storedRecords = records.listAll();
    const liveRecords = Object.values(storedRecords)
      .flat()
      .filter(({ deleted }) => !deleted);
    return planRestore(file, {
      familyId,
      userId,
      presentIds: new Set([...liveRecords, ...attachments.list()].map(({ id }) => id)),
      deletedProfiles: storedRecords.profile.filter(({ deleted }) => deleted),
      isErased: (profileId) => records.isErased(profileId),
    });
  }

  function listConflicts(plan: RestorePlan): DateConflict[] {
    return listDateConflicts(plan.records, records.listAll(), today, clock.getTimeZone());
  }

  async function restoreFile(file: ExportFile): Promise<void> {
    // A sync may have brought newer records while the dialog was open.
    const plan = planAgainstFamily(file);
    await records.save(plan.records, { restoresProfiles: true });
    for (const { linkedDoseIds = [], ...photo } of plan.photos) {
      // The links are written first, because a retry skips a photo that is already present.
      const links = linkedDoseIds.map((doseId) => ({ attachmentId: photo.id, doseId }));
      await attachments.addLinks(photo.profileId, links);
      await attachments.addFromBase64(photo);
    }
  }

  return { planAgainstFamily, listConflicts, restoreFile };
}
