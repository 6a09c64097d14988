import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/adapters/adapters_context';
import type { ReminderItem } from '@/adapters/reminder_scheduler';
import { useServices } from '@/store/services_context';

import { useActionRunner } from '../../hooks/use_action_runner';
import { navigationRef } from '../../navigation/navigation_ref';

/** Opens the profile of a tapped reminder. A tap that launched the app waits for the first call. */
export function useReminderTaps(): void {
  const { reminderScheduler } = useAdapters();
  const services = useServices();
  const { runAction } = useActionRunner();

  /** The open pages belong to the previous family, so they are closed. */
  async function activateFamily(familyId: string): Promise<void> {
    const { families, replicas } = services;
    if (!replicas.findView(familyId) || familyId === replicas.getActiveFamilyId()) return;
    await families.setActive(familyId);
    navigationRef.dispatch(StackActions.popTo('Tabs'));
  }

  const openProfile = useEffectEvent(({ data: { familyId, profileId } }: ReminderItem) => {
    if (familyId === undefined || profileId === undefined) return;
    void runAction(async () => {
      await activateFamily(familyId);
      navigationRef.navigate('Profile', { profileId });
    });
  });

  useEffect(
    () => reminderScheduler.subscribeToTaps((item) => openProfile(item)),
    [reminderScheduler],
  );
}
