import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import { expoLinks } from '@/adapters/expo/expo_links';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));

const DRAFT = { recipient: 'feedback@dosekin.test', subject: 'Q&A', body: 'Line 1\nLine 2' };

beforeEach(() => jest.clearAllMocks());

it('opens an https page', async () => {
  expect(await expoLinks.openWebPage('https://voices.test')).toBe(true);
  expect(openBrowserAsync).toHaveBeenCalledWith('https://voices.test');
});

it.each(['http://voices.test', 'tel:123', 'file:///card.jpg'])('refuses %s', async (url) => {
  expect(await expoLinks.openWebPage(url)).toBe(false);
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

it('encodes the subject and body of a mail', async () => {
  await expoLinks.composeMail(DRAFT);

  expect(openURL).toHaveBeenCalledWith(
    'mailto:feedback@dosekin.test?subject=Q%26A&body=Line%201%0ALine%202',
  );
});

it('reports a device without a mail app', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  expect(await expoLinks.composeMail(DRAFT)).toBe(false);
});
