import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Disease } from '@/domain/catalogue/catalogue_model';
import { joinDetails } from '@/i18n/text_lists';

import { ListRow } from '../../components/list_row';
import { useIsLargeText } from '../../hooks/use_large_text';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { getAudienceName, listDiseaseAudiences } from '../audiences';
import { DISEASE_ICON, EntryIcon } from './entry_icon';

interface DiseaseRowProps {
  disease: Disease;
  onPress: () => void;
}

export function DiseaseRow({ disease, onPress }: DiseaseRowProps): ReactElement {
  const { t } = useTranslation();
  const { getDiseaseName } = useCatalogueNames();
  const isLargeText = useIsLargeText();
  const audiences = listDiseaseAudiences(disease);
  return (
    <ListRow
      leading={!isLargeText && <EntryIcon audiences={audiences} humanIcon={DISEASE_ICON} />}
      title={getDiseaseName(disease.id)}
      subtitle={joinDetails(audiences.map((audience) => getAudienceName(t, audience)))}
      onPress={onPress}
    />
  );
}
