import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import type { CalendarDate } from '@/domain/dates/calendar_date';
import { hasVaccine, setRowDate } from '@/domain/import/import_draft';
import type { ReviewedRow } from '@/domain/import/row_review';
import { getEventDateRange, type Lifespan } from '@/domain/schedule/date_validation';
import { useToday } from '@/store/hooks/schedule_hooks';

import { IconButton } from '../../components/button';
import { DateDialog } from '../../components/date_field';
import { Column } from '../../components/stack';
import { TextField } from '../../components/text_field';
import { useIsLargeText } from '../../hooks/use_large_text';
import type { ImportReview } from '../hooks/use_import_review';
import { RowDateEcho, SharedDateNote } from './row_date_echo';
import { RowDateSuggestions } from './row_date_suggestions';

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
  const { row, date, dateProblem } = reviewedRow;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [isTyping, setIsTyping] = useState(false);

  function setDateText(text: string): void {
    review.editRows((rows) => setRowDate(rows, row.id, text));
  }

  return (
    <Column gap="xs">
      <Column gap="sm" style={!isLargeText && styles.sideBySide}>
        <Column isFlexible={!isLargeText}>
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
              <DatePickerButton
                initialDate={(!dateProblem && date) || row.scheduledDate}
                lifespan={review.records.profile}
                onPick={setDateText}
              />
            }
          />
        </Column>
        {children}
      </Column>
      <RowDateEcho review={review} reviewedRow={reviewedRow} isTyping={isTyping} />
      {!dateProblem && <SharedDateNote rows={review.draft.rows} rowId={row.id} />}
      <RowDateSuggestions review={review} reviewedRow={reviewedRow} onSelect={setDateText} />
    </Column>
  );
}

interface DatePickerButtonProps {
  /** Where the picker opens; null for the latest valid date. */
  initialDate: CalendarDate | null;
  lifespan: Lifespan;
  onPick: (date: CalendarDate) => void;
}

function DatePickerButton({ initialDate, lifespan, onPick }: DatePickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const range = getEventDateRange(lifespan, useToday());
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        label={t('common.chooseDate')}
        icon="calendar-outline"
        color="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateDialog
          {...range}
          mode="date"
          title={t('import.editor.date')}
          value={initialDate ?? range.maximum}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onPick(date);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row', alignItems: 'flex-end' } });
