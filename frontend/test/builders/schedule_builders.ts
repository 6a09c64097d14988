import { bundledDataset } from '@/dataset/bundled_dataset';
import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Dataset } from '@/domain/dataset/dataset';
import type {
  Dose,
  Profile,
  ProfileRecords,
  Skip,
  SkipReason,
} from '@/domain/records/record_types';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { isOpenStatus } from '@/domain/schedule/item_status';
import type { CountrySchedule, Series } from '@/domain/schedule/rule_model';
import type { Schedule, ScheduleItem, SkipTarget } from '@/domain/schedule/schedule_types';
import { createSkipFields } from '@/domain/schedule/skips';

import {
  buildDose,
  buildProfile,
  buildProfileRecords,
  DEFAULT_PROFILE_ID,
} from './record_builders';

export const TEST_SOURCE = { id: 'test', name: 'Test schedule', date: '2026' };

export function listVaccineDiseaseIds(vaccineId: string): string[] {
  const vaccine = findVaccine(bundledDataset.getCatalogue(), vaccineId);
  if (!vaccine) throw new Error(`vaccineId ${vaccineId} is not in the catalogue`);
  return vaccine.diseaseIds;
}

/** A series against all the diseases of `vaccineId`. */
export function buildSeries(
  vaccineId: string,
  rules: Series['rules'],
  overrides: Partial<Series> = {},
): Series {
  const diseaseIds = listVaccineDiseaseIds(vaccineId);
  return { diseaseIds, vaccineId, sourceId: TEST_SOURCE.id, rules, ...overrides };
}

/** The bundled catalogue with one set of rules for every country and species. */
export function buildRulesDataset(
  series: Series[],
  overrides: Partial<CountrySchedule> = {},
): Dataset {
  const rules = { sources: [TEST_SOURCE], series, ...overrides };
  return { ...bundledDataset, getCountrySchedule: () => rules, getPetSchedules: () => rules };
}

export function buildVaccineDose(
  vaccineId: string,
  dateGiven: string,
  overrides: Partial<Dose> = {},
): Dose {
  return buildDose({
    vaccineId,
    diseaseIds: listVaccineDiseaseIds(vaccineId),
    dateGiven,
    ...overrides,
  });
}

export function buildVaccineDoses(vaccineId: string, dates: string[]): Dose[] {
  return dates.map((date, index) => buildVaccineDose(vaccineId, date, { doseNumber: index + 1 }));
}

export function buildTargetSkip(target: SkipTarget, reason: SkipReason, date: string): Skip {
  const fields = createSkipFields(DEFAULT_PROFILE_ID, target, reason);
  return { ...fields, updatedAt: `${date}T12:00:00.000Z`, deleted: false };
}

interface ScheduleSetup extends Partial<Omit<ProfileRecords, 'profile'>> {
  /** The default profile is a girl born on 2026-01-01. */
  profile?: Partial<Profile>;
}

export function buildScheduleRecords({ profile, ...records }: ScheduleSetup = {}): ProfileRecords {
  return buildProfileRecords({ ...records, profile: buildProfile(profile) });
}

export function buildSchedule(dataset: Dataset, today: string, setup?: ScheduleSetup): Schedule {
  return computeSchedule(buildScheduleRecords(setup), dataset, today);
}

export function listItems({ items }: Schedule, diseaseId: string): ScheduleItem[] {
  return items.filter((item) => item.diseaseId === diseaseId);
}

export function listOpenItems(schedule: Schedule, diseaseId: string): ScheduleItem[] {
  return listItems(schedule, diseaseId).filter(({ status }) => isOpenStatus(status));
}

export function listDueDates(schedule: Schedule, diseaseId: string): string[] {
  return listOpenItems(schedule, diseaseId).map(({ dueDate }) => dueDate);
}
