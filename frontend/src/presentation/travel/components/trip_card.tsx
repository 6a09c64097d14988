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
import { useIsLargeText } from '../../hooks/use_large_text';
import { SPACING } from '../../theme/metrics';
import type { TripForm } from '../hooks/use_trip_form';
import { DepartureHeading } from './departure_heading';
import { Itinerary } from './itinerary';
import { TravellerAvatars } from './traveller_avatars';
import { TravellerSelector } from './traveller_selector';
import { TripTimeline } from './trip_timeline';

/** The touch targets of the countries supply the rest of the padding. */
const EDITABLE_CARD_STYLE = { paddingTop: SPACING.sm };

interface TripCardProps {
  form: TripForm;
  /** Null until the trip has a country and a date: the page then lists the travellers itself. */
  travellers: readonly Profile[] | null;
  deadline: CalendarDate | undefined;
  isReadOnly: boolean;
}

function TravellersButton({
  form,
  travellers,
}: {
  form: TripForm;
  travellers: readonly Profile[];
}): ReactElement {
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
  const isLargeText = useIsLargeText();
  const { countries, departure } = form.values;
  const avatars =
    travellers &&
    (isReadOnly ? (
      <TravellerAvatars profiles={travellers} />
    ) : (
      <TravellersButton form={form} travellers={travellers} />
    ));
  return (
    <Card style={!isReadOnly && EDITABLE_CARD_STYLE}>
      <Itinerary
        countries={countries}
        onChange={isReadOnly ? undefined : (codes) => void form.setFieldValue('countries', codes)}
      />
      <Row>
        <DepartureHeading
          departure={departure}
          onChange={isReadOnly ? undefined : (date) => void form.setFieldValue('departure', date)}
        />
        {!isLargeText && avatars}
      </Row>
      {isLargeText && avatars}
      {departure > today && (
        <TripTimeline today={today} departure={departure} deadline={deadline} />
      )}
    </Card>
  );
}
