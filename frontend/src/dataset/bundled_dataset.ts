import { createDataset, type Dataset } from '@/domain/dataset/dataset';

import { BUNDLED_PART_LOADERS, BUNDLED_RULES_VERSION } from './bundled/part_index';

/** The dataset that ships in the app. The dataset build has validated its parts. */
export const bundledDataset: Dataset = createDataset(BUNDLED_RULES_VERSION, (partName) =>
  BUNDLED_PART_LOADERS[partName]?.(),
);
