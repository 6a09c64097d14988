import type { Vaccine } from '@/domain/catalogue/catalogue_model';

import { splitList } from '../../lib/split_list';
import { readDiseaseRows } from './diseases';
import { ANTIBODY_VALENCE } from './generic_vaccines';
import { readOverrides } from './read_overrides';

export const NUVA_VACCINES_FILE = 'catalogue/human_nuva_vaccines.csv';

export type NuvaRow = Record<
  | 'nuva_code'
  | 'type'
  | 'name'
  | 'description'
  | 'exclusion_reason'
  | 'valence_codes'
  | 'disease_codes'
  | 'routes'
  | 'cvx_codes'
  | 'abstract_cvx_codes',
  string
>;

export type NuvaValenceRow = Record<'valence_code' | 'name' | 'parent_code', string>;

export type NuvaComposition = Pick<
  Vaccine,
  'diseaseIds' | 'valences' | 'isLive' | 'isAntibody' | 'route'
>;

/** Returns undefined for an immune globulin, or a vaccine against a disease that the catalogue omits. */
export type CompositionReader = (row: NuvaRow) => NuvaComposition | undefined;

/** A row applies to a NUVA valence and its descendants. An `is_live` of `false` prevails. */
type ValenceOverride = Record<'nuva_code' | 'valence' | 'is_live' | 'route', string>;

/** NUVA lists one valence for each serotype; the 21-valent vaccine has 22, counting 15B and 15C. */
const PCV_VALENCE_BY_SEROTYPE_COUNT: Record<number, string> = {
  7: 'pcv7',
  10: 'pcv10',
  13: 'pcv13',
  15: 'pcv15',
  20: 'pcv20',
  22: 'pcv21',
};

const PASSIVE_VALENCE_NAME = /immunoglobulin|antitoxin|passive/i;

function isLive(overrides: readonly ValenceOverride[]): boolean {
  const values = overrides.map((override) => override.is_live);
  return values.includes('true') && !values.includes('false');
}

function getRoute(row: NuvaRow, overrides: readonly ValenceOverride[]): Vaccine['route'] {
  const text = [row.routes, row.description, ...overrides.map(({ route }) => route)].join(' ');
  if (/\boral\b/i.test(text)) return 'oral';
  return /nasal\b/i.test(text) ? 'nasal' : 'injection';
}

export function createCompositionReader(valenceRows: readonly NuvaValenceRow[]): CompositionReader {
  const diseaseRows = readDiseaseRows();
  const overrides = readOverrides<keyof ValenceOverride>('valences.csv');
  const valenceTree = new Map(valenceRows.map((row) => [row.valence_code, row]));

  function listWithAncestors(code: string): string[] {
    const parentCode = valenceTree.get(code)?.parent_code;
    return parentCode === undefined ? [] : [code, ...listWithAncestors(parentCode)];
  }

  function isPassive(code: string): boolean {
    return PASSIVE_VALENCE_NAME.test(valenceTree.get(code)?.name ?? '');
  }

  return (row) => {
    const diseaseCodes = splitList(row.disease_codes);
    const diseases = diseaseRows.filter((disease) => diseaseCodes.includes(disease.nuva_code));
    if (diseases.length === 0 || diseases.length < diseaseCodes.length) return undefined;

    const ownCodes = splitList(row.valence_codes);
    const codes = ownCodes.flatMap(listWithAncestors);
    const matches = overrides.filter((override) => codes.includes(override.nuva_code));
    const valences = [...new Set(matches.flatMap((match) => splitList(match.valence)))];
    const isAntibody = valences.includes(ANTIBODY_VALENCE);
    if (!isAntibody && codes.some(isPassive)) return undefined;

    const pcvValence = valences.includes('pcv') && PCV_VALENCE_BY_SEROTYPE_COUNT[ownCodes.length];
    return {
      diseaseIds: diseases.map(({ id }) => id),
      valences: pcvValence ? [...valences, pcvValence] : valences,
      isLive: isLive(matches),
      isAntibody,
      route: getRoute(row, matches),
    };
  };
}
