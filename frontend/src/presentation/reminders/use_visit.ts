import { useState } from 'react';

import type { Appointment, ProfileRecords } from '@/domain/records/record_types';
import { findAppointment, isBookable } from '@/domain/reminders/appointments';
import { listVisitRows } from '@/domain/reminders/visits';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import { useProfileRecords } from '@/store/hooks/record_hooks';
import { useProfileSchedule, useToday } from '@/store/hooks/schedule_hooks';

import { findRow } from '../schedule/row_groups';

export interface Visit {
  records: ProfileRecords;
  rows: ScheduleRow[];
  /** The rows on the appointment, or all `rows` without one. */
  initialRowKeys: string[];
  appointment: Appointment | undefined;
}

/** The visit around `rowKey` when the page opened: saving changes the rows while the page closes. */
export function useVisit(profileId: string, rowKey: string): Visit | undefined {
  const records = useProfileRecords(profileId);
  const schedule = useProfileSchedule(profileId);
  const today = useToday();
  const [visit] = useState(() => {
    const row = schedule && findRow(schedule, rowKey);
    if (!records || !schedule || !row || !isBookable(row)) return undefined;
    const appointment = findAppointment(records, row);
    const rows = listVisitRows(records, schedule.rows, row, today);
    const initialRowKeys = rows
      .filter((other) => findAppointment(records, other) === appointment)
      .map(({ key }) => key);
    return { rows, initialRowKeys, appointment };
  });
  return records && visit && { ...visit, records };
}
