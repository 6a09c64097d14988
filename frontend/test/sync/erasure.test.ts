import { DAY_MS, MINUTE_MS } from '@/domain/dates/time_units';
import { buildDose, buildProfile } from '@test/builders/record_builders';
import { getView, listDoses, listNoticeCodes, listProfileNames } from '@test/support/device_state';
import {
  advanceClocks,
  createSharedFamily,
  reconnect,
  syncDevices,
  type TestDevice,
} from '@test/support/test_device';

const profile = buildProfile();

/** The profile has one dose. With `hasPhoto`, its photo is on the member's device. */
async function createFamilyWithDose({ hasPhoto = false } = {}) {
  const family = await createSharedFamily();
  const { attachments, records } = family.member.services;
  const photo = hasPhoto ? await attachments.add(profile.id, 'file:///cache/card.jpg') : null;
  await records.save({ dose: [buildDose({ attachmentId: photo?.id ?? null })] });
  await syncDevices(family.member, family.owner);
  advanceClocks([family.owner, family.member], MINUTE_MS);
  return family;
}

/** The member goes offline after learning that the owner deleted the profile. */
async function createFamilyWithDeletedProfile({ hasPhoto = false } = {}) {
  const family = await createFamilyWithDose({ hasPhoto });
  await family.owner.services.records.delete('profile', profile.id);
  await syncDevices(family.owner, family.member);
  family.member.setOnline(false);
  return family;
}

type Family = Awaited<ReturnType<typeof createSharedFamily>>;

async function restartMemberAfter(
  { owner, member, server }: Family,
  dayCount: number,
  isOnline: boolean,
) {
  member.services.stop();
  advanceClocks([owner, member], dayCount * DAY_MS);
  server.runRetentionJob();
  member.setOnline(isOnline);
  await member.restart();
}

function countContent({ services, adapters }: TestDevice) {
  const records = services.records.listAll();
  return {
    profileCount: records.profile.length,
    doseCount: records.dose.length,
    photoCount: adapters.files.contents.size,
  };
}

describe.each([
  ['an online device', true],
  ['an offline device', false],
])('a deleted profile on %s', (_description, isOnline) => {
  it('keeps its records and photos for 29 days', async () => {
    const family = await createFamilyWithDeletedProfile({ hasPhoto: true });

    await restartMemberAfter(family, 29, isOnline);

    expect(countContent(family.member)).toEqual({ profileCount: 1, doseCount: 1, photoCount: 1 });
  });

  it('loses its records after 30 days', async () => {
    const family = await createFamilyWithDeletedProfile();

    await restartMemberAfter(family, 30, isOnline);

    expect(countContent(family.member)).toEqual({ profileCount: 0, doseCount: 0, photoCount: 0 });
  });

  it('leaves its id marked as erased', async () => {
    const family = await createFamilyWithDeletedProfile();

    await restartMemberAfter(family, 30, isOnline);

    expect(family.member.services.records.isErased(profile.id)).toBe(true);
  });

  it('is erased without a notice if it has no unsynced edits', async () => {
    const family = await createFamilyWithDeletedProfile();

    await restartMemberAfter(family, 30, isOnline);

    expect(listNoticeCodes(family.member)).toEqual([]);
  });
});

it('erases the photo of a deleted profile when the server confirms the erasure', async () => {
  const family = await createFamilyWithDeletedProfile({ hasPhoto: true });
  await restartMemberAfter(family, 30, false);

  await reconnect(family.member);

  expect(countContent(family.member)).toEqual({ profileCount: 0, doseCount: 0, photoCount: 0 });
});

describe('a deleted profile that another member restored', () => {
  async function createFamilyWithRestoredProfile({ hasPhoto = false } = {}) {
    const family = await createFamilyWithDeletedProfile({ hasPhoto });
    await family.owner.services.records.restoreProfile(profile.id);
    await syncDevices(family.owner);
    return family;
  }

  it('keeps its photo on a device that was offline for over 30 days', async () => {
    const family = await createFamilyWithRestoredProfile({ hasPhoto: true });
    await restartMemberAfter(family, 31, false);

    await reconnect(family.member);

    expect(countContent(family.member).photoCount).toBe(1);
  });

  it('returns with its records to a device that erased it offline', async () => {
    const family = await createFamilyWithRestoredProfile();
    await restartMemberAfter(family, 31, false);

    await reconnect(family.member);

    expect(listDoses(family.member)).toHaveLength(1);
  });
});

describe('a deleted profile that was restored offline', () => {
  it('is not erased while the device stays offline', async () => {
    const family = await createFamilyWithDeletedProfile();
    await family.member.services.records.restoreProfile(profile.id);

    await restartMemberAfter(family, 30, false);

    expect(listDoses(family.member)).toHaveLength(1);
  });

  it('causes a notice when the restore reaches the server too late', async () => {
    const family = await createFamilyWithDeletedProfile();
    await family.member.services.records.restoreProfile(profile.id);

    await restartMemberAfter(family, 30, true);

    expect(listNoticeCodes(family.member)).toEqual(['profile_erased']);
  });
});

describe('a profile that was deleted offline 30 days ago', () => {
  async function createFamilyWithQueuedDelete() {
    const family = await createFamilyWithDose();
    family.member.setOnline(false);
    await family.member.services.records.delete('profile', profile.id);
    await restartMemberAfter(family, 30, false);
    return family;
  }

  it('stays on the device until the delete is pushed', async () => {
    const { member } = await createFamilyWithQueuedDelete();

    expect(countContent(member)).toEqual({ profileCount: 1, doseCount: 1, photoCount: 0 });
  });

  it('is deleted for the other members after a reconnect', async () => {
    const { owner, member } = await createFamilyWithQueuedDelete();

    await reconnect(member);
    await syncDevices(owner);

    expect(listProfileNames(owner)).toEqual([]);
  });
});

it('erases a deleted profile after 30 days on a device whose session has expired', async () => {
  const family = await createFamilyWithDeletedProfile();
  await family.member.services.session.end('expired');

  await restartMemberAfter(family, 30, true);

  expect(getView(family.member).deletedProfiles).toEqual([]);
});
