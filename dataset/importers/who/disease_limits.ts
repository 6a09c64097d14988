import type { Duration } from '@/domain/dates/duration';

/** The course of someone whose first dose is at or after `fromAge`. */
export interface LateStart {
  fromAge: Duration;
  /** The intervals between the doses; empty for a single dose. */
  intervals: Duration[];
  vaccineId?: string;
  /** Absent: WHO's recommendations. */
  sourceId?: string;
}

/** What applies to a disease's childhood series wherever the country states nothing else. */
export interface DiseaseLimits {
  /** The `antigen` of WHO's recommendation table from which the limits are taken. */
  antigen: string;
  minAge?: Duration;
  minInterval: Duration;
  /** The interval between doses that the table lists at one age, and after a long gap. */
  longInterval?: Duration;
  maxStartAge?: Duration;
  /** Absent: the series can be completed at any age. */
  maxAge?: Duration;
  /** Later doses from 9 months of age on are boosters. Absent: the series has none. */
  primaryDoseCount?: number;
  /** The minimum interval before a booster, if it is less than the usual 6 months. */
  boosterInterval?: Duration;
  /** The ages from which doses 2, 3, ... are omitted, unless one of them is the last. */
  middleDoseSkipAges?: Duration[];
  lateStarts?: LateStart[];
  /** Given instead of an infant combination from `SCHOOL_AGE` on. */
  schoolAgeVaccineId?: string;
  /** People born before the vaccine entered the programme are not offered it. */
  isLimitedToCohort?: boolean;
}

/** Infant combinations with full-strength diphtheria toxoid are given below this age. */
export const SCHOOL_AGE: Duration = 'P7Y';

/** The intervals of the three-dose tetanus or polio course that starts at `SCHOOL_AGE` or later. */
export const LATE_COURSE_INTERVALS: Duration[] = ['P4W', 'P6M'];

const DTP: DiseaseLimits = {
  antigen: 'DTP-containing',
  minAge: 'P6W',
  minInterval: 'P4W',
  longInterval: 'P6M',
  primaryDoseCount: 2,
};

const MEASLES: DiseaseLimits = {
  antigen: 'Measles',
  minAge: 'P9M',
  minInterval: 'P4W',
  maxAge: 'P18Y',
  lateStarts: [{ fromAge: 'P2Y', intervals: ['P4W'] }],
};

const MENINGOCOCCAL: DiseaseLimits = {
  antigen: 'Meningococcal',
  minAge: 'P6W',
  minInterval: 'P4W',
  maxAge: 'P5Y',
  primaryDoseCount: 1,
  boosterInterval: 'P8W',
  isLimitedToCohort: true,
};

const DISEASE_LIMITS: Record<string, DiseaseLimits> = {
  tuberculosis: { antigen: 'BCG', minInterval: 'P4W', maxAge: 'P5Y', primaryDoseCount: 1 },
  hepatitis_b: {
    antigen: 'Hepatitis B',
    minInterval: 'P4W',
    longInterval: 'P6M',
    maxAge: 'P18Y',
    lateStarts: [{ fromAge: SCHOOL_AGE, intervals: ['P4W', 'P5M'], vaccineId: 'generic_hepb' }],
    schoolAgeVaccineId: 'generic_hepb',
    isLimitedToCohort: true,
  },
  diphtheria: DTP,
  tetanus: DTP,
  pertussis: { ...DTP, maxAge: SCHOOL_AGE },
  polio: {
    ...DTP,
    antigen: 'Polio',
    maxAge: 'P18Y',
    lateStarts: [
      { fromAge: SCHOOL_AGE, intervals: LATE_COURSE_INTERVALS, vaccineId: 'generic_ipv' },
    ],
    schoolAgeVaccineId: 'generic_ipv',
  },
  hib: {
    ...DTP,
    antigen: 'Hib',
    maxAge: 'P5Y',
    middleDoseSkipAges: ['P12M', 'P12M'],
    lateStarts: [{ fromAge: 'P12M', intervals: [] }],
    isLimitedToCohort: true,
  },
  pneumococcal: {
    antigen: 'Pneumococcal conjugate',
    minAge: 'P6W',
    minInterval: 'P4W',
    maxAge: 'P5Y',
    primaryDoseCount: 1,
    boosterInterval: 'P8W',
    middleDoseSkipAges: ['P24M', 'P12M'],
    lateStarts: [
      { fromAge: 'P12M', intervals: ['P8W'] },
      { fromAge: 'P24M', intervals: [] },
    ],
    isLimitedToCohort: true,
  },
  rotavirus: {
    antigen: 'Rotavirus',
    minAge: 'P6W',
    minInterval: 'P4W',
    maxStartAge: 'P15W',
    maxAge: 'P24W',
  },
  measles: MEASLES,
  rubella: { ...MEASLES, antigen: 'Rubella', isLimitedToCohort: true },
  mumps: { ...MEASLES, antigen: 'Mumps', isLimitedToCohort: true },
  varicella: { ...MEASLES, antigen: 'Varicella', isLimitedToCohort: true },
  hpv: {
    antigen: 'HPV',
    minAge: 'P9Y',
    minInterval: 'P5M',
    longInterval: 'P6M',
    maxStartAge: 'P15Y',
    maxAge: 'P27Y',
  },
  hepatitis_a: {
    antigen: 'Hepatitis A',
    minAge: 'P12M',
    minInterval: 'P6M',
    longInterval: 'P6M',
    maxAge: 'P18Y',
    isLimitedToCohort: true,
  },
  japanese_encephalitis: {
    antigen: 'Japanese encephalitis',
    minAge: 'P6M',
    minInterval: 'P7D',
    longInterval: 'P12M',
    maxAge: 'P15Y',
    primaryDoseCount: 3,
    isLimitedToCohort: true,
  },
  yellow_fever: {
    antigen: 'Yellow fever',
    minAge: 'P9M',
    minInterval: 'P4W',
    maxAge: 'P18Y',
    primaryDoseCount: 1,
    lateStarts: [{ fromAge: 'P5Y', intervals: [] }],
  },
  tick_borne_encephalitis: {
    antigen: 'Tick-borne encephalitis',
    minAge: 'P12M',
    minInterval: 'P2W',
    maxAge: 'P5Y',
  },
  typhoid: {
    antigen: 'Typhoid',
    minAge: 'P6M',
    minInterval: 'P4W',
    maxAge: 'P15Y',
    primaryDoseCount: 1,
    isLimitedToCohort: true,
  },
  malaria: {
    antigen: 'Malaria',
    minAge: 'P5M',
    minInterval: 'P4W',
    longInterval: 'P6M',
    maxStartAge: 'P24M',
    maxAge: 'P5Y',
    isLimitedToCohort: true,
  },
  meningococcal_a: MENINGOCOCCAL,
  meningococcal_c: MENINGOCOCCAL,
  meningococcal_w: MENINGOCOCCAL,
  meningococcal_x: MENINGOCOCCAL,
  meningococcal_y: MENINGOCOCCAL,
  meningococcal_b: {
    ...MENINGOCOCCAL,
    maxAge: 'P2Y',
    primaryDoseCount: 2,
    lateStarts: [{ fromAge: 'P12M', intervals: ['P8W'] }],
  },
};

export const LIMIT_ANTIGENS = new Set(Object.values(DISEASE_LIMITS).map(({ antigen }) => antigen));

export function getDiseaseLimits(diseaseId: string): DiseaseLimits {
  const limits = DISEASE_LIMITS[diseaseId];
  if (!limits) throw new Error(`disease "${diseaseId}" is routine but has no age limits`);
  return limits;
}
