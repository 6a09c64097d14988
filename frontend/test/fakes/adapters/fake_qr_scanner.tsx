import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import type { QrScanner, QrScannerViewProps } from '@/adapters/qr_scanner';

import { createEmitter } from './emitter';
import type { FakePermission } from './fake_permission';

export interface FakeQrScanner extends QrScanner {
  /** Delivers `text` to the mounted `ScannerView`. */
  scan(text: string): void;
}

export function createFakeQrScanner(cameraPermission: FakePermission): FakeQrScanner {
  const scans = createEmitter<string>();

  function ScannerView({ accessibilityLabel, onScan, style }: QrScannerViewProps): ReactElement {
    useEffect(() => scans.subscribe(onScan), [onScan]);
    return <View accessible role="img" accessibilityLabel={accessibilityLabel} style={style} />;
  }

  return {
    ScannerView,
    getPermission: async () => cameraPermission.status,
    requestPermission: async () => cameraPermission.request(),
    scan(text) {
      if (!scans.hasListeners()) {
        throw new Error('scan was called while no ScannerView is mounted');
      }
      scans.emit(text);
    },
  };
}
