import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { FamilyView } from '../replica/family_view';
import type { FamilySummary, Member } from '../replica/replica_schemas';
import type { ReplicasState } from '../replica/replicas';
import { useServices } from '../services_context';

/** Re-renders only when the selection differs in a shallow comparison. */
export function useActiveView<Selection>(
  select: (view: FamilyView | null) => Selection,
): Selection {
  const selectShallow = useShallow((state: ReplicasState) => select(state.activeView));
  return useStore(useServices().replicas.store, selectShallow);
}

export function useFamilyViews(): readonly FamilyView[] {
  return useStore(useServices().replicas.store, (state) => state.views);
}

export function useFamilies(): FamilySummary[] {
  const selectSummaries = useShallow((state: ReplicasState) =>
    state.views.map((view) => view.summary),
  );
  return useStore(useServices().replicas.store, selectSummaries);
}

export function useActiveFamily(): FamilySummary | null {
  return useActiveView((view) => view?.summary ?? null);
}

export function useCanEdit(): boolean {
  return useActiveView((view) => view !== null && view.summary.role !== 'viewer');
}

export function useMembers(): readonly Member[] {
  return useActiveView((view) => view?.members ?? []);
}

/** True until the active family's first pull is complete. */
export function useIsFamilyLoading(): boolean {
  return useActiveView((view) => view?.lastSyncedAt === null);
}
