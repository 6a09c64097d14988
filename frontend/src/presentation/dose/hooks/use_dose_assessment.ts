import { useMemo } from 'react';

import type { ProfileRecords } from '@/domain/records/record_types';
import {
  checkDose,
  listMissingEarlierDoses,
  type MissingDoses,
} from '@/domain/schedule/check_dose';
import { validateDoseDate } from '@/domain/schedule/date_validation';
import type { DoseWarning } from '@/domain/schedule/schedule_types';
import { createSkipFields, type SkipFields } from '@/domain/schedule/skips';
import { useDataset, useToday, useTravelSeries } from '@/store/hooks/schedule_hooks';

import type { DoseFormValues } from '../dose_form_values';

export interface DoseAssessment {
  doseNumber: number;
  warning: DoseWarning | null;
  missingDoses: MissingDoses[];
  /** The records of the earlier doses that the user confirmed. */
  earlierDoseSkips: SkipFields[];
}

/** Evaluates the form's dose as the schedule will once it is saved. */
export function useDoseAssessment(
  records: ProfileRecords,
  values: DoseFormValues,
  doseId: string | undefined,
): DoseAssessment {
  const dataset = useDataset();
  const today = useToday();
  const travelSeries = useTravelSeries(records);
  const { vaccine, dateGiven, doseNumber, earlierDoseDiseaseIds } = values;

  return useMemo(() => {
    const { profile } = records;
    if (!vaccine || validateDoseDate(dateGiven, profile.birthDate, today)) {
      return { doseNumber: doseNumber ?? 1, warning: null, missingDoses: [], earlierDoseSkips: [] };
    }
    const draft = { ...vaccine, id: doseId, dateGiven };
    const check = checkDose(records, dataset, today, draft, travelSeries);
    const missingDoses = listMissingEarlierDoses(check, doseNumber ?? check.doseNumber);
    const earlierDoseSkips = missingDoses
      .filter(({ diseaseId }) => earlierDoseDiseaseIds.includes(diseaseId))
      .flatMap(({ targets }) => targets)
      .map((target) => createSkipFields(profile.id, target, 'given_date_unknown'));
    const skips = [
      ...records.skips,
      ...earlierDoseSkips.map((skip) => ({
        ...skip,
        updatedAt: profile.updatedAt,
        deleted: false,
      })),
    ];
    const numberedDraft = { ...draft, doseNumber: doseNumber ?? undefined };
    const { warning } =
      earlierDoseSkips.length > 0
        ? checkDose({ ...records, skips }, dataset, today, numberedDraft, travelSeries)
        : check;
    return { doseNumber: doseNumber ?? check.doseNumber, warning, missingDoses, earlierDoseSkips };
  }, [
    records,
    dataset,
    today,
    travelSeries,
    doseId,
    vaccine,
    dateGiven,
    doseNumber,
    earlierDoseDiseaseIds,
  ]);
}
