import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { compareDates } from '@/domain/dates/calendar_date';
import type { TravelPlan } from '@/domain/records/record_types';
import { useFormatter } from '@/i18n/formatter_context';
import { joinDetails, joinList } from '@/i18n/text_lists';
import { useProfiles, useTravelPlans } from '@/store/hooks/record_hooks';
import { useToday } from '@/store/hooks/schedule_hooks';

import { Button } from '../../components/button';
import { CardList } from '../../components/card';
import { IconCircle } from '../../components/icon';
import { ListRow } from '../../components/list_row';
import { SectionHeader } from '../../components/section_header';
import { Column } from '../../components/stack';
import { StatusRow } from '../../components/status_row';
import { useCountryName } from '../../hooks/use_country_name';

function TripRow({ plan }: { plan: TravelPlan }): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const getCountryName = useCountryName();
  const today = useToday();
  const travellers = useProfiles().filter(({ profile }) => plan.profileIds.includes(profile.id));
  const tone = plan.departure < today ? 'neutral' : 'upcoming';
  return (
    <StatusRow
      tone={tone}
      title={joinDetails(plan.countries.map(getCountryName))}
      subtitle={joinList(
        formatter.t,
        travellers.map(({ profile }) => profile.name),
      )}
      status={formatter.formatRelativeDate(plan.departure, today)}
      statusDetail={formatter.formatNearDate(plan.departure, today)}
      leading={<IconCircle name="airplane" size={30} tone={tone} />}
      onPress={() => navigation.navigate('Travel', { planId: plan.id })}
    />
  );
}

/** The Home section of saved trips: upcoming ones, soonest first, and past ones on request. */
export function TripList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [showsPastTrips, setShowsPastTrips] = useState(false);
  const plans = [...useTravelPlans()].sort((first, second) =>
    compareDates(first.departure, second.departure),
  );
  const upcomingPlans = plans.filter(({ departure }) => departure >= today);
  const pastPlans = plans.filter(({ departure }) => departure < today).reverse();
  const planTrip = (): void => navigation.navigate('Travel', {});
  return (
    <Column gap="sm">
      <SectionHeader
        title={t('travel.list.title')}
        action={{ label: t('travel.list.plan'), icon: 'plus', onPress: planTrip }}
      />
      {upcomingPlans.length === 0 && (
        <CardList>
          <ListRow
            icon="airplane"
            title={t('travel.list.empty')}
            subtitle={t('travel.list.emptyMessage')}
            onPress={planTrip}
          />
        </CardList>
      )}
      {[...upcomingPlans, ...(showsPastTrips ? pastPlans : [])].map((plan) => (
        <TripRow key={plan.id} plan={plan} />
      ))}
      {pastPlans.length > 0 && (
        <Button
          variant="link"
          label={t(showsPastTrips ? 'common.showLess' : 'travel.list.showPast')}
          onPress={() => setShowsPastTrips(!showsPastTrips)}
        />
      )}
    </Column>
  );
}
