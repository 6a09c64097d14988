import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateOrder } from '@/domain/catalogue/country_model';
import { hasOtherBirthDate, type PatientImport } from '@/domain/import/patient_import';
import { useFormatter } from '@/i18n/formatter_context';

import { Banner } from '../../components/banner';
import { SectionHeader } from '../../components/section_header';
import type { ImportReview } from '../hooks/use_import_review';

interface DigitalListHeaderProps extends OpenQuestionProps {
  patient: PatientImport;
}

/** The warnings and questions about a file, above its rows. */
export function DigitalListHeader(props: DigitalListHeaderProps): ReactElement {
  const { review, patient, onChooseDateOrder } = props;
  const { profile } = review.records;
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <>
      {hasOtherBirthDate(patient, profile.birthDate) && (
        <Banner
          variant="warning"
          title={t('import.digital.otherBirthDateTitle', { name: profile.name })}
          message={t('import.digital.otherBirthDate', {
            name: profile.name,
            fileDate: patient.birthDates.map((date) => formatter.formatDate(date)).join(' / '),
            profileDate: formatter.formatDate(profile.birthDate),
          })}
        />
      )}
      <OpenQuestion review={review} onChooseDateOrder={onChooseDateOrder} />
      {patient.notGivenCount > 0 && (
        <Banner message={t('import.digital.notGiven', { count: patient.notGivenCount })} />
      )}
      <SectionHeader
        title={
          patient.name
            ? t('import.digital.recordOf', { name: patient.name })
            : t('import.review.rowCount', { count: review.draft.rows.length })
        }
      />
    </>
  );
}

interface OpenQuestionProps {
  review: ImportReview;
  onChooseDateOrder: (dateOrder: DateOrder | null) => void;
}

/** Asks first for the order of the file's dates, which answers many rows at once. */
function OpenQuestion({ review, onChooseDateOrder }: OpenQuestionProps): ReactElement | null {
  const { unfinishedRows } = review;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [firstRow] = unfinishedRows;
  const ambiguousRow = unfinishedRows.find(({ dateProblem }) => dateProblem === 'ambiguous_date');
  if (!firstRow) return null;
  if (!ambiguousRow) {
    return (
      <Banner
        variant="warning"
        icon="help-circle-outline"
        message={t('import.review.questions', { count: unfinishedRows.length })}
        actions={[
          {
            label: t('import.review.showQuestion'),
            onPress: () => review.activateRow(firstRow.row.id),
          },
        ]}
      />
    );
  }
  return (
    <Banner
      variant="warning"
      icon="calendar-question"
      title={t('import.digital.dateOrderTitle', { text: ambiguousRow.row.dateText })}
      message={t('import.digital.dateOrder')}
      actions={ambiguousRow.dateReadings.map(({ date, order }) => ({
        label: formatter.formatDate(date),
        onPress: () => onChooseDateOrder(order),
      }))}
    />
  );
}
