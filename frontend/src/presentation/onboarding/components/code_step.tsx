import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/adapters_context';

import { Button, IconButton } from '../../components/button';
import { IconIllustration } from '../../components/illustrations/icon_illustration';
import { PlainScreen } from '../../components/plain_screen';
import { Row } from '../../components/stack';
import { TextField } from '../../components/text_field';
import { useCodeEntry } from '../hooks/use_code_entry';
import { Introduction } from './introduction';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn?: () => void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useAdapters();
  const entry = useCodeEntry(email, onSignedIn);

  return (
    <PlainScreen
      footer={
        <Button
          label={t('onboarding.signIn.submit')}
          isLoading={entry.isSubmitting}
          onPress={entry.submitCode}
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
        value={entry.code}
        error={entry.error}
        onChangeText={entry.changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={1.4}
        style={styles.code}
        trailing={
          <IconButton
            label={t('onboarding.signIn.paste')}
            icon="content-paste"
            onPress={() => void clipboard.readText().then(entry.changeCode)}
          />
        }
      />
      <Row isWrapping gap="xl" style={styles.links}>
        <Button
          variant="link"
          label={t('onboarding.signIn.resend')}
          isLoading={entry.isResending}
          onPress={entry.resendCode}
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
