import { PartitionEditor } from './partition_editor';
import { getVisibleRecord, updateMetadata, type Replica } from './replica';

/**
 * Returns `replica` without the records of the deleted profile `profileId`. The cursor is reset, so
 * that the next pull returns the records if the server still has them: another member may have
 * restored the profile, or the clock may be wrong.
 */
export function eraseDeletedProfile(replica: Replica, profileId: string): Replica {
  const editor = new PartitionEditor(replica.partitions);
  const entry = editor.findEntry('profile', profileId, profileId);
  if (entry === undefined || !getVisibleRecord(entry).deleted) {
    return replica;
  }
  editor.removePartition(profileId);
  return updateMetadata(
    { ...replica, partitions: editor.partitions },
    { cursor: null, erasedProfileIds: [...replica.metadata.erasedProfileIds, profileId] },
  );
}
