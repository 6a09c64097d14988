import { type FormikProps, useFormik } from 'formik';
import type { TFunction } from 'i18next';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import * as yup from 'yup';

import type { Disease } from '@/domain/catalogue/catalogue_model';
import { searchDiseases } from '@/domain/catalogue/catalogue_search';
import type { Recipient } from '@/domain/catalogue/vaccine_filter';
import { LIMITS } from '@/domain/records/limits';
import { toggleValue } from '@/domain/utils/toggle_value';
import { useDataset } from '@/store/hooks/schedule_hooks';

import { Button } from '../../components/button';
import { Divider } from '../../components/card';
import { Field } from '../../components/field';
import { ChoiceRow } from '../../components/list_row';
import { Column } from '../../components/stack';
import { Text } from '../../components/text';
import { SearchField, TextField } from '../../components/text_field';
import { bindTextField, getFieldError } from '../../forms/form_fields';
import { createTextSchema } from '../../forms/text_rules';
import { useCatalogueNames } from '../../hooks/use_catalogue_names';
import { SPACING } from '../../theme/metrics';
import { useCatalogueTerms } from '../hooks/use_catalogue_terms';
import type { VaccineChoice } from '../vaccine_choice';

interface CustomVaccineValues {
  name: string;
  diseaseIds: string[];
}

interface CustomVaccineFormProps {
  recipient: Recipient;
  initialValues: CustomVaccineValues;
  onDirtyChange: (isDirty: boolean) => void;
  onSubmit: (choice: VaccineChoice) => void;
}

function createSchema(t: TFunction, { species }: Recipient): yup.Schema {
  // The catalogue cannot list the diseases of every species.
  const minDiseaseCount = species === 'other' ? 0 : 1;
  return yup.object({
    name: createTextSchema(t, LIMITS.shortTextLength).required(t('catalogue.picker.nameRequired')),
    diseaseIds: yup.array().min(minDiseaseCount, t('catalogue.picker.diseasesRequired')),
  });
}

interface HeaderFieldsProps {
  form: FormikProps<CustomVaccineValues>;
  query: string;
  onChangeQuery: (query: string) => void;
}

/** The vaccine's name, and the search field that filters the list of diseases below it. */
function HeaderFields({ form, query, onChangeQuery }: HeaderFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDiseaseList } = useCatalogueNames();
  return (
    <Column gap="md">
      <TextField
        label={t('catalogue.picker.name')}
        autoCorrect={false}
        {...bindTextField(form, 'name')}
      />
      <Field
        label={t('catalogue.picker.diseases')}
        hint={formatDiseaseList(form.values.diseaseIds)}
        error={getFieldError(form, 'diseaseIds')}
      >
        <SearchField
          label={t('catalogue.picker.searchDiseases')}
          value={query}
          onChangeText={onChangeQuery}
        />
      </Field>
    </Column>
  );
}

/** Describes a vaccine that the catalogue lacks by its name and diseases. */
export function CustomVaccineForm(props: CustomVaccineFormProps): ReactElement {
  const { recipient, initialValues, onDirtyChange, onSubmit } = props;
  const { t } = useTranslation();
  const { getDiseaseName } = useCatalogueNames();
  const terms = useCatalogueTerms();
  const listRef = useRef<FlatList<Disease>>(null);
  const [query, setQuery] = useState('');
  const diseases = searchDiseases(useDataset().getCatalogue(), query, { recipient, terms });
  const form = useFormik({
    initialValues,
    validationSchema: createSchema(t, recipient),
    onSubmit: ({ name, diseaseIds }) =>
      onSubmit({ vaccineId: null, customVaccineName: name.trim(), diseaseIds }),
  });
  const selectedIds = form.values.diseaseIds;
  useEffect(() => onDirtyChange(form.dirty), [form.dirty, onDirtyChange]);

  function submitForm(): void {
    // The errors are in the list's header.
    listRef.current?.scrollToOffset({ offset: 0 });
    void form.submitForm();
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={diseases}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<HeaderFields form={form} query={query} onChangeQuery={setQuery} />}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { id } }) => (
          <ChoiceRow
            role="checkbox"
            title={getDiseaseName(id)}
            isChecked={selectedIds.includes(id)}
            onPress={() => void form.setFieldValue('diseaseIds', toggleValue(selectedIds, id))}
          />
        )}
        ListEmptyComponent={
          <Text variant="secondary" align="center" style={styles.empty}>
            {t('catalogue.noDiseaseFound')}
          </Text>
        }
      />
      <Button label={t('catalogue.picker.useVaccine')} icon="check" onPress={submitForm} />
    </>
  );
}

const styles = StyleSheet.create({ empty: { padding: SPACING.xl } });
