import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Vaccine } from '@/domain/catalogue/catalogue_model';
import { listBrands } from '@/domain/catalogue/related_vaccines';
import { joinList } from '@/i18n/text_lists';
import { useDataset } from '@/store/hooks/schedule_hooks';

import type { BadgeProps } from '../../components/badge';
import { Banner } from '../../components/banner';
import { CardList } from '../../components/card';
import { DetailRow, ListRow } from '../../components/list_row';
import { NotFoundScreen } from '../../components/not_found_screen';
import { SectionHeader } from '../../components/section_header';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import type { PageProps } from '../../navigation/route_types';
import { listVaccineAudiences } from '../audiences';
import { DetailScreen } from '../components/detail_screen';
import { EntryCard } from '../components/entry_card';
import { ROUTE_ICONS } from '../components/entry_icon';
import { ScheduleSection } from '../components/schedule_section';
import { useEntryNavigation } from '../hooks/use_entry_navigation';

function listBadges(t: TFunction, vaccine: Vaccine): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (vaccine.target === 'human') {
    badges.push({ label: t(`catalogue.route.${vaccine.route}`), tone: 'neutral' });
  }
  if (vaccine.isLive) badges.push({ label: t('catalogue.vaccine.live'), tone: 'catchUp' });
  if (vaccine.isAntibody) badges.push({ label: t('catalogue.vaccine.antibody'), tone: 'catchUp' });
  return badges;
}

function ProductFacts({ product }: { product: Vaccine }): ReactElement {
  const { t } = useTranslation();
  const { getVaccineName } = useCatalogueNames();
  const { openVaccine } = useEntryNavigation();
  const { genericId, aliases, productCode, source } = product;
  return (
    <>
      <SectionHeader title={t('catalogue.vaccine.about')} />
      <CardList>
        {genericId && (
          <ListRow
            title={getVaccineName(genericId)}
            subtitle={t('catalogue.vaccine.otherBrands')}
            onPress={() => openVaccine(genericId)}
          />
        )}
        {aliases.length > 0 && (
          <DetailRow label={t('catalogue.vaccine.otherNames')} value={joinList(t, aliases)} />
        )}
        {productCode && (
          <DetailRow label={t('catalogue.vaccine.productCode')} value={productCode} />
        )}
        <DetailRow
          label={t('catalogue.vaccine.listedBy')}
          value={t(`catalogue.sources.${source}`)}
        />
      </CardList>
      <Banner message={t('catalogue.vaccine.availability')} />
    </>
  );
}

export function VaccineDetailPage({ route }: PageProps<'VaccineDetail'>): ReactElement {
  const { t } = useTranslation();
  const { getVaccineName, getDiseaseName } = useCatalogueNames();
  const { openDisease } = useEntryNavigation();
  const catalogue = useDataset().getCatalogue();
  const vaccine = findVaccine(catalogue, route.params.vaccineId);
  if (!vaccine) return <NotFoundScreen title={t('catalogue.vaccine.title')} />;

  const audiences = listVaccineAudiences(vaccine);
  return (
    <DetailScreen
      title={t('catalogue.vaccine.title')}
      listTitle={t('catalogue.vaccine.brands')}
      vaccines={listBrands(catalogue, vaccine.id)}
    >
      <EntryCard
        name={getVaccineName(vaccine.id)}
        audiences={audiences}
        humanIcon={ROUTE_ICONS[vaccine.route]}
        badges={listBadges(t, vaccine)}
      />
      {vaccine.isLive && <Banner message={t('catalogue.vaccine.liveNotice')} />}
      {vaccine.isAntibody && <Banner message={t('catalogue.vaccine.antibodyNotice')} />}
      <SectionHeader title={t('catalogue.vaccine.protectsAgainst')} />
      <CardList>
        {vaccine.diseaseIds.map((id) => (
          <ListRow
            key={id}
            icon="shield-check-outline"
            title={getDiseaseName(id)}
            onPress={() => openDisease(id)}
          />
        ))}
      </CardList>
      <ScheduleSection
        diseaseIds={vaccine.diseaseIds}
        audiences={audiences}
        caption={t('catalogue.vaccine.scheduleNotice')}
      />
      {vaccine.kind === 'product' && <ProductFacts product={vaccine} />}
    </DetailScreen>
  );
}
