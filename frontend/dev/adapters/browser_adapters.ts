import type { Adapters } from '@/adapters/adapters';
import { expoAppLifecycle } from '@/adapters/expo/expo_app_lifecycle';
import { parseBuildConfig } from '@/adapters/expo/expo_build_config';
import { expoCipher } from '@/adapters/expo/expo_cipher';
import { expoClipboard } from '@/adapters/expo/expo_clipboard';
import { expoClock } from '@/adapters/expo/expo_clock';
import { expoHttp } from '@/adapters/expo/expo_http';
import { expoImageEditor } from '@/adapters/expo/expo_image_editor';
import { expoLinks } from '@/adapters/expo/expo_links';
import { expoLocalization } from '@/adapters/expo/expo_localization';
import { expoNetwork } from '@/adapters/expo/expo_network';
import { expoStorage } from '@/adapters/expo/expo_storage';

import { BrowserDatePicker } from './browser_date_picker';
import { browserFiles } from './browser_files';
import { createBrowserLayoutDirection } from './browser_layout_direction';
import { browserDocumentPicker, browserPhotoPicker } from './browser_pickers';
import { browserQrScanner } from './browser_qr_scanner';
import { browserReminderScheduler } from './browser_reminder_scheduler';
import { browserSecureStore } from './browser_secure_store';
import { browserExportCache, browserSharing } from './browser_sharing';
import { EXAMPLE_VARIABLES } from './example_variables';
import { readSetting, writeSetting } from './preview_settings';

const DEFAULT_API_URL = 'http://localhost:8000';

async function doNothing(): Promise<void> {}

/** Stands in for a user who allows everything in the system settings and returns to the app. */
async function grantAllPermissions(): Promise<void> {
  writeSetting('cameraPermission', 'granted');
  writeSetting('photosPermission', 'granted');
  writeSetting('notificationPermission', 'granted');
}

/**
 * The phone's adapters wherever their Expo module runs in a browser, and stand-ins for the rest.
 * WebCrypto and the Cache API need a secure context: open the preview on localhost.
 */
export function createBrowserAdapters(): Adapters {
  return {
    DatePicker: BrowserDatePicker,
    appLifecycle: expoAppLifecycle,
    backgroundRefresh: { defineTask: doNothing, register: doNothing, unregister: doNothing },
    buildConfig: parseBuildConfig({
      apiUrl: readSetting('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL,
      feedbackEmail: EXAMPLE_VARIABLES.EXPO_PUBLIC_FEEDBACK_EMAIL,
      socialLinks: EXAMPLE_VARIABLES.EXPO_PUBLIC_SOCIAL_LINKS,
    }),
    cipher: expoCipher,
    clipboard: expoClipboard,
    clock: expoClock,
    documentPicker: browserDocumentPicker,
    exportCache: browserExportCache,
    files: browserFiles,
    haptics: { play: doNothing },
    http: expoHttp,
    imageEditor: expoImageEditor,
    layoutDirection: createBrowserLayoutDirection(),
    links: {
      ...expoLinks,
      composeMail: async (draft) =>
        readSetting('mailApp') !== 'none' && expoLinks.composeMail(draft),
      openSystemSettings: grantAllPermissions,
    },
    localization: expoLocalization,
    network: expoNetwork,
    photoPicker: browserPhotoPicker,
    qrScanner: browserQrScanner,
    reminderScheduler: browserReminderScheduler,
    secureStore: browserSecureStore,
    sharing: browserSharing,
    splashScreen: { hide: doNothing },
    storage: expoStorage,
  };
}
