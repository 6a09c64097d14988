import { bundledDataset } from '@/dataset/bundled_dataset';
import {
  findGenericVaccine,
  findVaccine,
  findVaccineByCode,
  getExportCodes,
} from '@/domain/catalogue/catalogue_lookup';

const catalogue = bundledDataset.getCatalogue();

describe('findVaccineByCode', () => {
  it.each([
    ['cvx', '03', 'generic_mmr'],
    ['cvx', '3', 'generic_mmr'],
    ['cvx', '140', 'cvx_140'],
    ['atc', 'j07bd52', 'generic_mmr'],
    ['snomedCt', '871831003', 'generic_mmr'],
    ['nuva', 'VAC0014', 'nuva_0014'],
  ])('resolves %s code %s', (system, code, expectedId) => {
    expect(findVaccineByCode(catalogue, system, code)?.id).toBe(expectedId);
  });

  it.each(['998', '', 'none'])('finds nothing for the CVX code "%s"', (code) => {
    expect(findVaccineByCode(catalogue, 'cvx', code)).toBeUndefined();
  });
});

describe('findGenericVaccine', () => {
  it('returns the entry that assumes no valence', () => {
    expect(findGenericVaccine(catalogue, ['polio'])?.id).toBe('generic_polio');
  });
});

describe('getExportCodes', () => {
  it('gives a product its NUVA code and the CVX code of its formulation', () => {
    expect(getExportCodes(catalogue, findVaccine(catalogue, 'nuva_0053'))).toEqual([
      { system: 'nuva', code: 'VAC0053' },
      { system: 'cvx', code: '03' },
    ]);
  });

  it('omits a CVX code that covers only a part of the product', () => {
    const repevax = findVaccine(catalogue, 'nuva_0029');

    expect(getExportCodes(catalogue, repevax)).toEqual([{ system: 'nuva', code: 'VAC0029' }]);
  });
});
