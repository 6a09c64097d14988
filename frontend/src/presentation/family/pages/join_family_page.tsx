import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { InviteCodeField } from '../components/invite_code_field';
import { InviteScanner } from '../components/invite_scanner';
import { useFamilyJoin } from '../hooks/use_family_join';

export function JoinFamilyPage(): ReactElement {
  const { t } = useTranslation();
  const { submitText, isJoining, error, clearError } = useFamilyJoin();
  const [isTyping, setIsTyping] = useState(false);
  const [typedText, setTypedText] = useState('');

  function changeTypedText(text: string): void {
    setTypedText(text);
    clearError();
  }

  function toggleMode(): void {
    setIsTyping(!isTyping);
    clearError();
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
        <InviteScanner isJoining={isJoining} error={error} onSubmit={submitText} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('family.join.title')}
      footer={
        <Button
          label={t('family.join.submit')}
          isLoading={isJoining}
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
