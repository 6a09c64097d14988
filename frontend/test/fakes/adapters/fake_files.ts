import type { ExportCache } from '@/adapters/export_cache';
import type { PrivateFiles } from '@/adapters/private_files';

import { createFaultInjector, type FaultInjector } from './fault_injector';

const DOCUMENT_URI_PREFIX = 'file:///documents/';

interface FakeFiles extends PrivateFiles {
  /** File contents by relative path. */
  contents: Map<string, Buffer>;
  writeFaults: FaultInjector;
}

export interface FakeExportCache extends ExportCache {
  /** By URI; `text` is the HTML source for a PDF. */
  entries: Map<string, { fileName: string; text: string }>;
  writeFaults: FaultInjector;
}

/** A file copied from a URI holds that URI as its content. */
export function createFakeFiles(): FakeFiles {
  const contents = new Map<string, Buffer>();
  const writeFaults = createFaultInjector('file write');

  async function writeFile(path: string, content: Buffer): Promise<void> {
    writeFaults.throwIfScheduled();
    contents.set(path, content);
  }

  function findDescendants(directory: string): string[] {
    return [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    contents,
    writeFaults,
    readText: async (path) => contents.get(path)?.toString('utf8') ?? null,
    writeText: (path, text) => writeFile(path, Buffer.from(text, 'utf8')),
    readBase64: async (path) => contents.get(path)?.toString('base64') ?? null,
    writeBase64: (path, base64) => writeFile(path, Buffer.from(base64, 'base64')),
    copyFromUri: (sourceUri, path) => writeFile(path, Buffer.from(sourceUri, 'utf8')),
    getUri: async (path) => (contents.has(path) ? DOCUMENT_URI_PREFIX + path : null),
    async listDirectory(directory) {
      const relativePaths = findDescendants(directory).map((path) =>
        path.slice(directory.length + 1),
      );
      return [...new Set(relativePaths.flatMap((path) => path.split('/', 1)))];
    },
    deleteFile: async (path) => void contents.delete(path),
    deleteDirectory: async (directory) =>
      findDescendants(directory).forEach((path) => contents.delete(path)),
  };
}

export function createFakeExportCache(): FakeExportCache {
  const entries: FakeExportCache['entries'] = new Map();
  const writeFaults = createFaultInjector('export write');

  async function writeEntry(fileName: string, text: string): Promise<string> {
    writeFaults.throwIfScheduled();
    const uri = `file:///cache/exports/${encodeURIComponent(fileName)}`;
    entries.set(uri, { fileName, text });
    return uri;
  }

  return {
    entries,
    writeFaults,
    writeText: writeEntry,
    writePdf: writeEntry,
    clear: async () => entries.clear(),
  };
}
