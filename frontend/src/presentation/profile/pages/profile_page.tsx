import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCanEdit } from '@/store/hooks/family_hooks';
import { useProfileRecords } from '@/store/hooks/record_hooks';
import { useProfileSchedule } from '@/store/hooks/schedule_hooks';

import { NotFoundScreen } from '../../components/not_found_screen';
import { Screen } from '../../components/screen';
import { Column } from '../../components/stack';
import { TextTabs } from '../../components/text_tabs';
import type { PageProps } from '../../navigation/route_types';
import { RowDetailSheet } from '../../schedule/components/row_detail_sheet';
import { ScheduleList } from '../../schedule/components/schedule_list';
import { findRow } from '../../schedule/row_groups';
import { SPACING } from '../../theme/metrics';
import { DiseaseOverview } from '../components/disease_overview';
import type { ProfileOverlayName } from '../components/profile_menu';
import { ProfileNotices } from '../components/profile_notices';
import { ProfileOverlay } from '../components/profile_overlay';
import { ScheduleFooter } from '../components/schedule_footer';
import { SummaryCard } from '../components/summary_card';

const TABS = ['schedule', 'diseases'] as const;

export function ProfilePage({ navigation, route }: PageProps<'Profile'>): ReactElement {
  const { profileId, rowKey } = route.params;
  const { t } = useTranslation();
  const records = useProfileRecords(profileId);
  const schedule = useProfileSchedule(profileId);
  const canEdit = useCanEdit();
  const isFocused = useIsFocused();
  const [tab, setTab] = useState<(typeof TABS)[number]>('schedule');
  const [overlayName, setOverlayName] = useState<ProfileOverlayName | null>(null);
  const selectRow = useCallback(
    (key: string | undefined) => navigation.setParams({ rowKey: key }),
    [navigation],
  );
  if (!records || !schedule) return <NotFoundScreen title={t('profile.title')} />;

  const { profile } = records;
  const selectedRow = findRow(schedule, rowKey);
  const menuAction = {
    icon: 'dots-horizontal',
    label: t('common.more'),
    onPress: () => setOverlayName('menu'),
  } as const;
  const header = (
    <Column gap="md" style={{ paddingBottom: SPACING.xs }}>
      <SummaryCard profile={profile} schedule={schedule} />
      <ProfileNotices
        records={records}
        schedule={schedule}
        onEditPregnancy={() => setOverlayName('pregnancy')}
      />
      <TextTabs
        options={TABS.map((value) => ({ value, label: t(`profile.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </Column>
  );
  const footer =
    tab === 'schedule' ? (
      <ScheduleFooter profile={profile} schedule={schedule} />
    ) : (
      <DiseaseOverview records={records} diseases={schedule.diseases} onSelectItem={selectRow} />
    );

  return (
    <Screen
      key={profileId}
      title={profile.name}
      isScrollable={false}
      action={canEdit || !profile.diedOn ? menuAction : undefined}
    >
      <ScheduleList
        records={records}
        rows={tab === 'schedule' ? schedule.rows : []}
        header={header}
        footer={footer}
        onSelectRow={selectRow}
      />
      {isFocused && selectedRow && (
        <RowDetailSheet records={records} row={selectedRow} onClose={() => selectRow(undefined)} />
      )}
      {isFocused && overlayName && (
        <ProfileOverlay records={records} name={overlayName} onChange={setOverlayName} />
      )}
    </Screen>
  );
}
