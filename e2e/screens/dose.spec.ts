import { addDays } from '@/domain/dates/calendar_date';
import { buildCountryChange, buildReaction } from '@test/builders/record_builders';

import { expect, test } from '../support/fixtures';
import { BABY, buildNamedDose, DOG, TODAY } from '../support/sample_family';

const DOSE = buildNamedDose(BABY, 'Infanrix hexa', addDays(TODAY, -23), {
  lot: 'A21CD442B',
  clinic: 'Riverside Surgery',
});

test('log dose', async ({ app, captureScreen }) => {
  await app.openFamily({ profile: [BABY], dose: [DOSE] });
  await app.openProfile(BABY.name);
  await app.press(app.t('schedule.detail.logDose'));
  await app.press(app.t('dose.form.save'));
  await captureScreen('dose_log_empty');
  await app.press(app.t('catalogue.picker.title'));
  await app.fill(app.t('catalogue.picker.search'), 'infanrix hexa');
  await app.page
    .getByRole('button', { name: /^Infanrix hexa/ })
    .first()
    .click();
  await captureScreen('dose_log_warning');
  await app.press(app.t('common.increase', { label: '' }));
  await captureScreen('dose_log_earlier_doses');
  await app.press(app.t('common.close'));
  await captureScreen('dose_log_discard');
});

test('history, dose detail and reaction', async ({ app, captureScreen }) => {
  const reaction = buildReaction({
    profileId: BABY.id,
    doseId: DOSE.id,
    onset: `${DOSE.dateGiven}T18:30:00.000Z`,
    severity: 'moderate',
    symptoms: ['fever', 'irritability'],
    durationHours: 12,
  });
  const move = buildCountryChange({
    profileId: BABY.id,
    toCountry: 'GB',
    changedOn: addDays(TODAY, -5),
  });
  const birthDose = buildNamedDose(BABY, 'BCG', BABY.birthDate);
  const records = {
    profile: [BABY],
    dose: [DOSE, birthDose],
    reaction: [reaction],
    countryChange: [move],
  };
  await app.openFamily(records);
  await app.openProfile(BABY.name);
  await app.press(app.t('profile.actions.history'));
  await captureScreen('dose_history');
  await app.press(/^Infanrix hexa/);
  await captureScreen('dose_detail');
  await app.press(app.t('dose.reaction.add'));
  await app.press(app.t('dose.symptoms.collapse'), 'checkbox');
  await expect(app.page.getByText(app.t('dose.reaction.seekCareTitle'))).toBeInViewport();
  await captureScreen('dose_reaction_severe');
});

test('a pet without doses', async ({ app, captureScreen }) => {
  await app.openFamily({ profile: [DOG] });
  await app.openProfile(DOG.name);
  await app.press(app.t('profile.actions.history'));
  await captureScreen('dose_history_empty');
  await app.press(app.t('common.back'));
  await app.press(app.t('schedule.logDose', { vaccine: app.t('vaccines.generic_dog_dhp.name') }));
  await captureScreen('dose_log_pet');
  await app.press(app.t('dose.form.save'));
  await captureScreen('dose_saved');
});
