import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { Dose, Profile } from '@/domain/records/record_types';
import {
  type DateError,
  getOnsetDate,
  validateEventDate,
  validateOnsetDate,
} from '@/domain/schedule/date_validation';

import type { ExportedRecords } from './export_file';

/** `error` is about the date of `dose` or of one of its reactions. */
export interface DateConflict {
  profile: Profile;
  dose: Dose;
  error: DateError;
}

/** Lists the dates of `added` that a form would refuse. Their parent records can be in `stored`. */
export function listDateConflicts(
  added: ExportedRecords,
  stored: Pick<ExportedRecords, 'profile' | 'dose'>,
  today: CalendarDate,
  timeZone: string,
): DateConflict[] {
  const profilesById = new Map(
    [...stored.profile, ...added.profile].map((item) => [item.id, item]),
  );
  const dosesById = new Map([...stored.dose, ...added.dose].map((item) => [item.id, item]));

  const doseConflicts = added.dose.flatMap((dose) => {
    const profile = profilesById.get(dose.profileId);
    const error = profile && validateEventDate(dose.dateGiven, profile, today);
    return error ? { profile, dose, error } : [];
  });
  const reactionConflicts = added.reaction.flatMap((reaction) => {
    const profile = profilesById.get(reaction.profileId);
    const dose = dosesById.get(reaction.doseId);
    const onsetDate = getOnsetDate(reaction, timeZone);
    const error = profile && dose && validateOnsetDate(onsetDate, dose, profile, today);
    return error ? { profile, dose, error } : [];
  });
  return [...doseConflicts, ...reactionConflicts];
}
