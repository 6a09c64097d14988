import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import { type CalendarDate, type DayNumber, toCalendarDate } from '@/domain/dates/calendar_date';
import { addDurationToDay, estimateDayCount } from '@/domain/dates/duration';
import type { ProfileRecords } from '@/domain/records/record_types';

import { createWarning, findRepeatedDose } from './dose_evaluations';
import type { AttributedDose, DoseAttributions } from './engine/attribute_doses';
import type {
  DoseDates,
  EvaluatedDose,
  PlannedDose,
  SeriesProgress,
  Track,
  TrackProjection,
} from './engine/engine_types';
import { computeDoseDates, getWindowEndDay } from './engine/forecast';
import { getOutgrownDay } from './engine/omitted_rules';
import {
  addOptionalDuration,
  getSourceId,
  isBoosterRule,
  isWithinAges,
} from './engine/rule_limits';
import { getSeasonEndDay } from './engine/seasons';
import {
  getNextDoseNumber,
  getRule,
  getSkipDoseNumber,
  listValidDoses,
} from './engine/series_progress';
import { getSkipOccurrence, isReportedSkip } from './engine/skipped_doses';
import { getItemStatus, getOverdueDay, isNoRecordDay } from './item_status';
import { getAskDoctorReason } from './live_vaccines';
import type { CountrySchedule, ScheduleRule } from './rule_model';
import { findSource, isInAudience } from './rule_selection';
import type { ItemCategory, Requirement, ScheduleItem } from './schedule_types';

const INFANT_COURSE_DAYS = 730;

export interface ItemContext {
  records: ProfileRecords;
  rules: CountrySchedule;
  catalogue: Catalogue;
  today: CalendarDate;
  attributions: DoseAttributions;
  repeatedDoses: ReadonlySet<EvaluatedDose>;
}

/** A dose of a series, given or planned for `day`. */
interface SeriesDose {
  progress: SeriesProgress;
  rule: ScheduleRule;
  dates: DoseDates;
  day: DayNumber;
  vaccineId: string | null;
  isCatchUp: boolean;
}

function findRequirement(context: ItemContext, track: Track, day: DayNumber): Requirement | null {
  if (track.kind !== 'routine') return null;
  const rule = context.rules.requirements?.find(
    (candidate) =>
      candidate.diseaseIds.includes(track.diseaseId) &&
      isInAudience(candidate, context.records.profile) &&
      isWithinAges(day, track.originDay, undefined, candidate.maxAge),
  );
  const source = rule && findSource(context.rules.sources, rule.sourceId);
  return rule && source ? { kind: rule.kind, authority: rule.authority, source } : null;
}

/** A late start does not make the later doses catch-up doses once they fall at their usual age. */
function isCatchUpDose({ progress, rule, dates, isCatchUp }: SeriesDose): boolean {
  const isAtUsualAge = dates.dueReason.code === 'age' && progress.history.length > 0;
  return rule.isCatchUp ?? (isCatchUp && !isBoosterRule(rule) && !isAtUsualAge);
}

function getCategory(dose: SeriesDose, requirement: Requirement | null): ItemCategory {
  if (dose.progress.track.kind === 'travel') return 'travel';
  if (isCatchUpDose(dose)) return 'catch_up';
  return requirement ? 'required' : 'recommended';
}

