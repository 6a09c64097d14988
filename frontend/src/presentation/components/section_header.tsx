import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import type { Tone } from '../theme/palette';
import { Badge } from './badge';
import type { LabelledAction } from './banner';
import { Button } from './button';
import type { IconName } from './icon';
import { Row } from './stack';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  count?: number;
  tone?: Tone;
  action?: LabelledAction & { icon?: IconName };
}

export function SectionHeader({ title, count, tone, action }: SectionHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <Row style={styles.heading}>
        <Text variant="section" role="heading" style={styles.heading}>
          {title}
        </Text>
        {count !== undefined && <Badge label={String(count)} tone={tone} />}
      </Row>
      {action && <Button variant="link" {...action} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'space-between',
    marginVertical: -SPACING.xs,
  },
  heading: { flexShrink: 1 },
  action: { maxWidth: '55%' },
});
