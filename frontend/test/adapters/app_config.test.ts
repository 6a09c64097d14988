import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

const RELEASE_VARIABLES = {
  APP_VARIANT: 'release',
  EXPO_PUBLIC_API_URL: 'https://api.dosekin.test',
  EXPO_PUBLIC_FEEDBACK_EMAIL: 'feedback@dosekin.test',
  EXPO_PUBLIC_SOCIAL_LINKS: '{"Instagram":"https://social.test/dosekin"}',
};

/** Runs every config plugin in memory, as a native build would. */
function introspectConfig(variables: Record<string, string>) {
  return spawnSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', ...variables },
    encoding: 'utf8',
  });
}

function readNativeConfig() {
  return JSON.parse(introspectConfig(RELEASE_VARIABLES).stdout)._internal.modResults;
}

describe('the native configuration', () => {
  let native: ReturnType<typeof readNativeConfig>;
  beforeAll(() => {
    native = readNativeConfig();
  });

  it('asks on iOS for the camera and photos only', () => {
    const usageKeys = Object.keys(native.ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('has no push entitlement', () => {
    expect(native.ios.entitlements).toEqual({});
  });

  it('declares only the background mode of the refresh task', () => {
    expect(native.ios.infoPlist.UIBackgroundModes).toEqual(['processing']);
  });

  it('leaves the layout direction to the app', () => {
    expect(native.ios.infoPlist).not.toHaveProperty('ExpoLocalization_supportsRTL');
  });

  it('declares only the Android permissions in use', () => {
    const permissions: { $: Record<string, string> }[] =
      native.android.manifest.manifest['uses-permission'];
    const names = permissions
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(names.sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('disables the Android cloud backup', () => {
    expect(native.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('raises the Android storage size', () => {
    expect(native.android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '256' }),
    );
  });
});

it('stops a release build without a feedback address', () => {
  const { stderr } = introspectConfig({ ...RELEASE_VARIABLES, EXPO_PUBLIC_FEEDBACK_EMAIL: '' });

  expect(stderr).toContain('EXPO_PUBLIC_FEEDBACK_EMAIL');
});
