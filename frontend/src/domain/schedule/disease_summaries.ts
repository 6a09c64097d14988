import { sortDiseaseIds } from '@/domain/catalogue/catalogue_lookup';
import { compareDates, toCalendarDate } from '@/domain/dates/calendar_date';
import { groupBy } from '@/domain/utils/group_by';

import type { HistoryDose } from './engine/engine_types';
import { groupDosesByDisease } from './engine/subject';
import { findCohortImmunity, isImmunityConfirmed } from './exemptions';
import { isOpenStatus } from './item_status';
import type { ItemContext } from './schedule_items';
import type { DiseaseStatus, DiseaseSummary, ScheduleItem } from './schedule_types';
import { hasHadDisease } from './skips';

function isImmune({ rules, records }: ItemContext, diseaseId: string): boolean {
  const immunity = findCohortImmunity(rules, records.profile, diseaseId);
  return (
    (immunity !== undefined && isImmunityConfirmed(immunity, records.profile)) ||
    hasHadDisease(records.skips, diseaseId)
  );
}

function getDiseaseStatus(
  summary: Omit<DiseaseSummary, 'status'>,
  isSeriesComplete: boolean,
): DiseaseStatus {
  const { nextItem, items, doseIds, reportedDoseCount } = summary;
  if (nextItem?.status === 'overdue' || nextItem?.status === 'due') return nextItem.status;
  if (nextItem) return doseIds.length + reportedDoseCount > 0 ? 'up_to_date' : 'not_started';
  if (items.some(({ status }) => status === 'skipped')) return 'skipped';
  return isSeriesComplete ? 'complete' : 'not_scheduled';
}

function findNextItem(items: readonly ScheduleItem[]): ScheduleItem | null {
  const openItems = items.filter(({ status }) => isOpenStatus(status));
  const [earliest] = openItems.sort(
    (first, second) =>
      Number(first.isProjected) - Number(second.isProjected) ||
      compareDates(first.dueDate, second.dueDate),
  );
  return openItems.find(({ status }) => status === 'overdue') ?? earliest ?? null;
}

export function summarizeDiseases(
  context: ItemContext,
  items: readonly ScheduleItem[],
  doses: readonly HistoryDose[],
  completeDiseaseIds: ReadonlySet<string>,
): DiseaseSummary[] {
  const dosesByDisease = groupDosesByDisease(doses);
  const itemsByDisease = groupBy(items, ({ diseaseId }) => diseaseId);
  const diseaseIds = new Set([
    ...itemsByDisease.keys(),
    ...dosesByDisease.keys(),
    ...(context.rules.immunities ?? [])
      .flatMap((immunity) => immunity.diseaseIds)
      .filter((diseaseId) => isImmune(context, diseaseId)),
  ]);
  return sortDiseaseIds(context.catalogue, [...diseaseIds]).map((diseaseId) => {
    const diseaseItems = itemsByDisease.get(diseaseId) ?? [];
    const diseaseDoses = dosesByDisease.get(diseaseId) ?? [];
    const lastDose = diseaseDoses.at(-1);
    const summary = {
      diseaseId,
      doseIds: diseaseDoses.map(({ id }) => id).filter((id) => id !== null),
      reportedDoseCount: diseaseItems.filter(({ isReported }) => isReported).length,
      lastDoseDate: lastDose ? toCalendarDate(lastDose.day) : null,
      nextItem: findNextItem(diseaseItems),
      items: diseaseItems,
    };
    const status = isImmune(context, diseaseId)
      ? 'immune'
      : getDiseaseStatus(summary, completeDiseaseIds.has(diseaseId));
    return Object.assign(summary, { status });
  });
}
