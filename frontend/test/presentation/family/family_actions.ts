import { act, screen } from '@testing-library/react-native';

import { BABY } from '@test/builders/sample_profiles';
import { createFakeAdapters } from '@test/fakes/adapters/fake_adapters';
import { openPage, renderApp } from '@test/support/render_app';
import {
  addMemberDevice,
  createSignedInDevice,
  MEMBER_EMAIL,
  syncDevices,
} from '@test/support/test_device';
import { pressButton } from '@test/support/user_actions';

/** Returns the devices of priya, the owner, and arjun. Either one can be rendered. */
export async function createRenderableFamily({ role = 'editor', records = {} } = {}) {
  const owner = await createOwnerDevice(records);
  const member = await addMemberDevice(owner, { role, adapters: createFakeAdapters() });
  return { owner, member };
}

export function createOwnerDevice(records = {}) {
  return createSignedInDevice({
    adapters: createFakeAdapters(),
    records: { profile: [BABY], ...records },
  });
}

export async function renderFamilyTab(device) {
  const user = await renderApp(device);
  await openPage('Tabs', { screen: 'Family' });
  return user;
}

/** Renders JoinFamily for a user who has just signed in for the first time. */
export async function renderJoinPage(server, adapters = createFakeAdapters()) {
  const device = await createSignedInDevice({
    server,
    adapters,
    email: MEMBER_EMAIL,
    family: null,
  });
  const user = await renderApp(device);
  await pressButton(user, 'Join with a code');
  return { device, user };
}

export async function scanQrCode({ adapters }, text) {
  await screen.findByText(/point the camera/);
  await act(async () => adapters.qrScanner.scan(text));
}

export function syncRenderedDevices(...devices) {
  return act(() => syncDevices(...devices));
}
