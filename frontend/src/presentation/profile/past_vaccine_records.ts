import { findGenericVaccine, findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Dataset } from '@/domain/dataset/dataset';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import { BLANK_DOSE_DETAILS } from '@/domain/records/blank_records';
import { createId } from '@/domain/records/record_ids';
import type { Dose, ProfileRecords } from '@/domain/records/record_types';
import { createReportedSkips } from '@/domain/records/reported_skips';
import { checkNewDoses } from '@/domain/schedule/check_dose';
import type { PastVaccine } from '@/domain/schedule/past_vaccines';
import type { RecordBatch } from '@/store/records';

/** The date given of each checked vaccine by its key, or null if the date is unknown. */
export type PastVaccineSelection = ReadonlyMap<string, CalendarDate | null>;

interface PastVaccineContext {
  records: ProfileRecords;
  dataset: Dataset;
  today: CalendarDate;
  userId: string | null;
  formatDiseaseList: (diseaseIds: string[]) => string;
}

/** The schedule's vaccine, unless it covers more diseases than the dose did. */
function findVaccineId(
  { dataset, records }: PastVaccineContext,
  vaccineId: string | null,
  diseaseIds: readonly string[],
): string | null {
  const catalogue = dataset.getCatalogue();
  const vaccine = findVaccine(catalogue, vaccineId);
  if (vaccine?.diseaseIds.length === diseaseIds.length) return vaccine.id;
  const target = records.profile.kind === 'pet' ? 'veterinary' : 'human';
  return findGenericVaccine(catalogue, diseaseIds, target)?.id ?? null;
}

function createDose(
  context: PastVaccineContext,
  vaccine: PastVaccine,
  dateGiven: CalendarDate,
): Dose {
  const { profile } = context.records;
  const diseaseIds = vaccine.targets.map(({ diseaseId }) => diseaseId);
  const vaccineId = findVaccineId(context, vaccine.vaccineId, diseaseIds);
  return {
    ...BLANK_DOSE_DETAILS,
    id: createId(),
    updatedAt: profile.updatedAt,
    deleted: false,
    profileId: profile.id,
    vaccineId,
    customVaccineName: vaccineId ? null : context.formatDiseaseList(diseaseIds),
    diseaseIds,
    doseNumber: vaccine.doseNumber,
    dateGiven,
    createdBy: context.userId,
  };
}

/** A checked vaccine with a date becomes a dose, and one without is reported as given. */
export function createPastVaccineBatch(
  context: PastVaccineContext,
  vaccines: readonly PastVaccine[],
  selection: PastVaccineSelection,
): RecordBatch {
  const { records, dataset, today } = context;
  const { profile } = records;
  const doses = vaccines.flatMap((vaccine) => {
    const dateGiven = selection.get(vaccine.key);
    return dateGiven ? createDose(context, vaccine, dateGiven) : [];
  });
  const checkedDoses = checkNewDoses(records, dataset, today, doses);
  const undatedTargets = vaccines
    .filter(({ key }) => selection.get(key) === null)
    .flatMap(({ targets }) => targets);
  return {
    profile: [{ ...profile, isHistoryReviewed: true }],
    dose: doses.map((dose, index) => ({
      ...dose,
      intervalWarning: Boolean(checkedDoses[index]?.warning),
    })),
    skip: createReportedSkips(records, undatedTargets),
  };
}
