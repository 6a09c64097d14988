import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Dataset } from '@/domain/dataset/dataset';
import {
  type CalendarDate,
  type DayNumber,
  toCalendarDate,
  toDayNumber,
} from '@/domain/dates/calendar_date';
import { toLocalDate } from '@/domain/dates/local_time';
import type { ProfileRecords, TravelPlan } from '@/domain/records/record_types';
import { addOptionalDuration } from '@/domain/schedule/engine/rule_limits';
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

  // A rule can count a dose at a lower age than its regimen offers one.
  const firstDay = Math.max(
    addOptionalDuration(birthDay, item.regimen?.minAge, birthDay),
    addOptionalDuration(birthDay, rule.minAge, birthDay),
  );
  const continuesSeries = rule.minInterval !== undefined && !rule.isBooster;
  const dueDay = continuesSeries ? creationDay : getDueDay(item, context);
  return {
    ...rule,
    minAge: `P${firstDay - birthDay}D`,
    recommendedAge: `P${dueDay - birthDay}D`,
    pastDueAge: `P${getOverdueDay(item, context) - birthDay}D`,
  };
}

/** The national schedule makes the trip's doses needless if it meets one of these. */
function listDeadlines({ timing, leadDays }: TravelItem, departureDay: DayNumber): TripDeadline[] {
  if (timing.status !== 'can_complete') return [];
  const { lastStartDate, remainingDoseCount } = timing.plan;
  const firstDeadline = { doseCount: 1, lastDay: toDayNumber(lastStartDate) };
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
    const deadlines = listDeadlines(item, context.departureDay);
    // The diseases of one vaccine can differ in their histories: MenACWY after MenA.
    return diseaseIds.flatMap((diseaseId) => {
      const rules = [...outline.listGivenRules(diseaseId), ...openRules];
      const series = { diseaseIds: [diseaseId], vaccineId, rules, sourceId: source.id };
      return rules.length > 0 ? [{ tripId: plan.id, series, source, deadlines }] : [];
    });
  });
}

/**
 * The series that saved trips add to a profile's schedule. After departure only the series that
 * have been started remain.
 */
export function listTravelSeries(
  records: ProfileRecords,
  plans: readonly TravelPlan[],
  dataset: Dataset,
  today: CalendarDate,
): TravelSeries[] {
  return plans
    .filter(({ profileIds }) => profileIds.includes(records.profile.id))
    .flatMap((plan) => listPlanSeries(plan, createPlanContext(records, plan, dataset, today)));
}

/**
 * Finds, for each dose that a coming trip needs, the national row that gives it and is already due.
 * A row that serves several doses or trips gets the window that ends first.
 */
export function findTripWindows(
  records: ProfileRecords,
  rows: readonly ScheduleRow[],
  plans: readonly TravelPlan[],
  dataset: Dataset,
  today: CalendarDate,
): Map<ScheduleRow, TripWindow> {
  const findNextRow = ({ diseaseIds: [diseaseId = ''] }: TravelItem): ScheduleRow | undefined =>
    rows.find(({ status, vaccineId, diseaseIds }) => {
      const coveredIds = findVaccine(dataset.getCatalogue(), vaccineId)?.diseaseIds ?? diseaseIds;
      return isOpenStatus(status) && coveredIds.includes(diseaseId);
    });

  const windows = new Map<ScheduleRow, TripWindow>();
  for (const plan of plans) {
    if (plan.departure < today || !plan.profileIds.includes(records.profile.id)) continue;
    const context = createPlanContext(records, plan, dataset, today);
    for (const item of context.items) {
      const row = item.isSelected && getLastStartDay(item) < Infinity && findNextRow(item);
      if (!row || row.category === 'travel' || row.status === 'upcoming') continue;
      const overdueDate = toCalendarDate(getOverdueDay(item, context));
      const earlierWindow = windows.get(row);
      if (earlierWindow && earlierWindow.overdueDate <= overdueDate) continue;
      const dueDay = Math.max(getDueDay(item, context), toDayNumber(row.dueDate));
      const key = `${row.key}/${plan.id}/${plan.departure}`;
      windows.set(row, { key, dueDate: toCalendarDate(dueDay), overdueDate });
    }
  }
  return windows;
}
