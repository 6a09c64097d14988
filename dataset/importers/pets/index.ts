import type { PetSchedules, Series } from '@/domain/schedule/rule_model';

import type { ImportResult } from '../../lib/import_result';
import { readCsv } from '../../lib/read_csv';
import { buildAccount, INFORMATIONAL, USED } from '../../lib/source_account';
import { type GuidelineRow, GUIDELINES_FILE } from './guideline_row';
import { buildSeries, isSelected, type SelectionRow } from './pet_series';
import { GUIDELINE_SOURCE_LIST } from './pet_sources';
import {
  buildRabiesRequirements,
  localizeRabiesSeries,
  type RabiesLawRow,
  type RabiesStatusRow,
} from './rabies';

const LAWS_FILE = 'pets/rabies_laws.csv';
const STATUS_FILE = 'pets/rabies_status.csv';

function buildSelectedSeries(rows: readonly GuidelineRow[], selection: SelectionRow): Series[] {
  const selectedRows = rows.filter((row) => isSelected(row, selection));
  if (selectedRows.length === 0) {
    throw new Error(`No guideline row matches ${selection.species} ${selection.source_diseases}`);
  }
  const juvenileRow = selectedRows.find((row) => row.life_stage === 'juvenile');
  return selectedRows.map((row) => buildSeries(row, selection, juvenileRow));
}

export function importPets(sourceDirectory: string): ImportResult {
  const rows = readCsv<keyof GuidelineRow>(sourceDirectory, GUIDELINES_FILE);
  const selections = readCsv<keyof SelectionRow>(__dirname, 'overrides/series.csv');
  const laws = readCsv<keyof RabiesLawRow>(sourceDirectory, LAWS_FILE);
  const statuses = readCsv<keyof RabiesStatusRow>(sourceDirectory, STATUS_FILE);
  const requirements = buildRabiesRequirements(laws);

  const pets: PetSchedules = {
    sources: [...GUIDELINE_SOURCE_LIST, ...requirements.map(({ source }) => source)],
    series: selections
      .flatMap((selection) => buildSelectedSeries(rows, selection))
      .flatMap((series) =>
        series.diseaseIds.includes('rabies')
          ? localizeRabiesSeries(series, { laws, statuses })
          : [series],
      ),
    requirements: requirements.map(({ requirement }) => requirement),
  };
  return {
    parts: { pets },
    accounts: [
      buildAccount(GUIDELINES_FILE, rows, (row) =>
        selections.some((item) => isSelected(row, item)) ? USED : INFORMATIONAL,
      ),
      buildAccount(LAWS_FILE, laws, (law) =>
        law.requirement === 'not_required' ? INFORMATIONAL : USED,
      ),
      buildAccount(STATUS_FILE, statuses),
    ],
  };
}
