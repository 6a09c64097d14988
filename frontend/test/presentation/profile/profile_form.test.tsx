import { act, screen } from '@testing-library/react-native';

import { buildDose, buildPetProfile, buildProfile } from '@test/builders/record_builders';
import { getFirstProfile } from '@test/support/device_state';
import { renderSignedInApp } from '@test/support/render_app';
import { pickCountry, pickDate, pressButton, pressChoice } from '@test/support/user_actions';

import { chooseMenuEntry, renderProfile, TODAY } from './profile_actions';

async function renderNewProfileForm(options = {}) {
  const app = await renderSignedInApp(options);
  await pressButton(app.user, 'Add profile');
  return app;
}

describe('adding a profile', () => {
  it('names each missing field', async () => {
    const { user } = await renderNewProfileForm();

    await pressChoice(user, 'radio', 'Pet');
    await pressButton(user, 'Save');

    for (const message of ['Enter a name', 'Choose a species', 'Choose the birth date']) {
      expect(await screen.findByText(message)).toBeOnTheScreen();
    }
  });

  it('rejects a birth date in the future', async () => {
    const { user } = await renderNewProfileForm();

    await pickDate(user, /^Birth date/, '2027-01-12');
    await pressButton(user, 'Save');

    expect(await screen.findByText("The birth date can't be in the future")).toBeOnTheScreen();
  });

  it("saves the entered fields with the family's country", async () => {
    const { user, services } = await renderNewProfileForm({ family: { country: 'DE' } });

    await user.paste(screen.getByLabelText('Name'), ' Lena ');
    await pickDate(user, /^Birth date/, '2020-05-04');
    await pressChoice(user, 'radio', 'Female');
    await pressChoice(user, 'radio', 'Green');
    await pressChoice(user, 'switch', /^Weakened immune system/);
    await pressButton(user, 'Save');

    await screen.findByText('Germany schedule');
    expect(getFirstProfile({ services }).profile).toMatchObject({
      name: 'Lena',
      birthDate: '2020-05-04',
      sex: 'f',
      country: 'DE',
      avatarColorIndex: 4,
      hasWeakenedImmunity: true,
    });
  });

  it("estimates an adopted pet's birth date from its age", async () => {
    const { user, services } = await renderNewProfileForm();

    await pressChoice(user, 'radio', 'Pet');
    await user.paste(screen.getByLabelText('Name'), 'Tom');
    await pressChoice(user, 'radio', 'Cat');
    await pressChoice(user, 'switch', /^I don't know the birth date/);
    await pressButton(user, 'Increase: Approximate age');
    await pressChoice(user, 'radio', 'Months');
    await pressButton(user, 'Save');

    expect(await screen.findByText(/born around Nov 2026/)).toBeOnTheScreen();
    expect(getFirstProfile({ services }).profile.birthDate).toBe('2026-11-11');
  });

  it.each([
    ['2026-06-01', false],
    [TODAY, true],
  ])('for birth date %s saves isHistoryReviewed as %s', async (birthDate, isHistoryReviewed) => {
    const { user, services } = await renderNewProfileForm();

    await user.paste(screen.getByLabelText('Name'), 'Asha');
    await pickDate(user, /^Birth date/, birthDate);
    await pressButton(user, 'Save');

    await screen.findByText('India schedule');
    expect(getFirstProfile({ services }).profile.isHistoryReviewed).toBe(isHistoryReviewed);
  });

  it('keeps the form and says so when the save fails', async () => {
    const { user, adapters } = await renderNewProfileForm();
    await user.paste(screen.getByLabelText('Name'), 'Asha');
    await pickDate(user, /^Birth date/, TODAY);

    adapters.storage.writeFaults.failNext();
    await pressButton(user, 'Save');

    expect(await screen.findByText(/storage didn't respond/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Asha');
  });

  it('asks before discarding typed text', async () => {
    const { user } = await renderNewProfileForm();

    await user.paste(screen.getByLabelText('Name'), 'Asha');
    await pressButton(user, 'Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing a profile', () => {
  it('rejects a birth date after a dose, naming both dates', async () => {
    const { user, services } = await renderProfile(buildProfile(), { dose: [buildDose()] });

    await chooseMenuEntry(user, 'Edit profile');
    await pickDate(user, /^Birth date/, '2026-02-02');
    await pressButton(user, 'Save');

    expect(await screen.findByText(/2 Feb 2026, is after .* 1 Jan 2026/)).toBeOnTheScreen();
    expect(getFirstProfile({ services }).profile.birthDate).toBe('2026-01-01');
  });

  it("rejects a birth date after a pet's death", async () => {
    const { user } = await renderProfile(buildPetProfile({ diedOn: '2026-12-01' }));

    await chooseMenuEntry(user, 'Edit profile');
    await pickDate(user, /^Birth date/, '2026-12-02');
    await pressButton(user, 'Save');

    expect(await screen.findByText(/after the date of death, 1 Dec 2026/)).toBeOnTheScreen();
  });

  it('keeps a country that was changed from within the form', async () => {
    const { user } = await renderProfile(buildProfile());
    await chooseMenuEntry(user, 'Edit profile');
    await user.paste(screen.getByLabelText('Name'), 'Asha Rani');

    await pressButton(user, /^Country, India/);
    await pickCountry(user, /^New country/, 'Germany');
    await pressButton(user, 'Confirm change');
    await pressButton(user, 'Save');

    expect(await screen.findByText('Germany schedule')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Asha Rani' })).toBeOnTheScreen();
  });
});

describe('deleting a profile', () => {
  it('is disabled until the name is typed', async () => {
    const { user } = await renderProfile(buildProfile());

    await chooseMenuEntry(user, 'Delete profile');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  it('returns to Home without the profile, even with unsaved edits', async () => {
    const { user } = await renderProfile(buildProfile());
    await chooseMenuEntry(user, 'Edit profile');
    await pressChoice(user, 'radio', 'Green');

    await pressButton(user, 'Delete profile');
    await user.paste(screen.getByLabelText('Type “Asha” to confirm'), 'asha');
    await pressButton(user, 'Delete');

    expect(await screen.findByText('Add your first person or pet')).toBeOnTheScreen();
  });
});

it('keeps a field that a sync changed while the profile was being edited', async () => {
  const { user, services } = await renderProfile(buildProfile());
  await chooseMenuEntry(user, 'Edit profile');
  await pressChoice(user, 'radio', 'Male');
  await act(() => services.records.save({ profile: [buildProfile({ name: 'Ash' })] }));

  await pressButton(user, 'Save');

  expect(getFirstProfile({ services }).profile).toMatchObject({ name: 'Ash', sex: 'm' });
});

describe('changing the country', () => {
  it('previews the differences without saving', async () => {
    const { user, services } = await renderProfile(buildProfile({ birthDate: TODAY }));

    await chooseMenuEntry(user, 'Change country');
    await pickCountry(user, /^New country/, 'Germany');

    for (const name of ['Added', 'Removed', 'Reclassified']) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
    expect(getFirstProfile({ services }).profile.country).toBe('IN');
  });

  it('records the change', async () => {
    const { user, services } = await renderProfile(buildProfile());

    await chooseMenuEntry(user, 'Change country');
    await pickCountry(user, /^New country/, 'Germany');
    await pressButton(user, 'Confirm change');

    await screen.findByText('Germany schedule');
    expect(getFirstProfile({ services }).countryChanges).toMatchObject([
      { fromCountry: 'IN', toCountry: 'DE', changedOn: TODAY },
    ]);
  });
});
