import { act, screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { bundledDataset } from '@/dataset/bundled_dataset';
import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import { buildProfile } from '@test/builders/record_builders';
import { BABY } from '@test/builders/sample_profiles';
import { buildVaccineDose } from '@test/builders/schedule_builders';
import { createFakeAdapters } from '@test/fakes/adapters/fake_adapters';
import { buildRotavirusDose, renderPage } from '@test/presentation/dose/dose_actions';
import {
  createOwnerDevice,
  createRenderableFamily,
  renderFamilyTab,
  renderJoinPage,
  scanQrCode,
  syncRenderedDevices,
} from '@test/presentation/family/family_actions';
import { chooseMenuEntry, renderProfile, TODAY } from '@test/presentation/profile/profile_actions';
import { buildBabyRecords, listPending } from '@test/store/reminders/reminder_device';
import { getFirstProfile, listDoses } from '@test/support/device_state';
import { renderApp, renderSignedInApp } from '@test/support/render_app';
import { pickCountry, pickDate, pressButton, pressChoice } from '@test/support/user_actions';

function readOverdueCount() {
  return parseInt(screen.getByText(/^\d+ overdue$/).props.children, 10);
}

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

it('acceptance 1: a new account shows the empty state with an Add profile button', async () => {
  await renderSignedInApp();

  expect(screen.getByText('Add your first person or pet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add profile' })).toBeOnTheScreen();
});

it('acceptance 2: a baby born today has the birth doses due and later doses upcoming', async () => {
  const { user } = await renderSignedInApp({ family: { country: 'IN' } });

  await pressButton(user, 'Add profile');
  await user.type(screen.getByLabelText('Name'), 'Asha');
  await pickDate(user, /^Birth date/, TODAY);
  await pressButton(user, 'Save');

  for (const name of [
    /^BCG, .*Due now/,
    /^Hepatitis B, .*Due now/,
    /^Polio drops \(OPV\), Birth dose, .*Due now/,
    /^5-in-1, Dose 1 .*In 6 weeks/,
    /^Rotavirus, Dose 1 .*In 6 weeks/,
  ]) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

it('acceptance 3: logging an overdue dose completes it and lowers the overdue count by one', async () => {
  const { user } = await renderSignedInApp({ records: { profile: [BABY] } });
  const initialCount = readOverdueCount();
  await pressButton(user, /^Asha, /);

  await pressButton(user, 'Log BCG');
  await pressButton(user, 'Save dose');

  expect(await screen.findByRole('button', { name: /^BCG, .*Given/ })).toBeOnTheScreen();
  await pressButton(user, 'Back');
  expect(readOverdueCount()).toBe(initialCount - 1);
});

it('acceptance 4: a second dose 5 days after the first is saved with a warning badge', async () => {
  const records = { dose: [buildRotavirusDose({ dateGiven: '2027-01-06' })] };
  const { user, services } = await renderPage('Profile', { records });

  await pressButton(user, 'Log Rotavirus');
  await pressButton(user, 'Save dose');

  expect(
    await screen.findByRole('button', { name: /^Rotavirus, .*Given early/ }),
  ).toBeOnTheScreen();
  expect(getFirstProfile({ services }).doses).toContainEqual(
    expect.objectContaining({ dateGiven: '2027-01-11', doseNumber: 2, intervalWarning: true }),
  );
});

it('acceptance 5: a dose dated before birth shows an error and is not saved', async () => {
  const { user, services } = await renderPage('Profile');
  await pressButton(user, 'Log BCG');

  await pickDate(user, /^Date given/, '2026-10-01');
  await pressButton(user, 'Save dose');

  expect(screen.getByText('1 Oct 2026 is before the birth date, 25 Oct 2026')).toBeOnTheScreen();
  expect(getFirstProfile({ services }).doses).toEqual([]);
});

it('acceptance 6: a country change keeps three doses and applies the new schedule', async () => {
  const profile = buildProfile({ country: 'IN', birthDate: '2026-12-20' });
  const doses = ['generic_bcg', 'generic_hepb', 'generic_opv'].map((vaccineId) =>
    buildVaccineDose(vaccineId, profile.birthDate),
  );
  const { user, services } = await renderProfile(profile, { dose: doses });

  await chooseMenuEntry(user, 'Change country');
  await pickCountry(user, /^New country/, 'United Kingdom');
  expect(screen.getByText('All 3 logged doses are kept.')).toBeOnTheScreen();
  await pressButton(user, 'Confirm change');

  expect(await screen.findByText('United Kingdom schedule')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^MenB, Dose 1 / })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^5-in-1, / })).toBeNull();
  expect(getFirstProfile({ services }).doses.map(({ id }) => id)).toEqual(
    doses.map(({ id }) => id),
  );
});

