import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty_state';
import { Screen } from './screen';

/** Replaces a page whose record was deleted while it was open. */
export function NotFoundScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        illustration="file-search-outline"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.ok'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
