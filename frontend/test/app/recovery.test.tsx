import { screen } from '@testing-library/react-native';

import { buildProfile } from '@test/builders/record_builders';
import { createFakeAdapters } from '@test/fakes/adapters/fake_adapters';
import { renderApp } from '@test/support/render_app';
import { createSignedInDevice } from '@test/support/test_device';
import { pressButton } from '@test/support/user_actions';

afterEach(() => jest.restoreAllMocks());

it('shows the same records after recovering from a crash of a screen', async () => {
  const records = { profile: [buildProfile({ name: 'Asha' })] };
  const device = await createSignedInDevice({ adapters: createFakeAdapters(), records });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const failingCall = jest.spyOn(device.services.schedules, 'getFamilySchedules');
  failingCall.mockImplementation(() => {
    throw new Error('injected failure');
  });
  const user = await renderApp(device);
  failingCall.mockRestore();

  await pressButton(user, 'Try again');

  expect(await screen.findByText('Asha')).toBeOnTheScreen();
});
