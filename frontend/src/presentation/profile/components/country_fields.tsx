import { useNavigation } from '@react-navigation/native';
import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/domain/records/record_types';

import { CountryField } from '../../components/country_picker';
import { SelectField } from '../../components/select_field';
import { useCountryName } from '../../hooks/use_country_name';
import type { ProfileFormValues } from '../profile_form_values';

interface CountryFieldsProps {
  form: FormikProps<ProfileFormValues>;
  /** The stored profile, whose country changes only through the page with the preview. */
  profile: Profile | undefined;
}

export function CountryFields({ form, profile }: CountryFieldsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getCountryName = useCountryName();
  const field = { label: t('profile.form.country'), hint: t('profile.form.countryHint') };
  if (!profile) {
    return (
      <CountryField
        {...field}
        value={form.values.country}
        onChange={(country) => void form.setFieldValue('country', country)}
      />
    );
  }
  return (
    <>
      <SelectField
        {...field}
        icon="chevron-right"
        valueText={getCountryName(profile.country)}
        placeholder={t('common.chooseCountry')}
        onPress={() => navigation.navigate('ChangeCountry', { profileId: profile.id })}
      />
      {form.values.birthCountry && (
        <CountryField
          label={t('profile.form.birthCountry')}
          value={form.values.birthCountry}
          onChange={(country) => void form.setFieldValue('birthCountry', country)}
        />
      )}
    </>
  );
}
