import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CardList } from '../../components/card';
import { Field } from '../../components/field';
import { ListRow } from '../../components/list_row';
import { SelectField } from '../../components/select_field';
import { Text } from '../../components/text';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { useIsLargeText } from '../../hooks/use_large_text';
import type { SearchProfile } from '../hooks/use_vaccine_search';
import type { VaccineChoice } from '../vaccine_choice';
import { VaccinePicker } from './vaccine_picker';

interface VaccineFieldProps {
  profile: SearchProfile;
  value: VaccineChoice | null;
  error?: string;
  onChange: (choice: VaccineChoice) => void;
}

/** A form field that shows the chosen vaccine and opens the picker. */
export function VaccineField({ profile, value, error, onChange }: VaccineFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getDoseName, formatDiseaseList } = useCatalogueNames();
  const [isOpen, setIsOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const field = { label: t('catalogue.picker.label'), error };

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      {value ? (
        <Field {...field}>
          <CardList>
            <ListRow
              icon="needle"
              title={getDoseName(value)}
              subtitle={formatDiseaseList(value.diseaseIds)}
              trailing={
                isLargeText ? undefined : (
                  <Text variant="label" color="link">
                    {t('common.change')}
                  </Text>
                )
              }
              onPress={openPicker}
            />
          </CardList>
        </Field>
      ) : (
        <SelectField
          {...field}
          valueText={null}
          placeholder={t('catalogue.picker.title')}
          icon="magnify"
          onPress={openPicker}
        />
      )}
      {isOpen && (
        <VaccinePicker
          profile={profile}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
