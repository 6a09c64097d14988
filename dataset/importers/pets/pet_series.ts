import * as v from 'valibot';

import { SPECIES } from '@/domain/records/record_schemas';
import type { ScheduleRule, Series } from '@/domain/schedule/rule_model';

import { splitList } from '../../lib/split_list';
import type { GuidelineRow } from './guideline_row';
import {
  buildBoosterRules,
  buildFirstBoosterRules,
  buildLateStartBoosterRules,
  buildPrimaryRules,
} from './pet_rules';
import { getSourceId } from './pet_sources';

/**
 * Selects guideline rows and says where they apply. An empty `formulation` or `source_condition`
 * matches every row. `boosters` is empty, `high_risk` or `first_year_only`.
 */
export type SelectionRow = Record<
  | 'species'
  | 'guideline'
  | 'source_diseases'
  | 'formulation'
  | 'source_condition'
  | 'vaccine_id'
  | 'disease_ids'
  | 'opt_in'
  | 'countries'
  | 'excluded_countries'
  | 'boosters',
  string
>;

/** An animal whose first dose comes at or after this age follows the adult series. */
const ADULT_AGES: Record<string, string> = {
  dog: 'P16W',
  cat: 'P16W',
  ferret: 'P14W',
  horse: 'P1Y',
};
/** The age of the first dose where a row for any life stage states none. */
const DEFAULT_FIRST_DOSE_AGE = 'P6M';

export function parsePetSpecies(cell: string): NonNullable<Series['species']> {
  return v.parse(v.array(v.picklist(SPECIES)), splitList(cell, ';'));
}

export function isSelected(row: GuidelineRow, selection: SelectionRow): boolean {
  return (
    row.species === selection.species &&
    row.guideline === selection.guideline &&
    row.diseases === selection.source_diseases &&
    ['', row.formulation].includes(selection.formulation) &&
    ['', row.condition].includes(selection.source_condition)
  );
}

function buildSelectedBoosters(row: GuidelineRow, { boosters }: SelectionRow): ScheduleRule[] {
  switch (boosters) {
    case '':
      return row.booster_interval ? buildBoosterRules(row) : [];
    case 'first_year_only':
      return buildFirstBoosterRules(row);
    case 'high_risk':
      return buildBoosterRules({
        ...row,
        second_booster_age: '',
        booster_interval: row.high_risk_booster_interval,
      });
    default:
      throw new Error(`series.csv has the unknown boosters value "${boosters}"`);
  }
}

function getStartAges(row: GuidelineRow, selection: SelectionRow): Partial<Series> {
  if (selection.boosters === 'first_year_only') return { maxStartAge: 'P1Y' };
  if (row.life_stage === 'juvenile') return { maxStartAge: ADULT_AGES[row.species] };
  return row.life_stage === 'adult' ? { minStartAge: ADULT_AGES[row.species] } : {};
}

function parseOptionalList(cell: string): string[] | undefined {
  return cell === '' ? undefined : splitList(cell);
}

/** Reads a `condition` such as `restart_from_18_months_after_last_dose`. */
function findRestartInterval({ condition }: GuidelineRow): string | undefined {
  const monthCount = /^restart_from_(\d+)_months_after_last_dose$/.exec(condition)?.[1];
  return monthCount && `P${monthCount}M`;
}

/** `juvenileRow` is the row of `selection` for young animals, if it has one. */
export function buildSeries(
  row: GuidelineRow,
  selection: SelectionRow,
  juvenileRow: GuidelineRow | undefined,
): Series {
  const startAges = getStartAges(row, selection);
  const primaryRules = buildPrimaryRules(row, startAges.minStartAge ?? DEFAULT_FIRST_DOSE_AGE);
  const lateStartRules =
    row.life_stage === 'adult' && juvenileRow ? buildLateStartBoosterRules(juvenileRow) : [];
  return {
    species: parsePetSpecies(row.species),
    diseaseIds: splitList(selection.disease_ids),
    vaccineId: selection.vaccine_id,
    sourceId: getSourceId(row),
    condition: selection.opt_in || undefined,
    countries: parseOptionalList(selection.countries),
    excludedCountries: parseOptionalList(selection.excluded_countries),
    ...startAges,
    isCatchUp: row.life_stage === 'adult' || undefined,
    restartInterval: findRestartInterval(row),
    rules: [...primaryRules, ...lateStartRules, ...buildSelectedBoosters(row, selection)],
  };
}
