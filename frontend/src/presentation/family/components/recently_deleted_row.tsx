import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeletedProfiles } from '@/store/hooks/record_hooks';

import { ListRow } from '../../components/list_row';

/** Opens the list of deleted profiles, and counts them. */
export function RecentlyDeletedRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletedCount = useDeletedProfiles().length;
  return (
    <ListRow
      icon="delete-restore"
      title={t('family.deleted.title')}
      value={deletedCount > 0 ? String(deletedCount) : undefined}
      onPress={() => navigation.navigate('RecentlyDeleted')}
    />
  );
}
