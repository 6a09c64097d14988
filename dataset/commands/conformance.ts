// Usage: npm run -s dataset:conformance -- <cases.jsonl>
import { existsSync } from 'node:fs';
import path from 'node:path';

import { bundledDataset } from '@/dataset/bundled_dataset';

import { type CdsiCase, readCases } from '../conformance/cdsi_cases';
import { listCaseDifferences } from '../conformance/run_case';

const REQUIRED_PASS_RATE = 0.99;

/** A case that cannot run fails alone. */
function listFailures(testCase: CdsiCase): string[] {
  try {
    return listCaseDifferences(testCase, bundledDataset);
  } catch (error) {
    return [String(error)];
  }
}

function runCases(casesPath: string): void {
  const cases = readCases(casesPath);
  let passCount = 0;
  for (const testCase of cases) {
    const failures = listFailures(testCase);
    if (failures.length === 0) passCount += 1;
    else console.log(`${testCase.id} ${testCase.vaccineGroup}: ${failures.join('; ')}`);
  }
  console.log(`passed ${passCount} of ${cases.length}`);
  if (passCount < cases.length * REQUIRED_PASS_RATE) process.exitCode = 1;
}

// npm runs scripts in the project's root; INIT_CWD is the directory in which the user typed the path.
const [casesArgument] = process.argv.slice(2);
const casesPath = casesArgument && path.resolve(process.env.INIT_CWD ?? '', casesArgument);
if (casesPath && existsSync(casesPath)) {
  runCases(casesPath);
} else {
  console.error(
    casesPath ? `${casesPath} does not exist` : 'Usage: dataset:conformance <cases.jsonl>',
  );
  process.exitCode = 2;
}
