import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../components/action_sheet';
import { Badge } from '../../components/badge';
import { Button } from '../../components/button';
import { Chip } from '../../components/chip';
import { CountryPicker } from '../../components/country_picker';
import { Row } from '../../components/stack';
import { useCountryName } from '../../hooks/use_country_name';

interface ItineraryProps {
  countries: readonly string[];
  /** Absent if the trip is read-only. */
  onChange?: (countries: string[]) => void;
}

interface StopSheetProps extends Required<ItineraryProps> {
  index: number;
  onClose: () => void;
}

function StopSheet({ countries, index, onChange, onClose }: StopSheetProps): ReactElement {
  const { t } = useTranslation();
  const getCountryName = useCountryName();
  const countryCode = countries[index] ?? '';
  const otherCountries = countries.toSpliced(index, 1);

  function createMoveAction(newIndex: number): SheetAction {
    const isEarlier = newIndex < index;
    return {
      label: t(isEarlier ? 'travel.trip.moveEarlier' : 'travel.trip.moveLater'),
      icon: isEarlier ? 'arrow-up' : 'arrow-down',
      onPress: () => onChange(otherCountries.toSpliced(newIndex, 0, countryCode)),
    };
  }

  const moveActions = [index - 1, index + 1]
    .filter((newIndex) => newIndex >= 0 && newIndex < countries.length)
    .map(createMoveAction);
  const removeAction: SheetAction = {
    label: t('common.remove'),
    icon: 'map-marker-remove-outline',
    isDestructive: true,
    onPress: () => onChange(otherCountries),
  };
  return (
    <ActionSheet
      title={t('travel.trip.stop', { number: index + 1, country: getCountryName(countryCode) })}
      actions={[...moveActions, removeAction]}
      onClose={onClose}
    />
  );
}

/** The countries of a trip in order. A country can occur twice, but not twice in a row. */
export function Itinerary({ countries, onChange }: ItineraryProps): ReactElement {
  const { t } = useTranslation();
  const getCountryName = useCountryName();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  if (!onChange) {
    return (
      <Row isWrapping>
        {countries.map((code, index) => (
          <Badge key={`${index}/${code}`} icon="map-marker" label={getCountryName(code)} />
        ))}
      </Row>
    );
  }
  const changeCountries = (codes: string[]): void =>
    onChange(codes.filter((code, index) => code !== codes[index - 1]));
  return (
    <Row isWrapping style={{ rowGap: 0 }}>
      {countries.map((code, index) => (
        <Chip
          key={`${index}/${code}`}
          icon="map-marker"
          label={getCountryName(code)}
          onPress={() => setOpenIndex(index)}
        />
      ))}
      <Button
        variant="link"
        icon="plus"
        label={t('travel.trip.addCountry')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <CountryPicker
          title={t('travel.trip.addCountry')}
          onSelect={(code) => changeCountries([...countries, code])}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {openIndex !== null && (
        <StopSheet
          countries={countries}
          index={openIndex}
          onChange={changeCountries}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}
