import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { VoiceEntry } from '@/domain/voices/voice_entries';
import { useFormatter } from '@/i18n/formatter_context';
import { isLanguage, LANGUAGES } from '@/i18n/languages';

import { IconAvatar } from '../../components/avatar';
import { Badge } from '../../components/badge';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { Column, Row } from '../../components/stack';
import { Text } from '../../components/text';
import { joinLabelParts, Touchable } from '../../components/touchable';
import { useWebPageOpener } from '../../hooks/use_web_page_opener';

const CATEGORY_AVATARS = {
  doctor: { icon: 'stethoscope', colorIndex: 4 },
  blogger: { icon: 'fountain-pen-tip', colorIndex: 0 },
  media: { icon: 'newspaper-variant-outline', colorIndex: 2 },
} as const;

function getSiteName(url: string): string {
  return url.replace(/^https:\/\/(www\.)?|[/?#].*$/g, '');
}

export function VoiceCard({ entry }: { entry: VoiceEntry }): ReactElement {
  const { name, category, url, languages = [] } = entry;
  const { t } = useTranslation();
  const { language } = useFormatter();
  const openWebPage = useWebPageOpener();
  const summary = entry.summary[language] ?? entry.summary.en;
  const categoryName = t(`voices.categories.${category}`);
  const languageNames = languages.filter(isLanguage).map((code) => LANGUAGES[code].nativeName);
  return (
    <Touchable
      role="link"
      label={joinLabelParts(name, categoryName, ...languageNames, summary)}
      onPress={() => void openWebPage(url)}
    >
      <Card>
        <Row gap="md">
          <IconAvatar {...CATEGORY_AVATARS[category]} />
          <Column isFlexible>
            <Text variant="row">{name}</Text>
            <Text variant="caption" color="link" numberOfLines={1}>
              {getSiteName(url)}
            </Text>
          </Column>
          <Icon name="open-in-new" size={18} />
        </Row>
        <Text variant="secondary">{summary}</Text>
        <Row isWrapping>
          <Badge label={categoryName} />
          {languageNames.map((languageName) => (
            <Badge key={languageName} tone="neutral" label={languageName} />
          ))}
        </Row>
      </Card>
    </Touchable>
  );
}
