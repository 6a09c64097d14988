import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/store/hooks/session_hooks';
import { useServices } from '@/store/services_context';

import { Button } from '../../components/button';
import { SceneIllustration } from '../../components/illustrations/scene_illustration';
import { PlainScreen } from '../../components/plain_screen';
import { Column } from '../../components/stack';
import { Text } from '../../components/text';
import { SyncNotices } from '../../family/components/sync_notices';
import { useActionRunner } from '../../hooks/use_action_runner';
import type { PageProps } from '../../navigation/route_types';
import { DeleteAccountButton } from '../../settings/components/delete_account_button';
import { Introduction } from '../components/introduction';

export function FamilySetupPage({ navigation }: PageProps<'FamilySetup'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const user = useUser();
  const { runAction } = useActionRunner();
  return (
    <PlainScreen
      isFocused={useIsFocused()}
      footer={
        <>
          <Button
            icon="home-plus-outline"
            label={t('onboarding.familySetup.create')}
            onPress={() => navigation.navigate('NewFamily')}
          />
          <Button
            variant="secondary"
            icon="qrcode-scan"
            label={t('onboarding.familySetup.join')}
            onPress={() => navigation.navigate('JoinFamily')}
          />
        </>
      }
    >
      <SyncNotices />
      <Introduction
        illustration={<SceneIllustration scene="family" />}
        title={t('onboarding.familySetup.title')}
        message={t('onboarding.familySetup.message')}
      />
      <Column>
        <Text variant="secondary" align="center">
          {t('onboarding.familySetup.account', { email: user?.email })}
        </Text>
        <Button
          variant="link"
          label={t('onboarding.signIn.changeEmail')}
          onPress={() => runAction(() => services.auth.signOut())}
        />
        <DeleteAccountButton />
      </Column>
    </PlainScreen>
  );
}
