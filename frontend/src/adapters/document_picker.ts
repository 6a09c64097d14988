export interface PickedDocument {
  name: string;
  /** Known without reading the file, so that an oversized one can be refused at once. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Offers files of every type, since providers mislabel them. Resolves to null if cancelled. */
  pickDocument(): Promise<PickedDocument | null>;
}
