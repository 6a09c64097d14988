import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useCardStyles();
  return <View {...viewProps} style={[styles.surface, styles.padded, style]} />;
}

export function Divider(): ReactElement {
  return <View style={useCardStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function CardList({ children }: { children: ReactNode }): ReactElement {
  const styles = useCardStyles();
  return (
    <View style={[styles.surface, styles.list]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export const useCardStyles = createStylesHook(({ colors }) => ({
  surface: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
  list: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  divider: { height: 1, backgroundColor: colors.divider },
}));
