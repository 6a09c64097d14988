import type { InferOutput } from 'valibot';

import type { RECORD_SCHEMAS, ROLES, SPECIES } from './record_schemas';

export type RecordType = keyof typeof RECORD_SCHEMAS;
export type RecordOfType<Type extends RecordType> = InferOutput<(typeof RECORD_SCHEMAS)[Type]>;

export type Family = RecordOfType<'family'>;
export type Profile = RecordOfType<'profile'>;
export type Dose = RecordOfType<'dose'>;
export type Skip = RecordOfType<'skip'>;
export type Reaction = RecordOfType<'reaction'>;
export type CountryChange = RecordOfType<'countryChange'>;
export type Pregnancy = RecordOfType<'pregnancy'>;
export type Appointment = RecordOfType<'appointment'>;
export type TravelPlan = RecordOfType<'travelPlan'>;

export type Role = (typeof ROLES)[number];
export type Species = (typeof SPECIES)[number];
export type Sex = Profile['sex'];
export type SkipReason = Skip['reason'];
export type Severity = Reaction['severity'];

/** A profile with its records, tombstones excluded. */
export interface ProfileRecords {
  profile: Profile;
  doses: readonly Dose[];
  skips: readonly Skip[];
  reactions: readonly Reaction[];
  countryChanges: readonly CountryChange[];
  pregnancies: readonly Pregnancy[];
  appointments: readonly Appointment[];
}
