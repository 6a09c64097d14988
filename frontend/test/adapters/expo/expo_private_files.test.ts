import { File, Paths } from 'expo-file-system';

import { expoPrivateFiles as files } from '@/adapters/expo/expo_private_files';

afterEach(() => files.deleteDirectory('user'));

it('creates parent directories on a write', async () => {
  await files.writeText('user/datasets/rules.json', '{}');

  expect(await files.readText('user/datasets/rules.json')).toBe('{}');
});

it('replaces an existing file', async () => {
  await files.writeText('user/note.txt', 'a longer first text');
  await files.writeText('user/note.txt', 'second');

  expect(await files.readText('user/note.txt')).toBe('second');
});

it('stores base64 as the bytes it encodes', async () => {
  await files.writeBase64('user/photo.jpg', btoa('pixels'));

  expect(await files.readText('user/photo.jpg')).toBe('pixels');
});

it('copies a temporary file into a new directory', async () => {
  const source = new File(Paths.cache, 'picked.jpg');
  source.write('pixels');

  await files.copyFromUri(source.uri, 'user/photos/card.jpg');

  expect(await files.readBase64('user/photos/card.jpg')).toBe(btoa('pixels'));
});

it('resolves a relative path against the document directory', async () => {
  await files.writeText('user/card.jpg', 'pixels');

  expect(await files.getUri('user/card.jpg')).toBe(`${Paths.document.uri}user/card.jpg`);
});

it.each(['readText', 'readBase64', 'getUri'] as const)(
  'returns null from %s for an absent file',
  async (method) => {
    expect(await files[method]('user/absent')).toBeNull();
  },
);

it('lists the files that remain after a deletion', async () => {
  await files.writeText('user/a.jpg', 'a');
  await files.writeText('user/b.jpg', 'b');

  await files.deleteFile('user/a.jpg');

  expect(await files.listDirectory('user')).toEqual(['b.jpg']);
});

it('lists nothing for an absent directory', async () => {
  expect(await files.listDirectory('absent')).toEqual([]);
});
