import { API_URL } from '../support/addresses';
import { addMember, createFamily } from '../support/api';
import { test } from '../support/fixtures';
import { BABY, buildSampleRecords, LONG_NAME } from '../support/sample_family';

const GRANTED = { notificationPermission: 'granted' };

const EXPIRED_SESSION_RESPONSE = {
  status: 401,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { code: 'session_expired', message: 'The session has expired.' },
};

test('home of an empty family', async ({ app, captureScreen }) => {
  await app.openFamily();
  await app.getControl(app.t('home.empty.action')).waitFor();
  await captureScreen('home_empty');
});

test('home of a family, and after its session has expired', async ({
  app,
  page,
  captureScreen,
}) => {
  await app.openFamily(buildSampleRecords(), GRANTED);
  await app.getControl(BABY.name).waitFor();
  await captureScreen('home');
  await page.route(`${API_URL}/**`, (route) => route.fulfill(EXPIRED_SESSION_RESPONSE));
  await page.reload();
  await page.getByText(app.t('home.sessionExpired.message')).waitFor();
  await captureScreen('home_session_expired');
  await app.pressExact(app.t('home.sessionExpired.action'));
  await captureScreen('home_sign_in_again');
});

test('home of a viewer, with a 60-character name', async ({ app, captureScreen }) => {
  const family = await createFamily(
    { profile: [{ ...BABY, name: LONG_NAME }] },
    { name: LONG_NAME },
  );
  await app.openAs(await addMember(family, 'viewer'), GRANTED);
  await app.page.getByText(app.t('home.nextDoses')).waitFor();
  await captureScreen('home_viewer_long_name');
});
