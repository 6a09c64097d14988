import * as v from 'valibot';
import { shallow } from 'zustand/vanilla/shallow';

import { createId } from '@/domain/records/record_ids';

import { getEntryKey, type Partition, type Replica } from '../replica/replica';
import {
  recordEntrySchema,
  replicaMetadataSchema,
  type RecordEntry,
} from '../replica/replica_schemas';
import { splitBySize } from './split_by_size';
import type { UserStorage } from './user_storage';

/** One stored value: some or all of a partition's entries. */
interface Chunk {
  partitionId: string;
  name: string;
  entries: RecordEntry[];
}

export const MAX_CHUNK_BYTES = 256 * 1024;

const FAMILIES_PREFIX = 'families/';

const chunkSchema = v.array(recordEntrySchema);

const manifestSchema = v.object({
  metadata: replicaMetadataSchema,
  chunks: v.array(v.object({ partitionId: v.string(), name: v.string() })),
});

type Manifest = v.InferOutput<typeof manifestSchema>;

export async function listStoredFamilyIds(storage: UserStorage): Promise<string[]> {
  const names = await storage.listNames(FAMILIES_PREFIX);
  return [...new Set(names.flatMap((name) => name.slice(FAMILIES_PREFIX.length).split('/', 1)))];
}

function groupChunks(chunks: readonly Chunk[]): Map<string, Partition> {
  const partitions = new Map<string, Map<string, RecordEntry>>();
  for (const { partitionId, entries } of chunks) {
    const partition = partitions.get(partitionId) ?? new Map<string, RecordEntry>();
    entries.forEach((entry) => partition.set(getEntryKey(entry), entry));
    partitions.set(partitionId, partition);
  }
  return partitions;
}

/** Keeps each entry in its chunk and appends new entries to the last, so an edit changes one group. */
function assignEntries(partition: Partition, chunks: readonly Chunk[]): RecordEntry[][] {
  const unassignedEntries = new Map(partition);
  const groups = chunks.map((chunk) =>
    chunk.entries.flatMap((storedEntry) => {
      const key = getEntryKey(storedEntry);
      unassignedEntries.delete(key);
      return partition.get(key) ?? [];
    }),
  );
  const lastGroup = groups.pop() ?? [];
  return [...groups, [...lastGroup, ...unassignedEntries.values()]];
}

/**
 * Persists one family as chunks of records and a manifest that names them and holds the cursor.
 * A save is atomic: it overwrites a single chunk, or writes new chunks and then switches the
 * manifest to them.
 */
export class ReplicaStorage {
  /** True if `load` quarantined a value or found one missing. */
  hasLostValues = false;

  private readonly namePrefix: string;
  private readonly manifestName: string;
  private chunks: readonly Chunk[] = [];
  /** Null if the stored state is unknown, which forces the next save to write the manifest. */
  private savedReplica: Replica | null = null;

  constructor(
    private readonly storage: UserStorage,
    familyId: string,
  ) {
    this.namePrefix = `${FAMILIES_PREFIX}${familyId}/`;
    this.manifestName = `${this.namePrefix}manifest`;
  }

  /** Resolves to null without a readable manifest. An unreadable chunk resets the cursor. */
  async load(): Promise<Replica | null> {
    const manifest = await this.storage.read(this.manifestName, manifestSchema);
    const storedNames = await this.storage.listNames(this.namePrefix);
    if (manifest === undefined) {
      this.hasLostValues = true;
      await Promise.all(storedNames.map((name) => this.storage.quarantine(name)));
      return null;
    }
    const usedNames = new Set([this.manifestName, ...manifest.chunks.map(({ name }) => name)]);
    await this.removeUnusedChunks(storedNames.filter((name) => !usedNames.has(name)));
    this.chunks = await this.readChunks(manifest);
    this.hasLostValues = this.chunks.length < manifest.chunks.length;
    const partitions = groupChunks(this.chunks);
    if (this.hasLostValues) {
      return { metadata: { ...manifest.metadata, cursor: null }, partitions };
    }
    this.savedReplica = { metadata: manifest.metadata, partitions };
    return this.savedReplica;
  }

  async save(replica: Replica): Promise<void> {
    const chunks = [...replica.partitions].flatMap(([id, partition]) =>
      this.planChunks(id, partition),
    );
    const addedChunks = chunks.filter((chunk) => !this.chunks.includes(chunk));
    const removedChunks = this.chunks.filter((chunk) => !chunks.includes(chunk));
    const isMetadataSaved = replica.metadata === this.savedReplica?.metadata;
    const [addedChunk] = addedChunks;
    const [removedChunk] = removedChunks;
    const isSingleChunkEdit =
      isMetadataSaved &&
      addedChunks.length === 1 &&
      removedChunks.length === 1 &&
      addedChunk?.partitionId === removedChunk?.partitionId;

    this.savedReplica = null;
    if (isSingleChunkEdit && addedChunk && removedChunk) {
      addedChunk.name = removedChunk.name;
      await this.storage.write(addedChunk.name, addedChunk.entries);
    } else {
      for (const chunk of addedChunks) {
        await this.storage.write(chunk.name, chunk.entries);
      }
      await this.writeManifest(replica, chunks);
      await this.removeUnusedChunks(removedChunks.map(({ name }) => name));
    }
    this.chunks = chunks;
    this.savedReplica = replica;
  }

  async erase(): Promise<void> {
    await this.storage.removeByPrefix(this.namePrefix);
  }

  private async readChunks(manifest: Manifest): Promise<Chunk[]> {
    const chunks = await Promise.all(
      manifest.chunks.map(async (reference) => {
        const entries = await this.storage.read(reference.name, chunkSchema);
        return entries ? [{ ...reference, entries }] : [];
      }),
    );
    return chunks.flat();
  }

  /** Returns the partition's chunks: the stored object where unchanged, otherwise a new one. */
  private planChunks(partitionId: string, partition: Partition): Chunk[] {
    const storedChunks = this.chunks.filter((chunk) => chunk.partitionId === partitionId);
    if (partition === this.savedReplica?.partitions.get(partitionId)) {
      return storedChunks;
    }
    return assignEntries(partition, storedChunks).flatMap((group, index) => {
      const storedChunk = storedChunks[index];
      if (storedChunk && shallow(storedChunk.entries, group)) {
        return storedChunk;
      }
      return splitBySize(group, MAX_CHUNK_BYTES).map((entries) => ({
        partitionId,
        name: this.namePrefix + createId(),
        entries,
      }));
    });
  }

  private writeManifest({ metadata }: Replica, chunks: readonly Chunk[]): Promise<void> {
    const references = chunks.map(({ partitionId, name }) => ({ partitionId, name }));
    return this.storage.write(this.manifestName, { metadata, chunks: references });
  }

  private async removeUnusedChunks(names: readonly string[]): Promise<void> {
    // A failure loses nothing: the next `load` removes the chunks that the manifest does not name.
    await this.storage.remove(names).catch(() => undefined);
  }
}
