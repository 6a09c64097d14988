import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import type { CountrySchedule } from '@/domain/schedule/rule_model';
import { groupBy } from '@/domain/utils/group_by';

import type { RowOutcome, SourceAccount } from '../../lib/import_result';
import { readCsv } from '../../lib/read_csv';
import { buildAccount, USED } from '../../lib/source_account';
import { FORMER_TABLE_YEAR, readFormerSerogroups } from './former_serogroups';
import {
  ACELLULAR_PERTUSSIS_KEY,
  BOYS_HPV_KEY,
  BOYS_HPV_YEARS,
  listPartialIntroductions,
} from './partial_introductions';
import { getSourceYear, type Introduction, type Programme } from './programme';

const INTRODUCTION_FILE = 'schedules/who_vaccine_introduction.csv';

type IntroductionRow = Record<'ISO_3_CODE' | 'DESCRIPTION' | 'INTRO' | 'FIRST_YEAR', string>;

/** These stand in for disease ids: injected polio vaccine is dated apart from polio as a whole. */
export const INJECTED_POLIO_KEY = 'injected_polio';
export const SECOND_INJECTED_POLIO_KEY = 'second_injected_polio';

const MENINGOCOCCAL_IDS = ['a', 'b', 'c', 'w', 'x', 'y'].map((group) => `meningococcal_${group}`);

/** The diseases of each `DESCRIPTION`; none where it does not date a childhood series. */
const DISEASE_IDS: Record<string, string[]> = {
  'COVID-19 vaccine': [],
  'HPV (Human papillomavirus) vaccine': ['hpv'],
  'HepB birth dose': [],
  'Hepatitis A vaccine': ['hepatitis_a'],
  'Hepatitis B vaccine': ['hepatitis_b'],
  'Hib (Haemophilus influenzae type B) vaccine': ['hib'],
  'IPV (Inactivated polio vaccine)': [INJECTED_POLIO_KEY],
  'IPV (Inactivated polio vaccine) 2nd dose': [SECOND_INJECTED_POLIO_KEY],
  'Japanese Encephalitis': ['japanese_encephalitis'],
  'Malaria vaccine': ['malaria'],
  'Measles-containing vaccine 2nd dose': ['measles'],
  'Meningococcal meningitis vaccines (any strain)': MENINGOCOCCAL_IDS,
  'Mumps vaccine': ['mumps'],
  'PCV (Pneumococcal conjugate vaccine)': ['pneumococcal'],
  'PPV (Pneumococcal polysaccharide vaccine)': [],
  'RSV (Respiratory syncytial virus) immunization strategy': [],
  'Rotavirus vaccine': ['rotavirus'],
  'Rubella vaccine': ['rubella'],
  'Seasonal Influenza vaccine': [],
  'Typhoid conjugate vaccine': ['typhoid'],
  'Varicella vaccine': ['varicella'],
  'YF (Yellow fever) vaccine': ['yellow_fever'],
  'aP (acellular pertussis) vaccine': [ACELLULAR_PERTUSSIS_KEY],
};

/** Model-labelled: the years from which these vaccines were in wide routine use. */
const EARLIEST_YEARS: Record<string, number> = {
  polio: 1955,
  measles: 1963,
  meningococcal_a: 2010,
  meningococcal_b: 2015,
  meningococcal_w: 2010,
  meningococcal_y: 2010,
};

/** Older than WHO's table, and assumed to have been offered to everyone alive. */
const UNDATED_DISEASE_IDS = ['tuberculosis', 'diphtheria', 'tetanus', 'pertussis'];
const SPARSELY_REPORTED_DISEASE_IDS = ['polio', 'measles'];

function getDiseaseIds({ DESCRIPTION }: IntroductionRow): string[] {
  const diseaseIds = DISEASE_IDS[DESCRIPTION];
  if (!diseaseIds) throw new Error(`introduction DESCRIPTION "${DESCRIPTION}" is unknown`);
  return diseaseIds;
}

function getOutcome(row: IntroductionRow): RowOutcome {
  if (getDiseaseIds(row).length === 0) {
    return { status: 'excluded', reason: 'does not date a childhood series' };
  }
  return row.INTRO === 'Yes'
    ? USED
    : { status: 'excluded', reason: 'not in the national programme in those years' };
}

