import type { TFunction } from 'i18next';

import type { Disease, Vaccine, VaccineSpecies } from '@/domain/catalogue/catalogue_model';

import { SPECIES_ICONS } from '../components/avatar';
import type { IconName } from '../components/icon';

/** Who a vaccine is for, or a disease affects. */
export type Audience = 'human' | VaccineSpecies;

const AUDIENCE_ICONS: Record<Audience, IconName> = {
  ...SPECIES_ICONS,
  human: 'account-multiple-outline',
  rabbit: 'rabbit',
};

export function listVaccineAudiences({ target, species }: Vaccine): Audience[] {
  return target === 'human' ? ['human'] : species;
}

export function listDiseaseAudiences({ targets, species }: Disease): Audience[] {
  return targets.includes('human') ? ['human', ...species] : species;
}

export function getAudienceName(t: TFunction, audience: Audience): string {
  return t(`catalogue.audiences.${audience}`);
}

export function getAudienceIcon(audience: Audience): IconName {
  return AUDIENCE_ICONS[audience];
}
