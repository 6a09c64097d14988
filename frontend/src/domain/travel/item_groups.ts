import type { CalendarDate } from '@/domain/dates/calendar_date';

import type { TravelItem } from './travel_types';

/** In display order. `optional` holds the items that depend on the trip and are not opted in to. */
export const ITEM_GROUPS = [
  'can_complete',
  'too_late',
  'ask_doctor',
  'too_young',
  'unknown',
  'optional',
  'not_required',
  'covered',
] as const;

export type ItemGroup = (typeof ITEM_GROUPS)[number];

export function getItemGroup({ isSelected, timing }: TravelItem): ItemGroup {
  return isSelected || timing.status === 'covered' ? timing.status : 'optional';
}

/** The earliest last day to start among the selected items that can be completed. */
export function findNextDeadline(items: readonly TravelItem[]): CalendarDate | undefined {
  const deadlines = items.flatMap(({ isSelected, timing }) =>
    isSelected && timing.status === 'can_complete' ? [timing.plan.lastStartDate] : [],
  );
  return deadlines.sort()[0];
}