/** The table dates all serogroups together; one that was not routine in 2023 is newer than that. */
function getEarliestYear(diseaseId: string, formerSerogroupIds: string[]): number {
  const isNewSerogroup =
    MENINGOCOCCAL_IDS.includes(diseaseId) && !formerSerogroupIds.includes(diseaseId);
  return isNewSerogroup ? FORMER_TABLE_YEAR + 1 : (EARLIEST_YEARS[diseaseId] ?? 0);
}

function listIntroductions(
  countryRows: IntroductionRow[],
  formerSerogroupIds: string[] = [],
): Introduction[] {
  const introductions = countryRows
    .filter((row) => row.INTRO === 'Yes')
    .sort((first, second) => Number(first.FIRST_YEAR) - Number(second.FIRST_YEAR))
    .flatMap((row) =>
      getDiseaseIds(row).map((diseaseId) => ({
        diseaseId,
        year: Math.max(Number(row.FIRST_YEAR), getEarliestYear(diseaseId, formerSerogroupIds)),
        fromDoseNumber: diseaseId === 'measles' ? 2 : undefined,
      })),
    );
  const byDisease = groupBy(introductions, ({ diseaseId }) => diseaseId);
  const boysYear = BOYS_HPV_YEARS[countryRows[0]?.ISO_3_CODE ?? ''];
  return [
    ...[...byDisease.values()].flatMap((years) => years.slice(0, 1)),
    ...(boysYear ? [{ diseaseId: BOYS_HPV_KEY, year: boysYear }] : []),
  ];
}

/** Each disease's first year in the national programme, by alpha-3 code. */
export function readIntroductions(
  sourceDirectory: string,
  catalogue: Catalogue,
): { introductionsByCountry: Map<string, Introduction[]>; accounts: SourceAccount[] } {
  const rows: IntroductionRow[] = readCsv(sourceDirectory, INTRODUCTION_FILE);
  const former = readFormerSerogroups(sourceDirectory, catalogue);
  const introductionsByCountry = new Map(
    [...groupBy(rows, (row) => row.ISO_3_CODE)].map(([code, countryRows]) => [
      code,
      listIntroductions(countryRows, former.diseaseIdsByCountry.get(code)),
    ]),
  );
  const account = buildAccount(INTRODUCTION_FILE, rows, getOutcome);
  return { introductionsByCountry, accounts: [account, former.account] };
}

function listDiseaseIntroductions(programme: Programme, diseaseId: string): Introduction[] {
  if (UNDATED_DISEASE_IDS.includes(diseaseId)) return [];
  const reported = programme.introductions.filter((entry) => entry.diseaseId === diseaseId);
  if (SPARSELY_REPORTED_DISEASE_IDS.includes(diseaseId)) {
    return [{ diseaseId, year: EARLIEST_YEARS[diseaseId] ?? 0 }, ...reported];
  }
  // With no reported year, the vaccine is only known to be offered now.
  return reported.length > 0 ? reported : [{ diseaseId, year: getSourceYear(programme) }];
}

/** The years that decide what "had all childhood vaccines" covers for a birth cohort. */
export function buildIntroductions(
  programme: Programme,
  diseaseIds: string[],
): CountrySchedule['introductions'] {
  const introductions = diseaseIds.flatMap((id) => listDiseaseIntroductions(programme, id));
  const groups = groupBy(introductions, ({ year, fromDoseNumber }) => `${year} ${fromDoseNumber}`);
  const wholeIntroductions = [...groups.values()].flatMap((group) =>
    group.slice(0, 1).map(({ year, fromDoseNumber }) => ({
      diseaseIds: group.map(({ diseaseId }) => diseaseId),
      year,
      fromDoseNumber,
    })),
  );
  const partialIntroductions = listPartialIntroductions(
    programme.introductions,
    getSourceYear(programme),
  ).filter((entry) => entry.diseaseIds.some((id) => diseaseIds.includes(id)));
  return [...wholeIntroductions, ...partialIntroductions];
}
