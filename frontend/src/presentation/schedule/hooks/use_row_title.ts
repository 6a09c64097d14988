import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Dose } from '@/domain/records/record_types';
import { isOpenStatus } from '@/domain/schedule/item_status';
import type { ScheduleRow } from '@/domain/schedule/schedule_types';
import { useDataset } from '@/store/hooks/schedule_hooks';

import { useCatalogueNames } from '../../hooks/use_catalogue_names';

type Coverage = Pick<ScheduleRow, 'vaccineId' | 'diseaseIds'>;

/**
 * Returns the function that names a vaccine, or its `diseaseIds` if they are only part of what it
 * covers: someone born in 1980 had some components of the "6-in-1", but never that vaccine.
 */
export function useCoverageTitle(): (coverage: Coverage) => string {
  const names = useCatalogueNames();
  const catalogue = useDataset().getCatalogue();
  return ({ vaccineId, diseaseIds }) => {
    const vaccine = findVaccine(catalogue, vaccineId);
    return vaccine && diseaseIds.length >= vaccine.diseaseIds.length
      ? names.getVaccineName(vaccine.id)
      : names.formatDiseaseList(diseaseIds);
  };
}

/** Returns the function that names a row by the vaccine that was logged or is to be given. */
export function useRowTitle(doses: readonly Dose[] = []): (row: ScheduleRow) => string {
  const names = useCatalogueNames();
  const getCoverageTitle = useCoverageTitle();
  return (row) => {
    const dose = row.doseId === null ? undefined : doses.find(({ id }) => id === row.doseId);
    if (dose) return names.getDoseName(dose);
    return row.vaccineId !== null && isOpenStatus(row.status)
      ? names.getVaccineName(row.vaccineId)
      : getCoverageTitle(row);
  };
}
