import type { ProfileRecords, TravelPlan } from '@/domain/records/record_types';

import type { ExportedRecords } from './export_file';

/** Collects a family's records, without references to a deleted profile. */
export function collectExportedRecords(
  profiles: readonly ProfileRecords[],
  travelPlans: readonly TravelPlan[],
): ExportedRecords {
  const profileIds = new Set(profiles.map(({ profile }) => profile.id));
  return {
    profile: profiles.map(({ profile }) => profile),
    dose: profiles.flatMap(({ doses }) => doses),
    skip: profiles.flatMap(({ skips }) => skips),
    reaction: profiles.flatMap(({ reactions }) => reactions),
    countryChange: profiles.flatMap(({ countryChanges }) => countryChanges),
    pregnancy: profiles.flatMap(({ pregnancies }) => pregnancies),
    appointment: profiles.flatMap(({ appointments }) => appointments),
    travelPlan: travelPlans
      .map((plan) => ({ ...plan, profileIds: plan.profileIds.filter((id) => profileIds.has(id)) }))
      .filter((plan) => plan.profileIds.length > 0),
  };
}
