import { addQrPart, joinQrParts } from '@/domain/import/health_card_qr';
import {
  buildBundle,
  buildCredential,
  buildHealthCardFile,
  buildImmunization,
  buildPatient,
  buildQrTexts,
  getRefusalCode,
  importContent,
  listImportedDoses,
} from '@test/builders/import_builders';

describe('SMART Health Card import', () => {
  it.each([
    ['a card file', buildHealthCardFile()],
    ['a bare credential', buildCredential()],
    ['the text of a QR code', buildQrTexts().join()],
    [
      'the texts of three QR codes in any order',
      buildQrTexts(buildCredential(), 3).reverse().join('\n'),
    ],
  ])('reads %s', (_, text) => {
    expect(listImportedDoses(text)).toEqual([['generic_mmr', '2020-03-20']]);
  });

  it("joins one person's credentials", () => {
    const laterBundle = buildBundle([
      buildPatient(),
      buildImmunization({ occurrenceDateTime: '2023-05-02' }),
    ]);
    const file = buildHealthCardFile([buildCredential(), buildCredential(laterBundle)]);

    expect(importContent(file)).toMatchObject([{ name: 'Mia Okafor', rows: { length: 2 } }]);
  });

  it('refuses a laboratory report', () => {
    const file = buildCredential(buildBundle([buildPatient(), { resourceType: 'Observation' }]));

    expect(getRefusalCode(() => importContent(file))).toBe('card_without_vaccinations');
  });

  it('refuses a truncated payload', () => {
    const [header, payload, signature] = buildCredential().split('.');
    const credential = [header, payload?.slice(0, 100), signature].join('.');

    expect(getRefusalCode(() => importContent(credential))).toBe('damaged_card');
  });

  it('refuses a card that lacks one of its QR codes', () => {
    const text = buildQrTexts(buildCredential(), 3).slice(1).join('\n');

    expect(getRefusalCode(() => importContent(text))).toBe('incomplete_card');
  });

  it('applies the inflation limit to all credentials of a file together', () => {
    const credential = buildCredential({ ...buildBundle(), padding: ' '.repeat(6 * 1024 * 1024) });
    const file = buildHealthCardFile([credential, credential]);

    expect(getRefusalCode(() => importContent(file))).toBe('card_too_large');
  });
});

describe('addQrPart', () => {
  it('gives no credential when one part is scanned twice', () => {
    const [firstText] = buildQrTexts(buildCredential(), 2);

    expect(joinQrParts(addQrPart(addQrPart([], firstText!), firstText!))).toBeNull();
  });

  it.each([
    ['https://example.org', 'not_a_health_card'],
    ['https://example.org/#shlink:/eyJ1cmwi', 'health_link'],
    ['shc:/567', 'damaged_card'],
    ['shc:/3/2/5676', 'damaged_card'],
  ])('refuses %s with %s', (qrText, expectedCode) => {
    expect(getRefusalCode(() => addQrPart([], qrText))).toBe(expectedCode);
  });
});
