import { renderMemberApp, renderSignedInApp } from '@test/support/render_app';
import { pressChoice } from '@test/support/user_actions';

export async function renderSettings(options = {}) {
  const app = await renderSignedInApp(options);
  await pressChoice(app.user, 'tab', 'Settings');
  return app;
}

/** Renders Settings for a member with `role` in another user's family. */
export async function renderMemberSettings(role) {
  const { owner, user } = await renderMemberApp(role);
  await pressChoice(user, 'tab', 'Settings');
  return { owner, user };
}
