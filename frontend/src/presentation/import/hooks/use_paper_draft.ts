import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isBlankRow, type ImportDraft } from '@/domain/import/import_draft';
import type { Dose, Profile } from '@/domain/records/record_types';
import { translateError } from '@/i18n/translate_error';
import { definePaperDraft } from '@/store/paper_draft';
import { useServices } from '@/store/services_context';

import { useToast } from '../../components/toast';
import { useCountryDateOrder } from './use_country_date_order';

export type UpdateDraft = (getNextDraft: (draft: ImportDraft) => ImportDraft) => void;

export interface PaperDraft {
  draft: ImportDraft;
  updateDraft: UpdateDraft;
  /** Erases the draft, and its photos unless one of `doses` refers to them. */
  eraseDraft: (doses: readonly Dose[]) => Promise<void>;
}

/** The profile's paper import, written to the device on every edit. */
export function usePaperDraft(profile: Profile): PaperDraft {
  const { t } = useTranslation();
  const showToast = useToast();
  const { attachments, deviceValues } = useServices();
  const storedDraft = definePaperDraft(profile.id, useCountryDateOrder(profile.country));
  // Text inputs need their value at once, while the stored value follows the write.
  const [draft, setDraft] = useState<ImportDraft>(() => {
    const { rows, ...otherFields } = deviceValues.get(storedDraft);
    return { ...otherFields, rows: rows.filter((row) => !isBlankRow(row)) };
  });
  const latestDraft = useRef(draft);

  function showDraft(nextDraft: ImportDraft): void {
    latestDraft.current = nextDraft;
    setDraft(nextDraft);
  }

  return {
    draft,
    updateDraft: (getNextDraft) => {
      showDraft(getNextDraft(latestDraft.current));
      deviceValues
        .update(storedDraft, () => latestDraft.current)
        .catch((error: unknown) => showToast(translateError(t, error), 'error'));
    },
    eraseDraft: async (doses) => {
      const { pages } = latestDraft.current;
      await deviceValues.remove(storedDraft);
      showDraft(storedDraft.defaultValue);
      for (const { attachmentId } of pages) {
        if (!doses.some((dose) => dose.attachmentId === attachmentId)) {
          await attachments.remove(attachmentId);
        }
      }
    },
  };
}
