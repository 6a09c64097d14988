import { bundledDataset } from '@/dataset/bundled_dataset';
import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import { unpackCatalogue } from '@/domain/catalogue/packed_catalogue';

import { packCatalogue } from '../../importers/catalogue/pack_catalogue';

const catalogue = bundledDataset.getCatalogue();

it('is reversed by unpackCatalogue', () => {
  const json = JSON.stringify(packCatalogue(catalogue));

  expect(unpackCatalogue(JSON.parse(json))).toEqual(catalogue);
});

it('stores a value that two entries share once', () => {
  const vaccine = findVaccine(catalogue, 'generic_mmr')!;
  const vaccines = [vaccine, { ...vaccine, id: 'other_id', name: 'Other name' }];

  expect(packCatalogue({ vaccines, diseases: [] }).vaccines.diseaseIds).toEqual({
    values: [vaccine.diseaseIds],
    indexes: [0, 0],
  });
});
