import { parseAge, parseTiming } from '../../importers/who/age_notation';

describe('parseTiming', () => {
  it.each([
    ['B', { kind: 'age', from: 'P0D' }],
    ['W6', { kind: 'age', from: 'P6W' }],
    ['M4.5', { kind: 'age', from: 'P4M15D' }],
    ['Y1.5', { kind: 'age', from: 'P1Y6M' }],
    ['Y4-Y6', { kind: 'age', from: 'P4Y', until: 'P7Y' }],
    ['B-M11', { kind: 'age', from: 'P0D', until: 'P12M' }],
    ['>=Y65', { kind: 'age', from: 'P65Y', isLowerBound: true }],
    ['<Y5', { kind: 'age', from: 'P0D', until: 'P5Y' }],
    ['<=Y4', { kind: 'age', from: 'P0D', until: 'P5Y' }],
    ['+M6', { kind: 'interval', from: 'P6M' }],
    ['+M6-Y1', { kind: 'interval', from: 'P6M', until: 'P2Y' }],
    ['1st Contact', { kind: 'first_contact' }],
    ['', { kind: 'first_contact' }],
  ])('reads "%s"', (notation, expected) => {
    expect(parseTiming(notation)).toEqual(expected);
  });

  it('fails on an unknown pattern', () => {
    expect(() => parseTiming('grade 6')).toThrow('"grade 6" matches no known pattern');
  });
});

describe('parseAge', () => {
  it('fails on a range', () => {
    expect(() => parseAge('Y4-Y6')).toThrow('is not a single age');
  });
});
