import { DAY_MS } from '@/domain/dates/time_units';
import { buildDose, buildProfile } from '@test/builders/record_builders';
import { getStatus, getView, listDoses, listProfileNames } from '@test/support/device_state';
import { dropResponse, interceptNextRequest } from '@test/support/request_faults';
import {
  addMemberDevice,
  createDevice,
  createSignedInDevice,
  MEMBER_EMAIL,
  OWNER_EMAIL,
  reconnect,
  syncDevices,
  type TestDevice,
} from '@test/support/test_device';

const profile = buildProfile();

async function createDeviceWithPendingDose(): Promise<TestDevice> {
  const device = await createSignedInDevice({ records: { profile: [profile] } });
  device.setOnline(false);
  await device.services.records.save({ dose: [buildDose()] });
  await device.services.sync.waitUntilIdle();
  return device;
}

function listUserData({ adapters }: TestDevice): string[] {
  const { storage, secureStore, files, exportCache } = adapters;
  const stores = [storage.values, secureStore.values, files.contents, exportCache.entries];
  return stores.flatMap((store) => [...store.keys()]).filter((key) => key !== 'preferences');
}

describe('signing in', () => {
  it('starts signed out', async () => {
    expect(getStatus(await createDevice())).toBe('signed_out');
  });

  it('needs a family after the first sign-in', async () => {
    expect(getStatus(await createSignedInDevice({ family: null }))).toBe('needs_family');
  });

  it('never asks a member for a new family on a second device', async () => {
    const device = await createDevice({ server: (await createSignedInDevice()).server });
    const statuses = new Set<string>();
    device.services.session.store.subscribe(() => statuses.add(getStatus(device)));

    await device.signIn(OWNER_EMAIL);

    expect([...statuses]).toEqual(['ready']);
  });

  it('offers a retry when the memberships cannot be fetched', async () => {
    const device = await createDevice();
    interceptNextRequest(device, '/me', dropResponse);
    await device.signIn(OWNER_EMAIL);
    expect(device.services.session.store.getState().startupErrorCode).toBe('unreachable');

    await device.start();

    expect(getStatus(device)).toBe('needs_family');
  });

  it('reports a wrong code', async () => {
    const { services } = await createDevice();
    await services.auth.requestCode(OWNER_EMAIL);

    await expect(services.auth.verifyCode(OWNER_EMAIL, 'incorrect')).rejects.toMatchObject({
      code: 'code_invalid',
    });
  });

  it('starts offline from the stored session', async () => {
    const device = await createDeviceWithPendingDose();

    await device.restart();

    expect(getStatus(device)).toBe('ready');
  });

  it('renews a token that is more than a day old', async () => {
    const device = await createSignedInDevice();
    const oldToken = device.services.session.getToken();
    device.adapters.clock.advanceBy(2 * DAY_MS);

    await device.restart();

    expect(device.services.session.getToken()).not.toBe(oldToken);
  });

  it('keeps a changed display name across a restart', async () => {
    const device = await createSignedInDevice();
    await device.services.auth.updateAccount({ displayName: 'Priya S' });
    device.setOnline(false);

    await device.restart();

    expect(device.services.session.store.getState().user?.displayName).toBe('Priya S');
  });
});

describe('an expired session', () => {
  async function createExpiredDevice(): Promise<TestDevice> {
    const device = await createDeviceWithPendingDose();
    device.server.expireSessions();
    await reconnect(device);
    return device;
  }

  it('keeps the queue across a restart', async () => {
    const device = await createExpiredDevice();

    await device.restart();

    expect(getStatus(device)).toBe('session_expired');
    expect(getView(device).pendingCount).toBe(1);
  });

  it('pushes the queue after the next sign-in', async () => {
    const device = await createExpiredDevice();

    await device.signIn(OWNER_EMAIL);

    expect(getView(device).pendingCount).toBe(0);
    expect(listDoses(device)).toHaveLength(1);
  });

  it('shows another user nothing of it', async () => {
    const device = await createExpiredDevice();

    await device.signIn(MEMBER_EMAIL);

    expect(device.services.replicas.getViews()).toEqual([]);
  });
});

