import type { ReactElement } from 'react';

import type { ProfileRecords } from '@/domain/records/record_types';
import type { Schedule } from '@/domain/schedule/schedule_types';
import { useProfileRecords } from '@/store/hooks/record_hooks';
import { useProfileSchedule } from '@/store/hooks/schedule_hooks';

import { NotFoundScreen } from './not_found_screen';

interface ProfileGuardProps {
  /** The title of the page that replaces `children`. */
  title: string;
  profileId: string;
  children: (records: ProfileRecords, schedule: Schedule) => ReactElement;
}

/** Renders the page of one profile, or `NotFoundScreen` once that profile is deleted. */
export function ProfileGuard({ title, profileId, children }: ProfileGuardProps): ReactElement {
  const records = useProfileRecords(profileId);
  const schedule = useProfileSchedule(profileId);
  return records && schedule ? children(records, schedule) : <NotFoundScreen title={title} />;
}
