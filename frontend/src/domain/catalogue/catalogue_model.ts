import * as v from 'valibot';

export const VACCINE_TARGETS = ['human', 'veterinary'] as const;
export const VACCINE_SPECIES = ['dog', 'cat', 'ferret', 'horse', 'rabbit'] as const;
export const CODE_SYSTEMS = ['cvx', 'snomedCt', 'atc', 'nuva'] as const;

/**
 * `product` is a brand. `generic` stands for any brand of a combination ("MMR") and has a translated
 * name. `formulation` is a CVX code that is narrower than a generic entry.
 */
const VACCINE_KINDS = ['generic', 'product', 'formulation'] as const;
export const VACCINE_ROUTES = ['injection', 'oral', 'nasal'] as const;
const VACCINE_SOURCES = ['nuva', 'cdc', 'regulator', 'label', 'model-labelled'] as const;

const strings = v.array(v.string());

export const vaccineSchema = v.object({
  /** Stable across dataset versions, because stored doses refer to it. */
  id: v.string(),
  kind: v.picklist(VACCINE_KINDS),
  /** The brand, or the English name of a generic entry or formulation. */
  name: v.string(),
  /** Other spellings and abbreviations. */
  aliases: strings,
  /** `name` and `aliases` as `buildSearchText` writes them, so that the first search needs no set-up. */
  searchText: v.string(),
  target: v.picklist(VACCINE_TARGETS),
  /** Empty when `target` is `human`. */
  species: v.array(v.picklist(VACCINE_SPECIES)),
  diseaseIds: strings,
  /** Antigen forms that distinguish vaccines against one disease, such as `opv` and `ipv`. */
  valences: strings,
  /** The narrowest generic entry that includes this one. */
  genericId: v.nullable(v.string()),
  /** The codes that identify this entry, as `<system>:<code>`. No code belongs to two entries. */
  codeKeys: strings,
  /**
   * The CVX codes that schedule rules match against: the entry's own code, or the codes with the same
   * valences. A combination that has no code lists one code for each of its components.
   */
  equivalentCvxCodes: strings,
  /** Marketing authorisation number of a veterinary product. */
  productCode: v.nullable(v.string()),
  /** True when a human vaccine contains an organism that replicates. Not recorded for animals. */
  isLive: v.boolean(),
  /** True for a monoclonal antibody, which can be logged but is not counted as a vaccine. */
  isAntibody: v.boolean(),
  route: v.picklist(VACCINE_ROUTES),
  source: v.picklist(VACCINE_SOURCES),
});

export const diseaseSchema = v.object({
  id: v.string(),
  /** English name; screens show the translation. */
  name: v.string(),
  /** The English name and aliases as `buildSearchText` writes them. */
  searchText: v.string(),
  targets: v.array(v.picklist(VACCINE_TARGETS)),
  /** The animals for which the catalogue has a vaccine against this disease. */
  species: v.array(v.picklist(VACCINE_SPECIES)),
  /** True when a past infection replaces vaccination. */
  hasLastingImmunity: v.boolean(),
});

export interface Catalogue {
  /** Generic entries, then products by name, then formulations. */
  vaccines: Vaccine[];
  /** In display order. */
  diseases: Disease[];
}

export type Vaccine = v.InferOutput<typeof vaccineSchema>;
export type Disease = v.InferOutput<typeof diseaseSchema>;
export type VaccineTarget = (typeof VACCINE_TARGETS)[number];
export type VaccineSpecies = (typeof VACCINE_SPECIES)[number];
export type CodeSystem = (typeof CODE_SYSTEMS)[number];
