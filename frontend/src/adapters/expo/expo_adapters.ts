import { Platform } from 'react-native';

import type { Adapters } from '../adapters';
import { AndroidDatePicker } from './android_date_picker';
import { expoAppLifecycle } from './expo_app_lifecycle';
import { expoBackgroundRefresh } from './expo_background_refresh';
import { readBuildConfig } from './expo_build_config';
import { expoCipher } from './expo_cipher';
import { expoClipboard } from './expo_clipboard';
import { expoClock } from './expo_clock';
import { expoDocumentPicker } from './expo_document_picker';
import { expoExportCache } from './expo_export_cache';
import { expoHaptics } from './expo_haptics';
import { expoHttp } from './expo_http';
import { expoImageEditor } from './expo_image_editor';
import { expoLayoutDirection } from './expo_layout_direction';
import { expoLinks } from './expo_links';
import { expoLocalization } from './expo_localization';
import { expoNetwork } from './expo_network';
import { expoPhotoPicker } from './expo_photo_picker';
import { expoPrivateFiles } from './expo_private_files';
import { expoQrScanner } from './expo_qr_scanner';
import { createExpoReminderScheduler } from './expo_reminder_scheduler';
import { expoSecureStore } from './expo_secure_store';
import { expoSharing } from './expo_sharing';
import { createExpoSplashScreen } from './expo_splash_screen';
import { expoStorage } from './expo_storage';
import { IosDatePicker } from './ios_date_picker';

/** Call once, at module scope of the entry file: it holds the splash screen and handles notifications. */
export function createExpoAdapters(): Adapters {
  return {
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    appLifecycle: expoAppLifecycle,
    backgroundRefresh: expoBackgroundRefresh,
    buildConfig: readBuildConfig(),
    cipher: expoCipher,
    clipboard: expoClipboard,
    clock: expoClock,
    documentPicker: expoDocumentPicker,
    exportCache: expoExportCache,
    files: expoPrivateFiles,
    haptics: expoHaptics,
    http: expoHttp,
    imageEditor: expoImageEditor,
    layoutDirection: expoLayoutDirection,
    links: expoLinks,
    localization: expoLocalization,
    network: expoNetwork,
    photoPicker: expoPhotoPicker,
    qrScanner: expoQrScanner,
    reminderScheduler: createExpoReminderScheduler(),
    secureStore: expoSecureStore,
    sharing: expoSharing,
    splashScreen: createExpoSplashScreen(),
    storage: expoStorage,
  };
}
