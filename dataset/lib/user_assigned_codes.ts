/** Codes from ISO 3166-1's user-assigned range, for entries of WHO's table without an ISO code. */
export const KOSOVO_CODE = 'XK';
export const SABA_CODE = 'XS';
export const SINT_EUSTATIUS_CODE = 'XE';

/** ISO's code for Bonaire, Sint Eustatius and Saba together. In the dataset it is Bonaire alone. */
export const BONAIRE_CODE = 'BQ';

/** Returns the dataset's codes for the area that `isoCode` denotes in a source table. */
export function expandIsoCode(isoCode: string): string[] {
  return isoCode === BONAIRE_CODE ? [BONAIRE_CODE, SINT_EUSTATIUS_CODE, SABA_CODE] : [isoCode];
}
