import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import type { ProfileRecords } from '@/domain/records/record_types';
import { useFormatter } from '@/i18n/formatter_context';
import { useActiveFamily } from '@/store/hooks/family_hooks';
import { useProfiles } from '@/store/hooks/record_hooks';
import { useDataset, useToday } from '@/store/hooks/schedule_hooks';
import { useServices } from '@/store/services_context';

import { CardList } from '../../components/card';
import { FormScreen } from '../../components/form_screen';
import { ChoiceRow } from '../../components/list_row';
import { NotFoundScreen } from '../../components/not_found_screen';
import { usePageForm } from '../../forms/use_page_form';
import type { PageProps } from '../../navigation/route_types';
import { AvatarColorField } from '../components/avatar_color_field';
import { BirthDateFields } from '../components/birth_date_fields';
import { CountryFields } from '../components/country_fields';
import { DeleteProfileButton } from '../components/delete_profile_button';
import { KindField, NameField, SexField, SpeciesField } from '../components/identity_fields';
import {
  createInitialValues,
  createProfile,
  createProfileSchema,
  normalizeValues,
  type ProfileFormValues,
} from '../profile_form_values';

interface ProfileFormProps {
  /** Undefined for a new profile. */
  records: ProfileRecords | undefined;
  initialValues: ProfileFormValues;
}

function ProfileForm({ records, initialValues }: ProfileFormProps): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const services = useServices();
  const dataset = useDataset();
  const today = useToday();
  const { clock } = useAdapters();
  const profile = records?.profile;
  const form = usePageForm({
    initialValues,
    storedValues: profile && initialValues,
    validationSchema: createProfileSchema(formatter, records, today),
    onSave: (values) => saveProfile(normalizeValues(values)),
  });

  async function saveProfile(values: ProfileFormValues): Promise<void> {
    const draft = profile
      ? { ...profile, ...values, country: profile.country }
      : createProfile(values, dataset, today, new Date(clock.now()).toISOString());
    await services.records.save({ profile: [draft] });
    form.allowLeaving();
    navigation.dispatch(
      profile ? StackActions.pop() : StackActions.replace('Profile', { profileId: draft.id }),
    );
  }

  const { kind, hasWeakenedImmunity, avatarColorIndex } = form.values;
  const isKindEditable = !records?.doses.length && !profile?.diedOn;
  return (
    <FormScreen
      title={t(profile ? 'profile.form.editTitle' : 'profile.form.addTitle')}
      form={form}
      saveLabel={t('common.save')}
    >
      {isKindEditable && <KindField form={form} />}
      <NameField form={form} />
      {kind === 'pet' && <SpeciesField form={form} />}
      <BirthDateFields form={form} />
      <SexField form={form} />
      <CountryFields form={form} profile={profile} />
      <AvatarColorField
        value={avatarColorIndex}
        onChange={(colorIndex) => void form.setFieldValue('avatarColorIndex', colorIndex)}
      />
      {kind === 'human' && (
        <CardList>
          <ChoiceRow
            role="switch"
            title={t('profile.form.weakenedImmunity')}
            subtitle={t('profile.form.weakenedImmunityHint')}
            isChecked={hasWeakenedImmunity}
            onPress={() => void form.setFieldValue('hasWeakenedImmunity', !hasWeakenedImmunity)}
          />
        </CardList>
      )}
      {profile && <DeleteProfileButton profile={profile} onLeave={form.allowLeaving} />}
    </FormScreen>
  );
}

export function ProfileFormPage({ route }: PageProps<'ProfileForm'>): ReactElement {
  const { t } = useTranslation();
  const family = useActiveFamily();
  const profiles = useProfiles();
  const records = profiles.find(({ profile }) => profile.id === route.params?.profileId);
  if (!family || (route.params && !records)) return <NotFoundScreen title={t('profile.title')} />;

  const initialValues = records
    ? normalizeValues(records.profile)
    : createInitialValues(family.country, profiles.length);
  return <ProfileForm records={records} initialValues={initialValues} />;
}
