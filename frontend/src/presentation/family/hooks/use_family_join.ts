import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import { translateError } from '@/i18n/translate_error';
import { useServices } from '@/store/services_context';

import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';
import { findInviteCode } from '../invite_code';

interface FamilyJoin {
  /** Joins with the code in `text`, and then opens Home. */
  submitText: (text: string) => void;
  isJoining: boolean;
  error: string | undefined;
  clearError: () => void;
}

export function useFamilyJoin(): FamilyJoin {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const services = useServices();
  const showToast = useToast();
  const { runAction, isRunning } = useActionRunner();
  const [error, setError] = useState<string>();
  const [hasJoined, setHasJoined] = useState(false);

  // The main routes exist only after the navigator has rendered with the first family.
  useEffect(() => {
    if (hasJoined) navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  }, [hasJoined, navigation]);

  async function joinFamily(code: string): Promise<void> {
    try {
      await services.families.join(code);
      const family = services.replicas.getActiveView()?.summary.name;
      haptics.play('success');
      showToast(t('family.join.joined', { family }));
      setHasJoined(true);
    } catch (failure) {
      haptics.play('warning');
      setError(translateError(t, failure));
    }
  }

  function submitText(text: string): void {
    const code = findInviteCode(text);
    setError(code ? undefined : t('family.join.codeInvalid'));
    if (code) void runAction(() => joinFamily(code));
  }

  return { submitText, isJoining: isRunning, error, clearError: () => setError(undefined) };
}
