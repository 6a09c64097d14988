import { readCsv } from '../../lib/read_csv';
import {
  BONAIRE_CODE,
  KOSOVO_CODE,
  SABA_CODE,
  SINT_EUSTATIUS_CODE,
} from '../../lib/user_assigned_codes';

export const SCHEDULE_FILE = 'schedules/who_schedule_2025.csv';

const ISO_FILE = 'schedules/iso_3166_1.csv';

const NON_ISO_CODES: [string, string][] = [
  ['XKX', KOSOVO_CODE],
  ['BON', BONAIRE_CODE],
  ['SAB', SABA_CODE],
  ['STA', SINT_EUSTATIUS_CODE],
];

export type TableRow = Record<
  | 'ISO_3_CODE'
  | 'YEAR'
  | 'VACCINECODE'
  | 'SCHEDULEROUNDS'
  | 'TARGETPOP'
  | 'GEOAREA'
  | 'AGEADMINISTERED'
  | 'SOURCECOMMENT',
  string
>;

const TARGET_GROUPS = {
  '': 'routine',
  BOTH: 'routine',
  FEMALE: 'routine',
  B_2YL_W: 'booster',
  B_2YL_F: 'booster',
  B_CHILD_W: 'booster',
  B_CHILD_F: 'booster',
  B_ADO_W: 'booster',
  B_ADO_F: 'booster',
  ADULTS: 'ADULTS',
  PW: 'PW',
  CATCHUP_C: 'CATCHUP_C',
  CATCHUP_A: 'CATCHUP_A',
  RISKGROUPS: 'RISKGROUPS',
  HW: 'HW',
  TRAVELLERS: 'TRAVELLERS',
} as const;

type TargetGroup = (typeof TARGET_GROUPS)[keyof typeof TARGET_GROUPS];

/** One country's rows for one product, target group and area, in dose order. */
export interface RowGroup {
  /** How an override names the rows: `MMR` for routine and booster rows, else `MMR/ADULTS`. */
  name: string;
  vaccineCode: string;
  targetGroup: TargetGroup;
  isSubnational: boolean;
  rows: TableRow[];
}

function isKnownTargetPopulation(value: string): value is keyof typeof TARGET_GROUPS {
  return value in TARGET_GROUPS;
}

function createRowGroup(row: TableRow): RowGroup {
  if (!isKnownTargetPopulation(row.TARGETPOP)) {
    throw new Error(`TARGETPOP "${row.TARGETPOP}" of ${row.ISO_3_CODE} is unknown`);
  }
  const targetGroup = TARGET_GROUPS[row.TARGETPOP];
  const isChildhood = targetGroup === 'routine' || targetGroup === 'booster';
  return {
    name: isChildhood ? row.VACCINECODE : `${row.VACCINECODE}/${targetGroup}`,
    vaccineCode: row.VACCINECODE,
    targetGroup,
    isSubnational: row.GEOAREA === 'SUBNATIONAL',
    rows: [],
  };
}

export function groupRows(countryRows: readonly TableRow[]): RowGroup[] {
  const groups = new Map<string, RowGroup>();
  const sortedRows = [...countryRows].sort(
    (first, second) =>
      first.VACCINECODE.localeCompare(second.VACCINECODE, 'en') ||
      Number(first.SCHEDULEROUNDS) - Number(second.SCHEDULEROUNDS),
  );
  for (const row of sortedRows) {
    const newGroup = createRowGroup(row);
    const key = [newGroup.vaccineCode, newGroup.targetGroup, newGroup.isSubnational].join();
    const group = groups.get(key) ?? newGroup;
    group.rows.push(row);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Alpha-2 codes by the alpha-3 codes of the source tables. */
export function readCountryCodes(sourceDirectory: string): Map<string, string> {
  const isoRows = readCsv<'alpha_2' | 'alpha_3'>(sourceDirectory, ISO_FILE);
  const isoCodes = isoRows
    // The schedule table has no rows for ISO's BES, only for each of its three islands.
    .filter((row) => row.alpha_2 !== BONAIRE_CODE)
    .map((row): [string, string] => [row.alpha_3, row.alpha_2]);
  return new Map([...isoCodes, ...NON_ISO_CODES]);
}
