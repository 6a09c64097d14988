import { randomUUID } from 'node:crypto';

import { addDays } from '@/domain/dates/calendar_date';

import { addMember, callApi, createAccount, createFamily } from '../support/api';
import { test } from '../support/fixtures';
import { ADULT, BABY, buildNamedDose, DOG, LONG_NAME, TODAY } from '../support/sample_family';

const RECORDS = { profile: [BABY, ADULT, DOG] };

test('the owner invites and manages members', async ({ app, context, captureScreen }) => {
  const family = await createFamily(RECORDS);
  await addMember(family, 'editor');
  await addMember(family, 'viewer', 'Nana');
  await app.openAs(family);
  await app.openTab('family');
  await captureScreen('family');
  await app.press(app.t('family.invite.create'));
  await app.getControl(app.t('family.invite.share')).waitFor();
  await captureScreen('family_invite');
  await app.press(app.t('common.close'));
  await app.getControl(app.t('family.manage.delete')).scrollIntoViewIfNeeded();
  await captureScreen('family_pending_invite');
  await app.press(/^Sam, /);
  await captureScreen('family_member_menu');
  await app.press(app.t('family.members.handOver'));
  await captureScreen('family_hand_over');
  await app.press(app.t('common.cancel'));
  await app.press(app.t('family.manage.rename'));
  await captureScreen('family_rename');
  await app.press(app.t('common.close'));
  await app.press(app.t('family.manage.delete'));
  await captureScreen('family_delete');
  await app.press(app.t('common.cancel'));
  await context.setOffline(true);
  await app.page.getByText(app.t('family.offline')).scrollIntoViewIfNeeded();
  await captureScreen('family_offline');
});

test('a member is made a viewer, then removed', async ({ app, captureScreen }) => {
  const family = await createFamily(RECORDS, { name: LONG_NAME, ownerName: LONG_NAME });
  const { familyId, token } = family;
  const member = await addMember(family, 'editor');
  const memberPath = `/families/${familyId}/members/${member.userId}`;
  await app.openAs(member);
  await app.openProfile(BABY.name);
  await app.press(app.t('schedule.detail.logDose'));
  await callApi('PATCH', memberPath, { role: 'viewer' }, token);
  await app.page.getByRole('alertdialog').waitFor();
  await captureScreen('family_made_viewer');
  await app.press(app.t('common.ok'));
  await app.press(app.t('common.close'));
  await app.press(app.t('common.back'));
  await app.openTab('family');
  await captureScreen('family_viewer');
  await app.press(app.t('family.manage.leave'));
  await captureScreen('family_leave');
  await callApi('DELETE', memberPath, undefined, token);
  await app.getControl(app.t('onboarding.familySetup.create')).waitFor();
  await captureScreen('family_removed');
});

test('joining', async ({ app, captureScreen }) => {
  await app.openAs(await createAccount());
  await app.press(app.t('onboarding.familySetup.join'));
  await app.page.getByText(app.t('family.join.scanPrompt')).waitFor();
  await captureScreen('family_join_scan');
  await app.scanQrCode('K7QM2XPA');
  await app.page.getByText(app.t('errors.invite_not_found')).waitFor();
  await captureScreen('family_join_scan_unknown');
  await app.press(app.t('family.join.type'));
  await app.fill(app.t('family.join.code'), 'K7QM 2XP');
  await app.press(app.t('family.join.submit'));
  await captureScreen('family_join_type');
});

test('joining with the camera denied', async ({ app, captureScreen }) => {
  await app.openAs(await createAccount(), { cameraPermission: 'denied' });
  await app.press(app.t('onboarding.familySetup.join'));
  await captureScreen('family_join_camera_denied');
});

test('duplicates, switcher and recently deleted', async ({ app, captureScreen }) => {
  const dose = [1, 2].map(() => buildNamedDose(BABY, 'Infanrix hexa', addDays(TODAY, -3)));
  const deletedDog = { ...DOG, deleted: true, updatedAt: new Date().toISOString() };
  const secondFamily = { id: randomUUID(), name: "Grandma's house", country: 'NG' };
  const family = await app.openFamily({ profile: [BABY, deletedDog], dose });
  await app.getControl(app.t('family.duplicates.keep')).waitFor();
  await captureScreen('family_home_duplicate');
  await callApi('POST', '/families', secondFamily, family.token);
  await app.page.reload();
  await app.press(app.t('family.switcher.action'));
  await app.getControl(secondFamily.name, 'radio').waitFor();
  await captureScreen('family_switcher');
  await app.press(app.t('common.close'));
  await app.openTab('family');
  await app.press(app.t('family.deleted.title'));
  await captureScreen('family_recently_deleted');
  await app.press(app.t('family.deleted.restore'));
  await captureScreen('family_recently_deleted_empty');
});

test('a pending change, then a rejected one', async ({ app, page, context, captureScreen }) => {
  await app.openFamily({ profile: [DOG] });
  await app.openProfile(DOG.name);
  await context.setOffline(true);
  await app.press(app.t('schedule.logDose', { vaccine: app.t('vaccines.generic_dog_dhp.name') }));
  await app.press(app.t('dose.form.save'));
  await app.press(app.t('common.back'));
  await page.getByText(app.t('dose.form.saved')).waitFor({ state: 'hidden' });
  await captureScreen('family_home_offline');
  // The forms save only valid records, so the dose is made invalid on its way to the server.
  await page.route('**/sync', (route) =>
    route.continue({ postData: route.request().postData()?.replace('"manual"', '"unknown"') }),
  );
  await context.setOffline(false);
  await app.getControl(app.t('family.rejected.review')).waitFor();
  await captureScreen('family_home_rejected');
  await app.press(app.t('family.rejected.review'));
  await captureScreen('family_rejected_changes');
});
