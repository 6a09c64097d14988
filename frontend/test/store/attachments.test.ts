import { DAY_MS, HOUR_MS } from '@/domain/dates/time_units';
import { definePaperDraft } from '@/store/paper_draft';
import { buildDose, DEFAULT_PROFILE_ID } from '@test/builders/record_builders';
import { getUserId, listDoses } from '@test/support/device_state';
import {
  advanceClocks,
  createSharedFamily,
  createSignedInDevice,
  reconnect,
  syncDevices,
  type TestDevice,
} from '@test/support/test_device';

const PHOTO_URI = 'file:///cache/card.jpg';

function countPhotoFiles({ adapters }: TestDevice): number {
  return adapters.files.contents.size;
}

describe('adding a photo', () => {
  it('keeps it across a restart', async () => {
    const device = await createSignedInDevice();
    const attachment = await device.services.attachments.add(DEFAULT_PROFILE_ID, PHOTO_URI);

    await device.restart();

    expect(device.services.attachments.list()).toEqual([attachment]);
    expect(await device.adapters.files.getUri(attachment.localPath)).not.toBeNull();
  });

  it('does not use an imported id in the file path', async () => {
    const { attachments } = (await createSignedInDevice()).services;
    const photo = { id: '../../datasets/1', profileId: DEFAULT_PROFILE_ID, base64: 'AAAA' };

    expect((await attachments.addFromBase64(photo)).localPath).not.toContain('..');
  });

  it('leaves no file when the index cannot be written', async () => {
    const device = await createSignedInDevice();
    device.adapters.storage.writeFaults.failNext();

    await expect(device.services.attachments.add(DEFAULT_PROFILE_ID, PHOTO_URI)).rejects.toThrow();

    expect(countPhotoFiles(device)).toBe(0);
  });
});

describe('a photo', () => {
  /** The member has an hour-old photo, to which `doseCount` synced doses refer. */
  async function createFamilyWithPhoto(doseCount: number) {
    const { owner, member } = await createSharedFamily();
    const photo = await member.services.attachments.add(DEFAULT_PROFILE_ID, PHOTO_URI);
    const doses = Array.from({ length: doseCount }, () => buildDose({ attachmentId: photo.id }));
    await member.services.records.save({ dose: doses });
    await syncDevices(member, owner);
    advanceClocks([owner, member], HOUR_MS);
    return { owner, member, photo, firstDoseId: doses[0]?.id ?? '' };
  }

  /** Deletes the dose and runs the server's erasure 30 days later. */
  async function eraseDose(device: TestDevice, doseId: string): Promise<void> {
    await device.services.records.delete('dose', doseId);
    await device.services.sync.waitUntilIdle();
    advanceClocks([device], 30 * DAY_MS);
    device.server.runRetentionJob();
  }

  it('is deleted when the server erases its last dose', async () => {
    const { owner, member, firstDoseId } = await createFamilyWithPhoto(1);

    await eraseDose(owner, firstDoseId);
    await syncDevices(member);

    expect(countPhotoFiles(member)).toBe(0);
  });

  it('is deleted if no dose ever referred to it', async () => {
    const { member } = await createFamilyWithPhoto(0);

    await syncDevices(member);

    expect(countPhotoFiles(member)).toBe(0);
  });

  it('stays while another dose refers to it', async () => {
    const { owner, member, firstDoseId } = await createFamilyWithPhoto(2);

    await eraseDose(owner, firstDoseId);
    await syncDevices(member);

    expect(countPhotoFiles(member)).toBe(1);
  });

  it("stays when the server refuses its dose's delete", async () => {
    const { owner, member, firstDoseId } = await createFamilyWithPhoto(1);
    member.setOnline(false);
    await member.services.records.delete('dose', firstDoseId);
    await member.services.sync.waitUntilIdle();
    await owner.services.members.changeRole(getUserId(member), 'viewer');

    member.setOnline(true);
    await syncDevices(member);

    expect(countPhotoFiles(member)).toBe(1);
  });

  it("stays when another member's later offline edit revives its dose", async () => {
    const { owner, member, firstDoseId } = await createFamilyWithPhoto(1);
    owner.setOnline(false);
    await member.services.records.delete('dose', firstDoseId);
    await syncDevices(member);
    advanceClocks([owner, member], HOUR_MS);
    await owner.services.records.save({ dose: [{ ...listDoses(owner)[0]!, lot: 'A1' }] });

    await reconnect(owner);
    await syncDevices(member);

    expect(listDoses(member)).toHaveLength(1);
    expect(countPhotoFiles(member)).toBe(1);
  });

  it('stays while an import draft has it as a page', async () => {
    const { member, photo } = await createFamilyWithPhoto(0);
    const pages = [{ attachmentId: photo.id, width: 3, height: 4 }];
    const draft = { rows: [], dateOrder: null, pages };
    await member.services.deviceValues.set(definePaperDraft(DEFAULT_PROFILE_ID), draft);

    await syncDevices(member);

    expect(countPhotoFiles(member)).toBe(1);
  });

  it('stays when a sync ends before its draft is stored', async () => {
    const { member } = await createSharedFamily();
    await member.services.attachments.add(DEFAULT_PROFILE_ID, PHOTO_URI);

    await syncDevices(member);

    expect(countPhotoFiles(member)).toBe(1);
  });

  it('stays while the unreadable value that held its dose awaits a new pull', async () => {
    const { member } = await createFamilyWithPhoto(1);
    const { storage } = member.adapters;
    member.setOnline(false);
    const longDoses = Array.from({ length: 60 }, () => buildDose({ notes: 'ज'.repeat(2000) }));
    storage.writtenKeys.length = 0;
    await member.services.records.save({ dose: longDoses });
    const [firstChunkKey] = storage.writtenKeys;
    storage.values.set(firstChunkKey!, 'damaged');

    await member.restart();

    expect(countPhotoFiles(member)).toBe(1);
  });
});

it('deletes the temporary copies of photos and exports on start', async () => {
  const device = await createSignedInDevice();
  await device.adapters.exportCache.writeText('export.json', '{}');

  await device.restart();

  expect(device.adapters.exportCache.entries.size).toBe(0);
});
