import { Platform } from 'react-native';

import type { Adapters } from '@/adapters/adapters';
import { AndroidDatePicker } from '@/adapters/expo/android_date_picker';
import { expoAppLifecycle } from '@/adapters/expo/expo_app_lifecycle';
import { expoBackgroundRefresh } from '@/adapters/expo/expo_background_refresh';
import { readBuildConfig } from '@/adapters/expo/expo_build_config';
import { expoCipher } from '@/adapters/expo/expo_cipher';
import { expoClipboard } from '@/adapters/expo/expo_clipboard';
import { expoClock } from '@/adapters/expo/expo_clock';
import { expoDocumentPicker } from '@/adapters/expo/expo_document_picker';
import { expoExportCache } from '@/adapters/expo/expo_export_cache';
import { expoHaptics } from '@/adapters/expo/expo_haptics';
import { expoHttp } from '@/adapters/expo/expo_http';
import { expoImageEditor } from '@/adapters/expo/expo_image_editor';
import { expoLayoutDirection } from '@/adapters/expo/expo_layout_direction';
import { expoLinks } from '@/adapters/expo/expo_links';
import { expoLocalization } from '@/adapters/expo/expo_localization';
import { expoNetwork } from '@/adapters/expo/expo_network';
import { expoPhotoPicker } from '@/adapters/expo/expo_photo_picker';
import { expoPrivateFiles } from '@/adapters/expo/expo_private_files';
import { expoQrScanner } from '@/adapters/expo/expo_qr_scanner';
import { createExpoReminderScheduler } from '@/adapters/expo/expo_reminder_scheduler';
import { expoSecureStore } from '@/adapters/expo/expo_secure_store';
import { expoSharing } from '@/adapters/expo/expo_sharing';
import { createExpoSplashScreen } from '@/adapters/expo/expo_splash_screen';
import { expoStorage } from '@/adapters/expo/expo_storage';
import { IosDatePicker } from '@/adapters/expo/ios_date_picker';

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
