import * as v from 'valibot';

import { type Catalogue, diseaseSchema, type Vaccine, vaccineSchema } from './catalogue_model';

const OWN_FIELDS = ['id', 'name', 'searchText', 'codeKeys', 'aliases', 'productCode'] as const;

const sharedFieldsSchema = v.omit(vaccineSchema, OWN_FIELDS);

const packedVaccineSchema = v.object({
  ...v.partial(v.pick(vaccineSchema, OWN_FIELDS), ['aliases', 'productCode']).entries,
  /** An index into `sharedFields`. */
  sharedIndex: v.number(),
});

/**
 * The catalogue as the dataset stores it. Every start parses it, so the fields that many brands have
 * in common stand once, and an empty `aliases` or `productCode` is omitted.
 */
export const packedCatalogueSchema = v.pipe(
  v.object({
    vaccines: v.array(packedVaccineSchema),
    sharedFields: v.array(sharedFieldsSchema),
    diseases: v.array(diseaseSchema),
  }),
  v.check(
    ({ vaccines, sharedFields }) =>
      vaccines.every(({ sharedIndex }) => sharedIndex in sharedFields),
    'sharedIndex is outside sharedFields',
  ),
);

export type PackedCatalogue = v.InferOutput<typeof packedCatalogueSchema>;

/** Lists the fields because an object spread takes several times as long without a JIT compiler. */
export function unpackCatalogue({ vaccines, sharedFields, diseases }: PackedCatalogue): Catalogue {
  const unpackedVaccines = vaccines.map((vaccine): Vaccine => {
    const shared = sharedFields[vaccine.sharedIndex];
    if (!shared) throw new Error(`sharedIndex of vaccine "${vaccine.id}" is outside sharedFields`);
    return {
      id: vaccine.id,
      name: vaccine.name,
      searchText: vaccine.searchText,
      codeKeys: vaccine.codeKeys,
      aliases: vaccine.aliases ?? [],
      productCode: vaccine.productCode ?? null,
      kind: shared.kind,
      target: shared.target,
      species: shared.species,
      diseaseIds: shared.diseaseIds,
      valences: shared.valences,
      genericId: shared.genericId,
      equivalentCvxCodes: shared.equivalentCvxCodes,
      isLive: shared.isLive,
      isAntibody: shared.isAntibody,
      route: shared.route,
      source: shared.source,
    };
  });
  return { vaccines: unpackedVaccines, diseases };
}
