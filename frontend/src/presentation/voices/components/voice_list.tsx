import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import {
  selectVoices,
  VOICE_CATEGORIES,
  type VoiceEntry,
  type VoiceFilter,
} from '@/domain/voices/voice_entries';
import { useFormatter } from '@/i18n/formatter_context';

import { Banner } from '../../components/banner';
import { ChipGroup } from '../../components/chip';
import { EmptyState } from '../../components/empty_state';
import { useRefreshControl } from '../../components/screen';
import { Column } from '../../components/stack';
import { Text } from '../../components/text';
import { PAGE_MARGIN, SPACING } from '../../theme/metrics';
import { VoiceCard } from './voice_card';

const FILTERS = ['all', ...VOICE_CATEGORIES] as const;

interface VoiceListProps {
  entries: readonly VoiceEntry[];
  /** True if the last download failed, so that `entries` come from the cache. */
  isStale: boolean;
  onRefresh: () => Promise<void>;
}

export function VoiceList({ entries, isStale, onRefresh }: VoiceListProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const refreshControl = useRefreshControl(onRefresh);
  const [filter, setFilter] = useState<VoiceFilter>('all');
  const header = (
    <Column gap="sm">
      {isStale && (
        <Banner
          icon="cloud-off-outline"
          message={t('voices.stale')}
          actions={[{ label: t('common.retry'), onPress: () => void onRefresh() }]}
        />
      )}
      <Text variant="secondary">{t('voices.notice')}</Text>
      <ChipGroup
        label={t('voices.filterLabel')}
        options={FILTERS.map((value) => ({ value, label: t(`voices.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </Column>
  );
  return (
    <FlatList
      data={selectVoices(entries, filter, language)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <VoiceCard entry={item} />}
      ListHeaderComponent={entries.length > 0 ? header : null}
      ListEmptyComponent={
        <EmptyState
          illustration="account-voice"
          title={t('voices.emptyTitle')}
          message={t('voices.emptyMessage')}
        />
      }
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: PAGE_MARGIN },
});
