import { Camera, CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useRef, type ReactElement } from 'react';

import type { QrScanner, QrScannerViewProps } from '../qr_scanner';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function ScannerView({ accessibilityLabel, onScan, style }: QrScannerViewProps): ReactElement {
  // The camera reports a code repeatedly for as long as it is in view.
  const lastText = useRef<string>(null);

  function handleBarcode({ data }: BarcodeScanningResult): void {
    if (data !== lastText.current) {
      lastText.current = data;
      onScan(data);
    }
  }

  return (
    <CameraView
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={handleBarcode}
      style={style}
    />
  );
}

export const expoQrScanner: QrScanner = {
  ScannerView,
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
};
