import { useDeviceValue } from '@/store/hooks/device_hooks';
import { defineIsMuted } from '@/store/reminders/reminder_values';
import { useServices } from '@/store/services_context';

import { useActionRunner } from '../../hooks/use_action_runner';

interface Muting {
  isMuted: boolean;
  toggleMuting: () => Promise<void>;
}

export function useMuting(profileId: string): Muting {
  const { deviceValues } = useServices();
  const { runAction } = useActionRunner();
  const definition = defineIsMuted(profileId);
  const isMuted = useDeviceValue(definition);
  return { isMuted, toggleMuting: () => runAction(() => deviceValues.set(definition, !isMuted)) };
}
