import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QrScanner, QrScannerViewProps } from '@/adapters/qr_scanner';

import { getPermission, requestPermission, subscribeToPreviewEvent } from './preview_settings';

/** A blank viewfinder. A `preview:scan` event delivers a code. */
function ScannerView({ accessibilityLabel, onScan, style }: QrScannerViewProps): ReactElement {
  useEffect(() => subscribeToPreviewEvent('scan', onScan), [onScan]);
  return <View role="img" aria-label={accessibilityLabel} style={[styles.viewfinder, style]} />;
}

export const browserQrScanner: QrScanner = {
  ScannerView,
  getPermission: async () => getPermission('cameraPermission'),
  requestPermission: async () => requestPermission('cameraPermission'),
};

const styles = StyleSheet.create({ viewfinder: { backgroundColor: '#1F2937' } });
