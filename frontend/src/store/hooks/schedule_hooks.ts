import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Dataset } from '@/domain/dataset/dataset';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { ProfileRecords } from '@/domain/records/record_types';
import type { Schedule, TravelSeries } from '@/domain/schedule/schedule_types';
import { listTravelSeries } from '@/domain/travel/travel_series';

import type { FamilyView } from '../replica/family_view';
import type { ProfileSchedule } from '../schedules';
import { useServices } from '../services_context';
import { useTravelPlans } from './record_hooks';

export function useToday(): CalendarDate {
  return useStore(useServices().today.store, (state) => state.today);
}

export function useDataset(): Dataset {
  return useStore(useServices().dataset.store, (state) => state.dataset);
}

/** Like `useActiveView`, and also selects again on a new day or a dataset update. */
function useScheduleSelection<Selection>(select: (view: FamilyView | null) => Selection) {
  const { replicas, schedules } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => schedules.subscribe(listener),
    [schedules],
  );
  const selectShallow = useShallow(select);
  return useSyncExternalStore(subscribe, () => selectShallow(replicas.getActiveView()));
}

export function useProfileSchedule(profileId: string): Schedule | undefined {
  const { schedules } = useServices();
  return useScheduleSelection((view) => {
    const records = view?.profiles.find(({ profile }) => profile.id === profileId);
    return view && records
      ? schedules.getProfileSchedule(records, view.travelPlans).schedule
      : undefined;
  });
}

/** The series that saved trips add to the schedule of `records`. */
export function useTravelSeries(records: ProfileRecords): readonly TravelSeries[] {
  const travelPlans = useTravelPlans();
  const dataset = useDataset();
  const today = useToday();
  return useMemo(
    () => listTravelSeries(records, travelPlans, dataset, today),
    [records, travelPlans, dataset, today],
  );
}

export function useFamilySchedules(): readonly ProfileSchedule[] {
  const { schedules } = useServices();
  return useScheduleSelection((view) => (view ? schedules.getFamilySchedules(view) : []));
}
