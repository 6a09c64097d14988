import { openPage, renderSignedInApp } from '@test/support/render_app';
import { pressButton } from '@test/support/user_actions';

/** The date on the fake clock. */
export const TODAY = '2027-01-11';

/** Renders the app on the page of `profile`, whose other records are in `records`. */
export async function renderProfile(profile, records = {}) {
  const app = await renderSignedInApp({ records: { profile: [profile], ...records } });
  await openPage('Profile', { profileId: profile.id });
  return app;
}

export async function chooseMenuEntry(user, name) {
  await pressButton(user, 'More options');
  await pressButton(user, name);
}
