import type { Dataset } from '@/domain/dataset/dataset';
import { isAdultOn } from '@/domain/dates/age';
import { type CalendarDate, type DayNumber, toDayNumber } from '@/domain/dates/calendar_date';
import type { ProfileRecords } from '@/domain/records/record_types';
import type { Subject } from '@/domain/schedule/engine/engine_types';
import { createSubject } from '@/domain/schedule/engine/subject';
import { selectRules } from '@/domain/schedule/rule_selection';

import type { Trip } from './travel_types';

/** The inputs that the assessment of every vaccine shares. */
export interface TravelContext {
  records: ProfileRecords;
  dataset: Dataset;
  subject: Subject;
  trip: Trip;
  today: CalendarDate;
  departureDay: DayNumber;
  /** The planned days of the routine combinations that cover the vaccine under assessment. */
  combinationDays: readonly DayNumber[];
}

export function createTravelContext(
  records: ProfileRecords,
  trip: Trip,
  dataset: Dataset,
  today: CalendarDate,
): TravelContext {
  const { rules } = selectRules(dataset, records.profile);
  const subject = createSubject(records, rules, dataset.getCatalogue(), today);
  const departureDay = toDayNumber(trip.departure);
  return { records, dataset, subject, trip, today, departureDay, combinationDays: [] };
}

/** The age on departure decides, so that a birthday does not change the rules midway through a plan. */
export function isChildTraveller({ profile }: ProfileRecords, { departure }: Trip): boolean {
  return profile.kind === 'human' && !isAdultOn(profile.birthDate, departure);
}

export function getDiseaseIds(dataset: Dataset, diseaseKey: string): string[] {
  return dataset.getTravelRules().diseaseGroups[diseaseKey] ?? [diseaseKey];
}

export function countReportedDoses({ skips }: ProfileRecords, diseaseIds: string[]): number {
  const reported = skips.filter(
    ({ diseaseId, reason }) => diseaseId === diseaseIds[0] && reason === 'given_date_unknown',
  );
  return new Set(reported.map(({ doseNumber }) => doseNumber)).size;
}
