import { bundledDataset } from '@/dataset/bundled_dataset';
import { createCatalogueNames } from '@/i18n/catalogue_names';
import { getI18n } from '@/i18n/i18n';

const names = createCatalogueNames(bundledDataset.getCatalogue(), getI18n('en').t);

describe('formatDiseaseList', () => {
  it('writes the diseases as a sentence does, in display order', () => {
    expect(names.formatDiseaseList(['hib', 'pertussis', 'tetanus'])).toBe(
      'Tetanus, whooping cough, Hib',
    );
  });

  it('names meningococcal disease once for all of its groups', () => {
    expect(names.formatDiseaseList(['meningococcal_c', 'meningococcal_a', 'hib'])).toBe(
      'Hib, meningococcal A, C',
    );
  });
});

describe('getDoseName', () => {
  it.each([
    ['a product', 'nuva_0014', null, 'Infanrix hexa'],
    ['a formulation by its generic entry', 'cvx_140', null, 'Flu'],
    ['a custom vaccine', null, 'Sovigripp', 'Sovigripp'],
    ['an id from a newer dataset without showing it', 'nuva_9999', null, 'Other vaccine'],
  ])('names %s', (_description, vaccineId, customVaccineName, expectedName) => {
    expect(names.getDoseName({ vaccineId, customVaccineName })).toBe(expectedName);
  });
});
