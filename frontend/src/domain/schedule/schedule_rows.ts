import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import { addDays, type CalendarDate, compareDates } from '@/domain/dates/calendar_date';
import { groupBy } from '@/domain/utils/group_by';

import { mergeWarnings } from './dose_evaluations';
import type { ItemCategory, ScheduleCounts, ScheduleItem, ScheduleRow } from './schedule_types';

export const DUE_SOON_DAYS = 30;

/** A row takes the category of lowest rank among its items. */
const CATEGORY_RANKS: Record<ItemCategory, number> = {
  required: 0,
  catch_up: 1,
  recommended: 2,
  travel: 3,
};

/** The most frequent number, and the lowest of several: the one a vaccination card shows. */
export function selectDoseNumber(doseNumbers: readonly number[]): number {
  const countOccurrences = (value: number): number =>
    doseNumbers.filter((doseNumber) => doseNumber === value).length;
  const [selected] = [...new Set(doseNumbers)].sort(
    (first, second) => countOccurrences(second) - countOccurrences(first) || first - second,
  );
  return selected ?? 1;
}

function getMergeKey({ doseId, vaccineId, plannedDate, dueDate, skip }: ScheduleItem): string {
  return doseId ?? `${vaccineId}/${plannedDate ?? dueDate}/${skip?.reason}`;
}

/** Lists the fields because an object spread takes several times as long without a JIT compiler. */
function createSingleRow(item: ScheduleItem): ScheduleRow {
  return {
    key: item.key,
    vaccineId: item.vaccineId,
    doseNumber: item.doseNumber,
    doseCount: item.doseCount,
    isBooster: item.isBooster,
    isSeasonal: item.isSeasonal,
    isPregnancy: item.isPregnancy,
    status: item.status,
    category: item.category,
    requirement: item.requirement,
    dueDate: item.dueDate,
    windowEnd: item.windowEnd,
    overdueDate: item.overdueDate,
    earliestDate: item.earliestDate,
    lastAllowedDate: item.lastAllowedDate,
    dueReason: item.dueReason,
    source: item.source,
    isProjected: item.isProjected,
    isNoRecord: item.isNoRecord,
    askDoctorReason: item.askDoctorReason,
    severeReactionDoseId: item.severeReactionDoseId,
    repeatReason: item.repeatReason,
    doseId: item.doseId,
    dateGiven: item.dateGiven,
    isReported: item.isReported,
    warning: item.warning,
    diseaseIds: [item.diseaseId],
    items: [item],
  };
}

/** A row shows one item, an overdue one if it has any, with the limits and cautions of them all. */
function createRow(items: [ScheduleItem, ...ScheduleItem[]]): ScheduleRow {
  const [firstItem] = items;
  if (items.length === 1) return createSingleRow(firstItem);

  const overdueItems = items.filter(({ status }) => status === 'overdue');
  const leadItems =
    overdueItems.length > 0 ? overdueItems : items.filter(({ isCovered }) => !isCovered);
  const doseNumber = selectDoseNumber(leadItems.map((item) => item.doseNumber));
  const row = createSingleRow(
    leadItems.find((item) => item.doseNumber === doseNumber) ?? firstItem,
  );
  row.key = firstItem.key;
  row.items = items;
  row.diseaseIds = items.map(({ diseaseId }) => diseaseId);
  row.warning = mergeWarnings(items.map(({ warning }) => warning));
  for (const item of items) {
    if (CATEGORY_RANKS[item.category] < CATEGORY_RANKS[row.category]) row.category = item.category;
    if (item.earliestDate > row.earliestDate) row.earliestDate = item.earliestDate;
    if (
      item.lastAllowedDate &&
      (!row.lastAllowedDate || item.lastAllowedDate < row.lastAllowedDate)
    ) {
      row.lastAllowedDate = item.lastAllowedDate;
    }
    row.requirement ??= item.requirement;
    row.severeReactionDoseId ??= item.severeReactionDoseId;
    row.repeatReason ??= item.repeatReason;
    row.isPregnancy ||= item.isPregnancy;
    row.isProjected &&= item.isProjected || item.isCovered;
    if (row.status === 'upcoming') row.isNoRecord &&= item.isNoRecord;
  }
  return row;
}

export function getRowDate(row: ScheduleRow): CalendarDate {
  return row.dateGiven ?? row.dueDate;
}

/** Merges the items that are given as one vaccine. `items` are in the display order of diseases. */
export function mergeItems(items: readonly ScheduleItem[]): ScheduleRow[] {
  return [...groupBy(items, getMergeKey).values()]
    .map(createRow)
    .sort((first, second) => compareDates(getRowDate(first), getRowDate(second)));
}

/** A row that needs medical advice first is neither overdue nor due. */
export function countRows(
  rows: readonly ScheduleRow[],
  catalogue: Catalogue,
  today: CalendarDate,
): ScheduleCounts {
  const lastDueDate = addDays(today, DUE_SOON_DAYS);
  const counts = { overdue: 0, dueSoon: 0, completed: 0, completedAntibodies: 0 };
  for (const { status, dueDate, vaccineId, askDoctorReason, isNoRecord } of rows) {
    if (status === 'skipped' || askDoctorReason) continue;
    if (status === 'completed') {
      const isAntibody = findVaccine(catalogue, vaccineId)?.isAntibody;
      counts[isAntibody ? 'completedAntibodies' : 'completed'] += 1;
    } else if (status === 'overdue') {
      counts.overdue += 1;
    } else if (dueDate <= lastDueDate && !isNoRecord) {
      counts.dueSoon += 1;
    }
  }
  return counts;
}
