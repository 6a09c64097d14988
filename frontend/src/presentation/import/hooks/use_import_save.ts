import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import type { Dose } from '@/domain/records/record_types';
import { useServices } from '@/store/services_context';

import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';
import type { ImportReview } from './use_import_review';

interface ImportSave {
  /** Saves the new and the filled doses, then calls `onSaved`. A failure is shown in a toast. */
  saveDoses: () => void;
  isSaving: boolean;
}

export function useImportSave(
  review: ImportReview,
  onSaved: (doses: readonly Dose[]) => Promise<void> | void,
): ImportSave {
  const { t } = useTranslation();
  const showToast = useToast();
  const { haptics } = useAdapters();
  const { records } = useServices();
  const { runAction, isRunning } = useActionRunner();

  async function saveDoses(): Promise<void> {
    // A row that was typed before any photo was taken belongs to the first page.
    const firstPageId = review.draft.pages[0]?.attachmentId ?? null;
    const doses = review.doses.map((dose) => ({
      ...dose,
      attachmentId: dose.attachmentId ?? firstPageId,
    }));
    const changedDoses = [...doses, ...review.filledDoses];
    if (changedDoses.length > 0) {
      await records.save({ dose: changedDoses });
      haptics.play('success');
      showToast(t('import.review.saved', { count: doses.length || changedDoses.length }));
    }
    await onSaved(doses);
  }

  return { saveDoses: () => void runAction(saveDoses), isSaving: isRunning };
}
