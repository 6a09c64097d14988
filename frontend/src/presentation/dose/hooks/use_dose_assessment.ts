import { useMemo } from 'react';

import type { Dataset } from '@/domain/dataset/dataset';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { ProfileRecords } from '@/domain/records/record_types';
import { createReportedSkips } from '@/domain/records/reported_skips';
import {
  checkDose,
  listMissingEarlierDoses,
  type MissingDoses,
} from '@/domain/schedule/check_dose';
import { validateEventDate } from '@/domain/schedule/date_validation';
import type { DoseWarning, TravelSeries } from '@/domain/schedule/schedule_types';
import type { SkipFields } from '@/domain/schedule/skips';
import { useDataset, useToday, useTravelSeries } from '@/store/hooks/schedule_hooks';

import type { DoseFormValues } from '../dose_form_values';

export interface DoseAssessment {
  /** The entered number, or else the dose's position in the schedule. */
  doseNumber: number;
  /** 0 if the schedule counts this as a birth dose, and otherwise 1. */
  minimumDoseNumber: number;
  warning: DoseWarning | null;
  missingDoses: MissingDoses[];
  /** The records of the earlier doses that the user confirmed. */
  earlierDoseSkips: SkipFields[];
}

type AssessedValues = Pick<
  DoseFormValues,
  'vaccine' | 'dateGiven' | 'doseNumber' | 'earlierDoseDiseaseIds'
>;

interface AssessmentContext {
  records: ProfileRecords;
  dataset: Dataset;
  today: CalendarDate;
  travelSeries: readonly TravelSeries[];
}

/** Returns `records` as they will be once `skips` are saved. */
function addUnsavedSkips(records: ProfileRecords, skips: readonly SkipFields[]): ProfileRecords {
  const { updatedAt } = records.profile;
  const newSkips = skips.map((skip) => ({ ...skip, updatedAt, deleted: false }));
  return { ...records, skips: [...records.skips, ...newSkips] };
}

function assessDose(
  { records, dataset, today, travelSeries }: AssessmentContext,
  doseId: string,
  { vaccine, dateGiven, doseNumber, earlierDoseDiseaseIds }: AssessedValues,
): DoseAssessment {
  const { profile } = records;
  if (!vaccine || validateEventDate(dateGiven, profile, today)) {
    return {
      doseNumber: doseNumber ?? 1,
      minimumDoseNumber: 1,
      warning: null,
      missingDoses: [],
      earlierDoseSkips: [],
    };
  }
  const draft = { ...vaccine, id: doseId, dateGiven };
  const check = checkDose(records, dataset, today, draft, travelSeries);
  const missingDoses = listMissingEarlierDoses(check, doseNumber ?? check.doseNumber);
  const confirmedTargets = missingDoses
    .filter(({ diseaseId }) => earlierDoseDiseaseIds.includes(diseaseId))
    .flatMap(({ targets }) => targets);
  const earlierDoseSkips = createReportedSkips(records, confirmedTargets);
  const numberedDraft = { ...draft, doseNumber: doseNumber ?? undefined };
  const { warning } =
    earlierDoseSkips.length > 0
      ? checkDose(
          addUnsavedSkips(records, earlierDoseSkips),
          dataset,
          today,
          numberedDraft,
          travelSeries,
        )
      : check;
  return {
    doseNumber: doseNumber ?? check.doseNumber,
    minimumDoseNumber: Math.min(1, check.doseNumber),
    warning,
    missingDoses,
    earlierDoseSkips,
  };
}

/** Evaluates the form's dose as the schedule will once it is saved. */
export function useDoseAssessment(
  records: ProfileRecords,
  values: AssessedValues,
  doseId: string,
): DoseAssessment {
  const dataset = useDataset();
  const today = useToday();
  const travelSeries = useTravelSeries(records);
  const context = useMemo(
    () => ({ records, dataset, today, travelSeries }),
    [records, dataset, today, travelSeries],
  );
  // Destructured, so that typing in a text field does not compute the schedule again.
  const { vaccine, dateGiven, doseNumber, earlierDoseDiseaseIds } = values;
  return useMemo(
    () => assessDose(context, doseId, { vaccine, dateGiven, doseNumber, earlierDoseDiseaseIds }),
    [context, doseId, vaccine, dateGiven, doseNumber, earlierDoseDiseaseIds],
  );
}
