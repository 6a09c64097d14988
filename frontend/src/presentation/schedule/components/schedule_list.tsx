import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import type { ProfileRecords } from '@/domain/records/record_types';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import { useServices } from '@/store/services_context';

import { useRefreshControl } from '../../components/screen';
import { SectionHeader } from '../../components/section_header';
import { Column } from '../../components/stack';
import { Text } from '../../components/text';
import { PAGE_MARGIN, SPACING } from '../../theme/metrics';
import { groupRows, type RowGroup, type RowGroupKey } from '../row_groups';
import { DoseRow } from './dose_row';

/** Headings count too, so this covers the collapsed groups of most profiles. */
const INITIAL_CELL_COUNT = 24;

interface GroupHeaderProps {
  group: RowGroup;
  isExpanded: boolean;
  onToggle: () => void;
}

function GroupHeader({ group, isExpanded, onToggle }: GroupHeaderProps): ReactElement {
  const { t } = useTranslation();
  const toggleAction = {
    label: t(isExpanded ? 'common.showLess' : 'common.showAll'),
    onPress: onToggle,
  };
  return (
    <Column style={styles.cell}>
      <SectionHeader
        title={t(`schedule.groups.${group.key}`)}
        count={group.rows.length}
        tone={group.tone}
        action={group.rows.length > group.previewCount ? toggleAction : undefined}
      />
      {group.key === 'noRecord' && <Text variant="secondary">{t('schedule.noRecordNote')}</Text>}
    </Column>
  );
}

interface ScheduleListProps {
  records: ProfileRecords;
  rows: readonly ScheduleRow[];
  header: ReactElement;
  footer: ReactElement;
  onSelectRow: (rowKey: string) => void;
}

/** The rows of a schedule in status groups, scrolling together with `header` and `footer`. */
export function ScheduleList(props: ScheduleListProps): ReactElement {
  const { records, rows, header, footer, onSelectRow } = props;
  const services = useServices();
  const refreshControl = useRefreshControl(() => services.sync.syncNow());
  const [expansions, setExpansions] = useState<Partial<Record<RowGroupKey, boolean>>>({});
  const sections = groupRows(rows).map((group) => ({
    ...group,
    data: expansions[group.key] ? group.rows : group.rows.slice(0, group.previewCount),
  }));
  return (
    <SectionList
      sections={sections}
      initialNumToRender={INITIAL_CELL_COUNT}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderSectionHeader={({ section }) => (
        <GroupHeader
          group={section}
          isExpanded={expansions[section.key] ?? false}
          onToggle={() => setExpansions({ ...expansions, [section.key]: !expansions[section.key] })}
        />
      )}
      renderItem={({ item }) => (
        <Column style={styles.cell}>
          <DoseRow records={records} row={item} onSelect={onSelectRow} />
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: PAGE_MARGIN, paddingTop: SPACING.md },
  cell: { paddingBottom: SPACING.sm },
});
