import { DAY_MS } from '@/domain/dates/time_units';
import { buildDose, buildProfile } from '@test/builders/record_builders';
import { listNoticeCodes } from '@test/support/device_state';
import { addMemberDevice, createSignedInDevice, syncDevices } from '@test/support/test_device';

const profile = buildProfile();

/** Returns a member who has gone offline after learning that the owner deleted the profile. */
async function deleteProfile() {
  const owner = await createSignedInDevice({
    records: { profile: [profile], dose: [buildDose()] },
  });
  const member = await addMemberDevice(owner);
  await member.services.attachments.add(profile.id, 'file:///cache/card.jpg');
  await owner.services.records.delete('profile', profile.id);
  await syncDevices(owner, member);
  member.setOnline(false);

  async function reconnectAfter(dayCount: number): Promise<void> {
    [owner, member].forEach(({ adapters }) => adapters.clock.advanceBy(dayCount * DAY_MS));
    owner.server.runRetentionJob();
    member.setOnline(true);
    await member.restart();
  }

  return { member, reconnectAfter };
}

describe('erasure after 30 days', () => {
  it('keeps the records and photos until then', async () => {
    const { member, reconnectAfter } = await deleteProfile();

    await reconnectAfter(29);

    expect(member.services.records.listAll().dose).toHaveLength(1);
    expect(member.services.attachments.list()).toHaveLength(1);
  });

  it('erases the records and photos, and keeps only the id', async () => {
    const { member, reconnectAfter } = await deleteProfile();

    await reconnectAfter(30);

    expect(member.services.records.listAll()).toMatchObject({ profile: [], dose: [] });
    expect(member.adapters.files.contents.size).toBe(0);
    expect(member.services.records.isErased(profile.id)).toBe(true);
  });

  it('shows no notice to a member without unsynced edits', async () => {
    const { member, reconnectAfter } = await deleteProfile();

    await reconnectAfter(30);

    expect(listNoticeCodes(member)).toEqual([]);
  });

  it('shows a notice when an offline restore reaches the server too late', async () => {
    const { member, reconnectAfter } = await deleteProfile();
    await member.services.records.restoreProfile(profile.id);

    await reconnectAfter(30);

    expect(listNoticeCodes(member)).toEqual(['profile_erased']);
  });
});
