import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { Profile } from '@/domain/records/record_types';
import { useToday } from '@/store/hooks/schedule_hooks';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { Sheet } from '../../components/sheet';
import { Row } from '../../components/stack';
import { joinLabelParts, Touchable } from '../../components/touchable';
import type { TripForm } from '../hooks/use_trip_form';
import { DepartureHeading } from './departure_heading';
import { Itinerary } from './itinerary';
import { TravellerAvatars } from './traveller_avatars';
import { TravellerSelector } from './traveller_selector';
import { TripTimeline } from './trip_timeline';

interface TripCardProps {
  form: TripForm;
  travellers: readonly Profile[];
  deadline: CalendarDate | undefined;
  isReadOnly: boolean;
}

function TravellersButton({
  form,
  travellers,
}: Pick<TripCardProps, 'form' | 'travellers'>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Touchable
        label={joinLabelParts(t('travel.trip.travellers'), ...travellers.map(({ name }) => name))}
        onPress={() => setIsOpen(true)}
      >
        <Row style={{ gap: 0 }}>
          <TravellerAvatars profiles={travellers} />
          <Icon name={travellers.length > 0 ? 'chevron-down' : 'account-plus-outline'} size={20} />
        </Row>
      </Touchable>
      {isOpen && (
        <Sheet
          title={t('travel.trip.travellers')}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <TravellerSelector form={form} />
        </Sheet>
      )}
    </>
  );
}

export function TripCard({ form, travellers, deadline, isReadOnly }: TripCardProps): ReactElement {
  const today = useToday();
  const { countries, departure } = form.values;
  return (
    <Card>
      <Itinerary
        countries={countries}
        onChange={isReadOnly ? undefined : (codes) => void form.setFieldValue('countries', codes)}
      />
      <Row>
        <DepartureHeading
          departure={departure}
          onChange={isReadOnly ? undefined : (date) => void form.setFieldValue('departure', date)}
        />
        {isReadOnly ? (
          <TravellerAvatars profiles={travellers} />
        ) : (
          <TravellersButton form={form} travellers={travellers} />
        )}
      </Row>
      {departure > today && (
        <TripTimeline today={today} departure={departure} deadline={deadline} />
      )}
    </Card>
  );
}
