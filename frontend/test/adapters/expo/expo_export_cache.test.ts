import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { expoExportCache } from '@/adapters/expo/expo_export_cache';
import { writeFile } from '@/adapters/expo/file_operations';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

function createCacheFile(path: string, text: string) {
  const file = new File(Paths.cache, path);
  writeFile(file, text, 'utf8');
  return file;
}

it('keeps a file name with path characters inside the export directory', async () => {
  const uri = await expoExportCache.writeText('../Mia <b>/مها.json', '{}');

  expect(decodeURI(uri)).toBe(`${Paths.cache.uri}exports/.._Mia _b_مها.json`);
});

it('shortens a long file name and keeps its extension', async () => {
  const uri = await expoExportCache.writeText(`${'क'.repeat(120)}.json`, '{}');

  expect(decodeURI(uri)).toBe(`${Paths.cache.uri}exports/${'क'.repeat(60)}.json`);
});

it('gives the printed PDF the requested name', async () => {
  const printed = createCacheFile('Print/0a1b.pdf', '%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printed.uri, numberOfPages: 1 });

  const file = new File(await expoExportCache.writePdf('Mia.pdf', '<p>Mia</p>'));

  expect([file.name, await file.text()]).toEqual(['Mia.pdf', '%PDF']);
});

it('clears the exports and the temporary copies of picked photos', async () => {
  const exported = new File(await expoExportCache.writeText('family.json', '{}'));
  const picked = createCacheFile('ImagePicker/card.jpg', 'pixels');

  await expoExportCache.clear();

  expect([exported.exists, picked.exists]).toEqual([false, false]);
});
