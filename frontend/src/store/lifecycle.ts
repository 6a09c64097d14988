import type { ServiceAdapters } from '@/adapters/adapters';
import type { Unsubscribe } from '@/adapters/subscription';
import { getErrorCode } from '@/api/service_error';
import type { SyncEngine } from '@/sync/sync_engine';
import { startSyncTriggers } from '@/sync/sync_triggers';

import type { DatasetUpdates } from './dataset/dataset_updates';
import type { DevicePreferences } from './preferences';
import type { Replicas } from './replica/replicas';
import type { Retention } from './retention';
import type { Auth } from './session/auth';
import type { Session } from './session/session';
import type { Today } from './today';

interface LifecycleDependencies {
  auth: Auth;
  dataset: DatasetUpdates;
  preferences: DevicePreferences;
  replicas: Replicas;
  retention: Retention;
  session: Session;
  sync: SyncEngine;
  today: Today;
}

/** Loads the stored state once, and runs the services' timers and subscriptions. */
export class Lifecycle {
  private loading: Promise<void> | null = null;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly adapters: ServiceAdapters,
    private readonly dependencies: LifecycleDependencies,
  ) {}

  start(): Promise<void> {
    const { dataset, session, sync, today } = this.dependencies;
    if (this.loading === null || session.store.getState().status === 'startup_error') {
      this.loading = this.load();
    }
    if (this.subscriptions.length === 0) {
      this.subscriptions = [
        today.startWatching(),
        startSyncTriggers(this.adapters, session, sync),
        sync.store.subscribe(({ state }) => {
          if (state === 'idle' && session.getToken() !== null) {
            void dataset.updateIfDue();
          }
        }),
      ];
    }
    return this.loading;
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.subscriptions = [];
  }

  private async load(): Promise<void> {
    const { auth, dataset, preferences, session } = this.dependencies;
    session.publishLoading();
    try {
      await Promise.all([preferences.load(), dataset.load()]);
      await auth.restoreSession();
    } catch (error) {
      session.publishStartupError(getErrorCode(error));
    }
    // The next start repeats a failed clean-up.
    await this.cleanUp().catch(() => undefined);
  }

  private async cleanUp(): Promise<void> {
    const { replicas, retention, session } = this.dependencies;
    // While the session is active, the sync engine does this after a failed attempt.
    if (session.store.getState().status === 'expired') {
      for (const { summary } of replicas.getViews()) {
        await retention.eraseExpiredProfiles(summary.id);
      }
    }
    // The pickers leave a copy of each photo there, which would outlive the photo.
    await this.adapters.exportCache.clear();
  }
}
