import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeProps } from '../../components/badge';
import { Card } from '../../components/card';
import type { IconName } from '../../components/icon';
import { Column, Row } from '../../components/stack';
import { Text } from '../../components/text';
import { SPACING } from '../../theme/metrics';
import { type Audience, getAudienceIcon, getAudienceName } from '../audiences';
import { EntryIcon } from './entry_icon';

const MAX_BADGE_COUNT_BESIDE_ICON = 3;

interface EntryCardProps {
  name: string;
  audiences: readonly Audience[];
  humanIcon: IconName;
  badges?: readonly BadgeProps[];
  description?: string;
}

/** The card at the top of a vaccine's or disease's page. */
export function EntryCard(props: EntryCardProps): ReactElement {
  const { name, audiences, humanIcon, badges = [], description } = props;
  const { t } = useTranslation();
  const audienceBadges = audiences.map((audience) => ({
    label: getAudienceName(t, audience),
    icon: getAudienceIcon(audience),
  }));
  const fitsBesideIcon = audiences.length + badges.length <= MAX_BADGE_COUNT_BESIDE_ICON;
  const badgeRow = (
    <Row isWrapping gap="xs">
      {[...audienceBadges, ...badges].map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
  return (
    <Card style={{ gap: SPACING.md }}>
      <Row gap="md">
        <EntryIcon audiences={audiences} humanIcon={humanIcon} size={56} />
        <Column isFlexible gap="xs">
          <Text variant="title" role="heading" selectable>
            {name}
          </Text>
          {fitsBesideIcon && badgeRow}
        </Column>
      </Row>
      {!fitsBesideIcon && badgeRow}
      {description ? <Text>{description}</Text> : null}
    </Card>
  );
}
