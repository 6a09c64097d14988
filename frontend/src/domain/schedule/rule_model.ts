import * as v from 'valibot';

import {
  audienceFields,
  calendarDate,
  duration,
  effectiveFields,
  monthAndDay,
  optionalDate,
  optionalDuration,
  optionalFlag,
  optionalStrings,
  strings,
} from './rule_fields';

export const INFORMATION_REASONS = [
  'risk_group',
  'regional',
  'health_worker',
  'traveller',
  'individual_decision',
] as const;
export const REQUIREMENT_KINDS = ['law', 'school_entry', 'reported'] as const;

const ageFields = {
  /** The age at which the dose is due. */
  recommendedAge: optionalDuration,
  /** An earlier dose carries a warning. */
  minAge: optionalDuration,
  /** An earlier dose does not count. Defaults to 4 days before `minAge`. */
  absoluteMinAge: optionalDuration,
  /** The first age at which the dose is overdue. */
  pastDueAge: optionalDuration,
  /** From this age the dose is not given and the series ends. */
  maxAge: optionalDuration,
};

/** These count from the previous dose and mirror the age fields. */
const intervalFields = {
  recommendedInterval: optionalDuration,
  minInterval: optionalDuration,
  absoluteMinInterval: optionalDuration,
  pastDueInterval: optionalDuration,
};

const intervalSchema = v.object({
  ...intervalFields,
  ...effectiveFields,
  /** Counts from the dose that satisfied this rule of the series (1 is the first rule). */
  fromRule: v.optional(v.number()),
  /** Counts from the latest dose, for any disease, with one of these CVX codes. */
  fromCvxCodes: optionalStrings,
});

const skipConditionSchema = v.variant('type', [
  v.object({ type: v.literal('age'), fromAge: optionalDuration, untilAge: optionalDuration }),
  /** At least `minInterval` has passed since the previous dose. */
  v.object({ type: v.literal('interval'), minInterval: duration }),
  /** The disease has doses without `excludedValences` on at least `min` days, in any of its tracks. */
  v.object({
    type: v.literal('disease_count'),
    min: v.number(),
    excludedValences: optionalStrings,
    /** Also counts the doses that are reported, without a date, in the other tracks. */
    includesReported: optionalFlag,
  }),
  /** The number of matching doses is between `min` and `max`, inclusive. Until bounds are exclusive. */
  v.object({
    type: v.literal('count'),
    min: v.optional(v.number()),
    max: v.optional(v.number()),
    includesInvalid: optionalFlag,
    cvxCodes: optionalStrings,
    fromAge: optionalDuration,
    untilAge: optionalDuration,
    fromDate: optionalDate,
    untilDate: optionalDate,
  }),
]);

/** Omits a rule when all of its conditions hold. Without `context` it applies to both steps. */
const conditionalSkipSchema = v.object({
  ...effectiveFields,
  context: v.optional(v.picklist(['evaluation', 'forecast'])),
  conditions: v.array(skipConditionSchema),
});

const allowedVaccinesSchema = v.object({
  cvxCodes: strings,
  /** Narrows the codes to these brands. */
  vaccineIds: optionalStrings,
  fromAge: optionalDuration,
  untilAge: optionalDuration,
});

