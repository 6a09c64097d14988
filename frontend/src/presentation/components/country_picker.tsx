import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { searchCountries } from '@/domain/catalogue/country_lookup';
import { useFormatter } from '@/i18n/formatter_context';
import { useDataset } from '@/store/hooks/schedule_hooks';

import { useCountryName } from '../hooks/use_country_name';
import { Divider } from './card';
import { EmptyState } from './empty_state';
import type { FieldProps } from './field';
import { Icon } from './icon';
import { ListRow } from './list_row';
import { SelectField } from './select_field';
import { Sheet } from './sheet';
import { SearchField } from './text_field';

interface CountryListProps {
  selectedCode?: string | null;
  onSelect: (countryCode: string) => void;
}

function CountryList({ selectedCode, onSelect }: CountryListProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const getCountryName = useCountryName();
  const [query, setQuery] = useState('');
  const countries = searchCountries(useDataset().getCountryList(), query, language);
  return (
    <>
      <SearchField label={t('common.searchCountries')} value={query} onChangeText={setQuery} />
      <FlatList
        data={countries}
        keyExtractor={({ code }) => code}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { code } }) => (
          <ListRow
            title={getCountryName(code)}
            trailing={code === selectedCode && <Icon name="check" />}
            onPress={() => onSelect(code)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration="map-search-outline"
            title={t('common.noCountryFound')}
            message={t('common.checkSpelling')}
          />
        }
      />
    </>
  );
}

interface CountryPickerProps extends CountryListProps {
  title: string;
  onClose: () => void;
}

/** A searchable sheet that closes on a choice. */
export function CountryPicker(props: CountryPickerProps): ReactElement {
  const { title, selectedCode, onSelect, onClose } = props;
  return (
    <Sheet isFullHeight title={title} onClose={onClose}>
      <CountryList
        selectedCode={selectedCode}
        onSelect={(countryCode) => {
          onClose();
          onSelect(countryCode);
        }}
      />
    </Sheet>
  );
}

interface CountryFieldProps extends FieldProps {
  value: string | null;
  onChange: (countryCode: string) => void;
}

export function CountryField({ value, onChange, ...field }: CountryFieldProps): ReactElement {
  const { t } = useTranslation();
  const getCountryName = useCountryName();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...field}
        valueText={value ? getCountryName(value) : null}
        placeholder={t('common.chooseCountry')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CountryPicker
          title={field.label}
          selectedCode={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
