import type { Vaccine } from '@/domain/catalogue/catalogue_model';

import {
  hasBrand,
  hasValence,
  isPolysaccharide,
  type RegimenOptions,
  type RegimenRow,
} from './regimen_options';

function coversHepatitisB(vaccine: Vaccine): boolean {
  return vaccine.diseaseIds.includes('hepatitis_b');
}

const ORAL_TYPHOID = {
  vaccineId: 'generic_typhoid_oral',
  counts: hasValence('typhoid_oral'),
  isSinglePack: true,
};
const INACTIVATED_JE = {
  vaccineId: 'generic_japanese_encephalitis_inactivated',
  excludes: hasValence('japanese_encephalitis_live'),
};
const LIVE_JE = {
  vaccineId: 'generic_japanese_encephalitis_live',
  counts: hasValence('japanese_encephalitis_live'),
  isOffered: false,
};
const RABIES = { vaccineId: 'generic_rabies', note: 'post_exposure_doses_still_needed' } as const;
const HEPATITIS_A = { vaccineId: 'generic_hepa', excludes: coversHepatitisB };
const HEPATITIS_A_AND_B = {
  vaccineId: 'generic_hepa_hepb',
  counts: coversHepatitisB,
  isOffered: false,
};
const INACTIVATED_CHOLERA = { vaccineId: 'generic_cholera', excludes: hasValence('cholera_live') };
const TBE = { vaccineId: 'generic_tick_borne_encephalitis' };
const TBE_UNDER_60 = { ...TBE, corrections: { age_limit: 'P60Y', lead_time: 'P14D' } };
const MENINGOCOCCAL = { vaccineId: 'generic_menacwy', excludes: isPolysaccharide };
const MENINGOCOCCAL_FROM_2 = { ...MENINGOCOCCAL, corrections: { lead_time: 'P10D' } };
const MEASLES = {
  vaccineId: 'generic_mmr',
  purpose: 'routine',
  overridesNationalSchedule: true,
} as const;
const POLIO_PRIMARY = {
  vaccineId: 'generic_ipv',
  purpose: 'routine',
  countedFromAge: 'P6W',
} as const;

/**
 * The options of every schedule row, by `disease|product|authority|schedule_type|min_age`, in order
 * of preference. Null marks a row that repeats, or is superseded by, another authority's.
 */
