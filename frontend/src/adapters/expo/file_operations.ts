import type { Directory, File } from 'expo-file-system';

export function writeFile(file: File, content: string, encoding: 'utf8' | 'base64'): void {
  file.create({ intermediates: true, overwrite: true });
  file.write(content, { encoding });
}

export async function copyFile(source: File, destination: File): Promise<void> {
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.copy(destination, { overwrite: true });
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}
