import { useEffect } from 'react';
import * as v from 'valibot';

import { useFormatter } from '@/i18n/formatter_context';
import type { DeviceValue } from '@/store/device_values';
import { useServices } from '@/store/services_context';

const SAVED_LANGUAGE: DeviceValue<string | null> = {
  name: 'savedAccountLanguage',
  schema: v.nullable(v.string()),
  defaultValue: null,
};

/**
 * Saves the app's language to the account whenever it changes. A request that fails, or that the
 * reload for a new text direction interrupts, is repeated at the next launch.
 */
export function useAccountLanguage(): void {
  const { auth, deviceValues } = useServices();
  const { language } = useFormatter();
  useEffect(() => {
    if (deviceValues.get(SAVED_LANGUAGE) === language) return;
    auth
      .updateAccount({ language })
      .then(() => deviceValues.set(SAVED_LANGUAGE, language))
      .catch(() => undefined);
  }, [auth, deviceValues, language]);
}