export const SCHEDULE_OPTIONS: Record<string, RegimenOptions | null> = {
  'yellow_fever|live 17D|CDC|standard|P9M': {
    vaccineId: 'generic_yellow_fever',
    // CDSi's absolute minimum age.
    countedFromAge: 'P6M',
    note: 'precaution_from_age_60',
  },

  'typhoid|Vi polysaccharide|CDC|standard|P2Y': {
    vaccineId: 'generic_typhoid_polysaccharide',
    excludes: hasValence('typhoid_oral', 'typhoid_conjugate'),
  },
  'typhoid|Ty21a oral|CDC|standard|P6Y': {
    ...ORAL_TYPHOID,
    corrections: { intervals: 'P2D..P10D;P2D..P10D;P2D..P10D' },
  },
  'typhoid|Ty21a oral|UK|standard|P5Y': {
    ...ORAL_TYPHOID,
    isOffered: false,
    corrections: { intervals: 'P2D..P10D;P2D..P10D' },
  },
  'typhoid|conjugate|WHO|standard|P6M': {
    vaccineId: 'generic_typhoid_conjugate',
    counts: hasValence('typhoid_conjugate'),
    isOffered: false,
    corrections: { lead_time: 'P14D' },
  },
  'typhoid|Vi polysaccharide|UK|standard|P2Y': null,

  'japanese_encephalitis|Ixiaro|CDC|standard|P2M': {
    ...INACTIVATED_JE,
    acceptsNationalIntervals: true,
  },
  'japanese_encephalitis|Ixiaro|CDC|accelerated|P18Y': INACTIVATED_JE,
  'japanese_encephalitis|Imojev|product label|standard|P9M': {
    ...LIVE_JE,
    // WHO's minimum for the live attenuated vaccine.
    countedFromAge: 'P8M',
  },
  'japanese_encephalitis|Imojev|product label|standard|P18Y': LIVE_JE,

  'rabies|cell culture|CDC|standard|P0D': RABIES,
  'rabies|cell culture|UK|standard|': { ...RABIES, isOffered: false },
  'rabies|cell culture|UK|accelerated|': { ...RABIES, isOffered: false },

  'hepatitis_a|monovalent|CDC|standard|P12M': HEPATITIS_A,
  'hepatitis_a|monovalent|CDC|infant_travel_dose|P6M': {
    ...HEPATITIS_A,
    note: 'infant_dose_is_extra',
  },
  'hepatitis_a|monovalent|UK|standard|P12M': null,

  'hepatitis_b|recombinant|CDC|standard|P18Y': {
    vaccineId: 'generic_hepb',
    countedIntervals: ['P4W', 'P8W'],
    corrections: { min_age: 'P0D' },
  },
  'hepatitis_b|recombinant|UK|accelerated|P0D': {
    vaccineId: 'generic_hepb',
    // WHO's minimum, so that a dose fits between two routine doses 8 weeks apart.
    corrections: { intervals: 'P4W;P4W' },
  },
  'hepatitis_b|recombinant|Thai Travel Clinic|accelerated|': {
    vaccineId: 'generic_hepb',
    // A routine dose shortly before the 18th birthday counts. No dose is planned before `min_age`.
    countedFromAge: 'P17Y',
    corrections: { min_age: 'P18Y' },
  },
  'hepatitis_b|Heplisav-B|CDC|standard|P18Y': {
    vaccineId: 'generic_hepb',
    counts: hasBrand('heplisav'),
    isOffered: false,
  },
  'hepatitis_b|Engerix-B|UK|accelerated|P18Y': null,

  'hepatitis_a;hepatitis_b|Twinrix|CDC|standard|P18Y': HEPATITIS_A_AND_B,
  'hepatitis_a;hepatitis_b|Twinrix|CDC|accelerated|P18Y': HEPATITIS_A_AND_B,
  'hepatitis_a;hepatitis_b|Twinrix Paediatric|UK|standard|P12M': HEPATITIS_A_AND_B,
  'hepatitis_a;hepatitis_b|Ambirix|UK|standard|P12M': {
    ...HEPATITIS_A_AND_B,
    counts: hasBrand('ambirix'),
  },

  'cholera|Vaxchora|CDC|standard|P2Y': {
    vaccineId: 'generic_cholera_live',
    counts: hasValence('cholera_live'),
    corrections: { booster_interval: 'P3M' },
  },
  'cholera|Dukoral|product label|standard|P6Y': INACTIVATED_CHOLERA,
  'cholera|Dukoral|product label|standard|P2Y': INACTIVATED_CHOLERA,

  'chikungunya|Vimkunya|CDC|standard|P12Y': {
    vaccineId: 'generic_chikungunya',
    corrections: { lead_time: 'P14D' },
  },
  'chikungunya|Vimkunya|UK|standard|P12Y': null,

  'tick_borne_encephalitis|TicoVac (FSME-Immun)|UK|standard|P1Y': TBE_UNDER_60,
  'tick_borne_encephalitis|TicoVac (FSME-Immun)|UK|accelerated|P1Y': TBE_UNDER_60,
  'tick_borne_encephalitis|TicoVac (FSME-Immun)|product label|standard|P60Y': {
    ...TBE,
    corrections: { intervals: 'P14D..P3M;P5M..P12M' },
  },
  'tick_borne_encephalitis|Encepur|product label|accelerated|P1Y': {
    ...TBE,
    counts: hasBrand('encepur'),
    isOffered: false,
  },
  'tick_borne_encephalitis|Encepur|product label|standard|P1Y': null,
  'tick_borne_encephalitis|TicoVac (FSME-Immun)|CDC|standard|P1Y': null,
  'tick_borne_encephalitis|TicoVac (FSME-Immun)|CDC|standard|P16Y': null,

  'meningococcal|ACWY conjugate|CDC|standard|P2Y': MENINGOCOCCAL_FROM_2,
  'meningococcal|ACWY conjugate|CDC|standard|P7Y': MENINGOCOCCAL_FROM_2,
  'meningococcal|ACWY conjugate (Menveo)|CDC|standard|P2M': MENINGOCOCCAL,
  'meningococcal|ACWY conjugate (Menveo)|CDC|standard|P7M': {
    ...MENINGOCOCCAL,
    acceptsNationalCourse: true,
  },

  'polio|IPV|CDC|standard|P18Y': POLIO_PRIMARY,
  'polio|IPV|CDC|adult_booster|P18Y': { vaccineId: 'generic_ipv' },
  'polio|Td/IPV|UK|adult_booster|P10Y': null,

  'measles|MMR|CDC|infant_travel_dose|P6M': {
    ...MEASLES,
    note: 'infant_dose_is_extra',
  },
  'measles|MMR|CDC|standard|P18Y': {
    ...MEASLES,
    countedFromAge: 'P9M',
    immuneIfBornBefore: '1957-01-01',
    corrections: { min_age: 'P12M' },
  },

  'dengue|Qdenga|SSI and STIKO|standard|P4Y': {
    vaccineId: 'generic_dengue',
    note: 'previous_dengue_infection',
    countedFromAge: 'P4Y',
    corrections: { min_age: 'P6Y', age_limit: 'P61Y' },
  },
};

/** Regimens that the travel table lacks. Their doses and intervals are WHO's routine minimums. */
export const ADDITIONAL_SCHEDULES: { row: Partial<RegimenRow>; options: RegimenOptions }[] = [
  {
    row: {
      disease: 'tetanus',
      min_age: 'P7Y',
      dose_count: '3',
      intervals: 'P4W;P6M',
    },
    options: {
      vaccineId: 'generic_td',
      purpose: 'routine',
      countedFromAge: 'P6W',
      countedIntervals: ['P4W', 'P4W'],
      corrections: { booster_interval: 'P10Y' },
    },
  },
  {
    row: {
      disease: 'polio',
      schedule_type: 'accelerated',
      min_age: 'P12M',
      dose_count: '3',
      intervals: 'P4W;P4W',
    },
    options: POLIO_PRIMARY,
  },
  {
    row: { disease: 'hepatitis_b', age_limit: 'P12M', dose_count: '3', intervals: 'P4W;P4W' },
    options: { vaccineId: 'generic_hepb', isOffered: false },
  },
  {
    row: { disease: 'tuberculosis', dose_count: '1' },
    options: { vaccineId: 'generic_bcg', note: 'narrow_groups_only' },
  },
  {
    row: { disease: 'meningococcal', dose_count: '1' },
    options: {
      vaccineId: 'generic_menacwy_polysaccharide',
      counts: isPolysaccharide,
      isOffered: false,
      corrections: { lead_time: 'P10D', booster_interval: 'P3Y' },
    },
  },
];
