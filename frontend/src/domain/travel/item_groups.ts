import { type CalendarDate, compareDates } from '@/domain/dates/calendar_date';
import { groupBy } from '@/domain/utils/group_by';

import { getPlan } from './dose_plan';
import type { TravelItem } from './travel_types';

/** In display order. `optional` holds the items that depend on the trip and are not opted in to. */
export const ITEM_GROUPS = [
  'can_complete',
  'too_late',
  'ask_doctor',
  'too_young',
  'in_progress',
  'unknown',
  'optional',
  'not_required',
  'covered',
] as const;

type ItemGroup = (typeof ITEM_GROUPS)[number];

function getItemGroup({ isSelected, timing }: TravelItem): ItemGroup {
  return isSelected || timing.status === 'covered' ? timing.status : 'optional';
}

function compareItems(first: TravelItem, second: TravelItem): number {
  const [firstPlan, secondPlan] = [getPlan(first.timing), getPlan(second.timing)];
  return (
    Number(second.level === 'required') - Number(first.level === 'required') ||
    (firstPlan && secondPlan ? compareDates(firstPlan.lastStartDate, secondPlan.lastStartDate) : 0)
  );
}

/** Within a group, required items come first and then the earliest deadlines. */
export function groupItems(items: readonly TravelItem[]): Map<string, TravelItem[]> {
  const groups = [...groupBy(items, getItemGroup)];
  return new Map(groups.map(([group, members]) => [group, members.sort(compareItems)]));
}

/** The earliest last day to start among the selected items that can be completed. */
export function findNextDeadline(items: readonly TravelItem[]): CalendarDate | undefined {
  const deadlines = items.flatMap(({ isSelected, timing }) =>
    isSelected && timing.status === 'can_complete' ? [timing.plan.lastStartDate] : [],
  );
  return deadlines.sort()[0];
}
