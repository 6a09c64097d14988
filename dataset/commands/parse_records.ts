import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { getI18n } from '@/i18n/i18n';
import { checkFileSize } from '@/domain/import/file_text';
import { ImportError } from '@/domain/import/import_error';
import { toLocalDate } from '@/domain/dates/local_time';
import { LIMITS } from '@/domain/records/limits';
import { SPECIES } from '@/domain/records/record_schemas';

import { createParseReport } from '../lib/parse_report';

const USAGE = `Usage: records:parse <file> [--species ${SPECIES.join('|')}] [--patient <name>]`;

function runCommand(): string {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { species: { type: 'string' }, patient: { type: 'string' } },
  });
  const [path] = positionals;
  const species = SPECIES.find((candidate) => candidate === values.species);
  if (!path || positionals.length > 1 || species !== values.species) {
    throw new Error(USAGE);
  }
  checkFileSize(statSync(path).size, LIMITS.importedFileBytes);
  const today = toLocalDate(Date.now());
  const options = { today, species: species ?? null, patientName: values.patient ?? null };
  return JSON.stringify(createParseReport(readFileSync(path), options));
}

try {
  console.log(runCommand());
} catch (error) {
  console.error(
    error instanceof ImportError
      ? getI18n('en').t(`import.errors.${error.code}`, error.values)
      : (error as Error).message,
  );
  process.exitCode = 1;
}
