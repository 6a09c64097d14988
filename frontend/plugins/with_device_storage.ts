import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  withAppDelegate,
  withGradleProperties,
} from 'expo/config-plugins';

/** The default of 6 MB is too small for a family at the record limits. */
const ANDROID_DATABASE_SIZE_MB = 256;

const SWIFT_BACKUP_EXCLUSION = `\
    if var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? documentsUrl.setResourceValues(resourceValues)
    }`;

function withAndroidDatabaseSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_DATABASE_SIZE_MB),
    );
    return mod;
  });
}

/** iOS copies the document directory, which holds the photos of paper cards, to iCloud by default. */
function withIosBackupExclusion(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: SWIFT_BACKUP_EXCLUSION,
      tag: 'backup-exclusion',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
}

export default function withDeviceStorage(config: ExpoConfig): ExpoConfig {
  return withIosBackupExclusion(withAndroidDatabaseSize(config));
}
