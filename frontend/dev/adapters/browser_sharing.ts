import { expoClipboard } from '@/adapters/expo/expo_clipboard';
import type { ExportCache } from '@/adapters/export_cache';
import type { Sharing } from '@/adapters/sharing';

const fileNamesByUri = new Map<string, string>();

async function createExport(fileName: string, text: string): Promise<string> {
  const uri = URL.createObjectURL(new Blob([text]));
  fileNamesByUri.set(uri, fileName);
  return uri;
}

export const browserExportCache: ExportCache = {
  writeText: createExport,
  // A page cannot produce a PDF file, so the preview exports the HTML that a phone would print.
  writePdf: (fileName, html) => createExport(`${fileName}.html`, html),
  async clear() {
    fileNamesByUri.forEach((_fileName, uri) => URL.revokeObjectURL(uri));
    fileNamesByUri.clear();
  },
};

/** Downloads a shared file and copies a shared text. */
export const browserSharing: Sharing = {
  async shareFile({ uri }) {
    const anchor = document.createElement('a');
    anchor.href = uri;
    anchor.download = fileNamesByUri.get(uri) ?? '';
    anchor.click();
  },
  shareText: expoClipboard.writeText,
};
