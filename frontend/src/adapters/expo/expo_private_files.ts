import { Directory, File, Paths } from 'expo-file-system';

import type { PrivateFiles } from '../private_files';
import { copyFile, deleteIfExists, writeFile } from './file_operations';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function findExistingFile(path: string): File | null {
  const file = getFile(path);
  return file.exists ? file : null;
}

export const expoPrivateFiles: PrivateFiles = {
  readText: async (path) => findExistingFile(path)?.text() ?? null,
  writeText: async (path, text) => writeFile(getFile(path), text, 'utf8'),
  readBase64: async (path) => findExistingFile(path)?.base64() ?? null,
  writeBase64: async (path, base64) => writeFile(getFile(path), base64, 'base64'),
  copyFromUri: async (sourceUri, path) => copyFile(new File(sourceUri), getFile(path)),
  getUri: async (path) => findExistingFile(path)?.uri ?? null,
  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  deleteFile: async (path) => deleteIfExists(getFile(path)),
  deleteDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),
};
