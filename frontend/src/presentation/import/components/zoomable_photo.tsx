import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { useIsKeyboardOpen } from '../hooks/use_is_keyboard_open';
import { useZoom } from '../hooks/use_zoom';
import { ViewerButton } from './viewer_button';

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
  const { gesture, transformStyle, measureFrame, isZoomed, toggleZoom } = useZoom();
  // Above the keyboard, the controls would cover much of the photo.
  const isKeyboardOpen = useIsKeyboardOpen();

  return (
    <View style={styles.viewer}>
      <GestureDetector gesture={gesture}>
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
