import { importFile } from '@/domain/import/file_import';
import { LIMITS } from '@/domain/records/limits';
import { buildBundle, buildImportContext, getRefusalCode } from '@test/builders/import_builders';

describe('importFile', () => {
  it.each([
    ['an empty file', Buffer.from(' \n'), 'empty_file'],
    ['an oversized file', Buffer.alloc(LIMITS.importedFileBytes + 1), 'file_too_large'],
    ['a PDF', Buffer.from('%PDF-1.7'), 'pdf_file'],
    ['a JPEG', Buffer.from([0xff, 0xd8, 0xff, 0xe0]), 'image_file'],
    ['an Excel workbook', Buffer.from('PK\x03\x04'), 'workbook_file'],
    ['Latin-1 text', Buffer.from('Vaccin;Date\nHépatite B;2020-03-20', 'latin1'), 'not_utf8'],
    ['UTF-16 text', Buffer.from('Vaccine,Date', 'utf16le'), 'not_utf8'],
    ['prose', Buffer.from('Dear parent\nPlease bring the card.'), 'unsupported_format'],
    ['XML', Buffer.from('<Bundle xmlns="http://hl7.org/fhir"/>'), 'unsupported_format'],
    ['other JSON', Buffer.from('{"name":"dosekin"}'), 'unsupported_format'],
    ['truncated JSON', Buffer.from(JSON.stringify(buildBundle()).slice(0, 200)), 'damaged_file'],
    ['a Dosekin export', Buffer.from('{"format":"dosekin-export"}'), 'export_file'],
  ])('names the cause for %s', (_, bytes, expectedCode) => {
    expect(getRefusalCode(() => importFile(bytes, buildImportContext()))).toBe(expectedCode);
  });
});
