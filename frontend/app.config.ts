import type { ExpoConfig } from 'expo/config';

import permissionTexts from './assets/permission_texts.json';
import packageManifest from './package.json';

const APPLICATION_ID = 'app.dosekin';
const COLORS = { brand: '#2C77A5', brandOnDark: '#5FA7D1', page: '#FFF9F1', darkPage: '#0F1A22' };

const locales = Object.fromEntries(
  Object.entries(permissionTexts).map(([language, texts]) => [language, { ios: texts }]),
);

const cameraOptions = {
  cameraPermission: permissionTexts.en.NSCameraUsageDescription,
  microphonePermission: false,
};

const config: ExpoConfig = {
  name: 'Dosekin',
  slug: 'dosekin',
  version: packageManifest.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: COLORS.brand,
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // The app uses only the system's TLS and CryptoKit.
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive_icon.png',
      monochromeImage: './assets/monochrome_icon.png',
      backgroundColor: COLORS.brand,
    },
    // Shared preferences hold the pending reminders, with names, in clear text.
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    './plugins/with_release_check.ts',
    // Mods run in reverse order, so this one sees what the plugins below have added.
    './plugins/with_unused_capabilities_removed.ts',
    './plugins/with_device_storage.ts',
    ['./plugins/with_android_accent.ts', { light: COLORS.brand, dark: COLORS.brandOnDark }],
    ['expo-camera', { ...cameraOptions, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      { ...cameraOptions, photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    // No `supportsRTL`: on iOS it resets the direction to the system language's on every launch.
    'expo-localization',
    ['expo-notifications', { icon: './assets/notification_icon.png', color: COLORS.brand }],
    'expo-background-task',
    [
      'expo-splash-screen',
      {
        image: './assets/splash_icon.png',
        imageWidth: 180,
        backgroundColor: COLORS.page,
        dark: { image: './assets/splash_icon.png', backgroundColor: COLORS.darkPage },
      },
    ],
  ],
};

export default config;
