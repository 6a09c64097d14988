import { LIMITS } from '@/domain/records/limits';
import type { RecordBatch } from '@/store/records';
import { buildDose, buildId, buildProfile, buildReaction } from '@test/builders/record_builders';
import { getFirstProfile, getView, listDoses, listProfileNames } from '@test/support/device_state';
import { addMemberDevice, createSignedInDevice } from '@test/support/test_device';

const profile = buildProfile();

async function createOfflineDevice(records: RecordBatch = {}) {
  const device = await createSignedInDevice({ records: { profile: [profile], ...records } });
  device.setOnline(false);
  return device;
}

describe('saving', () => {
  it('keeps an offline dose across a restart', async () => {
    const device = await createOfflineDevice();

    await device.services.records.save({ dose: [buildDose({ lot: 'A12' })] });
    await device.restart();

    expect(listDoses(device)).toMatchObject([{ lot: 'A12' }]);
    expect(getView(device).pendingCount).toBe(1);
  });

  it('removes NUL characters from text', async () => {
    const device = await createOfflineDevice();

    await device.services.records.save({ dose: [buildDose({ lot: 'A\u000012' })] });

    expect(listDoses(device)).toMatchObject([{ lot: 'A12' }]);
  });

  it('stamps a record with the current time', async () => {
    const device = await createOfflineDevice();
    device.adapters.clock.setTime('2027-02-03T04:05:06.000Z');

    await device.services.records.save({ dose: [buildDose()] });

    expect(listDoses(device)[0]?.updatedAt).toBe('2027-02-03T04:05:06.000Z');
  });

  it('stamps an edit later than the edited version when the clock was set back', async () => {
    const device = await createOfflineDevice();
    const editedStamp = getFirstProfile(device).profile.updatedAt;
    device.adapters.clock.setTime('2020-01-01T00:00:00Z');

    await device.services.records.save({ profile: [{ ...profile, name: 'Asha S' }] });

    expect(getFirstProfile(device).profile.updatedAt > editedStamp).toBe(true);
  });

  it('keeps both of two saves that start together', async () => {
    const device = await createOfflineDevice();
    const { records } = device.services;

    await Promise.all([
      records.save({ dose: [buildDose()] }),
      records.save({ dose: [buildDose()] }),
    ]);
    await device.restart();

    expect(listDoses(device)).toHaveLength(2);
  });

  it('keeps the identity of the profiles that an edit does not touch', async () => {
    const sibling = buildProfile({ id: buildId(), name: 'Ravi' });
    const device = await createOfflineDevice({ profile: [profile, sibling] });
    const siblingRecords = getView(device).profiles[1];

    await device.services.records.save({ dose: [buildDose()] });

    expect(getView(device).profiles[1]).toBe(siblingRecords);
  });

  it('reports a failed write and shows no change', async () => {
    const device = await createOfflineDevice();
    device.adapters.storage.writeFaults.failNext();

    const saving = device.services.records.save({ dose: [buildDose()] });

    await expect(saving).rejects.toMatchObject({ code: 'storage_failed' });
    expect(listDoses(device)).toEqual([]);
  });

  it('renames the family offline', async () => {
    const device = await createOfflineDevice();

    await device.services.records.updateFamily({ name: 'The Sharmas' });

    expect(getView(device).summary.name).toBe('The Sharmas');
  });
});

