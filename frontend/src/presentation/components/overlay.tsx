import { NavigationContext } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { useOverlayRegistration } from './overlay_host';

interface OverlayProps {
  position: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

function useBackButton(onPress: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onPress();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}

/** A tapped reminder can open another page, which the overlay would otherwise cover. */
function usePageBlur(onBlur: () => void): void {
  const navigation = useContext(NavigationContext);
  const handleBlur = useEffectEvent(onBlur);
  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);
}

/**
 * Dims the app behind `children`. `onClose` follows an outside tap, the back button or a page change.
 * Paper's Modal cannot hold full-height content: on iOS it splits the content's style between two
 * views, so that `flex` misses the inner one and `pointerEvents` the outer one.
 */
export function Overlay({ position, onClose, children }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { isCovered } = useOverlayRegistration();
  useBackButton(onClose);
  usePageBlur(onClose);
  // KeyboardAvoidingView ignores a keyboard that is already open. A layout effect runs before the
  // portal mounts `children`, so their `autoFocus` still applies.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <View
        aria-hidden={isCovered}
        accessibilityViewIsModal={!isCovered}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={styles.fill}
      >
        <Animated.View entering={FadeIn.duration(180)} style={StyleSheet.absoluteFill}>
          <Pressable
            role="button"
            aria-label={t('common.dismiss')}
            importantForAccessibility="no"
            onPress={onClose}
            style={[styles.fill, { backgroundColor: colors.backdrop }]}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.content, { justifyContent: position, paddingTop: top + SPACING.lg }]}
        >
          {children}
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, pointerEvents: 'box-none' },
});
