import { shallow } from 'zustand/vanilla/shallow';

import type { Unsubscribe } from '@/adapters/subscription';
import type { ProfileRecords, TravelPlan } from '@/domain/records/record_types';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import type { Schedule } from '@/domain/schedule/schedule_types';
import { listTravelSeries } from '@/domain/travel/travel_series';

import type { DatasetUpdates } from './dataset/dataset_updates';
import type { FamilyView } from './replica/family_view';
import type { Replicas } from './replica/replicas';
import type { Today } from './today';

export interface ProfileSchedule {
  records: ProfileRecords;
  schedule: Schedule;
}

interface CachedSchedule {
  inputs: unknown[];
  result: ProfileSchedule;
}

/** Computes schedules on demand, and again only for a profile whose inputs changed. */
export class Schedules {
  private readonly cache = new WeakMap<ProfileRecords, CachedSchedule>();

  constructor(
    private readonly replicas: Replicas,
    private readonly datasetUpdates: DatasetUpdates,
    private readonly today: Today,
  ) {}

  getProfileSchedule(records: ProfileRecords, travelPlans: readonly TravelPlan[]): ProfileSchedule {
    const { dataset } = this.datasetUpdates.store.getState();
    const { today } = this.today.store.getState();
    const ownPlans = travelPlans.filter(({ profileIds }) =>
      profileIds.includes(records.profile.id),
    );
    const inputs = [dataset, today, ...ownPlans];
    const cached = this.cache.get(records);
    if (cached && shallow(cached.inputs, inputs)) {
      return cached.result;
    }
    const travelSeries = listTravelSeries(records, ownPlans, dataset, today);
    const result = { records, schedule: computeSchedule(records, dataset, today, travelSeries) };
    this.cache.set(records, { inputs, result });
    return result;
  }

  getFamilySchedules(view: FamilyView): ProfileSchedule[] {
    return view.profiles.map((records) => this.getProfileSchedule(records, view.travelPlans));
  }

  /** Calls `listener` after an edit, a sync, a dataset update, a new day or a time zone change. */
  subscribe(listener: () => void): Unsubscribe {
    const stores = [this.replicas.store, this.datasetUpdates.store, this.today.store];
    const subscriptions = stores.map((store) => store.subscribe(() => listener()));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }
}
