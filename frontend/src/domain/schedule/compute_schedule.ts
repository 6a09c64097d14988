import { sortDiseaseIds } from '@/domain/catalogue/catalogue_lookup';
import type { Dataset } from '@/domain/dataset/dataset';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { ProfileRecords } from '@/domain/records/record_types';
import { groupBy } from '@/domain/utils/group_by';
import { memoizeResult } from '@/domain/utils/memoize';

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
import { selectRules } from './rule_selection';
import { createTrackItems, type ItemContext } from './schedule_items';
import { countRows } from './schedule_rows';
import type { Schedule, ScheduleItem, TravelSeries } from './schedule_types';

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

/** Computes a profile's schedule for life, as it stands on `today`. */
export function computeSchedule(
  records: ProfileRecords,
  dataset: Dataset,
  today: CalendarDate,
  travelSeries: readonly TravelSeries[] = [],
): Schedule {
  const { rules, isFallback } = selectRules(dataset, records.profile);
  const catalogue = dataset.getCatalogue();
  const subject = createSubject(records, rules, catalogue, today);
  const tracks = [
    ...listRuleTracks(subject, records, rules),
    ...listTravelTracks(subject, records, travelSeries),
  ];
  const exemptedTracks = projectTracks(tracks).map((projection) =>
    applyExemptions(projection, records, rules),
  );
  const projections = reconcileTracks(
    { rules, catalogue },
    exemptedTracks.map(({ projection }) => projection),
  );

  const attributions = attributeDoses(projections.flatMap(({ progress }) => progress ?? []));
  const repeatedDoses = new Set(
    projections.flatMap((projection) => findRepeatedDose(projection, attributions) ?? []),
  );
  const context = { records, rules, catalogue, today, attributions, repeatedDoses };
  const items = createItems(context, projections);
  const rows = createRows(context, items);
  const trackInformation = exemptedTracks.flatMap(({ information }) => information ?? []);
  const information = listInformation(rules, records.profile, today, { items, trackInformation });
  const completeIds = listCompleteDiseaseIds(projections);
  // Home and the reminders read neither of these two, so they are computed on first use.
  const getDiseases = memoizeResult(() =>
    summarizeDiseases(context, items, subject.doses, completeIds),
  );
  const getEvaluations = memoizeResult(() =>
    listDoseEvaluations(subject.doses, attributions, repeatedDoses),
  );
  return {
    items,
    rows,
    counts: countRows(rows, catalogue, today),
    information,
    get diseases() {
      return getDiseases();
    },
    get doseEvaluations() {
      return getEvaluations();
    },
    questions: listQuestions(rules, records.profile, information),
    source: rules.sources[0] ?? null,
    isFallback,
  };
}
