import { buildId, buildProfile } from '@test/builders/record_builders';
import {
  getStatus,
  getUserId,
  getView,
  listNoticeCodes,
  listProfileNames,
} from '@test/support/device_state';
import { dropResponse, interceptNextRequest } from '@test/support/request_faults';
import { createSharedFamily, createSignedInDevice, syncDevices } from '@test/support/test_device';

const profile = buildProfile();

describe('several families', () => {
  const secondFamily = { id: buildId(), name: 'Grandparents', country: 'DE' };

  it('creates one family when a lost response is retried', async () => {
    const device = await createSignedInDevice({ family: null });
    interceptNextRequest(device, '/families', dropResponse);
    await expect(device.services.families.create(secondFamily)).rejects.toMatchObject({
      code: 'unreachable',
    });

    await device.services.families.create(secondFamily);

    expect(device.server.database.families.size).toBe(1);
  });

  it("keeps each family's profiles apart", async () => {
    const device = await createSignedInDevice({ records: { profile: [profile] } });

    await device.services.families.create(secondFamily);

    expect(listProfileNames(device)).toEqual([]);
  });

  it('keeps a family active that the user never chose, in any order of the storage keys', async () => {
    const firstDevice = await createSignedInDevice();
    await firstDevice.services.families.create(secondFamily);
    const device = await createSignedInDevice({ server: firstDevice.server, family: null });
    const expectedId = getView(device).summary.id;
    const { storage } = device.adapters;
    storage.getAllKeys = async () => [...storage.values.keys()].reverse();

    await device.restart();

    expect(getView(device).summary.id).toBe(expectedId);
  });

  it('remembers the active family across a restart', async () => {
    const device = await createSignedInDevice();
    const firstFamilyId = getView(device).summary.id;
    await device.services.families.create(secondFamily);
    await device.services.families.setActive(firstFamilyId);

    await device.restart();

    expect(getView(device).summary.id).toBe(firstFamilyId);
  });
});

describe('members', () => {
  it("shows a new member the family's profiles", async () => {
    const { member } = await createSharedFamily();

    expect(listProfileNames(member)).toEqual([profile.name]);
  });

  it("shows a new member the family's members", async () => {
    const { member } = await createSharedFamily();

    expect(getView(member).members).toMatchObject([{ role: 'owner' }, { role: 'editor' }]);
  });

  it("changes a member's role on both devices", async () => {
    const { owner, member } = await createSharedFamily();

    await owner.services.members.changeRole(getUserId(member), 'viewer');
    await syncDevices(member);

    expect(getView(owner).members[1]?.role).toBe('viewer');
    expect(getView(member).summary.role).toBe('viewer');
  });

  it('makes the previous owner an editor after an ownership transfer', async () => {
    const { owner, member } = await createSharedFamily();

    await owner.services.members.transferOwnership(getUserId(member));

    expect(getView(owner).summary.role).toBe('editor');
  });

  it('stops listing a cancelled invite', async () => {
    const { members } = (await createSignedInDevice()).services;
    const keptInvite = await members.createInvite('editor');

    await members.cancelInvite(await members.createInvite('viewer'));

    expect(await members.listInvites()).toEqual([keptInvite]);
  });
});

describe('losing a family', () => {
  it("erases a removed member's records and photos", async () => {
    const { owner, member } = await createSharedFamily();
    await member.services.attachments.add(profile.id, 'file:///cache/card.jpg');

    await owner.services.members.remove(getUserId(member));
    await syncDevices(member);

    const storedKeys = [...member.adapters.storage.values.keys()];
    expect(storedKeys.filter((key) => key.includes('families/'))).toEqual([]);
    expect(member.adapters.files.contents.size).toBe(0);
  });

  it('tells a removed member which family it was', async () => {
    const { owner, member } = await createSharedFamily();

    await owner.services.members.remove(getUserId(member));
    await syncDevices(member);

    expect(member.services.notices.list()).toMatchObject([
      { code: 'membership_revoked', familyName: 'Sharma family' },
    ]);
  });

  it('erases a deleted family, with a notice for the other members only', async () => {
    const { owner, member } = await createSharedFamily();

    await owner.services.families.delete();
    await syncDevices(owner, member);

    expect([owner, member].map(getStatus)).toEqual(['needs_family', 'needs_family']);
    expect([owner, member].map(listNoticeCodes)).toEqual([[], ['family_deleted']]);
  });

  it('erases a family that the user leaves, without a notice', async () => {
    const { member } = await createSharedFamily();

    await member.services.families.leave();
    await syncDevices(member);

    expect(getStatus(member)).toBe('needs_family');
    expect(listNoticeCodes(member)).toEqual([]);
  });

  it.each([401, 403, 404, 410])('erases nothing on a bare %i', async (status) => {
    const { member } = await createSharedFamily();
    interceptNextRequest(member, '/sync', async () => new Response('Blocked', { status }));

    await member.services.sync.syncNow();

    expect(getStatus(member)).toBe('ready');
    expect(listProfileNames(member)).toEqual([profile.name]);
  });
});
