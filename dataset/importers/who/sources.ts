import type { Duration } from '@/domain/dates/duration';
import type { Series, Source } from '@/domain/schedule/rule_model';

import { getShortest } from './durations';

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

/** Names the source of `facts` that apply only from some age on, so that infant doses keep theirs. */
export function addLateSource(
  series: Series,
  facts: readonly { fromAge: Duration; sourceId: string }[],
): Series {
  const allFacts = series.lateSource ? [series.lateSource, ...facts] : facts;
  const sourceId = selectSourceId(allFacts);
  const isRedundant = [series.sourceId, TABLE_SOURCE_ID].includes(sourceId);
  if (isRedundant || series.sourceId === MODEL_SOURCE.id) return series;
  const fromAges = allFacts
    .filter((fact) => fact.sourceId === sourceId)
    .map((fact) => fact.fromAge);
  return { ...series, lateSource: { fromAge: getShortest(...fromAges), sourceId } };
}
