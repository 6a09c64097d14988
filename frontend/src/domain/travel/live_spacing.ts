import { addDays, type CalendarDate, countDaysBetween } from '@/domain/dates/calendar_date';
import { LIVE_VACCINE_SPACING_DAYS } from '@/domain/schedule/live_vaccines';

import { getPlan } from './dose_plan';
import type { TravelContext } from './travel_context';
import type { DosePlan, Timing, TravelItem } from './travel_types';
import { compareLevels } from './trip_goals';

function isPlannedLiveInjection(item: TravelItem, { subject }: TravelContext): boolean {
  return (
    item.isSelected &&
    item.timing.status !== 'ask_doctor' &&
    !!getPlan(item.timing)?.remainingDoseCount &&
    subject.needsLiveSpacing(item.vaccineId)
  );
}

/** Brings a deadline forward so that the final dose falls `leadDays` before departure. */
function alignDeadline(item: TravelItem, leadDays: number): TravelItem['timing'] {
  const { timing } = item;
  if (timing.status !== 'can_complete') return timing;
  const lastStartDate = addDays(timing.plan.lastStartDate, Math.min(item.leadDays - leadDays, 0));
  return lastStartDate < timing.plan.earliestDate
    ? timing
    : { ...timing, plan: { ...timing.plan, lastStartDate } };
}

/** Delays the next dose of `plan` to `earliestDate`, which is after its last day to start. */
function createLateTiming(plan: DosePlan, earliestDate: CalendarDate): Timing {
  const readyDate = addDays(plan.readyDate, countDaysBetween(plan.earliestDate, earliestDate));
  return { status: 'too_late', plan: { ...plan, earliestDate, readyDate } };
}

/**
 * The timing of `item` if it shares no possible day with `other` and has to give way to it. The higher
 * level keeps its dates, and on a tie the earlier dose does. Undefined if the timing stands.
 */
function findConflictTiming({ timing, level }: TravelItem, other: TravelItem): Timing | undefined {
  const otherPlan = getPlan(other.timing);
  const levelOrder = compareLevels(other.level, level);
  if (timing.status !== 'can_complete' || !otherPlan || levelOrder > 0) return undefined;
  const { plan } = timing;

  if (other.timing.status === 'can_complete' && otherPlan.lastStartDate < plan.earliestDate) {
    const earliestDate = addDays(otherPlan.earliestDate, LIVE_VACCINE_SPACING_DAYS);
    return earliestDate > plan.lastStartDate ? createLateTiming(plan, earliestDate) : undefined;
  }
  const lastStartDate = addDays(otherPlan.earliestDate, -LIVE_VACCINE_SPACING_DAYS);
  const isTooClose =
    lastStartDate < plan.lastStartDate && plan.lastStartDate < otherPlan.earliestDate;
  if (levelOrder === 0 || !isTooClose) return undefined;
  return plan.earliestDate <= lastStartDate
    ? { ...timing, plan: { ...plan, lastStartDate } }
    : createLateTiming({ ...plan, lastStartDate }, otherPlan.earliestDate);
}

/** Gives the final doses of all injected live vaccines one deadline, so that they share a day. */
export function spaceLiveVaccines(items: TravelItem[], context: TravelContext): TravelItem[] {
  const liveItems = items.filter((item) => isPlannedLiveInjection(item, context));
  const itemsInTime = liveItems.filter(({ timing }) => timing.status === 'can_complete');
  const earliestDates = itemsInTime.flatMap(({ timing }) => getPlan(timing)?.earliestDate ?? []);
  // The shared deadline is not before the first day that every vaccine allows.
  const leadDays = Math.min(
    Math.max(0, ...itemsInTime.map((item) => item.leadDays)),
    ...earliestDates.map((date) => countDaysBetween(date, context.trip.departure)),
  );
  return items.map((item) => {
    if (!liveItems.includes(item)) return item;
    const otherItems = liveItems.filter((other) => other !== item);
    const [conflictTiming] = otherItems.flatMap((other) => findConflictTiming(item, other) ?? []);
    return {
      ...item,
      timing: conflictTiming ?? alignDeadline(item, leadDays),
      spacedDiseaseKeys: otherItems.map(({ diseaseKey }) => diseaseKey),
    };
  });
}
