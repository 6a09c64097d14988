import type { Dataset } from '@/domain/dataset/dataset';
import { type CalendarDate, compareDates, getDateParts } from '@/domain/dates/calendar_date';
import { addDuration } from '@/domain/dates/duration';
import type { Profile, ProfileRecords } from '@/domain/records/record_types';

import { computeSchedule } from './compute_schedule';
import { getPastVaccineId } from './row_vaccines';
import type { CountrySchedule } from './rule_model';
import { isInAudience, selectRules } from './rule_selection';
import { mergeItems } from './schedule_rows';
import type { Schedule, ScheduleItem, ScheduleRow, SkipTarget } from './schedule_types';

const ADULT_AGE = 'P18Y';
/** A profile this old may have had vaccines that its schedule no longer lists. */
const HISTORY_AGE = 'P6M';

export interface PastVaccine extends Pick<
  ScheduleRow,
  'key' | 'vaccineId' | 'diseaseIds' | 'doseNumber' | 'doseCount' | 'isBooster' | 'dueDate'
> {
  /** What to record for an undated dose. Diseases whose dose is recorded are left out. */
  targets: SkipTarget[];
  /** True for a childhood dose that the programme offered to this birth cohort. */
  wasOffered: boolean;
  isRecorded: boolean;
}

/** A series that entered the programme after its first dose was due counts as not offered. */
function wasInProgramme(
  { introductions = [] }: CountrySchedule,
  profile: Profile,
  item: ScheduleItem,
  items: readonly ScheduleItem[],
): boolean {
  return introductions.every((introduction) => {
    const { diseaseIds, year, fromDoseNumber = 0, fromAge } = introduction;
    if (!diseaseIds.includes(item.diseaseId) || !isInAudience(introduction, profile)) return true;
    if (item.doseNumber < fromDoseNumber) return true;
    const isDueInProgramme = ({ dueDate }: ScheduleItem): boolean =>
      getDateParts(dueDate).year >= year;
    if (fromAge)
      return item.dueDate < addDuration(profile.birthDate, fromAge) || isDueInProgramme(item);

    const firstItem = items.find(
      ({ diseaseId, doseNumber, skipTarget }) =>
        diseaseId === item.diseaseId &&
        skipTarget.occurrence === item.skipTarget.occurrence &&
        doseNumber >= fromDoseNumber,
    );
    return isDueInProgramme(firstItem ?? item);
  });
}

/** The doses that were due before `today` for someone who had each one on time. */
function listOnTimeItems(
  records: ProfileRecords,
  dataset: Dataset,
  today: CalendarDate,
): ScheduleItem[] {
  const profile = { ...records.profile, diedOn: null, hasWeakenedImmunity: false };
  const emptyRecords = { ...records, profile, doses: [], skips: [], pregnancies: [] };
  return computeSchedule(emptyRecords, dataset, profile.birthDate)
    .items.filter(({ dueDate, isSeasonal }) => dueDate <= today && !isSeasonal)
    .map((item) => ({ ...item, status: 'completed' }));
}

/**
 * Lists the checklist for "Add past vaccines", by the schedule of the country of childhood.
 * `currentSchedule` saves computing it again if that is the country of residence.
 */
export function listPastVaccines(
  records: ProfileRecords,
  dataset: Dataset,
  today: CalendarDate,
  countryCode: string = records.profile.country,
  currentSchedule?: Schedule,
): PastVaccine[] {
  const childhoodRecords = { ...records, profile: { ...records.profile, country: countryCode } };
  const { rules } = selectRules(dataset, childhoodRecords.profile);
  const items = listOnTimeItems(childhoodRecords, dataset, today);
  const adultDate = addDuration(records.profile.birthDate, ADULT_AGE);
  const wasOffered = (item: ScheduleItem): boolean =>
    item.dueDate < adultDate &&
    item.dueReason.code !== 'booster' &&
    wasInProgramme(rules, records.profile, item, items);

  const schedule =
    currentSchedule && countryCode === records.profile.country
      ? currentSchedule
      : computeSchedule(childhoodRecords, dataset, today);
  const recordedItems = schedule.items.filter(
    ({ status, warning }) => status === 'completed' && warning?.isCounted !== false,
  );
  const isRecorded = ({ skipTarget }: ScheduleItem): boolean =>
    recordedItems.some(
      (item) =>
        item.diseaseId === skipTarget.diseaseId &&
        item.skipTarget.doseNumber === skipTarget.doseNumber &&
        item.skipTarget.occurrence === skipTarget.occurrence,
    );

  // Today's 6-in-1 splits into the diseases that this cohort was offered and those it was not.
  const rows = [
    ...mergeItems(items.filter(wasOffered)),
    ...mergeItems(items.filter((item) => !wasOffered(item))),
  ];
  return rows
    .map((row) => ({
      key: row.key,
      vaccineId: getPastVaccineId(dataset.getCatalogue(), row),
      diseaseIds: row.diseaseIds,
      doseNumber: row.doseNumber,
      doseCount: row.doseCount,
      isBooster: row.isBooster,
      dueDate: row.dueDate,
      targets: row.items.filter((item) => !isRecorded(item)).map(({ skipTarget }) => skipTarget),
      wasOffered: row.items.every(wasOffered),
      isRecorded: row.items.every(isRecorded),
    }))
    .sort((first, second) => compareDates(first.dueDate, second.dueDate));
}

/** True until the history is reviewed, for a profile that is older than its first doses. */
export function shouldOfferPastVaccines(
  { profile }: ProfileRecords,
  schedule: Schedule,
  today: CalendarDate,
): boolean {
  if (profile.isHistoryReviewed || profile.diedOn !== null) return false;
  const hasPastDose = schedule.rows.some(
    ({ status, dueDate }) => status === 'overdue' || (status === 'due' && dueDate < today),
  );
  return (
    hasPastDose ||
    (schedule.rows.length > 0 && addDuration(profile.birthDate, HISTORY_AGE) <= today)
  );
}