/** Creates the item as a completed dose without a record; the callers fill in the rest. */
function createItem(context: ItemContext, dose: SeriesDose): ScheduleItem {
  const { progress, rule, dates, day } = dose;
  const { track, series } = progress;
  const { diseaseId } = track;
  const occurrence = getSkipOccurrence(track, rule);
  const doseNumber = getNextDoseNumber(progress, rule);
  const skipTarget = {
    diseaseId,
    doseNumber: getSkipDoseNumber(progress, rule, doseNumber),
    occurrence,
  };
  const requirement = findRequirement(context, track, day);
  const dueDate = toCalendarDate(dates.dueDay);
  const windowEndDay = getWindowEndDay(progress, dates);
  const isTripDeadline = track.kind === 'travel' && dates.dueReason.code === 'age';
  return {
    key: `${diseaseId}:${occurrence ?? 'main'}:${skipTarget.doseNumber}`,
    diseaseId,
    vaccineId: dose.vaccineId,
    doseNumber,
    doseCount: null,
    isBooster: isBoosterRule(rule),
    isSeasonal: series.season !== undefined,
    isPregnancy: track.kind === 'pregnancy',
    status: 'completed',
    category: getCategory(dose, requirement),
    requirement,
    dueDate,
    windowEnd: windowEndDay === null ? null : toCalendarDate(windowEndDay),
    overdueDate: toCalendarDate(getOverdueDay(dates.dueDay, windowEndDay)),
    earliestDate: dates.earliestDay === dates.dueDay ? dueDate : toCalendarDate(dates.earliestDay),
    lastAllowedDate: Number.isFinite(dates.endDay) ? toCalendarDate(dates.endDay - 1) : null,
    dueReason: isTripDeadline ? { code: 'travel' } : dates.dueReason,
    source: findSource(track.sources, getSourceId(progress, day)),
    isProjected: false,
    isNoRecord: false,
    askDoctorReason: null,
    severeReactionDoseId: null,
    repeatReason: null,
    doseId: null,
    dateGiven: null,
    isReported: false,
    warning: null,
    skipTarget,
    skip: null,
    supersededDate: null,
    plannedDate: null,
    isCovered: false,
  };
}

function createGivenItem(context: ItemContext, attributed: AttributedDose): ScheduleItem {
  const { evaluated, progress } = attributed;
  const { dose, skip } = evaluated;
  const rule = getRule(progress, evaluated.ruleIndex);
  const { day, vaccineId } = dose;
  const dates = computeDoseDates(progress, rule, day - 1);
  const isCatchUp = !!progress.series.isCatchUp;
  const item = createItem(context, { progress, rule, dates, day, vaccineId, isCatchUp });
  if (dose.id === null) return Object.assign(item, { isReported: true, skip });
  return Object.assign(item, {
    key: `${item.diseaseId}:dose:${dose.id}`,
    doseId: dose.id,
    dateGiven: toCalendarDate(day),
    warning: createWarning(attributed, item.diseaseId, context.repeatedDoses),
  });
}

function findSevereReactionDoseId({ records }: ItemContext, track: Track): string | null {
  const severeReactions = records.reactions.filter(({ severity }) => severity === 'severe');
  if (severeReactions.length === 0) return null;
  const dose = track.subject.doses.findLast(
    ({ id, diseaseIds }) =>
      diseaseIds.includes(track.diseaseId) && severeReactions.some(({ doseId }) => doseId === id),
  );
  return dose?.id ?? null;
}

function findSupersededDate(progress: SeriesProgress, ruleIndex: number): CalendarDate | null {
  const { history, series, track } = progress;
  const isStarted = history.some(({ skip }) => !skip || isReportedSkip(skip));
  const seasonEndDay =
    series.season && track.seasonYear !== null
      ? getSeasonEndDay(series.season, track.seasonYear)
      : Infinity;
  const ageLimitDays = [
    getOutgrownDay(progress, ruleIndex),
    addOptionalDuration(track.originDay, isStarted ? undefined : series.maxStartAge, Infinity),
  ];
  if (series.informationFromAge && listValidDoses(progress).length === 0) {
    ageLimitDays.push(addDurationToDay(track.originDay, series.informationFromAge));
  }
  // A dose that is still listed has outlasted any age limit in the past.
  const futureDays = ageLimitDays.filter((limitDay) => limitDay > track.subject.today);
  const day = Math.min(...futureDays, seasonEndDay + 1);
  return Number.isFinite(day) ? toCalendarDate(day) : null;
}

