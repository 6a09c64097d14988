import type { DayNumber } from '@/domain/dates/calendar_date';
import { addDurationToDay } from '@/domain/dates/duration';
import type { Pregnancy, ProfileRecords, Skip } from '@/domain/records/record_types';
import { groupBy } from '@/domain/utils/group_by';

import { getPregnancyDays } from '../pregnancy';
import type { CountrySchedule, Source } from '../rule_model';
import { isInAudience } from '../rule_selection';
import type { TravelSeries } from '../schedule_types';
import type { Subject, Track, TrackKind, TrackSeries } from './engine_types';
import { addOptionalDuration, isDoseOfSeries } from './rule_limits';
import { findOpenSeasonYear, getSeasonCountingDay } from './seasons';
import { isReportedSkip, TRAVEL_OCCURRENCE_PREFIX } from './skipped_doses';
import { groupDosesByDisease } from './subject';

const ADULT_DOSE_AGE = 'P15Y';

interface TrackEntry {
  diseaseId: string;
  occurrence: string | null;
  series: TrackSeries;
}

/** Each group is in the order of its dose numbers. */
function groupSkipsByDisease(skips: readonly Skip[]): Map<string, Skip[]> {
  const sortedSkips = [...skips].sort((first, second) => first.doseNumber - second.doseNumber);
  return groupBy(sortedSkips, ({ diseaseId }) => diseaseId);
}

function createTracks(
  kind: TrackKind,
  entries: readonly TrackEntry[],
  sources: readonly Source[],
  { subject, records }: { subject: Subject; records: ProfileRecords },
): Track[] {
  const groups = groupBy(entries, ({ diseaseId, occurrence }) => `${diseaseId}/${occurrence}`);
  const dosesByDisease = groupDosesByDisease(subject.doses);
  const skipsByDisease = groupSkipsByDisease(records.skips);
  return [...groups.values()].map((group): Track => {
    const [{ diseaseId, occurrence }] = group;
    const allSeries = group.map(({ series }) => series);
    const optedInSeries = allSeries.filter(({ condition }) => condition);
    const season = allSeries.find((series) => series.season)?.season;
    return {
      kind,
      diseaseId,
      occurrence,
      series: optedInSeries.length > 0 ? optedInSeries : allSeries,
      sources,
      subject,
      originDay: subject.birthDay,
      endDay: Infinity,
      doses: dosesByDisease.get(diseaseId) ?? [],
      skips: skipsByDisease.get(diseaseId) ?? [],
      seasonYear: season ? findOpenSeasonYear(season, subject.today) : null,
    };
  });
}

function listEntries(series: TrackSeries, prefix?: string): TrackEntry[] {
  const occurrence =
    prefix && series.track ? `${prefix}:${series.track}` : (prefix ?? series.track);
  return series.diseaseIds.map((diseaseId) => ({
    diseaseId,
    occurrence: occurrence ?? null,
    series,
  }));
}

function countDosesBefore(track: Track, series: TrackSeries, day: DayNumber): number {
  const loggedDoses = track.doses.filter((dose) => dose.day < day && isDoseOfSeries(series, dose));
  const reportedDoses = track.skips.filter(
    (skip) => isReportedSkip(skip) && !skip.occurrence?.startsWith(track.occurrence ?? ''),
  );
  return loggedDoses.length + reportedDoses.length;
}

/** Zero if the last of them is older than `priorDoseValidity` when the series' first dose is due. */
function countAdultDosesBefore(track: Track, series: TrackSeries, startDay: DayNumber): number {
  const adultDay = addDurationToDay(track.originDay, ADULT_DOSE_AGE);
  const doses = track.doses.filter(({ day }) => day >= adultDay && day < startDay);
  const lastDay = doses.at(-1)?.day ?? startDay;
  const dueDay = addOptionalDuration(startDay, series.rules[0]?.recommendedAge, startDay);
  return dueDay > addOptionalDuration(lastDay, series.priorDoseValidity, Infinity)
    ? 0
    : doses.length;
}

