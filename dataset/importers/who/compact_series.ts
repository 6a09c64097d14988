import type { Series } from '@/domain/schedule/rule_model';
import { groupBy } from '@/domain/utils/group_by';

/** Names the commonest vaccine once, on the series. */
function removeRepeatedVaccineIds(series: Series): Series {
  const vaccineIds = series.rules.map((rule) => rule.vaccineId ?? series.vaccineId);
  const groups = [...groupBy(vaccineIds, (id) => id).values()];
  const [vaccineId = series.vaccineId] =
    groups.sort((first, second) => second.length - first.length)[0] ?? [];
  const rules = series.rules.map((rule, index) => {
    // `lateVaccine` would replace the vaccine of a recurring booster that names none.
    const isImplied = vaccineIds[index] === vaccineId && !rule.boosterInterval;
    return { ...rule, vaccineId: isImplied ? undefined : vaccineIds[index] };
  });
  return { ...series, vaccineId, rules };
}

/** Joins the diseases whose whole lists of alternatives are equal, so that each keeps its order. */
export function compactSeries(allSeries: Series[]): Series[] {
  const lists = groupBy(allSeries.map(removeRepeatedVaccineIds), (series) =>
    [series.diseaseIds, series.track, series.isPregnancy].join(),
  );
  const equalLists = groupBy([...lists.values()], (list) =>
    JSON.stringify(list.map((series) => ({ ...series, diseaseIds: undefined }))),
  );
  return [...equalLists.values()].flatMap((group) => {
    const diseaseIds = group.flatMap((list) => list[0]?.diseaseIds ?? []);
    return (group[0] ?? []).map((series) => ({ ...series, diseaseIds }));
  });
}
