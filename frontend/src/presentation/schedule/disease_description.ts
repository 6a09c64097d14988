import { getAge } from '@/domain/dates/age';
import { type CalendarDate, compareDates } from '@/domain/dates/calendar_date';
import type { ProfileRecords } from '@/domain/records/record_types';
import { isOpenStatus } from '@/domain/schedule/item_status';
import type { DiseaseSummary, ScheduleItem } from '@/domain/schedule/schedule_types';
import { hasHadDisease } from '@/domain/schedule/skips';
import type { Formatter } from '@/i18n/formatter';

/** A series that starts at this age or later is described by the age instead of the date. */
const MIN_DESCRIBED_AGE_YEARS = 2;

export type DoseMarker = 'given' | 'uncounted' | 'overdue' | 'due' | 'planned' | 'skipped';

function describeNextItem(
  formatter: Formatter,
  item: ScheduleItem,
  startAgeYears: number | null,
): string {
  const { t } = formatter;
  const date = formatter.formatDate(item.dueDate, 'month');
  if (item.askDoctorReason) return t('schedule.status.askDoctor');
  if (item.isNoRecord) return t('schedule.status.noRecord');
  if (item.status === 'overdue') return t('schedule.disease.overdueSince', { date });
  if (item.status === 'due') {
    return t(item.isSeasonal ? 'schedule.disease.dueThisSeason' : 'schedule.status.dueNow');
  }
  if (startAgeYears !== null) return t('schedule.disease.fromAge', { count: startAgeYears });
  return t(item.isBooster ? 'schedule.disease.nextBooster' : 'schedule.disease.nextDose', { date });
}

function getStartAgeYears(summary: DiseaseSummary, birthDate: CalendarDate): number | null {
  if (summary.status !== 'not_started' || summary.nextItem?.dueReason.code !== 'age') return null;
  const { years } = getAge(birthDate, summary.nextItem.dueDate);
  return years >= MIN_DESCRIBED_AGE_YEARS ? years : null;
}

/** "Complete", "Next booster Mar 2031", "From age 65" */
export function describeDisease(
  formatter: Formatter,
  summary: DiseaseSummary,
  { profile, skips }: ProfileRecords,
): string {
  const { t } = formatter;
  const { diseaseId, status, nextItem, lastDoseDate } = summary;
  if (status === 'immune') {
    const hadDisease = hasHadDisease(skips, diseaseId);
    return t(hadDisease ? 'schedule.skipReasons.had_disease' : 'schedule.disease.presumedImmune');
  }
  if (nextItem) {
    return describeNextItem(formatter, nextItem, getStartAgeYears(summary, profile.birthDate));
  }
  if (status === 'complete') return t('schedule.disease.complete');
  if (status === 'skipped') return t('schedule.status.skipped');
  return lastDoseDate
    ? t('schedule.disease.lastDose', { date: formatter.formatDate(lastDoseDate) })
    : t('schedule.status.reported');
}

function getItemMarker(item: ScheduleItem): DoseMarker {
  if (item.status === 'completed') return item.warning?.isCounted === false ? 'uncounted' : 'given';
  if (item.status === 'upcoming' || item.askDoctorReason || item.isNoRecord) return 'planned';
  return item.status;
}

/** One marker for each dose, past ones first. An extra dose has no item and is marked as given. */
export function listDoseMarkers({ items, doseIds }: DiseaseSummary): DoseMarker[] {
  const extraDoseIds = doseIds.filter((id) => !items.some(({ doseId }) => doseId === id));
  const openItems = items
    .filter(({ status }) => isOpenStatus(status))
    .sort((first, second) => compareDates(first.dueDate, second.dueDate));
  return [
    ...items.filter(({ status }) => !isOpenStatus(status)).map(getItemMarker),
    ...extraDoseIds.map((): DoseMarker => 'given'),
    ...openItems.map(getItemMarker),
  ];
}
