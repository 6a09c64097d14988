import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import type { ProfileRecords } from '@/domain/records/record_types';
import { isOpenStatus } from '@/domain/schedule/item_status';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import { useFormatter } from '@/i18n/formatter_context';
import { useCanEdit } from '@/store/hooks/family_hooks';
import { useToday } from '@/store/hooks/schedule_hooks';

import { StatusCheck, StatusRow } from '../../components/status_row';
import { useBookingBadges } from '../../reminders/booking_description';
import { useRowTitle } from '../hooks/use_row_title';
import { describeDosePosition, describeRowStatus, listRowBadges } from '../row_description';

interface DoseRowProps {
  records: ProfileRecords;
  row: ScheduleRow;
  onSelect: (rowKey: string) => void;
}

export const DoseRow = memo(function DoseRow(props: DoseRowProps): ReactElement {
  const { records, row, onSelect } = props;
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  const title = useRowTitle(records.doses)(row);
  const bookingBadges = useBookingBadges(records, row);
  const checkState = isOpenStatus(row.status) ? 'open' : row.status;
  const logAction = {
    label: t('schedule.logDose', { vaccine: title }),
    onPress: () =>
      navigation.navigate('LogDose', { profileId: records.profile.id, rowKey: row.key }),
  };
  return (
    <StatusRow
      {...describeRowStatus(row, formatter, today)}
      title={title}
      subtitle={describeDosePosition(t, row)}
      badges={[...listRowBadges(t, row), ...bookingBadges]}
      leading={
        <StatusCheck
          state={checkState}
          action={canEdit && checkState === 'open' ? logAction : undefined}
        />
      }
      onPress={() => onSelect(row.key)}
    />
  );
});
