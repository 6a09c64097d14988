import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAdapters } from '@/adapters/adapters_context';
import type { PermissionStatus } from '@/adapters/permission';

import { RADIUS } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/theme';
import { EmptyState, LoadingState } from './empty_state';

const CORNER_MARKS =
  'M14 30V20a6 6 0 0 1 6-6h10M70 14h10a6 6 0 0 1 6 6v10M86 70v10a6 6 0 0 1-6 6H70M30 86H20a6 6 0 0 1-6-6V70';

interface QrScannerPanelProps {
  onScan: (text: string) => void;
  /** Shown under the camera view, and only with it. */
  children?: ReactNode;
}

/** Asks for the camera, and reads the permission again on return from the system settings. */
function useCameraPermission(): PermissionStatus | null {
  const { qrScanner, appLifecycle } = useAdapters();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  useEffect(() => {
    void qrScanner.requestPermission().then(setStatus);
    return appLifecycle.subscribe((isForeground) => {
      if (isForeground) void qrScanner.getPermission().then(setStatus);
    });
  }, [qrScanner, appLifecycle]);
  return status;
}

/** A square camera view, or an explanation of how to allow the camera. */
export function QrScannerPanel({ onScan, children }: QrScannerPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { qrScanner, links } = useAdapters();
  const permission = useCameraPermission();
  if (permission === null) return <LoadingState />;
  if (permission !== 'granted') {
    return (
      <EmptyState
        illustration="camera-off-outline"
        title={t('import.scanner.deniedTitle')}
        message={t('import.scanner.denied')}
        action={{ label: t('common.openSettings'), onPress: () => void links.openSystemSettings() }}
      />
    );
  }
  return (
    <>
      <View style={styles.frame}>
        <qrScanner.ScannerView
          accessibilityLabel={t('import.scanner.label')}
          onScan={onScan}
          style={StyleSheet.absoluteFill}
        />
        <View aria-hidden style={styles.target}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={CORNER_MARKS}
              fill="none"
              stroke={colors.onViewer}
              strokeWidth={1.2}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      {children}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    backgroundColor: colors.viewer,
    borderRadius: RADIUS.sheet,
  },
  target: { flex: 1, pointerEvents: 'none' },
}));
