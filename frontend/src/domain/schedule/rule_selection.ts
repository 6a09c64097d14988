import type { Dataset } from '@/domain/dataset/dataset';
import type { Profile } from '@/domain/records/record_types';

import type { Audience, CountrySchedule, Source } from './rule_model';

export type Residence = Pick<Profile, 'kind' | 'species' | 'country'>;

interface SelectedRules {
  rules: CountrySchedule;
  /** True if the country has no national schedule. */
  isFallback: boolean;
}

export function selectRules(dataset: Dataset, { kind, country }: Residence): SelectedRules {
  if (kind === 'pet') return { rules: dataset.getPetSchedules(), isFallback: false };
  const nationalRules = dataset.getCountrySchedule(country);
  return { rules: nationalRules ?? dataset.getInternationalSchedule(), isFallback: !nationalRules };
}

export function isForResidence(audience: Audience, { species, country }: Residence): boolean {
  return (
    (!audience.species || (species !== null && audience.species.includes(species))) &&
    (audience.countries?.includes(country) ?? true) &&
    !audience.excludedCountries?.includes(country)
  );
}

export function isInCohort(audience: Audience, { birthDate }: Profile): boolean {
  return (
    birthDate >= (audience.bornFrom ?? birthDate) && birthDate <= (audience.bornUntil ?? birthDate)
  );
}

export function isInAudience(audience: Audience, profile: Profile): boolean {
  return (
    isForResidence(audience, profile) &&
    isInCohort(audience, profile) &&
    (audience.sexes?.includes(profile.sex) ?? true)
  );
}

export function findSource(sources: readonly Source[], sourceId: string | null): Source | null {
  return sources.find(({ id }) => id === sourceId) ?? null;
}
