import type { ReactElement } from 'react';

import type { CalendarDate } from '@/domain/dates/calendar_date';
import { hasVaccine } from '@/domain/import/import_draft';
import type { ReviewedRow } from '@/domain/import/row_review';
import { useFormatter } from '@/i18n/formatter_context';

import type { ImportReview } from '../hooks/use_import_review';
import { SuggestionChips, type Suggestion } from './suggestion_chips';

const VISIT_SUGGESTION_COUNT = 12;

interface RowDateSuggestionsProps {
  review: ImportReview;
  reviewedRow: ReviewedRow;
  onSelect: (date: CalendarDate) => void;
}

/** The readings of an ambiguous date, or the likely dates of a row that has none. */
export function RowDateSuggestions(props: RowDateSuggestionsProps): ReactElement {
  const { review, reviewedRow, onSelect } = props;
  const { row, dateProblem, dateReadings } = reviewedRow;
  const formatter = useFormatter();
  const { t } = formatter;

  function suggestDate(suggestedDate: CalendarDate, label: string): Suggestion {
    return { key: label, label, onPress: () => onSelect(suggestedDate) };
  }

  function listSuggestions(): Suggestion[] {
    if (dateProblem === 'ambiguous_date') {
      return dateReadings.map((reading) =>
        suggestDate(reading.date, formatter.formatDate(reading.date)),
      );
    }
    if (dateProblem !== 'missing_date' || !hasVaccine(row)) return [];
    const labelKey = row.scheduledDate ? 'import.editor.asScheduled' : 'import.editor.sameVisit';
    const dates = row.scheduledDate
      ? [row.scheduledDate]
      : review.doses.map(({ dateGiven }) => dateGiven).reverse();
    return [...new Set(dates)]
      .slice(0, VISIT_SUGGESTION_COUNT)
      .map((visitDate) =>
        suggestDate(visitDate, t(labelKey, { date: formatter.formatDate(visitDate) })),
      );
  }

  return <SuggestionChips suggestions={listSuggestions()} />;
}
