import { act, screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import {
  createOwnerDevice,
  createRenderableFamily,
  renderFamilyTab,
  renderJoinPage,
  scanQrCode,
  syncRenderedDevices,
} from '@test/presentation/family/family_actions';
import { listDoses } from '@test/support/device_state';
import { renderApp } from '@test/support/render_app';
import { pressButton } from '@test/support/user_actions';

async function logBcgDose(user) {
  await pressButton(user, /^Asha, /);
  await pressButton(user, 'Log BCG');
  await pressButton(user, 'Save dose');
}

/** One app is rendered at a time, so this replaces the current one. */
async function openProfileOn(device) {
  screen.unmount();
  const user = await renderApp(device);
  await pressButton(user, /^Asha, /);
}

it('acceptance 9: a second user scans the invite, sees the profiles, and their edit reaches the owner', async () => {
  const owner = await createOwnerDevice();
  await pressButton(await renderFamilyTab(owner), 'Invite someone');
  await screen.findByLabelText('QR code of the invite');
  const qrText = screen.UNSAFE_getByType(QRCode).props.value;
  screen.unmount();

  const { device: member, user } = await renderJoinPage(owner.server);
  await scanQrCode(member, qrText);
  await logBcgDose(user);
  await syncRenderedDevices(member, owner);

  await openProfileOn(owner);
  expect(await screen.findByRole('button', { name: /^BCG, .*Given/ })).toBeOnTheScreen();
});

it('acceptance 10: a dose logged offline is visible at once and reaches the other device after reconnecting', async () => {
  const { owner, member } = await createRenderableFamily();
  member.setOnline(false);

  await logBcgDose(await renderApp(member));

  expect(await screen.findByRole('button', { name: /^BCG, .*Given/ })).toBeOnTheScreen();
  await syncRenderedDevices(owner);
  expect(listDoses(owner)).toEqual([]);

  await act(async () => {
    member.setOnline(true);
    await member.services.sync.waitUntilIdle();
  });
  await syncRenderedDevices(owner);

  await openProfileOn(owner);
  expect(await screen.findByRole('button', { name: /^BCG, .*Given/ })).toBeOnTheScreen();
});
