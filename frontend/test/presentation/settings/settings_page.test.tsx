import { act, screen, waitFor } from '@testing-library/react-native';

import { bundledDataset } from '@/dataset/bundled_dataset';
import { buildProfile } from '@test/builders/record_builders';
import { createFakeAdapters } from '@test/fakes/adapters/fake_adapters';
import { getFirstProfile } from '@test/support/device_state';
import { renderApp } from '@test/support/render_app';
import { pickCountry, pressButton, pressChoice } from '@test/support/user_actions';

import { renderMemberSettings, renderSettings } from './settings_actions';

async function getAccount(services) {
  return (await services.api.send((client) => client.GET('/me'))).user;
}

async function chooseOption(user, rowName, optionName) {
  await pressButton(user, rowName);
  await pressChoice(user, 'radio', optionName);
}

async function saveName(user, name) {
  await pressButton(user, /^Your name/);
  await user.paste(screen.getByLabelText('Name'), name);
  await pressButton(user, 'Save');
}

describe('display name', () => {
  it('is saved to the account without surrounding spaces', async () => {
    const { user, services } = await renderSettings();

    await saveName(user, ' Priya Sharma ');

    expect(await screen.findByText('Priya Sharma')).toBeOnTheScreen();
    expect((await getAccount(services)).displayName).toBe('Priya Sharma');
  });

  it('stays in the form when the server is unreachable', async () => {
    const { user, server } = await renderSettings();
    server.isReachable = false;

    await saveName(user, 'Priya Sharma');

    expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Priya Sharma');
  });
});

describe('language', () => {
  it('is saved to the account', async () => {
    const { user, services } = await renderSettings();

    await chooseOption(user, /^Language/, 'Deutsch');

    await waitFor(async () => expect((await getAccount(services)).language).toBe('de'));
  });

  it('reaches the account at the next launch if it was chosen offline', async () => {
    const { user, device, server } = await renderSettings();
    server.isReachable = false;
    await chooseOption(user, /^Language/, 'Deutsch');
    screen.unmount();
    server.isReachable = true;

    await device.restart();
    await renderApp(device);

    await waitFor(async () => expect((await getAccount(device.services)).language).toBe('de'));
  });

  it('turns the layout right to left for Arabic', async () => {
    const { user, adapters } = await renderSettings();

    await chooseOption(user, /^Language/, 'العربية');

    await waitFor(() => expect(adapters.layoutDirection.getDirection()).toBe('rtl'));
  });

  it('does not change the direction if the choice cannot be stored', async () => {
    const { user, adapters } = await renderSettings();
    await pressButton(user, /^Language/);
    adapters.storage.writeFaults.failNext();

    await pressChoice(user, 'radio', 'العربية');

    expect(await screen.findByText(/storage didn't respond/)).toBeOnTheScreen();
    expect(adapters.layoutDirection.getDirection()).toBe('ltr');
  });

  it('can follow the phone again', async () => {
    const { user, services } = await renderSettings();
    await act(() => services.preferences.update({ language: 'en' }));

    await chooseOption(user, /^Language/, 'Same as this phone');

    expect(services.preferences.store.getState().language).toBeNull();
  });
});

it.each([
  [/^Appearance/, 'Dark', { appearance: 'dark' }],
  [/^Reminders/, '14 days before a dose is due', { reminderLeadDays: 14 }],
])('stores the choice of %s', async (rowName, optionName, expectedPreferences) => {
  const { user, services } = await renderSettings();

  await chooseOption(user, rowName, optionName);

  expect(services.preferences.store.getState()).toMatchObject(expectedPreferences);
});

describe('notifications', () => {
  it('asks for the permission', async () => {
    const { user } = await renderSettings();

    await pressButton(user, /^Notifications, Tap/);

    expect(await screen.findByRole('button', { name: 'Notifications, On' })).toBeOnTheScreen();
  });

  it('opens the system settings after a refusal', async () => {
    const adapters = createFakeAdapters();
    adapters.reminderScheduler.notificationPermission.status = 'denied';
    const { user } = await renderSettings({ adapters });

    await pressButton(user, /^Notifications, Off/);

    expect(adapters.links.systemSettingsOpenCount).toBe(1);
  });
});

describe('home country', () => {
  async function moveToGermany() {
    const app = await renderSettings({ records: { profile: [buildProfile({ country: 'IN' })] } });
    await pressButton(app.user, /^Home country/);
    await pickCountry(app.user, /^Home country/, 'Germany');
    return app;
  }

  it('changes the family and leaves its profiles as they are', async () => {
    const { services } = await moveToGermany();

    expect(services.replicas.getActiveView().summary.country).toBe('DE');
    expect(getFirstProfile({ services }).profile.country).toBe('IN');
  });

  it("moves a profile once that profile's preview is confirmed", async () => {
    const { user, services } = await moveToGermany();

    await pressButton(user, 'Asha, India, Review');
    await pressButton(user, 'Confirm change');

    expect(getFirstProfile({ services }).profile.country).toBe('DE');
  });

  it('is not a control for a viewer', async () => {
    await renderMemberSettings('viewer');

    expect(screen.getByText('Home country')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Home country/ })).not.toBeOnTheScreen();
  });
});

describe('feedback', () => {
  it('opens the mail composer', async () => {
    const { user, adapters } = await renderSettings();

    await pressButton(user, 'Send feedback');

    expect(adapters.links.mailDrafts).toEqual([
      { recipient: 'feedback@dosekin.test', subject: 'Feedback on Dosekin 1.0.0', body: '' },
    ]);
  });

  it('offers to copy the address on a phone without a mail app', async () => {
    const { user, adapters } = await renderSettings();
    adapters.links.hasMailApp = false;

    await pressButton(user, 'Send feedback');
    await pressButton(user, 'Copy address');

    expect(await adapters.clipboard.readText()).toBe('feedback@dosekin.test');
  });
});

it('opens a social link', async () => {
  const { user, adapters } = await renderSettings();

  await pressButton(user, 'Instagram');

  expect(adapters.links.openedUrls).toEqual(['https://social.test/dosekin']);
});

it.each([
  ['Medical disclaimer', /not medical advice/],
  ['Privacy', /not end-to-end encrypted/],
  ['Data sources', /does not imply endorsement by CDC/],
  ['Data sources', `Rules version ${bundledDataset.rulesVersion}`],
])('shows under %s: %s', async (rowName, expectedText) => {
  const { user } = await renderSettings();

  await pressButton(user, rowName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('lists the sources of a chosen country', async () => {
  const { user } = await renderSettings();
  await pressButton(user, 'Data sources');

  await pickCountry(user, /^Sources for one country/, 'Netherlands');

  expect(await screen.findByText(/^RIVM/)).toBeOnTheScreen();
});
