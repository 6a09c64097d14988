// Usage: npm run dataset:build -- <source_directory>
import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { getPartSchema } from '@/domain/dataset/part_schemas';

import { importCatalogue } from '../importers/catalogue';
import { importCdsi } from '../importers/cdsi';
import { importCountryList } from '../importers/country_list';
import { importPets } from '../importers/pets';
import { importTravel } from '../importers/travel';
import { importWho } from '../importers/who';
import { BUNDLED_DIRECTORY, writePartIndex, writeParts } from '../lib/bundled_parts';
import type { Importer, SourceAccount } from '../lib/import_result';
import { summarizeAccount } from '../lib/source_account';
import { RULES_VERSION } from '../rules_version';

const IMPORTERS: Importer[] = [
  importCatalogue,
  importCountryList,
  importCdsi,
  importWho,
  importPets,
  importTravel,
];

const REPORT_PATH = path.join(__dirname, '../build_report.json');

function validatePart(partName: string, content: unknown): void {
  const schema = getPartSchema(partName);
  if (!schema) {
    throw new Error(`Part "${partName}" has no schema`);
  }
  const { issues } = v.safeParse(schema, JSON.parse(JSON.stringify(content)));
  if (issues) {
    throw new Error(`Part "${partName}" is invalid:\n${v.summarize(issues)}`);
  }
}

function formatReport(accounts: readonly SourceAccount[]): string {
  const report = accounts.map((account) => ({
    sourceFile: account.sourceFile,
    rowCounts: summarizeAccount(account),
  }));
  return `${JSON.stringify(report, null, 2)}\n`;
}

/** Writes nothing unless every importer succeeds and every part is valid. */
function buildDataset(sourceDirectory: string): void {
  const results = IMPORTERS.map((runImporter) => runImporter(sourceDirectory));
  const parts = results.flatMap((result) => Object.entries(result.parts));
  parts.forEach(([partName, content]) => validatePart(partName, content));
  const report = formatReport(results.flatMap((result) => result.accounts));

  rmSync(BUNDLED_DIRECTORY, { recursive: true, force: true });
  writeParts(Object.fromEntries(parts));
  writePartIndex(RULES_VERSION);
  writeFileSync(REPORT_PATH, report);
  console.log(`Wrote ${parts.length} parts of rules version ${RULES_VERSION}.`);
}

const [sourceDirectory] = process.argv.slice(2);
if (sourceDirectory) {
  buildDataset(sourceDirectory);
} else {
  console.error('Usage: npm run dataset:build -- <source_directory>');
  process.exitCode = 1;
}
