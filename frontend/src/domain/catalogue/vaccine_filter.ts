import type { Profile } from '@/domain/records/record_types';

import type { Disease, Vaccine, VaccineSpecies } from './catalogue_model';

export type Recipient = Pick<Profile, 'kind' | 'species'>;

/** Rabbits are the only animals of the profile species `other` that the catalogue covers. */
function getVaccineSpecies({ species }: Recipient): VaccineSpecies {
  return species === null || species === 'other' ? 'rabbit' : species;
}

export function isVaccineFor(vaccine: Vaccine, recipient: Recipient): boolean {
  return recipient.kind === 'human'
    ? vaccine.target === 'human'
    : vaccine.species.includes(getVaccineSpecies(recipient));
}

/** An animal of the species `other` can be vaccinated against any animal disease. */
export function isDiseaseFor(disease: Disease, recipient: Recipient): boolean {
  if (recipient.kind === 'human') return disease.targets.includes('human');
  if (recipient.species === 'other') return disease.targets.includes('veterinary');
  return disease.species.includes(getVaccineSpecies(recipient));
}
