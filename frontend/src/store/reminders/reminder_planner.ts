import { shallow } from 'zustand/vanilla/shallow';

import { planProfileReminders, type ProfilePlan } from '@/domain/reminders/plan_profile';
import type { FirstReminderDates, PlanSettings } from '@/domain/reminders/reminder_types';
import { findTripWindows } from '@/domain/travel/travel_series';

import type { FamilyView } from '../replica/family_view';
import type { ProfileSchedule } from '../schedules';
import type { Services } from '../services';
import { defineFirstDates, defineIsMuted } from './reminder_values';

interface CachedPlan extends ProfilePlan {
  settings: PlanSettings;
}

/** Plans the reminders of every family, and again only for a profile whose inputs changed. */
export class ReminderPlanner {
  private readonly cache = new WeakMap<ProfileSchedule, CachedPlan>();
  private readonly unsavedDates = new Map<string, FirstReminderDates>();

  constructor(
    private readonly services: Pick<
      Services,
      'dataset' | 'deviceValues' | 'replicas' | 'schedules'
    >,
  ) {}

  listPlans(settings: PlanSettings): ProfilePlan[] {
    const { deviceValues, replicas, schedules } = this.services;
    return replicas.getViews().flatMap((view) =>
      schedules
        .getFamilySchedules(view)
        .filter(({ records }) => !deviceValues.get(defineIsMuted(records.profile.id)))
        .map((profileSchedule) => this.getPlan(view, profileSchedule, settings)),
    );
  }

  /** Persists the dates that `listPlans` changed. After a failure, the next call retries. */
  async saveFirstDates(): Promise<void> {
    const { deviceValues, replicas } = this.services;
    for (const [profileId, firstDates] of this.unsavedDates) {
      const isStored = replicas
        .getViews()
        .some(({ profiles }) => profiles.some(({ profile }) => profile.id === profileId));
      if (isStored) await deviceValues.set(defineFirstDates(profileId), firstDates);
      this.unsavedDates.delete(profileId);
    }
  }

  private getPlan(
    view: FamilyView,
    profileSchedule: ProfileSchedule,
    settings: PlanSettings,
  ): ProfilePlan {
    const cached = this.cache.get(profileSchedule);
    if (cached && shallow(cached.settings, settings)) return cached;

    const { records, schedule } = profileSchedule;
    const profileId = records.profile.id;
    const firstDates =
      this.unsavedDates.get(profileId) ??
      this.services.deviceValues.get(defineFirstDates(profileId));
    const { rows } = schedule;
    const { dataset } = this.services.dataset.store.getState();
    const { travelPlans } = view;
    const tripWindows = findTripWindows(records, rows, travelPlans, dataset, settings.today);
    const familyId = view.summary.id;
    const input = { ...settings, familyId, records, rows, travelPlans, tripWindows, firstDates };
    const plan = planProfileReminders(input);
    if (!shallow(firstDates, plan.firstDates)) this.unsavedDates.set(profileId, plan.firstDates);
    this.cache.set(profileSchedule, { ...plan, settings });
    return plan;
  }
}
