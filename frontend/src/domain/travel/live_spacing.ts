import { addDays, type CalendarDate, countDaysBetween } from '@/domain/dates/calendar_date';
import { LIVE_VACCINE_SPACING_DAYS } from '@/domain/schedule/live_vaccines';

import { getPlan } from './dose_plan';
import type { TravelContext } from './travel_context';
import type { Timing, TravelItem } from './travel_types';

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
  const lastStartDate = addDays(timing.plan.lastStartDate, item.leadDays - leadDays);
  return lastStartDate < timing.plan.earliestDate
    ? timing
    : { ...timing, plan: { ...timing.plan, lastStartDate } };
}

/**
 * The timing of a dose whose deadline precedes `sharedDate`, the first day that all live vaccines allow.
 * It is given 28 days before that day, or on it and too late. Undefined for any other dose.
 */
function findSeparateTiming({ timing }: TravelItem, sharedDate: CalendarDate): Timing | undefined {
  if (timing.status !== 'can_complete' || sharedDate <= timing.plan.lastStartDate) return undefined;
  const lastStartDate = addDays(sharedDate, -LIVE_VACCINE_SPACING_DAYS);
  if (lastStartDate > timing.plan.lastStartDate) return undefined;
  const plan = { ...timing.plan, lastStartDate };
  if (plan.earliestDate <= lastStartDate) return { ...timing, plan };
  const readyDate = addDays(plan.readyDate, countDaysBetween(plan.earliestDate, sharedDate));
  return { status: 'too_late', plan: { ...plan, earliestDate: sharedDate, readyDate } };
}

/** Gives the final doses of all injected live vaccines one deadline, so that they share a day. */
export function spaceLiveVaccines(items: TravelItem[], context: TravelContext): TravelItem[] {
  const liveItems = items.filter((item) => isPlannedLiveInjection(item, context));
  const itemsInTime = liveItems.filter(({ timing }) => timing.status === 'can_complete');
  const leadDays = Math.max(0, ...itemsInTime.map((item) => item.leadDays));
  const earliestDates = itemsInTime.flatMap(({ timing }) => getPlan(timing)?.earliestDate ?? []);
  const sharedDate = earliestDates.sort().at(-1) ?? context.today;
  return items.map((item) => {
    if (!liveItems.includes(item)) return item;
    const otherItems = liveItems.filter((other) => other !== item);
    return {
      ...item,
      timing: findSeparateTiming(item, sharedDate) ?? alignDeadline(item, leadDays),
      spacedDiseaseKeys: otherItems.map(({ diseaseKey }) => diseaseKey),
    };
  });
}
