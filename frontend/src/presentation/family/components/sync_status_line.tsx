import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/adapters_context';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter_context';
import { joinDetails } from '@/i18n/text_lists';
import { type SyncStatus, useSyncStatus } from '@/store/hooks/sync_hooks';

import { Icon, type IconName } from '../../components/icon';
import { Row } from '../../components/stack';
import { Text } from '../../components/text';
import { useCurrentTime } from '../../hooks/use_current_time';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { describeLastSync } from '../time_descriptions';

function getStatusIcon({ state, pendingCount }: SyncStatus): IconName {
  if (state === 'offline') return 'cloud-off-outline';
  if (state === 'failed') return 'cloud-alert-outline';
  return pendingCount > 0 ? 'cloud-upload-outline' : 'cloud-check-outline';
}

function describeStatus(formatter: Formatter, status: SyncStatus, now: number): string {
  const { t } = formatter;
  const { state, pendingCount, lastSyncedAt } = status;
  const parts = [
    (state === 'offline' || state === 'failed') && t(`family.sync.${state}`),
    pendingCount > 0
      ? t('family.sync.pending', { count: pendingCount })
      : lastSyncedAt !== null && describeLastSync(formatter, lastSyncedAt, now),
  ];
  return joinDetails(parts) || t('family.sync.syncing');
}

export function SyncStatusLine(): ReactElement {
  const formatter = useFormatter();
  const { colors } = useTheme();
  const status = useSyncStatus();
  const now = useCurrentTime(useAdapters().clock);
  return (
    <Row gap="xs" style={styles.line}>
      <Icon name={getStatusIcon(status)} size={15} color={colors.secondary} />
      <Text variant="caption" style={styles.text}>
        {describeStatus(formatter, status, now)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center', marginTop: -SPACING.sm, marginBottom: -SPACING.xs },
  text: { flexShrink: 1 },
});
