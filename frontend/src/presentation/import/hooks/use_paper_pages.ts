import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import type { Photo } from '@/adapters/photo_picker';
import { replacePage, type DraftPage } from '@/domain/import/import_draft';
import { useServices } from '@/store/services_context';

import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';
import type { PaperDraft } from './use_paper_draft';

const MAXIMUM_PAGE_COUNT = 12;

export type PhotoSource = 'camera' | 'photos';

export interface PaperPages {
  /** The page in view; undefined if the draft has none. */
  currentPage: DraftPage | undefined;
  showPage: (index: number) => void;
  deniedSource: PhotoSource | null;
  addPages: (source: PhotoSource) => void;
  isCropping: boolean;
  setIsCropping: (isCropping: boolean) => void;
  /** Replaces the page in view with `photo`, or removes it if `photo` is null. */
  replaceCurrentPage: (photo: Photo | null) => Promise<void>;
}

export function usePaperPages(profileId: string, paperDraft: PaperDraft): PaperPages {
  const { draft, updateDraft, removeUnusedPhoto } = paperDraft;
  const { t } = useTranslation();
  const showToast = useToast();
  const { photoPicker } = useAdapters();
  const { attachments } = useServices();
  const { runAction } = useActionRunner();
  const [pageIndex, setPageIndex] = useState(0);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const [isCropping, setIsCropping] = useState(false);
  const currentPage = draft.pages[pageIndex] ?? draft.pages.at(-1);

  async function storePage({ uri, width, height }: Photo): Promise<DraftPage> {
    const { id } = await attachments.add(profileId, uri);
    return { attachmentId: id, width, height };
  }

  async function pickPages(source: PhotoSource): Promise<void> {
    const remainingCount = MAXIMUM_PAGE_COUNT - draft.pages.length;
    if (remainingCount <= 0) {
      showToast(t('import.paper.pageLimit', { count: MAXIMUM_PAGE_COUNT }), 'info');
      return;
    }
    const result = await (source === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.pickFromLibrary(remainingCount));
    setDeniedSource(result.status === 'denied' ? source : null);
    if (result.status !== 'picked') return;
    for (const photo of result.photos) {
      const page = await storePage(photo);
      updateDraft((current) => ({ ...current, pages: [...current.pages, page] }));
    }
    setPageIndex(draft.pages.length);
    setIsCropping(result.photos.length === 1);
  }

  async function replaceCurrentPage(photo: Photo | null): Promise<void> {
    if (!currentPage) return;
    const page = photo && (await storePage(photo));
    setIsCropping(false);
    updateDraft((current) => replacePage(current, currentPage.attachmentId, page));
    await removeUnusedPhoto(currentPage.attachmentId);
  }

  return {
    currentPage,
    showPage: setPageIndex,
    deniedSource,
    addPages: (source) => void runAction(() => pickPages(source)),
    isCropping,
    setIsCropping,
    replaceCurrentPage,
  };
}
