import type { CountrySchedule, RequirementRule } from '@/domain/schedule/rule_model';

import { buildOlderAdultSeries, OLDER_ADULT_DISEASE_IDS } from './adult_series';
import { buildChildhoodSeries } from './childhood_series';
import { compactSeries } from './compact_series';
import { buildInformation } from './information';
import { buildIntroductions } from './introductions';
import { POLIO_DOSE_ZERO } from './polio_series';
import { buildPregnancySeries } from './pregnancy_series';
import { listDiseaseIds, type Programme, selectEntries } from './programme';
import { ANNUAL_DISEASE_IDS, buildSeasonalSeries } from './seasonal_series';

const SEASONAL_DISEASE_IDS = [...ANNUAL_DISEASE_IDS, 'rsv'];

function selectRequirements(programme: Programme, diseaseIds: string[]): RequirementRule[] {
  return programme.requirements
    .map((rule) => ({
      ...rule,
      diseaseIds: rule.diseaseIds.filter((id) => diseaseIds.includes(id)),
    }))
    .filter((rule) => rule.diseaseIds.length > 0);
}

export function buildSchedule(programme: Programme): CountrySchedule {
  const childhoodDiseaseIds = listDiseaseIds(selectEntries(programme.entries, 'children'))
    .filter((diseaseId) => !SEASONAL_DISEASE_IDS.includes(diseaseId))
    .sort();
  const series = compactSeries([
    ...childhoodDiseaseIds.flatMap((diseaseId) => buildChildhoodSeries(programme, diseaseId)),
    ...OLDER_ADULT_DISEASE_IDS.flatMap((diseaseId) => buildOlderAdultSeries(programme, diseaseId)),
    ...buildSeasonalSeries(programme),
    ...buildPregnancySeries(programme),
  ]);
  const information = buildInformation(programme.entries, series);
  const requirements = selectRequirements(programme, childhoodDiseaseIds);
  const lateSources = series.flatMap(({ lateSource }) => lateSource ?? []);
  const citedIds = [...series, ...lateSources, ...information, ...requirements].map(
    (rule) => rule.sourceId,
  );
  return {
    sources: programme.sources.filter(({ id }, index) => index === 0 || citedIds.includes(id)),
    series,
    information,
    requirements,
    introductions: buildIntroductions(programme, childhoodDiseaseIds),
    doseZero: POLIO_DOSE_ZERO,
  };
}
