import { type Catalogue, vaccineSchema } from '@/domain/catalogue/catalogue_model';
import type { Column, PackedCatalogue, VaccineColumns } from '@/domain/catalogue/packed_catalogue';

function createColumn(allValues: readonly unknown[]): Column<unknown> {
  const values: unknown[] = [];
  const indexesByJson = new Map<string, number>();
  const indexes = allValues.map((value) => {
    const json = JSON.stringify(value);
    const index = indexesByJson.get(json) ?? values.length;
    indexesByJson.set(json, index);
    values[index] = value;
    return index;
  });
  return { values, indexes };
}

/** The inverse of `unpackCatalogue`. */
export function packCatalogue({ vaccines, diseases }: Catalogue): PackedCatalogue {
  const fields = Object.keys(vaccineSchema.entries) as (keyof VaccineColumns)[];
  const columns = fields.map((field) => [
    field,
    createColumn(vaccines.map((vaccine) => vaccine[field])),
  ]);
  return { vaccines: Object.fromEntries(columns), diseases };
}
