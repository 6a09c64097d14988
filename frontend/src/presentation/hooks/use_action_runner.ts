import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/i18n/translate_error';

import { useToast } from '../components/toast';

interface ActionRunner {
  /** Runs `action` unless one is running, and shows its failure in a toast. Never rejects. */
  runAction: (action: () => Promise<unknown>) => Promise<void>;
  isRunning: boolean;
}

export function useActionRunner(): ActionRunner {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // State changes after the next render, which is too late for a double tap.
  const isLocked = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      await action();
    } catch (error) {
      showToast(translateError(t, error), 'error');
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
