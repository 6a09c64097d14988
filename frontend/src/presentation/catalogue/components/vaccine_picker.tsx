import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Badge } from '../../components/badge';
import { Button } from '../../components/button';
import { Divider } from '../../components/card';
import { EmptyState } from '../../components/empty_state';
import { Sheet } from '../../components/sheet';
import { SearchField } from '../../components/text_field';
import { type SearchProfile, useVaccineSearch } from '../hooks/use_vaccine_search';
import { toVaccineChoice, type VaccineChoice } from '../vaccine_choice';
import { CustomVaccineSheet } from './custom_vaccine_sheet';
import { VaccineRow } from './vaccine_row';

interface VaccineSearchProps {
  profile: SearchProfile;
  initialQuery: string;
  onSelect: (choice: VaccineChoice) => void;
  onEnterByName: (name: string) => void;
}

function VaccineSearch(props: VaccineSearchProps): ReactElement {
  const { profile, initialQuery, onSelect, onEnterByName } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState(initialQuery);
  const { vaccines, dueVaccineIds } = useVaccineSearch(profile, query);
  return (
    <>
      <SearchField label={t('catalogue.picker.search')} value={query} onChangeText={setQuery} />
      <FlatList
        // A new query starts at the top of its results.
        key={query}
        data={vaccines}
        keyExtractor={({ id }) => id}
        initialNumToRender={12}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => {
          const dueLabel = dueVaccineIds.includes(item.id) ? t('catalogue.picker.due') : undefined;
          return (
            <VaccineRow
              vaccine={item}
              trailing={dueLabel ? <Badge label={dueLabel} tone="due" /> : null}
              trailingLabel={dueLabel}
              onPress={() => onSelect(toVaccineChoice(item))}
            />
          );
        }}
        ListEmptyComponent={
          <EmptyState
            illustration="text-search"
            title={t('catalogue.noVaccineFound')}
            message={t('catalogue.noResultHint')}
          />
        }
      />
      <Button
        variant="link"
        icon="pencil-outline"
        label={t('catalogue.picker.enterByName')}
        onPress={() => onEnterByName(query.trim())}
      />
    </>
  );
}

interface VaccinePickerProps {
  profile: SearchProfile;
  /** Text to search for at once, such as a name that an import did not recognise. */
  initialQuery?: string;
  /** The current choice. A custom vaccine's name and diseases are kept for editing. */
  value?: VaccineChoice | null;
  onSelect: (choice: VaccineChoice) => void;
  onClose: () => void;
}

/** A searchable sheet that closes on a choice. */
export function VaccinePicker(props: VaccinePickerProps): ReactElement {
  const { profile, initialQuery = '', value, onSelect, onClose } = props;
  const { t } = useTranslation();
  const [lastQuery, setLastQuery] = useState(initialQuery);
  const [isEnteringByName, setIsEnteringByName] = useState(false);
  const customValue = value?.customVaccineName ? value : null;

  function selectVaccine(choice: VaccineChoice): void {
    onClose();
    onSelect(choice);
  }

  function enterByName(query: string): void {
    setLastQuery(query);
    setIsEnteringByName(true);
  }

  if (!isEnteringByName) {
    return (
      <Sheet isFullHeight title={t('catalogue.picker.title')} onClose={onClose}>
        <VaccineSearch
          profile={profile}
          initialQuery={lastQuery}
          onSelect={selectVaccine}
          onEnterByName={enterByName}
        />
      </Sheet>
    );
  }
  return (
    <CustomVaccineSheet
      recipient={profile}
      initialValues={{
        name: lastQuery || (customValue?.customVaccineName ?? ''),
        diseaseIds: customValue?.diseaseIds ?? [],
      }}
      onSubmit={selectVaccine}
      onClose={() => setIsEnteringByName(false)}
    />
  );
}
