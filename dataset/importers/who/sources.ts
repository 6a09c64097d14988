import type { Source } from '@/domain/schedule/rule_model';

export const TABLE_SOURCE_ID = 'who';

export const RECOMMENDATIONS_SOURCE: Source = {
  id: 'who_rules',
  name: 'WHO recommendations for routine immunization',
  date: '2025-12',
};

/** The source of every fact for which no document was available. */
export const MODEL_SOURCE: Source = {
  id: 'model',
  name: 'National programme, not verified',
  date: '2026',
  isModelLabelled: true,
};

export const MANDATE_SOURCE: Source = {
  id: 'mandates',
  name: 'Weets et al., Vaccine 54',
  date: '2025-04',
};

export function createTableSource(reportingYear: string): Source {
  return {
    id: TABLE_SOURCE_ID,
    name: 'National schedule as reported to WHO and UNICEF',
    date: reportingYear,
    url: 'https://immunizationdata.who.int',
  };
}

/** The source to show for a series: a model-labelled one first, then any correction's. */
export function selectSourceId(facts: readonly { sourceId: string }[]): string {
  const sourceIds = facts.map(({ sourceId }) => sourceId);
  if (sourceIds.includes(MODEL_SOURCE.id)) return MODEL_SOURCE.id;
  return sourceIds.find((sourceId) => sourceId !== TABLE_SOURCE_ID) ?? TABLE_SOURCE_ID;
}
