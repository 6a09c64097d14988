import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import { addDays, type CalendarDate, compareDates } from '@/domain/dates/calendar_date';

import { mergeWarnings } from './dose_evaluations';
import { groupBy } from './group_by';
import type { ItemCategory, ScheduleCounts, ScheduleItem, ScheduleRow } from './schedule_types';

const DUE_SOON_DAYS = 30;

/** A row takes the first of these that one of its items has. */
const CATEGORY_PRECEDENCE: readonly ItemCategory[] = ['required', 'catch_up', 'recommended'];

/** The most frequent number, and the lowest of several: the one a vaccination card shows. */
export function selectDoseNumber(doseNumbers: readonly number[]): number {
  const countOccurrences = (value: number): number =>
    doseNumbers.filter((doseNumber) => doseNumber === value).length;
  const [selected] = [...new Set(doseNumbers)].sort(
    (first, second) => countOccurrences(second) - countOccurrences(first) || first - second,
  );
  return selected ?? 1;
}

/** Doses that are due or overdue are all given today, whichever day each became due. */
function getMergeKey(item: ScheduleItem): string {
  if (item.doseId !== null) return item.doseId;
  const date = item.status === 'due' || item.status === 'overdue' ? '' : item.dueDate;
  return `${item.vaccineId}/${item.status}/${date}/${item.skip?.reason}`;
}

function selectEarliest(dates: readonly (CalendarDate | null)[]): CalendarDate | null {
  return dates.filter((date) => date !== null).sort()[0] ?? null;
}

function createRow(items: [ScheduleItem, ...ScheduleItem[]]): ScheduleRow {
  const [firstItem] = items;
  const doseNumber = selectDoseNumber(items.map((item) => item.doseNumber));
  const leadItem = items.find((item) => item.doseNumber === doseNumber) ?? firstItem;
  const { diseaseId, skipTarget, skip, ...entry } = leadItem;
  if (items.length === 1) return { ...entry, diseaseIds: [diseaseId], items };

  const findValue = <Key extends keyof ScheduleItem>(key: Key): ScheduleItem[Key] =>
    items.find((item) => item[key])?.[key] ?? leadItem[key];
  return {
    ...entry,
    key: firstItem.key,
    diseaseIds: items.map((item) => item.diseaseId),
    items,
    category:
      CATEGORY_PRECEDENCE.find((category) => items.some((item) => item.category === category)) ??
      leadItem.category,
    requirement: findValue('requirement'),
    earliestDate:
      items
        .map((item) => item.earliestDate)
        .sort()
        .at(-1) ?? entry.earliestDate,
    lastAllowedDate: selectEarliest(items.map((item) => item.lastAllowedDate)),
    isPregnancy: findValue('isPregnancy'),
    isProjected: items.every((item) => item.isProjected),
    severeReactionDoseId: findValue('severeReactionDoseId'),
    repeatReason: findValue('repeatReason'),
    warning: mergeWarnings(items.map((item) => item.warning)),
  };
}

function getSortDate(row: ScheduleRow): CalendarDate {
  return row.dateGiven ?? row.dueDate;
}

/** Merges the items that are given as one vaccine. `items` are in the display order of diseases. */
export function mergeItems(items: readonly ScheduleItem[]): ScheduleRow[] {
  return [...groupBy(items, getMergeKey).values()]
    .map(createRow)
    .sort((first, second) => compareDates(getSortDate(first), getSortDate(second)));
}

/** A row that needs medical advice first is neither overdue nor due. */
export function countRows(
  rows: readonly ScheduleRow[],
  catalogue: Catalogue,
  today: CalendarDate,
): ScheduleCounts {
  const lastDueDate = addDays(today, DUE_SOON_DAYS);
  const counts = { overdue: 0, dueSoon: 0, completed: 0, completedAntibodies: 0 };
  for (const { status, dueDate, vaccineId, askDoctorReason } of rows) {
    if (status === 'skipped' || askDoctorReason) continue;
    if (status === 'completed') {
      const isAntibody = vaccineId !== null && findVaccine(catalogue, vaccineId)?.isAntibody;
      counts[isAntibody ? 'completedAntibodies' : 'completed'] += 1;
    } else if (status === 'overdue') {
      counts.overdue += 1;
    } else if (dueDate <= lastDueDate) {
      counts.dueSoon += 1;
    }
  }
  return counts;
}
