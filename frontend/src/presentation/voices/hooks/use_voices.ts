import { useCallback, useEffect, useState } from 'react';
import * as v from 'valibot';

import { useAdapters } from '@/adapters/adapters_context';
import { voiceEntriesSchema, type VoiceEntry } from '@/domain/voices/voice_entries';
import type { DeviceValue } from '@/store/device_values';
import { useDeviceValue } from '@/store/hooks/device_hooks';
import type { Services } from '@/store/services';
import { useServices } from '@/store/services_context';

const CACHED_VOICES: DeviceValue<VoiceEntry[] | null> = {
  name: 'voices',
  schema: v.nullable(voiceEntriesSchema),
  defaultValue: null,
};

interface Voices {
  /** Null until the first download on this device. */
  entries: VoiceEntry[] | null;
  hasFailed: boolean;
  /** Never rejects. */
  refresh: () => Promise<void>;
}

async function downloadVoices({ api, deviceValues }: Services): Promise<void> {
  const body = await api.send((client) => client.GET('/voices'));
  await deviceValues.set(CACHED_VOICES, v.parse(voiceEntriesSchema, body));
}

/** Returns the cached entries, and downloads the current ones on mount and on reconnecting. */
export function useVoices(): Voices {
  const services = useServices();
  const { network } = useAdapters();
  const entries = useDeviceValue(CACHED_VOICES);
  const [hasFailed, setHasFailed] = useState(false);

  const refresh = useCallback(
    () =>
      downloadVoices(services).then(
        () => setHasFailed(false),
        () => setHasFailed(true),
      ),
    [services],
  );

  useEffect(() => {
    void refresh();
    return network.subscribe((isOnline) => {
      if (isOnline) void refresh();
    });
  }, [network, refresh]);

  return { entries, hasFailed, refresh };
}
