import { HOUR_MS } from '@/domain/dates/time_units';
import { LIMITS } from '@/domain/records/limits';
import { buildDose, buildId, buildProfile, buildReaction } from '@test/builders/record_builders';
import {
  getFirstProfile,
  getUserId,
  getView,
  listDoses,
  listNoticeCodes,
  listProfileNames,
} from '@test/support/device_state';
import { interceptNextRequest } from '@test/support/request_faults';
import {
  advanceClocks,
  createSharedFamily,
  reconnect,
  syncDevices,
  type TestDevice,
} from '@test/support/test_device';

const profile = buildProfile();

function renameProfile(device: TestDevice, name: string): Promise<void> {
  return device.services.records.save({ profile: [{ ...profile, name }] });
}

async function reconnectAndSync(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) {
    await reconnect(device);
  }
  await syncDevices(...devices);
}

describe('pushing and pulling', () => {
  it('delivers an offline dose to the other device after a reconnect', async () => {
    const { owner, member } = await createSharedFamily();
    member.setOnline(false);
    await member.services.records.save({ dose: [buildDose({ lot: 'A12' })] });

    await reconnectAndSync(member, owner);

    expect(listDoses(owner)).toMatchObject([{ lot: 'A12' }]);
    expect(getView(member).pendingCount).toBe(0);
  });

  it('pushes more changes than one request holds, and pulls them in pages', async () => {
    const doses = Array.from({ length: 2 * LIMITS.changesPerSyncRequest + 100 }, () => buildDose());

    const { member } = await createSharedFamily({ dose: doses });

    expect(listDoses(member)).toHaveLength(doses.length);
  });

  it('splits changes that exceed the size of one request', async () => {
    const doses = Array.from({ length: 400 }, () => buildDose({ notes: 'ज'.repeat(2000) }));

    const { member } = await createSharedFamily({ dose: doses });

    expect(listDoses(member)).toHaveLength(doses.length);
  });

  it("does not undo another member's edit when a lost response is retried", async () => {
    const { owner, member } = await createSharedFamily();
    member.setOnline(false);
    await renameProfile(member, 'First');
    await member.services.sync.waitUntilIdle();
    interceptNextRequest(member, '/sync', async (sendRequest) => {
      await sendRequest();
      member.setOnline(false);
      return sendRequest();
    });
    await reconnectAndSync(member, owner);
    await renameProfile(owner, 'Second');

    await reconnectAndSync(owner, member);

    expect([owner, member].flatMap(listProfileNames)).toEqual(['Second', 'Second']);
  });

  it('keeps an edit that is made while its record is in flight', async () => {
    const { owner, member } = await createSharedFamily();
    interceptNextRequest(member, '/sync', async (sendRequest) => {
      const response = await sendRequest();
      await renameProfile(member, 'Second');
      return response;
    });

    await renameProfile(member, 'First');
    await syncDevices(member, owner);

    expect(listProfileNames(owner)).toEqual(['Second']);
  });

  it('skips a record type that only a newer app knows', async () => {
    const { member } = await createSharedFamily();
    interceptNextRequest(member, '/sync', async (sendRequest) => {
      const page = await (await sendRequest()).json();
      const records = [
        { type: 'allergy', record: { id: buildId() } },
        { type: 'dose', record: buildDose() },
      ];
      return new Response(JSON.stringify({ ...page, records }));
    });

    await member.services.sync.syncNow();

    expect(listDoses(member)).toHaveLength(1);
  });
});

describe('conflicts', () => {
  it('lets the later edit win, although it arrives first', async () => {
    const { owner, member } = await createSharedFamily();
    member.setOnline(false);
    await renameProfile(member, 'Earlier');
    advanceClocks([owner, member], HOUR_MS);
    await renameProfile(owner, 'Later');

    await reconnectAndSync(owner, member);

    expect([owner, member].flatMap(listProfileNames)).toEqual(['Later', 'Later']);
  });

  it('lets the later edit win on a device whose clock is a day behind', async () => {
    const { owner, member } = await createSharedFamily();
    member.adapters.clock.advanceBy(-24 * HOUR_MS);
    await member.services.sync.syncNow();
    member.setOnline(false);
    await member.restart();
    advanceClocks([owner, member], HOUR_MS);
    await renameProfile(owner, 'Earlier');
    advanceClocks([owner, member], HOUR_MS);
    await renameProfile(member, 'Later');

    await reconnectAndSync(owner, member);

    expect(listProfileNames(owner)).toEqual(['Later']);
  });

  it('does not revive a deleted profile through a stale edit', async () => {
    const { owner, member } = await createSharedFamily();
    member.setOnline(false);
    await owner.services.records.delete('profile', profile.id);
    advanceClocks([owner, member], HOUR_MS);
    await renameProfile(member, 'Stale');

    await reconnectAndSync(owner, member);

    expect([owner, member].flatMap(listProfileNames)).toEqual([]);
  });

  it('shows a dose that arrived after the delete once the profile is restored', async () => {
    const { owner, member } = await createSharedFamily();
    member.setOnline(false);
    await owner.services.records.delete('profile', profile.id);
    await member.services.records.save({ dose: [buildDose()] });
    await reconnectAndSync(owner, member);

    await owner.services.records.restoreProfile(profile.id);
    await syncDevices(owner, member);

    expect([owner, member].map((device) => listDoses(device).length)).toEqual([1, 1]);
  });
});

describe('refused changes', () => {
  const invalidDose = buildDose({ lot: 'x'.repeat(LIMITS.shortTextLength + 1) });

  it("restores the server's version of a demoted member's edit, with a notice", async () => {
    const { owner, member } = await createSharedFamily();
    member.setOnline(false);
    await renameProfile(member, 'Refused');
    await member.services.records.save({ dose: [buildDose()] });
    await owner.services.members.changeRole(getUserId(member), 'viewer');

    await reconnectAndSync(member);

    expect(getFirstProfile(member)).toMatchObject({ profile: { name: profile.name }, doses: [] });
    expect(listNoticeCodes(member)).toEqual(['change_discarded']);
  });

  it('keeps an invalid record visible with its reason', async () => {
    const { owner } = await createSharedFamily({ dose: [invalidDose] });

    expect(listDoses(owner)).toHaveLength(1);
    expect(getView(owner).rejectedChanges).toMatchObject([
      { type: 'dose', code: 'invalid_record' },
    ]);
  });

  it('does not let an invalid record block the others', async () => {
    const validDose = buildDose();

    const { member } = await createSharedFamily({ dose: [invalidDose, validDose] });

    expect(listDoses(member)).toMatchObject([{ id: validDose.id }]);
  });

  it('sends a corrected record, and the records that waited for it', async () => {
    const reaction = buildReaction({ doseId: invalidDose.id });
    const { owner, member } = await createSharedFamily({
      dose: [invalidDose],
      reaction: [reaction],
    });

    await owner.services.records.save({ dose: [{ ...invalidDose, lot: 'A12' }] });
    await syncDevices(owner, member);

    expect(getFirstProfile(member).reactions).toMatchObject([{ id: reaction.id }]);
  });

  it('removes a rejected record that the user discards', async () => {
    const { owner } = await createSharedFamily({ dose: [invalidDose] });

    await owner.services.records.discardRejectedChange(invalidDose.id);

    expect(listDoses(owner)).toEqual([]);
  });
});
