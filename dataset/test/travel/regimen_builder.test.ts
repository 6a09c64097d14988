import { bundledDataset } from '@/dataset/bundled_dataset';

import { buildRegimens, EMPTY_REGIMEN_ROW } from '../../importers/travel/regimen_builder';
import type { RegimenOptions, RegimenRow } from '../../importers/travel/regimen_options';

function buildRegimen(row: Partial<RegimenRow>, options: Partial<RegimenOptions> = {}) {
  const [regimen] = buildRegimens(
    { ...EMPTY_REGIMEN_ROW, disease: 'hepatitis_b', ...row },
    { vaccineId: 'generic_hepb', ...options },
    bundledDataset.getCatalogue(),
  );
  return regimen;
}

it('reads an interval range as the minimum and the end of protection', () => {
  const regimen = buildRegimen({ dose_count: '2', intervals: 'P2M..P9M' });

  expect(regimen?.rules[1]).toMatchObject({ minInterval: 'P2M', pastDueInterval: 'P9M' });
});

it('gives an interval under four weeks no grace period', () => {
  const regimen = buildRegimen({ dose_count: '2', intervals: 'P5D' });

  expect(regimen?.rules[1]?.absoluteMinInterval).toBe('P5D');
});

it('converts a booster measured from the first dose to an interval from the last', () => {
  const regimen = buildRegimen({
    dose_count: '2',
    intervals: 'P10D',
    first_booster_interval: 'P6M',
    condition: 'booster_measured_from_dose_1',
  });

  expect(regimen?.rules[2]?.recommendedInterval).toBe('P6M-10D');
});

it('needs every dose before travel unless the row says otherwise', () => {
  expect(buildRegimen({ dose_count: '2', intervals: 'P5D' })?.dosesBeforeTravel).toBe(2);
});

it('marks a corrected row as model-labelled', () => {
  const regimen = buildRegimen({}, { corrections: { lead_time: 'P3D' } });

  expect(regimen?.source.isModelLabelled).toBe(true);
});

it('rejects a dose count that disagrees with the intervals', () => {
  expect(() => buildRegimen({ dose_count: '3', intervals: 'P5D' })).toThrow('dose_count 3');
});

it('rejects a product filter that matches no vaccine', () => {
  expect(() => buildRegimen({}, { counts: () => false })).toThrow('no hepatitis_b vaccine');
});
