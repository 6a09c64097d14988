import { openPage, renderMemberApp, renderSignedInApp } from '@test/support/render_app';

export async function renderSettings(options = {}) {
  const app = await renderSignedInApp(options);
  await openPage('Tabs', { screen: 'Settings' });
  return app;
}

/** Renders Settings for a member with `role` in another user's family. */
export async function renderMemberSettings(role) {
  const { owner, user } = await renderMemberApp(role);
  await openPage('Tabs', { screen: 'Settings' });
  return { owner, user };
}
