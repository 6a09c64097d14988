export type SharedMimeType = 'application/json' | 'application/pdf' | 'text/calendar';

export interface SharedFile {
  /** A URI returned by `ExportCache`. */
  uri: string;
  mimeType: SharedMimeType;
  /** Title of the Android share sheet. */
  title: string;
}

/** The system share sheet. Both calls also resolve if the user dismisses it. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