function isNeededInPregnancy(track: Track, series: TrackSeries, startDay: DayNumber): boolean {
  const { priorDoseLimit = Infinity, priorAdultDoseLimit = Infinity } = series;
  return (
    countDosesBefore(track, series, startDay) < priorDoseLimit &&
    countAdultDosesBefore(track, series, startDay) < priorAdultDoseLimit
  );
}

/** Limits `track` to one pregnancy and to the first series that earlier doses leave needed. */
function limitToPregnancy(track: Track, pregnancy: Pregnancy): Track[] {
  const { startDay, endDay } = getPregnancyDays(pregnancy);
  const series = track.series.find((candidate) => isNeededInPregnancy(track, candidate, startDay));
  if (!series) return [];

  // A seasonal dose from just before the pregnancy covers that season.
  const { season, rules } = series;
  const firstDoseDay =
    season && rules.some((rule) => rule.repeatsEachSeason)
      ? Math.min(startDay, getSeasonCountingDay(season, findOpenSeasonYear(season, startDay)))
      : startDay;
  const doses = track.doses.filter(({ day }) => day >= firstDoseDay && day < endDay);
  return [{ ...track, series: [series], originDay: startDay, endDay, doses }];
}

/** A pet's vaccine outside the rules gets a booster only from its certificate's expiry date. */
function listCertificateTracks(
  subject: Subject,
  records: ProfileRecords,
  ruleTracks: readonly Track[],
): Track[] {
  const scheduledDiseaseIds = new Set(ruleTracks.map(({ diseaseId }) => diseaseId));
  const lastDoses = new Map(
    subject.doses
      .filter(({ diseaseIds }) => !diseaseIds.some((id) => scheduledDiseaseIds.has(id)))
      .flatMap((dose) => dose.diseaseIds.map((diseaseId) => [diseaseId, dose] as const)),
  );
  const entries = [...lastDoses].flatMap(([diseaseId, { vaccineId }]) =>
    listEntries({
      diseaseIds: [diseaseId],
      vaccineId,
      sourceId: null,
      rules: [{}, { isBooster: true, isRecurring: true }],
    }),
  );
  return createTracks('routine', entries, [], { subject, records }).map((track) => {
    const hasExpiryDate = typeof track.doses.at(-1)?.validUntilDay === 'number';
    return hasExpiryDate ? track : { ...track, endDay: -Infinity };
  });
}

/** The tracks of the national or species rules, a disease's main track before its others. */
export function listRuleTracks(
  subject: Subject,
  records: ProfileRecords,
  rules: CountrySchedule,
): Track[] {
  const { profile, pregnancies } = records;
  const applicableSeries = rules.series.filter(
    (series) =>
      isInAudience(series, profile) &&
      (series.condition === undefined || profile.conditions.includes(series.condition)),
  );
  const routineEntries = applicableSeries
    .filter(({ isPregnancy }) => !isPregnancy)
    .flatMap((series) => listEntries(series));
  const routineTracks = createTracks('routine', routineEntries, rules.sources, {
    subject,
    records,
  }).sort(
    (first, second) => Number(first.occurrence !== null) - Number(second.occurrence !== null),
  );
  if (profile.kind === 'pet') {
    return [...routineTracks, ...listCertificateTracks(subject, records, routineTracks)];
  }

  const pregnancyTracks = pregnancies.flatMap((pregnancy) => {
    const entries = applicableSeries
      .filter(({ isPregnancy }) => isPregnancy)
      .flatMap((series) => listEntries(series, `pregnancy:${pregnancy.id}`));
    return createTracks('pregnancy', entries, rules.sources, { subject, records }).flatMap(
      (track) => limitToPregnancy(track, pregnancy),
    );
  });
  return [...routineTracks, ...pregnancyTracks];
}

export function listTravelTracks(
  subject: Subject,
  records: ProfileRecords,
  travelSeries: readonly TravelSeries[],
): Track[] {
  const entries = travelSeries.flatMap(({ tripId, series, source, deadlines }) =>
    listEntries({ ...series, sourceId: source.id, deadlines }, TRAVEL_OCCURRENCE_PREFIX + tripId),
  );
  const sources = travelSeries.map(({ source }) => source);
  return createTracks('travel', entries, sources, { subject, records });
}
