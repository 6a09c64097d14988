import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '@/i18n/text_lists';

import { useIsLargeText } from '../hooks/use_large_text';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/theme';
import { Badge, type BadgeProps } from './badge';
import { useCardStyles } from './card';
import { Icon, type IconName } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { joinLabelParts, Touchable } from './touchable';

interface StatusRowProps {
  tone: Tone;
  title: string;
  /** Whose dose it is. It precedes `subtitle`, and a long name is cut short. */
  profileName?: string;
  subtitle?: string;
  badges?: readonly BadgeProps[];
  /** The coloured text at the end of the row, such as "In 3 days". */
  status?: string;
  statusDetail?: string;
  /** A `StatusCheck` or an avatar. It is outside the row's touch target. */
  leading?: ReactNode;
  onPress?: () => void;
}

/** The card of one dose, with a stripe in the colour of its status. */
export function StatusRow({ leading, onPress, ...content }: StatusRowProps): ReactElement {
  const { stripe } = useTheme().tones[content.tone];
  const { surface } = useCardStyles();
  const label = joinLabelParts(
    content.title,
    joinDetails([content.profileName, content.subtitle]),
    ...(content.badges ?? []).map((badge) => badge.label),
    content.status,
    content.statusDetail,
  );
  const bodyStyle = [styles.body, !leading && styles.bodyWithoutLeading];
  return (
    <View style={[surface, styles.card, { borderStartColor: stripe }]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      {onPress ? (
        <Touchable label={label} onPress={() => onPress()} style={bodyStyle}>
          <StatusRowContent {...content} />
        </Touchable>
      ) : (
        <View accessible style={bodyStyle}>
          <StatusRowContent {...content} />
        </View>
      )}
    </View>
  );
}

function StatusRowContent(props: StatusRowProps): ReactElement {
  const { tone, title, profileName, subtitle, badges = [], status, statusDetail } = props;
  const isStacked = useIsLargeText();
  const statusAlignment = isStacked ? undefined : styles.statusText;
  return (
    <View style={isStacked ? styles.stacked : styles.sideBySide}>
      <Column isFlexible={!isStacked}>
        <Text variant="row">{title}</Text>
        <Row isWrapping>
          {profileName || subtitle ? (
            <Subtitle profileName={profileName} subtitle={subtitle} />
          ) : null}
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Row>
      </Column>
      <View style={isStacked ? undefined : styles.status}>
        {status ? (
          <Text variant="label" tone={tone} style={statusAlignment}>
            {status}
          </Text>
        ) : null}
        {statusDetail ? (
          <Text variant="caption" style={statusAlignment}>
            {statusDetail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

function Subtitle(props: Pick<StatusRowProps, 'profileName' | 'subtitle'>): ReactElement {
  const { profileName, subtitle } = props;
  const hasBothParts = Boolean(profileName && subtitle);
  return (
    <Row gap="xs" style={[styles.subtitle, hasBothParts && styles.fullWidth]}>
      {profileName ? (
        <Text variant="caption" numberOfLines={1} style={styles.shrinking}>
          {subtitle ? `${profileName} · ` : profileName}
        </Text>
      ) : null}
      {subtitle ? (
        <Text variant="caption" style={hasBothParts ? styles.afterProfileName : styles.shrinking}>
          {subtitle}
        </Text>
      ) : null}
    </Row>
  );
}

const CHECK_ICONS = {
  open: 'checkbox-blank-circle-outline',
  completed: 'check-circle',
  skipped: 'minus-circle-outline',
} satisfies Record<string, IconName>;

interface StatusCheckProps {
  state: keyof typeof CHECK_ICONS;
  /** Makes the check a button. */
  action?: { label: string; onPress: () => void };
}

export function StatusCheck({ state, action }: StatusCheckProps): ReactElement {
  const { colors, tones } = useTheme();
  const color = state === 'completed' ? tones.completed.stripe : colors.control;
  const icon = <Icon name={CHECK_ICONS[state]} size={24} color={color} />;
  return action ? (
    <Touchable label={action.label} onPress={() => action.onPress()} style={styles.check}>
      {icon}
    </Touchable>
  ) : (
    icon
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderStartWidth: 3 },
  leading: { minWidth: MIN_TOUCH_SIZE + SPACING.xs, alignItems: 'center' },
  body: { flex: 1, paddingVertical: 10, paddingEnd: SPACING.md, justifyContent: 'center' },
  bodyWithoutLeading: { paddingStart: SPACING.md },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stacked: { gap: SPACING.xs },
  subtitle: { flexShrink: 1, alignItems: 'flex-start' },
  fullWidth: { width: '100%' },
  afterProfileName: { flexShrink: 0, maxWidth: '70%' },
  shrinking: { flexShrink: 1 },
  status: { maxWidth: '40%' },
  statusText: { alignSelf: 'flex-end', textAlign: 'right' },
  check: { alignItems: 'center' },
});
