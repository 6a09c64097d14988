import { buildDose, buildProfile, buildProfileRecords } from '@test/builders/record_builders';

import { bundledDataset } from '@/dataset/bundled_dataset';
import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Dose, Profile, ProfileRecords } from '@/domain/records/record_types';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { isOpenStatus } from '@/domain/schedule/item_status';
import type { Schedule, ScheduleItem } from '@/domain/schedule/schedule_types';

export const TODAY = '2027-01-10';

export const NATIONAL_COUNTRY_CODES = bundledDataset
  .getCountryList()
  .map(({ code }) => code)
  .filter((code) => bundledDataset.getCountrySchedule(code));

export function listVaccineDiseaseIds(vaccineId: string): string[] {
  const vaccine = findVaccine(bundledDataset.getCatalogue(), vaccineId);
  if (!vaccine) throw new Error(`vaccineId "${vaccineId}" is not in the catalogue`);
  return [...vaccine.diseaseIds];
}

export function buildGivenDose(vaccineId: string, dateGiven: string): Dose {
  return buildDose({ vaccineId, diseaseIds: listVaccineDiseaseIds(vaccineId), dateGiven });
}

export function computeNationalSchedule(
  profile: Partial<Profile>,
  records: Partial<ProfileRecords> = {},
  today = TODAY,
): Schedule {
  const profileRecords = buildProfileRecords({ profile: buildProfile(profile), ...records });
  return computeSchedule(profileRecords, bundledDataset, today);
}

export function listOpenItems(schedule: Schedule, diseaseId?: string): ScheduleItem[] {
  return schedule.items.filter(
    (item) => isOpenStatus(item.status) && (!diseaseId || item.diseaseId === diseaseId),
  );
}

export function listOpenDueDates(schedule: Schedule, diseaseId: string): string[] {
  return listOpenItems(schedule, diseaseId).map((item) => item.dueDate);
}
