import { hasSameDiseases } from '@/domain/catalogue/catalogue_lookup';
import { compactText } from '@/domain/utils/normalize_text';

import type { RowOutcome } from '../../lib/import_result';
import { readCsv } from '../../lib/read_csv';
import { buildAccount, INFORMATIONAL, USED } from '../../lib/source_account';
import { splitList } from '../../lib/split_list';
import type { HumanSources } from './cvx_formulations';
import type { NuvaComposition, NuvaRow } from './nuva_composition';
import { NUVA_VACCINES_FILE } from './nuva_composition';
import { formatProductName } from './product_name';
import { readOverrides } from './read_overrides';
import type { DraftImport, VaccineDraft } from './vaccine_draft';
import {
  addAliases,
  createDraft,
  findNarrowestGeneric,
  listComponentCvxCodes,
} from './vaccine_draft';

const TRADE_NAMES_FILE = 'catalogue/human_cdc_trade_names.csv';

/**
 * `action` is `include` (a licensed product that the source excludes), `generic` (a name that is no
 * brand), or the reason for an exclusion.
 */
type OverrideRow = Record<
  'nuva_code' | 'action' | 'merged_into' | 'name' | 'aliases' | 'cvx_code',
  string
>;
type TradeNameRow = Record<'product_name' | 'cvx_code', string>;

interface ProductRow extends NuvaRow {
  override: OverrideRow | undefined;
}

interface ProductContext extends HumanSources {
  tradeNames: readonly TradeNameRow[];
  /** The generic entries and formulations. */
  cvxOwners: readonly VaccineDraft[];
}

function getExclusionReason({ exclusion_reason: sourceReason, override }: ProductRow): string {
  const action = override?.action ?? '';
  if (action === 'include' || action === 'generic') return '';
  return action || (sourceReason === 'not_a_product' ? '' : sourceReason);
}

function isProduct(row: ProductRow): boolean {
  return row.type === 'real' && !row.override?.merged_into && row.override?.action !== 'generic';
}

function listNames({ name, override }: ProductRow): [string, ...string[]] {
  return [override?.name || formatProductName(name), ...splitList(override?.aliases ?? '')];
}

/** Returns the code of the most specific source that gives exactly one. */
function findProductCvxCode(row: ProductRow, context: ProductContext): string | undefined {
  const tradeNameCodes = context.tradeNames
    .filter((tradeName) => compactText(tradeName.product_name) === compactText(row.name))
    .map((tradeName) => tradeName.cvx_code);
  const candidates = [
    splitList(row.override?.cvx_code ?? ''),
    splitList(row.cvx_codes),
    [...new Set(tradeNameCodes)],
    splitList(row.abstract_cvx_codes.replaceAll('#', '')),
  ];
  return candidates.find((codes) => codes.length === 1)?.[0];
}

function createProduct(
  row: ProductRow,
  composition: NuvaComposition,
  context: ProductContext,
): VaccineDraft {
  const [name, ...aliases] = listNames(row);
  const cvxCode = findProductCvxCode(row, context);
  return createDraft({
    id: row.nuva_code.replace('VAC', 'nuva_'),
    kind: 'product',
    name,
    aliases,
    ...composition,
    genericId: findNarrowestGeneric(context.generics, composition)?.id ?? null,
    codes: { cvx: [], snomedCt: [], atc: [], nuva: [row.nuva_code] },
    equivalentCvxCodes: cvxCode ? [cvxCode] : listComponentCvxCodes(context.generics, composition),
    source: 'nuva',
  });
}

/** Finds the entry that a second spelling, or a row that names no brand, stands for. */
function findEquivalentEntry(
  row: ProductRow,
  composition: NuvaComposition,
  products: readonly VaccineDraft[],
  context: ProductContext,
): VaccineDraft | undefined {
  const mergedInto = row.override?.merged_into;
  if (mergedInto) {
    const product = products.find(({ codes }) => codes.nuva.includes(mergedInto));
    if (product && hasSameDiseases(product.diseaseIds, composition.diseaseIds)) return product;
    throw new Error(`${row.nuva_code} cannot be merged into ${mergedInto}: diseases differ`);
  }
  const cvxOwner = context.cvxOwners.find(({ codes }) => codes.cvx.includes(row.cvx_codes));
  return cvxOwner ?? findNarrowestGeneric(context.generics, composition);
}

function mergeRow(row: ProductRow, products: VaccineDraft[], context: ProductContext): RowOutcome {
  const composition = context.readComposition(row);
  const entry = composition && findEquivalentEntry(row, composition, products, context);
  if (!entry) return { status: 'excluded', reason: 'no brand and no matching generic entry' };
  entry.codes.nuva.push(row.nuva_code);
  if (row.type === 'real') addAliases(entry, listNames(row));
  return USED;
}

function addProduct(
  row: ProductRow,
  products: VaccineDraft[],
  context: ProductContext,
): RowOutcome {
  const composition = context.readComposition(row);
  if (!composition) throw new Error(`${row.nuva_code} has a disease that diseases.csv lacks`);
  products.push(createProduct(row, composition, context));
  return USED;
}

function importRow(row: ProductRow, products: VaccineDraft[], context: ProductContext): RowOutcome {
  const reason = getExclusionReason(row);
  if (reason) return { status: 'excluded', reason };
  return isProduct(row) ? addProduct(row, products, context) : mergeRow(row, products, context);
}

/** Creates the human products, and adds the NUVA codes of the other rows to existing entries. */
export function importHumanProducts(
  sources: HumanSources,
  formulations: readonly VaccineDraft[],
): DraftImport {
  const overrides = readOverrides<keyof OverrideRow>('human_products.csv');
  const tradeNames = readCsv<keyof TradeNameRow>(sources.sourceDirectory, TRADE_NAMES_FILE);
  const context = { ...sources, tradeNames, cvxOwners: [...sources.generics, ...formulations] };
  const rows = sources.nuvaRows.map((row, index) => ({
    ...row,
    index,
    override: overrides.find((override) => override.nuva_code === row.nuva_code),
  }));

  const drafts: VaccineDraft[] = [];
  const outcomes: RowOutcome[] = [];
  // Products come first, so that every merged row finds its target.
  for (const row of [...rows.filter(isProduct), ...rows.filter((item) => !isProduct(item))]) {
    outcomes[row.index] = importRow(row, drafts, context);
  }
  const productNames = new Set(rows.map(({ name }) => compactText(name)));
  const tradeNameAccount = buildAccount(TRADE_NAMES_FILE, tradeNames, (tradeName) =>
    productNames.has(compactText(tradeName.product_name)) ? USED : INFORMATIONAL,
  );
  const nuvaAccount = { sourceFile: NUVA_VACCINES_FILE, rowCount: rows.length, outcomes };
  return { drafts, accounts: [nuvaAccount, tradeNameAccount] };
}
