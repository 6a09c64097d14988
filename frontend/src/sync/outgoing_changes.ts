import { LIMITS } from '@/domain/records/limits';
import { createId } from '@/domain/records/record_ids';
import { splitBySize } from '@/store/persistence/split_by_size';
import { isPending, listEntries, type Replica } from '@/store/replica/replica';
import { RECORD_TYPES, type RecordEntry, type TypedRecord } from '@/store/replica/replica_schemas';

export interface OutgoingChange extends TypedRecord {
  changeId: string;
  restore: boolean;
  /** True for a version that the server once confirmed, false for an edit. Not sent. */
  isReupload: boolean;
}

/** Leaves room for the request's other fields. */
const MAX_BATCH_BYTES = LIMITS.syncRequestBytes - 1024;

/** A re-upload goes before an edit of the same record, so only the former can undo a delete. */
function createOutgoingChanges(entry: RecordEntry, canEdit: boolean): OutgoingChange[] {
  const { type, serverRecord, change } = entry;
  if (canEdit && entry.needsUpload && serverRecord) {
    const restore = type === 'profile' && !serverRecord.deleted;
    return [{ changeId: createId(), type, record: serverRecord, restore, isReupload: true }];
  }
  if (change && isPending(entry)) {
    const { id: changeId, record, isRestore: restore } = change;
    return [{ changeId, type, record, restore, isReupload: false }];
  }
  return [];
}

/**
 * Returns the changes of the next request, parents first. None are sent between the pages of a
 * pull, because after a database restore the pages tell which records the server still has.
 */
export function selectOutgoingChanges({ metadata, partitions }: Replica): OutgoingChange[] {
  if (metadata.hasMorePages) {
    return [];
  }
  const canEdit = metadata.summary.role !== 'viewer';
  const entries = listEntries(partitions)
    .filter((entry) => isPending(entry) || (canEdit && entry.needsUpload))
    .sort((first, second) => RECORD_TYPES.indexOf(first.type) - RECORD_TYPES.indexOf(second.type))
    .slice(0, LIMITS.changesPerSyncRequest);
  const changes = entries.flatMap((entry) => createOutgoingChanges(entry, canEdit));
  return splitBySize(changes, MAX_BATCH_BYTES)[0] ?? [];
}
