import type { Disease, Vaccine, VaccineSpecies } from '@/domain/catalogue/catalogue_model';

import { SPECIES_ICONS } from '../components/avatar';
import type { IconName } from '../components/icon';

export const ROUTE_ICONS: Record<Vaccine['route'], IconName> = {
  injection: 'needle',
  oral: 'water-outline',
  nasal: 'spray',
};

export const VACCINE_SPECIES_ICONS: Record<VaccineSpecies, IconName> = {
  ...SPECIES_ICONS,
  rabbit: 'rabbit',
};

function getAnimalIcon([species, ...otherSpecies]: readonly VaccineSpecies[]): IconName {
  return species && otherSpecies.length === 0 ? VACCINE_SPECIES_ICONS[species] : 'paw';
}

export function getVaccineIcon({ target, species, route }: Vaccine): IconName {
  return target === 'human' ? ROUTE_ICONS[route] : getAnimalIcon(species);
}

export function getDiseaseIcon({ targets, species }: Disease): IconName {
  return targets.includes('human') ? 'virus-outline' : getAnimalIcon(species);
}
