import { useMemo } from 'react';

import { findDuplicateDoses } from '@/domain/records/duplicate_doses';
import type { Dose, ProfileRecords, TravelPlan } from '@/domain/records/record_types';

import { hasExpired, type DeletedProfile, type RejectedChange } from '../replica/family_view';
import { useServices } from '../services_context';
import { useActiveView } from './family_hooks';
import { useDataset } from './schedule_hooks';

/** In the order of creation. */
export function useProfiles(): readonly ProfileRecords[] {
  return useActiveView((view) => view?.profiles ?? []);
}

export function useProfileRecords(profileId: string): ProfileRecords | undefined {
  return useActiveView((view) => view?.profiles.find(({ profile }) => profile.id === profileId));
}

export function useTravelPlans(): readonly TravelPlan[] {
  return useActiveView((view) => view?.travelPlans ?? []);
}

/** The deleted profiles that can still be restored. */
export function useDeletedProfiles(): readonly DeletedProfile[] {
  const { serverClock } = useServices();
  return useActiveView((view) =>
    (view?.deletedProfiles ?? []).filter(
      (deletedProfile) => !hasExpired(deletedProfile, serverClock.now()),
    ),
  );
}

export function useRejectedChanges(): readonly RejectedChange[] {
  return useActiveView((view) => view?.rejectedChanges ?? []);
}

/** Groups of doses that record the same shot, lowest id first. */
export function useDuplicateDoses(profileId: string): Dose[][] {
  const doses = useProfileRecords(profileId)?.doses;
  const dataset = useDataset();
  return useMemo(() => findDuplicateDoses(doses ?? [], dataset.getCatalogue()), [doses, dataset]);
}
