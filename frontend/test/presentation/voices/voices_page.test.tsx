import { act, screen } from '@testing-library/react-native';

import { buildVoiceEntry } from '@test/builders/voice_builder';
import { openPage, renderApp, renderSignedInApp } from '@test/support/render_app';
import { pressButton, pressChoice } from '@test/support/user_actions';

const DOCTOR = buildVoiceEntry();
const MEDIA = buildVoiceEntry({
  id: 'example_news',
  name: 'Example News',
  category: 'media',
  summary: { en: 'Reports outbreaks.', de: 'Meldet Ausbrüche.' },
});

async function renderVoices({ entries = [DOCTOR, MEDIA], isReachable = true } = {}) {
  const app = await renderSignedInApp();
  Object.assign(app.server, { voices: entries, isReachable });
  await openPage('Voices');
  return app;
}

it("opens an entry's address in the browser", async () => {
  const { user, adapters } = await renderVoices();

  await pressChoice(user, 'link', /^Example Doctor/);

  expect(adapters.links.openedUrls).toEqual([DOCTOR.url]);
});

it('filters by category', async () => {
  const { user } = await renderVoices();

  await pressChoice(user, 'radio', 'Media');

  expect(screen.getByText('Example News')).toBeOnTheScreen();
  expect(screen.queryByText('Example Doctor')).not.toBeOnTheScreen();
});

it("shows a summary in the app's language, or else in English", async () => {
  const { services } = await renderVoices();

  await act(() => services.preferences.update({ language: 'de' }));

  expect(await screen.findByText('Meldet Ausbrüche.')).toBeOnTheScreen();
  expect(screen.getByText('Answers questions.')).toBeOnTheScreen();
});

it('shows the saved list after an offline restart', async () => {
  const { device, setOnline } = await renderVoices();
  await screen.findByText('Example Doctor');
  screen.unmount();
  setOnline(false);
  await device.restart();
  await renderApp(device);

  await openPage('Voices');

  expect(await screen.findByText(/copy saved on this phone/)).toBeOnTheScreen();
  expect(screen.getByText('Example Doctor')).toBeOnTheScreen();
});

it('offers another try when the first download fails', async () => {
  const { user, server } = await renderVoices({ isReachable: false });
  await screen.findByText("Couldn't load Voices");
  server.isReachable = true;

  await pressButton(user, 'Try again');

  expect(await screen.findByText('Example Doctor')).toBeOnTheScreen();
});

it('says so when nothing is published', async () => {
  await renderVoices({ entries: [] });

  expect(await screen.findByText('No one here yet')).toBeOnTheScreen();
});
