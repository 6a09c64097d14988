import type { Clock } from '@/adapters/clock';
import type { ApiClient } from '@/api/api_client';
import { getErrorCode, type ServiceErrorCode } from '@/api/service_error';
import type { Families } from '@/store/families';
import type { Notice, Notices } from '@/store/notices';
import type { ReplicaMetadata } from '@/store/replica/replica_schemas';
import type { Replicas } from '@/store/replica/replicas';

import { applySyncPages, discardEdits } from './apply_pages';
import { repairMergedDoses } from './merge_repair';
import { selectOutgoingChanges, type OutgoingChange } from './outgoing_changes';
import type { ServerClock } from './server_clock';
import {
  isDatabaseRestored,
  listErasedProfileIds,
  parseSyncPage,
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

/**
 * The pages that arrive within this time are stored together. Storing each on its own would rewrite
 * every profile once a page.
 */
const CHECKPOINT_INTERVAL_MS = 5000;

/** The failures of a request after which the earlier pages of its pull are still stored. */
const TRANSIENT_ERROR_CODES: readonly ServiceErrorCode[] = [
  'unreachable',
  'database_unavailable',
  'internal_error',
  'rate_limited',
];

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
      const { metadata } = replica;
      isPullComplete = await (changes.length > 0
        ? this.push(metadata, changes)
        : this.pull(metadata));
      replica = replicas.findReplica(familyId);
    }
  }

  /** Sends one request. Resolves to true if the replica then has the server's latest revision. */
  private async push(metadata: ReplicaMetadata, sentChanges: OutgoingChange[]): Promise<boolean> {
    const familyId = metadata.summary.id;
    try {
      const page = await this.requestPage(familyId, metadata.cursor, sentChanges);
      await this.storePages(metadata, sentChanges, [page]);
      const hasRejection = page.results.some(({ status }) => status === 'rejected');
      if (hasRejection && !isDatabaseRestored(metadata, page)) {
        await this.addNotice('change_rejected', familyId);
      }
      return !page.hasMore;
    } catch (error) {
      if (getErrorCode(error) !== 'role_forbidden') {
        throw error;
      }
      await this.discardRefusedEdits(familyId, sentChanges);
      return false;
    }
  }

  /** Pulls up to the next checkpoint. Resolves to true if that is the server's latest revision. */
  private async pull(metadata: ReplicaMetadata): Promise<boolean> {
    const { clock } = this.dependencies;
    const familyId = metadata.summary.id;
    const checkpointTime = clock.now() + CHECKPOINT_INTERVAL_MS;
    let page = await this.requestPage(familyId, metadata.cursor, []);
    const pages = [page];
    try {
      while (page.hasMore && clock.now() < checkpointTime) {
        page = await this.requestPage(familyId, page.cursor, []);
        pages.push(page);
      }
    } catch (error) {
      if (TRANSIENT_ERROR_CODES.includes(getErrorCode(error))) {
        await this.storePages(metadata, [], pages);
      }
      throw error;
    }
    await this.storePages(metadata, [], pages);
    return !page.hasMore;
  }

  private async requestPage(
    familyId: string,
    cursor: string | null,
    sentChanges: OutgoingChange[],
  ): Promise<SyncPage> {
    const { api, clock, serverClock } = this.dependencies;
    const changes = sentChanges.map(({ changeId, type, record, restore }) => ({
      changeId,
      type,
      record,
      restore,
    }));
    const body = { familyId, cursor, changes };
    const sentAt = clock.now();
    const response = await api.send((client) => client.POST('/sync', { body }));
    await serverClock.correct(response.serverTime, sentAt);
    return parseSyncPage(response);
  }

  /** `sentMetadata` is the replica's metadata at the time of the first request. */
  private async storePages(
    sentMetadata: ReplicaMetadata,
    sentChanges: OutgoingChange[],
    pages: SyncPage[],
  ): Promise<void> {
    const { clock, replicas, families } = this.dependencies;
    const familyId = sentMetadata.summary.id;
    for (const profileId of listErasedProfileIds(pages)) {
      await families.prepareProfileErasure(familyId, profileId);
    }
    await replicas.update(familyId, (replica) => {
      if (replica.metadata.cursor !== sentMetadata.cursor) {
        // The family was erased and joined again during the request, which started a new pull.
        return replica;
      }
      const syncedReplica = applySyncPages(replica, {
        sentChanges,
        pages,
        receivedAt: clock.now(),
      });
      const hasRecords = pages.some(({ records }) => records.length > 0);
      return hasRecords ? repairMergedDoses(syncedReplica) : syncedReplica;
    });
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
    const summary = replicas.findView(familyId)?.summary;
    if (summary?.role !== 'owner') {
      return false;
    }
    const body = { id: familyId, name: summary.name, country: summary.country };
    await api.send((client) => client.POST('/families', { body }));
    return true;
  }

  private addNotice(code: Notice['code'], familyId: string) {
    const { notices, replicas } = this.dependencies;
    return notices.add(code, replicas.findView(familyId)?.summary.name);
  }
}
