import { sortDiseaseIds } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import type { Dataset } from '@/domain/dataset/dataset';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { ProfileRecords } from '@/domain/records/record_types';
import { groupBy } from '@/domain/utils/group_by';

import { summarizeDiseases } from './disease_summaries';
import { findRepeatedDose, listDoseEvaluations } from './dose_evaluations';
import { attributeDoses } from './engine/attribute_doses';
import type { TrackProjection } from './engine/engine_types';
import { projectTracks } from './engine/project_tracks';
import { reconcileTracks } from './engine/reconcile_tracks';
import { createSubject } from './engine/subject';
import { listRuleTracks, listTravelTracks } from './engine/tracks';
import { applyExemptions } from './exemptions';
import { listInformation, listQuestions } from './information';
import { createRows } from './row_vaccines';
import type { CountrySchedule } from './rule_model';
import { selectRules } from './rule_selection';
import { createTrackItems, type ItemContext } from './schedule_items';
import { countRows } from './schedule_rows';
import type { Schedule, ScheduleItem, TravelSeries } from './schedule_types';

interface ScheduleInput {
  records: ProfileRecords;
  rules: CountrySchedule;
  catalogue: Catalogue;
  today: CalendarDate;
}

function createItems(
  context: ItemContext,
  projections: readonly TrackProjection[],
): ScheduleItem[] {
  const byDisease = groupBy(projections, ({ track }) => track.diseaseId);
  return sortDiseaseIds(context.catalogue, [...byDisease.keys()])
    .flatMap((diseaseId) => byDisease.get(diseaseId) ?? [])
    .flatMap((projection) => createTrackItems(context, projection));
}

function listCompleteDiseaseIds(projections: readonly TrackProjection[]): Set<string> {
  const completeProjections = projections.filter(
    ({ progress, isAgedOut }) =>
      !isAgedOut && progress?.history.some(({ outcome }) => outcome === 'valid'),
  );
  return new Set(completeProjections.map(({ track }) => track.diseaseId));
}

function applyRules(
  input: ScheduleInput,
  travelSeries: readonly TravelSeries[],
): Omit<Schedule, 'isFallback'> {
  const { records, rules, catalogue, today } = input;
  const subject = createSubject(records, rules, catalogue, today);
  const tracks = [
    ...listRuleTracks(subject, records, rules),
    ...listTravelTracks(subject, records, travelSeries),
  ];
  const exemptedTracks = projectTracks(tracks).map((projection) =>
    applyExemptions(projection, records, rules),
  );
  const projections = reconcileTracks(
    input,
    exemptedTracks.map(({ projection }) => projection),
  );

  const attributions = attributeDoses(projections.flatMap(({ progress }) => progress ?? []));
  const repeatedDoses = new Set(
    projections.flatMap((projection) => findRepeatedDose(projection, attributions) ?? []),
  );
  const context = { ...input, attributions, repeatedDoses };
  const items = createItems(context, projections);
  const rows = createRows(input, items);
  const trackInformation = exemptedTracks.flatMap(({ information }) => information ?? []);
  const information = listInformation(rules, records.profile, today, { items, trackInformation });
  return {
    items,
    rows,
    counts: countRows(rows, catalogue, today),
    information,
    diseases: summarizeDiseases(context, items, subject.doses, listCompleteDiseaseIds(projections)),
    doseEvaluations: listDoseEvaluations(subject.doses, attributions, repeatedDoses),
    questions: listQuestions(rules, records.profile, information),
    source: rules.sources[0] ?? null,
  };
}

/** Computes a profile's schedule for life, as it stands on `today`. */
export function computeSchedule(
  records: ProfileRecords,
  dataset: Dataset,
  today: CalendarDate,
  travelSeries: readonly TravelSeries[] = [],
): Schedule {
  const { rules, isFallback } = selectRules(dataset, records.profile);
  const catalogue = dataset.getCatalogue();
  return { ...applyRules({ records, rules, catalogue, today }, travelSeries), isFallback };
}
