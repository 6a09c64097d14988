import { bundledDataset } from '@/dataset/bundled_dataset';
import { searchDiseases, searchVaccines } from '@/domain/catalogue/catalogue_search';
import { TRANSLATION_LOADERS } from '@/i18n/translations';

const catalogue = bundledDataset.getCatalogue();

it.each([
  ['fr', 'ROR', 'measles'],
  ['ru', 'АКДС', 'pertussis'],
  ['uk', 'КПК', 'measles'],
  ['es', 'triple viral', 'mumps'],
  ['pt', 'triplice viral', 'rubella'],
  ['de', 'Sechsfach', 'hib'],
  ['zh', '百白破', 'diphtheria'],
])('finds a vaccine in %s by the local name %s', (language, query, expectedDiseaseId) => {
  const [firstHit] = searchVaccines(catalogue, query, { terms: TRANSLATION_LOADERS[language]() });

  expect(firstHit.diseaseIds).toContain(expectedDiseaseId);
});

it.each([
  ['ar', 'الحصبة'],
  ['hi', 'खसरा'],
  ['de', 'Masern'],
])('finds measles in %s as %s', (language, query) => {
  const [firstHit] = searchDiseases(catalogue, query, { terms: TRANSLATION_LOADERS[language]() });

  expect(firstHit.id).toBe('measles');
});
