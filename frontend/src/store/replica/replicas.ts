import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { ServiceError } from '@/api/service_error';

import type { DeviceValue, DeviceValues } from '../device_values';
import { listStoredFamilyIds, ReplicaStorage } from '../persistence/replica_storage';
import type { UserStorage } from '../persistence/user_storage';
import { buildFamilyView, type FamilyView } from './family_view';
import { createReplica, type Replica } from './replica';
import type { FamilySummary } from './replica_schemas';

export interface ReplicasState {
  views: readonly FamilyView[];
  activeView: FamilyView | null;
}

interface LoadedFamily {
  replica: Replica;
  view: FamilyView;
  storage: ReplicaStorage;
}

const ACTIVE_FAMILY_ID: DeviceValue<string | null> = {
  name: 'activeFamilyId',
  schema: v.nullable(v.string()),
  defaultValue: null,
};

/** The signed-in user's families. A change becomes visible only after it is persisted. */
export class Replicas {
  readonly store = createStore<ReplicasState>(() => ({ views: [], activeView: null }));

  private readonly families = new Map<string, LoadedFamily>();

  constructor(
    private readonly userStorage: UserStorage,
    private readonly deviceValues: DeviceValues,
  ) {}

  async load(): Promise<{ hasLostValues: boolean }> {
    let hasLostValues = false;
    this.families.clear();
    for (const familyId of await listStoredFamilyIds(this.userStorage)) {
      const storage = new ReplicaStorage(this.userStorage, familyId);
      const replica = await storage.load();
      hasLostValues ||= storage.hasLostValues;
      if (replica) {
        this.families.set(familyId, { replica, view: buildFamilyView(replica), storage });
      }
    }
    this.publishViews();
    return { hasLostValues };
  }

  unload(): void {
    this.families.clear();
    this.publishViews();
  }

  getViews(): readonly FamilyView[] {
    return this.store.getState().views;
  }

  getActiveView(): FamilyView | null {
    return this.store.getState().activeView;
  }

  getActiveFamilyId(): string {
    const view = this.getActiveView();
    if (view === null) {
      throw new ServiceError('family_not_found');
    }
    return view.summary.id;
  }

  findReplica(familyId: string): Replica | undefined {
    return this.families.get(familyId)?.replica;
  }

  findView(familyId: string): FamilyView | undefined {
    return this.families.get(familyId)?.view;
  }

  async setActive(familyId: string): Promise<void> {
    await this.deviceValues.set(ACTIVE_FAMILY_ID, familyId);
    this.publishViews();
  }

  /** Does nothing if the family is already stored. */
  async add(summary: FamilySummary): Promise<void> {
    await this.userStorage.enqueue(async () => {
      if (!this.families.has(summary.id)) {
        const storage = new ReplicaStorage(this.userStorage, summary.id);
        await this.commit(createReplica(summary), storage);
      }
    });
    // Without a stored choice, the order of the storage keys would decide after a restart.
    if (this.deviceValues.get(ACTIVE_FAMILY_ID) === null) {
      await this.deviceValues.update(ACTIVE_FAMILY_ID, (familyId) => familyId ?? summary.id);
    }
  }

  /** Calls `getNextReplica` when all earlier writes have finished, and persists its result. */
  update(familyId: string, getNextReplica: (replica: Replica) => Replica): Promise<void> {
    return this.userStorage.enqueue(async () => {
      const family = this.families.get(familyId);
      if (family === undefined) {
        throw new ServiceError('family_not_found');
      }
      const replica = getNextReplica(family.replica);
      if (
        replica.metadata !== family.replica.metadata ||
        replica.partitions !== family.replica.partitions
      ) {
        await this.commit(replica, family.storage, family.view);
      }
    });
  }

  erase(familyId: string): Promise<void> {
    return this.userStorage.enqueue(async () => {
      await this.families.get(familyId)?.storage.erase();
      this.families.delete(familyId);
      this.publishViews();
    });
  }

  private async commit(replica: Replica, storage: ReplicaStorage, previousView?: FamilyView) {
    const view = buildFamilyView(replica, previousView);
    await storage.save(replica);
    this.families.set(view.summary.id, { replica, view, storage });
    this.publishViews();
  }

  private publishViews(): void {
    const views = [...this.families.values()].map(({ view }) => view);
    const activeFamilyId = this.deviceValues.get(ACTIVE_FAMILY_ID);
    const activeView = views.find(({ summary }) => summary.id === activeFamilyId) ?? views[0];
    this.store.setState({ views, activeView: activeView ?? null });
  }
}
