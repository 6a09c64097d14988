import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { Appointment, ProfileRecords } from '@/domain/records/record_types';
import { findAppointment } from '@/domain/reminders/appointments';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import type { Formatter } from '@/i18n/formatter';
import { useFormatter } from '@/i18n/formatter_context';
import { useProfileSchedule, useToday } from '@/store/hooks/schedule_hooks';

import type { BadgeProps } from '../components/badge';

/** "Booked for 14 Jan, 10:30" */
export function describeBooking(
  formatter: Formatter,
  { date, time }: Appointment,
  today: CalendarDate,
): string {
  return formatter.t('reminders.appointment.bookedFor', {
    date: formatter.formatNearDate(date, today),
    time: formatter.formatTime(time),
  });
}

export function useBookingBadges(
  records: ProfileRecords | undefined,
  row: ScheduleRow,
): BadgeProps[] {
  const formatter = useFormatter();
  const today = useToday();
  const schedule = useProfileSchedule(records?.profile.id ?? '');
  const appointment = records && schedule && findAppointment(records, schedule.rows, row);
  if (!appointment) return [];
  const label = describeBooking(formatter, appointment, today);
  return [{ label, tone: 'completed', icon: 'calendar-check' }];
}
