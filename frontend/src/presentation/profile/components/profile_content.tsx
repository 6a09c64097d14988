import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfileRecords } from '@/domain/records/record_types';
import type { Schedule } from '@/domain/schedule/schedule_types';

import { Column } from '../../components/stack';
import { TextTabs } from '../../components/text_tabs';
import { ScheduleList } from '../../schedule/components/schedule_list';
import { SPACING } from '../../theme/metrics';
import { DiseaseOverview } from './disease_overview';
import { ProfileNotices } from './profile_notices';
import { ScheduleFooter } from './schedule_footer';
import { SummaryCard } from './summary_card';

const TABS = ['schedule', 'diseases'] as const;

interface ProfileContentProps {
  records: ProfileRecords;
  schedule: Schedule;
  onSelectRow: (rowKey: string) => void;
  onEditPregnancy: () => void;
}

/** The summary, the notices and the selected tab, in one scrolling list. */
export function ProfileContent(props: ProfileContentProps): ReactElement {
  const { records, schedule, onSelectRow, onEditPregnancy } = props;
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('schedule');
  const header = (
    <Column gap="md" style={{ paddingBottom: SPACING.xs }}>
      <SummaryCard profile={records.profile} schedule={schedule} />
      <ProfileNotices records={records} schedule={schedule} onEditPregnancy={onEditPregnancy} />
      <TextTabs
        options={TABS.map((value) => ({ value, label: t(`profile.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </Column>
  );
  const footer =
    tab === 'schedule' ? (
      <ScheduleFooter profile={records.profile} schedule={schedule} />
    ) : (
      <DiseaseOverview records={records} diseases={schedule.diseases} onSelectItem={onSelectRow} />
    );
  return (
    <ScheduleList
      records={records}
      rows={tab === 'schedule' ? schedule.rows : []}
      header={header}
      footer={footer}
      onSelectRow={onSelectRow}
    />
  );
}
