import type { RequirementRule } from '@/domain/schedule/rule_model';
import { groupBy } from '@/domain/utils/group_by';

import type { RowOutcome, SourceAccount } from '../../lib/import_result';
import { readCsv } from '../../lib/read_csv';
import { buildAccount, USED } from '../../lib/source_account';
import { ADULT_AGE } from './durations';
import { MANDATE_SOURCE } from './sources';

const POLICY_FILE = 'schedules/mandate_policy.csv';
const DISEASE_FILE = 'schedules/mandate_diseases.csv';

type PolicyRow = Record<'alpha_3' | 'requirement' | 'owid_policy_2019', string>;
type DiseaseRow = Record<'alpha_3' | 'Name' | 'Disease', string>;

/** The diseases of each name in the table; none where it is not a routine childhood dose. */
const DISEASE_IDS: Record<string, string[]> = {
  'COVID-19': [],
  Diphtheria: ['diphtheria'],
  'Haemophilus influenzae type B': ['hib'],
  'Hepatitis A': ['hepatitis_a'],
  'Hepatitis B': ['hepatitis_b'],
  'Human Papillomavirus': ['hpv'],
  Influenza: [],
  'Japanese Encephalitis': ['japanese_encephalitis'],
  Measles: ['measles'],
  'meningococcal disease': ['a', 'b', 'c', 'w', 'y'].map((group) => `meningococcal_${group}`),
  Mumps: ['mumps'],
  Pertussis: ['pertussis'],
  Polio: ['polio'],
  Rotavirus: ['rotavirus'],
  Rubella: ['rubella'],
  Smallpox: [],
  'Streptococcus pneumoniae': ['pneumococcal'],
  Tetanus: ['tetanus'],
  'Tuberculosis (all forms)': ['tuberculosis'],
  Varicella: ['varicella'],
  'Yellow Fever': ['yellow_fever'],
};

function isRequiredInBothSources(row: PolicyRow): boolean {
  return (
    row.requirement === 'Childhood vaccination is required' &&
    row.owid_policy_2019.startsWith('Mandatory')
  );
}

function getOutcome(isAgreed: boolean): RowOutcome {
  return isAgreed
    ? USED
    : { status: 'excluded', reason: 'the two policy sources do not both report a mandate' };
}

function parseRequirement(row: DiseaseRow): RequirementRule {
  const diseaseIds = row.Disease.split(',').flatMap((name) => {
    const ids = DISEASE_IDS[name];
    if (!ids) throw new Error(`mandate disease "${name}" of ${row.alpha_3} is unknown`);
    return ids;
  });
  const authority = row.Name.trim();
  return {
    diseaseIds,
    kind: 'reported',
    authority,
    maxAge: ADULT_AGE,
    sourceId: MANDATE_SOURCE.id,
  };
}

/** The reported mandates by alpha-3 code, for countries on which both policy sources agree. */
export function readMandates(sourceDirectory: string): {
  requirementsByCountry: Map<string, RequirementRule[]>;
  accounts: SourceAccount[];
} {
  const policyRows: PolicyRow[] = readCsv(sourceDirectory, POLICY_FILE);
  const diseaseRows: DiseaseRow[] = readCsv(sourceDirectory, DISEASE_FILE);
  const agreedCodes = new Set(policyRows.filter(isRequiredInBothSources).map((row) => row.alpha_3));
  const agreedRows = diseaseRows.filter((row) => agreedCodes.has(row.alpha_3));
  const createAccount = (sourceFile: string, rows: { alpha_3: string }[]): SourceAccount =>
    buildAccount(sourceFile, rows, (row) => getOutcome(agreedCodes.has(row.alpha_3)));
  return {
    requirementsByCountry: new Map(
      [...groupBy(agreedRows, (row) => row.alpha_3)].map(([code, rows]) => [
        code,
        rows.map(parseRequirement),
      ]),
    ),
    accounts: [createAccount(POLICY_FILE, policyRows), createAccount(DISEASE_FILE, diseaseRows)],
  };
}
