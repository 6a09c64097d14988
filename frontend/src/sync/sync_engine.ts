import { createStore } from 'zustand/vanilla';

import { convertError, type ServiceError } from '@/api/service_error';
import type { Replicas } from '@/store/replica/replicas';
import type { Retention } from '@/store/retention';
import type { Auth } from '@/store/session/auth';
import type { Session } from '@/store/session/session';

import { Backoff } from './backoff';
import type { FamilySync } from './family_sync';

export type SyncState = 'idle' | 'syncing' | 'offline' | 'failed';

interface SyncEngineDependencies {
  session: Session;
  auth: Auth;
  replicas: Replicas;
  familySync: FamilySync;
  retention: Retention;
}

/** Runs one sync at a time, merges the requests that arrive meanwhile, and retries failures. */
export class SyncEngine {
  readonly store = createStore<{ state: SyncState }>(() => ({ state: 'idle' }));

  private readonly backoff = new Backoff();
  /** The families to sync, each with the cursor that would make its sync unnecessary. */
  private readonly requests = new Map<string, string | null>();
  private isFullSyncRequested = false;
  private isEnabled = false;
  private currentRun: Promise<void> | null = null;

  constructor(private readonly dependencies: SyncEngineDependencies) {}

  enable(): void {
    this.isEnabled = true;
  }

  disable(): void {
    this.isEnabled = false;
    this.backoff.reset();
  }

  /** Refreshes the account and syncs every family. Never rejects: `store` holds the outcome. */
  syncNow(): Promise<void> {
    this.isFullSyncRequested = true;
    return this.startRun();
  }

  /** The sync is skipped if, by its turn, the family has reached `announcedCursor`. */
  requestSync(familyId: string, announcedCursor: string | null = null): void {
    if (this.dependencies.replicas.findReplica(familyId) === undefined) {
      this.isFullSyncRequested = true;
    } else if (this.requests.get(familyId) !== null) {
      this.requests.set(familyId, announcedCursor);
    }
    void this.startRun();
  }

  /** Resolves when no sync is running. */
  async waitUntilIdle(): Promise<void> {
    await this.currentRun;
  }

  reportOffline(): void {
    this.store.setState({ state: 'offline' });
  }

  private canSync(): boolean {
    return this.isEnabled && this.dependencies.session.store.getState().status === 'active';
  }

  private startRun(): Promise<void> {
    if (this.canSync()) {
      this.currentRun ??= Promise.resolve().then(() => this.processRequests());
    }
    return this.waitUntilIdle();
  }

  private async processRequests(): Promise<void> {
    const hadFailure = this.store.getState().state !== 'idle';
    this.isFullSyncRequested ||= hadFailure;
    // A retry keeps the failure on display, so the status does not flicker while offline.
    this.store.setState(({ state }) => ({ state: hadFailure ? state : 'syncing' }));
    let error: ServiceError | null = null;
    while (this.canSync() && (this.isFullSyncRequested || this.requests.size > 0)) {
      this.isFullSyncRequested ||= error !== null;
      error = await this.runPass();
    }
    this.currentRun = null;
    this.reportOutcome(error);
  }

  /** Resolves to the last error. One family's failure does not hold back the others. */
  private async runPass(): Promise<ServiceError | null> {
    const { auth } = this.dependencies;
    let lastError: ServiceError | null = null;
    const keepError = (error: unknown): void => {
      lastError = convertError(error, 'unexpected');
    };
    const isFullSync = this.isFullSyncRequested;
    this.isFullSyncRequested = false;
    if (isFullSync) {
      await auth.refreshAccount().catch(keepError);
    }
    for (const familyId of this.takeFamilyIds(isFullSync)) {
      if (this.canSync()) {
        await this.syncFamily(familyId).catch(keepError);
      }
    }
    return lastError;
  }

  private async syncFamily(familyId: string): Promise<void> {
    const { familySync, retention } = this.dependencies;
    try {
      await familySync.run(familyId);
    } catch (error) {
      await retention.eraseExpiredProfiles(familyId);
      throw error;
    } finally {
      await retention.removeUnusedPhotos(familyId);
    }
  }

  private takeFamilyIds(isFullSync: boolean): string[] {
    const { replicas } = this.dependencies;
    const requestedIds = [...this.requests]
      .filter(
        ([id, cursor]) => cursor === null || cursor !== replicas.findReplica(id)?.metadata.cursor,
      )
      .map(([id]) => id);
    this.requests.clear();
    return isFullSync ? replicas.getViews().map(({ summary }) => summary.id) : requestedIds;
  }

  private reportOutcome(error: ServiceError | null): void {
    if (error === null || !this.canSync()) {
      this.backoff.reset();
      this.store.setState({ state: 'idle' });
      return;
    }
    this.backoff.scheduleRetry(() => void this.syncNow(), (error.retryAfterSeconds ?? 0) * 1000);
    this.store.setState({ state: error.code === 'unreachable' ? 'offline' : 'failed' });
  }
}
