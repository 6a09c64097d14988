import { BLANK_DOSE_DETAILS, createEmptyRecords } from '@/domain/records/blank_records';
import type {
  Appointment,
  CountryChange,
  Dose,
  Pregnancy,
  Profile,
  ProfileRecords,
  Reaction,
  Skip,
  TravelPlan,
} from '@/domain/records/record_types';

const TIMESTAMP = '2026-01-01T00:00:00.000Z';

/** The id of `buildProfile()`, and the `profileId` of the other builders, unless overridden. */
export const DEFAULT_PROFILE_ID = buildId(1);

let lastSequenceNumber = 1000;

/** Returns a valid UUID. UUIDs sort in the order of their `sequenceNumber`. */
export function buildId(sequenceNumber: number = ++lastSequenceNumber): string {
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

function buildSyncedFields(): Pick<Profile, 'id' | 'updatedAt' | 'deleted'> {
  return { id: buildId(), updatedAt: TIMESTAMP, deleted: false };
}

/** A test with several profiles passes `id: buildId()` for each one after the first. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...buildSyncedFields(),
    id: DEFAULT_PROFILE_ID,
    kind: 'human',
    name: 'Asha',
    birthDate: '2026-01-01',
    isBirthDateEstimated: false,
    sex: 'f',
    species: null,
    country: 'IN',
    birthCountry: null,
    hasWeakenedImmunity: false,
    conditions: [],
    isHistoryReviewed: true,
    diedOn: null,
    avatarColorIndex: 0,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildPetProfile(overrides: Partial<Profile> = {}): Profile {
  return buildProfile({ kind: 'pet', species: 'dog', name: 'Bruno', sex: 'm', ...overrides });
}

export function buildDose(overrides: Partial<Dose> = {}): Dose {
  return {
    ...buildSyncedFields(),
    ...BLANK_DOSE_DETAILS,
    profileId: DEFAULT_PROFILE_ID,
    vaccineId: null,
    customVaccineName: overrides.vaccineId ? null : 'Hepatitis B',
    diseaseIds: ['hepatitis_b'],
    doseNumber: 1,
    dateGiven: '2026-01-01',
    ...overrides,
  };
}

export function buildSkip(overrides: Partial<Skip> = {}): Skip {
  return {
    ...buildSyncedFields(),
    profileId: DEFAULT_PROFILE_ID,
    diseaseId: 'hepatitis_b',
    doseNumber: 1,
    occurrence: null,
    reason: 'declined',
    notes: null,
    ...overrides,
  };
}

export function buildReaction(overrides: Partial<Reaction> & Pick<Reaction, 'doseId'>): Reaction {
  return {
    ...buildSyncedFields(),
    profileId: DEFAULT_PROFILE_ID,
    onset: '2026-01-01T12:00:00.000Z',
    symptoms: ['fever'],
    severity: 'mild',
    durationHours: null,
    notes: null,
    ...overrides,
  };
}

export function buildCountryChange(overrides: Partial<CountryChange> = {}): CountryChange {
  return {
    ...buildSyncedFields(),
    profileId: DEFAULT_PROFILE_ID,
    fromCountry: 'IN',
    toCountry: 'DE',
    changedOn: '2026-06-01',
    ...overrides,
  };
}

export function buildPregnancy(overrides: Partial<Pregnancy> = {}): Pregnancy {
  return {
    ...buildSyncedFields(),
    profileId: DEFAULT_PROFILE_ID,
    dueDate: '2027-06-01',
    endedOn: null,
    ...overrides,
  };
}

export function buildAppointment(overrides: Partial<Appointment> = {}): Appointment {
  return {
    ...buildSyncedFields(),
    profileId: DEFAULT_PROFILE_ID,
    diseaseIds: ['hepatitis_b'],
    date: '2027-02-01',
    time: '10:30',
    clinic: null,
    ...overrides,
  };
}

export function buildTravelPlan(overrides: Partial<TravelPlan> = {}): TravelPlan {
  return {
    ...buildSyncedFields(),
    profileIds: [DEFAULT_PROFILE_ID],
    countries: ['KE'],
    departure: '2027-06-01',
    conditions: [],
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildProfileRecords(overrides: Partial<ProfileRecords> = {}): ProfileRecords {
  return { ...createEmptyRecords(buildProfile()), ...overrides };
}
