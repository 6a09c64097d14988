import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { proposeRows } from '@/domain/import/proposed_rows';
import { createId } from '@/domain/records/record_ids';
import type { Dose } from '@/domain/records/record_types';
import { useDataset, useToday } from '@/store/hooks/schedule_hooks';

import { ActionSheet } from '../../components/action_sheet';
import { Banner } from '../../components/banner';
import { SectionHeader } from '../../components/section_header';
import { Text } from '../../components/text';
import { useToast } from '../../components/toast';
import type { ImportReview } from '../hooks/use_import_review';
import type { PaperPages } from '../hooks/use_paper_pages';
import { CropSheet } from './crop_sheet';
import { PageViewer } from './page_viewer';
import { PhotoPermissionBanner } from './photo_permission_banner';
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
  const { draft, records, reviewedRows } = review;
  const { currentPage } = pages;
  const { t } = useTranslation();
  const showToast = useToast();
  const dataset = useDataset();
  const today = useToday();
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  function fillFromSchedule(): void {
    const rows = proposeRows(draft.rows, review.doses, {
      records,
      dataset,
      today,
      createRowId: createId,
    });
    if (rows.length > 0) {
      review.addRows(rows);
    } else {
      showToast(t('import.paper.nothingToFill'), 'info');
    }
  }

  function chooseSource(): void {
    Keyboard.dismiss();
    setIsChoosingSource(true);
  }

  function cropPage(): void {
    Keyboard.dismiss();
    pages.setIsCropping(true);
  }

  const listHeader = (
    <>
      {pages.deniedSource && <PhotoPermissionBanner source={pages.deniedSource} />}
      <SectionHeader
        title={t('import.review.rowCount', { count: reviewedRows.length })}
        action={{
          label: t('import.paper.fillFromSchedule'),
          icon: 'playlist-check',
          onPress: fillFromSchedule,
        }}
      />
      {reviewedRows.length === 0 && <Banner message={t('import.paper.emptyHint')} />}
      {reviewedRows.some(({ status }) => status === 'proposed') && (
        <Text variant="secondary">{t('import.paper.proposedHint')}</Text>
      )}
    </>
  );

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
              pages={draft.pages}
              currentPage={currentPage}
              onShowPage={pages.showPage}
              onAddPage={chooseSource}
            />
          )
        }
        listHeader={listHeader}
        listFooter={listFooter}
        onSaved={onSaved}
      />
      {isChoosingSource && (
        <ActionSheet
          title={t('import.paper.addPage')}
          actions={[
            {
              label: t('import.paper.takePhoto'),
              icon: 'camera-outline',
              onPress: () => pages.addPages('camera'),
            },
            {
              label: t('import.paper.choosePhotos'),
              icon: 'image-multiple-outline',
              onPress: () => pages.addPages('photos'),
            },
          ]}
          onClose={() => setIsChoosingSource(false)}
        />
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
