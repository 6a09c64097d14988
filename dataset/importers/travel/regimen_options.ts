import type { Vaccine } from '@/domain/catalogue/catalogue_model';
import type { Duration } from '@/domain/dates/duration';
import type { Regimen } from '@/domain/travel/travel_model';

/** A row of `vaccine_schedules.csv`. */
export type RegimenRow = Record<
  | 'disease'
  | 'product'
  | 'authority'
  | 'schedule_type'
  | 'min_age'
  | 'age_limit'
  | 'dose_count'
  | 'intervals'
  | 'doses_before_travel'
  | 'lead_time'
  | 'first_booster_interval'
  | 'booster_interval'
  | 'protection_duration'
  | 'condition'
  | 'source',
  string
>;

export type VaccinePredicate = (vaccine: Vaccine) => boolean;

/** How a schedule row becomes a regimen. */
export interface RegimenOptions extends Partial<
  Pick<
    Regimen,
    | 'purpose'
    | 'isOffered'
    | 'isSinglePack'
    | 'note'
    | 'immuneIfBornBefore'
    | 'overridesNationalSchedule'
    | 'acceptsNationalIntervals'
    | 'acceptsNationalCourse'
  >
> {
  vaccineId: string;
  /** Selects the only vaccines that count. */
  counts?: VaccinePredicate;
  excludes?: VaccinePredicate;
  /** The youngest age at which a past dose counts. Defaults to the row's `min_age`. */
  countedFromAge?: Duration;
  /** The shortest intervals at which past doses count, if shorter than the row's `intervals`. */
  countedIntervals?: Duration[];
  /** Values that complete or replace the row's. They mark the regimen as model-labelled. */
  corrections?: Partial<RegimenRow>;
}

export function hasValence(...valences: string[]): VaccinePredicate {
  return (vaccine) => valences.some((valence) => vaccine.valences.includes(valence));
}

export function hasBrand(brand: string): VaccinePredicate {
  return (vaccine) => vaccine.name.toLowerCase().startsWith(brand);
}

export const isPolysaccharide = hasValence('meningococcal_polysaccharide');
