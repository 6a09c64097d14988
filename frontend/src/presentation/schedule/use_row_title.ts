import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Dose } from '@/domain/records/record_types';
import { isOpenStatus } from '@/domain/schedule/item_status';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import { useDataset } from '@/store/hooks/schedule_hooks';

import { useCatalogueNames } from '../catalogue/use_catalogue_names';

type TitledRow = Pick<ScheduleRow, 'vaccineId' | 'diseaseIds' | 'status' | 'doseId'>;

/**
 * Returns the function that names a row. A reported or skipped row that covers only part of its
 * vaccine is named by its diseases: nobody born in 1980 had a "6-in-1".
 */
export function useRowTitle(doses: readonly Dose[] = []): (row: TitledRow) => string {
  const names = useCatalogueNames();
  const catalogue = useDataset().getCatalogue();
  return ({ vaccineId, diseaseIds, status, doseId }) => {
    const dose = doseId === null ? undefined : doses.find(({ id }) => id === doseId);
    if (dose) return names.getDoseName(dose);
    const vaccine = vaccineId === null ? undefined : findVaccine(catalogue, vaccineId);
    return vaccine && (isOpenStatus(status) || diseaseIds.length >= vaccine.diseaseIds.length)
      ? names.getVaccineName(vaccine.id)
      : names.formatDiseaseList(diseaseIds);
  };
}
