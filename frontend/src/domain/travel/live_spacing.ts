import { addDays } from '@/domain/dates/calendar_date';

import { getPlan } from './dose_plan';
import type { TravelContext } from './travel_context';
import type { TravelItem } from './travel_types';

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

/** Gives the final doses of all injected live vaccines one deadline, so that they share a day. */
export function spaceLiveVaccines(items: TravelItem[], context: TravelContext): TravelItem[] {
  const liveItems = items.filter((item) => isPlannedLiveInjection(item, context));
  const itemsInTime = liveItems.filter(({ timing }) => timing.status === 'can_complete');
  const leadDays = Math.max(0, ...itemsInTime.map((item) => item.leadDays));
  return items.map((item) => {
    if (!liveItems.includes(item)) return item;
    const otherItems = liveItems.filter((other) => other !== item);
    return {
      ...item,
      timing: alignDeadline(item, leadDays),
      spacedDiseaseKeys: otherItems.map(({ diseaseKey }) => diseaseKey),
    };
  });
}
