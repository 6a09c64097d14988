import type { Vaccine } from '@/domain/catalogue/catalogue_model';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import { BLANK_DOSE_DETAILS, createEmptyRecords } from '@/domain/records/blank_records';
import type { Dose, Profile, ProfileRecords } from '@/domain/records/record_types';

const SYNCED_FIELDS = { updatedAt: '1970-01-01T00:00:00.000Z', deleted: false };

export type ProfileFacts = Pick<
  Profile,
  'id' | 'kind' | 'sex' | 'species' | 'country' | 'birthDate'
>;

export interface DoseFacts {
  vaccine: Vaccine;
  dateGiven: CalendarDate;
  doseNumber?: number;
}

/** Ids sort in input order. */
function getCommandDoseId(doseIndex: number): string {
  return String(doseIndex).padStart(4, '0');
}

/** Builds the records that the app would store for a profile given on the command line. */
export function createCommandRecords(
  facts: ProfileFacts,
  doses: readonly DoseFacts[],
): ProfileRecords {
  const profile: Profile = {
    ...SYNCED_FIELDS,
    ...facts,
    name: facts.id,
    isBirthDateEstimated: false,
    birthCountry: null,
    hasWeakenedImmunity: false,
    conditions: [],
    isHistoryReviewed: true,
    diedOn: null,
    avatarColorIndex: 0,
    createdAt: SYNCED_FIELDS.updatedAt,
  };
  const createDose = ({ vaccine, dateGiven, doseNumber = 1 }: DoseFacts, index: number): Dose => ({
    ...SYNCED_FIELDS,
    id: getCommandDoseId(index),
    profileId: profile.id,
    vaccineId: vaccine.id,
    diseaseIds: vaccine.diseaseIds,
    doseNumber,
    dateGiven,
    ...BLANK_DOSE_DETAILS,
  });
  return { ...createEmptyRecords(profile), doses: doses.map(createDose) };
}
