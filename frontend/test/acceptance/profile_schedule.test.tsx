import { screen } from '@testing-library/react-native';

import { bundledDataset } from '@/dataset/bundled_dataset';
import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import { buildDose, buildProfile } from '@test/builders/record_builders';
import { chooseMenuEntry, renderProfile, TODAY } from '@test/presentation/profile/profile_actions';
import { getFirstProfile } from '@test/support/device_state';
import { renderSignedInApp } from '@test/support/render_app';
import { pickCountry, pickDate, pressButton, pressChoice } from '@test/support/user_actions';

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

it('acceptance 6: a country change keeps three doses and applies the new schedule', async () => {
  const profile = buildProfile({ country: 'IN', birthDate: '2026-12-20' });
  const doses = [
    ['generic_bcg', 'tuberculosis'],
    ['generic_hepb', 'hepatitis_b'],
    ['generic_opv', 'polio'],
  ].map(([vaccineId, diseaseId]) =>
    buildDose({ vaccineId, diseaseIds: [diseaseId], dateGiven: profile.birthDate }),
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
