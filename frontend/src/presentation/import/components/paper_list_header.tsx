import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { proposeRows } from '@/domain/import/proposed_rows';
import { createId } from '@/domain/records/record_ids';
import { useDataset, useToday } from '@/store/hooks/schedule_hooks';

import { Banner } from '../../components/banner';
import { SectionHeader } from '../../components/section_header';
import { Text } from '../../components/text';
import { useToast } from '../../components/toast';
import type { ImportReview } from '../hooks/use_import_review';
import type { PhotoSource } from '../hooks/use_paper_pages';
import { PhotoPermissionBanner } from './photo_permission_banner';

interface PaperListHeaderProps {
  review: ImportReview;
  deniedSource: PhotoSource | null;
}

export function PaperListHeader({ review, deniedSource }: PaperListHeaderProps): ReactElement {
  const { draft, records, reviewedRows } = review;
  const { t } = useTranslation();
  const showToast = useToast();
  const dataset = useDataset();
  const today = useToday();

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

  return (
    <>
      {deniedSource && <PhotoPermissionBanner source={deniedSource} />}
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
}
