import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Dataset } from '@/domain/dataset/dataset';
import {
  type CalendarDate,
  compareDates,
  type DayNumber,
  toCalendarDate,
  toDayNumber,
} from '@/domain/dates/calendar_date';
import { addDurationToDay } from '@/domain/dates/duration';
import { toLocalDate } from '@/domain/dates/local_time';
import type { ProfileRecords, TravelPlan } from '@/domain/records/record_types';
import { addOptionalDuration } from '@/domain/schedule/engine/rule_limits';
import { TRAVEL_OCCURRENCE_PREFIX } from '@/domain/schedule/engine/skipped_doses';
import { isOpenStatus } from '@/domain/schedule/item_status';
import type { ScheduleRule } from '@/domain/schedule/rule_model';
import { selectRules } from '@/domain/schedule/rule_selection';
import type { ScheduleRow, TravelSeries, TripDeadline } from '@/domain/schedule/schedule_types';

import { assessTraveller } from './assess_traveller';
import { getPlan } from './dose_plan';
import { isChildTraveller } from './travel_context';
import type { SeriesOutline, TravelItem, TripWindow } from './travel_types';

/** A first dose or booster is due this long before the last day to start. */
const DUE_WINDOW_DAYS = 28;

interface PlanContext {
  items: TravelItem[];
  /** The diseases of the national schedule; empty for an adult. */
  childhoodDiseaseIds: string[];
  birthDay: DayNumber;
  creationDay: DayNumber;
  departureDay: DayNumber;
  today: DayNumber;
}

/** Infinity for an item that needs no dose before departure. */
function getLastStartDay({ timing }: TravelItem): DayNumber {
  const plan = getPlan(timing);
  return plan && plan.remainingDoseCount > 0 ? toDayNumber(plan.lastStartDate) : Infinity;
}

/** Injected live vaccines are due on one day. */
function getDueDay(item: TravelItem, { items, creationDay }: PlanContext): DayNumber {
  const spacedItems = items.filter(({ diseaseKey }) => item.spacedDiseaseKeys.includes(diseaseKey));
  const lastStartDay = Math.min(...[item, ...spacedItems].map(getLastStartDay));
  return Math.max(lastStartDay - DUE_WINDOW_DAYS, creationDay);
}

/** The day after the last day to start, or after departure if the trip was saved too late for it. */
function getOverdueDay(item: TravelItem, { creationDay, departureDay }: PlanContext): DayNumber {
  const lastStartDay = getLastStartDay(item);
  return (lastStartDay >= creationDay ? lastStartDay : departureDay) + 1;
}

/** Rules have no absolute dates, so a date becomes the age in days on that date. */
function addDeadline(rule: ScheduleRule, item: TravelItem, context: PlanContext): ScheduleRule {
  const { birthDay, creationDay } = context;
  if (getLastStartDay(item) === Infinity) return rule;

  const firstDay = Math.max(
    item.outline?.firstDay ?? birthDay,
    addOptionalDuration(birthDay, rule.minAge, birthDay),
  );
  const continuesSeries = rule.minInterval !== undefined && !rule.isBooster;
  const dueDay =
    continuesSeries || item.outline?.isDueAtOnce ? creationDay : getDueDay(item, context);
  return {
    ...rule,
    minAge: `P${firstDay - birthDay}D`,
    recommendedAge: `P${dueDay - birthDay}D`,
    pastDueAge: `P${getOverdueDay(item, context) - birthDay}D`,
  };
}

/** The national schedule makes the trip's doses needless if it meets one of these. */
function listDeadlines(
  { timing, leadDays, outline }: TravelItem,
  { birthDay, departureDay }: PlanContext,
): TripDeadline[] {
  if (timing.status !== 'can_complete') return [];
  const { lastStartDate, remainingDoseCount } = timing.plan;
  const finalAge = outline?.remainingRules.length === 1 && outline.remainingRules[0]?.minAge;
  const firstDay = finalAge ? addDurationToDay(birthDay, finalAge) : undefined;
  const firstDeadline = { doseCount: 1, firstDay, lastDay: toDayNumber(lastStartDate) };
  return remainingDoseCount > 1
    ? [firstDeadline, { doseCount: remainingDoseCount, lastDay: departureDay - leadDays }]
    : [firstDeadline];
}

/** Undefined if the trip adds no series to the schedule for `item`. */
function listOpenRules(
  item: TravelItem,
  { remainingRules, doseDays }: SeriesOutline,
  context: PlanContext,
): ScheduleRule[] | undefined {
  const [nextRule, ...laterRules] = remainingRules;
  const startDay = doseDays.find((day) => day >= context.creationDay);
  const isStarted = startDay !== undefined;
  // A child's routine dose does not opt in to a vaccine that depends on the trip.
  const isRoutine = item.diseaseIds.some((id) => context.childhoodDiseaseIds.includes(id));
  if (!item.isSelected && (!isStarted || isRoutine)) return undefined;

  if (nextRule && context.today <= context.departureDay) {
    return [addDeadline(nextRule, item, context), ...laterRules];
  }
  const primaryRules = remainingRules.filter(({ isBooster }) => !isBooster);
  const isPartlyComplete = item.timing.status === 'covered' && primaryRules.length > 0;
  if (isPartlyComplete) return primaryRules;
  if (!isStarted) return undefined;
  return startDay <= context.departureDay ? primaryRules : [];
}

