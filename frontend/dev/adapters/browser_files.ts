import type { PrivateFiles } from '@/adapters/private_files';

/** The files are entries of the browser's Cache API, which persists across reloads. */
const CACHE_NAME = 'private-files';

async function readBlob(path: string): Promise<Blob | undefined> {
  const cache = await caches.open(CACHE_NAME);
  return (await cache.match(`/${path}`))?.blob();
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${path}`, new Response(blob));
}

async function copyFromUri(sourceUri: string, path: string): Promise<void> {
  const response = await fetch(sourceUri);
  await writeBlob(path, await response.blob());
}

async function deleteFile(path: string): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(`/${path}`);
}

/** Returns the paths below `directory`, relative to it. */
async function listDescendants(directory: string): Promise<string[]> {
  const cache = await caches.open(CACHE_NAME);
  const prefix = `/${directory}/`;
  return (await cache.keys())
    .map((request) => decodeURI(new URL(request.url).pathname))
    .filter((path) => path.startsWith(prefix))
    .map((path) => path.slice(prefix.length));
}

async function encodeBase64(blob: Blob): Promise<string> {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export const browserFiles: PrivateFiles = {
  readText: async (path) => (await readBlob(path))?.text() ?? null,
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  async readBase64(path) {
    const blob = await readBlob(path);
    return blob ? encodeBase64(blob) : null;
  },
  writeBase64: (path, base64) =>
    copyFromUri(`data:application/octet-stream;base64,${base64}`, path),
  copyFromUri,
  async getUri(path) {
    const blob = await readBlob(path);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async listDirectory(directory) {
    const paths = await listDescendants(directory);
    return [...new Set(paths.flatMap((path) => path.split('/', 1)))];
  },
  deleteFile,
  async deleteDirectory(directory) {
    const paths = await listDescendants(directory);
    await Promise.all(paths.map((path) => deleteFile(`${directory}/${path}`)));
  },
};
