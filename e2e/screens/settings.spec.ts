import voiceEntries from '../../dataset/voices/voices.json';
import { API_URL } from '../support/addresses';
import { addMember, callApi, createAccount, createFamily } from '../support/api';
import { test } from '../support/fixtures';
import { ADULT, BABY, buildSampleRecords, LONG_NAME } from '../support/sample_family';

async function openSettings(app, account, previewSettings = {}) {
  await app.openAs(account, previewSettings);
  await app.openTab('settings');
}

test('preferences', async ({ app, captureScreen }) => {
  const { t } = app;
  await openSettings(app, await createFamily(), { notificationPermission: 'denied' });
  await captureScreen('settings');
  await app.press(t('settings.name.title'));
  await app.fill(t('settings.name.label'), '');
  await app.press(t('common.save'));
  await captureScreen('settings_name_error');
  await app.press(t('common.close'));

  for (const [screenName, key] of [
    ['language', 'language'],
    ['appearance', 'appearance.title'],
    ['lead_time', 'leadTime.title'],
  ]) {
    await app.press(`${t(`settings.${key}`)}, `);
    await captureScreen(`settings_${screenName}`);
    await app.press(t('common.close'));
  }
  await app.getControl('YouTube').scrollIntoViewIfNeeded();
  await captureScreen('settings_middle');
  await app.page.getByText(t('settings.machineTranslation')).scrollIntoViewIfNeeded();
  await captureScreen('settings_end');
});

test('about the app', async ({ app, captureScreen }) => {
  const { t } = app;
  await openSettings(app, await createFamily(), { mailApp: 'none' });
  await app.press(t('settings.feedback.title'));
  await captureScreen('settings_feedback_without_mail_app');
  await app.press(t('common.close'));
  await app.press(t('settings.disclaimer'));
  await captureScreen('settings_disclaimer');
  await app.press(t('onboarding.welcome.advice.action'));
  await app.press(t('settings.privacy.title'));
  await captureScreen('settings_privacy');
  await app.pressExact(t('common.back'));
  await app.press(t('settings.sources.title'));
  await captureScreen('settings_sources');
  await app.page.getByText(t('settings.sources.cdcTerms')).scrollIntoViewIfNeeded();
  await captureScreen('settings_sources_terms');
});

test('a move abroad, then an offline sign-out', async ({ app, context, captureScreen }) => {
  const { t } = app;
  await openSettings(app, await createFamily(buildSampleRecords(), { country: 'DE' }));
  await context.setOffline(true);
  await app.press(t('onboarding.newFamily.country'));
  await captureScreen('settings_home_country');
  await app.openProfile(BABY.name);
  await captureScreen('settings_home_country_preview');
  await app.press(t('profile.changeCountry.confirm'));
  await app.page.getByText(t('profile.changeCountry.saved')).waitFor();
  await app.pressExact(t('common.back'));
  await app.pressExact(t('settings.signOut.action'));
  await app.page.getByText(t('profile.changeCountry.saved')).waitFor({ state: 'hidden' });
  await captureScreen('settings_sign_out_warning');
});

test('account actions of an owner', async ({ app, captureScreen }) => {
  const { t } = app;
  const family = await createFamily({ profile: [ADULT] });
  // The app needs a session of its own, which `family.token` revokes below.
  await app.signIn(family.email);
  await app.openTab('settings');
  await app.press(t('settings.signOutOthers.action'));
  await captureScreen('settings_sign_out_others');
  await app.press(t('common.cancel'));
  await app.press(t('settings.deleteAccount.action'));
  await captureScreen('settings_delete_account_owner');

  await callApi('POST', '/auth/sign-out-others', undefined, family.token);
  await app.page.reload();
  await app.getControl(t('settings.eraseDevice.action')).waitFor();
  await captureScreen('settings_revoked');
  await app.press(t('settings.eraseDevice.action'));
  await captureScreen('settings_erase_device');
});

test('settings of a viewer with a long name', async ({ app, captureScreen }) => {
  await openSettings(app, await addMember(await createFamily(), 'viewer', LONG_NAME));
  await captureScreen('settings_viewer');
  await app.press(app.t('settings.deleteAccount.action'));
  await captureScreen('settings_delete_account');
});

test('account deletion without a family', async ({ app, captureScreen }) => {
  await app.openAs(await createAccount());
  await app.getControl(app.t('settings.deleteAccount.action')).scrollIntoViewIfNeeded();
  await captureScreen('settings_without_family');
});

test('voices', async ({ app, page, context, captureScreen }) => {
  const { t } = app;
  await openSettings(app, await createFamily());
  await context.setOffline(true);
  await app.press(t('voices.subtitle'));
  await captureScreen('voices_failed');
  await context.setOffline(false);
  await app.getControl(voiceEntries[0].name, 'link').waitFor();
  await captureScreen('voices');

  await app.pressExact(t('common.back'));
  await context.setOffline(true);
  await app.press(t('voices.subtitle'));
  await app.press(t('voices.filters.media'), 'radio');
  await captureScreen('voices_offline_filtered');

  await page.route(`${API_URL}/voices`, (route) => route.fulfill({ json: [] }));
  await context.setOffline(false);
  await page.getByText(t('voices.emptyTitle')).waitFor();
  await captureScreen('voices_empty');
});
