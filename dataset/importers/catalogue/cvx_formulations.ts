import type { RowOutcome } from '../../lib/import_result';
import { readCsv } from '../../lib/read_csv';
import { USED } from '../../lib/source_account';
import { splitList } from '../../lib/split_list';
import type { CompositionReader, NuvaComposition, NuvaRow } from './nuva_composition';
import { readOverrides } from './read_overrides';
import type { DraftImport, VaccineDraft } from './vaccine_draft';
import { addAliases, createDraft, findNarrowestGeneric } from './vaccine_draft';

const CVX_FILE = 'catalogue/human_cdc_cvx.csv';

export interface HumanSources {
  sourceDirectory: string;
  nuvaRows: readonly NuvaRow[];
  readComposition: CompositionReader;
  generics: readonly VaccineDraft[];
}

/** `cvx_generics.csv` supplies the composition of a code that NUVA lacks or groups with another. */
function createCvxCompositionReader(
  sources: HumanSources,
): (cvxCode: string) => NuvaComposition | undefined {
  const overrides = readOverrides<'cvx_code' | 'generic_id'>('cvx_generics.csv');
  return (cvxCode) => {
    const genericId = overrides.find((override) => override.cvx_code === cvxCode)?.generic_id;
    const generic = sources.generics.find(({ id }) => id === genericId);
    if (generic) {
      const { diseaseIds, valences, isLive, isAntibody, route } = generic;
      return { diseaseIds, valences, isLive, isAntibody, route };
    }
    const nuvaRow = sources.nuvaRows.find((row) => splitList(row.cvx_codes).includes(cvxCode));
    return nuvaRow && sources.readComposition(nuvaRow);
  };
}

/** Creates an entry for each CVX code of a vaccine that no generic entry owns. */
export function importFormulations(sources: HumanSources): DraftImport {
  const rows = readCsv<'cvx_code' | 'short_description'>(sources.sourceDirectory, CVX_FILE);
  const readCvxComposition = createCvxCompositionReader(sources);
  const drafts: VaccineDraft[] = [];

  const outcomes = rows.map(({ cvx_code: cvxCode, short_description: name }): RowOutcome => {
    const owner = sources.generics.find((generic) => generic.codes.cvx.includes(cvxCode));
    if (owner) {
      addAliases(owner, [name]);
      return USED;
    }
    const composition = readCvxComposition(cvxCode);
    if (!composition) {
      return { status: 'excluded', reason: 'not a vaccine against a disease of the catalogue' };
    }
    drafts.push(
      createDraft({
        id: `cvx_${cvxCode}`,
        kind: 'formulation',
        name,
        ...composition,
        genericId: findNarrowestGeneric(sources.generics, composition)?.id ?? null,
        codes: { cvx: [cvxCode], snomedCt: [], atc: [], nuva: [] },
        equivalentCvxCodes: [cvxCode],
        source: 'cdc',
      }),
    );
    return USED;
  });
  return { drafts, accounts: [{ sourceFile: CVX_FILE, rowCount: rows.length, outcomes }] };
}
