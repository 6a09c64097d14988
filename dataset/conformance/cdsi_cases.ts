import { readFileSync } from 'node:fs';

import * as v from 'valibot';

import { findVaccine, findVaccineByCode } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';
import type { ProfileRecords } from '@/domain/records/record_types';

import { BRAND_VACCINE_IDS } from '../importers/cdsi/antigens';
import { createCommandRecords } from '../lib/command_records';

const optionalText = v.nullish(v.string(), null);

const caseSchema = v.object({
  id: v.string(),
  vaccineGroup: v.string(),
  birthDate: v.string(),
  sex: v.string(),
  assessmentDate: v.string(),
  doses: v.array(
    v.object({ date: v.string(), cvx: v.string(), mvx: optionalText, expectedStatus: v.string() }),
  ),
  expectedSeriesStatus: v.string(),
  expectedDoseNumber: v.nullish(v.number(), null),
  expectedEarliestDate: optionalText,
  expectedRecommendedDate: optionalText,
  expectedPastDueDate: optionalText,
});

export type CdsiCase = v.InferOutput<typeof caseSchema>;

export function readCases(casesPath: string): CdsiCase[] {
  return readFileSync(casesPath, 'utf8')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map((line) => v.parse(caseSchema, JSON.parse(line)));
}

/** The records that the app would hold for the case's patient. */
export function createCaseRecords(testCase: CdsiCase, catalogue: Catalogue): ProfileRecords {
  const doses = testCase.doses.map(({ cvx, mvx, date }, index) => {
    const brandId = BRAND_VACCINE_IDS[`${cvx}/${mvx}`];
    const vaccine = brandId
      ? findVaccine(catalogue, brandId)
      : findVaccineByCode(catalogue, 'cvx', cvx);
    if (!vaccine) throw new Error(`CVX code ${cvx} of case ${testCase.id} is not in the catalogue`);
    return { vaccine, dateGiven: date, doseNumber: index + 1 };
  });
  const { id, birthDate, sex } = testCase;
  return createCommandRecords(
    { id, birthDate, kind: 'human', sex: sex === 'M' ? 'm' : 'f', species: null, country: 'US' },
    doses,
  );
}
