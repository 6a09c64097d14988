import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/adapters/adapters_context';

import { Screen } from '../../components/screen';
import { Column } from '../../components/stack';
import { Text } from '../../components/text';
import { SPACING } from '../../theme/metrics';
import { AboutSection } from '../components/about_section';
import { AccountCard } from '../components/account_card';
import { AccountSection } from '../components/account_section';
import { CommunitySection } from '../components/community_section';
import { PreferencesSection } from '../components/preferences_section';
import { RecordsSection } from '../components/records_section';

export function SettingsPage(): ReactElement {
  const { t } = useTranslation();
  const { version } = useAdapters().buildConfig;
  return (
    <Screen title={t('common.tabs.settings')} leading="none">
      <AccountCard />
      <PreferencesSection />
      <RecordsSection />
      <CommunitySection />
      <AboutSection />
      <AccountSection />
      <Column gap="xs" style={styles.footer}>
        <Text variant="label" align="center" selectable>
          {t('settings.version', { version })}
        </Text>
        <Text variant="caption" align="center">
          {t('settings.machineTranslation')}
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { padding: SPACING.md } });
