import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCardStyles } from '../../components/card';
import { SPACING } from '../../theme/metrics';

/** A card around a single row. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  return <View style={[useCardStyles().surface, styles.card]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
