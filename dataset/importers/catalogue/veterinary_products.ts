import * as v from 'valibot';

import { VACCINE_ROUTES } from '@/domain/catalogue/catalogue_model';
import { compactText, normalizeText } from '@/domain/utils/normalize_text';

import type { RowOutcome } from '../../lib/import_result';
import { readCsv } from '../../lib/read_csv';
import { buildAccount, USED } from '../../lib/source_account';
import { splitList } from '../../lib/split_list';
import { parseSpecies } from './generic_vaccines';
import { formatProductName } from './product_name';
import { readOverrides } from './read_overrides';
import type { DraftImport, VaccineDraft } from './vaccine_draft';
import { addAliases, createDraft } from './vaccine_draft';

const COMPANION_FILE = 'catalogue/veterinary_companion_products.csv';
const USDA_FILE = 'catalogue/veterinary_usda_vaccine_ontology.csv';
const RUSSIAN_NAMES_FILE = 'catalogue/veterinary_russia_unofficial.csv';

type CompanionRow = Record<'name' | 'species' | 'disease_keys' | 'product_code' | 'basis', string>;
type OverrideRow = Record<'source_name' | 'name' | 'species' | 'route' | 'merged_into', string>;

/** Only the French register writes brands in capitals; elsewhere capitals are abbreviations. */
const STARTS_IN_CAPITALS = /^[A-Z]{2}/;

const SOURCE_BY_BASIS: Record<string, VaccineDraft['source']> = {
  web_labels: 'model-labelled',
  russia_unofficial: 'label',
};

function getProductId(name: string): string {
  return `vet_${normalizeText(name).replaceAll(' ', '_')}`;
}

function createProduct(row: CompanionRow, override: OverrideRow | undefined): VaccineDraft {
  return createDraft({
    // The source's spelling keeps the id stable when an override changes the displayed name.
    id: getProductId(row.name),
    kind: 'product',
    name:
      override?.name ||
      (STARTS_IN_CAPITALS.test(row.name) ? formatProductName(row.name) : row.name),
    target: 'veterinary',
    species: parseSpecies(override?.species || row.species),
    diseaseIds: splitList(row.disease_keys),
    productCode: row.product_code || null,
    route: v.parse(v.picklist(VACCINE_ROUTES), override?.route || 'injection'),
    source: SOURCE_BY_BASIS[row.basis] ?? 'regulator',
  });
}

function importCompanionProducts(sourceDirectory: string): DraftImport {
  const rows = readCsv<keyof CompanionRow>(sourceDirectory, COMPANION_FILE);
  const overrides = readOverrides<keyof OverrideRow>('veterinary_products.csv');
  const drafts = rows.flatMap((row) => {
    const override = overrides.find(({ source_name: name }) => name === row.name);
    if (override?.merged_into) return [];
    const product = createProduct(row, override);
    const spellings = overrides.filter(({ merged_into: name }) => name === row.name);
    addAliases(
      product,
      spellings.map(({ source_name: name }) => name),
    );
    return [product];
  });
  return { drafts, accounts: [buildAccount(COMPANION_FILE, rows)] };
}

/** The source's pathogen column has errors, so `usda_products.csv` lists the diseases of each row used. */
function importUsdaProducts(sourceDirectory: string): DraftImport {
  const rows = readCsv<'vo_id' | 'usda_code'>(sourceDirectory, USDA_FILE);
  const overrides = readOverrides<'vo_id' | 'name' | 'species' | 'diseases'>('usda_products.csv');
  const drafts: VaccineDraft[] = [];
  const outcomes = rows.map((row): RowOutcome => {
    const override = overrides.find(({ vo_id: id }) => id === row.vo_id);
    if (!override) {
      return { status: 'excluded', reason: 'no brand, already listed, or not a pet vaccine' };
    }
    drafts.push(
      createDraft({
        id: getProductId(row.vo_id),
        kind: 'product',
        name: override.name,
        target: 'veterinary',
        species: parseSpecies(override.species),
        diseaseIds: splitList(override.diseases),
        productCode: row.usda_code || null,
        source: 'regulator',
      }),
    );
    return USED;
  });
  return { drafts, accounts: [{ sourceFile: USDA_FILE, rowCount: rows.length, outcomes }] };
}

function addRussianName(
  products: readonly VaccineDraft[],
  row: Record<'name' | 'aliases', string>,
): RowOutcome {
  // The first alias that names a product is the Latin spelling; later ones can be other products.
  const [product] = splitList(row.aliases).flatMap((alias) =>
    products.filter(({ name }) => compactText(name) === compactText(alias)),
  );
  if (!product) return { status: 'excluded', reason: 'no product of that name' };
  addAliases(product, [row.name]);
  return USED;
}

export function importVeterinaryProducts(sourceDirectory: string): DraftImport {
  const imports = [importCompanionProducts(sourceDirectory), importUsdaProducts(sourceDirectory)];
  const drafts = imports.flatMap((item) => item.drafts);
  const russianRows = readCsv<'name' | 'aliases'>(sourceDirectory, RUSSIAN_NAMES_FILE);
  const russianAccount = buildAccount(RUSSIAN_NAMES_FILE, russianRows, (row) =>
    addRussianName(drafts, row),
  );
  return { drafts, accounts: [...imports.flatMap((item) => item.accounts), russianAccount] };
}
