import { PartitionEditor } from './partition_editor';
import { getVisibleRecord, updateMetadata, type Replica } from './replica';

/**
 * Returns `replica` without the records of the deleted profile `profileId`. A delete that the server
 * has yet to receive stays queued. The cursor is reset, so that the next pull returns the records if
 * the server still has them: another member may have restored the profile, or the clock may be wrong.
 */
export function eraseDeletedProfile(replica: Replica, profileId: string): Replica {
  const editor = new PartitionEditor(replica.partitions);
  const entry = editor.findEntry('profile', profileId, profileId);
  if (entry === undefined || !getVisibleRecord(entry).deleted) {
    return replica;
  }
  const isDeleteQueued = entry.change !== null || entry.needsUpload;
  if (isDeleteQueued && replica.partitions.get(profileId)?.size === 1) {
    return replica;
  }
  const erasedProfileIds = [...replica.metadata.erasedProfileIds];
  editor.removePartition(profileId);
  if (isDeleteQueued) {
    editor.add(entry);
  } else {
    erasedProfileIds.push(profileId);
  }
  return updateMetadata(
    { ...replica, partitions: editor.partitions },
    { cursor: null, erasedProfileIds },
  );
}
