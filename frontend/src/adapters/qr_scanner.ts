import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PermissionStatus } from './permission';

export interface QrScannerViewProps {
  accessibilityLabel: string;
  /** Called once per code; again only after a different code, or after a remount. */
  onScan: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface QrScanner {
  /** Shows the system prompt if the camera permission is undetermined. */
  requestPermission(): Promise<PermissionStatus>;
  /** Reads the camera permission without a prompt, for example on return from the system settings. */
  getPermission(): Promise<PermissionStatus>;
  /** The camera preview. Mount it only while the permission is granted and the screen is focused. */
  ScannerView: ComponentType<QrScannerViewProps>;
}
