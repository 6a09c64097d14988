import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import { groupBy } from '@/domain/utils/group_by';

import type { RowOutcome, SourceAccount } from '../../lib/import_result';
import { readCsv } from '../../lib/read_csv';
import { buildAccount, USED } from '../../lib/source_account';
import type { TableRow } from './schedule_table';
import { resolveVaccineCode } from './vaccine_codes';

export const FORMER_TABLE_YEAR = 2023;

const FORMER_TABLE_FILE = `schedules/who_schedule_${FORMER_TABLE_YEAR}.csv`;

function isRoutineMeningococcal(row: TableRow): boolean {
  return row.VACCINECODE.includes('MEN_') && row.TARGETPOP === '';
}

function getOutcome(row: TableRow): RowOutcome {
  return isRoutineMeningococcal(row)
    ? USED
    : { status: 'excluded', reason: 'superseded by the current table' };
}

/** The meningococcal serogroups that were routine in the earlier table, by alpha-3 code. */
export function readFormerSerogroups(
  sourceDirectory: string,
  catalogue: Catalogue,
): { diseaseIdsByCountry: Map<string, string[]>; account: SourceAccount } {
  const rows: TableRow[] = readCsv(sourceDirectory, FORMER_TABLE_FILE);
  const rowsByCountry = groupBy(rows.filter(isRoutineMeningococcal), (row) => row.ISO_3_CODE);
  return {
    diseaseIdsByCountry: new Map(
      [...rowsByCountry].map(([code, countryRows]) => [
        code,
        countryRows.flatMap((row) => resolveVaccineCode(catalogue, row.VACCINECODE).diseaseIds),
      ]),
    ),
    account: buildAccount(FORMER_TABLE_FILE, rows, getOutcome),
  };
}
