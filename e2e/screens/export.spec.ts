import { addDays } from '@/domain/dates/calendar_date';
import { collectExportedRecords } from '@/domain/export/exported_records';
import { buildId, buildProfileRecords } from '@test/builders/record_builders';
import exportFixture from '@test/fixtures/export_version_1.json';

import { test } from '../support/fixtures';
import { ADULT, buildNamedDose, buildSampleRecords, DOG, TODAY } from '../support/sample_family';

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

test('restoring a dose with two photos and an impossible date', async ({ app, captureScreen }) => {
  const { t } = app;
  const pet = { ...DOG, diedOn: addDays(TODAY, -2) };
  const dose = buildNamedDose(pet, 'Nobivac Rabies', addDays(TODAY, -1));
  await app.openFamily();
  const base64 = (await app.page.screenshot()).toString('base64');
  const photos = [buildId(), buildId()].map((id) => ({
    id,
    profileId: pet.id,
    base64,
    linkedDoseIds: [dose.id],
  }));
  const records = collectExportedRecords(
    [buildProfileRecords({ profile: pet, doses: [dose] })],
    [],
  );
  await app.openTab('settings');
  await app.press(t('export.backup.title'));
  const text = JSON.stringify({ ...exportFixture, records, photos });
  await app.chooseFile(t('export.backup.restore'), 'export.json', text);
  await captureScreen('export_restore_date_conflict');

  await app.press(t('export.backup.confirm'));
  await app.press(t('common.back'));
  await app.openTab('home');
  await app.openProfile(pet.name);
  await app.press(t('profile.actions.history'));
  await app.press(/^Nobivac Rabies/);
  await app.page
    .getByRole('button', { name: t('import.photo.open') })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen('dose_detail_two_photos');
});
