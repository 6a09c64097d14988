import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmStatus } from '@/domain/import/import_draft';

import { Banner } from '../../components/banner';
import type { ImportReview } from '../hooks/use_import_review';

interface RowStatusQuestionProps {
  review: ImportReview;
  status: string;
}

/** Asks whether a status that the importer does not know means that the dose was given. */
export function RowStatusQuestion({ review, status }: RowStatusQuestionProps): ReactElement {
  const { t } = useTranslation();
  const confirmAction = {
    label: t('import.editor.confirmStatus'),
    onPress: () => review.editRows((rows) => confirmStatus(rows, status)),
  };
  return (
    <Banner
      variant="warning"
      icon="help-circle-outline"
      message={t('import.editor.unknownStatus', { status })}
      actions={[confirmAction]}
    />
  );
}
