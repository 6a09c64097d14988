import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Vaccine } from '@/domain/catalogue/catalogue_model';
import { joinDetails } from '@/i18n/text_lists';
import { useDataset } from '@/store/hooks/schedule_hooks';

import { useVaccineSearch } from '../../catalogue/hooks/use_vaccine_search';
import { toVaccineChoice, type VaccineChoice } from '../../catalogue/vaccine_choice';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import type { ImportReview } from '../hooks/use_import_review';
import { SuggestionChips, type Suggestion } from './suggestion_chips';

const SUGGESTION_COUNT = 6;

interface RowVaccineSuggestionsProps {
  review: ImportReview;
  query: string;
  /** Offered instead of the search results, unless it is empty. */
  candidates: readonly Vaccine[];
  onSelect: (choice: VaccineChoice) => void;
  onBrowse: () => void;
}

/** The best matches for `query` or, while it is blank, the vaccines of the other rows. */
export function RowVaccineSuggestions(props: RowVaccineSuggestionsProps): ReactElement {
  const { review, query, candidates, onSelect, onBrowse } = props;
  const { t } = useTranslation();
  const catalogue = useDataset().getCatalogue();
  const { getVaccineName } = useCatalogueNames();
  const searchResults = useVaccineSearch(review.records.profile, query).vaccines;

  function suggestVaccine(vaccine: Vaccine): Suggestion {
    const genericId = vaccine.kind === 'product' ? vaccine.genericId : null;
    const label = joinDetails(
      [vaccine.id, genericId].flatMap((id) => (id ? getVaccineName(id) : [])),
    );
    return { key: vaccine.id, label, onPress: () => onSelect(toVaccineChoice(vaccine)) };
  }

  function listSuggestions(): Suggestion[] {
    if (query.trim() === '') {
      const usedIds = new Set(review.doses.flatMap(({ vaccineId }) => vaccineId ?? []).reverse());
      return [...usedIds].flatMap((id) => findVaccine(catalogue, id) ?? []).map(suggestVaccine);
    }
    const vaccines = candidates.length > 0 ? candidates : searchResults;
    return [
      ...vaccines.slice(0, SUGGESTION_COUNT).map(suggestVaccine),
      { key: 'picker', label: t('import.editor.notListed'), onPress: onBrowse },
    ];
  }

  return <SuggestionChips suggestions={listSuggestions()} />;
}
