import * as v from 'valibot';

import {
  type Catalogue,
  type Disease,
  diseaseSchema,
  type Vaccine,
  vaccineSchema,
} from './catalogue_model';

/** One field of all vaccines: its distinct values, and each vaccine's index into them. */
export interface Column<Value> {
  values: Value[];
  indexes: number[];
}

export type VaccineColumns = { [Field in keyof Vaccine]: Column<Vaccine[Field]> };

/** The catalogue as the dataset stores it. Every start parses it, so each value stands once. */
export interface PackedCatalogue {
  vaccines: VaccineColumns;
  diseases: Disease[];
}

function createColumnSchema(valueSchema: v.GenericSchema): v.GenericSchema<Column<unknown>> {
  return v.pipe(
    v.object({ values: v.array(valueSchema), indexes: v.array(v.number()) }),
    v.check(
      ({ values, indexes }) => indexes.every((index) => index in values),
      'an index is outside values',
    ),
  );
}

const columnSchemas = Object.fromEntries(
  Object.entries(vaccineSchema.entries).map(([field, schema]) => [
    field,
    createColumnSchema(schema),
  ]),
);

export const packedCatalogueSchema = v.object({
  vaccines: v.pipe(
    v.object(columnSchemas),
    v.check(
      (columns) => new Set(Object.values(columns).map(({ indexes }) => indexes.length)).size === 1,
      'the columns differ in the length of indexes',
    ),
  ),
  diseases: v.array(diseaseSchema),
});

/** `packedCatalogueSchema` guarantees that both lookups succeed. */
function getValue<Value>({ values, indexes }: Column<Value>, vaccineIndex: number): Value {
  return values[indexes[vaccineIndex] as number] as Value;
}

export function unpackCatalogue({ vaccines: columns, diseases }: PackedCatalogue): Catalogue {
  const vaccines = columns.id.indexes.map((_valueIndex, index): Vaccine => ({
    id: getValue(columns.id, index),
    kind: getValue(columns.kind, index),
    name: getValue(columns.name, index),
    aliases: getValue(columns.aliases, index),
    searchText: getValue(columns.searchText, index),
    target: getValue(columns.target, index),
    species: getValue(columns.species, index),
    diseaseIds: getValue(columns.diseaseIds, index),
    valences: getValue(columns.valences, index),
    genericId: getValue(columns.genericId, index),
    codeKeys: getValue(columns.codeKeys, index),
    equivalentCvxCodes: getValue(columns.equivalentCvxCodes, index),
    productCode: getValue(columns.productCode, index),
    isLive: getValue(columns.isLive, index),
    isAntibody: getValue(columns.isAntibody, index),
    route: getValue(columns.route, index),
    source: getValue(columns.source, index),
  }));
  return { vaccines, diseases };
}
