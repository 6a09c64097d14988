import { useMemo } from 'react';

import type { Vaccine } from '@/domain/catalogue/catalogue_model';
import { searchVaccines } from '@/domain/catalogue/catalogue_search';
import type { Recipient } from '@/domain/catalogue/vaccine_filter';
import { isOutstanding } from '@/domain/schedule/item_status';
import type { Schedule } from '@/domain/schedule/schedule_types';
import { useDataset, useProfileSchedule } from '@/store/hooks/schedule_hooks';

import { useCatalogueTerms } from './use_catalogue_terms';

/** A profile; `id` is absent while an import has not created it yet. */
export type SearchProfile = Recipient & { id?: string };

interface DueVaccines {
  dueVaccineIds: string[];
  dueDiseaseIds: string[];
}

function listDueVaccines(schedule: Schedule | undefined): DueVaccines {
  const dueRows = (schedule?.rows ?? []).filter(isOutstanding);
  return {
    dueVaccineIds: dueRows.flatMap(({ vaccineId }) => vaccineId ?? []),
    dueDiseaseIds: dueRows.flatMap(({ diseaseIds }) => diseaseIds),
  };
}

/** Searches the vaccines for the kind and species of `profile`, and ranks what it is due first. */
export function useVaccineSearch(
  { id = '', kind, species }: SearchProfile,
  query: string,
): { vaccines: Vaccine[]; dueVaccineIds: string[] } {
  const catalogue = useDataset().getCatalogue();
  const terms = useCatalogueTerms();
  const schedule = useProfileSchedule(id);
  return useMemo(() => {
    const due = listDueVaccines(schedule);
    const options = { recipient: { kind, species }, terms, ...due };
    return {
      vaccines: searchVaccines(catalogue, query, options),
      dueVaccineIds: due.dueVaccineIds,
    };
  }, [catalogue, kind, query, schedule, species, terms]);
}
