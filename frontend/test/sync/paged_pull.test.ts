import { DAY_MS, MINUTE_MS } from '@/domain/dates/time_units';
import { createId } from '@/domain/records/record_ids';
import { buildDose, buildProfile } from '@test/builders/record_builders';
import { createFakeServiceAdapters } from '@test/fakes/adapters/fake_service_adapters';
import { InMemoryServer } from '@test/fakes/server/in_memory_server';
import { listDoses } from '@test/support/device_state';
import { dropResponse, interceptNextRequest, type Interceptor } from '@test/support/request_faults';
import {
  addMemberDevice,
  advanceClocks,
  createSignedInDevice,
  syncDevices,
  type TestDevice,
} from '@test/support/test_device';

const PAGE_SIZE = 2;
const doses = Array.from({ length: 7 }, () => buildDose());

/** Returns a member who has yet to pull `doses`, which fill four pages. */
async function createOutdatedMember() {
  const adapters = createFakeServiceAdapters();
  const server = new InMemoryServer({
    clock: adapters.clock,
    pageSize: PAGE_SIZE,
    hasLiveUpdates: false,
  });
  const owner = await createSignedInDevice({
    adapters,
    server,
    records: { profile: [buildProfile()] },
  });
  const member = await addMemberDevice(owner);
  await owner.services.records.save({ dose: doses });
  await owner.services.sync.waitUntilIdle();
  return { server, owner, member };
}

/** Routes the request for the page at `pageIndex` through `intercept`. */
function interceptPage(device: TestDevice, pageIndex: number, intercept: Interceptor): void {
  const forwardRequest: Interceptor = (sendRequest) => {
    interceptPage(device, pageIndex - 1, intercept);
    return sendRequest();
  };
  interceptNextRequest(device, '/sync', pageIndex === 0 ? intercept : forwardRequest);
}

describe('a pull of several pages', () => {
  it('writes the profile and the manifest once', async () => {
    const { member } = await createOutdatedMember();
    const { writtenKeys } = member.adapters.storage;
    writtenKeys.length = 0;

    await member.services.sync.syncNow();

    expect(writtenKeys).toHaveLength(2);
  });

  it('stores the pages so far when the network is slow', async () => {
    const { member } = await createOutdatedMember();
    let storedDoseCount = 0;
    interceptPage(member, 1, (sendRequest) => {
      member.adapters.clock.advanceBy(MINUTE_MS);
      interceptPage(member, 0, (sendNextRequest) => {
        storedDoseCount = listDoses(member).length;
        return sendNextRequest();
      });
      return sendRequest();
    });

    await member.services.sync.syncNow();

    expect(storedDoseCount).toBe(2 * PAGE_SIZE);
  });

  it('keeps the pages before a failed request across a restart', async () => {
    const { member } = await createOutdatedMember();
    interceptPage(member, 2, dropResponse);
    await member.services.sync.syncNow();
    member.setOnline(false);

    await member.restart();

    expect(listDoses(member)).toHaveLength(2 * PAGE_SIZE);
  });

  it('resumes after a failed request', async () => {
    const { member } = await createOutdatedMember();
    interceptPage(member, 2, dropResponse);
    await member.services.sync.syncNow();

    await member.restart();

    expect(listDoses(member)).toHaveLength(doses.length);
  });

  it('completes on an unreliable network although a deleted profile has expired', async () => {
    const { owner, member } = await createOutdatedMember();
    const otherProfile = buildProfile({ id: createId(), deleted: true });
    await owner.services.records.save({ profile: [otherProfile] });
    await owner.services.records.save({ dose: doses });
    await owner.services.sync.waitUntilIdle();
    advanceClocks([owner, member], 30 * DAY_MS);

    for (let attemptCount = 0; attemptCount < doses.length; attemptCount += 1) {
      interceptPage(member, 1, dropResponse);
      await member.services.sync.syncNow();
    }

    expect(listDoses(member)).toHaveLength(doses.length);
  });

  it('keeps an edit that is made between two pages', async () => {
    const { owner, member } = await createOutdatedMember();
    interceptPage(member, 2, async (sendRequest) => {
      await member.services.records.save({ dose: [buildDose()] });
      return sendRequest();
    });

    await syncDevices(member, owner);

    expect(listDoses(owner)).toHaveLength(doses.length + 1);
  });

  it('drops a record that a later page erases', async () => {
    const { server, owner, member } = await createOutdatedMember();
    interceptPage(member, 1, async (sendRequest) => {
      await owner.services.records.delete('dose', doses[0]!.id);
      await owner.services.sync.waitUntilIdle();
      owner.adapters.clock.advanceBy(30 * DAY_MS);
      server.runRetentionJob();
      return sendRequest();
    });

    await member.services.sync.syncNow();

    expect(member.services.records.listAll().dose).toHaveLength(doses.length - 1);
  });
});
