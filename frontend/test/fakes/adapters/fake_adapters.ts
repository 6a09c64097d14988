import type { Adapters } from '@/adapters/adapters';

import { FakeDatePicker } from './fake_date_picker';
import { createFakeQrScanner, type FakeQrScanner } from './fake_qr_scanner';
import {
  createFakeServiceAdapters,
  type FakeAdapterOptions,
  type FakeServiceAdapters,
} from './fake_service_adapters';

interface FakeAdapters extends FakeServiceAdapters {
  DatePicker: Adapters['DatePicker'];
  qrScanner: FakeQrScanner;
}

/** One device for screen tests. Render with the same object again to simulate a restart. */
export function createFakeAdapters(options?: FakeAdapterOptions): FakeAdapters {
  const services = createFakeServiceAdapters(options);
  return {
    ...services,
    DatePicker: FakeDatePicker,
    qrScanner: createFakeQrScanner(services.cameraPermission),
  };
}
