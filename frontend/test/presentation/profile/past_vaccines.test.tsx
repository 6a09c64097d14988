import { screen } from '@testing-library/react-native';

import { createSkipFields } from '@/domain/schedule/skips';
import { buildProfile, DEFAULT_PROFILE_ID } from '@test/builders/record_builders';
import { getFirstProfile } from '@test/support/device_state';
import { pickCountry, pickDate, pressButton, pressChoice } from '@test/support/user_actions';

import { chooseMenuEntry, renderProfile } from './profile_actions';

const ADULT = buildProfile({ country: 'GB', birthDate: '1992-10-01' });

const OFFER = 'Has Asha had vaccines before?';
const BABY = buildProfile({ birthDate: '2026-12-01', isHistoryReviewed: false });

async function renderChecklist(profile) {
  const app = await renderProfile({ ...profile, isHistoryReviewed: false });
  await pressButton(app.user, 'Add past vaccines');
  return app;
}

async function saveChecklist(user) {
  await pressButton(user, /^Save \d+ dose/);
  await screen.findByText('Schedule updated');
}

it('is no longer offered after Not now', async () => {
  const { user } = await renderProfile(BABY);
  expect(screen.getByText(OFFER)).toBeOnTheScreen();

  await pressButton(user, 'Not now');

  expect(screen.queryByText(OFFER)).toBeNull();
});

it("reports only the vaccines of the adult's birth cohort", async () => {
  const { user, services } = await renderChecklist(ADULT);

  await pressChoice(user, 'checkbox', /^Had all childhood vaccines/);
  await saveChecklist(user);

  const diseaseIds = getFirstProfile({ services }).skips.map(({ diseaseId }) => diseaseId);
  expect(diseaseIds).toEqual(expect.arrayContaining(['tetanus', 'polio', 'measles']));
  expect(diseaseIds).not.toContain('rotavirus');
});

it('follows the country of childhood', async () => {
  const { user, services } = await renderChecklist(ADULT);

  await pickCountry(user, /^Country of childhood/, 'India');
  await pressChoice(user, 'checkbox', /^Had all childhood vaccines/);
  await saveChecklist(user);

  const { profile, skips } = getFirstProfile({ services });
  expect(skips.map(({ diseaseId }) => diseaseId)).toContain('tuberculosis');
  expect(profile.country).toBe('GB');
});

it('lists vaccines that were introduced later on request', async () => {
  const { user } = await renderChecklist(ADULT);
  const rotavirus = { name: /^Rotavirus.*Dose 1 .*May not have been offered/ };
  expect(screen.queryByRole('checkbox', rotavirus)).toBeNull();

  await pressButton(user, 'Show vaccines that were introduced later');

  expect(screen.getByRole('checkbox', rotavirus)).toBeOnTheScreen();
});

it('leaves out the booster of a vaccine that was introduced later', async () => {
  await renderChecklist(ADULT);

  expect(screen.queryByRole('checkbox', { name: /^MenB/ })).toBeNull();
});

it('saves a vaccine with a date as a dose', async () => {
  const { user, services } = await renderChecklist(BABY);

  await pressChoice(user, 'checkbox', /^BCG/);
  await pickDate(user, 'Add date (optional)', '2026-12-02');
  await saveChecklist(user);

  expect(getFirstProfile({ services })).toMatchObject({
    doses: [{ vaccineId: 'generic_bcg', dateGiven: '2026-12-02' }],
    skips: [],
  });
});

it('rejects a date before birth', async () => {
  const { user } = await renderChecklist(BABY);

  await pressChoice(user, 'checkbox', /^BCG/);
  await pickDate(user, 'Add date (optional)', '2026-11-01');

  expect(screen.getByText('Choose a date from 1 Dec 2026 to 11 Jan 2027')).toBeOnTheScreen();
});

describe('a stored skip', () => {
  function buildFirstDoseSkip(diseaseId, reason) {
    const target = { diseaseId, doseNumber: 1, occurrence: null };
    return createSkipFields(DEFAULT_PROFILE_ID, target, reason, 'Dr Rao');
  }

  async function openChecklist(profile, skip) {
    const app = await renderProfile({ ...profile, isHistoryReviewed: true }, { skip: [skip] });
    await chooseMenuEntry(app.user, 'Add past vaccines');
    return app;
  }

  it.each([
    ['medical_advice', 'tuberculosis', BABY],
    ['had_disease', 'measles', ADULT],
  ])('with reason %s is unchanged when all are checked', async (reason, diseaseId, profile) => {
    const skip = buildFirstDoseSkip(diseaseId, reason);
    const { user, services } = await openChecklist(profile, skip);

    await pressChoice(user, 'checkbox', /^Had all/);
    await saveChecklist(user);

    expect(getFirstProfile({ services }).skips).toContainEqual(expect.objectContaining(skip));
  });

  it('keeps its note when its vaccine is checked', async () => {
    const skip = buildFirstDoseSkip('tuberculosis', 'medical_advice');
    const { user, services } = await openChecklist(BABY, skip);

    await pressChoice(user, 'checkbox', /^BCG/);
    await saveChecklist(user);

    expect(getFirstProfile({ services }).skips).toMatchObject([
      { reason: 'given_date_unknown', notes: 'Dr Rao' },
    ]);
  });
});
