import { type Dispatch, type ReactElement, type SetStateAction, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Photo } from '@/adapters/photo_picker';
import {
  convertToPixels,
  CORNERS,
  fitSize,
  moveCorner,
  type Corner,
  type CropArea,
  type Size,
} from '@/domain/import/crop_area';

import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

/** The margin around the photo, which keeps each handle's touch target inside the frame. */
const INSET = MIN_TOUCH_SIZE / 2;
/** The fraction of the photo by which a screen reader's swipe moves a corner. */
const ACCESSIBILITY_STEP = 0.05;

interface CropFrameProps {
  photo: Photo;
  area: CropArea;
  onChange: Dispatch<SetStateAction<CropArea>>;
}

/** Shows `photo` with a draggable handle on each corner of `area`. */
export function CropFrame({ photo, area, onChange }: CropFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  const size = fitSize(photo, {
    width: bounds.width - 2 * INSET,
    height: bounds.height - 2 * INSET,
  });
  const { originX, originY, width, height } = convertToPixels(area, size);
  const maskWidths = {
    borderLeftWidth: originX,
    borderTopWidth: originY,
    borderRightWidth: Math.max(0, size.width - originX - width),
    borderBottomWidth: Math.max(0, size.height - originY - height),
  };
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}>
      <View style={styles.canvas}>
        <Image
          accessible
          accessibilityLabel={t('import.photo.label')}
          source={{ uri: photo.uri }}
          style={size}
        />
        <View style={[styles.mask, size, maskWidths]}>
          <View style={styles.outline} />
        </View>
        {(Object.keys(CORNERS) as Corner[]).map((corner) => (
          <CornerHandle key={corner} corner={corner} area={area} size={size} onChange={onChange} />
        ))}
      </View>
    </View>
  );
}

interface CornerHandleProps extends Omit<CropFrameProps, 'photo'> {
  corner: Corner;
  size: Size;
}

function CornerHandle({ corner, area, size, onChange }: CornerHandleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [horizontalEdge, verticalEdge] = CORNERS[corner];
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) =>
      onChange((current) =>
        moveCorner(current, corner, changeX / size.width, changeY / size.height),
      ),
    );

  function moveInwards(fraction: number): void {
    const deltaX = horizontalEdge === 'left' ? fraction : -fraction;
    const deltaY = verticalEdge === 'top' ? fraction : -fraction;
    onChange((current) => moveCorner(current, corner, deltaX, deltaY));
  }

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={t(`import.photo.corners.${corner}`)}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(area[horizontalEdge] * 100)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          moveInwards(
            nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP,
          )
        }
        style={[
          styles.handle,
          { left: area[horizontalEdge] * size.width, top: area[verticalEdge] * size.height },
        ]}
      >
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.viewer,
    borderRadius: RADIUS.card,
  },
  // A photo is not mirrored in a right-to-left language.
  canvas: { position: 'absolute', padding: INSET, direction: 'ltr' },
  mask: { position: 'absolute', left: INSET, top: INSET, borderColor: colors.backdrop },
  outline: { flex: 1, borderColor: colors.accent, borderWidth: 2 },
  handle: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 22,
    height: 22,
    backgroundColor: colors.onViewer,
    borderColor: colors.accent,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
  },
}));
