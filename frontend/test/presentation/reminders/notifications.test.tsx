import { act, screen } from '@testing-library/react-native';

import { buildId } from '@test/builders/record_builders';
import { createFakeAdapters } from '@test/fakes/adapters/fake_adapters';
import { chooseMenuEntry } from '@test/presentation/profile/profile_actions';
import {
  buildBabyRecords,
  listPending,
  returnToForeground,
  startReminders,
} from '@test/store/reminders/reminder_device';
import { openPage, renderApp, renderMemberApp, renderSignedInApp } from '@test/support/render_app';
import { createSignedInDevice } from '@test/support/test_device';
import { pressButton } from '@test/support/user_actions';

const records = buildBabyRecords('2027-01-18');

async function renderWithReminders(adapters = createFakeAdapters()) {
  const app = await renderSignedInApp({ adapters, records });
  await pressButton(app.user, 'Turn on reminders');
  return { ...app, pending: await listPending(app.device) };
}

describe('a tapped reminder', () => {
  it('opens its profile', async () => {
    const { adapters, pending } = await renderWithReminders();

    await act(async () => adapters.reminderScheduler.tap(pending[0].item));

    expect(await screen.findByRole('heading', { name: 'Mia' })).toBeOnTheScreen();
  });

  it('opens its profile in another family over a form without edits', async () => {
    const { adapters, services, pending } = await renderWithReminders();
    await act(() => services.families.create({ id: buildId(), name: 'Second', country: 'GB' }));
    await openPage('ProfileForm');

    await act(async () => adapters.reminderScheduler.tap(pending[0].item));

    expect(await screen.findByRole('heading', { name: 'Mia' })).toBeOnTheScreen();
  });

  it('does not switch the family under a form with unsaved edits', async () => {
    const { user, adapters, services, pending } = await renderWithReminders();
    const secondFamily = { id: buildId(), name: 'Second', country: 'GB' };
    await act(() => services.families.create(secondFamily));
    await openPage('ProfileForm');
    await user.paste(screen.getByLabelText('Name'), 'Kiran');

    await act(async () => adapters.reminderScheduler.tap(pending[0].item));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    expect(services.replicas.getActiveFamilyId()).toBe(secondFamily.id);
  });

  it('opens its profile in another family from a cold start', async () => {
    const device = await createSignedInDevice({ adapters: createFakeAdapters(), records });
    const stopReminders = await startReminders(device);
    stopReminders();
    const [{ item }] = await listPending(device);
    await device.services.families.create({ id: buildId(), name: 'Second', country: 'GB' });
    await device.restart();

    device.adapters.reminderScheduler.tap(item);
    await renderApp(device);

    expect(await screen.findByRole('heading', { name: 'Mia' })).toBeOnTheScreen();
  });
});

describe('the notification permission', () => {
  async function renderDenied() {
    const adapters = createFakeAdapters();
    adapters.reminderScheduler.notificationPermission.promptAnswer = 'denied';
    return renderWithReminders(adapters);
  }

  it('is requested, with the reason, when the first schedule appears', async () => {
    const { services } = await renderSignedInApp();
    expect(screen.queryByText('Turn on reminders')).toBeNull();

    await act(() => services.records.save(records));

    expect(screen.getByText(/remind you before a dose is due/)).toBeOnTheScreen();
  });

  it('is not requested again after "Maybe later"', async () => {
    const { user } = await renderSignedInApp({ records });

    await pressButton(user, 'Maybe later');

    expect(screen.queryByText('Turn on reminders')).toBeNull();
  });

  it('shows a banner on Home that opens the system settings if denied', async () => {
    const { user, adapters } = await renderDenied();

    await pressButton(user, 'Open settings');

    expect(adapters.links.systemSettingsOpenCount).toBe(1);
  });

  it('takes effect on return from the system settings', async () => {
    const { adapters, device } = await renderDenied();

    adapters.reminderScheduler.notificationPermission.status = 'granted';
    await act(async () => returnToForeground(device));

    expect(screen.queryByText('Reminders are off')).toBeNull();
    expect(await listPending(device)).not.toEqual([]);
  });
});

it('a viewer mutes a profile', async () => {
  const { member: viewer, user } = await renderMemberApp('viewer', records);
  await pressButton(user, 'Turn on reminders');
  await pressButton(user, /^Mia, /);

  await chooseMenuEntry(user, /^Mute reminders/);

  expect(screen.getByText('Reminders for Mia are muted on this phone.')).toBeOnTheScreen();
  expect(await listPending(viewer)).toEqual([]);
});
