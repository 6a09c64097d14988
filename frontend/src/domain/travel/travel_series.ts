import type { Dataset } from '@/domain/dataset/dataset';
import { type CalendarDate, type DayNumber, toDayNumber } from '@/domain/dates/calendar_date';
import { toLocalDate } from '@/domain/dates/local_time';
import type { ProfileRecords, TravelPlan } from '@/domain/records/record_types';
import { addOptionalDuration } from '@/domain/schedule/engine/rule_limits';
import type { ScheduleRule } from '@/domain/schedule/rule_model';
import type { TravelSeries, TripDeadline } from '@/domain/schedule/schedule_types';

import { assessTraveller } from './assess_traveller';
import { getPlan } from './dose_plan';
import type { SeriesOutline, TravelItem } from './travel_types';

/** A first dose or booster is due this long before the last day to start. */
const DUE_WINDOW_DAYS = 28;

interface PlanContext {
  items: TravelItem[];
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

/** Rules have no absolute dates, so a date becomes the age in days on that date. */
function addDeadline(rule: ScheduleRule, item: TravelItem, context: PlanContext): ScheduleRule {
  const { birthDay, creationDay, departureDay } = context;
  const lastStartDay = getLastStartDay(item);
  if (lastStartDay === Infinity) return rule;

  // A rule can count a dose at a lower age than its regimen offers one.
  const firstDay = Math.max(
    addOptionalDuration(birthDay, item.regimen?.minAge, birthDay),
    addOptionalDuration(birthDay, rule.minAge, birthDay),
  );
  const continuesSeries = rule.minInterval !== undefined && !rule.isBooster;
  const dueDay = continuesSeries ? creationDay : getDueDay(item, context);
  const windowEndDay = lastStartDay >= creationDay ? lastStartDay : departureDay;
  return {
    ...rule,
    minAge: `P${firstDay - birthDay}D`,
    recommendedAge: `P${dueDay - birthDay}D`,
    pastDueAge: `P${windowEndDay + 1 - birthDay}D`,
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

/** Returns no rules if the trip adds nothing to the schedule for `item`. */
function listRules(item: TravelItem, outline: SeriesOutline, context: PlanContext): ScheduleRule[] {
  const { givenRules, remainingRules, lastDoseDate } = outline;
  const [nextRule, ...laterRules] = remainingRules;
  const isStarted = lastDoseDate !== null && toDayNumber(lastDoseDate) >= context.creationDay;
  if (!item.isSelected && !isStarted) return [];

  if (nextRule && context.today <= context.departureDay) {
    return [...givenRules, addDeadline(nextRule, item, context), ...laterRules];
  }
  const primaryRules = remainingRules.filter(({ isBooster }) => !isBooster);
  const isPartlyComplete = item.timing.status === 'covered' && primaryRules.length > 0;
  return isStarted || isPartlyComplete ? [...givenRules, ...primaryRules] : [];
}

/** A pet has one rabies item for each destination. The earliest deadline stands for them all. */
function isFirstOfDisease(item: TravelItem, items: TravelItem[]): boolean {
  const [firstItem] = items
    .filter(({ diseaseKey, outline }) => outline && diseaseKey === item.diseaseKey)
    .sort((first, second) => getLastStartDay(first) - getLastStartDay(second));
  return item === firstItem;
}

function listPlanSeries(
  records: ProfileRecords,
  plan: TravelPlan,
  dataset: Dataset,
  today: CalendarDate,
): TravelSeries[] {
  const items = assessTraveller(records, plan, dataset, today);
  const context: PlanContext = {
    items,
    birthDay: toDayNumber(records.profile.birthDate),
    creationDay: toDayNumber(toLocalDate(Date.parse(plan.createdAt))),
    departureDay: toDayNumber(plan.departure),
    today: toDayNumber(today),
  };
  return items.flatMap((item) => {
    const { outline, scheduleSource, diseaseIds, vaccineId } = item;
    if (!outline || !scheduleSource || !isFirstOfDisease(item, items)) return [];
    const rules = listRules(item, outline, context);
    // The engine finds a source by id, and each vaccine of a trip has its own.
    const source = { ...(item.reasons[0]?.source ?? scheduleSource), id: `${plan.id}/${item.key}` };
    const series = { diseaseIds, vaccineId, rules, sourceId: source.id };
    const deadlines = listDeadlines(item, context.departureDay);
    return rules.length > 0 ? [{ tripId: plan.id, series, source, deadlines }] : [];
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
    .flatMap((plan) => listPlanSeries(records, plan, dataset, today));
}
