import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportDraft } from '@/domain/import/import_draft';
import type { PatientImport } from '@/domain/import/patient_import';
import type { ProfileRecords } from '@/domain/records/record_types';

import { Text } from '../../components/text';
import { useDiscardGuard } from '../../hooks/use_discard_guard';
import { useImportReview } from '../hooks/use_import_review';
import { DigitalListHeader } from './digital_list_header';
import { ReviewScreen } from './review_screen';

interface DigitalReviewProps {
  records: ProfileRecords;
  patient: PatientImport;
}

export function DigitalReview({ records, patient }: DigitalReviewProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<ImportDraft>({
    rows: patient.rows,
    dateOrder: patient.dateOrder,
    pages: [],
  });
  const review = useImportReview({
    records,
    source: 'digital_import',
    draft,
    updateDraft: setDraft,
  });
  const { discardDialog, closePage } = useDiscardGuard(
    review.doses.length + review.filledDoses.length + review.unfinishedRows.length > 0,
  );

  return (
    <>
      <ReviewScreen
        title={t('import.digital.title')}
        review={review}
        listHeader={
          <DigitalListHeader
            review={review}
            patient={patient}
            onChooseDateOrder={(dateOrder) => setDraft({ ...draft, dateOrder })}
          />
        }
        listFooter={
          <Text variant="caption" align="center">
            {t('import.digital.notVerified')}
          </Text>
        }
        onSaved={() => closePage()}
      />
      {discardDialog}
    </>
  );
}
