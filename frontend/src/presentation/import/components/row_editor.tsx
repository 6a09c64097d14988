import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput, View } from 'react-native';

import { isBlankRow, updateRow, type DraftRow } from '@/domain/import/import_draft';
import { needsInput, type ReviewedRow } from '@/domain/import/row_review';
import { LIMITS } from '@/domain/records/limits';
import { convertToLatinDigits } from '@/domain/utils/latin_digits';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Row } from '../../components/stack';
import { TextField } from '../../components/text_field';
import { useIsLargeText } from '../../hooks/use_large_text';
import { SPACING } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';
import type { ImportReview } from '../hooks/use_import_review';
import { RowDateInput } from './row_date_input';
import { RowDetailFields } from './row_detail_fields';
import { RowStatusQuestion } from './row_status_question';
import { RowVaccineInput } from './row_vaccine_input';

interface RowEditorProps {
  review: ImportReview;
  reviewedRow: ReviewedRow;
}

/** Returns what "Next row" does, or null if no row follows. */
function getAdvanceAction(review: ImportReview, reviewedRow: ReviewedRow): (() => void) | null {
  const laterRows = review.reviewedRows.slice(review.reviewedRows.indexOf(reviewedRow) + 1);
  const nextRow = laterRows.find(needsInput);
  if (nextRow) return () => review.activateRow(nextRow.row.id);
  const { row } = reviewedRow;
  const isTypingCard =
    review.source === 'paper_import' &&
    laterRows.length === 0 &&
    !row.scheduledDate &&
    !isBlankRow(row);
  return isTypingCard ? () => review.addRows() : null;
}

export function RowEditor({ review, reviewedRow }: RowEditorProps): ReactElement {
  const { row } = reviewedRow;
  const { t } = useTranslation();
  const styles = useStyles();
  const dateInput = useRef<TextInput>(null);
  const advance = getAdvanceAction(review, reviewedRow);

  function editRow(fields: Partial<DraftRow>): void {
    review.editRows((rows) => updateRow(rows, row.id, fields));
  }

  function closeEditor(): void {
    Keyboard.dismiss();
    review.activateRow(null);
  }

  function removeRow(): void {
    review.editRows((rows) => rows.filter(({ id }) => id !== row.id));
    closeEditor();
  }

  return (
    <Card style={styles.card}>
      {row.unknownStatus && <RowStatusQuestion review={review} status={row.unknownStatus} />}
      <RowVaccineInput review={review} row={row} onSubmit={() => dateInput.current?.focus()} />
      <RowDateInput
        review={review}
        reviewedRow={reviewedRow}
        inputRef={dateInput}
        onSubmit={advance ?? closeEditor}
      >
        <DoseNumberField
          typedNumber={row.doseNumber}
          computedNumber={review.doses.find(({ id }) => id === row.id)?.doseNumber}
          onChange={(doseNumber) => editRow({ doseNumber })}
        />
      </RowDateInput>
      <RowDetailFields row={row} onChange={editRow} />
      <Row isWrapping style={styles.actions}>
        <Button
          variant="dangerLink"
          icon="trash-can-outline"
          label={t('import.editor.removeRow')}
          onPress={removeRow}
        />
        <Button
          variant="link"
          icon={advance ? 'arrow-down' : 'check'}
          label={t(advance ? 'import.editor.nextRow' : 'common.done')}
          onPress={advance ?? closeEditor}
        />
      </Row>
    </Card>
  );
}

interface DoseNumberFieldProps {
  /** Null while the user leaves the number to the app. */
  typedNumber: number | null;
  /** Undefined until the row is ready to save. */
  computedNumber: number | undefined;
  onChange: (doseNumber: number | null) => void;
}

function DoseNumberField(props: DoseNumberFieldProps): ReactElement {
  const { typedNumber, computedNumber, onChange } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  function changeText(text: string): void {
    const digits = convertToLatinDigits(text);
    onChange(/^\d+$/.test(digits) ? Number(digits) : null);
  }

  return (
    <View style={!isLargeText && styles.doseNumber}>
      <TextField
        label={t('import.editor.dose')}
        value={String(typedNumber ?? '')}
        placeholder={String(computedNumber ?? t('import.editor.automatic'))}
        placeholderTextColor={computedNumber === undefined ? colors.secondary : colors.text}
        keyboardType="number-pad"
        maxLength={String(LIMITS.doseNumber).length}
        onChangeText={changeText}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: SPACING.xs,
    padding: SPACING.md,
    paddingBottom: 0,
    borderColor: colors.accent,
    borderWidth: 1,
  },
  doseNumber: { width: '26%' },
  actions: { justifyContent: 'space-between' },
}));
