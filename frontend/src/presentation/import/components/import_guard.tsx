import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfileRecords } from '@/domain/records/record_types';
import { useCanEdit } from '@/store/hooks/family_hooks';
import { useProfileRecords } from '@/store/hooks/record_hooks';

import { EmptyState } from '../../components/empty_state';
import { NotFoundScreen } from '../../components/not_found_screen';
import { Screen } from '../../components/screen';

interface ImportGuardProps {
  title: string;
  profileId: string;
  children: (records: ProfileRecords) => ReactElement;
}

/** Replaces an import page if its profile is deleted, or the user becomes a viewer, meanwhile. */
export function ImportGuard({ title, profileId, children }: ImportGuardProps): ReactElement {
  const { t } = useTranslation();
  const records = useProfileRecords(profileId);
  const canEdit = useCanEdit();
  if (!records) return <NotFoundScreen title={title} />;
  if (canEdit) return children(records);
  return (
    <Screen title={title}>
      <EmptyState illustration="eye-outline" title={t('errors.read_only')} />
    </Screen>
  );
}
