import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vaccine } from '@/domain/catalogue/catalogue_model';
import { hasVaccine, setRowVaccine, updateRow, type DraftRow } from '@/domain/import/import_draft';
import { listDtpMeanings, matchVaccineName } from '@/domain/import/vaccine_matching';
import { LIMITS } from '@/domain/records/limits';
import { useDataset } from '@/store/hooks/schedule_hooks';

import { useCatalogueTerms } from '../../catalogue/hooks/use_catalogue_terms';
import type { VaccineChoice } from '../../catalogue/vaccine_choice';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import type { ImportReview } from './use_import_review';

interface RowVaccineState {
  /** The props of the text field that shows the name. */
  field: { value: string; hint: string | undefined; error: string | undefined };
  /** The typed name, cut to the length of a stored one. */
  query: string;
  /** The vaccines that an ambiguous "DTP" can mean; empty for any other name. */
  dtpMeanings: readonly Vaccine[];
  /** Stores `vaccineText`, and identifies the vaccine if the name is exact. */
  setName: (vaccineText: string) => void;
  /** Also identifies the other rows that had the same unknown name when the editor opened. */
  setVaccine: (choice: VaccineChoice) => void;
}

export function useRowVaccine(review: ImportReview, row: DraftRow): RowVaccineState {
  const { t } = useTranslation();
  const { getVaccineName, formatDiseaseList } = useCatalogueNames();
  const [unknownName] = useState(hasVaccine(row) ? '' : row.vaccineText);
  const matchContext = {
    catalogue: useDataset().getCatalogue(),
    recipient: review.records.profile,
    terms: useCatalogueTerms(),
  };
  const query = row.vaccineText.slice(0, LIMITS.shortTextLength);
  const dtpMeanings = hasVaccine(row) ? [] : listDtpMeanings(query, matchContext);
  const name = row.vaccineText || (row.vaccineId ? getVaccineName(row.vaccineId) : '');
  const hint =
    dtpMeanings.length > 0 ? t('import.editor.ambiguousDtp') : formatDiseaseList(row.diseaseIds);
  const isNameOverlong = row.vaccineId === null && query !== row.vaccineText;

  return {
    field: {
      value: name,
      hint: hint === name ? undefined : hint,
      error: isNameOverlong ? t('common.tooLong', { count: LIMITS.shortTextLength }) : undefined,
    },
    query,
    dtpMeanings,
    setName: (vaccineText) => {
      const match = matchVaccineName(vaccineText, matchContext);
      const vaccine = {
        vaccineText,
        vaccineId: match?.id ?? null,
        diseaseIds: match?.diseaseIds ?? [],
      };
      review.editRows((rows) => updateRow(rows, row.id, vaccine));
    },
    setVaccine: ({ vaccineId, customVaccineName, diseaseIds }) => {
      const vaccine = { vaccineText: customVaccineName ?? '', vaccineId, diseaseIds };
      review.editRows((rows) => setRowVaccine(rows, row.id, vaccine, unknownName));
    },
  };
}
