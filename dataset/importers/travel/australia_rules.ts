import type { PetRule } from '@/domain/travel/travel_model';

/** DAFF's groups 1 and 2 of approved origins, from the glossary of its import permit application. */
const RABIES_FREE_CODES =
  'AS BB BH CC CK CX FJ FK FM GU IS JP KI MU NC NF NR NU NZ PF PG PW SB SG TO TV VU WF WS'.split(
    ' ',
  );

/** DAFF's group 3: approved origins where rabies is present but well controlled. */
const GROUP_3_CODES = (
  'AE AG AR AT BE BG BM BN BS CA CH CL CY CZ DE DK EE ES FI FR GB GG GI GL GR HK HR HU IE IL IM ' +
  'IT JE JM KN KR KW KY LC LI LT LU LV MC ME MO MP MT NL NO PL PR PT QA RE RS SC SE SI SK TT TW ' +
  'US UY VC VG VI ZA'
).split(' ');

export const AUSTRALIA_ORIGIN_GROUPS = {
  au_rabies_free: RABIES_FREE_CODES,
  au_approved: [...RABIES_FREE_CODES, ...GROUP_3_CODES],
};

/** The rules of group 3 also bind a pet that comes through such a country from an unapproved one. */
export const AUSTRALIA_RABIES_ORIGIN = { originGroup: 'au_rabies_free', isOriginExcluded: true };

const species: PetRule['species'] = ['dog', 'cat'];

/** The rules that the source table lacks. */
export const AUSTRALIA_ADDITIONAL_RULES: PetRule[] = [
  { parameter: 'rabies_vaccination_not_required', species, originGroup: 'au_rabies_free' },
  { parameter: 'origin_not_approved', species, originGroup: 'au_approved', isOriginExcluded: true },
  // Advice, not law: a sample taken sooner after a first vaccination may fail the test.
  {
    parameter: 'titre_sample_after_vaccination',
    duration: 'P4W',
    species,
    ...AUSTRALIA_RABIES_ORIGIN,
  },
];
