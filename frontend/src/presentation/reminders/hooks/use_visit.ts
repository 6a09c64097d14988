import { useState } from 'react';

import type { ProfileRecords } from '@/domain/records/record_types';
import { isBookable } from '@/domain/reminders/appointments';
import { findVisitRows, type VisitRows } from '@/domain/reminders/visits';
import { useProfileRecords } from '@/store/hooks/record_hooks';
import { useProfileSchedule, useToday } from '@/store/hooks/schedule_hooks';

import { findRow } from '../../schedule/row_groups';

export interface Visit extends VisitRows {
  records: ProfileRecords;
}

/** The visit of `rowKey` when the page opened: saving changes the rows while the page closes. */
export function useVisit(profileId: string, rowKey: string): Visit | undefined {
  const records = useProfileRecords(profileId);
  const schedule = useProfileSchedule(profileId);
  const today = useToday();
  const [visitRows] = useState(() => {
    const row = schedule && findRow(schedule, rowKey);
    if (!records || !schedule || !row || !isBookable(row)) return undefined;
    return findVisitRows(records, schedule.rows, row, today);
  });
  return records && visitRows && { ...visitRows, records };
}
