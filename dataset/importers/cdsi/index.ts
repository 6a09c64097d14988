import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import { getDateParts } from '@/domain/dates/calendar_date';
import type {
  CountrySchedule,
  RequirementRule,
  Series,
  Source,
} from '@/domain/schedule/rule_model';

import type { ImportResult, RowOutcome } from '../../lib/import_result';
import { buildAccount, INFORMATIONAL, USED } from '../../lib/source_account';
import { buildCatalogue } from '../catalogue/build_catalogue';
import { readIntroductions } from '../who/introductions';
import { listPartialIntroductions } from '../who/partial_introductions';
import { ANTIGEN_SETTINGS, type AntigenSettings, ASSUMPTIONS } from './antigens';
import { convertDate, convertDuration, getKnownValue } from './cdsi_notation';
import { buildLiveVaccineGroups } from './live_groups';
import {
  CDSI_SOURCE_ID,
  convertPregnancySeries,
  convertSeries,
  isPregnancySeries,
  TRACKS,
} from './series';
import {
  type CdsiAntigen,
  type CdsiScheduleData,
  type CdsiSeries,
  readAntigens,
  readScheduleData,
} from './supporting_data';

const CDSI_COUNTRY_CODE = 'US';

const CDSI_SOURCE: Source = {
  id: CDSI_SOURCE_ID,
  name: 'CDC Clinical Decision Support for Immunization (CDSi) 4.66',
  date: '2026-10-09',
  url: 'https://www.cdc.gov/iis/cdsi/',
};

const MANDATE_SOURCE: Source = {
  id: 'mandates',
  name: 'Weets et al., Vaccine 54 (2025) 127121',
  date: '2025-04',
};

/** The USA row of `mandate_diseases.csv`. Each state has its own law, hence `reported`. */
const SCHOOL_REQUIREMENT: RequirementRule = {
  diseaseIds: [
    'diphtheria',
    'tetanus',
    'pertussis',
    'polio',
    'measles',
    'mumps',
    'rubella',
    'hib',
    'varicella',
  ],
  kind: 'reported',
  authority: 'State school-entry laws',
  maxAge: 'P18Y',
  sourceId: MANDATE_SOURCE.id,
};

/** Model-labelled: the years of the first licences, which WHO's table does not go back to. */
const EARLY_INTRODUCTIONS = [
  { diseaseIds: ['polio'], year: 1955 },
  { diseaseIds: ['measles'], year: 1963 },
];

const BIRTH_COUNTRIES = { 'U.S.': CDSI_COUNTRY_CODE };

function isRoutineSeries({ seriesType, selectSeries }: CdsiSeries): boolean {
  return seriesType !== 'Risk' && selectSeries.seriesGroup in TRACKS;
}

function getOutcome(series: CdsiSeries, settings: AntigenSettings | null): RowOutcome {
  if (!settings) return { status: 'excluded', reason: 'travel, outbreak or occupational vaccine' };
  if (isRoutineSeries(series) || isPregnancySeries(series)) return USED;
  return settings.riskGroup
    ? INFORMATIONAL
    : { status: 'excluded', reason: 'adapts a routine series to a medical condition' };
}

function getSettings({ series }: CdsiAntigen): AntigenSettings | null {
  return getKnownValue(ANTIGEN_SETTINGS, series[0]?.targetDisease);
}

function listSeries(
  antigen: CdsiAntigen,
  settings: AntigenSettings,
  catalogue: Catalogue,
): Series[] {
  const getPreference = ({ selectSeries }: CdsiSeries): number =>
    Number(selectSeries.seriesPreference ?? 0);
  return [
    ...antigen.series
      .filter(isRoutineSeries)
      .sort((first, second) => getPreference(first) - getPreference(second))
      .map((series) => convertSeries(series, settings, catalogue)),
    ...antigen.series
      .filter(isPregnancySeries)
      .map((series) => convertPregnancySeries(series, settings)),
  ];
}

function listImmunities(
  { immunity }: CdsiAntigen,
  { diseaseIds }: AntigenSettings,
): NonNullable<CountrySchedule['immunities']> {
  if (!immunity?.dateOfBirth) return [];
  const { immunityBirthDate, birthCountry } = immunity.dateOfBirth;
  return [
    {
      diseaseIds,
      bornBefore: convertDate(immunityBirthDate),
      birthCountry: birthCountry && getKnownValue(BIRTH_COUNTRIES, birthCountry),
    },
  ];
}

function listSubstitutions({
  cvxToAntigenMap,
}: CdsiScheduleData): CountrySchedule['substitutions'] {
  return cvxToAntigenMap.cvxMap.flatMap(({ cvx, association }) =>
    association.flatMap(({ antigen, associationEndAge }) => {
      if (!associationEndAge) return [];
      const diseaseIds = getKnownValue(ANTIGEN_SETTINGS, antigen)?.diseaseIds ?? [];
      return { cvxCode: cvx, diseaseIds, untilAge: convertDuration(associationEndAge) };
    }),
  );
}

function listIntroductions(
  sourceDirectory: string,
  catalogue: Catalogue,
): CountrySchedule['introductions'] {
  const reported =
    readIntroductions(sourceDirectory, catalogue).introductionsByCountry.get('USA') ?? [];
  return [
    ...EARLY_INTRODUCTIONS,
    ...reported
      .filter(({ diseaseId }) => catalogue.diseases.some(({ id }) => id === diseaseId))
      .map(({ diseaseId, ...entry }) => ({ diseaseIds: [diseaseId], ...entry })),
    ...listPartialIntroductions(reported, getDateParts(CDSI_SOURCE.date).year),
  ];
}

/** Builds the United States schedule. Each series of the supporting data counts as one row. */
export function importCdsi(sourceDirectory: string): ImportResult {
  const { catalogue } = buildCatalogue(sourceDirectory);
  const antigens = readAntigens(sourceDirectory);
  const scheduleData = readScheduleData(sourceDirectory);
  const routineAntigens = antigens.flatMap((antigen) => {
    const settings = getSettings(antigen);
    return settings ? [{ antigen, settings }] : [];
  });
  const schedule: CountrySchedule = {
    sources: [CDSI_SOURCE, MANDATE_SOURCE],
    series: routineAntigens.flatMap(({ antigen, settings }) =>
      listSeries(antigen, settings, catalogue),
    ),
    information: routineAntigens.flatMap(({ settings: { riskGroup, diseaseIds } }) =>
      riskGroup ? { ...riskGroup, diseaseIds, reason: 'risk_group', sourceId: CDSI_SOURCE_ID } : [],
    ),
    requirements: [SCHOOL_REQUIREMENT],
    introductions: listIntroductions(sourceDirectory, catalogue),
    immunities: routineAntigens.flatMap(({ antigen, settings }) =>
      listImmunities(antigen, settings),
    ),
    substitutions: listSubstitutions(scheduleData),
    assumptions: ASSUMPTIONS,
    liveVaccineGroups: buildLiveVaccineGroups(scheduleData.liveVirusConflicts.liveVirusConflict),
  };
  return {
    parts: { [`schedules/${CDSI_COUNTRY_CODE}`]: schedule },
    accounts: antigens.map((antigen) =>
      buildAccount(antigen.sourceFile, antigen.series, (series) =>
        getOutcome(series, getSettings(antigen)),
      ),
    ),
  };
}
