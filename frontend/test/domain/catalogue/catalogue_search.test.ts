import { bundledDataset } from '@/dataset/bundled_dataset';
import { searchDiseases, searchVaccines } from '@/domain/catalogue/catalogue_search';

const catalogue = bundledDataset.getCatalogue();
const PERSON = { kind: 'human', species: null };

function searchNames(query, options = {}) {
  return searchVaccines(catalogue, query, options).map(({ name }) => name);
}

function findFirstId(query, options = {}) {
  return searchVaccines(catalogue, query, options)[0]?.id;
}

describe('searchVaccines', () => {
  it.each(['Infanrix hexa', 'INFANRIX HEXA', 'infanrix-hexa', 'infanrixhexa', ' Ínfanrix  héxa '])(
    'ignores case, accents and punctuation in "%s"',
    (query) => {
      expect(searchNames(query)[0]).toBe('Infanrix hexa');
    },
  );

  it.each([
    ['a missing letter', 'infanrx hexa'],
    ['an extra letter', 'infannrix hexa'],
    ['a wrong letter', 'infanrix hexs'],
    ['a wrong first letter', 'onfanrix hexa'],
    ['swapped letters', 'infarnix hexa'],
  ])('forgives %s', (_typo, query) => {
    expect(searchNames(query)[0]).toBe('Infanrix hexa');
  });

  it('forgives a typo in an unfinished word', () => {
    expect(searchNames('bexsr')).toContain('Bexsero');
  });

  it.each([
    ['DTaP', 'generic_dtap'],
    ['Tdap', 'generic_tdap'],
    ['MMR', 'generic_mmr'],
    ['6-in-1', 'generic_dtap_hib_hepb_ipv'],
    ['6 in 1', 'generic_dtap_hib_hepb_ipv'],
    ['Hep B', 'generic_hepb'],
    ['OPV', 'generic_opv'],
    ['PCV13', 'generic_pcv13'],
    ['flu jab', 'generic_influenza'],
    ['measles vaccine', 'generic_measles'],
  ])('finds "%s" as %s', (query, expectedId) => {
    expect(findFirstId(query)).toBe(expectedId);
  });

  it('finds the brands of an abbreviation', () => {
    expect(searchNames('6-in-1')).toEqual(expect.arrayContaining(['Infanrix hexa', 'Vaxelis']));
  });

  it('finds a combination by one of its diseases', () => {
    expect(searchNames('whooping cough')).toContain('Boostrix');
  });

  it('does not take the A of hepatitis A for the start of a word', () => {
    expect(searchNames('hepatitis a')).not.toContain('Recombivax HB Adult');
  });

  it('finds a product by another spelling', () => {
    expect(searchNames('Prevnar 13')[0]).toBe('Prevenar 13');
  });

  it('finds every product first by its own name', () => {
    const products = catalogue.vaccines.filter(({ kind }) => kind === 'product');

    const hiddenProducts = products.filter(({ id, name }) => findFirstId(name) !== id);

    expect(hiddenProducts.map(({ name }) => name)).toEqual([]);
  });

  it('returns nothing for an unknown word', () => {
    expect(searchNames('zzzzqq')).toEqual([]);
  });

  it('lists a formulation only for its whole CDC name', () => {
    expect(searchNames('Hep B, adu')).not.toContain('Hep B, adult');
    expect(findFirstId('Hep B, adult')).toBe('cvx_43');
  });

  it.each(['dog', 'cat', 'ferret', 'horse'])('shows a %s only its own vaccines', (species) => {
    const vaccines = searchVaccines(catalogue, '', { recipient: { kind: 'pet', species } });

    expect(vaccines.length).toBeGreaterThan(0);
    expect(vaccines.filter((vaccine) => !vaccine.species.includes(species))).toEqual([]);
  });

  it('shows a person no veterinary vaccine', () => {
    expect(searchNames('nobivac', { recipient: PERSON })).toEqual([]);
  });

  it('lists the due vaccine first before anything is typed', () => {
    expect(findFirstId('', { dueVaccineIds: ['generic_mmr'] })).toBe('generic_mmr');
  });

  it('lists generic entries before the brands of the due vaccine until something is typed', () => {
    const names = searchNames('', { dueVaccineIds: ['generic_mmr'] });

    expect(names.indexOf('Chickenpox')).toBeLessThan(names.indexOf('Priorix'));
  });

  it('ranks a brand of the due vaccine above the other matches', () => {
    const options = { dueVaccineIds: ['generic_dtap_hib_hepb_ipv'] };

    expect(searchNames('infan', options)[0]).toBe('Infanrix hexa');
  });

  it('keeps a whole name above what is due', () => {
    const options = { dueVaccineIds: ['generic_mmrv'] };

    expect(searchNames('priorix', options)[0]).toBe('Priorix');
  });
});

describe('search with translated terms', () => {
  const terms = {
    diseases: { measles: { name: 'Корь', aliases: '麻疹病毒感染' } },
    vaccines: { generic_mmr: { name: 'ROR', aliases: 'vaccin trivalent؛ КПК' } },
  };

  it.each(['ror', 'КПК', 'MMR'])('finds a generic vaccine by "%s"', (query) => {
    expect(findFirstId(query, { terms })).toBe('generic_mmr');
  });

  it('finds a brand by the translated name of its disease', () => {
    expect(searchNames('корь', { terms })).toContain('Priorix');
  });

  it('finds a disease by a part of a Chinese name', () => {
    expect(searchDiseases(catalogue, '病毒', { terms }).map(({ id }) => id)).toEqual(['measles']);
  });
});

describe('searchDiseases', () => {
  it.each([
    ['pertussis', 'pertussis'],
    ['whooping', 'pertussis'],
    ['measels', 'measles'],
    ['chicken pox', 'varicella'],
  ])('finds "%s" as %s', (query, expectedId) => {
    expect(searchDiseases(catalogue, query)[0].id).toBe(expectedId);
  });

  it.each(['human', 'veterinary'])('lists rabies under the %s filter', (target) => {
    expect(searchDiseases(catalogue, 'rabies', { target })[0].id).toBe('rabies');
  });
});
