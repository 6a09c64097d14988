import type { PermissionStatus } from '@/adapters/permission';

type SettingName = 'apiUrl' | 'direction' | 'mailApp' | 'reminders' | PermissionName;
type PermissionName = 'cameraPermission' | 'photosPermission' | 'notificationPermission';

/** Settings live in `localStorage` under `preview.<name>`, where a browser test can preset them. */
export function readSetting(name: SettingName): string | null {
  return localStorage.getItem(`preview.${name}`);
}

export function writeSetting(name: SettingName, value: string): void {
  localStorage.setItem(`preview.${name}`, value);
}

export function getPermission(name: PermissionName): PermissionStatus {
  const status = readSetting(name);
  return status === 'granted' || status === 'denied' ? status : 'undetermined';
}

/** Grants the permission unless it is preset to `denied`. */
export function requestPermission(name: PermissionName): PermissionStatus {
  if (getPermission(name) === 'undetermined') {
    writeSetting(name, 'granted');
  }
  return getPermission(name);
}

/** Listens for a `preview:<name>` event on `window`, whose `detail` is a string. */
export function subscribeToPreviewEvent(
  name: 'scan' | 'reminderTap',
  listener: (detail: string) => void,
): () => void {
  const handleEvent = (event: Event): void => listener((event as CustomEvent<string>).detail);
  window.addEventListener(`preview:${name}`, handleEvent);
  return () => window.removeEventListener(`preview:${name}`, handleEvent);
}
