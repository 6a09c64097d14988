import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/domain/records/record_types';

import { EmptyState } from '../../components/empty_state';

export function EmptySchedule({ profile }: { profile: Profile }): ReactElement | null {
  const { t } = useTranslation();
  if (profile.diedOn) return null;
  const messageKey = profile.species === 'other' ? 'otherSpecies' : 'message';
  return (
    <EmptyState
      illustration="needle"
      title={t('profile.empty.title')}
      message={t(`profile.empty.${messageKey}`)}
    />
  );
}
