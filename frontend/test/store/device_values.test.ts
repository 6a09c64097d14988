import * as v from 'valibot';

import type { DeviceValue } from '@/store/device_values';
import { DEFAULT_PROFILE_ID } from '@test/builders/record_builders';
import { createDevice, createSignedInDevice } from '@test/support/test_device';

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

  it('keeps a value that fails its schema aside instead of overwriting it', async () => {
    const { services, adapters } = await createSignedInDevice();
    await services.deviceValues.set({ name: TAGS.name, schema: v.number(), defaultValue: 0 }, 7);
    const oldValues = [...adapters.storage.values.values()];

    await services.deviceValues.update(TAGS, (tags) => [...tags, 'a']);

    expect([...adapters.storage.values.values()]).toEqual(expect.arrayContaining(oldValues));
  });
});

describe('attachments', () => {
  it('finds a photo after a restart', async () => {
    const device = await createSignedInDevice();
    const attachment = await device.services.attachments.add(
      DEFAULT_PROFILE_ID,
      'file:///card.jpg',
    );

    await device.restart();

    expect(device.services.attachments.find(attachment.id)).toEqual(attachment);
    expect(await device.adapters.files.getUri(attachment.localPath)).not.toBeNull();
  });

  it('does not use an imported id in the file path', async () => {
    const { attachments } = (await createSignedInDevice()).services;
    const photo = { id: '../../datasets/1', profileId: DEFAULT_PROFILE_ID, base64: 'AAAA' };

    expect((await attachments.addFromBase64(photo)).localPath).not.toContain('..');
  });
});

describe('preferences', () => {
  it('keeps them across a restart without a sign-in', async () => {
    const device = await createDevice();
    await device.services.preferences.update({ language: 'ar' });

    await device.restart();

    expect(device.services.preferences.store.getState().language).toBe('ar');
  });
});

describe('notices', () => {
  it('shows a repeated event once, until it is dismissed', async () => {
    const { notices } = (await createSignedInDevice()).services;
    await notices.add('change_discarded');
    await notices.add('change_discarded');

    await notices.dismiss(notices.list()[0]!.id);

    expect(notices.list()).toEqual([]);
  });
});
