import { bundledDataset } from '@/dataset/bundled_dataset';
import { compactText } from '@/domain/utils/normalize_text';
import english from '@/i18n/locales/en.json';

const { vaccines, diseases } = bundledDataset.getCatalogue();
const products = vaccines.filter(({ kind, isAntibody }) => kind === 'product' && !isAntibody);

function findByName(expectedName) {
  return vaccines.find(({ name }) => name === expectedName);
}

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('the bundled catalogue', () => {
  it('has at least 746 products, not counting generic entries and antibodies', () => {
    expect(products.length).toBeGreaterThanOrEqual(746);
  });

  it('has products against at least 74 diseases, counting the meningococcal groups as one', () => {
    const diseaseIds = products
      .flatMap((product) => product.diseaseIds)
      .map((id) => id.replace(/^meningococcal_.$/, 'meningococcal'));

    expect(new Set(diseaseIds).size).toBeGreaterThanOrEqual(74);
  });

  it('has no duplicate id', () => {
    expect(listDuplicates(vaccines.map(({ id }) => id))).toEqual([]);
  });

  it('has no two products that differ only in case or punctuation', () => {
    expect(listDuplicates(products.map(({ name }) => compactText(name)))).toEqual([]);
  });

  it('gives each code to one entry', () => {
    expect(listDuplicates(vaccines.flatMap(({ codeKeys }) => codeKeys))).toEqual([]);
  });

  it('was built from the current English names', () => {
    const names = [...diseases, ...vaccines.filter(({ kind }) => kind === 'generic')];
    const terms = Object.entries({ ...english.diseases, ...english.vaccines });

    expect(names.map(({ id, name }) => [id, name]).sort()).toEqual(
      terms.map(([id, { name }]) => [id, name]).sort(),
    );
  });

  it('describes each disease in two sentences', () => {
    const sentenceCounts = Object.values(english.diseases).map(
      ({ description }) => description.match(/\.( |$)/g).length,
    );

    expect(new Set(sentenceCounts)).toEqual(new Set([2]));
  });

  it.each([
    ['Infanrix hexa', 'generic_dtap_hib_hepb_ipv'],
    ['Boostrix', 'generic_tdap'],
    ['Prevenar 13', 'generic_pcv13'],
    ['Pneumovax 23', 'generic_ppsv23'],
    ['Bexsero', 'generic_menb'],
    ['Beyfortus 50 mg', 'generic_rsv_antibody'],
    ['Nobivac DHP', 'generic_dog_dhp'],
  ])('files %s under %s', (name, expectedGenericId) => {
    expect(findByName(name).genericId).toBe(expectedGenericId);
  });

  it.each([
    ['Priorix', true, 'injection'],
    ['Rotarix', true, 'oral'],
    ['FluMist Quadrivalent', true, 'nasal'],
    ['Zostavax', true, 'injection'],
    ['Shingrix', false, 'injection'],
    ['Jynneos', false, 'injection'],
    ['Vaxigrip', false, 'injection'],
  ])('records whether %s is live, and its route', (name, isLive, route) => {
    expect(findByName(name)).toMatchObject({ isLive, route });
  });

  it('gives a combination without a CVX code the codes of its components', () => {
    expect(findByName('Repevax').equivalentCvxCodes).toEqual(['115', '10']);
  });
});
