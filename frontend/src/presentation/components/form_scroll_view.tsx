import {
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
  useCallback,
  useContext,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';

const SCROLL_THROTTLE_MS = 32;

interface VerticalSpan {
  top: number;
  height: number;
}

/** Returns the nearest offset at which `viewport` shows `field`, or its end if it is too tall. */
function getRevealingOffset(viewport: VerticalSpan, field: VerticalSpan): number {
  const maxOffset = field.top - SPACING.lg;
  const minOffset = field.top + field.height + SPACING.lg - viewport.height;
  return Math.max(0, minOffset, Math.min(viewport.top, maxOffset));
}

interface FormScrollState {
  revealField: (field: View | null) => void;
  submitCount: number;
  viewportHeight: number;
}

const FormScrollContext = createContext<FormScrollState | null>(null);

interface FieldState {
  hasError: boolean;
  isFocused: boolean;
}

/**
 * Returns the ref of a field that scrolls into view when its error appears or is submitted again,
 * and when the keyboard shrinks the viewport while the field has the focus.
 */
export function useRevealedField({ hasError, isFocused }: FieldState): RefObject<View | null> {
  const fieldRef = useRef<View>(null);
  const { revealField, submitCount, viewportHeight } = useContext(FormScrollContext) ?? {};
  useEffect(() => {
    if (hasError) revealField?.(fieldRef.current);
  }, [hasError, revealField, submitCount]);
  useEffect(() => {
    if (isFocused) revealField?.(fieldRef.current);
  }, [isFocused, revealField, viewportHeight]);
  return fieldRef;
}

/** Scrolls `children` into view when it is mounted, for a warning that must not be missed. */
export function RevealOnMount({ children }: { children: ReactNode }): ReactElement {
  const viewRef = useRef<View>(null);
  const revealField = useContext(FormScrollContext)?.revealField;
  useEffect(() => revealField?.(viewRef.current), [revealField]);
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}

interface FormScrollViewProps extends Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
  /** Draws a line above the footer while the content overflows. */
  hasFooter?: boolean;
  /** Formik's `submitCount`. Each change scrolls to the first field that has an error. */
  submitCount?: number;
  ref?: Ref<ScrollView | null>;
}

/** A scroll view that keeps the focused field and the first error of its fields in view. */
export function FormScrollView(props: FormScrollViewProps): ReactElement {
  const { children, contentStyle, hasFooter, submitCount = 0, refreshControl, ref } = props;
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef<VerticalSpan>({ top: 0, height: 0 });
  const pendingFieldRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current);

  // Effects run in tree order, so the first request of a frame is that of the topmost field.
  const revealField = useCallback(
    (field: View | null) => {
      if (pendingFieldRef.current) return;
      pendingFieldRef.current = field;
      requestAnimationFrame(() => {
        pendingFieldRef.current = null;
        if (!contentRef.current || viewportRef.current.height === 0) return;
        field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
          const y = getRevealingOffset(viewportRef.current, { top, height });
          scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
        });
      });
    },
    [isMotionReduced],
  );
  const state = useMemo(
    () => ({ revealField, submitCount, viewportHeight }),
    [revealField, submitCount, viewportHeight],
  );

  const hasFooterBorder = hasFooter && Math.floor(contentHeight - viewportHeight) > 0;
  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.growing}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => {
          viewportRef.current.top = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent: { layout } }) => {
          viewportRef.current.height = layout.height;
          setViewportHeight(layout.height);
        }}
      >
        <View ref={contentRef} collapsable={false} style={contentStyle}>
          <FormScrollContext value={state}>{children}</FormScrollContext>
        </View>
      </ScrollView>
      {hasFooterBorder && (
        <View style={[styles.footerBorder, { backgroundColor: colors.border }]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  footerBorder: { height: 1, marginTop: -1, opacity: 0.5 },
});
