import { DAY_MS } from '@/domain/dates/time_units';
import { buildDose, buildReaction } from '@test/builders/record_builders';
import { getFirstProfile, listDoses } from '@test/support/device_state';
import {
  advanceClocks,
  createSharedFamily,
  reconnect,
  syncDevices,
  type TestDevice,
} from '@test/support/test_device';

const [survivor, firstDuplicate, secondDuplicate] = [buildDose(), buildDose(), buildDose()];

/** The member adds a reaction to `secondDuplicate` and stays offline. */
async function createOfflineReaction() {
  const family = await createSharedFamily({ dose: [survivor, firstDuplicate, secondDuplicate] });
  family.member.setOnline(false);
  const reaction = buildReaction({ doseId: secondDuplicate.id });
  await family.member.services.records.save({ reaction: [reaction] });
  return family;
}

function mergeAll({ services }: TestDevice): Promise<void> {
  return services.records.mergeDoses([survivor.id, firstDuplicate.id, secondDuplicate.id]);
}

async function changeSurvivorDate(device: TestDevice): Promise<void> {
  const dose = { ...listDoses(device)[0]!, dateGiven: '2025-12-31' };
  await device.services.records.save({ dose: [dose] });
}

async function syncAfterReconnect(owner: TestDevice, member: TestDevice): Promise<void> {
  await syncDevices(owner);
  await reconnect(member);
  await syncDevices(owner, member);
}

describe('a reaction that was added offline to a merged-away dose', () => {
  it('moves to the survivor', async () => {
    const { owner, member } = await createOfflineReaction();
    await mergeAll(owner);

    await syncAfterReconnect(owner, member);

    expect(getFirstProfile(owner).reactions).toMatchObject([{ doseId: survivor.id }]);
  });

  it('moves to a survivor whose date was changed', async () => {
    const { owner, member } = await createOfflineReaction();
    await mergeAll(owner);
    await changeSurvivorDate(owner);

    await syncAfterReconnect(owner, member);

    expect(getFirstProfile(owner).reactions).toMatchObject([{ doseId: survivor.id }]);
  });

  it('moves to the last survivor of two merges', async () => {
    const { owner, member } = await createOfflineReaction();
    await owner.services.records.mergeDoses([firstDuplicate.id, secondDuplicate.id]);
    await owner.services.records.mergeDoses([survivor.id, firstDuplicate.id]);
    await changeSurvivorDate(owner);

    await syncAfterReconnect(owner, member);

    expect(getFirstProfile(owner).reactions).toMatchObject([{ doseId: survivor.id }]);
  });

  it('moves to the survivor more than 30 days after the merge', async () => {
    const { owner, member, server } = await createOfflineReaction();
    await mergeAll(owner);
    await syncDevices(owner);
    advanceClocks([owner, member], 31 * DAY_MS);
    server.runRetentionJob();

    await syncAfterReconnect(owner, member);

    expect(getFirstProfile(owner).reactions).toMatchObject([{ doseId: survivor.id }]);
  });
});
