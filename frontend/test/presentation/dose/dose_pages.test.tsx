import { act, screen } from '@testing-library/react-native';

import { createSkipFields } from '@/domain/schedule/skips';
import { buildPetProfile, buildReaction, buildTravelPlan } from '@test/builders/record_builders';
import { BABY } from '@test/builders/sample_profiles';
import { getFirstProfile } from '@test/support/device_state';
import { openPage, renderMemberApp } from '@test/support/render_app';
import { pickDate, pressButton, pressChoice } from '@test/support/user_actions';

import { buildRotavirusDose, renderPage } from './dose_actions';

const DOSE = buildRotavirusDose();
const ROTAVIRUS = { vaccineId: 'generic_rotavirus' };

function renderDosePage(pageName, records = {}) {
  return renderPage(pageName, {
    records: { dose: [DOSE], ...records },
    params: { doseId: DOSE.id },
  });
}

describe('Log dose', () => {
  it('warns about a short interval before the dose is saved', async () => {
    const { user } = await renderPage('LogDose', { records: { dose: [DOSE] }, params: ROTAVIRUS });

    await pickDate(user, /^Date given/, '2026-12-20');

    expect(
      screen.getByText(/14 days after the earlier dose. The minimum is 28 days/),
    ).toBeOnTheScreen();
  });

  it("saves an infant's MMR dose for a trip without a warning", async () => {
    const profile = { ...BABY, country: 'US', birthDate: '2026-06-01' };
    const plan = buildTravelPlan({
      profileIds: [BABY.id],
      countries: ['FR'],
      departure: '2027-02-15',
    });
    const { user, services } = await renderPage('LogDose', {
      profile,
      records: { travelPlan: [plan] },
      params: { vaccineId: 'generic_mmr' },
    });

    await pressButton(user, 'Save dose');

    expect(getFirstProfile({ services }).doses).toMatchObject([{ intervalWarning: false }]);
  });

  it('rejects a date in the future', async () => {
    const { user } = await renderPage('LogDose', { params: ROTAVIRUS });

    await pickDate(user, /^Date given/, '2027-01-12');

    expect(await screen.findByText('12 Jan 2027 is in the future')).toBeOnTheScreen();
  });

  it('asks for the vaccine', async () => {
    const { user } = await renderPage('LogDose');

    await pressButton(user, 'Save dose');

    expect(await screen.findByText('Choose the vaccine')).toBeOnTheScreen();
  });

  it('confirms a saved dose with a haptic', async () => {
    const { user, adapters } = await renderPage('LogDose', { params: ROTAVIRUS });

    await pressButton(user, 'Save dose');

    expect(adapters.haptics.playedEffects).toEqual(['success']);
  });

  it('records an earlier dose that the user confirms', async () => {
    const { user, services } = await renderPage('LogDose', { params: ROTAVIRUS });

    await pressButton(user, 'Increase: Dose number');
    await pressChoice(user, 'checkbox', 'Rotavirus, 1 earlier dose');
    await pressButton(user, 'Save dose');

    expect(getFirstProfile({ services }).skips).toMatchObject([
      { diseaseId: 'rotavirus', doseNumber: 1, reason: 'given_date_unknown' },
    ]);
  });

  it('keeps the note of a skipped dose that the user confirms as given', async () => {
    const target = { diseaseId: 'rotavirus', doseNumber: 2, occurrence: null };
    const skip = createSkipFields(BABY.id, target, 'medical_advice', 'Had a fever');
    const { user, services } = await renderPage('LogDose', {
      records: { skip: [skip] },
      params: ROTAVIRUS,
    });

    await pressButton(user, 'Increase: Dose number');
    await pressButton(user, 'Increase: Dose number');
    await pressChoice(user, 'checkbox', /^Rotavirus/);
    await pressButton(user, 'Save dose');

    expect(getFirstProfile({ services }).skips).toContainEqual(
      expect.objectContaining({ id: skip.id, notes: 'Had a fever' }),
    );
  });

  it('infers no earlier dose from the dose number alone', async () => {
    const { user, services } = await renderPage('LogDose', { params: ROTAVIRUS });

    await pressButton(user, 'Increase: Dose number');
    await pressButton(user, 'Save dose');

    expect(getFirstProfile({ services })).toMatchObject({ doses: [{ doseNumber: 2 }], skips: [] });
  });

  it('lets the dose number return to that of a birth dose', async () => {
    const profile = { ...BABY, country: 'IN', birthDate: '2027-01-11' };
    const params = { vaccineId: 'generic_opv' };
    const { user, services } = await renderPage('LogDose', { profile, params });
    await pressButton(user, 'Increase: Dose number');

    await pressButton(user, 'Decrease: Dose number');
    await pressButton(user, 'Save dose');

    expect(getFirstProfile({ services }).doses).toMatchObject([{ doseNumber: 0 }]);
  });

  it('keeps the typed text when the write fails', async () => {
    const { user, adapters } = await renderPage('LogDose', { params: ROTAVIRUS });
    await user.paste(screen.getByLabelText('Notes'), 'Left thigh');
    adapters.storage.writeFaults.failNext(5);

    await pressButton(user, 'Save dose');

    expect(await screen.findByText(/storage didn't respond/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Left thigh')).toBeOnTheScreen();
  });

  it("stores the expiry date of a pet's certificate", async () => {
    const params = { vaccineId: 'generic_pet_rabies' };
    const { user, services } = await renderPage('LogDose', { profile: buildPetProfile(), params });

    await pickDate(user, /^Valid until/, '2030-01-11');
    await pressButton(user, 'Save dose');

    expect(getFirstProfile({ services }).doses).toMatchObject([{ validUntil: '2030-01-11' }]);
  });
});

