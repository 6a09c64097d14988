import type { ComponentType } from 'react';

import type { AppLifecycle } from './app_lifecycle';
import type { BackgroundRefresh } from './background_refresh';
import type { BuildConfig } from './build_config';
import type { Cipher } from './cipher';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { DatePickerProps } from './date_picker';
import type { DocumentPicker } from './document_picker';
import type { ExportCache } from './export_cache';
import type { Haptics } from './haptics';
import type { Http } from './http';
import type { ImageEditor } from './image_editor';
import type { KeyValueStorage } from './key_value_storage';
import type { LayoutDirection } from './layout_direction';
import type { Links } from './links';
import type { Localization } from './localization';
import type { Network } from './network';
import type { PhotoPicker } from './photo_picker';
import type { PrivateFiles } from './private_files';
import type { QrScanner } from './qr_scanner';
import type { ReminderScheduler } from './reminder_scheduler';
import type { SecureStore } from './secure_store';
import type { Sharing } from './sharing';
import type { SplashScreen } from './splash_screen';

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
