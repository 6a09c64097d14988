import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../hooks/use_large_text';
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
  const isLargeText = useIsLargeText();
  return (
    <Row isWrapping={isLargeText} style={[styles.header, isLargeText && styles.largeHeader]}>
      <Row style={styles.heading}>
        <Text variant="section" role="heading" style={styles.heading}>
          {title}
        </Text>
        {count !== undefined && <Badge label={String(count)} tone={tone} />}
      </Row>
      {action && (
        <Button variant="link" {...action} style={{ maxWidth: isLargeText ? '100%' : '55%' }} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'space-between',
    marginVertical: -SPACING.xs,
  },
  largeHeader: { marginVertical: 0 },
  heading: { flexShrink: 1 },
});
