import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ATTACHMENTS, type Attachment } from '../attachments';
import type { DeviceValue } from '../device_values';
import type { Preferences } from '../preferences';
import { useServices } from '../services_context';

export function usePreferences(): Preferences {
  return useStore(useServices().preferences.store);
}

export function useDeviceValue<Value>(definition: DeviceValue<Value>): Value {
  const { deviceValues } = useServices();
  return useStore(
    deviceValues.store,
    useShallow(() => deviceValues.get(definition)),
  );
}

/** Undefined if the photo is on another device. */
export function useAttachment(attachmentId: string): Attachment | undefined {
  return useDeviceValue(ATTACHMENTS).find(({ id }) => id === attachmentId);
}
