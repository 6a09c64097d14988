import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { expoSharing } from '@/adapters/expo/expo_sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('declares the type of a file for both platforms', async () => {
  await expoSharing.shareFile({
    uri: 'file:///Mia.pdf',
    mimeType: 'application/pdf',
    title: 'Card',
  });

  expect(shareAsync).toHaveBeenCalledWith('file:///Mia.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: 'Card',
  });
});

it('shares a text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await expoSharing.shareText('Join with ABCD2345');

  expect(share).toHaveBeenCalledWith({ message: 'Join with ABCD2345' });
});
