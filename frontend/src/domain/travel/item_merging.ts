import type { TravelItem } from './travel_types';

/**
 * Plans the next dose of `item` so that it serves a selected item against the same disease too. It
 * takes an earlier deadline, such as a primary series' for a certificate, and waits for a later
 * minimum age if both deadlines allow.
 */
function shareNextDose(item: TravelItem, other: TravelItem): TravelItem {
  const { timing } = item;
  const { isSelected, outline: otherOutline, timing: otherTiming } = other;
  if (timing.status !== 'can_complete' || otherTiming.status !== 'can_complete') return item;
  const { plan } = timing;
  const { plan: otherPlan } = otherTiming;
  if (!isSelected || !otherOutline || otherPlan.earliestDate > plan.lastStartDate) return item;

  const isOtherEarlier = otherPlan.lastStartDate < plan.lastStartDate;
  const canOtherWait = plan.earliestDate <= otherPlan.lastStartDate;
  const setsEarliestDate = !canOtherWait || otherPlan.earliestDate > plan.earliestDate;
  if (!isOtherEarlier && !setsEarliestDate) return item;

  const { earliestDate } = setsEarliestDate ? otherPlan : plan;
  const { lastStartDate } = isOtherEarlier ? otherPlan : plan;
  const firstDay = setsEarliestDate ? otherOutline.firstDay : item.outline?.firstDay;
  return {
    ...item,
    outline: { ...otherOutline, firstDay },
    timing: { ...timing, plan: { ...plan, earliestDate, lastStartDate } },
  };
}

/** Of one disease's items, the most important that the traveller can act on, with all the reasons. */
export function mergeItems(items: [TravelItem, ...TravelItem[]]): TravelItem {
  const unmetItems = items.filter(({ timing }) => timing.status !== 'covered');
  const item =
    unmetItems.find(({ timing }) => timing.status !== 'in_progress') ?? unmetItems[0] ?? items[0];
  const otherItems = items.filter((other) => other !== item);
  const reasons = [item, ...otherItems].flatMap((each) => each.reasons);
  return { ...otherItems.reduce(shareNextDose, item), reasons };
}
