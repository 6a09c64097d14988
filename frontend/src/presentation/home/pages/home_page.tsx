import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveFamily, useIsFamilyLoading } from '@/store/hooks/family_hooks';
import { useProfiles } from '@/store/hooks/record_hooks';
import { useAppStatus } from '@/store/hooks/session_hooks';
import { useServices } from '@/store/services_context';

import { Banner } from '../../components/banner';
import { LoadingState } from '../../components/empty_state';
import { Screen } from '../../components/screen';
import { TripList } from '../../travel/components/trip_list';
import { EmptyFamily } from '../components/empty_family';
import { NextDosesSection } from '../components/next_doses_section';
import { ProfilesSection } from '../components/profiles_section';

export function HomePage(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const family = useActiveFamily();
  const isSessionExpired = useAppStatus() === 'session_expired';
  return (
    <Screen
      title={family?.name ?? t('common.appName')}
      leading="none"
      onRefresh={() => services.sync.syncNow()}
    >
      {isSessionExpired && (
        <Banner
          variant="warning"
          message={t('home.sessionExpired.message')}
          actions={[
            {
              label: t('home.sessionExpired.action'),
              onPress: () => navigation.navigate('SignInAgain'),
            },
          ]}
        />
      )}
      <HomeContent />
    </Screen>
  );
}

function HomeContent(): ReactElement {
  const hasProfiles = useProfiles().length > 0;
  const isLoading = useIsFamilyLoading();
  if (!hasProfiles) {
    return isLoading ? <LoadingState /> : <EmptyFamily />;
  }
  return (
    <>
      <ProfilesSection />
      <NextDosesSection />
      <TripList />
    </>
  );
}
