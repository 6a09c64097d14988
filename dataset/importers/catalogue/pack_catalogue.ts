import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import type { PackedCatalogue } from '@/domain/catalogue/packed_catalogue';

/** The inverse of `unpackCatalogue`. */
export function packCatalogue({ vaccines, diseases }: Catalogue): PackedCatalogue {
  const sharedFields: PackedCatalogue['sharedFields'] = [];
  const indexesByJson = new Map<string, number>();
  const packedVaccines = vaccines.map((vaccine) => {
    const { id, name, searchText, codeKeys, aliases, productCode, ...shared } = vaccine;
    const json = JSON.stringify(shared);
    const sharedIndex = indexesByJson.get(json) ?? sharedFields.length;
    indexesByJson.set(json, sharedIndex);
    sharedFields[sharedIndex] = shared;
    return {
      id,
      name,
      searchText,
      codeKeys,
      sharedIndex,
      aliases: aliases.length > 0 ? aliases : undefined,
      productCode: productCode ?? undefined,
    };
  });
  return { vaccines: packedVaccines, sharedFields, diseases };
}
