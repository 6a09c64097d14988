import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Disease, VaccineTarget } from '@/domain/catalogue/catalogue_model';
import { searchDiseases, searchVaccines } from '@/domain/catalogue/catalogue_search';
import { sortByName } from '@/domain/utils/sort_by_name';
import { useFormatter } from '@/i18n/formatter_context';
import { useDataset } from '@/store/hooks/schedule_hooks';

import { ChipGroup } from '../../components/chip';
import { EmptyState } from '../../components/empty_state';
import { Screen } from '../../components/screen';
import { Column } from '../../components/stack';
import { SearchField } from '../../components/text_field';
import { TextTabs } from '../../components/text_tabs';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { PAGE_MARGIN, SPACING } from '../../theme/metrics';
import { DiseaseRow } from '../components/disease_row';
import { EntryList } from '../components/entry_list';
import { VaccineRow } from '../components/vaccine_row';
import { useCatalogueTerms } from '../hooks/use_catalogue_terms';
import { useEntryNavigation } from '../hooks/use_entry_navigation';

const TABS = ['vaccines', 'diseases'] as const;

type Tab = (typeof TABS)[number];

interface ResultsProps {
  tab: Tab;
  query: string;
  target: VaccineTarget | undefined;
  onClearTarget: () => void;
}

function Results({ tab, query, target, onClearTarget }: ResultsProps): ReactElement {
  const { t, language } = useFormatter();
  const { getDiseaseName } = useCatalogueNames();
  const { openVaccine, openDisease } = useEntryNavigation();
  const catalogue = useDataset().getCatalogue();
  const options = { target, terms: useCatalogueTerms() };

  /** Search results are ranked; the full list is alphabetical. */
  function listDiseases(): Disease[] {
    const diseases = searchDiseases(catalogue, query, options);
    if (query.trim() !== '') return diseases;
    return sortByName(diseases, ({ id }) => getDiseaseName(id), language);
  }

  const emptyState = (
    <EmptyState
      illustration="text-search"
      title={t(tab === 'vaccines' ? 'catalogue.noVaccineFound' : 'catalogue.noDiseaseFound')}
      message={t(tab === 'vaccines' ? 'catalogue.noResultHint' : 'common.checkSpelling')}
      action={target && { label: t('catalogue.searchAll'), onPress: onClearTarget }}
    />
  );
  return tab === 'vaccines' ? (
    <EntryList
      entries={searchVaccines(catalogue, query, options)}
      renderRow={(vaccine) => (
        <VaccineRow vaccine={vaccine} onPress={() => openVaccine(vaccine.id)} />
      )}
      ListEmptyComponent={emptyState}
    />
  ) : (
    <EntryList
      entries={listDiseases()}
      renderRow={(disease) => (
        <DiseaseRow disease={disease} onPress={() => openDisease(disease.id)} />
      )}
      ListEmptyComponent={emptyState}
    />
  );
}

export function CataloguePage(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [tab, setTab] = useState<Tab>('vaccines');
  const [target, setTarget] = useState<VaccineTarget>();
  return (
    <Screen
      title={t('common.tabs.catalogue')}
      leading="none"
      isScrollable={false}
      headerContent={
        <View style={styles.search}>
          <SearchField label={t('catalogue.search')} value={query} onChangeText={setQuery} />
        </View>
      }
    >
      <Column style={styles.controls}>
        <TextTabs
          options={TABS.map((value) => ({ value, label: t(`catalogue.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        <ChipGroup<VaccineTarget | undefined>
          isScrollable
          label={t('catalogue.filter.label')}
          options={[
            { value: undefined, label: t('catalogue.filter.all') },
            {
              value: 'human',
              label: t('catalogue.audiences.human'),
              icon: 'account-multiple-outline',
            },
            { value: 'veterinary', label: t('catalogue.filter.veterinary'), icon: 'paw' },
          ]}
          value={target}
          onChange={setTarget}
        />
      </Column>
      <Results
        // A new search starts at the top of its results.
        key={`${tab}/${target}/${query}`}
        tab={tab}
        query={query}
        target={target}
        onClearTarget={() => setTarget(undefined)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.md },
  controls: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.sm },
});
