import { parse as parseUuid, v5 as deriveUuid } from 'uuid';

import type { Profile } from '@/domain/records/record_types';
import { getSkipId } from '@/domain/schedule/skips';
import { memoizeByValue } from '@/domain/utils/memoize';

import type { ExportedPhoto, ExportedRecords, ExportFile } from './export_file';

/** The family into which an export is restored. */
export interface RestoreTarget {
  familyId: string;
  userId: string | null;
  /** The ids of the family's records that are not deleted, and of the photos on this device. */
  presentIds: ReadonlySet<string>;
  /** The deleted profiles that are not erased yet. They return in this version, not the file's. */
  deletedProfiles?: readonly Profile[];
  /** True for the id of a profile that was erased for good, which can never be used again. */
  isErased(profileId: string): boolean;
}

export interface RestorePlan {
  isSameFamily: boolean;
  records: ExportedRecords;
  photos: ExportedPhoto[];
}

/**
 * Returns what `target` lacks of `file`. The same family keeps the ids; another family gets ids
 * that derive from its own, so that restoring a file twice adds nothing there either.
 */
export function planRestore(file: ExportFile, target: RestoreTarget): RestorePlan {
  const { records, photos } = assignIds(file, target);

  function selectMissing<Item extends { id: string }>(items: readonly Item[]): Item[] {
    return items.filter(({ id }) => !target.presentIds.has(id));
  }

  function getLatestVersion(profile: Profile): Profile {
    const deletedProfile = target.deletedProfiles?.find(({ id }) => id === profile.id);
    return deletedProfile ? { ...deletedProfile, deleted: false } : profile;
  }

  return {
    isSameFamily: file.family.id === target.familyId,
    records: {
      profile: selectMissing(records.profile).map(getLatestVersion),
      dose: selectMissing(records.dose),
      skip: selectMissing(records.skip),
      reaction: selectMissing(records.reaction),
      countryChange: selectMissing(records.countryChange),
      pregnancy: selectMissing(records.pregnancy),
      appointment: selectMissing(records.appointment),
      travelPlan: selectMissing(records.travelPlan),
    },
    photos: selectMissing(photos),
  };
}

export function countRecords(records: ExportedRecords): number {
  return Object.values(records).reduce((sum, { length }) => sum + length, 0);
}

/** Returns a function that derives ids in `namespaceId`, each once: a hash is slow without a JIT. */
function createIdDeriver(namespaceId: string): (id: string) => string {
  const namespaceBytes = parseUuid(namespaceId);
  return memoizeByValue((id: string) => deriveUuid(id, namespaceBytes));
}

/** Returns the functions that give an exported record its id in `target`. */
function createIdMapping(isSameFamily: boolean, target: RestoreTarget) {
  const getIdDeriver = memoizeByValue(createIdDeriver);

  function getFamilyRecordId(id: string): string {
    return isSameFamily ? id : getIdDeriver(target.familyId)(id);
  }

  const getProfileId = memoizeByValue((exportedId: string) => {
    let id = getFamilyRecordId(exportedId);
    while (target.isErased(id)) id = getIdDeriver(target.familyId)(id);
    return id;
  });

  function getProfileRecordId(id: string, exportedProfileId: string): string {
    const profileId = getProfileId(exportedProfileId);
    return profileId === exportedProfileId ? id : getIdDeriver(profileId)(id);
  }

  return { getFamilyRecordId, getProfileId, getProfileRecordId };
}

function assignIds(
  { family, records, photos }: ExportFile,
  target: RestoreTarget,
): Pick<RestorePlan, 'records' | 'photos'> {
  const isSameFamily = family.id === target.familyId;
  const { getFamilyRecordId, getProfileId, getProfileRecordId } = createIdMapping(
    isSameFamily,
    target,
  );

  function moveToProfile<Item extends { id: string; profileId: string }>(item: Item): Item {
    const { id, profileId } = item;
    return { ...item, id: getProfileRecordId(id, profileId), profileId: getProfileId(profileId) };
  }

  return {
    records: {
      profile: records.profile.map((profile) => ({ ...profile, id: getProfileId(profile.id) })),
      dose: records.dose.map((dose) => ({
        ...moveToProfile(dose),
        attachmentId: dose.attachmentId && getProfileRecordId(dose.attachmentId, dose.profileId),
        createdBy: isSameFamily ? dose.createdBy : target.userId,
      })),
      skip: records.skip.map((skip) => {
        const profileId = getProfileId(skip.profileId);
        return { ...skip, id: getSkipId(profileId, skip), profileId };
      }),
      reaction: records.reaction.map((reaction) => ({
        ...moveToProfile(reaction),
        doseId: getProfileRecordId(reaction.doseId, reaction.profileId),
      })),
      countryChange: records.countryChange.map(moveToProfile),
      pregnancy: records.pregnancy.map(moveToProfile),
      appointment: records.appointment.map(moveToProfile),
      travelPlan: records.travelPlan.map((plan) => ({
        ...plan,
        id: getFamilyRecordId(plan.id),
        profileIds: plan.profileIds.map(getProfileId),
      })),
    },
    photos: photos.map((photo) => ({
      ...moveToProfile(photo),
      ...(photo.linkedDoseIds && {
        linkedDoseIds: photo.linkedDoseIds.map((id) => getProfileRecordId(id, photo.profileId)),
      }),
    })),
  };
}
