import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent row. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]}
    />
  );
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
}

export function Row({ gap = 'sm', isWrapping, style, ...stackProps }: RowProps): ReactElement {
  return (
    <Column
      {...stackProps}
      style={[styles.row, { columnGap: SPACING[gap] }, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap', rowGap: SPACING.xs },
});
