import { MINUTE_MS } from '@/domain/dates/time_units';
import { buildDose, buildProfile } from '@test/builders/record_builders';
import { InMemoryServer } from '@test/fakes/server/in_memory_server';
import { getStatus, getView, listDoses } from '@test/support/device_state';
import { interceptNextRequest } from '@test/support/request_faults';
import { addMemberDevice, createSignedInDevice, type TestDevice } from '@test/support/test_device';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

async function createLiveFamily(serverOptions = {}) {
  const server = new InMemoryServer(serverOptions);
  const owner = await createSignedInDevice({ server, records: { profile: [buildProfile()] } });
  const member = await addMemberDevice(owner);
  await jest.advanceTimersByTimeAsync(0);
  return { server, owner, member };
}

async function logDose(device: TestDevice): Promise<void> {
  await device.services.records.save({ dose: [buildDose()] });
  await jest.advanceTimersByTimeAsync(0);
}

function getSyncState(device: TestDevice): string {
  return device.services.sync.store.getState().state;
}

describe('live updates', () => {
  it('delivers an edit to the other device without a delay', async () => {
    const { owner, member } = await createLiveFamily();

    await logDose(owner);

    expect(listDoses(member)).toHaveLength(1);
  });

  it('costs each device one request for an edit', async () => {
    const { server, owner } = await createLiveFamily();
    server.requests.length = 0;

    await logDose(owner);

    expect(server.requests.map(({ target }) => target)).toEqual(['POST /sync', 'POST /sync']);
  });

  it('reconnects after the server was down', async () => {
    const { server, owner, member } = await createLiveFamily();
    server.isReachable = false;
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    server.isReachable = true;
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    await logDose(owner);

    expect(listDoses(member)).toHaveLength(1);
  });

  it('pauses in the background and catches up on foreground', async () => {
    const { owner, member } = await createLiveFamily();
    member.adapters.appLifecycle.setForeground(false);
    await logDose(owner);
    expect(listDoses(member)).toHaveLength(0);

    member.adapters.appLifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(listDoses(member)).toHaveLength(1);
  });

  it('hides the data at once when another device revokes the session', async () => {
    const { server, owner } = await createLiveFamily();
    const otherDevice = await createSignedInDevice({ server, family: null });

    await otherDevice.services.auth.signOutOtherDevices();
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus(owner)).toBe('session_revoked');
  });
});

describe('retries', () => {
  it('reports offline while the server is unreachable, and recovers by itself', async () => {
    const { server, owner } = await createLiveFamily({ hasLiveUpdates: false });
    server.isReachable = false;
    await logDose(owner);
    expect(getSyncState(owner)).toBe('offline');

    server.isReachable = true;
    await jest.advanceTimersByTimeAsync(1000);

    expect(getSyncState(owner)).toBe('idle');
    expect(getView(owner).pendingCount).toBe(0);
  });

  it('backs off to a few attempts in ten minutes', async () => {
    const { server, owner } = await createLiveFamily({ hasLiveUpdates: false });
    server.isReachable = false;
    const fetchSpy = jest.spyOn(server, 'fetch');

    await logDose(owner);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    const attempts = fetchSpy.mock.calls.filter(([request]) => request.url.endsWith('/sync'));
    expect(attempts.length).toBeGreaterThanOrEqual(10);
    expect(attempts.length).toBeLessThanOrEqual(13);
  });

  it('waits for Retry-After', async () => {
    const { owner } = await createLiveFamily({ hasLiveUpdates: false });
    const body = JSON.stringify({ code: 'rate_limited', message: '' });
    const response = new Response(body, { status: 429, headers: { 'Retry-After': '60' } });
    interceptNextRequest(owner, '/sync', async () => response);
    await logDose(owner);

    await jest.advanceTimersByTimeAsync(MINUTE_MS - 1);
    expect(getView(owner).pendingCount).toBe(1);
    await jest.advanceTimersByTimeAsync(1);

    expect(getView(owner).pendingCount).toBe(0);
  });

  it('retries a request that times out', async () => {
    const { server, owner } = await createLiveFamily({ hasLiveUpdates: false });
    jest
      .spyOn(server, 'fetch')
      .mockImplementationOnce(
        ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
      );
    await logDose(owner);

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(getView(owner).pendingCount).toBe(0);
  });
});
