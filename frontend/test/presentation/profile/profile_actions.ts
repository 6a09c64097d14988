import { screen } from '@testing-library/react-native';

import { openPage, pressButton, renderSignedInApp } from '@test/support/render_app';

/** The date on the fake clock. */
export const TODAY = '2027-01-11';

/** Renders the app on the page of `profile`, whose other records are in `records`. */
export async function renderProfile(profile, records = {}) {
  const app = await renderSignedInApp({ records: { profile: [profile], ...records } });
  await openPage('Profile', { profileId: profile.id });
  return app;
}

export async function pressChoice(user, role, name) {
  await user.press(await screen.findByRole(role, { name }));
}

export async function chooseMenuEntry(user, name) {
  await pressButton(user, 'More options');
  await pressButton(user, name);
}

export async function pickCountry(user, fieldName, countryName) {
  await pressButton(user, fieldName);
  await user.paste(screen.getByLabelText('Search countries'), countryName);
  await pressButton(user, countryName);
}
