import { createAccount, createEmail } from '../support/api';
import { test } from '../support/fixtures';

test('welcome pages', async ({ app, captureScreen }) => {
  await app.open();
  for (const step of ['family', 'reminders', 'advice']) {
    await app.getControl(app.t(`onboarding.welcome.${step}.action`)).waitFor();
    await captureScreen(`onboarding_welcome_${step}`);
    await app.press(app.t(`onboarding.welcome.${step}.action`));
  }
  await captureScreen('onboarding_sign_in');
});

test('sign-in without a connection', async ({ app, context, captureScreen }) => {
  await app.open();
  await app.passWelcome();
  await context.setOffline(true);
  await app.fill(app.t('onboarding.signIn.email'), createEmail());
  await app.press(app.t('onboarding.signIn.sendCode'));
  await captureScreen('onboarding_sign_in_unreachable');
});

test('sign-in with a wrong code', async ({ app, captureScreen }) => {
  await app.open();
  await app.passWelcome();
  await app.requestCode(createEmail());
  await app.fill(app.t('onboarding.signIn.code'), '00000000');
  await app.page.getByText(app.t('errors.code_invalid')).waitFor();
  await captureScreen('onboarding_code_wrong');
});

test('family setup', async ({ app, captureScreen }) => {
  await app.openAs(await createAccount());
  await app.getControl(app.t('onboarding.familySetup.create')).waitFor();
  await captureScreen('onboarding_family_setup');
  await app.press(app.t('onboarding.familySetup.create'));
  await app.press(app.t('onboarding.newFamily.submit'));
  await captureScreen('onboarding_new_family');
  await app.press(app.t('onboarding.newFamily.country'));
  await captureScreen('onboarding_country_picker');
});

test('start-up with unreadable storage', async ({ app, page, captureScreen }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('preview.secure.')) throw new Error('injected storage failure');
      return getItem.call(this, key);
    };
  });
  await app.open();
  await page.getByText(app.t('common.startupFailed')).waitFor();
  await captureScreen('onboarding_startup_failed');
});

test('crash of a screen', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.getControl(app.t('onboarding.welcome.family.action')).waitFor();
  await page.evaluate(() => {
    const createElement = document.createElement.bind(document);
    document.createElement = (tagName) => {
      if (tagName === 'input') throw new Error('injected render failure');
      return createElement(tagName);
    };
  });
  await app.passWelcome();
  await page.getByText(app.t('common.crash.title')).waitFor();
  await captureScreen('onboarding_crash');
});
