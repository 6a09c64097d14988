import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { expoDocumentPicker } from '@/adapters/expo/expo_document_picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('measures a document whose provider reports no size', async () => {
  const file = new File(Paths.cache, '0a1b.csv');
  file.write('BCG,2020');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'doses.csv', uri: file.uri, lastModified: 0 }],
  });

  expect(await expoDocumentPicker.pickDocument()).toMatchObject({
    name: 'doses.csv',
    byteCount: 8,
  });
});

it('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoDocumentPicker.pickDocument()).toBeNull();
});
