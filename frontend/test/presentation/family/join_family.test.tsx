import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/dates/time_units';
import { createFakeAdapters } from '@test/fakes/adapters/fake_adapters';
import { renderApp } from '@test/support/render_app';
import { createSignedInDevice, MEMBER_EMAIL } from '@test/support/test_device';
import { pressButton, pressChoice } from '@test/support/user_actions';

import { createOwnerDevice, renderJoinPage, scanQrCode } from './family_actions';

async function createInvite() {
  const owner = await createOwnerDevice();
  const { code } = await owner.services.members.createInvite('editor');
  return { owner, server: owner.server, code };
}

async function submitCode(user, text) {
  await pressButton(user, 'Type the code instead');
  await user.paste(screen.getByLabelText('Invite code'), text);
  await pressButton(user, 'Join family');
}

it('joins by a typed code in any case and spacing', async () => {
  const { server, code } = await createInvite();
  const { user } = await renderJoinPage(server);

  await submitCode(user, ` ${[...code.toLowerCase()].join(' ')} `);

  expect(await screen.findByRole('button', { name: /^Asha, / })).toBeOnTheScreen();
});

it('offers the system settings and typing when the camera is denied', async () => {
  const adapters = createFakeAdapters();
  adapters.cameraPermission.status = 'denied';

  await renderJoinPage((await createInvite()).server, adapters);

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Type the code instead' })).toBeOnTheScreen();
});

it.each([
  ['K7QM2XPA', /^We don't know that code/],
  ['K7QM2XP', /^A code has 8 letters and digits/],
])('explains why %s does not work', async (text, expectedMessage) => {
  const { user } = await renderJoinPage((await createInvite()).server);

  await submitCode(user, text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('says that a code has expired', async () => {
  const { owner, server, code } = await createInvite();
  owner.adapters.clock.advanceBy(49 * HOUR_MS);
  const { user } = await renderJoinPage(server);

  await submitCode(user, code);

  expect(await screen.findByText(/^That code has expired/)).toBeOnTheScreen();
});

it('says that a scanned code was used', async () => {
  const { server, code } = await createInvite();
  const firstUser = await createSignedInDevice({
    server,
    email: 'meera@example.com',
    family: null,
  });
  await firstUser.services.families.join(code);
  const { device } = await renderJoinPage(server);

  await scanQrCode(device, code);

  expect(await screen.findByText(/^That code has already been used/)).toBeOnTheScreen();
});

it('says that another QR code is not an invite', async () => {
  const { device } = await renderJoinPage((await createInvite()).server);

  await scanQrCode(device, 'https://example.com/menu');

  expect(screen.getByText("That QR code isn't a Dosekin invite.")).toBeOnTheScreen();
});

it('retries a scanned code after the connection returns', async () => {
  const { server, code } = await createInvite();
  const { device, user } = await renderJoinPage(server);
  server.isReachable = false;
  await scanQrCode(device, code);
  server.isReachable = true;

  await pressButton(user, 'Try again');

  expect(await screen.findByRole('button', { name: /^Asha, / })).toBeOnTheScreen();
});

it('joins a second family from Home and switches back to the first', async () => {
  const { server, code } = await createInvite();
  const options = { server, adapters: createFakeAdapters(), email: MEMBER_EMAIL };
  const user = await renderApp(
    await createSignedInDevice({ ...options, family: { name: 'Raos' } }),
  );
  await pressButton(user, 'Raos, Switch family');
  await pressButton(user, 'Join with a code');
  await submitCode(user, code);

  await pressButton(user, 'Sharma family, Switch family');
  await pressChoice(user, 'radio', 'Raos, Owner');

  expect(await screen.findByText('Add your first person or pet')).toBeOnTheScreen();
});
