import { useMemo, useState } from 'react';

import type { ProfileRecords } from '@/domain/records/record_types';
import { type DateError, validateEventDate } from '@/domain/schedule/date_validation';
import { listPastVaccines, type PastVaccine } from '@/domain/schedule/past_vaccines';
import type { Schedule } from '@/domain/schedule/schedule_types';
import { useDataset, useToday } from '@/store/hooks/schedule_hooks';
import { useUserId } from '@/store/hooks/session_hooks';
import { useServices } from '@/store/services_context';

import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { createPastVaccineBatch, type PastVaccineSelection } from '../past_vaccine_records';

interface PastVaccineSelectionState {
  /** The country of childhood, whose schedule `vaccines` follows. */
  country: string;
  setCountry: (countryCode: string) => void;
  vaccines: PastVaccine[];
  selection: PastVaccineSelection;
  setSelection: (selection: PastVaccineSelection) => void;
  checkedCount: number;
  /** Set if a sync changed the profile's dates after a checked vaccine's date was picked. */
  dateError: DateError | undefined;
  /** Saves the checked vaccines and marks the history as reviewed. */
  saveSelection: () => Promise<void>;
}

export function usePastVaccineSelection(
  records: ProfileRecords,
  schedule: Schedule,
): PastVaccineSelectionState {
  const services = useServices();
  const dataset = useDataset();
  const today = useToday();
  const userId = useUserId();
  const { formatDiseaseList } = useCatalogueNames();
  const [country, setCountry] = useState(records.profile.birthCountry ?? records.profile.country);
  // A key names a different dose in another country's schedule, so each has its own selection.
  const [selections, setSelections] = useState<Record<string, PastVaccineSelection>>({});
  const selection: PastVaccineSelection = selections[country] ?? new Map();
  const vaccines = useMemo(
    () => listPastVaccines(records, dataset, today, country, schedule),
    [records, dataset, today, country, schedule],
  );
  const checkedVaccines = vaccines.filter(
    ({ key, isRecorded }) => selection.has(key) && !isRecorded,
  );
  const [dateError] = checkedVaccines
    .flatMap(({ key }) => selection.get(key) ?? [])
    .flatMap((dateGiven) => validateEventDate(dateGiven, records.profile, today) ?? []);
  return {
    country,
    setCountry,
    vaccines,
    selection,
    setSelection: (nextSelection) => setSelections({ ...selections, [country]: nextSelection }),
    checkedCount: checkedVaccines.length,
    dateError,
    async saveSelection() {
      const context = { records, dataset, today, userId, formatDiseaseList };
      await services.records.save(createPastVaccineBatch(context, checkedVaccines, selection));
    },
  };
}
