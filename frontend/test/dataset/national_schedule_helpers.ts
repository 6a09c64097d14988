import { bundledDataset } from '@/dataset/bundled_dataset';
import { addDuration } from '@/domain/dates/duration';
import type { Profile, ProfileRecords } from '@/domain/records/record_types';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { isOpenStatus } from '@/domain/schedule/item_status';
import type { Schedule, ScheduleItem } from '@/domain/schedule/schedule_types';
import { buildProfile, buildProfileRecords } from '@test/builders/record_builders';
import { buildVaccineDose } from '@test/builders/schedule_builders';

export const TODAY = '2027-01-10';

export const NATIONAL_COUNTRY_CODES = bundledDataset
  .getCountryList()
  .map(({ code }) => code)
  .filter((code) => bundledDataset.getCountrySchedule(code));

export function computeNationalSchedule(
  profile: Partial<Profile>,
  records: Partial<ProfileRecords> = {},
  today = TODAY,
): Schedule {
  const profileRecords = buildProfileRecords({ profile: buildProfile(profile), ...records });
  return computeSchedule(profileRecords, bundledDataset, today);
}

/** `history` maps a vaccine id without `generic_` to the ages of its doses, such as `2M 4M`. */
export function computeVaccinatedSchedule(
  profile: Partial<Profile> & Pick<Profile, 'birthDate'>,
  history: Record<string, string>,
): Schedule {
  const doses = Object.entries(history).flatMap(([vaccine, ages]) =>
    ages
      .split(' ')
      .map((age) =>
        buildVaccineDose(`generic_${vaccine}`, addDuration(profile.birthDate, `P${age}`)),
      ),
  );
  return computeNationalSchedule(profile, { doses });
}

export function listOpenItems(schedule: Schedule, diseaseId?: string): ScheduleItem[] {
  return schedule.items.filter(
    (item) => isOpenStatus(item.status) && (!diseaseId || item.diseaseId === diseaseId),
  );
}
