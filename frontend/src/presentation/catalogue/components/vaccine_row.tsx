import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vaccine } from '@/domain/catalogue/catalogue_model';
import { joinDetails } from '@/i18n/text_lists';

import { ListRow } from '../../components/list_row';
import { useIsLargeText } from '../../hooks/use_large_text';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { getAudienceName, listVaccineAudiences } from '../audiences';
import { EntryIcon, ROUTE_ICONS } from './entry_icon';

interface VaccineRowProps {
  vaccine: Vaccine;
  trailing?: ReactNode;
  trailingLabel?: string;
  onPress: () => void;
}

/** Tells a veterinary entry from the human one of the same name. Empty for a human vaccine. */
function describeAnimals(t: TFunction, { species }: Vaccine): string {
  const [firstSpecies] = species;
  if (!firstSpecies) return '';
  return species.length === 1 ? getAudienceName(t, firstSpecies) : t('catalogue.filter.veterinary');
}

export function VaccineRow({ vaccine, ...rowProps }: VaccineRowProps): ReactElement {
  const { t } = useTranslation();
  const { getVaccineName, formatDiseaseList } = useCatalogueNames();
  const isLargeText = useIsLargeText();
  const name = getVaccineName(vaccine.id);
  const diseaseList = formatDiseaseList(vaccine.diseaseIds);
  const subtitleParts = [
    vaccine.kind === 'generic' && t('catalogue.anyBrand'),
    diseaseList === name ? describeAnimals(t, vaccine) : diseaseList,
  ];
  return (
    <ListRow
      leading={
        !isLargeText && (
          <EntryIcon
            audiences={listVaccineAudiences(vaccine)}
            humanIcon={ROUTE_ICONS[vaccine.route]}
          />
        )
      }
      title={name}
      subtitle={joinDetails(subtitleParts)}
      {...rowProps}
    />
  );
}
