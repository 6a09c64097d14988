import { setStringAsync } from 'expo-clipboard';

import { expoClipboard } from '@/adapters/expo/expo_clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('copies a text', async () => {
  await expoClipboard.writeText('ABCD2345');

  expect(setStringAsync).toHaveBeenCalledWith('ABCD2345');
});
