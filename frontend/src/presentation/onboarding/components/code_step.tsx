import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/adapters_context';
import { useFormatter } from '@/i18n/formatter_context';
import { translateError } from '@/i18n/translate_error';
import { useServices } from '@/store/services_context';

import { Button, IconButton } from '../../components/button';
import { IconIllustration } from '../../components/illustrations/icon_illustration';
import { PlainScreen } from '../../components/plain_screen';
import { Row } from '../../components/stack';
import { TextField } from '../../components/text_field';
import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';
import { CODE_LENGTH, extractCode } from '../sign_in_code';
import { Introduction } from './introduction';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn?: () => void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { clipboard } = useAdapters();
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

  return (
    <PlainScreen
      footer={
        <Button
          label={t('onboarding.signIn.submit')}
          isLoading={verification.isRunning}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Introduction
        illustration={<IconIllustration icon="email-fast-outline" />}
        title={t('onboarding.signIn.codeTitle')}
        message={t('onboarding.signIn.codeMessage', { email })}
      />
      <TextField
        label={t('onboarding.signIn.code')}
        value={code}
        error={error}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={1.4}
        style={styles.code}
        trailing={
          <IconButton
            label={t('onboarding.signIn.paste')}
            icon="content-paste"
            onPress={() => void clipboard.readText().then(changeCode)}
          />
        }
      />
      <Row isWrapping gap="xl" style={styles.links}>
        <Button
          variant="link"
          label={t('onboarding.signIn.resend')}
          isLoading={resending.isRunning}
          onPress={() => resending.runAction(resendCode)}
        />
        <Button variant="link" label={t('onboarding.signIn.changeEmail')} onPress={onChangeEmail} />
      </Row>
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 22, letterSpacing: 6, textAlign: 'center' },
  links: { justifyContent: 'center' },
});
