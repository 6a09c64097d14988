import type { i18n } from 'i18next';

import { type CatalogueTerms, NO_TERMS } from '@/domain/catalogue/catalogue_terms';
import { memoizeByObject } from '@/domain/utils/memoize';
import { useFormatter } from '@/i18n/formatter_context';
import { getI18n } from '@/i18n/i18n';
import { FALLBACK_LANGUAGE } from '@/i18n/languages';

const readTerms = memoizeByObject((instance: i18n): CatalogueTerms => {
  const { diseases = {}, vaccines = {} }: Partial<CatalogueTerms> = instance.getResourceBundle(
    instance.language,
    'translation',
  );
  return { diseases, vaccines };
});

/** Returns the same object for each call with one language, so that its search index is built once. */
export function useCatalogueTerms(): CatalogueTerms {
  const { language } = useFormatter();
  return language === FALLBACK_LANGUAGE ? NO_TERMS : readTerms(getI18n(language));
}
