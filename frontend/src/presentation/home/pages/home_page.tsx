import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { useActiveFamily, useIsFamilyLoading } from '@/store/hooks/family_hooks';
import { useProfiles } from '@/store/hooks/record_hooks';
import { useAppStatus } from '@/store/hooks/session_hooks';
import { useServices } from '@/store/services_context';

import { Banner } from '../../components/banner';
import { LoadingState } from '../../components/empty_state';
import { Screen } from '../../components/screen';
import { FamilySwitcher } from '../../family/components/family_switcher';
import { FamilyMergeOffers } from '../../family/components/merge_offer';
import { SyncNotices } from '../../family/components/sync_notices';
import { SyncStatusLine } from '../../family/components/sync_status_line';
import { HomeReminderNotices } from '../../reminders/components/reminder_notices';
import { TripList } from '../../travel/components/trip_list';
import { getCalendarHeaderProps } from '../calendar/calendar_header';
import { DaySection } from '../calendar/day_section';
import { useHomeCalendar } from '../calendar/use_home_calendar';
import { EmptyFamily } from '../components/empty_family';
import { NextDosesSection } from '../components/next_doses_section';
import { ProfilesSection } from '../components/profiles_section';

export function HomePage(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const family = useActiveFamily();
  const isSessionExpired = useAppStatus() === 'session_expired';
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const calendar = useHomeCalendar(scrollViewRef);
  const hasProfiles = useProfiles().length > 0;
  return (
    <Screen
      {...(hasProfiles && getCalendarHeaderProps(t, calendar))}
      scrollViewRef={scrollViewRef}
      title={family?.name ?? t('common.appName')}
      leading="none"
      titleAction={{ label: t('family.switcher.action'), onPress: () => setIsSwitcherOpen(true) }}
      onRefresh={() => services.sync.syncNow()}
    >
      {!isSessionExpired && <SyncStatusLine />}
      {hasProfiles && <DaySection calendar={calendar} />}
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
      <SyncNotices />
      <FamilyMergeOffers />
      <HomeContent />
      {isSwitcherOpen && <FamilySwitcher onClose={() => setIsSwitcherOpen(false)} />}
    </Screen>
  );
}

/** Memoized, so that a tap on the calendar does not render the sections below it again. */
const HomeContent = memo(function HomeContent(): ReactElement {
  const hasProfiles = useProfiles().length > 0;
  const isLoading = useIsFamilyLoading();
  if (!hasProfiles) {
    return isLoading ? <LoadingState /> : <EmptyFamily />;
  }
  return (
    <>
      <HomeReminderNotices />
      <ProfilesSection />
      <NextDosesSection />
      <TripList />
    </>
  );
});
