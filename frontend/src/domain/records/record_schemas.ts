import * as v from 'valibot';

export const ROLES = ['owner', 'editor', 'viewer'] as const;
export const PROFILE_KINDS = ['human', 'pet'] as const;
export const SEXES = ['f', 'm', 'unknown'] as const;
export const SPECIES = ['dog', 'cat', 'ferret', 'horse', 'other'] as const;
const DOSE_SOURCES = ['manual', 'paper_import', 'digital_import'] as const;
export const SEVERITIES = ['mild', 'moderate', 'severe'] as const;
export const SKIP_REASONS = [
  'given_date_unknown',
  'had_disease',
  'medical_advice',
  'declined',
  'other',
] as const;

/** `YYYY-MM-DD`, without a time zone. */
const calendarDate = v.pipe(v.string(), v.isoDate());
/** ISO 8601 instant in UTC with milliseconds, as `Date.prototype.toISOString` writes it. */
const timestamp = v.string();
/** ISO 3166-1 alpha-2 code. */
const countryCode = v.string();
const optionalText = v.nullable(v.string());

const syncedFields = { id: v.string(), updatedAt: timestamp, deleted: v.boolean() };
const profileRecordFields = { ...syncedFields, profileId: v.string() };

const familySchema = v.object({
  ...syncedFields,
  name: v.string(),
  country: countryCode,
  ownerId: v.string(),
  createdAt: timestamp,
});

const profileSchema = v.object({
  ...syncedFields,
  kind: v.picklist(PROFILE_KINDS),
  name: v.string(),
  birthDate: calendarDate,
  isBirthDateEstimated: v.boolean(),
  sex: v.picklist(SEXES),
  species: v.nullable(v.picklist(SPECIES)),
  country: countryCode,
  /** Null until a rule that depends on the country of birth has asked for it. */
  birthCountry: v.nullable(countryCode),
  hasWeakenedImmunity: v.boolean(),
  /** Opt-in series conditions of the dataset, such as a pet's lifestyle. */
  conditions: v.array(v.string()),
  /** True once "Add past vaccines" was completed or dismissed. */
  isHistoryReviewed: v.boolean(),
  diedOn: v.nullable(calendarDate),
  avatarColorIndex: v.number(),
  createdAt: timestamp,
});

const doseSchema = v.object({
  ...profileRecordFields,
  /** Null for a vaccine outside the catalogue, which `customVaccineName` names. */
  vaccineId: optionalText,
  customVaccineName: optionalText,
  diseaseIds: v.array(v.string()),
  doseNumber: v.number(),
  dateGiven: calendarDate,
  /** Expiry date of a pet's certificate; overrides the booster interval. */
  validUntil: v.nullable(calendarDate),
  lot: optionalText,
  clinic: optionalText,
  notes: optionalText,
  source: v.picklist(DOSE_SOURCES),
  attachmentId: optionalText,
  /** The result of the interval check when the dose was saved. Screens show the recomputed result. */
  intervalWarning: v.boolean(),
  /** Null after the author deleted their account. */
  createdBy: optionalText,
  /** The survivor's id, on the tombstone of a merged-away dose. Older stored doses lack the field. */
  mergedIntoId: v.nullish(v.string(), null),
});

const skipSchema = v.object({
  ...profileRecordFields,
  diseaseId: v.string(),
  doseNumber: v.number(),
  /** Identifies the season or pregnancy of a recurring dose. */
  occurrence: optionalText,
  reason: v.picklist(SKIP_REASONS),
  notes: optionalText,
});

const reactionSchema = v.object({
  ...profileRecordFields,
  doseId: v.string(),
  onset: timestamp,
  symptoms: v.array(v.string()),
  severity: v.picklist(SEVERITIES),
  durationHours: v.nullable(v.number()),
  notes: optionalText,
});

const countryChangeSchema = v.object({
  ...profileRecordFields,
  fromCountry: countryCode,
  toCountry: countryCode,
  changedOn: calendarDate,
});

const pregnancySchema = v.object({
  ...profileRecordFields,
  dueDate: calendarDate,
  endedOn: v.nullable(calendarDate),
});

const appointmentSchema = v.object({
  ...profileRecordFields,
  diseaseIds: v.array(v.string()),
  date: calendarDate,
  /** Local wall-clock time, `HH:mm`. */
  time: v.string(),
  clinic: optionalText,
});

const travelPlanSchema = v.object({
  ...syncedFields,
  profileIds: v.array(v.string()),
  /** Destinations in the order of the itinerary. */
  countries: v.array(countryCode),
  departure: calendarDate,
  /** Trip-dependent conditions and vaccines that the travellers opted in to. */
  conditions: v.array(v.string()),
  createdAt: timestamp,
});

/** The schema of each record type that is stored on the device and synced. */
export const RECORD_SCHEMAS = {
  family: familySchema,
  profile: profileSchema,
  dose: doseSchema,
  skip: skipSchema,
  reaction: reactionSchema,
  countryChange: countryChangeSchema,
  pregnancy: pregnancySchema,
  appointment: appointmentSchema,
  travelPlan: travelPlanSchema,
};
