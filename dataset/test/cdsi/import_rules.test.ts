import { convertDate, convertDuration } from '../../importers/cdsi/cdsi_notation';
import { convertConditionalSkip } from '../../importers/cdsi/conditional_skips';
import { convertDose } from '../../importers/cdsi/dose_rules';

it.each([
  ['0 days', 'P0D'],
  ['1 year', 'P1Y'],
  ['6 weeks - 4 days', 'P6W-4D'],
  ['16 months + 4 weeks', 'P16M4W'],
])('converts the duration "%s" to %s', (text, expected) => {
  expect(convertDuration(text)).toBe(expected);
});

it('fails on an unknown duration', () => {
  expect(() => convertDuration('2 fortnights')).toThrow('2 fortnights');
});

it.each(['20260701', '07/01/2026'])('converts the date %s', (text) => {
  expect(convertDate(text)).toBe('2026-07-01');
});

it('fails on an unknown skip condition', () => {
  const skip = {
    context: 'Both',
    setLogic: 'n/a',
    set: [{ condition: [{ conditionType: 'Weight' }] }],
  };

  expect(() => convertConditionalSkip(skip)).toThrow('Weight');
});

describe('convertDose', () => {
  const interval = {
    fromPrevious: 'Y',
    absMinInt: '5 weeks - 4 days',
    minInt: '5 weeks',
    earliestRecInt: '3 years',
  };

  it('omits an absolute minimum that equals the default', () => {
    expect(
      convertDose({ recurringDose: 'No', interval: [interval] }).absoluteMinInterval,
    ).toBeUndefined();
  });

  it('omits the recommended interval of a dose with a recommended age', () => {
    const dose = {
      recurringDose: 'No',
      age: [{ earliestRecAge: '5 years' }],
      interval: [interval],
    };

    expect(convertDose(dose).recommendedInterval).toBeUndefined();
  });

  it('makes a dose that recurs without a season a booster for life', () => {
    expect(convertDose({ recurringDose: 'Yes', interval: [interval] }).boosterInterval).toBe('P3Y');
  });

  it('omits a preferable vaccine that is allowable at all of its ages', () => {
    const dose = {
      recurringDose: 'No',
      allowableVaccine: [{ cvx: '20', beginAge: '6 weeks - 4 days' }],
      preferableVaccine: [{ cvx: '20', beginAge: '6 weeks', endAge: '7 years' }],
    };

    expect(convertDose(dose).allowedVaccines).toEqual([{ cvxCodes: ['20'], fromAge: 'P6W-4D' }]);
  });

  it('keeps a preferable vaccine beyond the ages at which it is allowable', () => {
    const dose = {
      recurringDose: 'No',
      allowableVaccine: [{ cvx: '20', endAge: '5 years' }],
      preferableVaccine: [{ cvx: '20', endAge: '7 years' }],
    };

    expect(convertDose(dose).allowedVaccines).toContainEqual({ cvxCodes: ['20'], untilAge: 'P7Y' });
  });
});
