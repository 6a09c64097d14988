import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { assessTraveller } from '@/domain/travel/assess_traveller';
import { findNextDeadline } from '@/domain/travel/item_groups';
import { toggleValue } from '@/domain/utils/toggle_value';
import { useCanEdit } from '@/store/hooks/family_hooks';
import { useProfiles } from '@/store/hooks/record_hooks';
import { useDataset, useToday } from '@/store/hooks/schedule_hooks';

import { Banner } from '../../components/banner';
import { EmptyState } from '../../components/empty_state';
import { ProfileSelector } from '../../components/profile_selector';
import { SectionHeader } from '../../components/section_header';
import { Column } from '../../components/stack';
import type { TripForm } from '../hooks/use_trip_form';
import { TravellerSelector } from './traveller_selector';
import { TripAdvice } from './trip_advice';
import { TripCard } from './trip_card';

interface TripBodyProps {
  form: TripForm;
  isReadOnly: boolean;
}

function TripSetup({ form }: { form: TripForm }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  return (
    <>
      <SectionHeader title={t('travel.trip.travellers')} />
      <TravellerSelector
        form={form}
        onAdd={canEdit ? () => navigation.navigate('ProfileForm') : undefined}
      />
      <EmptyState
        illustration="airplane-takeoff"
        title={t('travel.trip.emptyTitle')}
        message={t('travel.trip.emptyMessage')}
      />
    </>
  );
}

/** The trip's card and, once the trip is described, the advice for one traveller at a time. */
export function TripBody({ form, isReadOnly }: TripBodyProps): ReactElement {
  const { t } = useTranslation();
  const dataset = useDataset();
  const today = useToday();
  const trip = form.values;
  const travellers = useProfiles().filter(({ profile }) => trip.profileIds.includes(profile.id));
  const travellerProfiles = travellers.map(({ profile }) => profile);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const traveller = travellers.find(({ profile }) => profile.id === selectedId) ?? travellers[0];

  const hasItinerary = trip.countries.length > 0 && trip.departure !== '';
  const isDescribed = traveller !== undefined && hasItinerary;
  const isUpcoming = isDescribed && trip.departure >= today;
  const items = isUpcoming ? assessTraveller(traveller, trip, dataset, today) : [];
  const toggleOptIn = (optInKey: string): void =>
    void form.setFieldValue('conditions', toggleValue(trip.conditions, optInKey));

  return (
    <>
      <TripCard
        form={form}
        travellers={hasItinerary ? travellerProfiles : null}
        deadline={findNextDeadline(items)}
        isReadOnly={isReadOnly}
      />
      {!isDescribed && !isReadOnly && <TripSetup form={form} />}
      {isDescribed && !isUpcoming && <Banner message={t('travel.trip.departedMessage')} />}
      {isUpcoming && travellers.length > 1 && (
        <Column role="radiogroup" aria-label={t('travel.trip.showFor')}>
          <ProfileSelector
            role="radio"
            profiles={travellerProfiles}
            selectedIds={[traveller.profile.id]}
            onToggle={setSelectedId}
          />
        </Column>
      )}
      {isUpcoming && (
        <TripAdvice
          trip={trip}
          profile={traveller.profile}
          items={items}
          onToggleOptIn={isReadOnly ? undefined : toggleOptIn}
        />
      )}
    </>
  );
}
