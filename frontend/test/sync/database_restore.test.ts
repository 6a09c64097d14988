import { buildDose, buildProfile } from '@test/builders/record_builders';
import { InMemoryServer } from '@test/fakes/server/in_memory_server';
import { getUserId, getView, listDoses, listProfileNames } from '@test/support/device_state';
import {
  addMemberDevice,
  createSignedInDevice,
  OWNER_EMAIL,
  syncDevices,
} from '@test/support/test_device';

const profile = buildProfile();

async function createOwner() {
  const server = new InMemoryServer({ pageSize: 2, hasLiveUpdates: false });
  return { server, owner: await createSignedInDevice({ server, records: { profile: [profile] } }) };
}

function createNewDevice(server: InMemoryServer) {
  return createSignedInDevice({ server, family: null });
}

describe('after a database restore', () => {
  it('uploads the records that the backup lacks', async () => {
    const { server, owner } = await createOwner();
    const backup = server.createBackup();
    await owner.services.records.save({ dose: [buildDose(), buildDose(), buildDose()] });
    await syncDevices(owner);

    server.restoreBackup(backup);
    await syncDevices(owner);

    expect(listDoses(await createNewDevice(server))).toHaveLength(3);
  });

  it("does not return to the backup's older version", async () => {
    const { server, owner } = await createOwner();
    const backup = server.createBackup();
    await owner.services.records.save({ profile: [{ ...profile, name: 'Newer' }] });
    await syncDevices(owner);

    server.restoreBackup(backup);
    await syncDevices(owner);

    expect(listProfileNames(await createNewDevice(server))).toEqual(['Newer']);
  });

  it('keeps a profile restored that the backup has as deleted, with its pending edit', async () => {
    const { server, owner } = await createOwner();
    await owner.services.records.delete('profile', profile.id);
    await syncDevices(owner);
    const backup = server.createBackup();
    await owner.services.records.restoreProfile(profile.id);
    await syncDevices(owner);

    server.restoreBackup(backup);
    await owner.services.records.save({ profile: [{ ...profile, name: 'Edited' }] });
    await syncDevices(owner);

    expect(listProfileNames(await createNewDevice(server))).toEqual(['Edited']);
  });

  it('keeps what only a viewer holds, and uploads it after a promotion', async () => {
    const { server, owner } = await createOwner();
    const member = await addMemberDevice(owner, { role: 'viewer' });
    const backup = server.createBackup();
    await owner.services.members.changeRole(getUserId(member), 'editor');
    await syncDevices(member);
    await member.services.records.save({ dose: [buildDose()] });
    await syncDevices(member);
    server.restoreBackup(backup);
    await syncDevices(member);

    await owner.services.members.changeRole(getUserId(member), 'editor');
    await syncDevices(member, owner);

    expect(listDoses(owner)).toHaveLength(1);
  });

  it('re-creates a family that is newer than the backup', async () => {
    const server = new InMemoryServer();
    const backup = server.createBackup();
    const owner = await createSignedInDevice({ server, records: { profile: [profile] } });
    server.restoreBackup(backup);
    await syncDevices(owner);

    await owner.signIn(OWNER_EMAIL);

    expect(listProfileNames(await createNewDevice(server))).toEqual([profile.name]);
  });

  it('erases nothing on the device of a member whom the backup lacks', async () => {
    const { server, owner } = await createOwner();
    const member = await addMemberDevice(owner);
    server.database.families.get(getView(owner).summary.id)!.members.delete(getUserId(member));

    await syncDevices(member);

    expect(listProfileNames(member)).toEqual([profile.name]);
    expect(member.services.sync.store.getState().state).toBe('failed');
  });
});
