import { MAX_CHUNK_BYTES } from '@/store/persistence/chunks';
import { buildDose, buildId, buildProfile } from '@test/builders/record_builders';
import {
  getStatus,
  getUserId,
  getView,
  listDoses,
  listNoticeCodes,
  listProfileNames,
} from '@test/support/device_state';
import { createSignedInDevice, OWNER_EMAIL, type TestDevice } from '@test/support/test_device';

const profile = buildProfile();
const sibling = buildProfile({ id: buildId(), name: 'Ravi' });
const BASE64_GROWTH = 4 / 3;
const CIPHER_OVERHEAD_BYTES = 100;

function buildLongDoses(length: number) {
  return Array.from({ length }, () => buildDose({ notes: 'ज'.repeat(2000) }));
}

function listStoredKeys(device: TestDevice, pattern: RegExp): string[] {
  return [...device.adapters.storage.values.keys()].filter((key) => pattern.test(key));
}

/** Saves a dose offline and returns the storage keys that the save wrote. */
async function saveDoseOffline(device: TestDevice, dose = buildDose()): Promise<string[]> {
  device.setOnline(false);
  const { writtenKeys } = device.adapters.storage;
  writtenKeys.length = 0;
  await device.services.records.save({ dose: [dose] });
  return [...writtenKeys];
}

describe('encryption', () => {
  it('leaves nothing readable about a profile in AsyncStorage', async () => {
    const dose = buildDose({ clinic: 'Lakeside clinic' });
    const device = await createSignedInDevice({ records: { profile: [profile], dose: [dose] } });
    await device.services.attachments.add(profile.id, 'file:///cache/card.jpg');

    const storedText = [...device.adapters.storage.values]
      .flatMap(([key, value]) => [key, value, Buffer.from(value, 'base64').toString()])
      .join('\n');

    const secrets = [
      `"${profile.name}"`,
      profile.birthDate,
      'hepatitis',
      'Lakeside',
      'Sharma',
      OWNER_EMAIL,
    ];
    expect(secrets.filter((secret) => storedText.includes(secret))).toEqual([]);
  });

  it('retries a secure store that is briefly unreadable', async () => {
    const device = await createSignedInDevice();
    device.adapters.secureStore.readFaults.failNext(2);

    await device.restart();

    expect(getStatus(device)).toBe('ready');
  });

  it('never replaces a key that it could not read', async () => {
    const device = await createSignedInDevice({ records: { profile: [profile] } });
    device.setOnline(false);
    device.adapters.secureStore.readFaults.failNext(3, 1);
    await device.restart();
    expect(getStatus(device)).toBe('startup_error');

    await device.start();

    expect(listProfileNames(device)).toEqual([profile.name]);
  });
});

describe('layout', () => {
  it('rewrites one value for one edit', async () => {
    const device = await createSignedInDevice({ records: { profile: [profile, sibling] } });

    expect(await saveDoseOffline(device)).toHaveLength(1);
  });

  it('splits a large profile into values of at most 256 KB', async () => {
    const device = await createSignedInDevice({
      records: { profile: [profile], dose: buildLongDoses(150) },
    });

    const sizes = [...device.adapters.storage.values.values()].map((value) => value.length);

    expect(Math.max(...sizes)).toBeLessThan(
      MAX_CHUNK_BYTES * BASE64_GROWTH + CIPHER_OVERHEAD_BYTES,
    );
  });

  it('reads a split profile back whole', async () => {
    const device = await createSignedInDevice({ records: { profile: [profile] } });
    device.setOnline(false);
    await device.services.records.save({ dose: buildLongDoses(150) });

    await device.restart();

    expect(listDoses(device)).toHaveLength(150);
  });

  it('rewrites one value for an edit in a split profile', async () => {
    const doses = buildLongDoses(150);
    const device = await createSignedInDevice({ records: { profile: [profile], dose: doses } });

    expect(await saveDoseOffline(device, { ...doses[0]!, notes: null })).toHaveLength(1);
  });
});

describe('an interrupted save', () => {
  const batch = { dose: [buildDose(), buildDose({ profileId: sibling.id })] };

  async function interruptSave(successfulWriteCount: number): Promise<TestDevice> {
    const device = await createSignedInDevice({ records: { profile: [profile, sibling] } });
    device.setOnline(false);
    device.adapters.storage.writeFaults.failNext(Infinity, successfulWriteCount);
    await device.services.records.save(batch).catch(() => undefined);
    device.adapters.storage.writeFaults.failNext(0);
    await device.restart();
    return device;
  }

  it.each([0, 1, 2])('leaves none of the batch after %i writes', async (writeCount) => {
    expect(listDoses(await interruptSave(writeCount))).toHaveLength(0);
  });

  it('leaves the whole batch once the manifest is written', async () => {
    expect(listDoses(await interruptSave(3))).toHaveLength(2);
  });

  it('leaves no unused value after the next start', async () => {
    const device = await interruptSave(2);

    const manifestAndPartitionCount = 4;
    expect(listStoredKeys(device, /families\//)).toHaveLength(manifestAndPartitionCount);
  });
});

describe('unreadable values', () => {
  async function createDeviceWithoutKey() {
    const device = await createSignedInDevice({ records: { profile: [profile] } });
    const oldValues = listStoredKeys(device, /^users\//).map((key) =>
      device.adapters.storage.values.get(key),
    );
    device.adapters.secureStore.values.delete(`encryption-key.${getUserId(device)}`);
    await device.restart();
    return { device, oldValues };
  }

  it('quarantines them when the key is missing', async () => {
    const { device, oldValues } = await createDeviceWithoutKey();

    expect([...device.adapters.storage.values.values()]).toEqual(expect.arrayContaining(oldValues));
  });

  it('pulls the family again when the key is missing, with a notice', async () => {
    const { device } = await createDeviceWithoutKey();

    expect(listProfileNames(device)).toEqual([profile.name]);
    expect(listNoticeCodes(device)).toEqual(['store_recovered']);
  });

  it("pulls one damaged profile again and keeps the other's pending edit", async () => {
    const device = await createSignedInDevice({ records: { profile: [profile, sibling] } });
    await saveDoseOffline(device, buildDose({ profileId: sibling.id }));
    const [damagedKey] = await saveDoseOffline(device);
    device.adapters.storage.values.set(damagedKey!, 'damaged');
    device.setOnline(true);
    device.services.stop();

    await device.restart();

    expect(getView(device).profiles).toMatchObject([
      { doses: [] },
      { doses: [{ profileId: sibling.id }] },
    ]);
  });
});