it('acceptance 7: a dog has only veterinary vaccines for dogs', async () => {
  const { user, services } = await renderSignedInApp();

  await pressButton(user, 'Add profile');
  await pressChoice(user, 'radio', 'Pet');
  await user.type(screen.getByLabelText('Name'), 'Bruno');
  await pressChoice(user, 'radio', 'Dog');
  await pickDate(user, /^Birth date/, '2026-11-16');
  await pressButton(user, 'Save');

  expect(await screen.findByRole('button', { name: /^DHP, .*Due now/ })).toBeOnTheScreen();
  const [{ schedule }] = services.schedules.getFamilySchedules(services.replicas.getActiveView());
  for (const { vaccineId } of schedule.rows) {
    expect(findVaccine(bundledDataset.getCatalogue(), vaccineId)).toMatchObject({
      target: 'veterinary',
      species: expect.arrayContaining(['dog']),
    });
  }
});

it('acceptance 8: a moderate reaction shows on Dose detail and in History', async () => {
  const { user } = await renderPage('History', { records: { dose: [buildRotavirusDose()] } });
  await pressButton(user, /^Rotavirus, Dose 1/);

  await pressButton(user, 'Add reaction');
  await pressChoice(user, 'radio', 'Moderate');
  await pressChoice(user, 'checkbox', 'Fever');
  await pressButton(user, 'Save reaction');

  expect(
    await screen.findByRole('button', { name: /^Moderate reaction, Fever/ }),
  ).toBeOnTheScreen();
  await pressButton(user, 'Back');
  expect(
    screen.getByRole('button', { name: /^Moderate reaction, After Rotavirus/ }),
  ).toBeOnTheScreen();
});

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

it('acceptance 11: with departure in 3 days, vaccines that need longer are marked too late', async () => {
  const profile = buildProfile({ country: 'DE', birthDate: '1990-05-20' });
  const { user } = await renderSignedInApp({ records: { profile: [profile] } });

  await pressButton(user, 'Plan a trip');
  await pickCountry(user, 'Add country', 'Uganda');
  await pickDate(user, /^Departure date/, '2027-01-14');

  expect(screen.getByText('Leaving in 3 days')).toBeOnTheScreen();
  for (const name of [
    'Yellow fever, Required for entry, Too late, needs 10 days',
    'Typhoid, Most travellers, Too late, needs 14 days',
    'Hepatitis A, Most travellers, By 14 Jan, departure day',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

it('acceptance 12: a dose due in 7 days gives a notification at 09:00 that names the profile and the vaccine', async () => {
  const adapters = createFakeAdapters({ now: '2027-01-11T07:00:00Z' });
  const records = buildBabyRecords('2027-01-18');
  const { user, services, device } = await renderSignedInApp({ adapters, records });
  await pressButton(user, 'Turn on reminders');
  expect(await listPending(device)).not.toEqual([]);
  expect(services.preferences.store.getState().reminderLeadDays).toBe(7);

  adapters.clock.setTime('2027-01-11T08:59:00Z');
  expect(adapters.reminderScheduler.fireDue()).toEqual([]);
  adapters.clock.setTime('2027-01-11T09:00:00Z');

  expect(adapters.reminderScheduler.fireDue()).toMatchObject([
    {
      title: 'Vaccine reminder for Mia',
      body: expect.stringMatching(/^Due on 18 Jan: .*Rotavirus/),
    },
  ]);
});
