import { test } from '../support/fixtures';
import { BABY } from '../support/sample_family';

async function openCatalogue(app) {
  await app.openFamily();
  await app.openTab('catalogue');
}

async function openVaccine(app, name) {
  await app.fill(app.t('catalogue.search'), name);
  await app.page.getByRole('button', { name }).first().click();
}

async function scrollToText(app, text) {
  const heading = app.page.getByText(text, { exact: true }).last();
  await heading.evaluate((element) => element.scrollIntoView());
}

test('catalogue lists', async ({ app, captureScreen }) => {
  await openCatalogue(app);
  await captureScreen('catalogue_vaccines');

  await app.press(app.t('catalogue.tabs.diseases'), 'tab');
  await app.press(app.t('catalogue.filter.veterinary'), 'radio');
  await captureScreen('catalogue_diseases');

  await app.fill(app.t('catalogue.search'), 'qqqq');
  await captureScreen('catalogue_no_results');
});

test('vaccine pages', async ({ app, captureScreen }) => {
  await openCatalogue(app);
  await openVaccine(app, 'Infanrix hexa');
  await captureScreen('catalogue_vaccine');
  await scrollToText(app, app.t('catalogue.schedule.title'));
  await captureScreen('catalogue_vaccine_schedule');
  await scrollToText(app, app.t('catalogue.vaccine.about'));
  await captureScreen('catalogue_vaccine_facts');

  await app.press(app.t('common.back'));
  await openVaccine(app, 'Stamaril');
  await captureScreen('catalogue_travel_vaccine');

  await app.press(app.t('common.back'));
  await openVaccine(app, 'Nobivac DHP');
  await scrollToText(app, app.t('catalogue.schedule.title'));
  await captureScreen('catalogue_pet_vaccine');
});

test('disease page', async ({ app, captureScreen }) => {
  await openCatalogue(app);
  await app.press(app.t('catalogue.tabs.diseases'), 'tab');
  await app.fill(app.t('catalogue.search'), 'rabies');
  await app.press(app.t('diseases.rabies.name'));
  await captureScreen('catalogue_disease');
});

test('vaccine picker', async ({ app, captureScreen }) => {
  await app.openFamily({ profile: [BABY] });
  await app.openProfile(BABY.name);
  await app.press(app.t('profile.actions.importPaper'));
  await app.press(app.t('import.paper.typeRows'));
  await app.press(app.t('import.editor.browse'));
  await captureScreen('catalogue_picker');

  await app.fill(app.t('catalogue.picker.search'), 'Sovigripp');
  await captureScreen('catalogue_picker_no_results');

  await app.press(app.t('catalogue.picker.enterByName'));
  await app.press(app.t('catalogue.picker.useVaccine'));
  await captureScreen('catalogue_picker_custom');
});
