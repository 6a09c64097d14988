import * as v from 'valibot';

import { SPECIES } from '@/domain/records/record_schemas';
import { duration, optionalFlag, strings } from '@/domain/schedule/rule_fields';
import { seriesSchema, sourceSchema } from '@/domain/schedule/rule_model';

export const TRAVEL_AUTHORITIES = ['CDC', 'NaTHNaC'] as const;

/** The codes that narrow a recommendation or a certificate rule. */
export const ADVICE_CONDITIONS = [
  'active_transmission',
  'age_under_60',
  'all_travellers_at_conakry_airport_else_from_risk_countries',
  'bat_contact_only',
  'dog_rabies_common',
  'dog_rabies_sometimes',
  'dog_rabies_unknown',
  'except_listed_areas',
  'food_water_exposure',
  'four_brazilian_states_only',
  'hajj_umrah',
  'long_stay',
  'long_stay_or_rural',
  'meningitis_belt_dry_season',
  'outbreak_areas',
  'poliovirus_detected',
  'risk_areas_only',
  'south_american_origins_after_stay_over_10_days',
  'stay_over_4_weeks',
  'tick_exposure',
  'wildlife_rabies',
] as const;

/** The conditions that the user confirms for a whole trip. Each makes a certificate required. */
export const TRIP_CONDITIONS = ['hajj_umrah', 'stay_over_4_weeks'] as const;

const REGIMEN_NOTES = [
  'infant_dose_is_extra',
  'narrow_groups_only',
  'post_exposure_doses_still_needed',
  'precaution_from_age_60',
  'previous_dengue_infection',
] as const;

export const PET_DURATION_PARAMETERS = [
  'min_entry_age',
  'min_vaccination_age',
  'wait_after_primary_vaccination',
  'primary_vaccination_valid_for',
  'second_dose_interval',
  'titre_sample_after_vaccination',
  'wait_after_titre_sample',
  'advance_notification',
  'min_residence_in_approved_country',
  'quarantine',
  'quarantine_without_titre',
] as const;

export const PET_FLAG_PARAMETERS = [
  'rabies_vaccination_required',
  'rabies_vaccination_not_required',
  'origin_not_approved',
  'microchip_before_vaccination',
  'microchip_required',
  'import_form_required',
  'tapeworm_treatment_before_arrival',
] as const;

const optionalCondition = v.optional(v.picklist(ADVICE_CONDITIONS));

const recommendationSchema = v.object({
  /** A key of `diseaseGroups`, or a disease id. */
  diseaseKey: v.string(),
  level: v.picklist(['most_travellers', 'some_travellers']),
  condition: optionalCondition,
  authority: v.picklist(TRAVEL_AUTHORITIES),
});

const certificateRuleSchema = v.object({
  diseaseKey: v.string(),
  /** Absent: every arrival needs the certificate. */
  origins: v.optional(
    v.object({ includesRiskCountries: v.boolean(), countries: strings, exemptCountries: strings }),
  ),
  minAge: v.optional(duration),
  /** Exclusive. */
  ageLimit: v.optional(duration),
  condition: optionalCondition,
  date: v.string(),
  isModelLabelled: optionalFlag,
});

const pageSchema = v.object({ url: v.string(), date: v.string() });

const destinationSchema = v.object({
  /** The official page of each authority that has one. */
  pages: v.object({ CDC: v.optional(pageSchema), NaTHNaC: v.optional(pageSchema) }),
  recommendations: v.array(recommendationSchema),
  certificates: v.array(certificateRuleSchema),
});

/** One way to become protected, or to obtain a certificate, against one disease. */
const regimenSchema = v.object({
  diseaseKey: v.string(),
  purpose: v.picklist(['certificate', 'destination', 'routine']),
  /** The generic vaccine that is given. */
  vaccineId: v.string(),
  /** Absent: every vaccine counts, except those in `excludedVaccineIds`. */
  countedVaccineIds: v.optional(strings),
  excludedVaccineIds: v.optional(strings),
  /** False for a regimen that is recognised in a history and never started. */
  isOffered: v.boolean(),
  isAccelerated: optionalFlag,
  /** The age range, end exclusive, in which the regimen is started. */
  minAge: duration,
  ageLimit: v.optional(duration),
  /** The regimen applies only to someone who is under `ageLimit` on departure. */
  endsAtAgeLimit: optionalFlag,
  /**
   * One rule for each dose. The protection from a dose ends after the next rule's `pastDueInterval`
   * or `boosterInterval`.
   */
  rules: seriesSchema.entries.rules,
  dosesBeforeTravel: v.number(),
  /** The days from the last dose before travel to protection. */
  leadDays: v.number(),
  /** After the protection has ended, the regimen starts again from its first dose. */
  restartsAfterLapse: optionalFlag,
  /** The doses come in one pack, so a record that no other follows in time is the whole course. */
  isSinglePack: optionalFlag,
  /** A dose that is reported without a date doesn't count. */
  needsDoseDate: optionalFlag,
  /** A routine regimen that a child follows too, in place of the national schedule. */
  overridesNationalSchedule: optionalFlag,
  /** A child's doses also count at the intervals of a national series of the same vaccine. */
  acceptsNationalIntervals: optionalFlag,
  /** The doses that a national series of the same vaccine gives under `ageLimit` are a regimen too. */
  acceptsNationalCourse: optionalFlag,
  isLifelong: optionalFlag,
  immuneIfBornBefore: v.optional(v.string()),
  note: v.optional(v.picklist(REGIMEN_NOTES)),
  source: sourceSchema,
});

const petRuleSchema = v.object({
  parameter: v.picklist([...PET_DURATION_PARAMETERS, ...PET_FLAG_PARAMETERS]),
  duration: v.optional(duration),
  species: v.array(v.picklist(SPECIES)),
  /** A key of `petOriginGroups`. Absent: every origin. */
  originGroup: v.optional(v.string()),
  /** The rule applies to origins outside `originGroup`. */
  isOriginExcluded: optionalFlag,
  /** The rule depends on a fact that the app lacks. It is shown and not used for timing. */
  isConditional: optionalFlag,
  isModelLabelled: optionalFlag,
});

const petRuleSetSchema = v.object({
  countries: strings,
  source: sourceSchema,
  rules: v.array(petRuleSchema),
});

export const travelRulesSchema = v.object({
  /** By country code. */
  destinations: v.record(v.string(), destinationSchema),
  yellowFeverRiskCountries: strings,
  /** The diseases that travel advice names together, such as the meningococcal serogroups. */
  diseaseGroups: v.record(v.string(), strings),
  /** Among equally short regimens the earlier one is chosen. */
  regimens: v.array(regimenSchema),
  petRuleSets: v.array(petRuleSetSchema),
  petOriginGroups: v.record(v.string(), strings),
});

export type TravelRules = v.InferOutput<typeof travelRulesSchema>;
export type Destination = v.InferOutput<typeof destinationSchema>;
export type Recommendation = v.InferOutput<typeof recommendationSchema>;
export type CertificateRule = v.InferOutput<typeof certificateRuleSchema>;
export type Regimen = v.InferOutput<typeof regimenSchema>;
export type PetRule = v.InferOutput<typeof petRuleSchema>;
export type PetRuleSet = v.InferOutput<typeof petRuleSetSchema>;
export type AdviceCondition = (typeof ADVICE_CONDITIONS)[number];
export type TripCondition = (typeof TRIP_CONDITIONS)[number];
export type TravelAuthority = (typeof TRAVEL_AUTHORITIES)[number];
