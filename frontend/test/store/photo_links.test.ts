import { DAY_MS, HOUR_MS } from '@/domain/dates/time_units';
import { groupPhotoIds } from '@/domain/records/photo_links';
import { buildDose, buildId, DEFAULT_PROFILE_ID } from '@test/builders/record_builders';
import { listDoses } from '@test/support/device_state';
import {
  addMemberDevice,
  advanceClocks,
  createSharedFamily,
  reconnect,
  syncDevices,
  type TestDevice,
} from '@test/support/test_device';

const SURVIVOR_ID = buildId(11);
const DUPLICATE_ID = buildId(12);
const SECOND_DUPLICATE_ID = buildId(13);

async function addDoseWithPhoto({ services }: TestDevice, id: string): Promise<void> {
  const photo = await services.attachments.add(DEFAULT_PROFILE_ID, 'file:///cache/card.jpg');
  await services.records.save({ dose: [buildDose({ id, attachmentId: photo.id })] });
  await services.sync.waitUntilIdle();
}

function mergeDuplicates({ services }: TestDevice): Promise<void> {
  return services.records.mergeDoses([SURVIVOR_ID, DUPLICATE_ID]);
}

async function editSurvivor(device: TestDevice, changes: object): Promise<void> {
  const survivor = listDoses(device).find(({ id }) => id === SURVIVOR_ID)!;
  await device.services.records.save({ dose: [{ ...survivor, ...changes }] });
}

/** Syncs `device`, then runs the server's erasure of tombstones 30 days later. */
async function eraseTombstones(device: TestDevice, otherDevices: TestDevice[]): Promise<void> {
  await syncDevices(device);
  advanceClocks([device, ...otherDevices], 31 * DAY_MS);
  device.server.runRetentionJob();
}

/** The number of photos on `device` that one of its live doses shows. */
function countReachablePhotos(device: TestDevice): number {
  const { attachments, records } = device.services;
  const links = attachments.listLinks(DEFAULT_PROFILE_ID);
  const photoIdsByDose = groupPhotoIds(records.listDoses(DEFAULT_PROFILE_ID), links);
  const shownIds = listDoses(device).flatMap(({ id }) => [...(photoIdsByDose.get(id) ?? [])]);
  return attachments.list().filter(({ id }) => shownIds.includes(id)).length;
}

describe('two photos on the merging device', () => {
  async function createDuplicates() {
    const { owner } = await createSharedFamily();
    await addDoseWithPhoto(owner, SURVIVOR_ID);
    await addDoseWithPhoto(owner, DUPLICATE_ID);
    return owner;
  }

  it('are reachable at once, without a sync', async () => {
    const owner = await createDuplicates();
    owner.services.sync.disable();

    await mergeDuplicates(owner);

    expect(countReachablePhotos(owner)).toBe(2);
  });

  it('are reachable more than 30 days after the merge', async () => {
    const owner = await createDuplicates();
    await mergeDuplicates(owner);

    await eraseTombstones(owner, []);
    await syncDevices(owner);

    expect(countReachablePhotos(owner)).toBe(2);
  });

  it('are deleted when the server erases the survivor', async () => {
    const owner = await createDuplicates();
    await mergeDuplicates(owner);
    await owner.services.records.delete('dose', SURVIVOR_ID);

    await eraseTombstones(owner, []);
    await syncDevices(owner);

    expect(owner.adapters.files.contents.size).toBe(0);
  });
});

describe("two members' photos", () => {
  async function createDuplicates() {
    const { owner, member } = await createSharedFamily();
    await addDoseWithPhoto(member, DUPLICATE_ID);
    member.setOnline(false);
    await addDoseWithPhoto(owner, SURVIVOR_ID);
    return { owner, member };
  }

  it("are reachable after a merge and a change of the survivor's date", async () => {
    const { owner, member } = await createDuplicates();
    await mergeDuplicates(owner);
    await editSurvivor(owner, { dateGiven: '2026-02-01' });

    await eraseTombstones(owner, [member]);
    await reconnect(member);
    await syncDevices(owner, member);

    expect([owner, member].map(countReachablePhotos)).toEqual([1, 1]);
  });

  it("are reachable on a device that missed a third member's merge for 30 days", async () => {
    const { owner, member } = await createDuplicates();
    const thirdMember = await addMemberDevice(owner, { email: 'nani@example.com' });
    await mergeDuplicates(thirdMember);

    await eraseTombstones(thirdMember, [owner, member]);
    await reconnect(member);
    await syncDevices(owner, member);

    expect([owner, member].map(countReachablePhotos)).toEqual([1, 1]);
  });

  it('are reachable after a concurrent edit overwrites the merged survivor', async () => {
    const { owner, member } = await createDuplicates();
    await reconnect(member);
    member.setOnline(false);
    await mergeDuplicates(owner);
    await syncDevices(owner);
    advanceClocks([owner, member], HOUR_MS);
    await editSurvivor(member, { lot: 'A1' });

    await reconnect(member);
    await syncDevices(owner, member);

    expect([owner, member].map(countReachablePhotos)).toEqual([1, 1]);
  });
});

it("keeps one member's two photos when another merges and changes the survivor's date", async () => {
  const { owner, member } = await createSharedFamily();
  await addDoseWithPhoto(member, SURVIVOR_ID);
  await addDoseWithPhoto(member, DUPLICATE_ID);
  member.setOnline(false);
  await syncDevices(owner);
  await mergeDuplicates(owner);
  await editSurvivor(owner, { dateGiven: '2026-02-01' });

  await syncDevices(owner);
  await reconnect(member);

  expect(countReachablePhotos(member)).toBe(2);
});