const scheduleRuleSchema = v.object({
  ...ageFields,
  ...intervalFields,
  /** The generic vaccine given for this dose, if it differs from the series' `vaccineId`. */
  vaccineId: v.optional(v.string()),
  /** From this age the dose is omitted and the series continues: a birth dose, a late start. */
  skipFromAge: optionalDuration,
  /** Numbered 0 and left out of the dose count. */
  isDoseZero: optionalFlag,
  /**
   * A dose before `minAge` is an extra dose without a warning. A missed booster is omitted once the
   * next booster's `recommendedAge` is reached.
   */
  isBooster: optionalFlag,
  /** The booster of a 2+1 course. It completes the primary series, so no later booster replaces it. */
  isPrimaryBooster: optionalFlag,
  isCatchUp: optionalFlag,
  /** Someone vaccinated on time never needs this dose, so descriptions leave it out. */
  isSupplemental: optionalFlag,
  /** A booster that repeats for life, this long after the previous dose. */
  boosterInterval: optionalDuration,
  /** One dose in each `season` of the series. */
  repeatsEachSeason: optionalFlag,
  /** Repeats until a dose is given at or after this age. */
  repeatUntilAge: optionalDuration,
  /** Repeats until a conditional skip ends it. */
  isRecurring: optionalFlag,
  conditionalSkips: v.optional(v.array(conditionalSkipSchema)),
  /** Replace the rule's own ages while they are in force. */
  formerAges: v.optional(v.array(v.object({ ...ageFields, ...effectiveFields }))),
  /** Must hold in addition to the rule's own interval. */
  intervals: v.optional(v.array(intervalSchema)),
  /** Validates a dose that fails the other intervals. Never used to forecast. */
  allowableInterval: v.optional(intervalSchema),
  /** Absent: every vaccine against the disease counts. */
  allowedVaccines: v.optional(v.array(allowedVaccinesSchema)),
  /** Vaccines that are invalid for this dose and do not start an interval. */
  inadvertentCvxCodes: optionalStrings,
  /** In a combination vaccine, this dose does not wait for the other diseases' intervals. */
  hasIntervalPriority: optionalFlag,
});

/** Repeats every year. `end` is inclusive, and lies in the next year if it precedes `start`. */
const seasonSchema = v.object({
  start: monthAndDay,
  end: monthAndDay,
  /** The first season's year. The dates in the series' conditions move with each later season. */
  firstYear: v.optional(v.number()),
});

export const seriesSchema = v.object({
  ...audienceFields,
  /** The series is evaluated separately for each of these diseases. */
  diseaseIds: strings,
  /** The series of one disease and track are alternatives. Tracks run in parallel. */
  track: v.optional(v.string()),
  sourceId: v.string(),
  /** The generic vaccine that is given, unless a rule names another. */
  vaccineId: v.string(),
  /** Replaces the vaccine of a dose that is meant for a younger age but planned from `fromAge` on. */
  lateVaccine: v.optional(v.object({ fromAge: duration, vaccineId: v.string() })),
  /** Replaces `sourceId` for a dose given or planned from `fromAge` on. */
  lateSource: v.optional(v.object({ fromAge: duration, sourceId: v.string() })),
  /** After this long without a dose, the series starts again at its first rule. */
  restartInterval: optionalDuration,
  /** The series ignores doses of vaccines that have one of these valences. */
  excludedValences: optionalStrings,
  /** An opt-in of the profile's `conditions`. It replaces the track's series that have none. */
  condition: v.optional(v.string()),
  /** Runs once in each pregnancy, and its ages count from the start of the pregnancy. */
  isPregnancy: optionalFlag,
  /** A pregnancy series is omitted for someone who had this many doses before the pregnancy. */
  priorDoseLimit: v.optional(v.number()),
  /** The same for dated doses from 15 years of age on. */
  priorAdultDoseLimit: v.optional(v.number()),
  /** The adult doses no longer count once the last of them is older than this. */
  priorDoseValidity: optionalDuration,
  /** The age range, end exclusive, of the first dose (or of today, before the first dose). */
  minStartAge: optionalDuration,
  maxStartAge: optionalDuration,
  /** The `maxAge` of every rule that has none. */
  maxAge: optionalDuration,
  /** From this age an unstarted series is information, not a due dose. */
  informationFromAge: optionalDuration,
  /** Chosen before the first dose whatever the age, instead of choosing by start age. */
  isDefault: optionalFlag,
  isCatchUp: optionalFlag,
  /** Chosen only if the given doses complete it. */
  isEvaluationOnly: optionalFlag,
  /** A vaccine without a CVX code does not count. */
  isProductSpecific: optionalFlag,
  season: v.optional(seasonSchema),
  rules: v.pipe(v.array(scheduleRuleSchema), v.minLength(1)),
});

export const sourceSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
  date: v.string(),
  url: v.optional(v.string()),
  isModelLabelled: optionalFlag,
});