describe('refusals', () => {
  it("refuses a viewer's edit", async () => {
    const viewer = await addMemberDevice(await createSignedInDevice(), { role: 'viewer' });

    const saving = viewer.services.records.save({ profile: [profile] });

    await expect(saving).rejects.toMatchObject({ code: 'read_only' });
  });

  it('saves nothing of a batch that holds an invalid record', async () => {
    const device = await createOfflineDevice();

    const saving = device.services.records.save({
      dose: [buildDose(), buildDose({ doseNumber: NaN })],
    });

    await expect(saving).rejects.toMatchObject({ code: 'invalid_record' });
    expect(listDoses(device)).toEqual([]);
  });

  it('refuses a note past the limit', async () => {
    const device = await createOfflineDevice();
    const dose = buildDose({ notes: 'x'.repeat(LIMITS.noteLength + 1) });

    await expect(device.services.records.save({ dose: [dose] })).rejects.toMatchObject({
      code: 'note_limit',
    });
  });

  it('refuses a record that no sync request could carry', async () => {
    const device = await createOfflineDevice();
    const dose = buildDose({ clinic: 'x'.repeat(LIMITS.syncRequestBytes) });

    await expect(device.services.records.save({ dose: [dose] })).rejects.toMatchObject({
      code: 'invalid_record',
    });
  });

  it('refuses the profile after the last allowed one', async () => {
    const device = await createOfflineDevice();
    const buildProfiles = (length: number) =>
      Array.from({ length }, () => buildProfile({ id: buildId() }));
    await device.services.records.save({ profile: buildProfiles(LIMITS.profilesPerFamily - 1) });

    const saving = device.services.records.save({ profile: buildProfiles(1) });

    await expect(saving).rejects.toMatchObject({ code: 'profile_limit' });
  });

  it('refuses the record after the last allowed one', async () => {
    const device = await createOfflineDevice();
    const doses = Array.from({ length: LIMITS.recordsPerProfile }, () => buildDose());
    await device.services.records.save({ dose: doses });

    const saving = device.services.records.save({ dose: [buildDose()] });

    await expect(saving).rejects.toMatchObject({ code: 'record_limit' });
  });

  it.each([
    ['an edit', { profile: [profile] }],
    ['a dose', { dose: [buildDose()] }],
  ])('refuses %s of a deleted profile', async (_description, batch) => {
    const device = await createOfflineDevice();
    await device.services.records.delete('profile', profile.id);

    await expect(device.services.records.save(batch)).rejects.toMatchObject({
      code: 'profile_deleted',
    });
  });
});

describe('deleting and restoring', () => {
  const dose = buildDose();

  it("deletes a dose's reactions with it", async () => {
    const reaction = buildReaction({ doseId: dose.id });
    const device = await createOfflineDevice({ dose: [dose], reaction: [reaction] });

    await device.services.records.delete('dose', dose.id);

    expect(device.services.records.listAll().reaction).toMatchObject([{ deleted: true }]);
  });

  it('deletes only the named reaction', async () => {
    const reactions = [buildReaction({ doseId: dose.id }), buildReaction({ doseId: dose.id })];
    const device = await createOfflineDevice({ dose: [dose], reaction: reactions });

    await device.services.records.delete('reaction', reactions[0]!.id);

    expect(getFirstProfile(device).reactions).toMatchObject([{ id: reactions[1]!.id }]);
  });

  it('moves a deleted profile to the recently deleted ones for 30 days', async () => {
    const device = await createOfflineDevice();
    device.adapters.clock.setTime('2027-03-01T10:00:00Z');

    await device.services.records.delete('profile', profile.id);

    expect(listProfileNames(device)).toEqual([]);
    expect(getView(device).deletedProfiles).toMatchObject([
      { erasesAt: '2027-03-31T10:00:00.000Z' },
    ]);
  });

  it('restores a profile with its doses', async () => {
    const device = await createOfflineDevice({ dose: [dose] });
    await device.services.records.delete('profile', profile.id);

    await device.services.records.restoreProfile(profile.id);

    expect(listDoses(device)).toMatchObject([{ id: dose.id }]);
  });

  it('revives a deleted profile from a batch that asks for it', async () => {
    const device = await createOfflineDevice();
    await device.services.records.delete('profile', profile.id);

    await device.services.records.save({ profile: [profile] }, { restoresProfiles: true });

    expect(listProfileNames(device)).toEqual([profile.name]);
  });
});
