import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '@/domain/records/record_ids';
import type { ProfileRecords } from '@/domain/records/record_types';
import { computeSchedule } from '@/domain/schedule/compute_schedule';
import { diffCountryChange } from '@/domain/schedule/country_change';
import { useProfileRecords } from '@/store/hooks/record_hooks';
import { useDataset, useToday } from '@/store/hooks/schedule_hooks';
import { useServices } from '@/store/services_context';

import { Button } from '../../components/button';
import { CountryField } from '../../components/country_picker';
import { EmptyState } from '../../components/empty_state';
import { FallbackNotice } from '../../components/fallback_notice';
import { NotFoundScreen } from '../../components/not_found_screen';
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
  const difference = useMemo(
    () => (isChanged ? diffCountryChange(records, dataset, today, toCountry, schedule) : null),
    [isChanged, records, dataset, today, toCountry, schedule],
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
      {difference?.schedule.isFallback && <FallbackNotice countryCode={toCountry} />}
      {difference ? (
        <CountryChangePreview difference={difference} />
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
  const { t } = useTranslation();
  const records = useProfileRecords(route.params.profileId);
  if (!records) return <NotFoundScreen title={t('profile.changeCountry.title')} />;
  return <ChangeCountryForm records={records} initialCountry={route.params.toCountry} />;
}
