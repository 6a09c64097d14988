import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import type { DateOrder } from '@/domain/catalogue/country_model';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import { hasVaccine, setRowDate } from '@/domain/import/import_draft';
import type { ReviewedRow } from '@/domain/import/row_review';
import { useFormatter } from '@/i18n/formatter_context';
import { useToday } from '@/store/hooks/schedule_hooks';

import { useCatalogueNames } from '../../catalogue/use_catalogue_names';
import { IconButton } from '../../components/button';
import { DateDialog } from '../../components/date_field';
import { Column, Row } from '../../components/stack';
import { Text } from '../../components/text';
import { TextField } from '../../components/text_field';
import type { ImportReview } from '../hooks/use_import_review';
import { SuggestionChips, type Suggestion } from './suggestion_chips';

const DATE_EXAMPLES: Record<DateOrder, string> = {
  dmy: '25.03.20',
  mdy: '3/25/20',
  ymd: '2020-03-25',
};
const VISIT_SUGGESTION_COUNT = 12;

interface RowDateInputProps {
  review: ImportReview;
  reviewedRow: ReviewedRow;
  inputRef: Ref<TextInput>;
  onSubmit: () => void;
  /** The field beside the date. */
  children: ReactNode;
}

/** A date typed as the card spells it, echoed in words with the age on that day. */
export function RowDateInput(props: RowDateInputProps): ReactElement {
  const { review, reviewedRow, inputRef, onSubmit, children } = props;
  const { row, date, dateProblem, dateReadings } = reviewedRow;
  const { birthDate } = review.records.profile;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [isTyping, setIsTyping] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { getVaccineName } = useCatalogueNames();
  const visitNames = review.draft.rows
    .filter(({ dateSourceRowId }) => dateSourceRowId === row.id)
    .map(({ vaccineId, vaccineText }) => (vaccineId ? getVaccineName(vaccineId) : vaccineText));
  const example = DATE_EXAMPLES[review.draft.dateOrder ?? 'ymd'];

  function setDateText(text: string): void {
    review.editRows((rows) => setRowDate(rows, row.id, text));
  }

  function suggestDate(suggestedDate: CalendarDate, label: string): Suggestion {
    return { key: label, label, onPress: () => setDateText(suggestedDate) };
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

  function renderEcho(): ReactElement {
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
        })}
      </Text>
    );
  }

  return (
    <Column gap="xs">
      <Row style={styles.fields}>
        <Column isFlexible>
          <TextField
            ref={inputRef}
            label={t('import.editor.date')}
            value={row.dateText}
            autoFocus={hasVaccine(row) && dateProblem === 'missing_date'}
            autoCorrect={false}
            keyboardType="numbers-and-punctuation"
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={(text) => {
              setIsTyping(true);
              setDateText(text);
            }}
            onBlur={() => setIsTyping(false)}
            onSubmitEditing={() => {
              setIsTyping(false);
              if (!dateProblem || dateProblem === 'missing_date') onSubmit();
            }}
            trailing={
              <IconButton
                label={t('common.chooseDate')}
                icon="calendar-outline"
                color="secondary"
                onPress={() => setIsPickerOpen(true)}
              />
            }
          />
        </Column>
        {children}
      </Row>
      {renderEcho()}
      {visitNames.length > 0 && !dateProblem && (
        <Text variant="caption">
          {t('import.editor.sharedDate', {
            vaccines: visitNames.join(t('catalogue.listSeparator')),
          })}
        </Text>
      )}
      <SuggestionChips suggestions={listSuggestions()} />
      {isPickerOpen && (
        <DateDialog
          mode="date"
          title={t('import.editor.date')}
          value={(!dateProblem && date) || row.scheduledDate || today}
          minimum={birthDate}
          maximum={today}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(pickedDate) => {
            setIsPickerOpen(false);
            setDateText(pickedDate);
          }}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-end' } });
