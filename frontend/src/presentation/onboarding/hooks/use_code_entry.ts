import { useState } from 'react';

import { useFormatter } from '@/i18n/formatter_context';
import { translateError } from '@/i18n/translate_error';
import { useServices } from '@/store/services_context';

import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';
import { CODE_LENGTH, extractCode } from '../sign_in_code';

interface CodeEntry {
  code: string;
  error: string | undefined;
  /** Also submits a code that `text` completes. */
  changeCode: (text: string) => void;
  submitCode: () => void;
  isSubmitting: boolean;
  resendCode: () => void;
  isResending: boolean;
}

export function useCodeEntry(email: string, onSignedIn?: () => void): CodeEntry {
  const { t, language } = useFormatter();
  const services = useServices();
  const showToast = useToast();
  const verification = useActionRunner();
  const resending = useActionRunner();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < CODE_LENGTH) {
      setError(t('onboarding.signIn.codeInvalid'));
      return;
    }
    void verification.runAction(() =>
      services.auth
        .verifyCode(email, submittedCode)
        .then(onSignedIn, (failure: unknown) => setError(translateError(t, failure))),
    );
  }

  function changeCode(text: string): void {
    const newCode = extractCode(text);
    setCode(newCode);
    setError(undefined);
    if (newCode.length === CODE_LENGTH && newCode !== code) {
      submitCode(newCode);
    }
  }

  async function resendCode(): Promise<void> {
    await services.auth.requestCode(email, language);
    changeCode('');
    showToast(t('onboarding.signIn.resent'));
  }

  return {
    code,
    error,
    changeCode,
    submitCode: () => submitCode(code),
    isSubmitting: verification.isRunning,
    resendCode: () => void resending.runAction(resendCode),
    isResending: resending.isRunning,
  };
}
