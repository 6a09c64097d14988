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
  /** Deletes a photo unless a dose, a photo link or the stored draft refers to it. */
  removeUnusedPhoto: (attachmentId: string) => Promise<void>;
  /** Links each page that is the photo of no dose to all of `doses`. */
  linkUnusedPages: (doses: readonly Dose[]) => Promise<void>;
  /** Erases the draft and its unused photos. */
  eraseDraft: () => Promise<void>;
}

/** The profile's paper import, written to the device on every edit. */
export function usePaperDraft(profile: Profile): PaperDraft {
  const { t } = useTranslation();
  const showToast = useToast();
  const { attachments, deviceValues, records } = useServices();
  const storedDraft = definePaperDraft(profile.id, useCountryDateOrder(profile.country));
  // Text inputs need their value at once, while the stored value follows the write.
  const [draft, setDraft] = useState<ImportDraft>(() => {
    const { rows, ...otherFields } = deviceValues.get(storedDraft);
    return { ...otherFields, rows: rows.filter((row) => !isBlankRow(row)) };
  });
  const latestDraft = useRef(draft);
  const latestWrite = useRef(Promise.resolve());

  function showDraft(nextDraft: ImportDraft): void {
    latestDraft.current = nextDraft;
    setDraft(nextDraft);
  }

  function isDosePhoto(photoId: string): boolean {
    const references = [...records.listAll().dose, ...attachments.listLinks(profile.id)];
    return references.some(({ attachmentId }) => attachmentId === photoId);
  }

  async function removeUnusedPhoto(photoId: string): Promise<void> {
    await latestWrite.current;
    const { pages } = deviceValues.get(storedDraft);
    if (!isDosePhoto(photoId) && !pages.some(({ attachmentId }) => attachmentId === photoId)) {
      await attachments.remove(photoId);
    }
  }

  return {
    draft,
    updateDraft: (getNextDraft) => {
      showDraft(getNextDraft(latestDraft.current));
      latestWrite.current = deviceValues
        .update(storedDraft, () => latestDraft.current)
        .catch((error: unknown) => showToast(translateError(t, error), 'error'));
    },
    removeUnusedPhoto,
    linkUnusedPages: (doses) => {
      const links = latestDraft.current.pages
        .filter(({ attachmentId }) => !isDosePhoto(attachmentId))
        .flatMap(({ attachmentId }) => doses.map(({ id }) => ({ attachmentId, doseId: id })));
      return attachments.addLinks(profile.id, links);
    },
    eraseDraft: async () => {
      const { pages } = latestDraft.current;
      await deviceValues.remove(storedDraft);
      showDraft(storedDraft.defaultValue);
      for (const { attachmentId } of pages) {
        await removeUnusedPhoto(attachmentId);
      }
    },
  };
}
