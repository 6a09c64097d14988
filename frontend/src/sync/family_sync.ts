import type { Clock } from '@/adapters/clock';
import type { ApiClient } from '@/api/api_client';
import { getErrorCode } from '@/api/service_error';
import { moveOrphanedReactions } from '@/domain/records/duplicate_doses';
import type { Families } from '@/store/families';
import type { Notice, Notices } from '@/store/notices';
import { stageBatch } from '@/store/replica/local_changes';
import { groupRecords, type Partition, type Replica } from '@/store/replica/replica';
import type { Replicas } from '@/store/replica/replicas';

import { selectOutgoingChanges, type OutgoingChange } from './outgoing_changes';
import type { ServerClock } from './server_clock';
import {
  applySyncPage,
  discardEdits,
  isDatabaseRestored,
  listErasedProfileIds,
  type SyncPage,
} from './sync_page';

interface FamilySyncDependencies {
  api: ApiClient;
  clock: Clock;
  serverClock: ServerClock;
  replicas: Replicas;
  families: Families;
  notices: Notices;
}

/** Stamps each move 1 ms after the reaction's version, so that a member's later edit wins. */
function repairMergedDoses(replica: Replica): Replica {
  const { metadata, partitions } = replica;
  if (metadata.summary.role === 'viewer' || metadata.hasMorePages) {
    return replica;
  }
  const reaction = [...partitions.values()].flatMap((partition) => {
    const records = groupRecords(partition.values());
    const isProfileLive = records.profile.some((profile) => !profile.deleted);
    return isProfileLive ? moveOrphanedReactions(records.dose, records.reaction) : [];
  });
  return reaction.length > 0 ? stageBatch(replica, { reaction }, { now: 0 }) : replica;
}

function hasUnsyncedEdit(partition: Partition | undefined): boolean {
  return [...(partition?.values() ?? [])].some(({ change }) => change && !change.record.deleted);
}

/** Pushes and pulls one family. */
export class FamilySync {
  constructor(private readonly dependencies: FamilySyncDependencies) {}

  /** Resolves when nothing is left to push or pull, or the family is erased. */
  async run(familyId: string): Promise<void> {
    try {
      await this.exchangeAll(familyId);
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'membership_revoked' || code === 'family_deleted') {
        await this.dependencies.families.eraseLostFamily(familyId, code);
      } else if (code === 'family_not_found' && (await this.recreateOwnFamily(familyId))) {
        await this.exchangeAll(familyId);
      } else {
        throw error;
      }
    }
  }

  private async exchangeAll(familyId: string): Promise<void> {
    const { replicas } = this.dependencies;
    let isPullComplete = false;
    let replica = replicas.findReplica(familyId);
    while (replica) {
      const changes = selectOutgoingChanges(replica);
      if (isPullComplete && changes.length === 0) {
        return;
      }
      isPullComplete = await this.exchange(replica, changes);
      replica = replicas.findReplica(familyId);
    }
  }

  /** Sends one request. Resolves to true if the replica then has the server's latest revision. */
  private async exchange(replica: Replica, sentChanges: OutgoingChange[]): Promise<boolean> {
    const { api, clock, serverClock } = this.dependencies;
    const { summary, cursor } = replica.metadata;
    const changes = sentChanges.map(({ changeId, type, record, restore }) => ({
      changeId,
      type,
      record,
      restore,
    }));
    const body = { familyId: summary.id, cursor, changes };
    const sentAt = clock.now();
    try {
      const page = await api.send((client) => client.POST('/sync', { body }));
      await serverClock.correct(page.serverTime, sentAt);
      await this.receivePage(replica, sentChanges, page);
      return !page.hasMore;
    } catch (error) {
      if (getErrorCode(error) !== 'role_forbidden' || sentChanges.length === 0) {
        throw error;
      }
      await this.discardRefusedEdits(summary.id, sentChanges);
      return false;
    }
  }

  private async receivePage(sentReplica: Replica, sentChanges: OutgoingChange[], page: SyncPage) {
    const { clock, replicas, families } = this.dependencies;
    const familyId = sentReplica.metadata.summary.id;
    for (const profileId of listErasedProfileIds(page)) {
      if (hasUnsyncedEdit(replicas.findReplica(familyId)?.partitions.get(profileId))) {
        await this.addNotice('profile_erased', familyId);
      }
      await families.eraseDeviceData(profileId);
    }
    await replicas.update(familyId, (replica) => {
      if (replica.metadata.cursor !== sentReplica.metadata.cursor) {
        // The family was erased and joined again during the request, which started a new pull.
        return replica;
      }
      const syncedReplica = applySyncPage(replica, { sentChanges, page, receivedAt: clock.now() });
      return page.records.length > 0 ? repairMergedDoses(syncedReplica) : syncedReplica;
    });
    const hasRejection = page.results.some(({ status }) => status === 'rejected');
    if (hasRejection && !isDatabaseRestored(sentReplica, page)) {
      await this.addNotice('change_rejected', familyId);
    }
  }

  private async discardRefusedEdits(familyId: string, sentChanges: OutgoingChange[]) {
    if (sentChanges.some((change) => !change.isReupload)) {
      await this.addNotice('change_discarded', familyId);
    }
    await this.dependencies.replicas.update(familyId, (replica) =>
      discardEdits(replica, sentChanges),
    );
  }

  /** A backup can be older than the family. Resolves to false unless the user is its owner. */
  private async recreateOwnFamily(familyId: string): Promise<boolean> {
    const { api, replicas } = this.dependencies;
    const summary = replicas.findSummary(familyId);
    if (summary?.role !== 'owner') {
      return false;
    }
    const body = { id: familyId, name: summary.name, country: summary.country };
    await api.send((client) => client.POST('/families', { body }));
    return true;
  }

  private addNotice(code: Notice['code'], familyId: string) {
    const { notices, replicas } = this.dependencies;
    return notices.add(code, replicas.findSummary(familyId)?.name ?? null);
  }
}
