import type { Source } from '@/domain/schedule/rule_model';

import { isModelLabelled } from '../../lib/source_cells';
import type { GuidelineRow } from './guideline_row';

/** The month in which the pages that carry no date were read. */
export const ACCESS_DATE = '2027-01';

const GUIDELINE_SOURCES: Record<string, Source> = {
  'WSAVA 2024': {
    id: 'wsava',
    name: 'WSAVA vaccination guidelines',
    date: '2024',
    url: 'https://doi.org/10.1111/jsap.13718',
  },
  AAEP: { id: 'aaep', name: 'American Association of Equine Practitioners', date: ACCESS_DATE },
  BEVA: { id: 'beva', name: 'British Equine Veterinary Association', date: ACCESS_DATE },
  'American Ferret Association': {
    id: 'afa',
    name: 'American Ferret Association',
    date: ACCESS_DATE,
  },
};

const MODEL_LABELLED_SOURCE: Source = {
  id: 'common_practice',
  name: 'Common veterinary practice',
  date: ACCESS_DATE,
  isModelLabelled: true,
};

export const GUIDELINE_SOURCE_LIST = [...Object.values(GUIDELINE_SOURCES), MODEL_LABELLED_SOURCE];

export function getSourceId(row: GuidelineRow): string {
  const source = isModelLabelled(row) ? MODEL_LABELLED_SOURCE : GUIDELINE_SOURCES[row.guideline];
  if (!source) throw new Error(`The guideline "${row.guideline}" has no source entry`);
  return source.id;
}
