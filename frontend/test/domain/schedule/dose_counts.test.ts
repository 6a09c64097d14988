import {
  buildRulesDataset,
  buildSchedule,
  buildSeries,
  listItems,
} from '@test/builders/schedule_builders';

import { TETANUS_SERIES } from './sample_series';

it.each([
  ['P12M', [2, 2]],
  ['P5Y', [null, null]],
])('gives one dose and a booster at %s the dose counts %j', (recommendedAge, expected) => {
  const series = buildSeries('generic_pcv', [
    { recommendedAge: 'P4M' },
    { recommendedAge, isBooster: true },
  ]);

  const { rows } = buildSchedule(buildRulesDataset([series]), '2026-01-01');

  expect(rows.map(({ doseCount }) => doseCount)).toEqual(expected);
});

it('leaves later boosters out of the dose count', () => {
  const items = listItems(
    buildSchedule(buildRulesDataset([TETANUS_SERIES]), '2026-01-01'),
    'tetanus',
  );

  expect(items.map(({ doseCount }) => doseCount)).toEqual([2, 2, null, null, null]);
});
