import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';

import { Banner } from '../../components/banner';
import type { PhotoSource } from '../hooks/use_paper_pages';

export function PhotoPermissionBanner({ source }: { source: PhotoSource }): ReactElement {
  const { t } = useTranslation();
  const { links } = useAdapters();
  return (
    <Banner
      variant="warning"
      icon="camera-off-outline"
      message={t(`import.paper.${source}Denied`)}
      actions={[
        { label: t('common.openSettings'), onPress: () => void links.openSystemSettings() },
      ]}
    />
  );
}