it("keeps three members' photos when one merges and changes the survivor's date", async () => {
  const { owner, member } = await createSharedFamily();
  const thirdMember = await addMemberDevice(owner, { email: 'nani@example.com' });
  await addDoseWithPhoto(member, DUPLICATE_ID);
  member.setOnline(false);
  await addDoseWithPhoto(thirdMember, SURVIVOR_ID);
  await addDoseWithPhoto(owner, SECOND_DUPLICATE_ID);
  await owner.services.records.mergeDoses([SURVIVOR_ID, DUPLICATE_ID, SECOND_DUPLICATE_ID]);
  await editSurvivor(owner, { dateGiven: '2026-02-01' });

  await eraseTombstones(owner, [member, thirdMember]);
  await reconnect(member);
  await syncDevices(owner, member, thirdMember);

  expect([owner, member, thirdMember].map(countReachablePhotos)).toEqual([1, 1, 1]);
});

describe('the photo of a dose whose survivor is merged again', () => {
  /** The member has the photos of both merged-away doses, and is offline. */
  async function createMergeChain() {
    const { owner, member } = await createSharedFamily();
    await addDoseWithPhoto(member, SECOND_DUPLICATE_ID);
    await addDoseWithPhoto(member, DUPLICATE_ID);
    member.setOnline(false);
    await addDoseWithPhoto(owner, SURVIVOR_ID);
    await owner.services.records.mergeDoses([DUPLICATE_ID, SECOND_DUPLICATE_ID]);
    await mergeDuplicates(owner);
    return { owner, member };
  }

  it("is reachable after a change of the last survivor's diseases", async () => {
    const { owner, member } = await createMergeChain();
    await editSurvivor(owner, { diseaseIds: ['hepatitis_a', 'hepatitis_b'] });

    await eraseTombstones(owner, [member]);
    await reconnect(member);

    expect(countReachablePhotos(member)).toBe(2);
  });

  it('is deleted when the server erases the last survivor', async () => {
    const { owner, member } = await createMergeChain();
    await owner.services.records.delete('dose', SURVIVOR_ID);

    await eraseTombstones(owner, [member]);
    await reconnect(member);

    expect(member.adapters.files.contents.size).toBe(0);
  });
});

it('keeps the photo of an offline merge whose survivor another member merged away', async () => {
  const { owner, member } = await createSharedFamily({
    dose: [buildDose({ id: SURVIVOR_ID }), buildDose({ id: DUPLICATE_ID })],
  });
  member.setOnline(false);
  await addDoseWithPhoto(member, SECOND_DUPLICATE_ID);
  await member.services.records.mergeDoses([DUPLICATE_ID, SECOND_DUPLICATE_ID]);
  advanceClocks([owner, member], HOUR_MS);
  await mergeDuplicates(owner);
  await editSurvivor(owner, { dateGiven: '2026-02-01' });

  await eraseTombstones(owner, [member]);
  await reconnect(member);

  expect(countReachablePhotos(member)).toBe(1);
});

describe('a linked photo', () => {
  /** The photo is linked to the duplicate, which is then merged. */
  async function createMergedLink() {
    const { owner } = await createSharedFamily({
      dose: [buildDose({ id: SURVIVOR_ID }), buildDose({ id: DUPLICATE_ID })],
    });
    const { attachments } = owner.services;
    const photo = await attachments.add(DEFAULT_PROFILE_ID, 'file:///cache/card.jpg');
    await attachments.addLinks(DEFAULT_PROFILE_ID, [
      { attachmentId: photo.id, doseId: DUPLICATE_ID },
    ]);
    await mergeDuplicates(owner);
    return owner;
  }

  it("is reachable more than 30 days after its dose's merge", async () => {
    const owner = await createMergedLink();

    await eraseTombstones(owner, []);
    await syncDevices(owner);

    expect(countReachablePhotos(owner)).toBe(1);
  });

  it('is deleted with its link when the server erases the survivor', async () => {
    const owner = await createMergedLink();
    await owner.services.records.delete('dose', SURVIVOR_ID);

    await eraseTombstones(owner, []);
    await syncDevices(owner);

    expect(owner.adapters.files.contents.size).toBe(0);
    expect(owner.services.attachments.listLinks(DEFAULT_PROFILE_ID)).toEqual([]);
  });
});

it('deletes the photo of a deleted dose that has a duplicate', async () => {
  const { owner } = await createSharedFamily({ dose: [buildDose({ id: SURVIVOR_ID })] });
  await addDoseWithPhoto(owner, DUPLICATE_ID);
  await owner.services.records.delete('dose', DUPLICATE_ID);

  await eraseTombstones(owner, []);
  await syncDevices(owner);

  expect(owner.adapters.files.contents.size).toBe(0);
});

it("does not show a deleted dose's photo with a dose that is logged afterwards", async () => {
  const { owner } = await createSharedFamily();
  await addDoseWithPhoto(owner, DUPLICATE_ID);
  await owner.services.records.delete('dose', DUPLICATE_ID);
  await syncDevices(owner);

  await owner.services.records.save({ dose: [buildDose({ id: SURVIVOR_ID })] });
  await syncDevices(owner);

  expect(countReachablePhotos(owner)).toBe(0);
});
