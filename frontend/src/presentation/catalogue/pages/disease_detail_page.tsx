import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findDisease } from '@/domain/catalogue/catalogue_lookup';
import { listVaccinesAgainst } from '@/domain/catalogue/related_vaccines';
import { useDataset } from '@/store/hooks/schedule_hooks';

import { NotFoundScreen } from '../../components/not_found_screen';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import type { PageProps } from '../../navigation/route_types';
import { listDiseaseAudiences } from '../audiences';
import { DetailScreen } from '../components/detail_screen';
import { EntryCard } from '../components/entry_card';
import { DISEASE_ICON } from '../components/entry_icon';
import { ScheduleSection } from '../components/schedule_section';

export function DiseaseDetailPage({ route }: PageProps<'DiseaseDetail'>): ReactElement {
  const { t } = useTranslation();
  const { getDiseaseName } = useCatalogueNames();
  const catalogue = useDataset().getCatalogue();
  const disease = findDisease(catalogue, route.params.diseaseId);
  if (!disease) return <NotFoundScreen title={t('catalogue.disease.title')} />;

  const audiences = listDiseaseAudiences(disease);
  return (
    <DetailScreen
      title={t('catalogue.disease.title')}
      listTitle={t('catalogue.tabs.vaccines')}
      vaccines={listVaccinesAgainst(catalogue, disease.id)}
    >
      <EntryCard
        name={getDiseaseName(disease.id)}
        audiences={audiences}
        humanIcon={DISEASE_ICON}
        description={t(`diseases.${disease.id}.description`, { defaultValue: '' })}
      />
      <ScheduleSection diseaseIds={[disease.id]} audiences={audiences} />
    </DetailScreen>
  );
}
