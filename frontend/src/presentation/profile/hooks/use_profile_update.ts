import type { Profile } from '@/domain/records/record_types';
import { useServices } from '@/store/services_context';

import { useActionRunner } from '../../hooks/use_action_runner';

interface ProfileUpdate {
  /** Saves `changes` and then calls `onSaved`. A failure is shown in a toast. */
  updateProfile: (changes: Partial<Profile>, onSaved?: () => void) => void;
  isSaving: boolean;
}

export function useProfileUpdate(profile: Profile): ProfileUpdate {
  const services = useServices();
  const { runAction, isRunning } = useActionRunner();
  return {
    isSaving: isRunning,
    updateProfile: (changes, onSaved) =>
      void runAction(async () => {
        await services.records.save({ profile: [{ ...profile, ...changes }] });
        onSaved?.();
      }),
  };
}
