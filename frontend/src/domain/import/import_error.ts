export type ImportErrorCode =
  | 'empty_file'
  | 'file_too_large'
  | 'pdf_file'
  | 'image_file'
  | 'workbook_file'
  | 'not_utf8'
  | 'unsupported_format'
  | 'damaged_file'
  | 'unclosed_quote'
  | 'cut_off_row'
  | 'missing_columns'
  | 'several_date_columns'
  | 'too_many_rows'
  | 'no_vaccinations'
  | 'damaged_card'
  | 'card_too_large'
  | 'incomplete_card'
  | 'card_without_vaccinations'
  | 'not_a_health_card'
  | 'health_link'
  | 'export_file'
  | 'not_an_export'
  | 'newer_export'
  | 'invalid_export';

/** A refusal of a whole file or QR code. `values` fills the placeholders of the user's message. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly values: Readonly<Record<string, string | number>> = {},
  ) {
    super(`Import refused with code ${code} and values ${JSON.stringify(values)}`);
    this.name = 'ImportError';
  }
}