describe('a revoked session', () => {
  async function createRevokedDevice(): Promise<TestDevice> {
    const device = await createDeviceWithPendingDose();
    const otherDevice = await createSignedInDevice({ server: device.server, family: null });
    await otherDevice.services.auth.signOutOtherDevices();
    await reconnect(device);
    return device;
  }

  it('hides the data, also after a restart', async () => {
    const device = await createRevokedDevice();
    expect(device.services.replicas.getViews()).toEqual([]);

    await device.restart();

    expect(getStatus(device)).toBe('session_revoked');
    expect(device.services.replicas.getViews()).toEqual([]);
  });

  it('cancels the reminders', async () => {
    const device = await createRevokedDevice();

    expect(device.adapters.reminderScheduler.calls).toContainEqual({ method: 'cancelAll' });
  });

  it('returns the unsynced dose when the same user signs in', async () => {
    const device = await createRevokedDevice();

    await device.signIn(OWNER_EMAIL);

    expect(listDoses(device)).toHaveLength(1);
  });
});

describe('signing out', () => {
  it('counts the pending changes and photos for the warning', async () => {
    const { services } = await createDeviceWithPendingDose();
    await services.attachments.add(profile.id, 'file:///cache/card.jpg');

    expect(services.auth.getSignOutWarning()).toEqual({ pendingChangeCount: 1, photoCount: 1 });
  });

  it('erases records, key, token, photos and exports, also offline', async () => {
    const device = await createDeviceWithPendingDose();
    await device.services.attachments.add(profile.id, 'file:///cache/card.jpg');
    await device.adapters.exportCache.writeText('export.json', '{}');

    await device.services.auth.signOut();

    expect(getStatus(device)).toBe('signed_out');
    expect(listUserData(device)).toEqual([]);
  });

  it('revokes the session on the server', async () => {
    const device = await createSignedInDevice();

    await device.services.auth.signOut();
    await device.services.api.send((client) => client.GET('/health'));

    expect([...device.server.database.sessions.values()]).toMatchObject([{ isRevoked: true }]);
  });

  it('completes an interrupted erasure on the next start', async () => {
    const device = await createDeviceWithPendingDose();
    device.adapters.storage.writeFaults.failNext();
    await expect(device.services.auth.signOut()).rejects.toMatchObject({ code: 'storage_failed' });

    await device.restart();

    expect(listUserData(device)).toEqual([]);
  });

  it('stores nothing of a response that arrives afterwards', async () => {
    const device = await createSignedInDevice({ records: { profile: [profile] } });
    interceptNextRequest(device, '/me', async (sendRequest) => {
      const response = await sendRequest();
      await device.services.auth.signOut();
      await device.services.auth.requestCode(MEMBER_EMAIL);
      await device.services.auth.verifyCode(MEMBER_EMAIL, device.server.getLastCode(MEMBER_EMAIL));
      return response;
    });

    await device.services.sync.syncNow();

    expect(getStatus(device)).toBe('needs_family');
  });
});

describe('deleting the account', () => {
  it("erases a member's device and leaves the family's records", async () => {
    const owner = await createSignedInDevice({ records: { profile: [profile] } });
    const member = await addMemberDevice(owner);

    await member.services.auth.deleteAccount();
    await syncDevices(owner);

    expect(listUserData(member)).toEqual([]);
    expect(listProfileNames(owner)).toEqual([profile.name]);
  });

  it('erases the device when a sync learns of the revocation before the response arrives', async () => {
    const member = await addMemberDevice(await createSignedInDevice());
    interceptNextRequest(member, '/me', async (sendRequest) => {
      const response = await sendRequest();
      await member.services.sync.syncNow();
      return response;
    });

    await member.services.auth.deleteAccount();

    expect(listUserData(member)).toEqual([]);
  });

  it('is refused for an owner, who keeps everything', async () => {
    const owner = await createSignedInDevice();

    await expect(owner.services.auth.deleteAccount()).rejects.toMatchObject({
      code: 'owner_must_hand_over',
    });
    expect(getStatus(owner)).toBe('ready');
  });
});
