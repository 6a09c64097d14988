import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasVaccine, type DraftRow } from '@/domain/import/import_draft';

import { VaccinePicker } from '../../catalogue/components/vaccine_picker';
import type { VaccineChoice } from '../../catalogue/vaccine_choice';
import { IconButton } from '../../components/button';
import { Column } from '../../components/stack';
import { TextField } from '../../components/text_field';
import type { ImportReview } from '../hooks/use_import_review';
import { useRowVaccine } from '../hooks/use_row_vaccine';
import { RowVaccineSuggestions } from './row_vaccine_suggestions';

interface RowVaccineInputProps {
  review: ImportReview;
  row: DraftRow;
  onSubmit: () => void;
}

/** An exact name identifies the vaccine as it is typed; anything else only brings up suggestions. */
export function RowVaccineInput({ review, row, onSubmit }: RowVaccineInputProps): ReactElement {
  const { t } = useTranslation();
  const { field, query, dtpMeanings, setName, setVaccine } = useRowVaccine(review, row);
  const [isTyping, setIsTyping] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  function typeName(text: string): void {
    setIsTyping(true);
    setName(text);
  }

  function submitName(): void {
    setIsTyping(false);
    onSubmit();
  }

  function chooseVaccine(choice: VaccineChoice): void {
    setVaccine(choice);
    submitName();
  }

  return (
    <Column>
      <TextField
        {...field}
        label={t('import.editor.vaccine')}
        placeholder={t('import.editor.vaccinePlaceholder')}
        autoFocus={field.value === ''}
        autoCorrect={false}
        selectTextOnFocus={hasVaccine(row) && !isTyping}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={typeName}
        onSubmitEditing={submitName}
        trailing={
          <IconButton
            label={t('import.editor.browse')}
            icon="magnify"
            color="secondary"
            onPress={openPicker}
          />
        }
      />
      {(isTyping || !hasVaccine(row)) && (
        <RowVaccineSuggestions
          review={review}
          query={query}
          candidates={dtpMeanings}
          onSelect={chooseVaccine}
          onBrowse={openPicker}
        />
      )}
      {isPickerOpen && (
        <VaccinePicker
          profile={review.records.profile}
          initialQuery={query}
          onSelect={chooseVaccine}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
