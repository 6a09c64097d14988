import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp, FadeOut, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN, RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { IconCircle } from './icon';
import { Text } from './text';

const VARIANTS = {
  success: { tone: 'completed', icon: 'check', durationMs: 2500 },
  info: { tone: 'upcoming', icon: 'information-variant', durationMs: 5000 },
  error: { tone: 'overdue', icon: 'alert-outline', durationMs: 7000 },
} as const;

interface ToastContent {
  message: string;
  variant: keyof typeof VARIANTS;
}

type ShowToast = (message: string, variant?: ToastContent['variant']) => void;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast requires a ToastProvider');
});

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const showToast = useCallback<ShowToast>((message, variant = 'success') => {
    setToast({ message, variant });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), VARIANTS[toast.variant].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

/** Lies over the header, so that the change it reports stays in view. */
function Toast({ message, variant }: ToastContent): ReactElement {
  const { top } = useSafeAreaInsets();
  const styles = useStyles();
  const { icon, tone } = VARIANTS[variant];
  return (
    <Animated.View
      entering={FadeInUp.duration(200)}
      exiting={FadeOut.duration(200)}
      pointerEvents="none"
      style={[styles.toast, { top: top + SPACING.xs }]}
    >
      <Animated.View entering={ZoomIn.delay(120).duration(220)}>
        <IconCircle name={icon} tone={tone} size={32} />
      </Animated.View>
      <Text variant="row" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    position: 'absolute',
    start: PAGE_MARGIN,
    end: PAGE_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    backgroundColor: colors.card,
    borderColor: colors.accent,
    borderWidth: 1,
    borderRadius: RADIUS.dialog,
    boxShadow: `0 4px 16px ${colors.shadow}, 0 1px 4px ${colors.shadow}`,
  },
  message: { flex: 1 },
}));
