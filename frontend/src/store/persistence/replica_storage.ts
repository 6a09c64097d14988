import * as v from 'valibot';

import { createId } from '@/domain/records/record_ids';

import type { Replica } from '../replica/replica';
import {
  recordEntrySchema,
  replicaMetadataSchema,
  type ReplicaMetadata,
} from '../replica/replica_schemas';
import {
  assemblePartitions,
  planChunks,
  serializeEntries,
  type Chunk,
  type PlannedChunk,
} from './chunks';
import type { UserStorage } from './user_storage';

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
    await this.removeUnusedChunks(storedNames, manifest.chunks);
    this.chunks = await this.readChunks(manifest);
    this.hasLostValues = this.chunks.length < manifest.chunks.length;
    const partitions = assemblePartitions(this.chunks);
    if (this.hasLostValues) {
      return { metadata: { ...manifest.metadata, cursor: null }, partitions };
    }
    this.savedReplica = { metadata: manifest.metadata, partitions };
    return this.savedReplica;
  }

  async save(replica: Replica): Promise<void> {
    const { savedReplica } = this;
    const plan = planChunks(replica.partitions, savedReplica?.partitions, this.chunks);
    const isManifestCurrent =
      replica.metadata === savedReplica?.metadata && plan.length === this.chunks.length;
    this.savedReplica = null;
    const isOverwritten = isManifestCurrent && (await this.overwriteSingleChunk(plan));
    if (!isOverwritten) {
      await this.switchManifest(replica.metadata, await this.writeChangedChunks(plan));
    }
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

  /** Resolves to false, without a write, unless `plan` changes one stored chunk that still fits. */
  private async overwriteSingleChunk(plan: readonly PlannedChunk[]): Promise<boolean> {
    const [edit, ...otherEdits] = plan.filter(
      ({ entries, storedChunk }) => entries !== storedChunk?.entries,
    );
    if (edit?.storedChunk === undefined || otherEdits.length > 0) {
      return false;
    }
    const [part, ...otherParts] = serializeEntries(edit.entries);
    if (part === undefined || otherParts.length > 0) {
      return false;
    }
    const { storedChunk, entries } = edit;
    await this.storage.writeSerialized(storedChunk.name, part.text);
    this.chunks = this.chunks.map((chunk) =>
      chunk === storedChunk ? { ...chunk, entries } : chunk,
    );
    return true;
  }

  /** Writes under new names, which the manifest lacks so far. Resolves to every chunk of `plan`. */
  private async writeChangedChunks(plan: readonly PlannedChunk[]): Promise<Chunk[]> {
    const chunks: Chunk[] = [];
    for (const { partitionId, entries, storedChunk } of plan) {
      if (storedChunk?.entries === entries) {
        chunks.push(storedChunk);
        continue;
      }
      for (const part of serializeEntries(entries)) {
        const name = this.namePrefix + createId();
        await this.storage.writeSerialized(name, part.text);
        chunks.push({ partitionId, name, entries: part.entries });
      }
    }
    return chunks;
  }

  private async switchManifest(metadata: ReplicaMetadata, chunks: Chunk[]): Promise<void> {
    const references = chunks.map(({ partitionId, name }) => ({ partitionId, name }));
    await this.storage.write(this.manifestName, { metadata, chunks: references });
    const previousNames = this.chunks.map(({ name }) => name);
    this.chunks = chunks;
    await this.removeUnusedChunks(previousNames, references);
  }

  private async removeUnusedChunks(names: string[], usedChunks: Manifest['chunks']): Promise<void> {
    const usedNames = new Set([this.manifestName, ...usedChunks.map(({ name }) => name)]);
    // A failure loses nothing: the next `load` removes the chunks that the manifest does not name.
    await this.storage.remove(names.filter((name) => !usedNames.has(name))).catch(() => undefined);
  }
}
