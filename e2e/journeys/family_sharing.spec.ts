import { buildProfile } from '@test/builders/record_builders';

import { addMember, createEmail, createFamily } from '../support/api';
import { expect, test } from '../support/fixtures';
import { TODAY } from '../support/sample_family';

const BABY = buildProfile({ name: 'Asha', country: 'IN', birthDate: TODAY });
const GIVEN_BCG_ROW = /^BCG, .*Given/;

async function openProfileAsOwnerAndEditor(ownerApp, editorApp) {
  const family = await createFamily({ profile: [BABY] });
  const editor = await addMember(family, 'editor');
  await Promise.all([ownerApp.openAs(family), editorApp.openAs(editor)]);
  await Promise.all([ownerApp.openProfile(BABY.name), editorApp.openProfile(BABY.name)]);
}

async function logBcgDose(app) {
  await app.press('Log BCG');
  await app.press('Save dose');
}

test('acceptance 9: a second user scans the invite, and their edit reaches the owner', async ({
  app,
  secondApp,
}) => {
  await Promise.all([app.openFamily({ profile: [BABY] }), secondApp.signIn(createEmail('sam'))]);
  await app.openTab('family');
  await app.press('Invite someone');
  const codeText = app.page.getByRole('dialog').getByText(/^\W?[A-Z2-9]{4} [A-Z2-9]{4}$/);
  const code = (await codeText.innerText()).replace(/\W/g, '');

  await secondApp.press('Join with a code');
  await secondApp.page.getByText(/point the camera/).waitFor();
  await secondApp.scanQrCode(code);
  await secondApp.openProfile(BABY.name);
  await logBcgDose(secondApp);

  await expect(app.getControl(/^sam, .*Can edit/)).toBeVisible();
  await app.openTab('home');
  await app.openProfile(BABY.name);
  await expect(app.getControl(GIVEN_BCG_ROW)).toBeVisible();
});

test('acceptance 10: a dose logged offline reaches the other device after reconnecting', async ({
  app,
  secondApp,
}) => {
  await openProfileAsOwnerAndEditor(app, secondApp);
  await secondApp.page.context().setOffline(true);

  await logBcgDose(secondApp);

  await expect(secondApp.getControl(GIVEN_BCG_ROW)).toBeVisible();
  await secondApp.press('Back');
  await expect(secondApp.page.getByText('Offline · 1 change waiting to sync')).toBeVisible();
  await expect(app.getControl(GIVEN_BCG_ROW)).toBeHidden();

  await secondApp.page.context().setOffline(false);

  await expect(app.getControl(GIVEN_BCG_ROW)).toBeVisible();
});

test('an online edit reaches the other device without a refresh', async ({ app, secondApp }) => {
  await openProfileAsOwnerAndEditor(app, secondApp);

  await logBcgDose(secondApp);

  await expect(app.getControl(GIVEN_BCG_ROW)).toBeVisible();
});
