import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/domain/records/record_types';
import type { TravelItem, Trip } from '@/domain/travel/travel_types';
import {
  listDestinationSources,
  listTripConditions,
  needsCertificateOnReturn,
} from '@/domain/travel/trip_goals';
import { useDataset } from '@/store/hooks/schedule_hooks';

import { Banner } from '../../components/banner';
import { CardList } from '../../components/card';
import { ChoiceRow } from '../../components/list_row';
import { SectionHeader } from '../../components/section_header';
import { Text } from '../../components/text';
import { useCountryName } from '../../hooks/use_country_name';
import { SourceRow } from '../../schedule/components/source_row';
import { TravellerItems } from './traveller_items';

interface TripAdviceProps {
  trip: Trip;
  profile: Profile;
  items: TravelItem[];
  /** Absent if the trip is read-only. */
  onToggleOptIn?: (optInKey: string) => void;
}

function TripConditions({ trip, onToggleOptIn }: TripAdviceProps): ReactElement | null {
  const { t } = useTranslation();
  const conditions = listTripConditions(trip.countries, useDataset().getTravelRules());
  if (!onToggleOptIn || conditions.length === 0) return null;
  return (
    <CardList>
      {conditions.map((condition) => (
        <ChoiceRow
          key={condition}
          role="switch"
          title={t(`travel.tripCondition.${condition}`)}
          isChecked={trip.conditions.includes(condition)}
          onPress={() => onToggleOptIn(condition)}
        />
      ))}
    </CardList>
  );
}

function PersonAdvice(props: TripAdviceProps): ReactElement {
  const { trip, profile, ...itemProps } = props;
  const { t } = useTranslation();
  const rules = useDataset().getTravelRules();
  const getCountryName = useCountryName();
  const countries = [...new Set(trip.countries)];
  const sourceRows = countries.flatMap((code) =>
    listDestinationSources(rules, code).map((source) => (
      <SourceRow key={code + source.name} title={getCountryName(code)} source={source} />
    )),
  );
  return (
    <>
      <TripConditions {...props} />
      {countries
        .filter((code) => !rules.destinations[code])
        .map((code) => (
          <Banner
            key={code}
            variant="warning"
            message={t('travel.sources.noAdvice', { country: getCountryName(code) })}
          />
        ))}
      {needsCertificateOnReturn(profile, trip, rules) && (
        <Banner
          icon="passport"
          message={t('travel.note.certificateOnReturn', {
            country: getCountryName(profile.country),
          })}
        />
      )}
      <TravellerItems {...itemProps} profile={profile} departure={trip.departure} />
      <SectionHeader title={t('travel.sources.title')} />
      <Banner message={t('travel.sources.notCovered')} />
      {sourceRows.length > 0 && <CardList>{sourceRows}</CardList>}
      <Text variant="caption">{t('travel.sources.attribution')}</Text>
    </>
  );
}

/** One traveller's vaccines with the notices and sources that go with them. */
export function TripAdvice(props: TripAdviceProps): ReactElement {
  const { t } = useTranslation();
  const { trip, profile, items } = props;
  if (profile.kind === 'human') return <PersonAdvice {...props} />;
  return (
    <>
      <TravellerItems profile={profile} items={items} departure={trip.departure} />
      <Banner message={t('travel.pet.notice')} />
    </>
  );
}
