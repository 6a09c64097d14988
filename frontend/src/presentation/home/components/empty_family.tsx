import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCanEdit } from '@/store/hooks/family_hooks';

import { EmptyState } from '../../components/empty_state';
import { SceneIllustration } from '../../components/illustrations/scene_illustration';

export function EmptyFamily(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  const addAction = {
    label: t('home.empty.action'),
    icon: 'plus',
    onPress: () => navigation.navigate('ProfileForm'),
  } as const;
  return (
    <EmptyState
      illustration={<SceneIllustration scene="family" />}
      title={t(canEdit ? 'home.empty.title' : 'home.empty.viewerTitle')}
      message={t(canEdit ? 'home.empty.message' : 'home.empty.viewerMessage')}
      action={canEdit ? addAction : undefined}
    />
  );
}
