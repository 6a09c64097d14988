/** Temporary files for the share sheet. `fileName` has an extension; unsafe characters are replaced. */
export interface ExportCache {
  /** Writes `text` as UTF-8 and returns the file's URI. */
  writeText(fileName: string, text: string): Promise<string>;
  /** Renders `html` to an A4 PDF and returns the file's URI. */
  writePdf(fileName: string, html: string): Promise<string>;
  /** Deletes the exports and the temporary copies of picked photos and documents. */
  clear(): Promise<void>;
}
