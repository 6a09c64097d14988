import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { Dataset } from '@/domain/dataset/dataset';
import type { ProfileRecords } from '@/domain/records/record_types';

import { assessPerson } from './assess_person';
import { assessPet } from './assess_pet';
import { createTravelContext } from './travel_context';
import type { TravelItem, Trip } from './travel_types';

/** What one person or pet needs for `trip`, most important first. */
export function assessTraveller(
  records: ProfileRecords,
  trip: Trip,
  dataset: Dataset,
  today: CalendarDate,
): TravelItem[] {
  if (trip.countries.length === 0) return [];
  const context = createTravelContext(records, trip, dataset, today);
  return records.profile.kind === 'pet' ? assessPet(context) : assessPerson(context);
}
