import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '@test/fakes/adapters/fake_adapters';
import { renderApp, renderSignedInApp } from '@test/support/render_app';
import { createDevice, createSignedInDevice, OWNER_EMAIL } from '@test/support/test_device';
import { pressButton } from '@test/support/user_actions';

async function renderSignIn(server = undefined) {
  const device = await createDevice({ adapters: createFakeAdapters(), server });
  await device.services.preferences.update({ hasSeenWelcome: true });
  return { device, user: await renderApp(device) };
}

async function requestCode(user, email = OWNER_EMAIL) {
  await user.paste(screen.getByLabelText('E-mail address'), email);
  await pressButton(user, 'Send code');
}

async function enterCode(code) {
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
}

it('shows the disclaimer before sign-in on first use', async () => {
  const user = await renderApp(await createDevice({ adapters: createFakeAdapters() }));

  await pressButton(user, 'Get started');
  await pressButton(user, 'Next');

  expect(screen.getByText(/information, not medical advice/)).toBeOnTheScreen();
});

it('rejects an address without a domain', async () => {
  const { user } = await renderSignIn();

  await requestCode(user, 'priya@');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
});

it('keeps the typed address when the server is unreachable', async () => {
  const { device, user } = await renderSignIn();
  device.server.isReachable = false;

  await requestCode(user);

  expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
  expect(screen.getByDisplayValue(OWNER_EMAIL)).toBeOnTheScreen();
});

it('says that a wrong code is wrong', async () => {
  const { user } = await renderSignIn();
  await requestCode(user);

  await enterCode('00000000');

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
});

it('leads a new account to family setup with a code from the clipboard', async () => {
  const { device, user } = await renderSignIn();
  await requestCode(user);
  await device.adapters.clipboard.writeText(device.server.getLastCode(OWNER_EMAIL));

  await pressButton(user, 'Paste code');

  expect(await screen.findByText('Set up your family')).toBeOnTheScreen();
});

it('sends a new code on request', async () => {
  const { device, user } = await renderSignIn();
  await requestCode(user);
  const firstCode = device.server.getLastCode(OWNER_EMAIL);

  await pressButton(user, 'Send a new code');

  expect(device.server.getLastCode(OWNER_EMAIL)).not.toBe(firstCode);
});

it('leads a returning user to Home', async () => {
  const { server } = await createSignedInDevice();
  const { user } = await renderSignIn(server);
  await requestCode(user);

  await enterCode(server.getLastCode(OWNER_EMAIL));

  expect(await screen.findByText('Sharma family')).toBeOnTheScreen();
});

it('leads from a created family to the profile form', async () => {
  const { user } = await renderSignedInApp({ family: null });
  await pressButton(user, 'Create a family');
  await user.paste(screen.getByLabelText('Family name'), 'The Okafors');

  await pressButton(user, 'Create family');

  expect(await screen.findByRole('heading', { name: 'Add profile' })).toBeOnTheScreen();
});

it('asks before discarding a typed family name', async () => {
  const { user } = await renderSignedInApp({ family: null });
  await pressButton(user, 'Create a family');
  await user.paste(screen.getByLabelText('Family name'), 'The Okafors');

  await pressButton(user, 'Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
