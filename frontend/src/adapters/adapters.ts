import type { ComponentType } from 'react';

import type { AppLifecycle } from '@/adapters/app_lifecycle';
import type { BackgroundRefresh } from '@/adapters/background_refresh';
import type { BuildConfig } from '@/adapters/build_config';
import type { Cipher } from '@/adapters/cipher';
import type { Clipboard } from '@/adapters/clipboard';
import type { Clock } from '@/adapters/clock';
import type { DatePickerProps } from '@/adapters/date_picker';
import type { DocumentPicker } from '@/adapters/document_picker';
import type { ExportCache } from '@/adapters/export_cache';
import type { Haptics } from '@/adapters/haptics';
import type { Http } from '@/adapters/http';
import type { ImageEditor } from '@/adapters/image_editor';
import type { KeyValueStorage } from '@/adapters/key_value_storage';
import type { LayoutDirection } from '@/adapters/layout_direction';
import type { Links } from '@/adapters/links';
import type { Localization } from '@/adapters/localization';
import type { Network } from '@/adapters/network';
import type { PhotoPicker } from '@/adapters/photo_picker';
import type { PrivateFiles } from '@/adapters/private_files';
import type { QrScanner } from '@/adapters/qr_scanner';
import type { ReminderScheduler } from '@/adapters/reminder_scheduler';
import type { SecureStore } from '@/adapters/secure_store';
import type { Sharing } from '@/adapters/sharing';
import type { SplashScreen } from '@/adapters/splash_screen';

/** The device services that need no React tree. */
export interface ServiceAdapters {
  appLifecycle: AppLifecycle;
  backgroundRefresh: BackgroundRefresh;
  buildConfig: BuildConfig;
  cipher: Cipher;
  clipboard: Clipboard;
  clock: Clock;
  documentPicker: DocumentPicker;
  exportCache: ExportCache;
  files: PrivateFiles;
  haptics: Haptics;
  http: Http;
  imageEditor: ImageEditor;
  layoutDirection: LayoutDirection;
  links: Links;
  localization: Localization;
  network: Network;
  photoPicker: PhotoPicker;
  reminderScheduler: ReminderScheduler;
  secureStore: SecureStore;
  sharing: Sharing;
  splashScreen: SplashScreen;
  storage: KeyValueStorage;
}

/** Every device service that the app uses. The entry point passes an implementation to `App`. */
export interface Adapters extends ServiceAdapters {
  DatePicker: ComponentType<DatePickerProps>;
  qrScanner: QrScanner;
}
