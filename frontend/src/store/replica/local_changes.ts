import * as v from 'valibot';

import { ServiceError } from '@/api/service_error';
import { LIMITS } from '@/domain/records/limits';
import { createId } from '@/domain/records/record_ids';
import { RECORD_SCHEMAS } from '@/domain/records/record_schemas';
import type { RecordOfType, RecordType } from '@/domain/records/record_types';

import { PartitionEditor } from './partition_editor';
import {
  getEntryKey,
  getPartitionId,
  getVisibleRecord,
  type Partition,
  type Partitions,
  type Replica,
} from './replica';
import {
  RECORD_TYPES,
  type RecordEntry,
  type SyncedRecord,
  type TypedRecord,
} from './replica_schemas';

/** A record to save. The store sets `updatedAt`; `deleted` defaults to false. */
export type RecordDraft<Type extends RecordType> = Omit<
  RecordOfType<Type>,
  'updatedAt' | 'deleted'
> & { updatedAt?: string; deleted?: boolean };

export type RecordBatch = { [Type in RecordType]?: readonly RecordDraft<Type>[] };

export interface SaveOptions {
  /** Allows the batch to revive a deleted profile. */
  restoresProfiles?: boolean;
}

interface StageOptions extends SaveOptions {
  /** Server time in epoch milliseconds. */
  now: number;
}

/** Far above any valid record, and small enough for one chunk and one sync request. */
const MAX_RECORD_JSON_LENGTH = 64 * 1024;

/** Text pasted from a PDF can hold NUL, which the user cannot see and the server rejects. */
function removeNulCharacters(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replaceAll('\0', '') : value;
}

/** A record that failed its schema would make its whole chunk unreadable on the next start. */
function parseDraft(type: RecordType, draft: RecordDraft<RecordType>): SyncedRecord {
  const fields = { ...draft, updatedAt: '', deleted: draft.deleted ?? false };
  const json = JSON.stringify(fields);
  const storedFields = JSON.parse(json, json.includes('\\u0000') ? removeNulCharacters : undefined);
  const result = v.safeParse(RECORD_SCHEMAS[type], storedFields);
  if (!result.success) {
    const message = `${type} ${draft.id} has an invalid ${v.getDotPath(result.issues[0])}`;
    throw new ServiceError('invalid_record', { message });
  }
  const record = result.output;
  if ('notes' in record && record.notes !== null && [...record.notes].length > LIMITS.noteLength) {
    throw new ServiceError('note_limit');
  }
  if (json.length > MAX_RECORD_JSON_LENGTH) {
    const message = `${type} ${draft.id} is ${json.length} characters long as JSON`;
    throw new ServiceError('invalid_record', { message });
  }
  return record;
}

/** The stamp is later than the edited version, even if that came from a clock that runs ahead. */
function getNextStamp(previousRecord: SyncedRecord | undefined, now: number): string {
  const earliestTime = previousRecord ? Date.parse(previousRecord.updatedAt) + 1 : now;
  return new Date(Math.max(now, earliestTime)).toISOString();
}

function assertProfileIsLive(editor: PartitionEditor, profileId: string): void {
  const profile = editor.findRecord('profile', profileId, profileId);
  if (profile === undefined || profile.deleted) {
    throw new ServiceError('profile_deleted', { message: `profile ${profileId} is not live` });
  }
}

function stageRecord(
  editor: PartitionEditor,
  { type, record }: TypedRecord,
  { now, restoresProfiles = false }: StageOptions,
): void {
  const entry = editor.findEntry(type, record.id, getPartitionId(type, record));
  const previousRecord = entry && getVisibleRecord(entry);
  const isRestore = type === 'profile' && previousRecord?.deleted === true && !record.deleted;
  if (isRestore && !restoresProfiles) {
    throw new ServiceError('profile_deleted', { message: `profile ${record.id} is deleted` });
  }
  if ('profileId' in record && !record.deleted && !restoresProfiles) {
    assertProfileIsLive(editor, record.profileId);
  }
  editor.add({
    type,
    id: record.id,
    serverRecord: entry?.serverRecord ?? null,
    needsUpload: entry?.needsUpload ?? false,
    change: {
      id: createId(),
      record: { ...record, updatedAt: getNextStamp(previousRecord, now) },
      isRestore: isRestore || (entry?.change?.isRestore ?? false),
      rejectionCode: null,
    },
  });
}

function isLive(entry: RecordEntry | undefined): boolean {
  return entry !== undefined && !getVisibleRecord(entry).deleted;
}

function countLiveProfiles(partitions: Partitions): number {
  return [...partitions].filter(([id, partition]) =>
    isLive(partition.get(getEntryKey({ type: 'profile', id }))),
  ).length;
}

function countLiveRecords(partition: Partition | undefined): number {
  const entries = [...(partition?.values() ?? [])];
  return entries.filter((entry) => isLive(entry) && 'profileId' in getVisibleRecord(entry)).length;
}

/** A family that is already past a limit, through concurrent additions, can still be edited. */
function assertWithinLimits(before: Partitions, after: Partitions): void {
  const profileCount = countLiveProfiles(after);
  if (profileCount > LIMITS.profilesPerFamily && profileCount > countLiveProfiles(before)) {
    throw new ServiceError('profile_limit');
  }
  for (const [id, partition] of after) {
    if (partition !== before.get(id) && partition.size > LIMITS.recordsPerProfile) {
      const allowedCount = Math.max(LIMITS.recordsPerProfile, countLiveRecords(before.get(id)));
      if (countLiveRecords(partition) > allowedCount) {
        throw new ServiceError('record_limit');
      }
    }
  }
}

/** Returns `replica` with every record of `batch` stamped and pending, or throws a ServiceError. */
export function stageBatch(replica: Replica, batch: RecordBatch, options: StageOptions): Replica {
  if (replica.metadata.summary.role === 'viewer') {
    throw new ServiceError('read_only');
  }
  const editor = new PartitionEditor(replica.partitions);
  for (const type of RECORD_TYPES) {
    for (const draft of batch[type] ?? []) {
      const record = parseDraft(type, draft);
      const partitionId = getPartitionId(type, record);
      if (replica.metadata.erasedProfileIds.includes(partitionId)) {
        throw new ServiceError('profile_deleted', { message: `profile ${partitionId} is erased` });
      }
      stageRecord(editor, { type, record }, options);
    }
  }
  assertWithinLimits(replica.partitions, editor.partitions);
  return { ...replica, partitions: editor.partitions };
}
