import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { ExportCache } from '../export_cache';
import { copyFile, deleteIfExists, writeFile } from './file_operations';

const EXPORT_DIRECTORY = 'exports';
/** Where the Expo modules of the same names leave their output. */
const MODULE_CACHE_DIRECTORIES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}. -]+/gu;
/** Keeps a name under the file systems' 255 bytes in any script. */
const MAXIMUM_STEM_LENGTH = 60;

const A4_POINTS = { width: 595, height: 842 };
/** Android ignores these and follows the document's `@page` margin. */
const IOS_MARGIN_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };

function getExportFile(fileName: string): File {
  const safeName = fileName.replace(UNSAFE_CHARACTERS, '_');
  const extensionIndex = safeName.lastIndexOf('.');
  const stem = [...safeName.slice(0, extensionIndex)].slice(0, MAXIMUM_STEM_LENGTH).join('');
  return new File(Paths.cache, EXPORT_DIRECTORY, stem + safeName.slice(extensionIndex));
}

export const expoExportCache: ExportCache = {
  async writeText(fileName, text) {
    const file = getExportFile(fileName);
    writeFile(file, text, 'utf8');
    return file.uri;
  },

  async writePdf(fileName, html) {
    const printed = await printToFileAsync({ html, ...A4_POINTS, margins: IOS_MARGIN_POINTS });
    const file = getExportFile(fileName);
    await copyFile(new File(printed.uri), file);
    return file.uri;
  },

  async clear() {
    for (const directoryName of [EXPORT_DIRECTORY, ...MODULE_CACHE_DIRECTORIES]) {
      deleteIfExists(new Directory(Paths.cache, directoryName));
    }
  },
};
