import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';

import { useAdapters } from '@/adapters/adapters_context';
import { findCountry } from '@/domain/catalogue/country_lookup';
import { createId } from '@/domain/records/record_ids';
import { useDataset } from '@/store/hooks/schedule_hooks';
import { useServices } from '@/store/services_context';

import { Button } from '../../components/button';
import { CountryField } from '../../components/country_picker';
import { IconIllustration } from '../../components/illustrations/icon_illustration';
import { Screen } from '../../components/screen';
import { Column } from '../../components/stack';
import { TextField } from '../../components/text_field';
import { createFamilyNameSchema } from '../../family/family_name_schema';
import { bindTextField, getFieldError } from '../../forms/form_fields';
import { usePageForm } from '../../forms/use_page_form';
import type { PageProps } from '../../navigation/route_types';

function useDeviceCountryCode(): string {
  const regionCode = useAdapters().localization.getRegionCode() ?? '';
  return findCountry(useDataset().getCountryList(), regionCode)?.code ?? '';
}

export function NewFamilyPage({ navigation }: PageProps<'NewFamily'>): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [familyId] = useState(createId);
  const [isCreated, setIsCreated] = useState(false);

  const form = usePageForm({
    initialValues: { name: '', country: useDeviceCountryCode() },
    validationSchema: yup.object({
      name: createFamilyNameSchema(t),
      country: yup.string().required(t('onboarding.newFamily.countryRequired')),
    }),
    onSave: async ({ name, country }, { allowLeaving }) => {
      await services.families.create({ id: familyId, name: name.trim(), country });
      allowLeaving();
      setIsCreated(true);
    },
  });

  // The main routes exist only after the navigator has rendered with the first family.
  useEffect(() => {
    if (isCreated) {
      navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'ProfileForm' }] });
    }
  }, [isCreated, navigation]);

  return (
    <Screen
      title={t('onboarding.newFamily.title')}
      submitCount={form.submitCount}
      footer={
        <Button
          label={t('onboarding.newFamily.submit')}
          isLoading={form.isSaving}
          onPress={form.submitForm}
        />
      }
    >
      <Column style={{ alignItems: 'center' }}>
        <IconIllustration icon="home-heart" />
      </Column>
      <TextField
        {...bindTextField(form, 'name')}
        label={t('onboarding.newFamily.name')}
        placeholder={t('onboarding.newFamily.namePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <CountryField
        label={t('onboarding.newFamily.country')}
        hint={t('onboarding.newFamily.countryHint')}
        value={form.values.country}
        error={getFieldError(form, 'country')}
        onChange={(country) => void form.setFieldValue('country', country)}
      />
      {form.discardDialog}
    </Screen>
  );
}
