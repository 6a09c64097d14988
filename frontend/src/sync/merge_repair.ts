import { moveOrphanedReactions } from '@/domain/records/duplicate_doses';
import type { Reaction } from '@/domain/records/record_types';
import { memoizeByObject } from '@/domain/utils/memoize';
import { stageBatch } from '@/store/replica/local_changes';
import { groupRecords, type Partition, type Replica } from '@/store/replica/replica';

const listMovedReactions = memoizeByObject((partition: Partition): Reaction[] => {
  const records = groupRecords(partition.values());
  const isProfileLive = records.profile.some((profile) => !profile.deleted);
  return isProfileLive ? moveOrphanedReactions(records.dose, records.reaction) : [];
});

/**
 * Moves the reactions of merged-away doses to the surviving doses. Each move is stamped 1 ms after
 * the reaction's version, so that a member's later edit wins.
 */
export function repairMergedDoses(replica: Replica): Replica {
  const { metadata, partitions } = replica;
  if (metadata.summary.role === 'viewer' || metadata.hasMorePages) {
    return replica;
  }
  const reaction = [...partitions.values()].flatMap(listMovedReactions);
  return reaction.length > 0 ? stageBatch(replica, { reaction }, { now: 0 }) : replica;
}