describe('Dose detail', () => {
  it('shows an edit after it is saved', async () => {
    const { user } = await renderDosePage('DoseDetail');

    await pressButton(user, 'Edit dose');
    await user.paste(screen.getByLabelText('Lot number (optional)'), ' A21CD ');
    await pressButton(user, 'Save dose');

    expect(await screen.findByText('A21CD')).toBeOnTheScreen();
  });

  it('keeps a field that a sync changed while the dose was being edited', async () => {
    const { user, services } = await renderDosePage('LogDose');
    await user.paste(screen.getByLabelText('Notes'), 'Left thigh');
    await act(() => services.records.save({ dose: [{ ...DOSE, lot: 'A1' }] }));

    await pressButton(user, 'Save dose');

    expect(getFirstProfile({ services }).doses).toMatchObject([{ lot: 'A1', notes: 'Left thigh' }]);
  });

  it('deletes a dose with its reactions', async () => {
    const reaction = buildReaction({ doseId: DOSE.id });
    const { user, services } = await renderDosePage('DoseDetail', { reaction: [reaction] });

    await pressButton(user, 'Delete dose');
    await pressButton(user, 'Delete');

    expect(getFirstProfile({ services })).toMatchObject({ doses: [], reactions: [] });
  });

  it('names the member who logged the dose', async () => {
    const { user, services } = await renderPage('LogDose', { params: ROTAVIRUS });
    await pressButton(user, 'Save dose');

    await openPage('DoseDetail', {
      profileId: BABY.id,
      doseId: getFirstProfile({ services }).doses[0].id,
    });

    expect(screen.getByText('priya')).toBeOnTheScreen();
  });

  it('shows a viewer no edit control', async () => {
    await renderMemberApp('viewer', { profile: [BABY], dose: [DOSE] });

    await openPage('DoseDetail', { profileId: BABY.id, doseId: DOSE.id });

    expect(screen.getByText('Reactions')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Delete|Add reaction/ })).toBeNull();
  });
});

describe('Reaction form', () => {
  it.each([
    ['radio', 'Severe'],
    ['checkbox', 'Trouble breathing'],
  ])('says to get care now after the %s "%s"', async (role, name) => {
    const { user } = await renderDosePage('ReactionForm');

    await user.press(screen.getByRole(role, { name }));

    expect(screen.getByText('Get care now')).toBeOnTheScreen();
  });

  it('keeps a field that a sync changed while the reaction was being edited', async () => {
    const reaction = buildReaction({ doseId: DOSE.id, onset: '2026-12-07T12:00:00.000Z' });
    const { user, services } = await renderPage('ReactionForm', {
      records: { dose: [DOSE], reaction: [reaction] },
      params: { doseId: DOSE.id, reactionId: reaction.id },
    });
    await user.paste(screen.getByLabelText(/^Other symptoms/), 'Hiccups');
    await act(() => services.records.save({ reaction: [{ ...reaction, severity: 'severe' }] }));

    await pressButton(user, 'Save reaction');

    expect(getFirstProfile({ services }).reactions).toMatchObject([
      { severity: 'severe', notes: 'Hiccups' },
    ]);
  });

  it('rejects an onset before the dose', async () => {
    const { user } = await renderDosePage('ReactionForm');

    await pickDate(user, /^Started on/, '2026-12-01');

    expect(await screen.findByText(/The dose was given on 6 Dec 2026/)).toBeOnTheScreen();
  });

  it('rejects blank text in place of a symptom', async () => {
    const { user, services } = await renderDosePage('ReactionForm');

    await user.paste(screen.getByLabelText(/^Other symptoms/), '  ');
    await pressButton(user, 'Save reaction');

    expect(getFirstProfile({ services }).reactions).toEqual([]);
  });

  it('accepts free text in place of a symptom', async () => {
    const { user, services } = await renderDosePage('ReactionForm');

    await user.paste(screen.getByLabelText(/^Other symptoms/), 'Hiccups');
    await pressButton(user, 'Save reaction');

    expect(getFirstProfile({ services }).reactions).toMatchObject([
      { symptoms: [], notes: 'Hiccups' },
    ]);
  });
});