/** A pet has one rabies item for each destination. The earliest deadline stands for them all. */
function isFirstOfDisease(item: TravelItem, items: TravelItem[]): boolean {
  const [firstItem] = items
    .filter(({ diseaseKey, outline }) => outline && diseaseKey === item.diseaseKey)
    .sort((first, second) => getLastStartDay(first) - getLastStartDay(second));
  return item === firstItem;
}

function createPlanContext(
  records: ProfileRecords,
  plan: TravelPlan,
  dataset: Dataset,
  today: CalendarDate,
): PlanContext {
  const { series } = selectRules(dataset, records.profile).rules;
  const isChild = isChildTraveller(records, plan);
  return {
    items: assessTraveller(records, plan, dataset, today),
    childhoodDiseaseIds: isChild ? series.flatMap(({ diseaseIds }) => diseaseIds) : [],
    birthDay: toDayNumber(records.profile.birthDate),
    creationDay: toDayNumber(toLocalDate(Date.parse(plan.createdAt))),
    departureDay: toDayNumber(plan.departure),
    today: toDayNumber(today),
  };
}

function listPlanSeries(plan: TravelPlan, context: PlanContext): TravelSeries[] {
  const { items } = context;
  return items.flatMap((item) => {
    const { outline, scheduleSource, diseaseIds, vaccineId } = item;
    if (!outline || !scheduleSource || !isFirstOfDisease(item, items)) return [];
    const openRules = listOpenRules(item, outline, context);
    if (!openRules) return [];
    // The engine finds a source by id, and each vaccine of a trip has its own.
    const source = { ...(item.reasons[0]?.source ?? scheduleSource), id: `${plan.id}/${item.key}` };
    const deadlines = listDeadlines(item, context);
    // The diseases of one vaccine can differ in their histories: MenACWY after MenA.
    return diseaseIds.flatMap((diseaseId) => {
      const rules = [...outline.listGivenRules(diseaseId), ...openRules];
      const series = { diseaseIds: [diseaseId], vaccineId, rules, sourceId: source.id };
      return rules.length > 0 ? [{ tripId: plan.id, series, source, deadlines }] : [];
    });
  });
}

/**
 * The series that saved trips add to a profile's schedule, by departure, which decides between equal
 * deadlines. After departure only the series that have been started remain.
 */
export function listTravelSeries(
  records: ProfileRecords,
  plans: readonly TravelPlan[],
  dataset: Dataset,
  today: CalendarDate,
): TravelSeries[] {
  return plans
    .filter(({ profileIds }) => profileIds.includes(records.profile.id))
    .sort((first, second) => compareDates(first.departure, second.departure))
    .flatMap((plan) => listPlanSeries(plan, createPlanContext(records, plan, dataset, today)));
}

export function isRowOfTrip({ items }: ScheduleRow, tripId: string): boolean {
  return items.every(({ skipTarget }) =>
    skipTarget.occurrence?.startsWith(TRAVEL_OCCURRENCE_PREFIX + tripId),
  );
}

/** The next dose that `plan` itself adds for `item`, or else the national row that is already due. */
function findTripRow(
  { diseaseIds: [diseaseId = ''] }: TravelItem,
  plan: TravelPlan,
  rows: readonly ScheduleRow[],
  dataset: Dataset,
): ScheduleRow | undefined {
  const row = rows.find(({ status, vaccineId, diseaseIds }) => {
    const coveredIds = findVaccine(dataset.getCatalogue(), vaccineId)?.diseaseIds ?? diseaseIds;
    return isOpenStatus(status) && coveredIds.includes(diseaseId);
  });
  if (row?.category !== 'travel') return row?.status === 'upcoming' ? undefined : row;
  return isRowOfTrip(row, plan.id) ? row : undefined;
}

function createWindow(
  row: ScheduleRow,
  item: TravelItem,
  plan: TravelPlan,
  context: PlanContext,
): TripWindow {
  const dueDay = Math.max(getDueDay(item, context), toDayNumber(row.dueDate));
  const overdueDay = getOverdueDay(item, context);
  const finalStartDay = item.finalStartDate ? toDayNumber(item.finalStartDate) : -Infinity;
  return {
    key: `${row.key}/${plan.id}/${plan.departure}`,
    dueDate: toCalendarDate(dueDay),
    overdueDate: toCalendarDate(overdueDay),
    finalOverdueDate: toCalendarDate(Math.max(overdueDay, finalStartDay + 1)),
  };
}

/**
 * Finds the window of each row that gives the next dose for a coming trip. A row that serves several
 * doses or trips gets the window that ends first.
 */
export function findTripWindows(
  records: ProfileRecords,
  rows: readonly ScheduleRow[],
  plans: readonly TravelPlan[],
  dataset: Dataset,
  today: CalendarDate,
): Map<ScheduleRow, TripWindow> {
  const windows = new Map<ScheduleRow, TripWindow>();
  for (const plan of plans) {
    if (plan.departure < today || !plan.profileIds.includes(records.profile.id)) continue;
    const context = createPlanContext(records, plan, dataset, today);
    for (const item of context.items) {
      const needsDose = item.isSelected && getLastStartDay(item) < Infinity;
      const row = needsDose && findTripRow(item, plan, rows, dataset);
      if (!row) continue;
      const window = createWindow(row, item, plan, context);
      const earlierWindow = windows.get(row);
      if (!earlierWindow || window.overdueDate < earlierWindow.overdueDate)
        windows.set(row, window);
    }
  }
  return windows;
}
