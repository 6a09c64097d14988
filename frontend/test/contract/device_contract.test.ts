import { LIMITS } from '@/domain/records/limits';
import { createId } from '@/domain/records/record_ids';
import {
  buildAppointment,
  buildCountryChange,
  buildDose,
  buildPregnancy,
  buildProfile,
  buildReaction,
  buildSkip,
  buildTravelPlan,
} from '@test/builders/record_builders';
import { createFakeServiceAdapters } from '@test/fakes/adapters/fake_service_adapters';
import {
  getFirstProfile,
  getStatus,
  getUserId,
  getView,
  listDoses,
} from '@test/support/device_state';
import { SimulatedDevice, type SignInServer } from '@test/support/simulated_device';

import { createEmail } from './contract_client';
import { apiUrl, server } from './server_under_test';

type Device = SimulatedDevice<ReturnType<typeof createFakeServiceAdapters>, SignInServer>;

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 500;
const devices: Device[] = [];

afterEach(async () => {
  for (const { services } of devices.splice(0)) {
    services.stop();
    await services.sync.waitUntilIdle();
  }
});

async function waitUntil(isMet: () => boolean): Promise<void> {
  for (let pollCount = 0; !isMet() && pollCount < MAX_POLL_COUNT; pollCount++) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

async function signInDevice(email = createEmail()): Promise<Device> {
  const device = new SimulatedDevice(createFakeServiceAdapters({ apiUrl }), server);
  devices.push(device);
  await device.start();
  await device.signIn(email);
  return device;
}

async function createSharedFamily() {
  const [owner, member] = [await signInDevice(), await signInDevice()];
  await owner.services.families.create({ id: createId(), name: 'Sharma family', country: 'IN' });
  await owner.services.records.save({ profile: [buildProfile()] });
  await owner.services.sync.syncNow();
  await member.services.families.join((await owner.services.members.createInvite('editor')).code);
  await member.services.sync.syncNow();
  return { owner, member };
}

describe("the app's services, with live updates only", () => {
  it("delivers a member's dose to the owner", async () => {
    const { owner, member } = await createSharedFamily();

    await member.services.records.save({ dose: [buildDose({ lot: 'A12' })] });
    await waitUntil(() => listDoses(owner).length > 0);

    expect(listDoses(owner)).toMatchObject([{ lot: 'A12' }]);
  });

  it('delivers every record type unchanged', async () => {
    const { owner, member } = await createSharedFamily();
    const dose = buildDose({ notes: '💉'.repeat(LIMITS.noteLength) });
    const batch = {
      dose: [dose],
      skip: [buildSkip()],
      reaction: [buildReaction({ doseId: dose.id })],
      countryChange: [buildCountryChange()],
      pregnancy: [buildPregnancy()],
      appointment: [buildAppointment()],
      travelPlan: [buildTravelPlan()],
    };

    await member.services.records.save(batch);
    await waitUntil(() => listDoses(owner).length > 0);

    const expectedRecords = Object.entries(batch).map(([type, [record]]) => [
      type,
      [{ ...record, updatedAt: expect.any(String) }],
    ]);
    expect(owner.services.records.listAll()).toMatchObject(Object.fromEntries(expectedRecords));
  });

  it('delivers a merge with both reactions', async () => {
    const { owner, member } = await createSharedFamily();
    const doses = [buildDose(), buildDose()];
    await member.services.records.save({
      dose: doses,
      reaction: doses.map(({ id }) => buildReaction({ doseId: id })),
    });
    await member.services.sync.waitUntilIdle();

    await member.services.records.mergeDoses(doses.map(({ id }) => id));
    await waitUntil(() => listDoses(owner).length === 1);

    const doseId = doses[0]!.id;
    expect(getFirstProfile(owner).reactions).toMatchObject([{ doseId }, { doseId }]);
  });

  it('delivers a role change', async () => {
    const { owner, member } = await createSharedFamily();

    await owner.services.members.changeRole(getUserId(member), 'viewer');
    await waitUntil(() => getView(member).summary.role === 'viewer');

    expect(getView(member).summary.role).toBe('viewer');
  });

  it("erases the family from a removed member's device", async () => {
    const { owner, member } = await createSharedFamily();

    await owner.services.members.remove(getUserId(member));
    await waitUntil(() => getStatus(member) !== 'ready');

    expect(getStatus(member)).toBe('needs_family');
  });

  it("erases a deleted family from a member's device", async () => {
    const { owner, member } = await createSharedFamily();

    await owner.services.families.delete();
    await waitUntil(() => getStatus(member) !== 'ready');

    expect(getStatus(member)).toBe('needs_family');
  });

  it('hides the data on a device that another one signs out', async () => {
    const email = createEmail();
    const [lostDevice, keptDevice] = [await signInDevice(email), await signInDevice(email)];

    await keptDevice.services.auth.signOutOtherDevices();
    await waitUntil(() => getStatus(lostDevice) === 'session_revoked');

    expect(getStatus(lostDevice)).toBe('session_revoked');
  });
});