/** A vaccine that may apply to some people. It is never due. */
const informationRuleSchema = v.object({
  ...audienceFields,
  diseaseIds: strings,
  vaccineId: v.string(),
  reason: v.picklist(INFORMATION_REASONS),
  minAge: optionalDuration,
  maxAge: optionalDuration,
  sourceId: v.string(),
});

/** Makes the routine doses of some diseases required. The first matching entry applies. */
const requirementRuleSchema = v.object({
  ...audienceFields,
  diseaseIds: strings,
  /** `reported` is a secondary table's claim, shown as "reported as required". */
  kind: v.picklist(REQUIREMENT_KINDS),
  /** The name of the law or authority. */
  authority: v.string(),
  /** Doses from this age on are not required. */
  maxAge: optionalDuration,
  sourceId: v.string(),
});

/** The year in which a disease's doses, from `fromDoseNumber` or `fromAge` on, entered the programme. */
const introductionSchema = v.object({
  diseaseIds: strings,
  year: v.number(),
  fromDoseNumber: v.optional(v.number()),
  fromAge: optionalDuration,
  sexes: audienceFields.sexes,
});

const ruleSetFields = {
  sources: v.array(sourceSchema),
  /** Among equally good alternatives the earlier series is chosen. */
  series: v.array(seriesSchema),
  information: v.optional(v.array(informationRuleSchema)),
  requirements: v.optional(v.array(requirementRuleSchema)),
};

/** The first source is the one shown for the schedule as a whole. */
export const countryScheduleSchema = v.object({
  ...ruleSetFields,
  /** A territory with no series of its own uses the schedule of the country with this code. */
  follows: v.optional(v.string()),
  introductions: v.optional(v.array(introductionSchema)),
  /** Birth cohorts that are presumed immune, optionally only if born in `birthCountry`. */
  immunities: v.optional(
    v.array(
      v.object({
        diseaseIds: strings,
        bornBefore: calendarDate,
        birthCountry: v.optional(v.string()),
      }),
    ),
  ),
  /** Before `untilAge`, a vaccine counts for these diseases instead of its own. */
  substitutions: v.optional(
    v.array(v.object({ cvxCode: v.string(), diseaseIds: strings, untilAge: duration })),
  ),
  /** A dose with `valence` before `untilAge` counts only for a rule with `isDoseZero`. */
  doseZero: v.optional(v.object({ valence: v.string(), untilAge: duration })),
  /** Within these ages and dates, a dose of unknown brand counts as `assumedVaccineId`. */
  assumptions: v.optional(
    v.array(
      v.object({
        ...effectiveFields,
        vaccineIds: strings,
        assumedVaccineId: v.string(),
        fromAge: optionalDuration,
        untilAge: optionalDuration,
      }),
    ),
  ),
  /** Live vaccines that need spacing besides the injected ones, and where the grace period applies. */
  liveVaccineGroups: v.optional(v.array(v.object({ cvxCodes: strings, hasGrace: v.boolean() }))),
});

export const petSchedulesSchema = v.object(ruleSetFields);

export type CountrySchedule = v.InferOutput<typeof countryScheduleSchema>;
export type PetSchedules = v.InferOutput<typeof petSchedulesSchema>;
export type Series = v.InferOutput<typeof seriesSchema>;
export type ScheduleRule = v.InferOutput<typeof scheduleRuleSchema>;
export type Interval = v.InferOutput<typeof intervalSchema>;
export type ConditionalSkip = v.InferOutput<typeof conditionalSkipSchema>;
export type SkipCondition = v.InferOutput<typeof skipConditionSchema>;
export type AllowedVaccines = v.InferOutput<typeof allowedVaccinesSchema>;
export type Season = v.InferOutput<typeof seasonSchema>;
export type Source = v.InferOutput<typeof sourceSchema>;
export type InformationRule = v.InferOutput<typeof informationRuleSchema>;
export type RequirementRule = v.InferOutput<typeof requirementRuleSchema>;
export type Audience = Pick<Series, keyof typeof audienceFields>;
export type AgeLimits = Pick<ScheduleRule, keyof typeof ageFields>;
export type EffectivePeriod = Pick<Interval, keyof typeof effectiveFields>;
