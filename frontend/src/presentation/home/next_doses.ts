import { compareDates } from '@/domain/dates/calendar_date';
import type { Profile, ProfileRecords } from '@/domain/records/record_types';
import { isOpenStatus } from '@/domain/schedule/item_status';
import type { Schedule, ScheduleRow } from '@/domain/schedule/schedule_types';

export interface FamilyDose {
  profile: Profile;
  row: ScheduleRow;
}

/** The family's doses to give, by due date. Gaps in old records stay on the profile's page. */
export function listOpenDoses(
  schedules: readonly { records: ProfileRecords; schedule: Schedule }[],
): FamilyDose[] {
  return schedules
    .flatMap(({ records: { profile }, schedule }) =>
      schedule.rows
        .filter((row) => isOpenStatus(row.status) && !row.isNoRecord && !row.askDoctorReason)
        .map((row) => ({ profile, row })),
    )
    .sort((first, second) => compareDates(first.row.dueDate, second.row.dueDate));
}
