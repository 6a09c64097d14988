import { act, render, userEvent } from '@testing-library/react-native';

import { App } from '@/app/app';
import { navigationRef } from '@/presentation/navigation/navigation_ref';
import { createFakeAdapters } from '@test/fakes/adapters/fake_adapters';

import { addMemberDevice, createSignedInDevice } from './test_device';

/** Renders the whole app on a test device and returns the user who operates it. */
export async function renderApp({ adapters, services }) {
  render(<App adapters={adapters} services={services} />);
  await act(() => services.start());
  return userEvent.setup();
}

/** Renders the app on Home, signed in as the owner of a family with the given `records`. */
export async function renderSignedInApp({ adapters = createFakeAdapters(), ...options } = {}) {
  const device = await createSignedInDevice({ adapters, ...options });
  const user = await renderApp(device);
  const { services, server } = device;
  return { device, services, server, adapters, user, setOnline: device.setOnline.bind(device) };
}

/** Renders the app on Home for a member with `role` in another user's family. */
export async function renderMemberApp(role, records = undefined) {
  const owner = await createSignedInDevice({ records });
  const member = await addMemberDevice(owner, { role, adapters: createFakeAdapters() });
  return { owner, member, user: await renderApp(member) };
}

/** Opens a page directly, for tests that are not about the way there. */
export async function openPage(name, params = undefined) {
  await act(async () => navigationRef.navigate(name, params));
}
