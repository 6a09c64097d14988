import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/formatter_context';
import { useProfileRecords } from '@/store/hooks/record_hooks';
import { useToday } from '@/store/hooks/schedule_hooks';

import { Avatar } from '../../components/avatar';
import { StatusRow } from '../../components/status_row';
import { useBookingBadges } from '../../reminders/booking_description';
import {
  describeDosePosition,
  describeRowStatus,
  listWarningBadges,
} from '../../schedule/row_description';
import { useRowTitle } from '../../schedule/use_row_title';
import type { FamilyDose } from '../next_doses';

export function FamilyDoseRow({ profile, row }: FamilyDose): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useProfileRecords(profile.id);
  const bookingBadges = useBookingBadges(records, row);
  return (
    <StatusRow
      {...describeRowStatus(row, useFormatter(), useToday())}
      title={useRowTitle(records?.doses)(row)}
      subtitle={`${profile.name} · ${describeDosePosition(t, row)}`}
      badges={[...listWarningBadges(t, row), ...bookingBadges]}
      leading={<Avatar profile={profile} size={30} />}
      onPress={() => navigation.navigate('Profile', { profileId: profile.id, rowKey: row.key })}
    />
  );
}
