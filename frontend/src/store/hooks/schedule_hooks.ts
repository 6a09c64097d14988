import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Dataset } from '@/domain/dataset/dataset';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { Schedule } from '@/domain/schedule/schedule_types';

import type { FamilyView } from '../replica/family_view';
import type { ProfileSchedule } from '../schedules';
import { useServices } from '../services_context';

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

export function useFamilySchedules(): readonly ProfileSchedule[] {
  const { schedules } = useServices();
  return useScheduleSelection((view) => (view ? schedules.getFamilySchedules(view) : []));
}
