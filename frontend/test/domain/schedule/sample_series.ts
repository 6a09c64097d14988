import { buildSeries } from '@test/builders/schedule_builders';

export const TETANUS_SERIES = buildSeries(
  'generic_dtap',
  [
    { recommendedAge: 'P2M', minAge: 'P6W' },
    { recommendedAge: 'P4M', minInterval: 'P4W' },
    { recommendedAge: 'P5Y', minAge: 'P4Y', minInterval: 'P6M', isBooster: true },
    { recommendedAge: 'P9Y', minAge: 'P8Y', minInterval: 'P6M', isBooster: true },
    { boosterInterval: 'P10Y', minInterval: 'P4W', vaccineId: 'generic_tdap' },
  ],
  { maxStartAge: 'P7Y', lateVaccine: { fromAge: 'P7Y', vaccineId: 'generic_tdap' } },
);

export const ADULT_TETANUS_SERIES = buildSeries(
  'generic_tdap',
  [
    { recommendedAge: 'P7Y' },
    { minInterval: 'P4W' },
    { minInterval: 'P6M' },
    { boosterInterval: 'P10Y' },
  ],
  { minStartAge: 'P7Y', isCatchUp: true },
);

export const HEPATITIS_B_SERIES = buildSeries('generic_hepb', [
  { recommendedAge: 'P0D', skipFromAge: 'P4W' },
  { recommendedAge: 'P2M', minAge: 'P6W', minInterval: 'P4W' },
  { recommendedAge: 'P4M', minInterval: 'P4W' },
]);

export const MMR_SERIES = buildSeries('generic_mmr', [
  { recommendedAge: 'P12M', minAge: 'P9M' },
  { recommendedAge: 'P18M', minInterval: 'P4W' },
]);

export const VARICELLA_SERIES = buildSeries('generic_varicella', [
  { recommendedAge: 'P12M', minAge: 'P9M' },
]);

export const INFLUENZA_SERIES = buildSeries(
  'generic_influenza',
  [{ recommendedAge: 'P6M', repeatsEachSeason: true }],
  { season: { start: '10-01', end: '03-31' } },
);

export const ADULT_PROFILE = { birthDate: '1980-01-01' };
