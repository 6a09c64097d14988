import type { ServiceAdapters } from '@/adapters/adapters';
import type { Unsubscribe } from '@/adapters/subscription';
import type { Session } from '@/store/session/session';

import { LiveUpdates } from './live_updates';
import type { SyncEngine } from './sync_engine';

type TriggerAdapters = Pick<ServiceAdapters, 'appLifecycle' | 'buildConfig' | 'http' | 'network'>;

/** Syncs at once, and then on sign-in, on foreground, on reconnect and on a live update. */
export function startSyncTriggers(
  adapters: TriggerAdapters,
  session: Session,
  sync: SyncEngine,
): Unsubscribe {
  const liveUpdates = new LiveUpdates(adapters, {
    getToken: () => session.getToken(),
    onSyncNeeded: () => void sync.syncNow(),
    onFamilyChanged: (familyId, cursor) => sync.requestSync(familyId, cursor),
  });

  function resumeSync(): void {
    liveUpdates.disconnect();
    if (session.store.getState().status === 'active') {
      void sync.syncNow();
      if (adapters.appLifecycle.isForeground()) {
        liveUpdates.connect();
      }
    }
  }

  const subscriptions = [
    session.store.subscribe(({ status }, previous) => status !== previous.status && resumeSync()),
    adapters.appLifecycle.subscribe((isForeground) =>
      isForeground ? resumeSync() : liveUpdates.disconnect(),
    ),
    adapters.network.subscribe((isOnline) => (isOnline ? resumeSync() : sync.reportOffline())),
  ];
  sync.enable();
  resumeSync();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    liveUpdates.disconnect();
    sync.disable();
  };
}
