import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, type Ref, useContext, useState } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  type ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { FormScrollView } from './form_scroll_view';
import { Header, type HeaderProps } from './header';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False if `children` scroll on their own, as a virtualised list does. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollViewRef?: Ref<ScrollView | null>;
  /** Formik's `submitCount`, for a form that can be taller than the screen. */
  submitCount?: number;
}

export function Screen(props: ScreenProps): ReactElement {
  const {
    children,
    footer,
    isScrollable = true,
    onRefresh,
    scrollViewRef,
    submitCount,
    ...header
  } = props;
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <Header {...header} />
      {isScrollable ? (
        <FormScrollView
          ref={scrollViewRef}
          contentStyle={styles.content}
          hasFooter={Boolean(footer)}
          submitCount={submitCount}
          refreshControl={refreshControl}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <View style={{ height: hasTabBar ? 0 : bottom }} />
    </KeyboardAvoidingView>
  );
}

/** Returns the pull-to-refresh control of a list, or undefined without `onRefresh`. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ScrollView['props']['refreshControl'] {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.link}
      colors={[colors.header]}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: PAGE_MARGIN },
  footer: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN, paddingVertical: SPACING.md },
});
