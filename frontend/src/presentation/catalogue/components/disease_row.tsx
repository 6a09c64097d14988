import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Disease } from '@/domain/catalogue/catalogue_model';

import { IconCircle } from '../../components/icon';
import { ListRow } from '../../components/list_row';
import type { RootRoutes } from '../../navigation/route_types';
import { getDiseaseIcon } from '../catalogue_icons';
import { useCatalogueNames } from '../use_catalogue_names';

/** Opens the disease's page. */
export function DiseaseRow({ disease }: { disease: Disease }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootRoutes>>();
  const { getDiseaseName } = useCatalogueNames();
  const isHuman = disease.targets.includes('human');
  const recipients = [
    ...(isHuman ? [t('catalogue.filter.human')] : []),
    ...disease.species.map((species) => t(`catalogue.species.${species}`)),
  ];
  return (
    <ListRow
      leading={
        <IconCircle name={getDiseaseIcon(disease)} size={36} tone={isHuman ? 'upcoming' : 'due'} />
      }
      title={getDiseaseName(disease.id)}
      subtitle={disease.species.length > 0 ? recipients.join(' · ') : undefined}
      onPress={() => navigation.push('DiseaseDetail', { diseaseId: disease.id })}
    />
  );
}
