import type { TFunction } from 'i18next';

import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import { memoizeByObject } from '@/domain/utils/memoize';
import { type CatalogueNames, createCatalogueNames } from '@/i18n/catalogue_names';
import { useFormatter } from '@/i18n/formatter_context';
import { useDataset } from '@/store/hooks/schedule_hooks';

/** All components share one instance, and with it the names that it has translated. */
const getNamesFactory = memoizeByObject((catalogue: Catalogue) =>
  memoizeByObject((t: TFunction) => createCatalogueNames(catalogue, t)),
);

export function useCatalogueNames(): CatalogueNames {
  const catalogue = useDataset().getCatalogue();
  const { t } = useFormatter();
  return getNamesFactory(catalogue)(t);
}
