import { useMemo } from 'react';

import { useFormatter } from '@/i18n/formatter_context';
import { useDataset } from '@/store/hooks/schedule_hooks';

import { type CatalogueNames, createCatalogueNames } from './catalogue_names';

export function useCatalogueNames(): CatalogueNames {
  const catalogue = useDataset().getCatalogue();
  const { t } = useFormatter();
  return useMemo(() => createCatalogueNames(catalogue, t), [catalogue, t]);
}
