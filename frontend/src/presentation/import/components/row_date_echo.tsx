import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateOrder } from '@/domain/catalogue/country_model';
import type { DraftRow } from '@/domain/import/import_draft';
import type { ReviewedRow } from '@/domain/import/row_review';
import { useFormatter } from '@/i18n/formatter_context';
import { joinList } from '@/i18n/text_lists';

import { Text } from '../../components/text';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import type { ImportReview } from '../hooks/use_import_review';

const DATE_EXAMPLES: Record<DateOrder, string> = {
  dmy: '25.03.20',
  mdy: '3/25/20',
  ymd: '2020-03-25',
};

interface RowDateEchoProps {
  review: ImportReview;
  reviewedRow: ReviewedRow;
  /** An invalid date is not reported while it is being typed. */
  isTyping: boolean;
}

/** The typed date in words with the age on that day, or else its problem. */
export function RowDateEcho({ review, reviewedRow, isTyping }: RowDateEchoProps): ReactElement {
  const { date, dateProblem } = reviewedRow;
  const { birthDate, diedOn } = review.records.profile;
  const formatter = useFormatter();
  const { t } = formatter;
  const example = DATE_EXAMPLES[review.draft.dateOrder ?? 'ymd'];

  if (date && !dateProblem) {
    return (
      <Text variant="label" tone="completed" aria-live="polite">
        {`${formatter.formatDate(date, 'full')} · ${formatter.formatAgeAtEvent(birthDate, date)}`}
      </Text>
    );
  }
  if (
    !dateProblem ||
    dateProblem === 'missing_date' ||
    (dateProblem === 'invalid_date' && isTyping)
  ) {
    return <Text variant="secondary">{t('import.editor.dateHint', { example })}</Text>;
  }
  return (
    <Text variant="secondary" color="danger" role="alert">
      {t(`import.editor.dateProblems.${dateProblem}`, {
        example,
        date: date ? formatter.formatDate(date) : '',
        birthDate: formatter.formatDate(birthDate),
        diedOn: diedOn ? formatter.formatDate(diedOn) : '',
      })}
    </Text>
  );
}

interface SharedDateNoteProps {
  rows: readonly DraftRow[];
  rowId: string;
}

/** Names the rows that follow the date of `rowId`. */
export function SharedDateNote({ rows, rowId }: SharedDateNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const { getVaccineName } = useCatalogueNames();
  const visitNames = rows
    .filter(({ dateSourceRowId }) => dateSourceRowId === rowId)
    .map(({ vaccineId, vaccineText }) => (vaccineId ? getVaccineName(vaccineId) : vaccineText));

  if (visitNames.length === 0) return null;
  return (
    <Text variant="caption">
      {t('import.editor.sharedDate', {
        vaccines: joinList(t, visitNames),
      })}
    </Text>
  );
}
