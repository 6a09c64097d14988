import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/adapters_context';
import { getDateParts } from '@/domain/dates/calendar_date';
import { type HistoryEvent, listHistoryEvents } from '@/domain/records/history';
import type { ProfileRecords } from '@/domain/records/record_types';
import type { Schedule } from '@/domain/schedule/schedule_types';
import { useCanEdit } from '@/store/hooks/family_hooks';
import { useServices } from '@/store/services_context';

import { Banner } from '../../components/banner';
import { EmptyState } from '../../components/empty_state';
import { useRefreshControl } from '../../components/screen';
import { SectionHeader } from '../../components/section_header';
import { Column } from '../../components/stack';
import { PAGE_MARGIN, SPACING } from '../../theme/metrics';
import { HistoryEventRow } from './history_event_row';

function getYear(event: HistoryEvent | undefined): number | undefined {
  return event && getDateParts(event.date).year;
}

function EmptyHistory({ profileId }: { profileId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  const logAction = {
    label: t('schedule.detail.logDose'),
    icon: 'plus',
    onPress: () => navigation.navigate('LogDose', { profileId }),
  } as const;
  return (
    <EmptyState
      illustration="history"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      action={canEdit ? logAction : undefined}
    />
  );
}

interface HistoryListProps {
  records: ProfileRecords;
  schedule: Schedule;
  diseaseId: string | null;
}

export function HistoryList({ records, schedule, diseaseId }: HistoryListProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const timeZone = useAdapters().clock.getTimeZone();
  const refreshControl = useRefreshControl(() => services.sync.syncNow());
  const events = useMemo(
    () => listHistoryEvents(records, timeZone, diseaseId),
    [records, timeZone, diseaseId],
  );
  const undatedCount = schedule.rows.filter(
    (row) => row.isReported && (!diseaseId || row.diseaseIds.includes(diseaseId)),
  ).length;
  return (
    <FlatList
      data={events}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      renderItem={({ item, index }) => (
        <Column gap="sm">
          {getYear(item) !== getYear(events[index - 1]) && (
            <SectionHeader title={String(getYear(item))} />
          )}
          <HistoryEventRow event={item} profile={records.profile} schedule={schedule} />
        </Column>
      )}
      ListEmptyComponent={<EmptyHistory profileId={records.profile.id} />}
      ListFooterComponent={
        undatedCount > 0 ? <Banner message={t('history.undated', { count: undatedCount })} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, padding: PAGE_MARGIN, paddingTop: SPACING.xs },
});
