import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { addDays } from '@/domain/dates/calendar_date';
import { DUE_SOON_DAYS } from '@/domain/schedule/schedule_rows';
import { useFormatter } from '@/i18n/formatter_context';
import { useProfileRecords } from '@/store/hooks/record_hooks';
import { useToday } from '@/store/hooks/schedule_hooks';

import { Avatar } from '../../components/avatar';
import { StatusRow } from '../../components/status_row';
import { useBookingBadges } from '../../reminders/booking_description';
import { useRowTitle } from '../../schedule/hooks/use_row_title';
import {
  describeDosePosition,
  describeRowStatus,
  listWarningBadges,
} from '../../schedule/row_description';
import type { FamilyDose } from '../next_doses';

export function FamilyDoseRow({ profile, row }: FamilyDose): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const records = useProfileRecords(profile.id);
  const bookingBadges = useBookingBadges(records, row);
  const today = useToday();
  const getRowTitle = useRowTitle(records?.doses);
  const description = describeRowStatus(row, formatter, today);
  // Orange like the "due" count on the profile's card, which includes these doses.
  const isImminent =
    description.tone === 'upcoming' && row.dueDate <= addDays(today, DUE_SOON_DAYS);
  return (
    <StatusRow
      {...description}
      tone={isImminent ? 'due' : description.tone}
      title={getRowTitle(row)}
      profileName={profile.name}
      subtitle={describeDosePosition(t, row)}
      badges={[...listWarningBadges(t, row), ...bookingBadges]}
      leading={<Avatar profile={profile} size={30} />}
      onPress={() => navigation.navigate('Profile', { profileId: profile.id, rowKey: row.key })}
    />
  );
}
