import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { DAY_MS } from '@/domain/dates/time_units';
import { useCanEdit } from '@/store/hooks/family_hooks';
import { useDeletedProfiles, useProfileRecords } from '@/store/hooks/record_hooks';
import { useFamilySchedules, useToday } from '@/store/hooks/schedule_hooks';
import { useAppStatus } from '@/store/hooks/session_hooks';
import { useSyncStatus } from '@/store/hooks/sync_hooks';
import { ServicesProvider } from '@/store/services_context';
import { buildDose, buildId, buildPetProfile } from '@test/builders/record_builders';
import { addMemberDevice, createSignedInDevice, type TestDevice } from '@test/support/test_device';

const profile = buildPetProfile();
const sibling = buildPetProfile({ id: buildId(), name: 'Milo' });

function renderDeviceHook<Result>({ services }: TestDevice, useHook: () => Result) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesProvider services={services}>{children}</ServicesProvider>
  );
  return renderHook(useHook, { wrapper }).result;
}

function saveDose({ services }: TestDevice): Promise<void> {
  return act(async () => {
    await services.records.save({ dose: [buildDose()] });
    await services.sync.waitUntilIdle();
  });
}

it('follows the app status through a sign-out', async () => {
  const device = await createSignedInDevice();
  const status = renderDeviceHook(device, useAppStatus);
  expect(status.current).toBe('ready');

  await act(() => device.services.auth.signOut());

  expect(status.current).toBe('signed_out');
});

it('tells a viewer that they cannot edit', async () => {
  const viewer = await addMemberDevice(await createSignedInDevice(), { role: 'viewer' });

  expect(renderDeviceHook(viewer, useCanEdit).current).toBe(false);
});

it("does not render again for another profile's edit", async () => {
  const device = await createSignedInDevice({ records: { profile: [profile, sibling] } });
  const onRender = jest.fn();
  renderDeviceHook(device, () => onRender(useProfileRecords(sibling.id)));

  await saveDose(device);

  expect(onRender).toHaveBeenCalledTimes(1);
});

it("recomputes only the edited profile's schedule", async () => {
  const device = await createSignedInDevice({ records: { profile: [profile, sibling] } });
  const schedules = renderDeviceHook(device, useFamilySchedules);
  const [editedBefore, siblingBefore] = schedules.current;

  await saveDose(device);

  expect(schedules.current[0]).not.toBe(editedBefore);
  expect(schedules.current[1]).toBe(siblingBefore);
});

it('reports offline with the number of pending changes', async () => {
  const device = await createSignedInDevice({ records: { profile: [profile] } });
  device.setOnline(false);
  const syncStatus = renderDeviceHook(device, useSyncStatus);

  await saveDose(device);

  expect(syncStatus.current).toMatchObject({ state: 'offline', pendingCount: 1 });
});

it('shows the new date on foreground', async () => {
  const device = await createSignedInDevice();
  const today = renderDeviceHook(device, useToday);
  device.adapters.clock.setTime('2027-03-05T12:00:00Z');

  await act(async () => device.adapters.appLifecycle.setForeground(true));

  expect(today.current).toBe('2027-03-05');
});

it('stops offering a deleted profile after 30 days', async () => {
  const device = await createSignedInDevice({ records: { profile: [profile] } });
  device.setOnline(false);
  await device.services.records.delete('profile', profile.id);
  device.adapters.clock.advanceBy(31 * DAY_MS);

  expect(renderDeviceHook(device, useDeletedProfiles).current).toEqual([]);
});
