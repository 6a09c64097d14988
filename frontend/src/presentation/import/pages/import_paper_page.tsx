import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dose, ProfileRecords } from '@/domain/records/record_types';

import type { PageProps } from '../../navigation/route_types';
import { DraftFooter } from '../components/draft_footer';
import { ImportGuard } from '../components/import_guard';
import { PaperReview } from '../components/paper_review';
import { PaperStart } from '../components/paper_start';
import { useImportReview } from '../hooks/use_import_review';
import { usePaperDraft } from '../hooks/use_paper_draft';
import { usePaperPages } from '../hooks/use_paper_pages';

export function ImportPaperPage({ route, navigation }: PageProps<'ImportPaper'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ImportGuard title={t('import.paper.title')} profileId={route.params.profileId}>
      {(records) => <PaperImport records={records} navigation={navigation} />}
    </ImportGuard>
  );
}

interface PaperImportProps extends Pick<PageProps<'ImportPaper'>, 'navigation'> {
  records: ProfileRecords;
}

function PaperImport({ records, navigation }: PaperImportProps): ReactElement {
  const { profile } = records;
  const paperDraft = usePaperDraft(profile);
  const { draft, updateDraft, linkUnusedPages, eraseDraft } = paperDraft;
  const pages = usePaperPages(profile.id, paperDraft);
  const attachmentId = pages.currentPage?.attachmentId;
  const review = useImportReview({
    records,
    source: 'paper_import',
    draft,
    updateDraft,
    attachmentId,
  });

  function importDigital(): void {
    navigation.replace('ImportDigital', { profileId: profile.id });
  }

  async function finishImport(savedDoses: readonly Dose[]): Promise<void> {
    const duplicatedDoses = records.doses.filter(({ dateGiven }) =>
      review.reviewedRows.some(({ status, date }) => status === 'duplicate' && date === dateGiven),
    );
    await linkUnusedPages([...savedDoses, ...duplicatedDoses]);
    navigation.goBack();
    await eraseDraft();
  }

  if (draft.rows.length === 0 && draft.pages.length === 0) {
    return (
      <PaperStart
        profile={profile}
        pages={pages}
        onTypeRows={() => review.addRows()}
        onImportDigital={importDigital}
      />
    );
  }
  return (
    <PaperReview
      review={review}
      pages={pages}
      listFooter={<DraftFooter onImportDigital={importDigital} onDiscard={eraseDraft} />}
      onSaved={finishImport}
    />
  );
}
