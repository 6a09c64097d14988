import { addMember, createFamily } from '../support/api';
import { test } from '../support/fixtures';
import { BABY, buildSampleRecords } from '../support/sample_family';

test('home of an empty family', async ({ app, captureScreen }) => {
  await app.signIn((await createFamily()).email);
  await app.getControl(app.t('home.empty.action')).waitFor();
  await captureScreen('home_empty');
});

test('home of a family', async ({ app, captureScreen }) => {
  await app.signIn((await createFamily(buildSampleRecords())).email);
  await app.getControl(BABY.name).waitFor();
  await captureScreen('home');
});

test('home of a viewer, with a 60-character name', async ({ app, captureScreen }) => {
  const name = 'Maria del Carmen Esperanza Fernández de Córdoba y Villanueva';
  const family = await createFamily({ profile: [{ ...BABY, name }] }, { name });
  await app.signIn((await addMember(family, 'viewer')).email);
  await app.page.getByText(app.t('home.nextDoses')).waitFor();
  await captureScreen('home_viewer_long_name');
});
