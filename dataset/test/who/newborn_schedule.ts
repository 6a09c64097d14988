import { listDueDates } from '@test/builders/schedule_builders';
import { computeNationalSchedule, TODAY } from '@test/dataset/national_schedule_helpers';

import { addDuration } from '@/domain/dates/duration';
import type { Schedule } from '@/domain/schedule/schedule_types';

export function computeNewbornSchedule(country: string): Schedule {
  return computeNationalSchedule({ country, sex: 'f', birthDate: TODAY });
}

export function listNewbornDueDates(country: string, diseaseId: string): string[] {
  return listDueDates(computeNewbornSchedule(country), diseaseId);
}

/** The dates on which the newborn reaches the space-separated `ages`, such as `6W 9M 4Y`. */
export function listDatesAtAges(ages: string): string[] {
  return ages.split(' ').map((age) => addDuration(TODAY, `P${age}`));
}
