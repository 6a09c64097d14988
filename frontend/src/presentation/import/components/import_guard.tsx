import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfileRecords } from '@/domain/records/record_types';
import { useCanEdit } from '@/store/hooks/family_hooks';

import { EmptyState } from '../../components/empty_state';
import { ProfileGuard } from '../../components/profile_guard';
import { Screen } from '../../components/screen';

interface ImportGuardProps {
  title: string;
  profileId: string;
  children: (records: ProfileRecords) => ReactElement;
}

/** Replaces an import page if its profile is deleted, or the user becomes a viewer, meanwhile. */
export function ImportGuard({ title, profileId, children }: ImportGuardProps): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCanEdit();
  if (!canEdit) {
    return (
      <Screen title={title}>
        <EmptyState illustration="eye-outline" title={t('errors.read_only')} />
      </Screen>
    );
  }
  return (
    <ProfileGuard title={title} profileId={profileId}>
      {children}
    </ProfileGuard>
  );
}
