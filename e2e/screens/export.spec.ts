import exportFixture from '@test/fixtures/export_version_1.json';

import { test } from '../support/fixtures';
import { ADULT, buildSampleRecords } from '../support/sample_family';

test('sharing a vaccination card', async ({ app, captureScreen }) => {
  await app.openFamily(buildSampleRecords());
  await app.openProfile(ADULT.name);
  await app.press(app.t('profile.tabs.diseases'), 'tab');
  await app.press(app.t('export.share.title'));
  await captureScreen('export_share_card');
});

test('export and restore', async ({ app, captureScreen }) => {
  const { t } = app;
  await app.openFamily();
  await app.openTab('settings');
  await app.press(t('export.backup.title'));
  await app.chooseFile(t('export.backup.restore'), 'doses.csv', 'Vaccine,Date');
  await captureScreen('export_empty_refused');

  await app.chooseFile(t('export.backup.restore'), 'export.json', JSON.stringify(exportFixture));
  await captureScreen('export_restore_confirmation');
  await app.press(t('export.backup.confirm'));
  await captureScreen('export_restored');
});
