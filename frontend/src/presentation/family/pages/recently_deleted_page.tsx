import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/domain/records/limits';
import { useCanEdit } from '@/store/hooks/family_hooks';
import { useDeletedProfiles } from '@/store/hooks/record_hooks';
import type { DeletedProfile } from '@/store/replica/family_view';
import { useServices } from '@/store/services_context';

import { Avatar } from '../../components/avatar';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty_state';
import { ListRow } from '../../components/list_row';
import { useToast } from '../../components/toast';
import { useIsLargeText } from '../../hooks/use_large_text';
import { useActionRunner } from '../../hooks/use_action_runner';
import { ListScreen } from '../components/list_screen';
import { RowCard } from '../components/row_card';
import { describeDaysLeft } from '../time_descriptions';

export function RecentlyDeletedPage(): ReactElement {
  const { t } = useTranslation();
  const newestFirst = [...useDeletedProfiles()].sort(
    (first, second) => Date.parse(second.erasesAt) - Date.parse(first.erasesAt),
  );
  const introduction = t('family.deleted.intro', { count: LIMITS.deletedProfileRetentionDays });
  return (
    <ListScreen
      title={t('family.deleted.title')}
      introduction={introduction}
      items={newestFirst}
      getKey={({ profile }) => profile.id}
      renderItem={(deletedProfile) => <DeletedProfileRow {...deletedProfile} />}
      emptyState={
        <EmptyState
          illustration="delete-restore"
          title={t('family.deleted.empty')}
          message={introduction}
        />
      }
    />
  );
}

function DeletedProfileRow({ profile, erasesAt }: DeletedProfile): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const canEdit = useCanEdit();
  const isLargeText = useIsLargeText();
  const { runAction } = useActionRunner();

  async function restoreProfile(): Promise<void> {
    await services.records.restoreProfile(profile.id);
    showToast(t('family.deleted.restored', { name: profile.name }));
  }

  const restoreButton = canEdit && (
    <Button
      variant="link"
      icon="restore"
      label={t('family.deleted.restore')}
      onPress={() => runAction(restoreProfile)}
    />
  );
  return (
    <RowCard>
      <ListRow
        title={profile.name}
        subtitle={describeDaysLeft(t, erasesAt, services.serverClock.now())}
        leading={<Avatar profile={profile} />}
        trailing={!isLargeText && restoreButton}
      />
      {isLargeText && restoreButton}
    </RowCard>
  );
}
