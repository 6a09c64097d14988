import { addDuration } from '@/domain/dates/duration';
import { buildPregnancy, buildReaction } from '@test/builders/record_builders';

import { addMember, createFamily } from '../support/api';
import { expect, test } from '../support/fixtures';
import {
  ADULT,
  BABY,
  buildNamedDose,
  buildSampleRecords,
  DOG,
  LONG_NAME,
  TODAY,
} from '../support/sample_family';

async function openProfile(app, records, name) {
  await app.openFamily(records);
  await app.openProfile(name);
}

async function chooseMenuEntry(app, labelKey) {
  await app.press(app.t('common.more'));
  await app.press(app.t(labelKey));
}

async function scrollToTop(locator) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('profile form', async ({ app, captureScreen }) => {
  await app.openFamily();
  await app.press(app.t('home.empty.action'));
  await captureScreen('profile_form');
  await app.press(app.t('profile.form.kinds.pet'), 'radio');
  await app.page.getByRole('radio').last().scrollIntoViewIfNeeded();
  await app.press(app.t('common.save'));
  await expect(app.page.getByText(app.t('profile.form.nameRequired'))).toBeInViewport();
  await captureScreen('profile_form_errors');
  await app.fill(app.t('profile.form.name'), 'Biscuit');
  await app.press(app.t('common.species.dog'), 'radio');
  await app.press(app.t('profile.form.isEstimated'), 'switch');
  await captureScreen('profile_form_pet');
  await app.press(app.t('common.save'));
  await captureScreen('profile_new_pet');
});

test('profile of a baby', async ({ app, captureScreen }) => {
  await openProfile(app, buildSampleRecords(), BABY.name);
  await captureScreen('profile');
  await app.page.getByText(app.t('common.disclaimer')).scrollIntoViewIfNeeded();
  await captureScreen('profile_end');
  await app.page
    .getByRole('button', { name: app.t('schedule.category.recommended') })
    .first()
    .click();
  await captureScreen('profile_row_detail');
  await app.press(app.t('schedule.detail.skip'));
  await captureScreen('profile_skip');
});

test('profile menu and country change', async ({ app, captureScreen }) => {
  await openProfile(app, buildSampleRecords(), BABY.name);
  await chooseMenuEntry(app, 'profile.form.editTitle');
  await app.press(app.t('profile.delete.action'));
  await captureScreen('profile_delete');
  await app.press(app.t('common.cancel'));
  await app.press(app.t('common.close'));
  await chooseMenuEntry(app, 'profile.changeCountry.title');
  await captureScreen('profile_change_country');
  await app.pickCountry(app.t('profile.changeCountry.newCountry'), 'Germany');
  await captureScreen('profile_change_country_preview');
});

test('profile of an adult without a card', async ({ app, captureScreen }) => {
  await openProfile(app, { profile: [{ ...ADULT, isHistoryReviewed: false }] }, ADULT.name);
  await captureScreen('profile_no_record');
  await app.press(app.t('profile.pastVaccines.title'));
  await app.press(app.t('profile.pastVaccines.all.adult'), 'checkbox');
  await captureScreen('profile_past_vaccines');
  await app.page.getByRole('button').last().click();
  await captureScreen('profile_reported');
});

test('profile by disease and in pregnancy', async ({ app, captureScreen }) => {
  const pregnancy = buildPregnancy({ profileId: ADULT.id, dueDate: addDuration(TODAY, 'P18W') });
  await openProfile(app, { ...buildSampleRecords(), pregnancy: [pregnancy] }, ADULT.name);
  await captureScreen('profile_pregnant');
  await chooseMenuEntry(app, 'profile.pregnancy.title');
  await captureScreen('profile_pregnancy');
  await app.press(app.t('common.close'));
  await app.press(app.t('profile.tabs.diseases'), 'tab');
  await scrollToTop(app.getControl(app.t('profile.tabs.diseases'), 'tab'));
  await captureScreen('profile_by_disease');
});

test('profile of a pet', async ({ app, captureScreen }) => {
  await openProfile(app, buildSampleRecords(), DOG.name);
  await app.press(app.t('common.more'));
  await captureScreen('profile_menu');
  await app.press(app.t('profile.lifestyle.title'));
  await captureScreen('profile_lifestyle');
  await app.press(app.t('common.close'));
  await chooseMenuEntry(app, 'profile.died.action');
  await captureScreen('profile_pet_death');
  await app.press(app.t('common.save'));
  await captureScreen('profile_in_memory');
});

test('profile with safety warnings', async ({ app, captureScreen }) => {
  const child = { ...BABY, birthDate: addDuration(TODAY, 'P-14M'), hasWeakenedImmunity: true };
  const dose = buildNamedDose(child, 'MMRV', addDuration(child.birthDate, 'P5M'));
  const reaction = buildReaction({ profileId: child.id, doseId: dose.id, severity: 'severe' });
  await openProfile(app, { profile: [child], dose: [dose], reaction: [reaction] }, child.name);
  const row = app.getControl(app.t('schedule.badge.severeReaction'));
  await row.scrollIntoViewIfNeeded();
  await captureScreen('profile_warnings');
  await row.click();
  await captureScreen('profile_row_warnings');
});

test('profile of a newborn for a viewer, with a long name', async ({ app, captureScreen }) => {
  const family = await createFamily({
    profile: [
      { ...BABY, name: LONG_NAME, birthDate: TODAY, country: 'AQ' },
      { ...BABY, id: ADULT.id, birthDate: TODAY },
    ],
  });
  await app.openAs(await addMember(family, 'viewer'));
  await app.openProfile(LONG_NAME);
  await captureScreen('profile_viewer_fallback');
  await app.press(app.t('common.back'));
  await app.openProfile(BABY.name);
  await captureScreen('profile_first_visit');
});
