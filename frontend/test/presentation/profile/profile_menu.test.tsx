import { screen } from '@testing-library/react-native';

import {
  buildDose,
  buildPetProfile,
  buildPregnancy,
  buildProfile,
} from '@test/builders/record_builders';
import { getFirstProfile } from '@test/support/device_state';
import { pickDate, pressButton, pressChoice } from '@test/support/user_actions';

import { chooseMenuEntry, renderProfile, TODAY } from './profile_actions';

const ADULT = buildProfile({ country: 'GB', birthDate: '1992-10-01' });
const DOG = buildPetProfile({ country: 'GB', birthDate: '2026-10-01' });

describe('pregnancy', () => {
  const PREGNANCY_ROW = { name: /^Tetanus and whooping cough \(Tdap\).*In pregnancy/ };

  it("adds the country's pregnancy vaccines", async () => {
    const { user } = await renderProfile(ADULT);

    await chooseMenuEntry(user, 'Add a pregnancy');
    await pickDate(user, /^Baby's due date/, '2027-05-17');
    await pressButton(user, 'Save');

    expect(await screen.findByText('22 weeks pregnant')).toBeOnTheScreen();
    expect(screen.getByRole('button', PREGNANCY_ROW)).toBeOnTheScreen();
  });

  it('rejects a due date more than 40 weeks away', async () => {
    const { user } = await renderProfile(ADULT);

    await chooseMenuEntry(user, 'Add a pregnancy');
    await pickDate(user, /^Baby's due date/, '2028-05-17');
    await pressButton(user, 'Save');

    expect(await screen.findByText(/^Choose a date from .* to 18 Oct 2027/)).toBeOnTheScreen();
  });

  it('drops the pregnancy vaccines when it ends', async () => {
    const { user } = await renderProfile(ADULT, { pregnancy: [buildPregnancy()] });

    await chooseMenuEntry(user, 'Pregnancy');
    await pressButton(user, 'The pregnancy has ended');

    await screen.findByText('Schedule updated');
    expect(screen.queryByRole('button', PREGNANCY_ROW)).toBeNull();
  });

  it('keeps an earlier pregnancy when a new one is added', async () => {
    const earlierPregnancy = buildPregnancy({ dueDate: '2024-06-01' });
    const { user, services } = await renderProfile(ADULT, { pregnancy: [earlierPregnancy] });

    await chooseMenuEntry(user, 'Add a pregnancy');
    await pickDate(user, /^Baby's due date/, '2027-05-17');
    await pressButton(user, 'Save');

    await screen.findByText('Schedule updated');
    expect(getFirstProfile({ services }).pregnancies).toHaveLength(2);
  });

  it('is not offered for a man', async () => {
    const { user } = await renderProfile({ ...ADULT, sex: 'm' });

    await pressButton(user, 'More options');

    expect(screen.queryByRole('button', { name: 'Add a pregnancy' })).toBeNull();
  });
});

describe('a pet', () => {
  it('gets the vaccines of its lifestyle', async () => {
    const { user } = await renderProfile(DOG);

    await chooseMenuEntry(user, 'Lifestyle vaccines');
    await pressChoice(user, 'switch', /^Walks where there are ticks/);
    await pressButton(user, 'Save');

    expect(await screen.findByRole('button', { name: /^Lyme disease, Dose 1 / })).toBeOnTheScreen();
  });

  it('keeps its records and has no open dose after it died', async () => {
    const dose = buildDose({
      vaccineId: 'generic_pet_leptospirosis',
      diseaseIds: ['leptospirosis'],
      dateGiven: '2026-12-01',
    });
    const { user } = await renderProfile(DOG, { dose: [dose] });

    await chooseMenuEntry(user, 'My pet has died');
    await pressButton(user, 'Save');

    expect(await screen.findByText(/^Died on 11 Jan 2027/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Leptospirosis.*Given/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Log DHP' })).toBeNull();
  });

  it('gets its schedule back when the death is undone', async () => {
    const { user } = await renderProfile({ ...DOG, diedOn: TODAY });

    await chooseMenuEntry(user, 'Resume the schedule');

    expect(await screen.findAllByRole('button', { name: 'Log DHP' })).not.toHaveLength(0);
  });
});
