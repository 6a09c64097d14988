import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';

import { Banner } from '../../components/banner';
import { Card, CardList } from '../../components/card';
import { IconCircle } from '../../components/icon';
import { Screen } from '../../components/screen';
import { Column, Row } from '../../components/stack';
import { Text } from '../../components/text';
import { FeedbackRow } from '../components/feedback_row';

const TOPICS = [
  { name: 'phone', icon: 'cellphone-lock' },
  { name: 'server', icon: 'cloud-outline' },
  { name: 'family', icon: 'account-group-outline' },
  { name: 'sharing', icon: 'share-variant-outline' },
  { name: 'deleting', icon: 'trash-can-outline' },
] as const;

/** docs/privacy.md maps each statement on this page to the code that it describes. */
export function PrivacyPage(): ReactElement {
  const { t } = useTranslation();
  const { feedbackEmail } = useAdapters().buildConfig;
  return (
    <Screen title={t('settings.privacy.title')}>
      <Banner
        variant="success"
        icon="shield-check-outline"
        title={t('settings.privacy.summaryTitle')}
        message={t('settings.privacy.summary')}
      />
      {TOPICS.map(({ name, icon }) => (
        <Card key={name}>
          <Row gap="md">
            <IconCircle name={icon} size={36} />
            <Column isFlexible>
              <Text variant="section" role="heading">
                {t(`settings.privacy.${name}.title`)}
              </Text>
            </Column>
          </Row>
          <Text>{t(`settings.privacy.${name}.text`)}</Text>
        </Card>
      ))}
      {feedbackEmail !== '' && (
        <CardList>
          <FeedbackRow />
        </CardList>
      )}
    </Screen>
  );
}
