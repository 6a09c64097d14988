import { PartitionEditor } from '@/store/replica/partition_editor';
import { getPartitionId, listEntries, updateMetadata, type Replica } from '@/store/replica/replica';
import {
  REJECTION_CODES,
  type RecordEntry,
  type ReplicaMetadata,
  type TypedRecord,
} from '@/store/replica/replica_schemas';

import type { OutgoingChange } from './outgoing_changes';
import {
  isDatabaseRestored,
  listErasedProfileIds,
  type ChangeResult,
  type SyncPage,
} from './sync_page';

function findEntry(
  editor: PartitionEditor,
  { type, record }: TypedRecord,
): RecordEntry | undefined {
  return editor.findEntry(type, record.id, getPartitionId(type, record));
}

function receiveRecord(editor: PartitionEditor, pulled: TypedRecord): void {
  const { type, record } = pulled;
  const entry = findEntry(editor, pulled);
  if (entry?.needsUpload && entry.serverRecord && entry.serverRecord.updatedAt > record.updatedAt) {
    return;
  }
  const change = entry?.change ?? null;
  const isRejectionObsolete = change?.rejectionCode && change.record.updatedAt < record.updatedAt;
  editor.add({
    type,
    id: record.id,
    serverRecord: record,
    needsUpload: false,
    change: isRejectionObsolete ? null : change,
  });
}

function getRejectionCode({ code }: ChangeResult) {
  return REJECTION_CODES.find((knownCode) => knownCode === code) ?? 'invalid_record';
}

function settleEdit(entry: RecordEntry, result: ChangeResult): Partial<RecordEntry> {
  if (entry.change?.id !== result.changeId) {
    // The record was edited again while the request was in flight.
    return {};
  }
  const rejectionCode = getRejectionCode(result);
  return { change: result.status === 'rejected' ? { ...entry.change, rejectionCode } : null };
}

function settleReupload(entry: RecordEntry, sent: OutgoingChange, result: ChangeResult) {
  const rejectedChange = {
    id: sent.changeId,
    record: sent.record,
    isRestore: sent.restore,
    rejectionCode: getRejectionCode(result),
  };
  const change = entry.change ?? (result.status === 'rejected' ? rejectedChange : null);
  return { needsUpload: false, serverRecord: null, change };
}

function applyResult(editor: PartitionEditor, sent: OutgoingChange, result: ChangeResult): void {
  const entry = findEntry(editor, sent);
  if (entry) {
    const settledFields = sent.isReupload
      ? settleReupload(entry, sent, result)
      : settleEdit(entry, result);
    editor.update(entry, settledFields);
  }
  if (result.current) {
    receiveRecord(editor, result.current);
  }
}

/** A local version that is later than the erased tombstone re-creates the record when pushed. */
function applyErasure(editor: PartitionEditor, { type, id }: SyncPage['erased'][number]): void {
  if (type === 'profile') {
    editor.removePartition(id);
    return;
  }
  const entry = editor.findEntry(type, id);
  if (entry && !entry.needsUpload) {
    editor.update(entry, { serverRecord: null });
  }
}

function markAllForUpload(editor: PartitionEditor): void {
  for (const entry of listEntries(editor.partitions)) {
    editor.update(entry, { needsUpload: entry.serverRecord !== null });
  }
}

function hasParentRecord({ records }: SyncPage): boolean {
  return records.some(({ type }) => type === 'profile' || type === 'dose');
}

function applyResults(
  editor: PartitionEditor,
  sentChanges: readonly OutgoingChange[],
  page: SyncPage,
): void {
  page.results.forEach((result, index) => {
    const sent = sentChanges[index];
    if (sent?.changeId === result.changeId) {
      applyResult(editor, sent, result);
    }
  });
}

function advanceMetadata(
  metadata: ReplicaMetadata,
  page: SyncPage,
  receivedAt: number,
): ReplicaMetadata {
  return {
    ...metadata,
    summary: { ...metadata.summary, role: page.role },
    members: page.members ?? metadata.members,
    cursor: page.cursor,
    epoch: page.epoch,
    hasMorePages: page.hasMore,
    lastSyncedAt: page.hasMore ? metadata.lastSyncedAt : receivedAt,
  };
}

/** Returns `replica` after the consecutive `pages`. `sentChanges` went with the first request. */
export function applySyncPages(
  replica: Replica,
  exchange: {
    sentChanges: readonly OutgoingChange[];
    pages: readonly SyncPage[];
    receivedAt: number;
  },
): Replica {
  const { sentChanges, pages, receivedAt } = exchange;
  const editor = new PartitionEditor(replica.partitions);
  if (pages.some(hasParentRecord)) {
    editor.requeueRejectedChanges('parent_missing');
  }
  let { metadata } = replica;
  for (const page of pages) {
    if (isDatabaseRestored(metadata, page)) {
      // The results are judged against the backup; the changes are sent again after the re-uploads.
      markAllForUpload(editor);
    } else {
      applyResults(editor, sentChanges, page);
    }
    page.erased.forEach((erased) => applyErasure(editor, erased));
    page.records.forEach((pulled) => receiveRecord(editor, pulled));
    metadata = advanceMetadata(metadata, page, receivedAt);
  }
  const { partitions } = editor;
  const erasedIds = new Set([...metadata.erasedProfileIds, ...listErasedProfileIds(pages)]);
  // A database restore can bring an erased profile back.
  const erasedProfileIds = [...erasedIds].filter((id) => !partitions.has(id));
  return { partitions, metadata: { ...metadata, erasedProfileIds } };
}

/** Handles a viewer's refused push: the edits return to the server's versions, re-uploads wait. */
export function discardEdits(replica: Replica, sentChanges: readonly OutgoingChange[]): Replica {
  const editor = new PartitionEditor(replica.partitions);
  for (const sent of sentChanges) {
    const entry = findEntry(editor, sent);
    if (entry?.change?.id === sent.changeId) {
      editor.update(entry, { change: null });
    }
  }
  const summary = { ...replica.metadata.summary, role: 'viewer' as const };
  return updateMetadata({ ...replica, partitions: editor.partitions }, { summary });
}
