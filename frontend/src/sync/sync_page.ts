import * as v from 'valibot';

import type { components } from '@/api/schema';
import { RECORD_SCHEMAS } from '@/domain/records/record_schemas';
import type { RecordType } from '@/domain/records/record_types';
import { PartitionEditor } from '@/store/replica/partition_editor';
import { getPartitionId, listEntries, updateMetadata, type Replica } from '@/store/replica/replica';
import {
  RECORD_TYPES,
  REJECTION_CODES,
  type RecordEntry,
  type SyncedRecord,
} from '@/store/replica/replica_schemas';

import type { OutgoingChange } from './outgoing_changes';

export type SyncPage = components['schemas']['SyncResponse'];
type ChangeResult = SyncPage['results'][number];

interface TypedRecord {
  type: RecordType;
  record: SyncedRecord;
}

/** Returns null for a type or a value that only a newer app knows. */
function parsePulledRecord(pulled: { type: RecordType; record: unknown }): TypedRecord | null {
  if (!RECORD_TYPES.includes(pulled.type)) {
    return null;
  }
  const result = v.safeParse(RECORD_SCHEMAS[pulled.type], pulled.record);
  return result.success ? { type: pulled.type, record: result.output } : null;
}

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
  const current = result.current && parsePulledRecord(result.current);
  if (current) {
    receiveRecord(editor, current);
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

function requeueOrphans(editor: PartitionEditor): void {
  for (const entry of listEntries(editor.partitions)) {
    if (entry.change?.rejectionCode === 'parent_missing') {
      editor.update(entry, { change: { ...entry.change, rejectionCode: null } });
    }
  }
}

export function listErasedProfileIds(page: SyncPage): string[] {
  return page.erased.filter(({ type }) => type === 'profile').map(({ id }) => id);
}

/** True if the server's database was restored from a backup since the replica's last sync. */
export function isDatabaseRestored({ metadata }: Replica, page: SyncPage): boolean {
  return page.isReset || (metadata.epoch !== null && metadata.epoch !== page.epoch);
}

function applyRecords(replica: Replica, sentChanges: readonly OutgoingChange[], page: SyncPage) {
  const editor = new PartitionEditor(replica.partitions);
  if (page.records.some(({ type }) => type === 'profile' || type === 'dose')) {
    requeueOrphans(editor);
  }
  if (isDatabaseRestored(replica, page)) {
    // The results are judged against the backup; the changes are sent again after the re-uploads.
    markAllForUpload(editor);
  } else {
    sentChanges.forEach((sent, index) => {
      const result = page.results[index];
      if (result?.changeId === sent.changeId) {
        applyResult(editor, sent, result);
      }
    });
  }
  page.erased.forEach((erased) => applyErasure(editor, erased));
  for (const pulled of page.records.map(parsePulledRecord)) {
    if (pulled) {
      receiveRecord(editor, pulled);
    }
  }
  return editor.partitions;
}

/** Returns `replica` after the response `page` to a request that carried `sentChanges`. */
export function applySyncPage(
  replica: Replica,
  exchange: { sentChanges: readonly OutgoingChange[]; page: SyncPage; receivedAt: number },
): Replica {
  const { sentChanges, page, receivedAt } = exchange;
  const { metadata } = replica;
  const partitions = applyRecords(replica, sentChanges, page);
  const erasedProfileIds = new Set([...metadata.erasedProfileIds, ...listErasedProfileIds(page)]);
  return {
    partitions,
    metadata: {
      summary: { ...metadata.summary, role: page.role },
      members: page.members ?? metadata.members,
      cursor: page.cursor,
      epoch: page.epoch,
      hasMorePages: page.hasMore,
      lastSyncedAt: page.hasMore ? metadata.lastSyncedAt : receivedAt,
      // A database restore can bring an erased profile back.
      erasedProfileIds: [...erasedProfileIds].filter((id) => !partitions.has(id)),
    },
  };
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
