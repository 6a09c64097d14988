import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/theme';
import { Badge, type BadgeProps } from './badge';
import { useCardStyles } from './card';
import { Icon, type IconName } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { joinLabelParts, Touchable } from './touchable';

/** Below this width, in points at the default text size, the status moves under the title. */
const SIDE_BY_SIDE_MIN_WIDTH = 300;

interface StatusRowProps {
  tone: Tone;
  title: string;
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
    content.subtitle,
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
  const { tone, title, subtitle, badges = [], status, statusDetail } = props;
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < SIDE_BY_SIDE_MIN_WIDTH;
  const statusAlignment = isStacked ? undefined : styles.statusText;
  return (
    <View style={isStacked ? styles.stacked : styles.sideBySide}>
      <Column isFlexible={!isStacked}>
        <Text variant="row">{title}</Text>
        <Row isWrapping>
          {subtitle ? (
            <Text variant="caption" style={styles.subtitle}>
              {subtitle}
            </Text>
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
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stacked: { gap: SPACING.xs },
  subtitle: { flexShrink: 1 },
  status: { maxWidth: '40%' },
  statusText: { alignSelf: 'flex-end', textAlign: 'right' },
  check: { alignItems: 'center' },
});
