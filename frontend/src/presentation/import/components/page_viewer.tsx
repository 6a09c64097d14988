import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftPage } from '@/domain/import/import_draft';

import { useAttachmentUri } from '../hooks/use_attachment_uri';
import { ViewerButton } from './viewer_button';
import { ZoomablePhoto } from './zoomable_photo';

interface PageViewerProps {
  pages: readonly DraftPage[];
  currentPage: DraftPage;
  onShowPage: (index: number) => void;
  onAddPage: () => void;
}

/** The photographed page above the rows, with the controls that turn and add pages. */
export function PageViewer({
  pages,
  currentPage,
  onShowPage,
  onAddPage,
}: PageViewerProps): ReactElement {
  const { t } = useTranslation();
  const uri = useAttachmentUri(currentPage.attachmentId);
  const pageIndex = pages.indexOf(currentPage);
  const nextIndex = (pageIndex + 1) % pages.length;
  return (
    <ZoomablePhoto key={currentPage.attachmentId} uri={uri ?? undefined}>
      <ViewerButton
        label={t('import.paper.addPage')}
        text={pages.length > 1 ? '' : undefined}
        icon="camera-plus-outline"
        onPress={onAddPage}
      />
      {pages.length > 1 && (
        <ViewerButton
          label={t('import.paper.page', { number: nextIndex + 1 })}
          text={`${pageIndex + 1}/${pages.length}`}
          icon="book-open-page-variant-outline"
          onPress={() => onShowPage(nextIndex)}
        />
      )}
    </ZoomablePhoto>
  );
}
