import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/adapters_context';

import { IconButton } from '../../components/button';
import { TextField } from '../../components/text_field';
import { findInviteCode } from '../invite_code';

interface InviteCodeFieldProps {
  value: string;
  error: string | undefined;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

export function InviteCodeField(props: InviteCodeFieldProps): ReactElement {
  const { value, error, onChange, onSubmit } = props;
  const { t } = useTranslation();
  const { clipboard } = useAdapters();

  async function pasteCode(): Promise<void> {
    const text = await clipboard.readText();
    onChange(findInviteCode(text) ?? text);
  }

  return (
    <TextField
      label={t('family.join.code')}
      value={value}
      error={error}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      autoFocus
      keyboardType="ascii-capable"
      returnKeyType="go"
      style={styles.code}
      trailing={
        <IconButton label={t('onboarding.signIn.paste')} icon="content-paste" onPress={pasteCode} />
      }
    />
  );
}

const styles = StyleSheet.create({ code: { fontSize: 22, letterSpacing: 4, textAlign: 'center' } });
