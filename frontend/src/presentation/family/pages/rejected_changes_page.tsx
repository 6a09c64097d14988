import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCanEdit } from '@/store/hooks/family_hooks';
import { useRejectedChanges } from '@/store/hooks/record_hooks';
import { useServices } from '@/store/services_context';

import { Button } from '../../components/button';
import { EmptyState, LoadingState } from '../../components/empty_state';
import { useActionRunner } from '../../hooks/use_action_runner';
import type { PageProps } from '../../navigation/route_types';
import { ListScreen } from '../components/list_screen';
import { RejectedChangeCard } from '../components/rejected_change_card';

export function RejectedChangesPage({ navigation }: PageProps<'RejectedChanges'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const changes = useRejectedChanges();
  const canEdit = useCanEdit();
  const { runAction, isRunning } = useActionRunner();

  async function retryChanges(): Promise<void> {
    await services.records.retryRejectedChanges();
    await services.sync.waitUntilIdle();
  }

  return (
    <ListScreen
      title={t('family.rejected.title')}
      introduction={t('family.rejected.intro')}
      items={changes}
      getKey={({ record }) => record.id}
      renderItem={(change) => <RejectedChangeCard change={change} />}
      emptyState={
        isRunning ? (
          <LoadingState />
        ) : (
          <EmptyState
            illustration="cloud-check-outline"
            title={t('family.rejected.empty')}
            action={{ label: t('common.done'), onPress: navigation.goBack }}
          />
        )
      }
      footer={
        canEdit && (
          <Button
            icon="refresh"
            label={t('common.retry')}
            onPress={() => runAction(retryChanges)}
          />
        )
      }
    />
  );
}
