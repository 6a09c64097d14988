import type { RecordOfType, RecordType } from '@/domain/records/record_types';

import {
  getEntryKey,
  getPartitionId,
  getVisibleRecord,
  listEntries,
  type Partition,
  type Partitions,
} from './replica';
import type { RecordEntry, RejectionCode } from './replica_schemas';

/** Applies edits to immutable partitions, copying each partition on its first write. */
export class PartitionEditor {
  private readonly copies = new Map<string, Map<string, RecordEntry>>();
  private editedPartitions: Map<string, Partition> | null = null;

  constructor(private readonly original: Partitions) {}

  /** The edited partitions; the original object if nothing was written. */
  get partitions(): Partitions {
    return this.editedPartitions ?? this.original;
  }

  /** Searches every partition unless `partitionId` is given. */
  findEntry(type: RecordType, id: string, partitionId?: string): RecordEntry | undefined {
    const key = getEntryKey({ type, id });
    if (partitionId !== undefined) {
      return this.partitions.get(partitionId)?.get(key);
    }
    return [...this.partitions.values()].find((partition) => partition.has(key))?.get(key);
  }

  findRecord<Type extends RecordType>(
    type: Type,
    id: string,
    partitionId?: string,
  ): RecordOfType<Type> | undefined {
    const entry = this.findEntry(type, id, partitionId);
    return entry && (getVisibleRecord(entry) as RecordOfType<Type>);
  }

  add(entry: RecordEntry): void {
    this.getWritablePartition(entry).set(getEntryKey(entry), entry);
  }

  /** Removes `entry` if the update leaves it without any version. */
  update(entry: RecordEntry, changes: Partial<RecordEntry>): void {
    const updatedEntry = { ...entry, ...changes };
    if (updatedEntry.change === null && updatedEntry.serverRecord === null) {
      this.getWritablePartition(entry).delete(getEntryKey(entry));
    } else {
      this.add(updatedEntry);
    }
  }

  /** Makes the rejected changes pending again: all of them, or those with `rejectionCode`. */
  requeueRejectedChanges(rejectionCode?: RejectionCode): void {
    for (const entry of listEntries(this.partitions)) {
      const { change } = entry;
      if (change?.rejectionCode && (!rejectionCode || change.rejectionCode === rejectionCode)) {
        this.add({ ...entry, change: { ...change, rejectionCode: null } });
      }
    }
  }

  removePartition(partitionId: string): void {
    this.copies.delete(partitionId);
    this.getWritablePartitions().delete(partitionId);
  }

  private getWritablePartitions(): Map<string, Partition> {
    this.editedPartitions ??= new Map(this.original);
    return this.editedPartitions;
  }

  private getWritablePartition(entry: RecordEntry): Map<string, RecordEntry> {
    const partitionId = getPartitionId(entry.type, getVisibleRecord(entry));
    let copy = this.copies.get(partitionId);
    if (copy === undefined) {
      copy = new Map(this.partitions.get(partitionId));
      this.copies.set(partitionId, copy);
      this.getWritablePartitions().set(partitionId, copy);
    }
    return copy;
  }
}
