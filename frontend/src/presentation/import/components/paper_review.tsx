import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dose } from '@/domain/records/record_types';

import type { ImportReview } from '../hooks/use_import_review';
import type { PaperPages } from '../hooks/use_paper_pages';
import { CropSheet } from './crop_sheet';
import { PageViewer } from './page_viewer';
import { PaperListHeader } from './paper_list_header';
import { PhotoSourceSheet } from './photo_source_sheet';
import { ReviewScreen } from './review_screen';

interface PaperReviewProps {
  review: ImportReview;
  pages: PaperPages;
  listFooter: ReactNode;
  onSaved: (doses: readonly Dose[]) => Promise<void>;
}

/** The photo of the card above the rows that the user copies from it. */
export function PaperReview({
  review,
  pages,
  listFooter,
  onSaved,
}: PaperReviewProps): ReactElement {
  const { currentPage } = pages;
  const { t } = useTranslation();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const chooseSource = (): void => setIsChoosingSource(true);
  const cropPage = (): void => pages.setIsCropping(true);

  return (
    <>
      <ReviewScreen
        title={t('import.paper.title')}
        action={
          currentPage
            ? { label: t('import.photo.crop'), icon: 'crop', onPress: cropPage }
            : {
                label: t('import.paper.addPhoto'),
                icon: 'camera-plus-outline',
                onPress: chooseSource,
              }
        }
        review={review}
        viewer={
          currentPage && (
            <PageViewer
              pages={review.draft.pages}
              currentPage={currentPage}
              onShowPage={pages.showPage}
              onAddPage={chooseSource}
            />
          )
        }
        listHeader={<PaperListHeader review={review} deniedSource={pages.deniedSource} />}
        listFooter={listFooter}
        onSaved={onSaved}
      />
      {isChoosingSource && (
        <PhotoSourceSheet onSelect={pages.addPages} onClose={() => setIsChoosingSource(false)} />
      )}
      {pages.isCropping && currentPage && (
        <CropSheet
          page={currentPage}
          onReplace={pages.replaceCurrentPage}
          onClose={() => pages.setIsCropping(false)}
        />
      )}
    </>
  );
}
