export const GUIDELINES_FILE = 'pets/vaccine_schedules.csv';

/** Durations are ISO 8601; `a..b` is a range and `;` separates the intervals of a series. */
export type GuidelineRow = Record<
  | 'species'
  | 'guideline'
  | 'diseases'
  | 'formulation'
  | 'life_stage'
  | 'first_dose_age'
  | 'dose_count'
  | 'intervals'
  | 'repeat_until_age'
  | 'final_dose_age'
  | 'first_booster_age'
  | 'first_booster_interval'
  | 'second_booster_age'
  | 'booster_interval'
  | 'high_risk_booster_interval'
  | 'condition'
  | 'source',
  string
>;
