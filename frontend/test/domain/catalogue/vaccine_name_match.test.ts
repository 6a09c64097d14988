import { bundledDataset } from '@/dataset/bundled_dataset';
import { findVaccinesByName } from '@/domain/catalogue/vaccine_name_match';

const catalogue = bundledDataset.getCatalogue();

function findIds(name, recipient = { kind: 'human', species: null }) {
  return findVaccinesByName(catalogue, name, { recipient }).map(({ id }) => id);
}

describe('findVaccinesByName', () => {
  it.each([
    ['m.m.r.', 'generic_mmr'],
    ['BCG vaccine', 'generic_bcg'],
    ['Hep B, adolescent or pediatric', 'cvx_08'],
  ])('matches "%s"', (name, expectedId) => {
    expect(findIds(name)).toEqual([expectedId]);
  });

  it.each(['Priorx', 'Prior', 'Oral', 'Mono', 'Double', '', ' - '])(
    'does not guess from "%s"',
    (name) => {
      expect(findIds(name)).toEqual([]);
    },
  );

  it('returns each meaning of an ambiguous name', () => {
    expect(findIds('pentavalent')).toEqual(['generic_dtwp_hib_hepb', 'generic_dtap_hib_ipv']);
  });

  it('resolves a brand without its strength to the generic entry', () => {
    expect(findIds('Havrix')).toEqual(['generic_hepa']);
  });

  it('resolves a name by the kind of the recipient', () => {
    expect(findIds('Rabies', { kind: 'pet', species: 'cat' })).toEqual(['generic_pet_rabies']);
  });
});
