import { ServiceError } from '@/api/service_error';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import { mergeDoses, type MergeOptions } from '@/domain/records/duplicate_doses';
import type { Dose, Family, RecordType } from '@/domain/records/record_types';

import { stageBatch, type RecordBatch, type SaveOptions } from './replica/local_changes';
import { PartitionEditor } from './replica/partition_editor';
import { groupRecords, listEntries, type RecordsByType, type Replica } from './replica/replica';
import type { Replicas } from './replica/replicas';

export type { RecordBatch, RecordDraft } from './replica/local_changes';
export type { RecordsByType } from './replica/replica';

interface RecordsDependencies {
  replicas: Replicas;
  serverClock: { now(): number };
  getCatalogue(): Catalogue;
  requestSync(familyId: string): void;
}

function groupAllRecords(replica: Replica | undefined): RecordsByType {
  return groupRecords(replica ? listEntries(replica.partitions) : []);
}

function createTombstones(records: RecordsByType, type: RecordType, id: string): RecordBatch {
  const markDeleted = <Item extends { deleted: boolean }>(items: Item[]): Item[] =>
    items.filter((item) => !item.deleted).map((item) => ({ ...item, deleted: true }));
  const reactions = records.reaction.filter(({ doseId }) => type === 'dose' && doseId === id);
  return {
    reaction: markDeleted(reactions),
    [type]: markDeleted(records[type].filter((record) => record.id === id)),
  };
}

/** Edits the active family. Each edit is atomic and resolves once it is persisted. */
export class Records {
  constructor(private readonly dependencies: RecordsDependencies) {}

  /** Includes tombstones and the records of deleted profiles. */
  listAll(): RecordsByType {
    return groupAllRecords(this.findActiveReplica());
  }

  /** Includes tombstones. */
  listDoses(profileId: string): Dose[] {
    return groupRecords(this.findActiveReplica()?.partitions.get(profileId)?.values() ?? []).dose;
  }

  /** The id of an erased profile can never be saved again. */
  isErased(profileId: string): boolean {
    return this.findActiveReplica()?.metadata.erasedProfileIds.includes(profileId) ?? false;
  }

  save(batch: RecordBatch, options: SaveOptions = {}): Promise<void> {
    return this.stage(() => batch, options);
  }

  /** Deleting a dose deletes its reactions. Deleting a profile hides its records. */
  delete(type: Exclude<RecordType, 'family'>, id: string): Promise<void> {
    return this.stage((replica) => createTombstones(groupAllRecords(replica), type, id));
  }

  restoreProfile(profileId: string): Promise<void> {
    const createBatch = ({ partitions }: Replica): RecordBatch => {
      const profile = new PartitionEditor(partitions).findRecord('profile', profileId);
      if (profile === undefined) {
        throw new ServiceError('profile_deleted', { message: `profile ${profileId} is erased` });
      }
      return { profile: [{ ...profile, deleted: false }] };
    };
    return this.stage(createBatch, { restoresProfiles: true });
  }

  updateFamily(changes: Partial<Pick<Family, 'name' | 'country'>>): Promise<void> {
    return this.stage(({ metadata, partitions }) => {
      const family = new PartitionEditor(partitions).findRecord('family', metadata.summary.id);
      if (family === undefined) {
        throw new ServiceError('unreachable', { message: 'The family record is not pulled yet' });
      }
      return { family: [{ ...family, ...changes }] };
    });
  }

  mergeDoses(
    doseIds: readonly string[],
    describeValue?: MergeOptions['describeValue'],
  ): Promise<void> {
    return this.stage((replica) => {
      const { dose, reaction } = groupAllRecords(replica);
      const doses = dose.filter(({ id, deleted }) => !deleted && doseIds.includes(id));
      return mergeDoses(doses, reaction, this.dependencies.getCatalogue(), { describeValue });
    });
  }

  /** Returns the record to the server's version, or removes it if the server has none. */
  async discardRejectedChange(recordId: string): Promise<void> {
    const { replicas } = this.dependencies;
    await replicas.update(replicas.getActiveFamilyId(), (replica) => {
      const editor = new PartitionEditor(replica.partitions);
      for (const entry of listEntries(replica.partitions)) {
        if (entry.id === recordId && entry.change?.rejectionCode) {
          editor.update(entry, { change: null });
        }
      }
      return { ...replica, partitions: editor.partitions };
    });
  }

  /** Queues every rejected change again, as it is. */
  async retryRejectedChanges(): Promise<void> {
    const { replicas, requestSync } = this.dependencies;
    const familyId = replicas.getActiveFamilyId();
    await replicas.update(familyId, (replica) => {
      const editor = new PartitionEditor(replica.partitions);
      editor.requeueRejectedChanges();
      return { ...replica, partitions: editor.partitions };
    });
    requestSync(familyId);
  }

  private findActiveReplica(): Replica | undefined {
    const { replicas } = this.dependencies;
    const view = replicas.getActiveView();
    return view ? replicas.findReplica(view.summary.id) : undefined;
  }

  private async stage(createBatch: (replica: Replica) => RecordBatch, options: SaveOptions = {}) {
    const { replicas, serverClock, requestSync } = this.dependencies;
    const familyId = replicas.getActiveFamilyId();
    await replicas.update(familyId, (replica) =>
      stageBatch(replica, createBatch(replica), { ...options, now: serverClock.now() }),
    );
    requestSync(familyId);
  }
}
