import { useStore } from 'zustand';

import type { SyncState } from '@/sync/sync_engine';

import { NOTICES, type Notice } from '../notices';
import { useServices } from '../services_context';
import { useDeviceValue } from './device_hooks';
import { useActiveView } from './family_hooks';

export interface SyncStatus {
  state: SyncState;
  pendingCount: number;
  /** Epoch milliseconds. */
  lastSyncedAt: number | null;
}

export function useSyncStatus(): SyncStatus {
  return {
    state: useStore(useServices().sync.store, (engine) => engine.state),
    pendingCount: useActiveView((view) => view?.pendingCount ?? 0),
    lastSyncedAt: useActiveView((view) => view?.lastSyncedAt ?? null),
  };
}

export function useNotices(): readonly Notice[] {
  return useDeviceValue(NOTICES);
}
