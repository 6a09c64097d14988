import * as v from 'valibot';

import type { DeviceValue } from '@/store/device_values';
import { createSignedInDevice } from '@test/support/test_device';

const TAGS: DeviceValue<string[]> = { name: 'tags', schema: v.array(v.string()), defaultValue: [] };

describe('device values', () => {
  it('keeps a value across a restart', async () => {
    const device = await createSignedInDevice();
    await device.services.deviceValues.set(TAGS, ['a']);

    await device.restart();

    expect(device.services.deviceValues.get(TAGS)).toEqual(['a']);
  });

  it('applies concurrent updates in order', async () => {
    const { deviceValues } = (await createSignedInDevice()).services;

    await Promise.all(['a', 'b'].map((tag) => deviceValues.update(TAGS, (tags) => [...tags, tag])));

    expect(deviceValues.get(TAGS)).toEqual(['a', 'b']);
  });

  it('returns the default after a removal', async () => {
    const device = await createSignedInDevice();
    await device.services.deviceValues.set(TAGS, ['a']);

    await device.services.deviceValues.remove(TAGS);
    await device.restart();

    expect(device.services.deviceValues.get(TAGS)).toEqual([]);
  });

  it('quarantines a value that fails its schema instead of overwriting it', async () => {
    const { services, adapters } = await createSignedInDevice();
    await services.deviceValues.set({ name: TAGS.name, schema: v.number(), defaultValue: 0 }, 7);
    const oldValues = [...adapters.storage.values.values()];

    await services.deviceValues.update(TAGS, (tags) => [...tags, 'a']);

    expect([...adapters.storage.values.values()]).toEqual(expect.arrayContaining(oldValues));
  });
});
