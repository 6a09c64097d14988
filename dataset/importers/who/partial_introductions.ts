import type { CountrySchedule } from '@/domain/schedule/rule_model';

import { SCHOOL_AGE } from './disease_limits';
import { findIntroductionYear, type Introduction } from './programme';

/** These stand in for disease ids, and date a part of a disease's programme. */
export const ACELLULAR_PERTUSSIS_KEY = 'acellular_pertussis';
export const BOYS_HPV_KEY = 'boys_hpv';

/** Model-labelled: the year from which pertussis vaccine for older children was in routine use. */
const EARLIEST_PERTUSSIS_BOOSTER_YEAR = 2000;

/** Model-labelled: the first year of routine HPV vaccination of boys, by alpha-3 code. */
export const BOYS_HPV_YEARS: Record<string, number> = {
  ARG: 2017,
  AUS: 2013,
  AUT: 2014,
  BEL: 2019,
  BRA: 2017,
  CAN: 2017,
  CHE: 2016,
  CHL: 2019,
  CZE: 2018,
  DEU: 2018,
  DNK: 2019,
  ESP: 2023,
  FIN: 2020,
  FRA: 2021,
  GBR: 2019,
  GRC: 2022,
  IRL: 2019,
  ITA: 2017,
  NLD: 2022,
  NOR: 2018,
  NZL: 2017,
  POL: 2023,
  PRT: 2020,
  SWE: 2020,
  USA: 2011,
};

/**
 * The doses that entered the programme later than their disease. One with no known year is only
 * known to be offered in `sourceYear`.
 */
export function listPartialIntroductions(
  reported: readonly Introduction[],
  sourceYear: number,
): NonNullable<CountrySchedule['introductions']> {
  const boysHpvYear = findIntroductionYear(reported, BOYS_HPV_KEY) ?? sourceYear;
  const acellularYear = findIntroductionYear(reported, ACELLULAR_PERTUSSIS_KEY) ?? sourceYear;
  const secondMeaslesYear = findIntroductionYear(reported, 'measles');
  return [
    { diseaseIds: ['hpv'], year: boysHpvYear, sexes: ['m', 'unknown'] },
    {
      diseaseIds: ['pertussis'],
      year: Math.max(acellularYear, EARLIEST_PERTUSSIS_BOOSTER_YEAR),
      fromAge: SCHOOL_AGE,
    },
    ...(secondMeaslesYear
      ? [{ diseaseIds: ['mumps', 'rubella'], year: secondMeaslesYear, fromDoseNumber: 2 }]
      : []),
  ];
}
