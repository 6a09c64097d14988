import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/domain/records/record_types';

import { Banner } from '../../components/banner';

export function UrgentCareBanner({ kind }: Pick<Profile, 'kind'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      variant="error"
      icon="phone-alert-outline"
      title={t('dose.reaction.seekCareTitle')}
      message={t(`dose.reaction.seekCare.${kind}`)}
    />
  );
}
