import { createFakeAdapters } from '@test/fakes/adapters/fake_adapters';
import { pressChoice } from '@test/presentation/profile/profile_actions';
import { renderApp, renderSignedInApp } from '@test/support/render_app';
import { addMemberDevice, createSignedInDevice } from '@test/support/test_device';

export async function renderSettings(options = {}) {
  const app = await renderSignedInApp(options);
  await pressChoice(app.user, 'tab', 'Settings');
  return app;
}

/** Renders Settings for a member with `role` in another user's family. */
export async function renderMemberSettings(role) {
  const owner = await createSignedInDevice();
  const member = await addMemberDevice(owner, { role, adapters: createFakeAdapters() });
  const user = await renderApp(member);
  await pressChoice(user, 'tab', 'Settings');
  return { owner, user };
}
