import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '@/domain/records/record_ids';
import type { ProfileRecords } from '@/domain/records/record_types';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { useDataset, useToday } from '@/store/hooks/schedule_hooks';
import { useServices } from '@/store/services_context';

import { Button } from '../../components/button';
import { CountryField } from '../../components/country_picker';
import { EmptyState } from '../../components/empty_state';
import { ProfileGuard } from '../../components/profile_guard';
import { ProfileHeading } from '../../components/profile_heading';
import { Screen } from '../../components/screen';
import { useToast } from '../../components/toast';
import { useActionRunner } from '../../hooks/use_action_runner';
import { useCountryName } from '../../hooks/use_country_name';
import type { PageProps } from '../../navigation/route_types';
import { CountryChangePreview } from '../components/country_change_preview';

interface ChangeCountryFormProps {
  records: ProfileRecords;
  initialCountry?: string;
}

function ChangeCountryForm({ records, initialCountry }: ChangeCountryFormProps): ReactElement {
  const { profile } = records;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const dataset = useDataset();
  const today = useToday();
  const getCountryName = useCountryName();
  const { runAction, isRunning } = useActionRunner();
  const [toCountry, setToCountry] = useState(initialCountry ?? profile.country);
  const isChanged = toCountry !== profile.country;
  const schedule = useMemo(
    () => computeSchedule(records, dataset, today),
    [records, dataset, today],
  );

  async function saveCountryChange(): Promise<void> {
    const change = { fromCountry: profile.country, toCountry, changedOn: today };
    await services.records.save({
      profile: [{ ...profile, country: toCountry }],
      countryChange: [{ ...change, id: createId(), profileId: profile.id }],
    });
    navigation.goBack();
    showToast(t('profile.changeCountry.saved'));
  }

  return (
    <Screen
      title={t('profile.changeCountry.title')}
      leading="close"
      footer={
        <Button
          label={t('profile.changeCountry.confirm')}
          isDisabled={!isChanged}
          isLoading={isRunning}
          onPress={() => void runAction(saveCountryChange)}
        />
      }
    >
      <ProfileHeading
        profile={profile}
        subtitle={t('profile.changeCountry.current', { country: getCountryName(profile.country) })}
      />
      <CountryField
        label={t('profile.changeCountry.newCountry')}
        value={isChanged ? toCountry : null}
        onChange={setToCountry}
      />
      {isChanged ? (
        <CountryChangePreview records={records} previousSchedule={schedule} toCountry={toCountry} />
      ) : (
        <EmptyState
          illustration="earth"
          title={t('profile.changeCountry.introTitle')}
          message={t('profile.changeCountry.introMessage')}
        />
      )}
    </Screen>
  );
}

export function ChangeCountryPage({ route }: PageProps<'ChangeCountry'>): ReactElement {
  const { profileId, toCountry } = route.params;
  const { t } = useTranslation();
  return (
    <ProfileGuard title={t('profile.changeCountry.title')} profileId={profileId}>
      {(records) => <ChangeCountryForm records={records} initialCountry={toCountry} />}
    </ProfileGuard>
  );
}
