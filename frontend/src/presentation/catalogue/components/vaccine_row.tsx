import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vaccine } from '@/domain/catalogue/catalogue_model';

import { IconCircle } from '../../components/icon';
import { ListRow } from '../../components/list_row';
import { getVaccineIcon } from '../catalogue_icons';
import { useCatalogueNames } from '../use_catalogue_names';

interface VaccineRowProps {
  vaccine: Vaccine;
  trailing?: ReactNode;
  onPress: () => void;
}

export function VaccineRow({ vaccine, trailing, onPress }: VaccineRowProps): ReactElement {
  const { t } = useTranslation();
  const { getVaccineName, formatDiseaseList } = useCatalogueNames();
  const name = getVaccineName(vaccine.id);
  const diseaseList = formatDiseaseList(vaccine.diseaseIds);
  const subtitleParts = [
    vaccine.kind === 'generic' && t('catalogue.anyBrand'),
    diseaseList !== name && diseaseList,
  ];
  const tone = vaccine.target === 'human' ? 'upcoming' : 'due';
  return (
    <ListRow
      leading={<IconCircle name={getVaccineIcon(vaccine)} size={36} tone={tone} />}
      title={name}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
