import type { Clock } from '@/adapters/clock';
import { HOUR_MS } from '@/domain/dates/time_units';
import { memoizeByObject } from '@/domain/utils/memoize';

import type { Attachment, Attachments } from './attachments';
import type { DeviceValues } from './device_values';
import { definePaperDraft } from './paper_draft';
import { hasExpired } from './replica/family_view';
import { eraseDeletedProfile } from './replica/profile_expiry';
import { getEntryKey, type Partition, type Replica } from './replica/replica';
import type { Replicas } from './replica/replicas';

interface RetentionDependencies {
  clock: Clock;
  serverClock: { now(): number };
  replicas: Replicas;
  attachments: Attachments;
  deviceValues: DeviceValues;
}

/** A photo is stored before the draft that refers to it, so a new one never counts as unused. */
const PHOTO_GRACE_PERIOD_MS = HOUR_MS;

/**
 * Every stored version of a dose counts. The server's version returns if a change is refused, and
 * another member's later edit revives a deleted dose until the server erases it. It erases a
 * merged-away dose only with the survivor.
 */
const getDosePhotoIds = memoizeByObject((partition: Partition) => {
  const versions = [...partition.values()].flatMap(({ serverRecord, change }) => [
    serverRecord,
    change?.record,
  ]);
  return new Set(
    versions.map((record) => (record && 'attachmentId' in record ? record.attachmentId : null)),
  );
});

function isPullComplete({ metadata }: Replica): boolean {
  return metadata.cursor !== null && !metadata.hasMorePages;
}

/** Erases what the device no longer needs and the server cannot erase for it. */
export class Retention {
  constructor(private readonly dependencies: RetentionDependencies) {}

  /** Deletes the photos that no dose, no link to a dose and no import draft refers to. */
  async removeUnusedPhotos(familyId: string): Promise<void> {
    const { attachments } = this.dependencies;
    for (const attachment of attachments.list()) {
      if (this.isUnused(attachment, familyId)) {
        await attachments.removeLinks(attachment);
        await attachments.remove(attachment.id);
      }
    }
  }

  /**
   * Call it only if the family cannot be synced: otherwise the server decides what has expired.
   * Another member may have restored the profile, so it erases only what the server can return.
   */
  async eraseExpiredProfiles(familyId: string): Promise<void> {
    const { replicas, serverClock } = this.dependencies;
    if (replicas.findReplica(familyId)?.metadata.hasMorePages) {
      // An erasure resets the cursor, so each failure would restart the interrupted pull.
      return;
    }
    const expiredProfiles = (replicas.findView(familyId)?.deletedProfiles ?? []).filter(
      (deletedProfile) =>
        hasExpired(deletedProfile, serverClock.now()) &&
        !this.hasDeviceOnlyData(familyId, deletedProfile.profile.id),
    );
    for (const { profile } of expiredProfiles) {
      await replicas.update(familyId, (replica) => eraseDeletedProfile(replica, profile.id));
    }
  }

  private hasDeviceOnlyData(familyId: string, profileId: string): boolean {
    const { attachments, deviceValues, replicas } = this.dependencies;
    const entries = replicas.findReplica(familyId)?.partitions.get(profileId)?.values() ?? [];
    return (
      [...entries].some(({ change, needsUpload }) => change !== null || needsUpload) ||
      attachments.list().some((attachment) => attachment.profileId === profileId) ||
      deviceValues.get(definePaperDraft(profileId)).rows.length > 0
    );
  }

  /** Undefined while the partition may lack records, or if the profile is another family's. */
  private findCompletePartition(familyId: string, profileId: string): Partition | undefined {
    const replica = this.dependencies.replicas.findReplica(familyId);
    return replica && isPullComplete(replica) ? replica.partitions.get(profileId) : undefined;
  }

  private isUnused({ id, profileId, createdAt }: Attachment, familyId: string): boolean {
    const { attachments, clock, deviceValues } = this.dependencies;
    const partition = this.findCompletePartition(familyId, profileId);
    if (!partition) {
      return false;
    }
    const isLinked = attachments
      .listLinks(profileId)
      .filter(({ attachmentId }) => attachmentId === id)
      .some(({ doseId }) => partition.has(getEntryKey({ type: 'dose', id: doseId })));
    return (
      clock.now() - Date.parse(createdAt) >= PHOTO_GRACE_PERIOD_MS &&
      !getDosePhotoIds(partition).has(id) &&
      !isLinked &&
      !deviceValues.get(definePaperDraft(profileId)).pages.some((page) => page.attachmentId === id)
    );
  }
}
