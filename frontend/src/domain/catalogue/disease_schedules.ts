import type { Dataset } from '@/domain/dataset/dataset';
import type { Residence } from '@/domain/schedule/rule_selection';
import {
  describeOneSeries,
  describeSeries,
  type SeriesDescription,
} from '@/domain/schedule/series_description';
import { groupBy } from '@/domain/utils/group_by';

/** The series that the Catalogue shows for diseases that are vaccinated against in the same way. */
export interface DiseaseSchedule {
  diseaseIds: string[];
  /** False if the country has no series, so that `series` is travel or international advice. */
  isRoutine: boolean;
  series: SeriesDescription[];
}

/** No national schedule has this code, so it selects the international one. */
const UNKNOWN_COUNTRY = 'ZZ';

function describeTravelSeries(dataset: Dataset, diseaseId: string): SeriesDescription[] {
  const { regimens, diseaseGroups } = dataset.getTravelRules();
  const regimen = regimens.find(
    ({ diseaseKey, isOffered, isAccelerated, ageLimit }) =>
      (diseaseGroups[diseaseKey] ?? [diseaseKey]).includes(diseaseId) &&
      isOffered &&
      !isAccelerated &&
      !ageLimit,
  );
  return regimen ? [describeOneSeries(regimen, regimen.source, diseaseId)] : [];
}

function describeDisease(
  dataset: Dataset,
  diseaseId: string,
  residence: Residence,
): DiseaseSchedule {
  const routineSeries = describeSeries(dataset, diseaseId, residence);
  if (routineSeries.length > 0 || residence.kind === 'pet') {
    return { diseaseIds: [diseaseId], isRoutine: routineSeries.length > 0, series: routineSeries };
  }
  const internationalSeries = describeSeries(dataset, diseaseId, {
    ...residence,
    country: UNKNOWN_COUNTRY,
  });
  return {
    diseaseIds: [diseaseId],
    isRoutine: false,
    series:
      internationalSeries.length > 0
        ? internationalSeries
        : describeTravelSeries(dataset, diseaseId),
  };
}

/** Returns one schedule for each group of `diseaseIds` with the same doses, routine ones first. */
export function listDiseaseSchedules(
  dataset: Dataset,
  diseaseIds: readonly string[],
  residence: Residence,
): DiseaseSchedule[] {
  const groups = groupBy(
    diseaseIds.map((diseaseId) => describeDisease(dataset, diseaseId, residence)),
    ({ isRoutine, series }) =>
      JSON.stringify([isRoutine, series.map((item) => ({ ...item, key: '' }))]),
  );
  return [...groups.values()]
    .map((group) => ({ ...group[0], diseaseIds: group.flatMap((item) => item.diseaseIds) }))
    .sort((first, second) => Number(second.isRoutine) - Number(first.isRoutine));
}
