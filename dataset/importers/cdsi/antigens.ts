import type { Duration } from '@/domain/dates/duration';
import type { CountrySchedule, InformationRule } from '@/domain/schedule/rule_model';

/** What the app needs about an antigen that the supporting data does not state. Model-labelled. */
export interface AntigenSettings {
  diseaseIds: string[];
  /** Generic vaccines in order of preference; each dose shows the first that CDSi prefers. */
  vaccineIds: [string, ...string[]];
  boosterVaccineId?: string;
  /** CDSi forecasts these doses from this age, but CDC leaves them to an individual decision. */
  informationFromAge?: Duration;
  /** Summarises the antigen's risk series, whose medical conditions the app does not record. */
  riskGroup?: Pick<InformationRule, 'vaccineId' | 'minAge' | 'maxAge'>;
  /** The vaccine and diseases of the dose in each pregnancy. */
  pregnancy?: { vaccineId: string; diseaseIds: string[]; priorDoseLimit?: number };
}

const DTP_VACCINES: Omit<AntigenSettings, 'diseaseIds'> = {
  vaccineIds: ['generic_dtap', 'generic_tdap'],
  boosterVaccineId: 'generic_td',
};

/** By `targetDisease`. Null marks an antigen that has only travel, outbreak or occupational series. */
export const ANTIGEN_SETTINGS: Record<string, AntigenSettings | null> = {
  Chikungunya: null,
  Cholera: null,
  'COVID-19': { diseaseIds: ['covid_19'], vaccineIds: ['generic_covid_19'] },
  Dengue: null,
  Diphtheria: { diseaseIds: ['diphtheria'], ...DTP_VACCINES },
  Ebola: null,
  HepA: {
    diseaseIds: ['hepatitis_a'],
    vaccineIds: ['generic_hepa'],
    riskGroup: { vaccineId: 'generic_hepa', minAge: 'P19Y' },
  },
  HepB: { diseaseIds: ['hepatitis_b'], vaccineIds: ['generic_hepb'], informationFromAge: 'P60Y' },
  Hib: { diseaseIds: ['hib'], vaccineIds: ['generic_hib'] },
  HPV: { diseaseIds: ['hpv'], vaccineIds: ['generic_hpv9'], informationFromAge: 'P27Y' },
  Influenza: { diseaseIds: ['influenza'], vaccineIds: ['generic_influenza'] },
  'Japanese Encephalitis': null,
  Measles: { diseaseIds: ['measles'], vaccineIds: ['generic_mmr'] },
  Meningococcal: {
    diseaseIds: ['meningococcal_a', 'meningococcal_c', 'meningococcal_w', 'meningococcal_y'],
    vaccineIds: ['generic_menacwy'],
    riskGroup: { vaccineId: 'generic_menacwy', minAge: 'P2M' },
  },
  'Meningococcal B': {
    diseaseIds: ['meningococcal_b'],
    vaccineIds: ['generic_menb'],
    informationFromAge: 'P16Y',
  },
  Mumps: { diseaseIds: ['mumps'], vaccineIds: ['generic_mmr'] },
  Orthopoxvirus: null,
  Pertussis: {
    diseaseIds: ['pertussis'],
    ...DTP_VACCINES,
    pregnancy: { vaccineId: 'generic_tdap', diseaseIds: ['diphtheria', 'tetanus', 'pertussis'] },
  },
  Pneumococcal: {
    diseaseIds: ['pneumococcal'],
    vaccineIds: ['generic_pcv20', 'generic_ppsv23'],
    riskGroup: { vaccineId: 'generic_pcv20', minAge: 'P19Y', maxAge: 'P50Y' },
  },
  Polio: { diseaseIds: ['polio'], vaccineIds: ['generic_ipv'] },
  Rabies: null,
  Rotavirus: { diseaseIds: ['rotavirus'], vaccineIds: ['generic_rotavirus'] },
  RSV: {
    diseaseIds: ['rsv'],
    vaccineIds: ['generic_rsv_antibody', 'generic_rsv'],
    riskGroup: { vaccineId: 'generic_rsv', minAge: 'P50Y', maxAge: 'P75Y' },
    pregnancy: { vaccineId: 'generic_rsv', diseaseIds: ['rsv'], priorDoseLimit: 1 },
  },
  Rubella: { diseaseIds: ['rubella'], vaccineIds: ['generic_mmr'] },
  TBE: null,
  Tetanus: { diseaseIds: ['tetanus'], ...DTP_VACCINES },
  Typhoid: null,
  Varicella: { diseaseIds: ['varicella'], vaccineIds: ['generic_varicella'] },
  'Yellow Fever': null,
  Zoster: {
    diseaseIds: ['zoster'],
    vaccineIds: ['generic_zoster_recombinant'],
    riskGroup: { vaccineId: 'generic_zoster_recombinant', minAge: 'P19Y', maxAge: 'P50Y' },
  },
};

/** The catalogue products that a series requires, by CVX and manufacturer code. */
export const BRAND_VACCINE_IDS: Record<string, string> = { '43/MSD': 'nuva_1560' };

/**
 * The codes that count wherever CDSi allows the key. The catalogue codes every brand of plain tetanus
 * toxoid as unspecified (112), and CDSi lists only the adsorbed one (35). Model-labelled.
 */
export const ADDITIONAL_CVX_CODES: Record<string, string[]> = { '35': ['112'] };

/** What a generic entry stands for where CDSi doesn't accept its unspecified code. Model-labelled. */
export const ASSUMPTIONS: CountrySchedule['assumptions'] = [
  // The live shingles vaccine was withdrawn in November 2020.
  {
    vaccineIds: ['generic_zoster'],
    assumedVaccineId: 'generic_zoster_recombinant',
    effectiveFrom: '2020-12-01',
  },
  // The narrowest conjugate vaccine, so that a broader one still follows.
  {
    vaccineIds: ['generic_pcv', 'generic_pneumococcal'],
    assumedVaccineId: 'generic_pcv13',
    fromAge: 'P19Y',
  },
  // PCV13 replaced PCV7, after which CDSi asks for a supplemental dose, during 2010.
  {
    vaccineIds: ['generic_pcv', 'generic_pneumococcal'],
    assumedVaccineId: 'generic_pcv13',
    effectiveFrom: '2011-01-01',
  },
  { vaccineIds: ['generic_rsv'], assumedVaccineId: 'generic_rsv_antibody', untilAge: 'P2Y' },
  // CDSi asks for proof of the trivalent vaccine only from April 2016, when the bivalent one replaced it.
  { vaccineIds: ['generic_opv'], assumedVaccineId: 'cvx_02', effectiveUntil: '2016-03-31' },
  { vaccineIds: ['generic_diphtheria_tetanus'], assumedVaccineId: 'generic_dt', untilAge: 'P7Y' },
];
