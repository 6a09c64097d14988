import { createId } from '@/domain/records/record_ids';
import type { InviteRole } from '@/store/members';
import type { RecordBatch } from '@/store/records';
import { buildProfile } from '@test/builders/record_builders';
import {
  createFakeServiceAdapters,
  type FakeServiceAdapters,
} from '@test/fakes/adapters/fake_service_adapters';
import { InMemoryServer } from '@test/fakes/server/in_memory_server';

import { SimulatedDevice } from './simulated_device';

export type TestDevice<Adapters extends FakeServiceAdapters = FakeServiceAdapters> =
  SimulatedDevice<Adapters>;

export interface DeviceOptions<Adapters> {
  adapters?: Adapters;
  /** By default a new server that shares the device's clock. */
  server?: InMemoryServer;
}

export interface SignedInDeviceOptions<Adapters> extends DeviceOptions<Adapters> {
  email?: string;
  /** Null creates no family: for a new account, or for the second device of an existing one. */
  family?: { name?: string; country?: string } | null;
  records?: RecordBatch;
}

export const OWNER_EMAIL = 'priya@example.com';
export const MEMBER_EMAIL = 'arjun@example.com';

const startedDevices: TestDevice[] = [];

afterEach(() => {
  startedDevices.splice(0).forEach((device) => device.services.stop());
});

/** Returns a started, signed-out device. It is stopped after the test. */
export async function createDevice<Adapters extends FakeServiceAdapters = FakeServiceAdapters>({
  adapters = createFakeServiceAdapters() as Adapters,
  server = new InMemoryServer({ clock: adapters.clock }),
}: DeviceOptions<Adapters> = {}): Promise<TestDevice<Adapters>> {
  const device = new SimulatedDevice(adapters, server);
  startedDevices.push(device);
  await device.start();
  return device;
}

/** Returns the synced device of a family's owner, who has seen the welcome pages. */
export async function createSignedInDevice<
  Adapters extends FakeServiceAdapters = FakeServiceAdapters,
>(options: SignedInDeviceOptions<Adapters> = {}): Promise<TestDevice<Adapters>> {
  const { email = OWNER_EMAIL, family = {}, records } = options;
  const device = await createDevice(options);
  const { services } = device;
  await services.preferences.update({ hasSeenWelcome: true });
  await device.signIn(email);
  if (family) {
    await services.families.create({
      id: createId(),
      name: 'Sharma family',
      country: 'IN',
      ...family,
    });
  }
  if (records) {
    await services.records.save(records);
  }
  await services.sync.syncNow();
  return device;
}

/** Returns the synced device of a new member of `owner`'s active family. */
export async function addMemberDevice<Adapters extends FakeServiceAdapters = FakeServiceAdapters>(
  owner: TestDevice,
  options: { role?: InviteRole; email?: string; adapters?: Adapters } = {},
): Promise<TestDevice<Adapters>> {
  const { role = 'editor', email = MEMBER_EMAIL, adapters } = options;
  const invite = await owner.services.members.createInvite(role);
  const device = await createSignedInDevice({
    server: owner.server,
    adapters,
    email,
    family: null,
  });
  await device.services.families.join(invite.code);
  await syncDevices(device, owner);
  return device;
}

/** Returns the synced devices of a family's owner and an editor. The family has one profile. */
export async function createSharedFamily(records: RecordBatch = {}) {
  const owner = await createSignedInDevice({ records: { profile: [buildProfile()], ...records } });
  return { owner, member: await addMemberDevice(owner), server: owner.server };
}

/** Syncs each device in turn, twice, so that every device has every other's changes. */
export async function syncDevices(...devices: TestDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) {
    await device.services.sync.syncNow();
  }
}

export async function reconnect(device: TestDevice): Promise<void> {
  device.setOnline(true);
  await device.services.sync.waitUntilIdle();
}

export function advanceClocks(devices: readonly TestDevice[], milliseconds: number): void {
  devices.forEach(({ adapters }) => adapters.clock.advanceBy(milliseconds));
}
