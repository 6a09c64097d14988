import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  toDayNumber,
} from '@/domain/dates/calendar_date';
import type { Duration } from '@/domain/dates/duration';
import { toLocalDate } from '@/domain/dates/local_time';
import type { Dataset } from '@/domain/dataset/dataset';
import type { ProfileRecords, TravelPlan } from '@/domain/records/record_types';
import type { ScheduleRule } from '@/domain/schedule/rule_model';
import type { TravelSeries } from '@/domain/schedule/schedule_types';

import { assessTraveller } from './assess_traveller';
import { getPlan } from './dose_plan';
import type { DosePlan, SeriesOutline, TravelItem } from './travel_types';

/** A first dose or booster is due this long before the last day to start. */
const DUE_WINDOW_DAYS = 28;

interface PlanDates {
  birthDate: CalendarDate;
  createdOn: CalendarDate;
  departure: CalendarDate;
  today: CalendarDate;
}

/** The engine has no absolute dates, so a deadline becomes the age in days on that date. */
function addDeadline(rule: ScheduleRule, plan: DosePlan, dates: PlanDates): ScheduleRule {
  const { birthDate, createdOn, departure } = dates;
  const toAge = (date: CalendarDate): Duration => `P${countDaysBetween(birthDate, date)}D`;
  const wasInTime = plan.lastStartDate >= createdOn;
  const windowStart = addDays(plan.lastStartDate, -DUE_WINDOW_DAYS);
  const continuesSeries = rule.minInterval !== undefined && !rule.isBooster;
  return {
    ...rule,
    recommendedAge: toAge(continuesSeries || windowStart < createdOn ? createdOn : windowStart),
    pastDueAge: toAge(addDays(wasInTime ? plan.lastStartDate : departure, 1)),
  };
}

/** Returns no rules if the trip adds nothing to the schedule for `item`. */
function listRules(item: TravelItem, outline: SeriesOutline, dates: PlanDates): ScheduleRule[] {
  const { givenRules, remainingRules, lastDoseDate } = outline;
  const [nextRule, ...laterRules] = remainingRules;
  const plan = getPlan(item.timing);
  const isStartedForTrip = lastDoseDate !== null && lastDoseDate >= dates.createdOn;
  const isBeforeDeparture = dates.today <= dates.departure;

  if (isBeforeDeparture && (item.isSelected || isStartedForTrip) && nextRule) {
    const needsDeadline = plan && plan.remainingDoseCount > 0;
    const firstRule = needsDeadline ? addDeadline(nextRule, plan, dates) : nextRule;
    return [...givenRules, firstRule, ...laterRules];
  }
  const isCovering = item.isSelected && item.timing.status === 'covered' && nextRule;
  const primaryRules = remainingRules.filter(({ isBooster }) => !isBooster);
  return isStartedForTrip || isCovering ? [...givenRules, ...primaryRules] : [];
}

function getLastStartDay({ timing }: TravelItem): number {
  const plan = getPlan(timing);
  return plan ? toDayNumber(plan.lastStartDate) : 0;
}

/** A pet has one rabies item for each destination. The earliest deadline stands for them all. */
function listScheduledItems(items: TravelItem[]): TravelItem[] {
  const outlined = items
    .filter(({ outline }) => outline)
    .sort((first, second) => getLastStartDay(first) - getLastStartDay(second));
  return outlined.filter(
    (item) => item === outlined.find(({ diseaseKey }) => diseaseKey === item.diseaseKey),
  );
}

function listPlanSeries(
  records: ProfileRecords,
  plan: TravelPlan,
  dataset: Dataset,
  today: CalendarDate,
): TravelSeries[] {
  const dates: PlanDates = {
    birthDate: records.profile.birthDate,
    createdOn: toLocalDate(Date.parse(plan.createdAt)),
    departure: plan.departure,
    today,
  };
  return listScheduledItems(assessTraveller(records, plan, dataset, today)).flatMap((item) => {
    const { outline, scheduleSource, diseaseIds, vaccineId } = item;
    const rules = outline ? listRules(item, outline, dates) : [];
    if (!scheduleSource || rules.length === 0) return [];
    // The engine finds a source by id, and each vaccine of a trip has its own.
    const source = { ...(item.reasons[0]?.source ?? scheduleSource), id: `${plan.id}/${item.key}` };
    const series = { diseaseIds, vaccineId, rules, sourceId: source.id };
    return [{ tripId: plan.id, series, source }];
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
