import { groupBy } from '@/domain/utils/group_by';

import { getEntryKey, type Partition, type Partitions } from '../replica/replica';
import type { RecordEntry } from '../replica/replica_schemas';
import { fitsInBytes, splitBySize } from './split_by_size';
import { serializeVersioned } from './versioned_json';

/** One stored value: some or all of a partition's entries. */
export interface Chunk {
  partitionId: string;
  name: string;
  entries: readonly RecordEntry[];
}

/** What a chunk holds after a save. `entries` is the array of `storedChunk` if none changed. */
export interface PlannedChunk extends Omit<Chunk, 'name'> {
  storedChunk: Chunk | undefined;
}

export const MAX_CHUNK_BYTES = 256 * 1024;

export function assemblePartitions(chunks: readonly Chunk[]): Partitions {
  const partitions = new Map<string, Map<string, RecordEntry>>();
  for (const { partitionId, entries } of chunks) {
    const partition = partitions.get(partitionId) ?? new Map<string, RecordEntry>();
    entries.forEach((entry) => partition.set(getEntryKey(entry), entry));
    partitions.set(partitionId, partition);
  }
  return partitions;
}

/** Keeps each entry in its chunk and appends new entries to the last, so an edit changes one group. */
function assignEntries(partition: Partition, chunks: readonly Chunk[]): (readonly RecordEntry[])[] {
  if (chunks.length <= 1) {
    return [[...partition.values()]];
  }
  const unassignedEntries = new Map(partition);
  return chunks.map((chunk, index) => {
    const keys = chunk.entries.map(getEntryKey);
    keys.forEach((key) => unassignedEntries.delete(key));
    const entries = keys.flatMap((key) => partition.get(key) ?? []);
    if (index === chunks.length - 1) {
      entries.push(...unassignedEntries.values());
    }
    const isUnchanged =
      entries.length === chunk.entries.length &&
      entries.every((entry, entryIndex) => entry === chunk.entries[entryIndex]);
    return isUnchanged ? chunk.entries : entries;
  });
}

/** `storedChunks` hold `storedPartitions`, which is undefined if their content is unknown. */
export function planChunks(
  partitions: Partitions,
  storedPartitions: Partitions | undefined,
  storedChunks: readonly Chunk[],
): PlannedChunk[] {
  const chunksByPartition = groupBy(storedChunks, ({ partitionId }) => partitionId);
  return [...partitions].flatMap(([partitionId, partition]) => {
    const chunks: readonly Chunk[] = chunksByPartition.get(partitionId) ?? [];
    const groups =
      partition === storedPartitions?.get(partitionId)
        ? chunks.map(({ entries }) => entries)
        : assignEntries(partition, chunks);
    return groups
      .map((entries, index) => ({ partitionId, entries, storedChunk: chunks[index] }))
      .filter(({ entries }) => entries.length > 0);
  });
}

/** Returns the stored text of `entries`, in several parts if it exceeds `MAX_CHUNK_BYTES`. */
export function serializeEntries(
  entries: readonly RecordEntry[],
): { entries: readonly RecordEntry[]; text: string }[] {
  const text = serializeVersioned(entries);
  if (fitsInBytes(text, MAX_CHUNK_BYTES)) {
    return [{ entries, text }];
  }
  return splitBySize(entries, MAX_CHUNK_BYTES - serializeVersioned([]).length).map((part) => ({
    entries: part,
    text: serializeVersioned(part),
  }));
}
