import { bundledDataset } from '@/dataset/bundled_dataset';

import { listCaseDifferences } from '../../conformance/run_case';

// A case in the format of CDC's, written for this test.
const MMR_CASE = {
  id: 'mmr',
  vaccineGroup: 'MMR',
  birthDate: '2025-05-10',
  sex: 'F',
  assessmentDate: '2026-05-20',
  doses: [{ date: '2026-05-20', cvx: '03', mvx: null, expectedStatus: 'Valid' }],
  expectedSeriesStatus: 'Not complete',
  expectedDoseNumber: 2,
  expectedEarliestDate: '2026-06-17',
  expectedRecommendedDate: '2029-05-10',
  expectedPastDueDate: '2032-06-06',
};

it('passes a case whose every field matches', () => {
  expect(listCaseDifferences(MMR_CASE, bundledDataset)).toEqual([]);
});

it.each([
  ['doseStatuses', { doses: [{ ...MMR_CASE.doses[0], expectedStatus: 'Not Valid' }] }],
  ['seriesStatus', { expectedSeriesStatus: 'Complete' }],
  ['doseNumber', { expectedDoseNumber: 3 }],
  ['earliestDate', { expectedEarliestDate: '2026-06-18' }],
  ['recommendedDate', { expectedRecommendedDate: '2029-05-11' }],
  ['pastDueDate', { expectedPastDueDate: null }],
])('fails a case that differs in %s', (field, overrides) => {
  expect(listCaseDifferences({ ...MMR_CASE, ...overrides }, bundledDataset)).toEqual([
    expect.stringContaining(field),
  ]);
});
