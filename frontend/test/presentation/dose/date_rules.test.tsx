import { act, screen } from '@testing-library/react-native';

import { buildDose, buildPetProfile, buildReaction } from '@test/builders/record_builders';
import { chooseMenuEntry, renderProfile } from '@test/presentation/profile/profile_actions';
import { getFirstProfile } from '@test/support/device_state';
import { pickDate, pressButton, pressChoice } from '@test/support/user_actions';

import { renderPage } from './dose_actions';

const DOG = buildPetProfile({ country: 'GB' });
const DECEASED_DOG = { ...DOG, diedOn: '2026-12-01' };
const RABIES = { vaccineId: 'generic_pet_rabies' };
const DOSE = buildDose({ ...RABIES, diseaseIds: ['rabies'], dateGiven: '2026-06-01' });
const REACTION = buildReaction({ doseId: DOSE.id, onset: '2026-06-03T12:00:00.000Z' });
const AFTER_DEATH_MESSAGE = '2 Dec 2026 is after the date of death, 1 Dec 2026';

function renderDosePage(pageName, records = {}) {
  return renderPage(pageName, {
    profile: DECEASED_DOG,
    records: { dose: [DOSE], ...records },
    params: { doseId: DOSE.id },
  });
}

/** Stores the date of death while a form is open, as a sync does. */
function recordDeath({ services }) {
  return act(() => services.records.save({ profile: [DECEASED_DOG] }));
}

describe("a date after a pet's death", () => {
  it('is refused for a new dose', async () => {
    const app = await renderPage('LogDose', { profile: DECEASED_DOG, params: RABIES });

    await pickDate(app.user, /^Date given/, '2026-12-02');
    await pressButton(app.user, 'Save dose');

    expect(screen.getByText(AFTER_DEATH_MESSAGE)).toBeOnTheScreen();
    expect(getFirstProfile(app).doses).toEqual([]);
  });

  it('is refused for an edited dose, whose form keeps the typed text', async () => {
    const app = await renderDosePage('LogDose');
    await app.user.paste(screen.getByLabelText('Notes'), 'Left shoulder');

    await pickDate(app.user, /^Date given/, '2026-12-02');
    await pressButton(app.user, 'Save dose');

    expect(screen.getByText(AFTER_DEATH_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Left shoulder')).toBeOnTheScreen();
    expect(getFirstProfile(app).doses).toMatchObject([{ dateGiven: DOSE.dateGiven }]);
  });

  it('is refused for a reaction', async () => {
    const app = await renderDosePage('ReactionForm');
    await pressChoice(app.user, 'checkbox', 'Fever');

    await pickDate(app.user, /^Started on/, '2026-12-02');
    await pressButton(app.user, 'Save reaction');

    expect(screen.getByText(AFTER_DEATH_MESSAGE)).toBeOnTheScreen();
    expect(getFirstProfile(app).reactions).toEqual([]);
  });

  it('is refused for an imported row', async () => {
    const { user } = await renderPage('ImportPaper', { profile: DECEASED_DOG });
    await pressButton(user, 'Type without a photo');

    await user.paste(screen.getByLabelText('Date'), '2 Dec 2026');

    expect(screen.getByText(AFTER_DEATH_MESSAGE)).toBeOnTheScreen();
  });

  it('is refused for a past vaccine', async () => {
    const app = await renderPage('PastVaccines', { profile: DOG });
    await pressChoice(app.user, 'checkbox', /^DHP.*Dose 1/);
    await pickDate(app.user, /^Add (a |the )?date/, '2026-12-02');
    await recordDeath(app);

    await pressButton(app.user, 'Save 1 dose');

    expect(screen.getByText(AFTER_DEATH_MESSAGE)).toBeOnTheScreen();
    expect(getFirstProfile(app).doses).toEqual([]);
  });

  it('is refused for an appointment', async () => {
    const app = await renderProfile(DOG);
    await pressButton(app.user, /^DHP.*Dose 1/);
    await pressButton(app.user, /^Book appointment/);
    await pickDate(app.user, /^Date/, '2027-01-14');
    await recordDeath(app);

    await pressButton(app.user, 'Save appointment');

    expect(screen.getByText(/^14 Jan 2027 is after the date of death/)).toBeOnTheScreen();
  });

  it("is named on a stored dose's page", async () => {
    await renderDosePage('DoseDetail', { dose: [{ ...DOSE, dateGiven: '2026-12-02' }] });

    expect(screen.getByText(AFTER_DEATH_MESSAGE)).toBeOnTheScreen();
  });
});

it('refuses to move a dose past its reaction', async () => {
  const app = await renderDosePage('LogDose', { reaction: [REACTION] });

  await pickDate(app.user, /^Date given/, '2026-06-04');
  await pressButton(app.user, 'Save dose');

  expect(screen.getByText(/^A reaction to this dose started on 3 Jun 2026/)).toBeOnTheScreen();
  expect(getFirstProfile(app).doses).toMatchObject([{ dateGiven: DOSE.dateGiven }]);
});

it('refuses a date of death before a reaction', async () => {
  const app = await renderProfile(DOG, { dose: [DOSE], reaction: [REACTION] });
  await chooseMenuEntry(app.user, 'My pet has died');

  await pickDate(app.user, /^Date/, '2026-06-02');
  await pressButton(app.user, 'Save');

  expect(getFirstProfile(app).profile.diedOn).toBeNull();
  expect(screen.getByText(/3 Jun 2026.*11 Jan 2027/)).toBeOnTheScreen();
});
