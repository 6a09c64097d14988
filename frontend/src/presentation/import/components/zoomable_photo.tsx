import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { useIsKeyboardOpen } from '../hooks/use_is_keyboard_open';
import { ViewerButton } from './viewer_button';

const MAXIMUM_SCALE = 8;
const BUTTON_SCALE = 2;

interface ZoomablePhotoProps {
  /** Undefined while the photo loads. */
  uri: string | undefined;
  /** Controls at the start of the bottom edge. */
  children?: ReactNode;
}

/** Fills its parent. Zoom is by pinch or by a button; a zoomed photo follows a drag. */
export function ZoomablePhoto({ uri, children }: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isZoomed, setIsZoomed] = useState(false);
  // Above the keyboard, the controls would cover much of the photo.
  const isKeyboardOpen = useIsKeyboardOpen();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const frame = useSharedValue({ width: 0, height: 0 });

  function limitOffset({ x, y }: { x: number; y: number }): { x: number; y: number } {
    'worklet';
    const maximumX = (frame.get().width * (scale.get() - 1)) / 2;
    const maximumY = (frame.get().height * (scale.get() - 1)) / 2;
    return { x: clamp(x, -maximumX, maximumX), y: clamp(y, -maximumY, maximumY) };
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const ratio = clamp(scale.get() * scaleChange, 1, MAXIMUM_SCALE) / scale.get();
      // The point between the fingers stays in place.
      const focusX = focalX - frame.get().width / 2;
      const focusY = focalY - frame.get().height / 2;
      const { x, y } = offset.get();
      scale.set(scale.get() * ratio);
      offset.set(
        limitOffset({ x: focusX + (x - focusX) * ratio, y: focusY + (y - focusY) * ratio }),
      );
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, scale.get() > 1));
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    offset.set(limitOffset({ x: offset.get().x + changeX, y: offset.get().y + changeY }));
  });

  // The frame shrinks when the keyboard opens, so the limit also applies here.
  const transformStyle = useAnimatedStyle(() => {
    const { x, y } = limitOffset(offset.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  }, [scale, offset, frame]);

  function measureFrame({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    frame.set({ width: layout.width, height: layout.height });
  }

  function toggleZoom(): void {
    offset.set({ x: 0, y: 0 });
    scale.set(withTiming(isZoomed ? 1 : BUTTON_SCALE));
    setIsZoomed(!isZoomed);
  }

  return (
    <View style={styles.viewer}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
        <View collapsable={false} style={StyleSheet.absoluteFill} onLayout={measureFrame}>
          {uri !== undefined && (
            <Animated.Image
              accessible
              accessibilityLabel={t('import.photo.label')}
              source={{ uri }}
              resizeMode="contain"
              // Android would otherwise decode the photo at the size of the frame.
              resizeMethod="none"
              style={[styles.photo, transformStyle]}
            />
          )}
        </View>
      </GestureDetector>
      <View style={[styles.controls, isKeyboardOpen && styles.hidden]}>
        {children}
        <View style={styles.zoomButton}>
          <ViewerButton
            label={t(isZoomed ? 'import.photo.zoomOut' : 'import.photo.zoomIn')}
            icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            onPress={toggleZoom}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  viewer: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.viewer,
  },
  photo: { flex: 1, margin: SPACING.sm },
  controls: { flexDirection: 'row', paddingHorizontal: SPACING.sm, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  zoomButton: { flexShrink: 1, marginStart: 'auto' },
}));
