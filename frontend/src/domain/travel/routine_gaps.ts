import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import {
  compareDates,
  countDaysBetween,
  type DayNumber,
  toDayNumber,
} from '@/domain/dates/calendar_date';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { PRIMARY_DOSE_COUNT } from '@/domain/schedule/engine/rule_limits';
import { isOpenStatus } from '@/domain/schedule/item_status';
import type { CountrySchedule } from '@/domain/schedule/rule_model';
import { selectRules } from '@/domain/schedule/rule_selection';
import type { Schedule, ScheduleItem } from '@/domain/schedule/schedule_types';

import { createCoveredTiming, createPlannedTiming } from './dose_plan';
import type { TravelContext } from './travel_context';
import type { Timing, TravelItem } from './travel_types';

export type RoutineStatus = Pick<
  TravelItem,
  'timing' | 'givenDoseCount' | 'reliesOnReportedDose' | 'scheduleSource'
> & {
  vaccineId: string | null;
};

/** The national schedule against `diseaseIds` alone, which is several times faster than the whole. */
export function computeRoutineSchedule(diseaseIds: string[], context: TravelContext): Schedule {
  const { records, dataset, today } = context;
  const { rules } = selectRules(dataset, records.profile);
  const series = rules.series.flatMap((each) => {
    const routineIds = each.diseaseIds.filter((diseaseId) => diseaseIds.includes(diseaseId));
    return routineIds.length > 0 ? [{ ...each, diseaseIds: routineIds }] : [];
  });
  const getCountrySchedule = (): CountrySchedule => ({ ...rules, series });
  return computeSchedule(records, { ...dataset, getCountrySchedule }, today);
}

interface Combinations {
  /** In ascending order. */
  days: DayNumber[];
  /** True if the first day moves daily: that dose is already due, or counts from one that is. */
  isMoving: boolean;
}

/** Finds the open national doses that cover `diseaseIds` and others too. */
export function findCombinations(
  diseaseIds: string[],
  context: TravelContext,
): Combinations | undefined {
  const { records, dataset, subject, today } = context;
  const listCombinedIds = (vaccineId: string | null): string[] => {
    const coveredIds = findVaccine(dataset.getCatalogue(), vaccineId)?.diseaseIds ?? [];
    const isCombination =
      coveredIds.length > diseaseIds.length && diseaseIds.every((id) => coveredIds.includes(id));
    return isCombination ? coveredIds : [];
  };
  const { rules } = selectRules(dataset, records.profile);
  const combinedIds = rules.series.flatMap(({ vaccineId }) => listCombinedIds(vaccineId));
  if (combinedIds.length === 0) return undefined;
  const openRows = computeRoutineSchedule(combinedIds, context).rows.filter(({ status }) =>
    isOpenStatus(status),
  );
  const rows = openRows.filter(({ vaccineId }) => listCombinedIds(vaccineId).length > 0);
  const [firstRow] = rows;
  if (!firstRow) return undefined;
  const followsDueDose =
    firstRow.isProjected &&
    firstRow.dueReason.code !== 'age' &&
    openRows.some(({ dueDate }) => dueDate <= today);
  return {
    days: rows.map(({ dueDate }) => Math.max(toDayNumber(dueDate), subject.today)),
    isMoving: firstRow.dueDate <= today || followsDueDose,
  };
}

/** The doses due by departure and, for a child who is behind, the rest of the backlog. */
function listGapItems(
  nextItem: ScheduleItem,
  openItems: ScheduleItem[],
  { trip }: TravelContext,
): ScheduleItem[] {
  const isBehind = nextItem.status === 'overdue';
  const trackItems = openItems.filter(
    ({ skipTarget }) => skipTarget.occurrence === nextItem.skipTarget.occurrence,
  );
  const endIndex = trackItems.findIndex(
    (item) =>
      item.dueDate > trip.departure &&
      (!isBehind || item.isBooster || item.dueReason.code === 'age'),
  );
  return endIndex === -1 ? trackItems : trackItems.slice(0, endIndex);
}

function planGap(
  nextItem: ScheduleItem,
  gapItems: ScheduleItem[],
  leadDays: number,
  { subject, today, departureDay }: TravelContext,
): Timing {
  const startDate = nextItem.dueDate > today ? nextItem.dueDate : today;
  const lastDueDate = gapItems.at(-1)?.dueDate ?? startDate;
  const dayCount = Math.max(countDaysBetween(startDate, lastDueDate), 0) + leadDays;
  const earliestDay = Math.max(subject.today, toDayNumber(nextItem.earliestDate));
  const birthDoseEndDate = nextItem.doseNumber === 0 ? nextItem.supersededDate : null;
  const lastAllowedDay = birthDoseEndDate ? toDayNumber(birthDoseEndDate) - 1 : Infinity;
  const timing = createPlannedTiming(
    {
      remainingDoseCount: gapItems.length,
      earliestDay,
      lastStartDay: Math.min(departureDay - dayCount, lastAllowedDay),
      readyDay: earliestDay + dayCount,
    },
    departureDay,
  );
  const reason = nextItem.askDoctorReason;
  return reason ? { status: 'ask_doctor', plan: timing.plan, reason } : timing;
}

/**
 * Judges a child's routine vaccine by the national `schedule`.
 * Returns undefined if that has no dose against `diseaseId` that is given or due by departure.
 */
export function assessRoutineStatus(
  diseaseId: string,
  leadDays: number,
  schedule: Schedule,
  context: TravelContext,
): RoutineStatus | undefined {
  const items = schedule.items.filter((item) => item.diseaseId === diseaseId && !item.isPregnancy);
  const givenItems = items.filter(({ status }) => status === 'completed');
  const openItems = items
    .filter(({ status }) => isOpenStatus(status))
    .sort((first, second) => compareDates(first.dueDate, second.dueDate));
  const [nextItem] = openItems;
  const shared = {
    givenDoseCount: givenItems.length,
    reliesOnReportedDose: givenItems.at(-1)?.isReported ?? false,
    scheduleSource: items[0]?.source ?? null,
    vaccineId: nextItem?.vaccineId ?? null,
  };

  if (nextItem && nextItem.dueDate <= context.trip.departure) {
    const gapItems = listGapItems(nextItem, openItems, context);
    return { ...shared, timing: planGap(nextItem, gapItems, leadDays, context) };
  }
  if (givenItems.length === 0) return undefined;
  if (nextItem && givenItems.every(({ doseNumber }) => doseNumber < PRIMARY_DOSE_COUNT)) {
    return { ...shared, timing: { status: 'in_progress', nextDoseDate: nextItem.dueDate } };
  }
  return {
    ...shared,
    timing: createCoveredTiming(nextItem ? toDayNumber(nextItem.dueDate) : Infinity),
  };
}
