import { act, screen } from '@testing-library/react-native';

import { buildId, buildProfile, DEFAULT_PROFILE_ID } from '@test/builders/record_builders';
import { createFakeAdapters } from '@test/fakes/adapters/fake_adapters';
import { getUserId } from '@test/support/device_state';
import { renderApp, renderSignedInApp } from '@test/support/render_app';
import { createSignedInDevice, MEMBER_EMAIL, OWNER_EMAIL } from '@test/support/test_device';
import { pressButton } from '@test/support/user_actions';

import { renderMemberSettings, renderSettings } from './settings_actions';

async function deleteAccount(user, typedEmail) {
  await pressButton(user, 'Delete my account');
  await user.paste(screen.getByLabelText(/to confirm$/), typedEmail);
  await pressButton(user, 'Delete');
}

function listUserKeys(adapters, userId) {
  return [...adapters.storage.values.keys()].filter((key) => key.includes(userId));
}

describe('sign out', () => {
  it('leads to the sign-in page', async () => {
    const { user } = await renderSettings();

    await pressButton(user, 'Sign out');
    await pressButton(user, 'Sign out');

    expect(await screen.findByText('Sign in to Dosekin')).toBeOnTheScreen();
  });

  it('warns about a pending change until it has synced', async () => {
    const { user, services, server } = await renderSettings();
    server.isReachable = false;
    await act(() => services.records.save({ profile: [buildProfile()] }));

    await pressButton(user, 'Sign out');
    expect(screen.getByText(/^1 change has not reached the server/)).toBeOnTheScreen();
    server.isReachable = true;
    await act(() => services.sync.syncNow());

    expect(screen.queryByText(/not reached the server/)).not.toBeOnTheScreen();
  });

  async function startSignOutWithPhoto() {
    const { user, services } = await renderSettings({ records: { profile: [buildProfile()] } });
    const photo = { id: buildId(), profileId: DEFAULT_PROFILE_ID, base64: 'AA==' };
    await act(() => services.attachments.addFromBase64(photo));
    await pressButton(user, 'Sign out');
    return user;
  }

  it('warns about a photo that is only on the phone', async () => {
    await startSignOutWithPhoto();

    expect(screen.getByText(/^1 photo is only on this phone/)).toBeOnTheScreen();
  });

  it('leads from the warning to the export', async () => {
    await pressButton(await startSignOutWithPhoto(), 'Export first');

    expect(await screen.findByText('Export everything')).toBeOnTheScreen();
  });
});

it('signs out of other devices', async () => {
  const { user, server } = await renderSettings();
  const otherDevice = await createSignedInDevice({ server, family: null });

  await pressButton(user, 'Sign out of other devices');
  await pressButton(user, 'Sign out');
  await screen.findByText('Other devices are signed out');
  await otherDevice.services.sync.syncNow();

  expect(otherDevice.services.session.store.getState().status).toBe('revoked');
});

it('erases the hidden data of a revoked session from the sign-in page', async () => {
  const device = await createSignedInDevice({ adapters: createFakeAdapters() });
  const userId = getUserId(device);
  const otherDevice = await createSignedInDevice({ server: device.server, family: null });
  await otherDevice.services.auth.signOutOtherDevices();
  await device.services.sync.syncNow();
  const user = await renderApp(device);
  expect(listUserKeys(device.adapters, userId)).not.toEqual([]);

  await pressButton(user, 'Erase records on this phone');
  await pressButton(user, 'Erase');

  await screen.findByText('Records erased from this phone');
  expect(listUserKeys(device.adapters, userId)).toEqual([]);
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('');
});

describe('delete my account', () => {
  it('sends an owner to the family first', async () => {
    const { user } = await renderSettings();

    await pressButton(user, 'Delete my account');
    await pressButton(user, 'Open family');

    expect(await screen.findByRole('button', { name: 'Delete family' })).toBeOnTheScreen();
  });

  it('removes a member from the family', async () => {
    const { user, owner } = await renderMemberSettings('editor');

    await deleteAccount(user, MEMBER_EMAIL);

    await screen.findByText('Your account is deleted');
    await owner.services.sync.syncNow();
    expect(owner.services.replicas.getActiveView().members).toMatchObject([{ email: OWNER_EMAIL }]);
  });

  it("stays disabled until the account's address is typed", async () => {
    const { user } = await renderMemberSettings('editor');

    await deleteAccount(user, OWNER_EMAIL);

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  it('is offered to a user without a family', async () => {
    const { user } = await renderSignedInApp({ family: null });

    await deleteAccount(user, OWNER_EMAIL);

    expect(await screen.findByText('Sign in to Dosekin')).toBeOnTheScreen();
  });
});
