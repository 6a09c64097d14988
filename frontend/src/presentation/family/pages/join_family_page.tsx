import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import { translateError } from '@/i18n/translate_error';
import { useServices } from '@/store/services_context';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';
import type { PageProps } from '../../navigation/route_types';
import { InviteCodeField } from '../components/invite_code_field';
import { InviteScanner } from '../components/invite_scanner';
import { findInviteCode } from '../invite_code';

export function JoinFamilyPage({ navigation }: PageProps<'JoinFamily'>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const services = useServices();
  const showToast = useToast();
  const { runAction, isRunning } = useActionRunner();
  const [isTyping, setIsTyping] = useState(false);
  const [typedText, setTypedText] = useState('');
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

  function changeTypedText(text: string): void {
    setTypedText(text);
    setError(undefined);
  }

  function toggleMode(): void {
    setIsTyping(!isTyping);
    setError(undefined);
  }

  if (!isTyping) {
    return (
      <Screen
        title={t('family.join.title')}
        footer={
          <Button
            variant="secondary"
            icon="keyboard-outline"
            label={t('family.join.type')}
            onPress={toggleMode}
          />
        }
      >
        <InviteScanner isJoining={isRunning} error={error} onSubmit={submitText} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('family.join.title')}
      footer={
        <Button
          label={t('family.join.submit')}
          isLoading={isRunning}
          onPress={() => submitText(typedText)}
        />
      }
    >
      <Banner icon="account-key-outline" message={t('family.join.typePrompt')} />
      <InviteCodeField
        value={typedText}
        error={error}
        onChange={changeTypedText}
        onSubmit={() => submitText(typedText)}
      />
      <Button
        variant="link"
        icon="qrcode-scan"
        label={t('family.join.scan')}
        onPress={toggleMode}
      />
    </Screen>
  );
}
