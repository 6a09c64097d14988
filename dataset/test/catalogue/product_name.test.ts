import { formatProductName } from '../../importers/catalogue/product_name';

describe('formatProductName', () => {
  it.each([
    ['PRIORIX-TETRA', 'Priorix-Tetra'],
    ['INFANRIX HEXA', 'Infanrix hexa'],
    ['VACCIN BCG SSI', 'Vaccin BCG SSI'],
    ['MenQuadfi', 'MenQuadfi'],
    ['TICOVAC 0,25 mL', 'TicoVac 0.25 mL'],
    ['SPIKEVAX 0,2 mg/mL MODERNA', 'Spikevax 0.2 mg/mL (Moderna)'],
  ])('writes %s as %s', (sourceName, expectedName) => {
    expect(formatProductName(sourceName)).toBe(expectedName);
  });
});