function createPlannedItem(
  context: ItemContext,
  projection: TrackProjection,
  { progress, forecast, skip, plannedDay, vaccineId, isProjected, isCovered }: PlannedDose,
): ScheduleItem {
  const { track, isCatchUp } = projection;
  // A projected dose is due on its planned day; a reported one is never due in the future.
  const dates = isProjected ? { ...forecast, dueDay: plannedDay } : forecast;
  const { rule } = forecast;
  const item = createItem(context, {
    progress,
    rule,
    dates,
    day: plannedDay,
    vaccineId,
    isCatchUp,
  });
  if (isReportedSkip(skip)) return Object.assign(item, { isReported: true, skip });
  if (skip) return Object.assign(item, { status: 'skipped', skip });

  item.status = getItemStatus(item, context.today);
  item.isProjected = isProjected;
  item.isCovered = isCovered;
  item.plannedDate = plannedDay === dates.dueDay ? item.dueDate : toCalendarDate(plannedDay);
  if (findVaccine(context.catalogue, item.vaccineId)?.isLive) {
    item.askDoctorReason = getAskDoctorReason(context.records, item.plannedDate);
  }
  if (isProjected) return item;

  item.isNoRecord = item.status === 'overdue' && isNoRecordDay(dates.dueDay, track.subject.today);
  item.supersededDate = findSupersededDate(progress, forecast.ruleIndex);
  item.severeReactionDoseId = findSevereReactionDoseId(context, track);
  item.repeatReason = findRepeatedDose(projection, context.attributions)?.problem ?? null;
  return item;
}

/** A dose has an item if a rule asks for it or if it carries a warning. */
function listGivenDoses(context: ItemContext, { progress }: TrackProjection): AttributedDose[] {
  if (!progress) return [];
  return progress.history.flatMap((evaluated) => {
    const attributed = context.attributions.get(evaluated.dose)?.get(progress.track.diseaseId);
    const hasItem = evaluated.outcome !== 'extra' || evaluated.problem !== null;
    return attributed?.evaluated === evaluated && hasItem ? [attributed] : [];
  });
}

/** The course that "dose n of m" counts: the primary doses and the boosters of infancy. */
function isCourseDose(item: ScheduleItem, { recommendedAge }: ScheduleRule): boolean {
  if (item.doseNumber === 0 || item.isSeasonal) return false;
  if (!item.isBooster) return true;
  return recommendedAge !== undefined && estimateDayCount(recommendedAge) < INFANT_COURSE_DAYS;
}

/** The doses after one with no record may have been given too, so their dates mean nothing yet. */
function propagateNoRecord(items: readonly ScheduleItem[]): void {
  if (!items.some(({ isNoRecord }) => isNoRecord)) return;
  for (const item of items) item.isNoRecord ||= item.isProjected;
}

export function createTrackItems(
  context: ItemContext,
  projection: TrackProjection,
): ScheduleItem[] {
  const items: ScheduleItem[] = [];
  const courseItems: ScheduleItem[] = [];
  const addItem = (item: ScheduleItem, rule: ScheduleRule): void => {
    items.push(item);
    if (isCourseDose(item, rule)) courseItems.push(item);
  };
  for (const dose of listGivenDoses(context, projection)) {
    addItem(createGivenItem(context, dose), getRule(dose.progress, dose.evaluated.ruleIndex));
  }
  for (const dose of projection.plannedDoses) {
    addItem(createPlannedItem(context, projection, dose), dose.forecast.rule);
  }
  propagateNoRecord(items);
  const countedItems = courseItems.filter(({ warning }) => warning?.isCounted !== false);
  const doseCount = Math.max(0, ...countedItems.map(({ doseNumber }) => doseNumber));
  // "1 of 1" would say that nothing follows.
  const precedesBooster = doseCount === 1 && items.some(({ isBooster }) => isBooster);
  if (projection.isAgedOut || precedesBooster) return items;

  for (const item of courseItems) {
    if (item.doseNumber <= doseCount) item.doseCount = doseCount;
  }
  return items;
}
