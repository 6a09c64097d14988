import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import type { Regimen } from '@/domain/travel/travel_model';

import type { SourceAccount } from '../../lib/import_result';
import { buildAccount, INFORMATIONAL, USED } from '../../lib/source_account';
import { buildRegimens, EMPTY_REGIMEN_ROW } from './regimen_builder';
import type { RegimenRow } from './regimen_options';
import { ADDITIONAL_SCHEDULES, SCHEDULE_OPTIONS } from './schedule_overrides';
import { readTable } from './source_table';

function getRowKey(row: RegimenRow): string {
  return [row.disease, row.product, row.authority, row.schedule_type, row.min_age].join('|');
}

export function importRegimens(
  sourceDirectory: string,
  catalogue: Catalogue,
): { regimens: Regimen[]; account: SourceAccount } {
  const table = readTable<RegimenRow>(sourceDirectory, 'travel/vaccine_schedules.csv');
  const account = buildAccount(table.sourceFile, table.rows, (row) => {
    const options = SCHEDULE_OPTIONS[getRowKey(row)];
    if (options === undefined) throw new Error(`SCHEDULE_OPTIONS lacks "${getRowKey(row)}"`);
    return options ? USED : INFORMATIONAL;
  });

  const sourceRegimens = Object.entries(SCHEDULE_OPTIONS).flatMap(([key, options]) => {
    const row = table.rows.find((candidate) => getRowKey(candidate) === key);
    if (!row) throw new Error(`${table.sourceFile} has no row "${key}"`);
    return options ? buildRegimens(row, options, catalogue) : [];
  });
  const additionalRegimens = ADDITIONAL_SCHEDULES.flatMap(({ row, options }) =>
    buildRegimens({ ...EMPTY_REGIMEN_ROW, ...row }, options, catalogue),
  );
  return { regimens: [...sourceRegimens, ...additionalRegimens], account };
}
