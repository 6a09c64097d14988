import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfileRecords } from '@/domain/records/record_types';
import type { Schedule } from '@/domain/schedule/schedule_types';
import { useCanEdit } from '@/store/hooks/family_hooks';

import { ProfileGuard } from '../../components/profile_guard';
import { Screen } from '../../components/screen';
import type { PageProps } from '../../navigation/route_types';
import { RowDetailSheet } from '../../schedule/components/row_detail_sheet';
import { findRow } from '../../schedule/row_groups';
import { ProfileContent } from '../components/profile_content';
import type { ProfileOverlayName } from '../components/profile_menu';
import { ProfileOverlay } from '../components/profile_overlay';

interface ProfileScreenProps {
  records: ProfileRecords;
  schedule: Schedule;
  /** The row whose detail is open. */
  rowKey: string | undefined;
  onSelectRow: (rowKey: string | undefined) => void;
}

function ProfileScreen(props: ProfileScreenProps): ReactElement {
  const { records, schedule, rowKey, onSelectRow } = props;
  const { profile } = records;
  const { t } = useTranslation();
  const canEdit = useCanEdit();
  const isFocused = useIsFocused();
  const [overlayName, setOverlayName] = useState<ProfileOverlayName | null>(null);
  const selectedRow = findRow(schedule, rowKey);
  const menuAction = {
    icon: 'dots-horizontal',
    label: t('common.more'),
    onPress: () => setOverlayName('menu'),
  } as const;
  return (
    <Screen
      title={profile.name}
      isScrollable={false}
      action={canEdit || !profile.diedOn ? menuAction : undefined}
    >
      <ProfileContent
        records={records}
        schedule={schedule}
        onSelectRow={onSelectRow}
        onEditPregnancy={() => setOverlayName('pregnancy')}
      />
      {isFocused && selectedRow && (
        <RowDetailSheet
          records={records}
          row={selectedRow}
          onClose={() => onSelectRow(undefined)}
        />
      )}
      {isFocused && overlayName && (
        <ProfileOverlay records={records} name={overlayName} onChange={setOverlayName} />
      )}
    </Screen>
  );
}

export function ProfilePage({ navigation, route }: PageProps<'Profile'>): ReactElement {
  const { profileId, rowKey } = route.params;
  const { t } = useTranslation();
  const selectRow = useCallback(
    (key: string | undefined) => navigation.setParams({ rowKey: key }),
    [navigation],
  );
  // A tapped reminder can replace `profileId`. The key closes the previous profile's overlay.
  return (
    <ProfileGuard key={profileId} title={t('profile.title')} profileId={profileId}>
      {(records, schedule) => (
        <ProfileScreen
          records={records}
          schedule={schedule}
          rowKey={rowKey}
          onSelectRow={selectRow}
        />
      )}
    </ProfileGuard>
  );
}
