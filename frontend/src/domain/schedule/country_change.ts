import type { Dataset } from '@/domain/dataset/dataset';
import { type CalendarDate, compareDates } from '@/domain/dates/calendar_date';
import type { ProfileRecords } from '@/domain/records/record_types';
import { groupBy } from '@/domain/utils/group_by';

import { computeSchedule } from './compute_schedule';
import { isOpenStatus } from './item_status';
import { mergeItems } from './schedule_rows';
import type { ItemCategory, Schedule, ScheduleItem, ScheduleRow } from './schedule_types';

export interface CountryChangeDifference {
  added: ScheduleRow[];
  removed: ScheduleRow[];
  reclassified: { row: ScheduleRow; previousCategory: ItemCategory }[];
  /** Doses that keep their category and move to another date. */
  rescheduled: { row: ScheduleRow; previousDueDate: CalendarDate }[];
  keptDoseCount: number;
  /** The schedule in the new country. */
  schedule: Schedule;
}

/**
 * Names each open item by its disease and its position among that disease's open items, so that
 * two countries' items pair up even where they number or name their series differently.
 */
function indexOpenItems({ items }: Schedule): Map<string, ScheduleItem> {
  const openItems = items.filter(({ status }) => isOpenStatus(status));
  const groups = groupBy(openItems, ({ diseaseId, isPregnancy }) => `${diseaseId}/${isPregnancy}`);
  return new Map(
    [...groups].flatMap(([groupKey, group]) =>
      [...group]
        .sort((first, second) => compareDates(first.dueDate, second.dueDate))
        .map((item, index) => [`${groupKey}/${index}`, item] as const),
    ),
  );
}

/**
 * Compares the doses still to come. Logged doses are all kept. A caller that compares several
 * countries passes `previousSchedule`, which has no travel series, to compute it once.
 */
export function diffCountryChange(
  records: ProfileRecords,
  dataset: Dataset,
  today: CalendarDate,
  toCountry: string,
  previousSchedule: Schedule = computeSchedule(records, dataset, today),
): CountryChangeDifference {
  const movedRecords = { ...records, profile: { ...records.profile, country: toCountry } };
  const schedule = computeSchedule(movedRecords, dataset, today);
  const previousItems = indexOpenItems(previousSchedule);
  const nextItems = indexOpenItems(schedule);

  const counterparts = new Map([...nextItems].map(([key, item]) => [item, previousItems.get(key)]));
  const listChangedRows = (
    hasChanged: (item: ScheduleItem, previous: ScheduleItem) => boolean,
  ): { row: ScheduleRow; previous: ScheduleItem }[] => {
    const changedItems = [...counterparts]
      .filter(([item, previous]) => previous && hasChanged(item, previous))
      .map(([item]) => item);
    return mergeItems(changedItems).flatMap((row) => {
      const leadItem = row.items.find(({ category }) => category === row.category);
      const previous = leadItem && counterparts.get(leadItem);
      return previous ? [{ row, previous }] : [];
    });
  };
  const listUnpaired = (items: typeof nextItems, others: typeof nextItems): ScheduleRow[] =>
    mergeItems([...items].filter(([key]) => !others.has(key)).map(([, item]) => item));

  return {
    added: listUnpaired(nextItems, previousItems),
    removed: listUnpaired(previousItems, nextItems),
    reclassified: listChangedRows((item, previous) => item.category !== previous.category).map(
      ({ row, previous }) => ({ row, previousCategory: previous.category }),
    ),
    rescheduled: listChangedRows(
      (item, previous) =>
        item.category === previous.category &&
        item.dueDate !== previous.dueDate &&
        (item.dueDate > today || previous.dueDate > today),
    ).map(({ row, previous }) => ({ row, previousDueDate: previous.dueDate })),
    keptDoseCount: records.doses.length,
    schedule,
  };
}
