import { useState } from 'react';
import type { ImageStyle, LayoutChangeEvent } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAXIMUM_SCALE = 8;
const BUTTON_SCALE = 2;

interface Zoom {
  gesture: ComposedGesture;
  transformStyle: AnimatedStyle<ImageStyle>;
  /** The `onLayout` of the view that clips the photo. */
  measureFrame: (event: LayoutChangeEvent) => void;
  isZoomed: boolean;
  toggleZoom: () => void;
}

export function useZoom(): Zoom {
  const [isZoomed, setIsZoomed] = useState(false);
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

  const gesture = Gesture.Simultaneous(pinch, pan);
  return { gesture, transformStyle, measureFrame, isZoomed, toggleZoom };
}
