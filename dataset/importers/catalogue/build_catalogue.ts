import { getCodeKey, sortDiseaseIds } from '@/domain/catalogue/catalogue_lookup';
import {
  type Catalogue,
  CODE_SYSTEMS,
  type CodeSystem,
  type Vaccine,
} from '@/domain/catalogue/catalogue_model';
import { buildSearchText } from '@/domain/catalogue/search_entry';
import { sortByName } from '@/domain/utils/sort_by_name';

import type { SourceAccount } from '../../lib/import_result';
import { readCsv } from '../../lib/read_csv';
import { buildAccount, INFORMATIONAL, USED } from '../../lib/source_account';
import { importFormulations } from './cvx_formulations';
import { buildDisease, readDiseaseRows } from './diseases';
import { readGenericVaccines } from './generic_vaccines';
import { importHumanProducts } from './human_products';
import type { NuvaRow, NuvaValenceRow } from './nuva_composition';
import { createCompositionReader, NUVA_VACCINES_FILE } from './nuva_composition';
import type { VaccineDraft } from './vaccine_draft';
import { findNarrowestGeneric } from './vaccine_draft';
import { importVeterinaryProducts } from './veterinary_products';

const NUVA_CODES_FILE = 'catalogue/human_nuva_codes.csv';
const NUVA_VALENCES_FILE = 'catalogue/human_nuva_valences.csv';
const CODE_SYSTEM_BY_NUVA_NAME: Record<string, CodeSystem> = {
  'SNOMED-CT': 'snomedCt',
  ATC: 'atc',
};

export interface CatalogueBuild {
  catalogue: Catalogue;
  accounts: SourceAccount[];
}

/** Gives each SNOMED CT and ATC code to the entry that owns its NUVA code. */
function addExternalCodes(sourceDirectory: string, drafts: readonly VaccineDraft[]): SourceAccount {
  const rows = readCsv<'nuva_code' | 'code_system' | 'code'>(sourceDirectory, NUVA_CODES_FILE);
  const draftsByNuvaCode = new Map(
    drafts.flatMap((draft) => draft.codes.nuva.map((code) => [code, draft] as const)),
  );
  return buildAccount(NUVA_CODES_FILE, rows, (row) => {
    const system = CODE_SYSTEM_BY_NUVA_NAME[row.code_system];
    if (!system) return INFORMATIONAL;
    const draft = draftsByNuvaCode.get(row.nuva_code);
    if (!draft) return { status: 'excluded', reason: 'its NUVA row is excluded' };
    draft.codes[system].push(row.code);
    return USED;
  });
}

function assembleCatalogue(drafts: readonly VaccineDraft[]): Catalogue {
  const diseases = readDiseaseRows().map((row) => buildDisease(row, drafts));
  const diseaseCatalogue = { diseases, vaccines: [] };
  const vaccines = drafts.map(({ codes, ...draft }): Vaccine => {
    const unknownId = draft.diseaseIds.find((id) => !diseases.some((disease) => disease.id === id));
    if (unknownId) throw new Error(`${draft.id} covers ${unknownId}, which diseases.csv lacks`);
    return {
      ...draft,
      codeKeys: CODE_SYSTEMS.flatMap((system) =>
        codes[system].map((code) => getCodeKey(system, code)),
      ),
      diseaseIds: sortDiseaseIds(diseaseCatalogue, draft.diseaseIds),
      searchText: buildSearchText([draft.name, ...draft.aliases]),
    };
  });
  return { vaccines, diseases };
}

export function buildCatalogue(sourceDirectory: string): CatalogueBuild {
  const generics = readGenericVaccines();
  const veterinaryGenerics = generics.filter(({ target }) => target === 'veterinary');
  const valenceRows = readCsv<keyof NuvaValenceRow>(sourceDirectory, NUVA_VALENCES_FILE);
  const humanSources = {
    sourceDirectory,
    nuvaRows: readCsv<keyof NuvaRow>(sourceDirectory, NUVA_VACCINES_FILE),
    readComposition: createCompositionReader(valenceRows),
    generics: generics.filter(({ target }) => target === 'human'),
  };
  const formulations = importFormulations(humanSources);
  const humanProducts = importHumanProducts(humanSources, formulations.drafts);
  const veterinaryProducts = importVeterinaryProducts(sourceDirectory);
  for (const product of veterinaryProducts.drafts) {
    product.genericId = findNarrowestGeneric(veterinaryGenerics, product)?.id ?? null;
  }

  const products = sortByName(
    [...humanProducts.drafts, ...veterinaryProducts.drafts],
    ({ name }) => name,
    'en',
  );
  const drafts = [...generics, ...products, ...formulations.drafts];
  const codeAccount = addExternalCodes(sourceDirectory, drafts);
  const accounts = [formulations, humanProducts, veterinaryProducts].flatMap(
    (item) => item.accounts,
  );
  return {
    catalogue: assembleCatalogue(drafts),
    accounts: [...accounts, codeAccount, buildAccount(NUVA_VALENCES_FILE, valenceRows)],
  };
}
