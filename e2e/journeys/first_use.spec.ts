import { API_URL } from '../support/addresses';
import { createEmail } from '../support/api';
import { expect, test } from '../support/fixtures';
import { TODAY } from '../support/sample_family';

const GIVEN_BCG_ROW = /^BCG, .*Given/;

/**
 * Returns the switch that cuts `page` off from the API. `context.setOffline` would also keep the
 * preview itself from reloading.
 */
async function installApiBlocker(page) {
  const blocker = { isBlocking: false };
  await page.route(`${API_URL}/**`, (route) =>
    blocker.isBlocking ? route.abort() : route.continue(),
  );
  await page.routeWebSocket('**/sync/live', (socket) =>
    blocker.isBlocking ? socket.close() : socket.connectToServer(),
  );
  return blocker;
}

test("a new user logs a baby's first dose, and finds it offline and on a second device", async ({
  app,
  page,
  secondApp,
}) => {
  const email = createEmail();
  const apiBlocker = await installApiBlocker(page);

  await test.step('sign in with a mailed code and create a family in India', async () => {
    await app.signIn(email);
    await app.press('Create a family');
    await app.fill('Family name', 'Sharma family');
    await app.press('Home country');
    await app.fill('Search countries', 'India');
    await app.pressExact('India');
    await app.press('Create family');
  });

  await test.step('add a baby born today', async () => {
    await app.fill('Name', 'Asha');
    await app.pickDate('Birth date', TODAY);
    await app.press('Save');
  });

  await test.step('see the birth doses due and the 6-week doses upcoming', async () => {
    for (const rowName of [
      /^BCG, .*Due now/,
      /^Hepatitis B, .*Due now/,
      /^Polio drops \(OPV\), Birth dose, .*Due now/,
      /^5-in-1, Dose 1 .*In 6 weeks/,
      /^Rotavirus, Dose 1 .*In 6 weeks/,
    ]) {
      await expect(app.getControl(rowName)).toBeVisible();
    }
  });

  await test.step('log a dose', async () => {
    await app.press('Log BCG');
    await app.press('Save dose');
    await app.press('Back');
    await expect(page.getByText('Synced just now')).toBeVisible();
  });

  await test.step('restart offline and find it', async () => {
    apiBlocker.isBlocking = true;
    await page.reload();
    await expect(page.getByText(/^Offline/)).toBeVisible();
    await app.openProfile('Asha');
    await expect(app.getControl(GIVEN_BCG_ROW)).toBeVisible();
  });

  await test.step('sign in on a second device and find it', async () => {
    await secondApp.signIn(email);
    await secondApp.openProfile('Asha');
    await expect(secondApp.getControl(GIVEN_BCG_ROW)).toBeVisible();
  });
});
