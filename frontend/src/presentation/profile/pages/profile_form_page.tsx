import { StackActions, useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/adapters_context';
import type { ProfileRecords } from '@/domain/records/record_types';
import { useFormatter } from '@/i18n/formatter_context';
import { useActiveFamily } from '@/store/hooks/family_hooks';
import { useProfiles } from '@/store/hooks/record_hooks';
import { useDataset, useToday } from '@/store/hooks/schedule_hooks';
import { useServices } from '@/store/services_context';

import { Button } from '../../components/button';
import { CardList } from '../../components/card';
import { ChoiceRow } from '../../components/list_row';
import { NotFoundScreen } from '../../components/not_found_screen';
import { Screen } from '../../components/screen';
import { useActionRunner } from '../../hooks/use_action_runner';
import { useDiscardGuard } from '../../hooks/use_discard_guard';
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
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const dataset = useDataset();
  const today = useToday();
  const { clock } = useAdapters();
  const { runAction, isRunning } = useActionRunner();
  const { profile, doses = [] } = records ?? {};

  const form = useFormik({
    initialValues,
    validationSchema: createProfileSchema(useFormatter(), doses, today),
    onSubmit: (values) => runAction(() => saveProfile(normalizeValues(values))),
  });
  const { discardDialog, allowLeaving } = useDiscardGuard(form.dirty);

  async function saveProfile(values: ProfileFormValues): Promise<void> {
    const draft = profile
      ? { ...profile, ...values, country: profile.country }
      : createProfile(values, dataset, today, new Date(clock.now()).toISOString());
    await services.records.save({ profile: [draft] });
    allowLeaving();
    navigation.dispatch(
      profile ? StackActions.pop() : StackActions.replace('Profile', { profileId: draft.id }),
    );
  }

  const { kind, hasWeakenedImmunity, avatarColorIndex } = form.values;
  const isKindEditable = doses.length === 0 && !profile?.diedOn;
  return (
    <Screen
      title={t(profile ? 'profile.form.editTitle' : 'profile.form.addTitle')}
      leading="close"
      submitCount={form.submitCount}
      footer={<Button label={t('common.save')} isLoading={isRunning} onPress={form.submitForm} />}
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
      {profile && <DeleteProfileButton profile={profile} onLeave={allowLeaving} />}
      {discardDialog}
    </Screen>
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
