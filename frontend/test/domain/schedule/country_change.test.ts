import { diffCountryChange } from '@/domain/schedule/country_change';
import {
  buildRulesDataset,
  buildScheduleRecords,
  buildSeries,
  buildVaccineDoses,
  TEST_SOURCE,
} from '@test/builders/schedule_builders';

import { HEPATITIS_B_SERIES, MMR_SERIES, VARICELLA_SERIES } from './sample_series';

const requirements = [
  {
    diseaseIds: ['measles', 'mumps', 'rubella'],
    kind: 'law',
    authority: 'Health Act',
    sourceId: TEST_SOURCE.id,
  },
];
const buildHibSeries = (recommendedAge: string) => buildSeries('generic_hib', [{ recommendedAge }]);
const rulesByCountry = {
  IN: {
    sources: [TEST_SOURCE],
    series: [MMR_SERIES, HEPATITIS_B_SERIES, buildHibSeries('P6M')],
    requirements,
  },
  DE: { sources: [TEST_SOURCE], series: [MMR_SERIES, VARICELLA_SERIES, buildHibSeries('P9M')] },
};
const dataset = { ...buildRulesDataset([]), getCountrySchedule: (code) => rulesByCountry[code] };
const doses = buildVaccineDoses('generic_hepb', ['2026-01-01', '2026-03-01']);
const difference = diffCountryChange(buildScheduleRecords({ doses }), dataset, '2026-04-01', 'DE');

it('lists the doses that the new country adds', () => {
  expect(difference.added).toMatchObject([{ vaccineId: 'generic_varicella' }]);
});

it('lists the open doses that it removes', () => {
  expect(difference.removed).toMatchObject([{ vaccineId: 'generic_hepb', doseNumber: 3 }]);
});

it('lists the doses that are no longer required', () => {
  expect(difference.reclassified).toMatchObject([
    { previousCategory: 'required', row: { doseNumber: 1, category: 'recommended' } },
    { previousCategory: 'required', row: { doseNumber: 2, category: 'recommended' } },
  ]);
});

it('lists the doses that move to another date', () => {
  expect(difference.rescheduled).toMatchObject([
    { previousDueDate: '2026-07-01', row: { dueDate: '2026-10-01' } },
  ]);
});

it('keeps the doses against a disease that the new country does not schedule', () => {
  const summary = difference.schedule.diseases.find(({ diseaseId }) => diseaseId === 'hepatitis_b');

  expect(summary.doseIds).toEqual(doses.map(({ id }) => id));
});
