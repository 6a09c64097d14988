import type { ServiceAdapters } from '@/adapters/adapters';
import type { Http } from '@/adapters/http';

import {
  createFakeAppLifecycle,
  createFakeBackgroundRefresh,
  createFakeClock,
  createFakeLayoutDirection,
  createFakeLocalization,
  createFakeNetwork,
} from './fake_environment';
import { createFakeExportCache, createFakeFiles } from './fake_files';
import { createFakeHttp } from './fake_http';
import {
  createFakeClipboard,
  createFakeHaptics,
  createFakeLinks,
  createFakeSharing,
  createFakeSplashScreen,
} from './fake_outputs';
import { createFakePermission } from './fake_permission';
import { createFakeDocumentPicker, createFakePhotoServices } from './fake_pickers';
import { createFakeReminderScheduler } from './fake_reminder_scheduler';
import { createFakeSecureStore, createFakeStorage } from './fake_storage';
import { nodeCipher } from './node_cipher';

export interface FakeAdapterOptions {
  /** The clock's initial time, as an ISO 8601 instant. */
  now?: string;
  /** Answers HTTP and WebSocket calls while the fake network is online. */
  server?: Http;
  apiUrl?: string;
}

export type FakeServiceAdapters = ReturnType<typeof createFakeServiceAdapters>;

/** One device's services, in memory. Imports no React Native, so Node tests can use it. */
export function createFakeServiceAdapters({
  now = '2027-01-11T12:00:00Z',
  server,
  apiUrl = 'https://api.dosekin.test',
}: FakeAdapterOptions = {}) {
  const clock = createFakeClock(now);
  const network = createFakeNetwork();
  const exportCache = createFakeExportCache();
  const cameraPermission = createFakePermission();
  const services = {
    ...createFakePhotoServices(cameraPermission),
    appLifecycle: createFakeAppLifecycle(),
    backgroundRefresh: createFakeBackgroundRefresh(),
    buildConfig: {
      apiUrl,
      feedbackEmail: 'feedback@dosekin.test',
      socialLinks: [{ name: 'Instagram', url: 'https://social.test/dosekin' }],
      version: '1.0.0',
    },
    cipher: nodeCipher,
    clipboard: createFakeClipboard(),
    clock,
    documentPicker: createFakeDocumentPicker(),
    exportCache,
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    http: createFakeHttp(network, server),
    layoutDirection: createFakeLayoutDirection(),
    links: createFakeLinks(),
    localization: createFakeLocalization(),
    network,
    reminderScheduler: createFakeReminderScheduler(clock),
    secureStore: createFakeSecureStore(),
    sharing: createFakeSharing(exportCache),
    splashScreen: createFakeSplashScreen(),
    storage: createFakeStorage(),
  } satisfies ServiceAdapters;
  return { ...services, cameraPermission };
}
