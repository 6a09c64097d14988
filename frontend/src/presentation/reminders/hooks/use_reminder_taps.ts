import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/adapters/adapters_context';
import type { ReminderItem } from '@/adapters/reminder_scheduler';
import { useServices } from '@/store/services_context';

import { useActionRunner } from '../../hooks/use_action_runner';
import { navigationRef } from '../../navigation/navigation_ref';

/** False at a cold start too, when the navigator is still mounting. */
function hasOpenPages(): boolean {
  const routes = navigationRef.current?.getRootState()?.routes ?? [];
  return routes.length > 1;
}

/** Opens the profile of a tapped reminder. A tap that launched the app waits for the first call. */
export function useReminderTaps(): void {
  const { reminderScheduler } = useAdapters();
  const services = useServices();
  const { runAction } = useActionRunner();

  /**
   * Closes the open pages first, since a form would save into the other family. Returns false if
   * a form with unsaved edits stays open to ask whether to discard them.
   */
  async function activateFamily(familyId: string): Promise<boolean> {
    const { families, replicas } = services;
    if (!replicas.findView(familyId) || familyId === replicas.getActiveFamilyId()) return true;
    if (hasOpenPages()) navigationRef.dispatch(StackActions.popTo('Tabs'));
    if (hasOpenPages()) return false;
    await families.setActive(familyId);
    return true;
  }

  const openProfile = useEffectEvent(({ data: { familyId, profileId } }: ReminderItem) => {
    if (familyId === undefined || profileId === undefined) return;
    void runAction(async () => {
      if (await activateFamily(familyId)) navigationRef.navigate('Profile', { profileId });
    });
  });

  useEffect(
    () => reminderScheduler.subscribeToTaps((item) => openProfile(item)),
    [reminderScheduler],
  );
}
