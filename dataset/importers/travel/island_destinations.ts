import type { Destination } from '@/domain/travel/travel_model';

import { SABA_CODE, SINT_EUSTATIUS_CODE } from '../../lib/user_assigned_codes';

/** Each authority's page addresses for the three islands differ only in the island's `slug`. */
function buildPages({ pages }: Destination, slug: string): Destination['pages'] {
  return Object.fromEntries(
    Object.entries(pages).map(([authority, page]) => [
      authority,
      { ...page, url: page.url.replace('bonaire', slug) },
    ]),
  );
}

/**
 * The source tables merge the advice for the three islands under Bonaire's code, with Bonaire's
 * entry rule. On CDC's pages for the other two, as of 2025-04-23, Saba asks for no yellow fever
 * certificate and Sint Eustatius asks for one from the age of 6 months.
 */
export function buildIslandDestinations(bonaire: Destination): Record<string, Destination> {
  return {
    [SINT_EUSTATIUS_CODE]: {
      ...bonaire,
      pages: buildPages(bonaire, 'sint-eustatius'),
      certificates: bonaire.certificates.map((rule) => ({ ...rule, minAge: 'P6M' })),
    },
    [SABA_CODE]: { ...bonaire, pages: buildPages(bonaire, 'saba'), certificates: [] },
  };
}
