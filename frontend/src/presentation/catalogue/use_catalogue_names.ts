import type { TFunction } from 'i18next';

import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import { memoizeByObject } from '@/domain/utils/memoize';
import { useFormatter } from '@/i18n/formatter_context';
import { useDataset } from '@/store/hooks/schedule_hooks';

import { type CatalogueNames, createCatalogueNames } from './catalogue_names';

/** All components share one instance, and with it the names that it has translated. */
const getNamesFactory = memoizeByObject((catalogue: Catalogue) =>
  memoizeByObject((t: TFunction) => createCatalogueNames(catalogue, t)),
);

export function useCatalogueNames(): CatalogueNames {
  const catalogue = useDataset().getCatalogue();
  const { t } = useFormatter();
  return getNamesFactory(catalogue)(t);
}
