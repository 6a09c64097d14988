import type { RecordOfType, RecordType } from '@/domain/records/record_types';

import type { FamilySummary, RecordEntry, ReplicaMetadata, SyncedRecord } from './replica_schemas';

/** The entries of one profile, or of the family itself, by entry key. */
export type Partition = ReadonlyMap<string, RecordEntry>;

/** Partitions by profile id, plus `FAMILY_PARTITION_ID`. */
export type Partitions = ReadonlyMap<string, Partition>;

/** The device's immutable copy of one family. An update shares the partitions that it leaves alone. */
export interface Replica {
  metadata: ReplicaMetadata;
  partitions: Partitions;
}

export type RecordsByType = { [Type in RecordType]: RecordOfType<Type>[] };

/** Holds the family record and the travel plans. */
export const FAMILY_PARTITION_ID = 'family';

export function createReplica(summary: FamilySummary): Replica {
  return {
    metadata: {
      summary,
      members: [],
      cursor: null,
      epoch: null,
      hasMorePages: false,
      lastSyncedAt: null,
      erasedProfileIds: [],
    },
    partitions: new Map(),
  };
}

export function updateMetadata(replica: Replica, changes: Partial<ReplicaMetadata>): Replica {
  return { ...replica, metadata: { ...replica.metadata, ...changes } };
}

export function getEntryKey({ type, id }: Pick<RecordEntry, 'type' | 'id'>): string {
  return `${type}/${id}`;
}

export function getPartitionId(type: RecordType, record: SyncedRecord): string {
  if ('profileId' in record) {
    return record.profileId;
  }
  return type === 'profile' ? record.id : FAMILY_PARTITION_ID;
}

/** Returns the version that the user sees. */
export function getVisibleRecord(entry: RecordEntry): SyncedRecord {
  const record = entry.change?.record ?? entry.serverRecord;
  if (record === null) {
    throw new Error(`Entry ${getEntryKey(entry)} has neither a change nor a serverRecord`);
  }
  return record;
}

export function isPending(entry: RecordEntry): boolean {
  return entry.change !== null && entry.change.rejectionCode === null;
}

export function listEntries(partitions: Partitions): RecordEntry[] {
  return [...partitions.values()].flatMap((partition) => [...partition.values()]);
}

/** Groups the visible records of `entries`, tombstones included. */
export function groupRecords(entries: Iterable<RecordEntry>): RecordsByType {
  const records: Record<RecordType, SyncedRecord[]> = {
    family: [],
    profile: [],
    dose: [],
    skip: [],
    reaction: [],
    countryChange: [],
    pregnancy: [],
    appointment: [],
    travelPlan: [],
  };
  for (const entry of entries) {
    records[entry.type].push(getVisibleRecord(entry));
  }
  return records as RecordsByType;
}
