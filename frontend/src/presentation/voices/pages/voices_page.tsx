import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadingState } from '../../components/empty_state';
import { Screen } from '../../components/screen';
import { useActionRunner } from '../../hooks/use_action_runner';
import { VoiceList } from '../components/voice_list';
import { useVoices } from '../hooks/use_voices';

export function VoicesPage(): ReactElement {
  const { t } = useTranslation();
  const { entries, hasFailed, refresh } = useVoices();
  const { runAction, isRunning } = useActionRunner();
  if (entries) {
    return (
      <Screen title={t('voices.title')} isScrollable={false}>
        <VoiceList entries={entries} isStale={hasFailed} onRefresh={refresh} />
      </Screen>
    );
  }
  return (
    <Screen title={t('voices.title')}>
      {hasFailed && !isRunning ? (
        <EmptyState
          illustration="cloud-off-outline"
          title={t('voices.failedTitle')}
          message={t('voices.failedMessage')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: () => runAction(refresh) }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
