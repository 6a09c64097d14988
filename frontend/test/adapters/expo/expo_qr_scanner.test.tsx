import { fireEvent, render, screen } from '@testing-library/react-native';

import { expoQrScanner } from '@/adapters/expo/expo_qr_scanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

it('reports each code once while it stays in view', () => {
  const onScan = jest.fn();
  render(<expoQrScanner.ScannerView accessibilityLabel="Scanner" onScan={onScan} />);

  for (const data of ['part 1', 'part 1', 'part 2', 'part 2']) {
    fireEvent(screen.getByLabelText('Scanner'), 'barcodeScanned', { data });
  }

  expect(onScan.mock.calls).toEqual([['part 1'], ['part 2']]);
});
