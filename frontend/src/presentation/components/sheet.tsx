import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, PAGE_MARGIN, RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { IconButton } from './button';
import { FormScrollView } from './form_scroll_view';
import { Overlay } from './overlay';
import { Text } from './text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** Fills the screen and leaves scrolling to `children`, for a searchable list. */
  isFullHeight?: boolean;
}

/**
 * A bottom sheet, mounted while it is open. It renders in a portal, so the state of a text input
 * belongs in a component among `children`: from outside it arrives late and moves the cursor.
 */
export function Sheet(props: SheetProps): ReactElement {
  const { title, onClose, children, footer, isFullHeight } = props;
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <Overlay position="flex-end" onClose={onClose}>
      <Animated.View
        role="dialog"
        aria-label={title}
        entering={SlideInDown.duration(220)}
        style={[styles.sheet, isFullHeight && styles.fill, { paddingBottom: bottom }]}
      >
        <View style={styles.titleBar}>
          <Text
            variant="section"
            weight="semibold"
            align="center"
            role="heading"
            style={styles.fill}
          >
            {title}
          </Text>
          <IconButton label={t('common.close')} icon="close" color="secondary" onPress={onClose} />
        </View>
        {isFullHeight ? (
          <View style={[styles.fill, styles.content]}>{children}</View>
        ) : (
          <FormScrollView contentStyle={styles.content} hasFooter={Boolean(footer)}>
            {children}
          </FormScrollView>
        )}
        {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.page,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
  fill: { flex: 1 },
  footer: { paddingTop: SPACING.md },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingStart: SPACING.sm + MIN_TOUCH_SIZE,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: PAGE_MARGIN,
  },
}));
