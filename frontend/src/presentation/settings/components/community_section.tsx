import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';

import { CardList } from '../../components/card';
import type { IconName } from '../../components/icon';
import { LinkRow } from '../../components/link_row';
import { ListRow } from '../../components/list_row';
import { SectionHeader } from '../../components/section_header';
import { FeedbackRow } from './feedback_row';

const NETWORK_ICONS: readonly IconName[] = [
  'facebook',
  'instagram',
  'linkedin',
  'mastodon',
  'reddit',
  'wechat',
  'whatsapp',
  'youtube',
];

function getNetworkIcon(networkName: string): IconName {
  return NETWORK_ICONS.find((icon) => icon === networkName.toLowerCase()) ?? 'web';
}

export function CommunitySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { feedbackEmail, socialLinks } = useAdapters().buildConfig;
  return (
    <>
      <SectionHeader title={t('settings.sections.community')} />
      <CardList>
        <ListRow
          icon="account-voice"
          title={t('voices.title')}
          subtitle={t('voices.subtitle')}
          onPress={() => navigation.navigate('Voices')}
        />
        {feedbackEmail !== '' && <FeedbackRow />}
        {socialLinks.map(({ name, url }) => (
          <LinkRow key={name} icon={getNetworkIcon(name)} title={name} url={url} />
        ))}
      </CardList>
    </>
  );
}
