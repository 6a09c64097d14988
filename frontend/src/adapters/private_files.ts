/**
 * Files in the app's private directory. Every `path` is relative, because the absolute location
 * changes across iOS updates. Writes create parent directories and replace an existing file.
 * Reads resolve to null if the file does not exist.
 */
export interface PrivateFiles {
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  readBase64(path: string): Promise<string | null>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Copies a temporary file, such as a picked or edited photo, to `path`. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** Returns a URI for an `Image` source. It is valid until the app restarts: store `path` instead. */
  getUri(path: string): Promise<string | null>;
  /** Returns the names of the directory's direct children; empty if it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing if the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
}
