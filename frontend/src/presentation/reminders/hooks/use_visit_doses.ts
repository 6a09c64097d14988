import { useMemo, useState } from 'react';

import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import { createId } from '@/domain/records/record_ids';
import { type CheckedDose, checkNewDoses, createDraftDose } from '@/domain/schedule/check_dose';
import { validateEventDate } from '@/domain/schedule/date_validation';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import { useDataset, useToday, useTravelSeries } from '@/store/hooks/schedule_hooks';

import type { VisitFormValues } from '../visit_form_values';
import type { Visit } from './use_visit';

/** Returns the function that finds the dose of a selected row, while the form's date is valid. */
export function useVisitDoses(
  { records, rows }: Visit,
  { dateGiven, rowKeys }: VisitFormValues,
): (row: ScheduleRow) => CheckedDose | undefined {
  const dataset = useDataset();
  const today = useToday();
  const travelSeries = useTravelSeries(records);
  // The ids outlive a failed save, so that a retry cannot add the doses twice.
  const [doseIdsByRow] = useState(() => new Map(rows.map((row) => [row, createId()])));

  const checkedDoses = useMemo(() => {
    if (validateEventDate(dateGiven, records.profile, today)) return [];
    const drafts = [...doseIdsByRow].flatMap(([row, id]) => {
      const vaccine = findVaccine(dataset.getCatalogue(), row.vaccineId);
      if (!vaccine || !rowKeys.includes(row.key)) return [];
      const { diseaseIds } = vaccine;
      return createDraftDose(records, { id, vaccineId: vaccine.id, diseaseIds, dateGiven });
    });
    return checkNewDoses(records, dataset, today, drafts, travelSeries);
  }, [records, dataset, today, travelSeries, doseIdsByRow, dateGiven, rowKeys]);

  return (row) => checkedDoses.find(({ dose }) => dose.id === doseIdsByRow.get(row));
}
