import type { Dataset } from '@/domain/dataset/dataset';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import { BLANK_DOSE_DETAILS } from '@/domain/records/blank_records';
import type { Dose, ProfileRecords } from '@/domain/records/record_types';

import { computeSchedule } from './compute_schedule';
import { selectDoseNumber } from './schedule_rows';
import type {
  DiseaseEvaluation,
  DoseEvaluation,
  DoseWarning,
  SkipTarget,
  TravelSeries,
} from './schedule_types';

const NEW_DOSE_ID = 'new';

interface DoseDraft extends Pick<Dose, 'vaccineId' | 'diseaseIds' | 'dateGiven'> {
  /** The id of the stored dose that the draft replaces. */
  id?: string;
  /** The number that the user entered, if it is to be saved in place of the pre-filled one. */
  doseNumber?: number;
}

interface DoseCheck extends DoseEvaluation {
  /** The number to pre-fill. */
  doseNumber: number;
  /** The draft's position in the series of each disease that has one. */
  skipTargets: SkipTarget[];
}

export interface MissingDoses {
  diseaseId: string;
  doseNumbers: number[];
  /** One for each of `doseNumbers`, to record the dose as given on an unknown date. */
  targets: SkipTarget[];
}

/**
 * A new dose is numbered so that it sorts after the stored doses of its day, and otherwise lowest,
 * so that it can replace any undated dose that its date fits.
 */
function getDraftDoseNumber({ doses }: ProfileRecords, draft: DoseDraft): number {
  const storedDose = doses.find(({ id }) => id === draft.id);
  const sameDayDoses = doses.filter(
    ({ dateGiven, diseaseIds }) =>
      dateGiven === draft.dateGiven && diseaseIds.some((id) => draft.diseaseIds.includes(id)),
  );
  return storedDose?.doseNumber ?? Math.max(0, ...sameDayDoses.map((dose) => dose.doseNumber + 1));
}

export function createDraftDose(records: ProfileRecords, draft: DoseDraft): Dose {
  const { profile } = records;
  return {
    id: draft.id ?? NEW_DOSE_ID,
    profileId: profile.id,
    vaccineId: draft.vaccineId,
    diseaseIds: draft.diseaseIds,
    dateGiven: draft.dateGiven,
    doseNumber: draft.doseNumber ?? getDraftDoseNumber(records, draft),
    ...BLANK_DOSE_DETAILS,
    updatedAt: profile.updatedAt,
    deleted: false,
  };
}

/** The one number for a dose that can have a different position in each disease's series. */
function getDoseNumber(diseases: readonly DiseaseEvaluation[]): number {
  const scheduledDiseases = diseases.filter(({ outcome }) => outcome !== 'extra');
  const numberedDiseases = scheduledDiseases.length > 0 ? scheduledDiseases : diseases;
  return selectDoseNumber(numberedDiseases.map(({ doseNumber }) => doseNumber));
}

/** Evaluates a dose as the schedule will once it is saved. */
export function checkDose(
  records: ProfileRecords,
  dataset: Dataset,
  today: CalendarDate,
  draft: DoseDraft,
  travelSeries: readonly TravelSeries[] = [],
): DoseCheck {
  const dose = createDraftDose(records, draft);
  const doses = [...records.doses.filter(({ id }) => id !== dose.id), dose];
  const schedule = computeSchedule({ ...records, doses }, dataset, today, travelSeries);
  const { diseases = [], warning = null } = schedule.doseEvaluations.get(dose.id) ?? {};
  return {
    diseases,
    warning,
    doseNumber: getDoseNumber(diseases),
    skipTargets: schedule.items
      .filter(({ doseId }) => doseId === dose.id)
      .map(({ skipTarget }) => skipTarget),
  };
}

/** Lists the doses that are not recorded but must precede a dose numbered `enteredDoseNumber`. */
export function listMissingEarlierDoses(
  check: DoseCheck,
  enteredDoseNumber: number,
): MissingDoses[] {
  if (enteredDoseNumber <= check.doseNumber) return [];
  return check.diseases.flatMap(({ diseaseId, doseNumber }) => {
    const target = check.skipTargets.find((candidate) => candidate.diseaseId === diseaseId);
    if (!target || doseNumber >= enteredDoseNumber) return [];
    const offsets = Array.from({ length: enteredDoseNumber - doseNumber }, (_, offset) => offset);
    return {
      diseaseId,
      doseNumbers: offsets.map((offset) => doseNumber + offset),
      targets: offsets.map((offset) => ({ ...target, doseNumber: target.doseNumber + offset })),
    };
  });
}

export interface CheckedDose {
  /** The draft with its `doseNumber` and `intervalWarning`. */
  dose: Dose;
  warning: DoseWarning | null;
}

/** Evaluates several new doses, in one pass, as the schedule will once they are saved. */
export function checkNewDoses(
  records: ProfileRecords,
  dataset: Dataset,
  today: CalendarDate,
  drafts: readonly Dose[],
  travelSeries: readonly TravelSeries[] = [],
): CheckedDose[] {
  const storedDoses = records.doses.filter(({ id }) => !drafts.some((draft) => draft.id === id));
  const doses = [...storedDoses, ...drafts];
  const { doseEvaluations } = computeSchedule({ ...records, doses }, dataset, today, travelSeries);
  return drafts.map((draft) => {
    const { diseases = [], warning = null } = doseEvaluations.get(draft.id) ?? {};
    const doseNumber = getDoseNumber(diseases);
    return { dose: { ...draft, doseNumber, intervalWarning: warning !== null }, warning };
  });
}
