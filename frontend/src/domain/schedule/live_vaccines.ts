import type { Vaccine } from '@/domain/catalogue/catalogue_model';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import type { ProfileRecords } from '@/domain/records/record_types';

import { findCurrentPregnancy } from './pregnancy';
import type { AskDoctorReason } from './schedule_types';

/** Injected live vaccines are given on one day or at least this far apart. */
export const LIVE_VACCINE_SPACING_DAYS = 28;

export function isInjectedLiveVaccine(vaccine: Vaccine): boolean {
  return vaccine.isLive && vaccine.route === 'injection';
}

/** Returns why a live vaccine on `date` needs medical advice, or null if it does not. */
export function getAskDoctorReason(
  records: ProfileRecords,
  date: CalendarDate,
): AskDoctorReason | null {
  if (findCurrentPregnancy(records.pregnancies, date)) return 'pregnancy';
  return records.profile.hasWeakenedImmunity ? 'weakened_immunity' : null;
}
