import { shallow } from 'zustand/vanilla/shallow';

import { DAY_MS } from '@/domain/dates/time_units';
import { LIMITS } from '@/domain/records/limits';
import type { Family, Profile, ProfileRecords, TravelPlan } from '@/domain/records/record_types';
import { memoizeByObject } from '@/domain/utils/memoize';

import {
  FAMILY_PARTITION_ID,
  groupRecords,
  isPending,
  type Partition,
  type RecordsByType,
  type Replica,
} from './replica';
import type {
  FamilySummary,
  Member,
  RejectionCode,
  SyncedRecord,
  TypedRecord,
} from './replica_schemas';

export interface DeletedProfile {
  profile: Profile;
  /** ISO 8601 instant after which the profile cannot be restored. */
  erasesAt: string;
}

export interface RejectedChange extends TypedRecord {
  code: RejectionCode;
}

/** What the screens read of one family. An update keeps the identity of unchanged values. */
export interface FamilyView {
  summary: FamilySummary;
  members: readonly Member[];
  profiles: readonly ProfileRecords[];
  deletedProfiles: readonly DeletedProfile[];
  travelPlans: readonly TravelPlan[];
  rejectedChanges: readonly RejectedChange[];
  /** Edits and re-uploads that the server has not answered. */
  pendingCount: number;
  lastSyncedAt: number | null;
}

interface PartitionView {
  family: Family | undefined;
  travelPlans: TravelPlan[];
  profiles: ProfileRecords[];
  deletedProfiles: DeletedProfile[];
  rejectedChanges: RejectedChange[];
  pendingCount: number;
}

const RETENTION_MS = LIMITS.deletedProfileRetentionDays * DAY_MS;

function listLive<Item extends SyncedRecord>(records: Item[]): Item[] {
  return records.filter((record) => !record.deleted);
}

function buildProfileRecords(profile: Profile, records: RecordsByType): ProfileRecords {
  const doses = listLive(records.dose);
  const doseIds = new Set(doses.map((dose) => dose.id));
  return {
    profile,
    doses,
    skips: listLive(records.skip),
    reactions: listLive(records.reaction).filter((reaction) => doseIds.has(reaction.doseId)),
    countryChanges: listLive(records.countryChange),
    pregnancies: listLive(records.pregnancy),
    appointments: listLive(records.appointment),
  };
}

function buildDeletedProfile(profile: Profile): DeletedProfile {
  const erasesAt = new Date(Date.parse(profile.updatedAt) + RETENTION_MS).toISOString();
  return { profile, erasesAt };
}

/** `now` is the server's time in epoch milliseconds. */
export function hasExpired({ erasesAt }: DeletedProfile, now: number): boolean {
  return Date.parse(erasesAt) <= now;
}

function buildPartitionView(partition: Partition): PartitionView {
  const entries = [...partition.values()];
  const records = groupRecords(entries);
  const unsyncedEntries = entries.filter(({ change, needsUpload }) => change || needsUpload);
  return {
    family: records.family[0],
    travelPlans: listLive(records.travelPlan),
    profiles: listLive(records.profile).map((profile) => buildProfileRecords(profile, records)),
    deletedProfiles: records.profile.filter((profile) => profile.deleted).map(buildDeletedProfile),
    rejectedChanges: unsyncedEntries.flatMap(({ type, change }) =>
      change?.rejectionCode ? [{ type, record: change.record, code: change.rejectionCode }] : [],
    ),
    pendingCount: unsyncedEntries.filter((entry) => isPending(entry) || entry.needsUpload).length,
  };
}

const getPartitionView = memoizeByObject(buildPartitionView);

function compareByCreation(first: ProfileRecords, second: ProfileRecords): number {
  const getSortKey = ({ profile }: ProfileRecords): string => profile.createdAt + profile.id;
  return getSortKey(first) < getSortKey(second) ? -1 : 1;
}

function reuseIfEqual<Value>(value: Value, previousValue: Value | undefined): Value {
  return previousValue !== undefined && shallow(value, previousValue) ? previousValue : value;
}

export function buildFamilyView(
  { metadata, partitions }: Replica,
  previousView?: FamilyView,
): FamilyView {
  const views = [...partitions.values()].map(getPartitionView);
  const familyPartition = partitions.get(FAMILY_PARTITION_ID);
  const familyView = familyPartition && getPartitionView(familyPartition);
  const { name, country } = familyView?.family ?? metadata.summary;
  const profiles = views.flatMap((view) => view.profiles).sort(compareByCreation);
  const deletedProfiles = views.flatMap((view) => view.deletedProfiles);
  const rejectedChanges = views.flatMap((view) => view.rejectedChanges);
  return {
    summary: reuseIfEqual({ ...metadata.summary, name, country }, previousView?.summary),
    members: metadata.members,
    profiles: reuseIfEqual(profiles, previousView?.profiles),
    deletedProfiles: reuseIfEqual(deletedProfiles, previousView?.deletedProfiles),
    travelPlans: reuseIfEqual(familyView?.travelPlans ?? [], previousView?.travelPlans),
    rejectedChanges: reuseIfEqual(rejectedChanges, previousView?.rejectedChanges),
    pendingCount: views.reduce((count, view) => count + view.pendingCount, 0),
    lastSyncedAt: metadata.lastSyncedAt,
  };
}
