import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveFamily, useCanEdit } from '@/store/hooks/family_hooks';

import { CardList } from '../../components/card';
import { ListRow } from '../../components/list_row';
import { SectionHeader } from '../../components/section_header';
import { RecentlyDeletedRow } from '../../family/components/recently_deleted_row';
import { useCountryName } from '../../hooks/use_country_name';

export function RecordsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const family = useActiveFamily();
  const canEdit = useCanEdit();
  const getCountryName = useCountryName();
  return (
    <>
      <SectionHeader title={t('settings.sections.records')} />
      <CardList>
        <ListRow
          icon="earth"
          title={t('onboarding.newFamily.country')}
          subtitle={family ? getCountryName(family.country) : undefined}
          onPress={canEdit ? () => navigation.navigate('HomeCountry') : undefined}
        />
        <ListRow
          icon="tray-arrow-up"
          title={t('export.backup.title')}
          onPress={() => navigation.navigate('ExportRestore')}
        />
        <RecentlyDeletedRow />
      </CardList>
    </>
  );
}
