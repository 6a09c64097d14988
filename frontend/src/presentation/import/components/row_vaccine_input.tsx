import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { hasVaccine, setRowVaccine, updateRow, type DraftRow } from '@/domain/import/import_draft';
import { listDtpMeanings, matchVaccineName } from '@/domain/import/vaccine_matching';
import { LIMITS } from '@/domain/records/limits';
import { useDataset } from '@/store/hooks/schedule_hooks';

import { VaccinePicker } from '../../catalogue/components/vaccine_picker';
import { useCatalogueTerms } from '../../catalogue/hooks/use_catalogue_terms';
import type { VaccineChoice } from '../../catalogue/vaccine_choice';
import { IconButton } from '../../components/button';
import { Column } from '../../components/stack';
import { TextField } from '../../components/text_field';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import type { ImportReview } from '../hooks/use_import_review';
import { RowVaccineSuggestions } from './row_vaccine_suggestions';

interface RowVaccineInputProps {
  review: ImportReview;
  row: DraftRow;
  onSubmit: () => void;
}

/** An exact name identifies the vaccine as it is typed; anything else only brings up suggestions. */
export function RowVaccineInput({ review, row, onSubmit }: RowVaccineInputProps): ReactElement {
  const { profile } = review.records;
  const { t } = useTranslation();
  const catalogue = useDataset().getCatalogue();
  const terms = useCatalogueTerms();
  const { getVaccineName, formatDiseaseList } = useCatalogueNames();
  const query = row.vaccineText.slice(0, LIMITS.shortTextLength);
  const [unknownName] = useState(hasVaccine(row) ? '' : row.vaccineText);
  const [isTyping, setIsTyping] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const matchContext = { catalogue, recipient: profile, terms };
  const dtpMeanings = hasVaccine(row) ? [] : listDtpMeanings(query, matchContext);

  function typeName(vaccineText: string): void {
    const match = matchVaccineName(vaccineText, matchContext);
    const vaccine = {
      vaccineText,
      vaccineId: match?.id ?? null,
      diseaseIds: match?.diseaseIds ?? [],
    };
    setIsTyping(true);
    review.editRows((rows) => updateRow(rows, row.id, vaccine));
  }

  function chooseVaccine({ vaccineId, customVaccineName, diseaseIds }: VaccineChoice): void {
    const vaccine = { vaccineText: customVaccineName ?? '', vaccineId, diseaseIds };
    setIsTyping(false);
    review.editRows((rows) => setRowVaccine(rows, row.id, vaccine, unknownName));
    onSubmit();
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  const name = row.vaccineText || (row.vaccineId ? getVaccineName(row.vaccineId) : '');
  const hint =
    dtpMeanings.length > 0 ? t('import.editor.ambiguousDtp') : formatDiseaseList(row.diseaseIds);
  const isNameOverlong = row.vaccineId === null && query !== row.vaccineText;
  return (
    <Column>
      <TextField
        label={t('import.editor.vaccine')}
        placeholder={t('import.editor.vaccinePlaceholder')}
        value={name}
        hint={hint === name ? undefined : hint}
        error={isNameOverlong ? t('common.tooLong', { count: LIMITS.shortTextLength }) : undefined}
        autoFocus={!hasVaccine(row) && row.vaccineText === ''}
        autoCorrect={false}
        selectTextOnFocus={hasVaccine(row) && !isTyping}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={typeName}
        onSubmitEditing={() => {
          setIsTyping(false);
          onSubmit();
        }}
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
          profile={profile}
          initialQuery={query}
          onSelect={chooseVaccine}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
