import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

/** Android 9: the last version on which expo-image-picker's camera needs the storage permission. */
const LAST_STORAGE_PERMISSION_SDK = '28';

/** expo-notifications adds the push entitlement; reminders are local. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

/** expo-task-manager adds the `fetch` mode; expo-background-task uses only `processing`. */
function withoutBackgroundFetch(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ['processing'];
    return mod;
  });
}

function withLimitedStoragePermission(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    for (const { $: attributes } of mod.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
        Object.assign(attributes, { 'android:maxSdkVersion': LAST_STORAGE_PERMISSION_SDK });
      }
    }
    return mod;
  });
}

export default function withUnusedCapabilitiesRemoved(config: ExpoConfig): ExpoConfig {
  return withLimitedStoragePermission(withoutBackgroundFetch(withoutPushEntitlement(config)));
}
